//! What a change to a prescription or an account does to its orders.

use uuid::Uuid;

use super::{
    fulfilment::{save_and_publish_order, set_status},
    models::{OrderContent, OrderRejectionCode},
    repository,
    status::OrderStatus,
};
use crate::{
    ApiError, ApiResult,
    database::Transaction,
    modules::notifications::{NotificationKind, create_notification},
};

/// The open order shows the new `version`. From `preparing` it needs an acknowledgement.
pub async fn apply_prescription_change(
    transaction: &mut Transaction<'_>,
    prescription_id: Uuid,
    version: u32,
) -> ApiResult<()> {
    let orders = repository::list_prescription_orders(transaction, prescription_id).await?;
    let Some(open_order) = orders.iter().find(|order| order.status.is_open()) else {
        return Ok(());
    };
    let mut order = repository::get_order(transaction, open_order.id).await?;
    order.prescription_version = version;
    if order.status == OrderStatus::Received {
        order.acknowledged_version = version;
    }
    save_and_publish_order(transaction, &order).await?;
    let kind = NotificationKind::OrderPrescriptionChanged;
    create_notification(transaction, order.pharmacy_id, kind, order.id).await
}

/// Rejects an order at `received`, and refuses the deletion when one has gone further.
pub async fn apply_prescription_deletion(
    transaction: &mut Transaction<'_>,
    prescription_id: Uuid,
) -> ApiResult<()> {
    for order in repository::list_prescription_orders(transaction, prescription_id).await? {
        match order.status {
            OrderStatus::Rejected | OrderStatus::Cancelled => {}
            OrderStatus::Received => {
                reject_with_code(
                    transaction,
                    order.id,
                    OrderRejectionCode::PrescriptionDeleted,
                )
                .await?;
            }
            status => {
                let detail = format!("order {} has status {status:?}", order.id);
                return Err(ApiError::conflict("prescription_in_fulfilment", detail));
            }
        }
    }
    Ok(())
}

/// `user_id` is a pharmacist or a patient account.
pub async fn reject_open_orders_of_user(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    for order_id in repository::list_open_order_ids(transaction, user_id).await? {
        reject_with_code(
            transaction,
            order_id,
            OrderRejectionCode::AccountUnavailable,
        )
        .await?;
    }
    Ok(())
}

/// Removes the phone, the address and all free text from the orders that `user_id` placed.
pub async fn erase_order_contact_details(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    for order_id in repository::list_placed_order_ids(transaction, user_id).await? {
        let mut order = repository::lock_order(transaction, order_id).await?;
        order.content = OrderContent {
            history: order.content.history,
            rejection_code: order.content.rejection_code,
            ..OrderContent::default()
        };
        save_and_publish_order(transaction, &order).await?;
    }
    Ok(())
}

async fn reject_with_code(
    transaction: &mut Transaction<'_>,
    order_id: Uuid,
    code: OrderRejectionCode,
) -> ApiResult<()> {
    let mut order = repository::lock_order(transaction, order_id).await?;
    if !order.status.is_open() {
        return Ok(());
    }
    set_status(&mut order, OrderStatus::Rejected, transaction.now())?;
    order.content.rejection_code = Some(code);
    save_and_publish_order(transaction, &order).await?;
    create_notification(
        transaction,
        order.user_id,
        NotificationKind::OrderRejected,
        order_id,
    )
    .await?;
    create_notification(
        transaction,
        order.pharmacy_id,
        NotificationKind::OrderCancelled,
        order_id,
    )
    .await
}
