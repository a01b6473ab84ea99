//! A property test. Each seed generates bookings, plan purchases, callbacks, expiries,
//! cancellations and reschedules, which run a few at a time.

mod generator;
mod scenario;

use std::collections::BTreeSet;

use futures_util::future::join_all;
use nabz_api::ports::ChargeStatus::Paid;
use rand::{SeedableRng, rngs::StdRng};

use self::{
    generator::{Operation, generate_operation},
    scenario::Scenario,
};
use crate::support::TestApp;

const SEEDS: [u64; 3] = [1, 2, 3];
const ROUND_COUNT: usize = 90;
const CONCURRENT_OPERATION_COUNT: usize = 3;

async fn count_overlaps(app: &TestApp) -> i64 {
    sqlx::query_scalar(
        "WITH occupying AS (
            SELECT * FROM appointments
            WHERE status = 'confirmed' OR (status = 'requested' AND hold_expires_at > ?))
         SELECT COUNT(*) FROM occupying AS a JOIN occupying AS b
         WHERE a.id < b.id AND (a.doctor_id = b.doctor_id OR a.patient_id = b.patient_id)
            AND a.start_at < b.end_at AND b.start_at < a.end_at",
    )
    .bind(app.state.now())
    .fetch_one(&app.state.pool)
    .await
    .unwrap()
}

/// Payments for confirmed appointments, and for those cancelled after the refund deadline.
async fn list_references_kept_for_appointments(app: &TestApp) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT gateway_ref FROM appointments JOIN payments ON payments.id = payment_id
         WHERE payments.status = 'paid' AND (
            appointments.status = 'confirmed'
            OR (cancellation_reason = 'patient_cancelled' AND NOT is_unpaid_hold
                AND (is_refund_forfeited OR start_at - INTERVAL 24 HOUR < ?)))",
    )
    .bind(app.state.now())
    .fetch_all(&app.state.pool)
    .await
    .unwrap()
}

/// Plan payments of the accounts whose subscription lasts 30 days for each of them.
async fn list_references_kept_for_plans(app: &TestApp) -> Vec<String> {
    sqlx::query_scalar(
        "WITH purchases AS (
            SELECT user_id, gateway_ref, COUNT(*) OVER (PARTITION BY user_id) AS purchase_count
            FROM payments WHERE purpose = 'subscription' AND status = 'paid')
         SELECT gateway_ref FROM purchases JOIN subscriptions USING (user_id)
         WHERE status = 'active' AND TIMESTAMPDIFF(DAY, created_at, ends_at) = 30 * purchase_count",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap()
}

fn list_refunded_references(app: &TestApp) -> Vec<String> {
    let refunds = app.fakes.payment_gateway.list_refunds().into_iter();
    refunds.map(|refund| refund.gateway_ref).collect()
}

#[tokio::test]
async fn appointments_never_overlap_and_each_payment_is_kept_or_refunded_once() {
    for seed in SEEDS {
        let scenario = Scenario::start().await;
        let app = &scenario.app;
        let mut rng = StdRng::seed_from_u64(seed);
        let mut attempts = Vec::new();
        let mut paid_references = BTreeSet::new();

        for round in 0..ROUND_COUNT {
            let operations: [_; CONCURRENT_OPERATION_COUNT] =
                std::array::from_fn(|_| generate_operation(&mut rng, &attempts));
            for operation in operations {
                if let Operation::SendCallback(payment_id, Paid) = operation {
                    paid_references.insert(app.get_gateway_ref(payment_id).await);
                }
            }
            let results = join_all(operations.map(|operation| scenario.run_operation(operation)));
            attempts.extend(results.await.into_iter().flatten());
            assert_eq!(count_overlaps(app).await, 0, "seed {seed}, round {round}");
        }
        scenario.run_background_work().await;

        let references_by_outcome = [
            list_references_kept_for_appointments(app).await,
            list_references_kept_for_plans(app).await,
            list_refunded_references(app),
        ];
        let mut settled_references = references_by_outcome.concat();
        settled_references.sort();
        assert_eq!(
            settled_references,
            Vec::from_iter(paid_references),
            "seed {seed}"
        );
        assert!(
            !references_by_outcome.iter().any(Vec::is_empty),
            "seed {seed} does not exercise every outcome: {references_by_outcome:?}"
        );
    }
}
