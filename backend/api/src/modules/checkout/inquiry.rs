//! A callback can be lost and a browser can close, so every opened checkout is followed up.

use chrono::TimeDelta;
use futures_util::FutureExt;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::service::apply_payment_result;
use crate::{
    ApiResult, AppState,
    database::{Context, Transaction},
    jobs::{Job, enqueue_delayed_job},
    modules::payments::{self, PaymentStatus, StoredCharge},
    ports::{ChargeStatus, call_with_timeout},
};

/// The gateway answers inquiries from 10 minutes after a checkout starts.
const FIRST_INQUIRY_DELAY: TimeDelta = TimeDelta::minutes(10);
const MAX_INQUIRY_DELAY: TimeDelta = TimeDelta::hours(4);
/// A charge can be paid at the gateway for one day.
const INQUIRY_PERIOD: TimeDelta = TimeDelta::hours(25);

#[derive(Serialize, Deserialize)]
pub struct InquireCharge {
    payment_id: Uuid,
}

/// Schedules nothing when the checkout was opened before.
pub async fn schedule_first_inquiry(
    transaction: &mut Transaction<'_>,
    payment_id: Uuid,
) -> ApiResult<()> {
    if payments::mark_checkout_opened(transaction, payment_id).await? {
        enqueue_delayed_job(
            transaction,
            &InquireCharge { payment_id },
            FIRST_INQUIRY_DELAY,
        )
        .await?;
    }
    Ok(())
}

impl Job for InquireCharge {
    const KIND: &'static str = "inquire_charge";

    async fn run(self, state: AppState) -> ApiResult<()> {
        let mut context = Context::acquire(&state).await?;
        let charge =
            StoredCharge::from(payments::get_payment(&mut context, self.payment_id).await?);
        drop(context);
        // A callback can report a gateway fault as a failure although the money was taken.
        if !matches!(
            charge.status,
            PaymentStatus::Pending | PaymentStatus::Expired | PaymentStatus::Failed
        ) {
            return Ok(());
        }
        let gateway = &state.ports.payment_gateway;
        let status = call_with_timeout(gateway.fetch_charge_status(&charge.details)).await?;
        Context::acquire(&state)
            .await?
            .run_transaction(|transaction| self.apply_status(transaction, &charge, status).boxed())
            .await
    }
}

impl InquireCharge {
    async fn apply_status(
        &self,
        transaction: &mut Transaction<'_>,
        charge: &StoredCharge,
        status: ChargeStatus,
    ) -> ApiResult<()> {
        let charge_age = transaction.now() - charge.details.created_at;
        if status == ChargeStatus::Pending && charge_age < INQUIRY_PERIOD {
            // Waiting for the charge's age doubles the delay each time.
            let delay = charge_age.clamp(FIRST_INQUIRY_DELAY, MAX_INQUIRY_DELAY);
            return enqueue_delayed_job(transaction, self, delay).await;
        }
        apply_payment_result(transaction, charge, status).await
    }
}
