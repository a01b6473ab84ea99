use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    models::{
        NewPayment,
        PaymentStatus::{Expired, Failed, Pending},
        StoredCharge,
    },
    repository,
};
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    database::{Context, Transaction},
    events::Audience,
    ports::PaymentPurpose,
};

pub const PAYMENT_TIMEOUT: TimeDelta = TimeDelta::minutes(10);
const CONSULTATION_FEE_PERCENT: u64 = 10;

pub async fn create_payment(
    transaction: &mut Transaction<'_>,
    payment: &NewPayment,
) -> ApiResult<()> {
    let gateway = &transaction.state.ports.payment_gateway;
    let charge = gateway
        .create_charge(payment.amount_pkr, payment.ref_id, payment.purpose)
        .map_err(|cause| ApiError::unavailable("gateway_unavailable", &cause))?;
    let amount_paisa = u64::from(payment.amount_pkr) * 100;
    let platform_fee_paisa = match payment.purpose {
        PaymentPurpose::Consultation => amount_paisa * CONSULTATION_FEE_PERCENT / 100,
        PaymentPurpose::Subscription => amount_paisa,
    };
    repository::insert_payment(transaction, payment, platform_fee_paisa, &charge).await?;
    publish_payment_change(transaction, payment.user_id, payment.id);
    Ok(())
}

/// Also accepts a failed or expired payment, because money received is never dropped. Returns
/// false when the money was already recorded.
pub async fn mark_payment_paid(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<bool> {
    publish_payment_change(transaction, charge.user_id, charge.payment_id);
    repository::set_paid(transaction, charge.payment_id).await
}

/// Returns false when the payment was not pending.
pub async fn mark_payment_failed(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<bool> {
    publish_payment_change(transaction, charge.user_id, charge.payment_id);
    repository::replace_status(transaction, charge.payment_id, Pending, Failed).await
}

/// Does nothing unless the payment is pending.
pub async fn expire_payment(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<()> {
    if repository::replace_status(transaction, payment_id, Pending, Expired).await? {
        publish_payment_change(transaction, user_id, payment_id);
    }
    Ok(())
}

/// Stores what reads already report, so it takes no lock and publishes no change.
pub async fn expire_overdue_payments(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    for payment_id in repository::list_overdue_payment_ids(&mut context).await? {
        repository::replace_status(&mut context, payment_id, Pending, Expired).await?;
    }
    Ok(())
}

pub fn publish_payment_change(transaction: &mut Transaction<'_>, user_id: Uuid, payment_id: Uuid) {
    transaction.publish_change(Audience::User(user_id), RecordType::Payment, payment_id);
}
