use axum::http::StatusCode;
use futures_util::FutureExt;

use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    identity::UserStatus,
    modules::{
        appointments::{confirm_appointment, release_hold_of_failed_payment},
        notifications::{NotificationKind, create_notification},
        payments::{self, StoredCharge},
        subscriptions::activate_subscription,
    },
    ports::{Callback, ChargeStatus, PaymentPurpose},
};

/// Verifies a message from the gateway, and applies it.
pub async fn process_callback(state: &AppState, callback: &Callback) -> ApiResult<()> {
    let gateway = &state.ports.payment_gateway;
    let gateway_ref = gateway
        .parse_gateway_ref(callback)
        .map_err(|_| build_callback_error())?;
    let mut context = Context::acquire(state).await?;
    let charge = payments::find_charge(&mut context, &gateway_ref)
        .await?
        .ok_or_else(build_callback_error)?;
    let result = gateway
        .verify_callback(callback, &charge.details)
        .map_err(|_| build_callback_error())?;
    if let Some(amount_paisa) = result.amount_paisa
        && amount_paisa != charge.details.amount_paisa()
    {
        tracing::error!(
            gateway_ref,
            amount_paisa,
            "a signed callback has the wrong amount"
        );
        return Err(build_callback_error());
    }
    context
        .run_transaction(|transaction| {
            apply_payment_result(transaction, &charge, result.status).boxed()
        })
        .await
}

/// The one transition behind callbacks, browser returns and inquiries. It is idempotent, and a
/// failure that is reported after the money arrived changes nothing.
pub async fn apply_payment_result(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
    status: ChargeStatus,
) -> ApiResult<()> {
    match status {
        ChargeStatus::Paid => apply_paid_result(transaction, charge).await,
        ChargeStatus::Failed => apply_failed_result(transaction, charge).await,
        ChargeStatus::Pending | ChargeStatus::Refunded => Ok(()),
    }
}

/// The money buys what it was sent for if that is still possible, and is otherwise refunded.
async fn apply_paid_result(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<()> {
    let payer_status = payments::lock_payer(transaction, charge.user_id).await?;
    if !payments::mark_payment_paid(transaction, charge).await? {
        return Ok(());
    }
    if payer_status == UserStatus::Active && fulfil_purchase(transaction, charge).await? {
        return Ok(());
    }
    payments::start_refund(transaction, charge.user_id, charge.payment_id).await?;
    let kind = NotificationKind::LatePaymentRefundStarted;
    create_notification(transaction, charge.user_id, kind, charge.payment_id).await
}

async fn fulfil_purchase(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<bool> {
    match charge.details.purpose {
        PaymentPurpose::Consultation => confirm_appointment(transaction, charge).await,
        PaymentPurpose::Subscription => {
            activate_subscription(transaction, charge.user_id, charge.ref_id).await?;
            Ok(true)
        }
    }
}

async fn apply_failed_result(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<()> {
    payments::lock_payer(transaction, charge.user_id).await?;
    let was_pending = payments::mark_payment_failed(transaction, charge).await?;
    if was_pending && charge.details.purpose == PaymentPurpose::Consultation {
        release_hold_of_failed_payment(transaction, charge).await?;
    }
    Ok(())
}

/// One reply for every cause, so that it does not reveal which references exist.
fn build_callback_error() -> ApiError {
    ApiError::new(
        StatusCode::BAD_REQUEST,
        "invalid_callback",
        "the body is not a signed result of a known charge",
    )
}
