//! What the pharmacist and the patient do to an order. Repeating a request changes nothing.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::{
    models::{AdvanceOrderRequest, Order, OrderQuote, OrderStatusChange},
    repository,
    status::OrderStatus,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Transaction,
    events::Audience,
    modules::notifications::{NotificationKind, create_notification},
};

/// A pharmacist who picks the current minute submits it a little later.
const PAST_TIME_TOLERANCE: TimeDelta = TimeDelta::minutes(15);

pub async fn advance_order(
    transaction: &mut Transaction<'_>,
    order_id: Uuid,
    request: &AdvanceOrderRequest,
) -> ApiResult<()> {
    let kind = match request.status {
        OrderStatus::Ready => NotificationKind::OrderReady,
        OrderStatus::Rejected | OrderStatus::Cancelled => {
            let detail = format!("status {:?} has its own operation", request.status);
            return Err(ApiError::invalid_field("status", "invalid", detail));
        }
        _ => NotificationKind::OrderUpdated,
    };
    let mut order = repository::lock_order(transaction, order_id).await?;
    if order.status == request.status {
        return update_quote(transaction, order_id, &request.quote).await;
    }
    set_status(&mut order, request.status, transaction.now())?;
    check_version_is_current(&order, order.acknowledged_version)?;
    if let Some(version) = request.prescription_version {
        check_version_is_current(&order, version)?;
    }
    apply_quote(&mut order, &request.quote, transaction.now())?;
    save_and_publish_order(transaction, &order).await?;
    create_notification(transaction, order.user_id, kind, order_id).await
}

pub async fn update_quote(
    transaction: &mut Transaction<'_>,
    order_id: Uuid,
    quote: &OrderQuote,
) -> ApiResult<()> {
    let mut order = repository::lock_order(transaction, order_id).await?;
    let has_changed = apply_quote(&mut order, quote, transaction.now())?;
    if !has_changed {
        return Ok(());
    }
    if !order.status.is_open() {
        let detail = format!("an order with status {:?} cannot change", order.status);
        return Err(ApiError::conflict("order_status_conflict", detail));
    }
    save_and_publish_order(transaction, &order).await?;
    create_notification(
        transaction,
        order.user_id,
        NotificationKind::OrderUpdated,
        order_id,
    )
    .await
}

pub async fn reject_order(
    transaction: &mut Transaction<'_>,
    order_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let mut order = repository::lock_order(transaction, order_id).await?;
    if order.status == OrderStatus::Rejected {
        return Ok(());
    }
    set_status(&mut order, OrderStatus::Rejected, transaction.now())?;
    order.content.rejection_reason = Some(reason.to_owned());
    save_and_publish_order(transaction, &order).await?;
    create_notification(
        transaction,
        order.user_id,
        NotificationKind::OrderRejected,
        order_id,
    )
    .await
}

pub async fn cancel_order(transaction: &mut Transaction<'_>, order_id: Uuid) -> ApiResult<()> {
    let mut order = repository::lock_order(transaction, order_id).await?;
    if order.status == OrderStatus::Cancelled {
        return Ok(());
    }
    set_status(&mut order, OrderStatus::Cancelled, transaction.now())?;
    save_and_publish_order(transaction, &order).await?;
    create_notification(
        transaction,
        order.pharmacy_id,
        NotificationKind::OrderCancelled,
        order_id,
    )
    .await
}

pub async fn acknowledge_change(
    transaction: &mut Transaction<'_>,
    order_id: Uuid,
    version: u32,
) -> ApiResult<()> {
    let mut order = repository::lock_order(transaction, order_id).await?;
    check_version_is_current(&order, version)?;
    order.acknowledged_version = version;
    save_and_publish_order(transaction, &order).await
}

fn check_version_is_current(order: &Order, version: u32) -> ApiResult<()> {
    if version == order.prescription_version {
        return Ok(());
    }
    let detail = format!(
        "the pharmacist has read version {version}, and prescriptionVersion is {}",
        order.prescription_version
    );
    Err(ApiError::conflict("order_change_unacknowledged", detail))
}

pub fn set_status(order: &mut Order, status: OrderStatus, now: DateTime<Utc>) -> ApiResult<()> {
    if !order.status.can_move_to(status, order.order_type) {
        let detail = format!(
            "a {:?} order cannot move from {:?} to {status:?}",
            order.order_type, order.status
        );
        return Err(ApiError::conflict("order_status_conflict", detail));
    }
    order.status = status;
    order.closed_at = (!status.is_open()).then_some(now);
    order
        .content
        .history
        .push(OrderStatusChange { status, at: now });
    Ok(())
}

/// Returns whether any value changed.
fn apply_quote(order: &mut Order, quote: &OrderQuote, now: DateTime<Utc>) -> ApiResult<bool> {
    let scheduled_at = quote.scheduled_at.or(order.scheduled_at);
    let total_pkr = quote.total_pkr.or(order.total_pkr);
    let note = quote.note.as_ref().unwrap_or(&order.content.note).clone();

    let is_rescheduled = scheduled_at != order.scheduled_at;
    if is_rescheduled && scheduled_at < Some(now - PAST_TIME_TOLERANCE) {
        return Err(ApiError::invalid_field(
            "scheduledAt",
            "order_time_in_past",
            "scheduledAt is in the past",
        ));
    }
    let has_changed = is_rescheduled || total_pkr != order.total_pkr || note != order.content.note;
    order.scheduled_at = scheduled_at;
    order.total_pkr = total_pkr;
    order.content.note = note;
    Ok(has_changed)
}

pub async fn save_and_publish_order(
    transaction: &mut Transaction<'_>,
    order: &Order,
) -> ApiResult<()> {
    publish_order_change(transaction, order.id, [order.user_id, order.pharmacy_id]);
    repository::save_order(transaction, order).await
}

pub fn publish_order_change(
    transaction: &mut Transaction<'_>,
    order_id: Uuid,
    user_ids: [Uuid; 2],
) {
    for user_id in user_ids {
        transaction.publish_change(Audience::User(user_id), RecordType::Order, order_id);
    }
}
