use anyhow::anyhow;
use futures_util::FutureExt;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    models::{
        PaymentStatus::{Paid, RefundPending},
        StoredCharge,
    },
    repository,
    service::publish_payment_change,
};
use crate::{
    ApiResult, AppState,
    database::{Context, Transaction},
    jobs::{Job, enqueue_job},
    modules::notifications::{NotificationKind, create_notification},
    ports::{ChargeDetails, ChargeStatus, PaymentGateway, call_with_timeout},
};

/// Does nothing unless the payment is paid, so no payment is refunded twice.
pub async fn start_refund(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<()> {
    if repository::replace_status(transaction, payment_id, Paid, RefundPending).await? {
        enqueue_job(transaction, &RefundPayment { payment_id }).await?;
        publish_payment_change(transaction, user_id, payment_id);
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct RefundPayment {
    payment_id: Uuid,
}

impl Job for RefundPayment {
    const KIND: &'static str = "refund_payment";

    async fn run(self, state: AppState) -> ApiResult<()> {
        let mut context = Context::acquire(&state).await?;
        let payment = repository::get_payment(&mut context, self.payment_id).await?;
        let charge = StoredCharge::from(payment);
        if charge.status != RefundPending {
            return Ok(());
        }
        // Committed before the call, so that a run after a crash knows of it.
        let is_first_attempt =
            repository::mark_refund_attempted(&mut context, self.payment_id).await?;
        drop(context);

        let gateway = state.ports.payment_gateway.as_ref();
        if is_first_attempt || !is_already_refunded(gateway, &charge.details).await? {
            call_with_timeout(gateway.refund_charge(&charge.details)).await?;
        }
        Context::acquire(&state)
            .await?
            .run_transaction(|transaction| finish_refund(transaction, &charge).boxed())
            .await
    }
}

/// An earlier attempt may have succeeded without a reply.
async fn is_already_refunded(
    gateway: &dyn PaymentGateway,
    charge: &ChargeDetails,
) -> ApiResult<bool> {
    match call_with_timeout(gateway.fetch_charge_status(charge)).await? {
        ChargeStatus::Refunded => Ok(true),
        ChargeStatus::Paid => Ok(false),
        status => Err(anyhow!("charge {} has status {status:?}", charge.gateway_ref).into()),
    }
}

async fn finish_refund(transaction: &mut Transaction<'_>, charge: &StoredCharge) -> ApiResult<()> {
    repository::lock_payer(transaction, charge.user_id).await?;
    if repository::set_refunded(transaction, charge.payment_id).await? {
        publish_payment_change(transaction, charge.user_id, charge.payment_id);
        let kind = NotificationKind::PaymentRefunded;
        create_notification(transaction, charge.user_id, kind, charge.payment_id).await?;
    }
    Ok(())
}
