//! What must end when an account is suspended, rejected or deleted.

use uuid::Uuid;

use crate::{
    ApiResult,
    database::Transaction,
    modules::{appointments, orders},
};

/// Cancels and refunds the user's future appointments, and rejects their open orders.
pub async fn cancel_open_activity(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    appointments::cancel_future_appointments_of_user(transaction, user_id).await?;
    orders::reject_open_orders_of_user(transaction, user_id).await
}
