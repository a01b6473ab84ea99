//! Sharing a prescription with a pharmacy, which creates an order.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    fulfilment::publish_order_change,
    models::{CreateOrderRequest, OrderContent, OrderStatusChange},
    repository,
    status::{OrderStatus, OrderType},
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    modules::{
        notifications::{NotificationKind, create_notification},
        prescriptions::{count_remaining_fills, lock_prescription},
        users::{lock_active_user, normalize_mobile_number},
    },
};

pub async fn create_order(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    order_id: Uuid,
    request: &CreateOrderRequest,
) -> ApiResult<()> {
    if !request.has_consented {
        return Err(ApiError::invalid_field(
            "hasConsented",
            "required",
            "hasConsented is false",
        ));
    }
    let content = build_initial_content(request, transaction.now())?;
    lock_active_user(transaction, access.user_id()).await?;
    lock_available_pharmacy(transaction, request).await?;
    let version = lock_fillable_version(transaction, request.prescription_id).await?;
    repository::insert_order(transaction, access, order_id, request, version, &content).await?;

    let consent = NewAuditEntry {
        patient_id: Some(access.patient_id()),
        ..NewAuditEntry::new(
            access.user_id(),
            AuditAction::Consent,
            RecordType::Order,
            order_id,
        )
    };
    write_audit_entry(transaction, consent).await?;
    publish_order_change(
        transaction,
        order_id,
        [access.user_id(), request.pharmacy_id],
    );
    create_notification(
        transaction,
        request.pharmacy_id,
        NotificationKind::OrderReceived,
        order_id,
    )
    .await
}

fn build_initial_content(
    request: &CreateOrderRequest,
    now: DateTime<Utc>,
) -> ApiResult<OrderContent> {
    let is_delivery = request.order_type == OrderType::Delivery;
    let address = request
        .address
        .clone()
        .filter(|address| is_delivery && !address.is_empty());
    if is_delivery && address.is_none() {
        return Err(ApiError::invalid_field(
            "address",
            "required",
            "address is required when type is delivery",
        ));
    }
    Ok(OrderContent {
        phone: Some(normalize_mobile_number(&request.phone)?),
        address,
        history: vec![OrderStatusChange {
            status: OrderStatus::Received,
            at: now,
        }],
        ..OrderContent::default()
    })
}

async fn lock_available_pharmacy(
    transaction: &mut Transaction<'_>,
    request: &CreateOrderRequest,
) -> ApiResult<()> {
    let id = request.pharmacy_id;
    let Some(offers_delivery) = repository::lock_active_pharmacy(transaction, id).await? else {
        let detail = format!("pharmacyId {id} is not a verified pharmacy");
        return Err(ApiError::conflict("pharmacy_unavailable", detail));
    };
    if request.order_type == OrderType::Delivery && !offers_delivery {
        let detail = format!("type is delivery, and pharmacy {id} has offersDelivery false");
        return Err(ApiError::conflict("delivery_not_offered", detail));
    }
    Ok(())
}

/// Returns the prescription's version, or the reason why it cannot be filled now.
async fn lock_fillable_version(
    transaction: &mut Transaction<'_>,
    prescription_id: Uuid,
) -> ApiResult<u32> {
    let prescription = lock_prescription(transaction, prescription_id).await?;
    if let Some(order_id) = prescription.open_order_id {
        let detail = format!("the prescription has the open order {order_id}");
        return Err(ApiError::conflict("order_already_open", detail));
    }
    if count_remaining_fills(prescription.refill_count, prescription.fill_count) == 0 {
        let detail = format!(
            "the first fill and {} refills are used",
            prescription.refill_count
        );
        return Err(ApiError::conflict("no_fills_left", detail));
    }
    if !repository::has_dispensable_item(transaction, prescription_id).await? {
        let detail = "every item is discontinued or past its stopDate";
        return Err(ApiError::conflict("prescription_ended", detail));
    }
    Ok(prescription.version)
}
