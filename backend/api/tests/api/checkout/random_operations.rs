//! A property test. Each seed generates bookings, callbacks, expiries, cancellations and
//! reschedules, which run a few at a time against one doctor.

use std::collections::BTreeSet;

use chrono::TimeDelta;
use futures_util::future::join_all;
use nabz_api::ports::ChargeStatus::{self, Failed, Paid};
use nabz_dev::accounts::Account;
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    TestApp, appointments::TestBooking, parse_pakistan_time, patients::TestPatient,
};

const SEEDS: [u64; 3] = [1, 2, 3];
const ROUND_COUNT: usize = 80;
const CONCURRENT_OPERATION_COUNT: usize = 3;
const RECENT_ATTEMPT_COUNT: usize = 6;
/// Few slots, so that patients compete. The first two pass their refund deadline during a run.
const SLOTS: [&str; 6] = [
    "2027-03-02 09:30:00",
    "2027-03-02 10:00:00",
    "2027-03-03 10:00:00",
    "2027-03-03 10:30:00",
    "2027-03-03 11:00:00",
    "2027-03-03 11:30:00",
];

/// A payment attempt, and the index of the patient who made it.
type Attempt = (usize, TestBooking);

#[derive(Clone, Copy)]
enum Operation {
    Book(usize, &'static str),
    RetryPayment(Attempt),
    SendCallback(Uuid, ChargeStatus),
    CancelAsPatient(Attempt),
    CancelAsDoctor(TestBooking),
    Reschedule(Attempt, &'static str),
    AdvanceTime,
    RunBackgroundWork,
}

struct Scenario {
    app: TestApp,
    doctor: Account,
    patients: Vec<TestPatient>,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let doctor = app.create_doctor_with_hours().await;
        let patients = join_all((0..4).map(|_| app.create_patient())).await;
        Self {
            app,
            doctor,
            patients,
        }
    }

    fn generate_operation(&self, rng: &mut StdRng, attempts: &[Attempt]) -> Operation {
        let slot = *SLOTS.choose(rng).unwrap();
        let book = Operation::Book(rng.random_range(0..self.patients.len()), slot);
        let recent_attempts = &attempts[attempts.len().saturating_sub(RECENT_ATTEMPT_COUNT)..];
        let candidates = if rng.random_bool(0.7) {
            recent_attempts
        } else {
            attempts
        };
        let Some(&attempt @ (_, booking)) = candidates.choose(rng) else {
            return book;
        };
        match rng.random_range(0..20) {
            0..6 => book,
            6..12 => Operation::SendCallback(booking.payment_id, Paid),
            12 => Operation::SendCallback(booking.payment_id, Failed),
            13 => Operation::RetryPayment(attempt),
            14 => Operation::CancelAsPatient(attempt),
            15 => Operation::CancelAsDoctor(booking),
            16 | 17 => Operation::Reschedule(attempt, slot),
            18 => Operation::AdvanceTime,
            _ => Operation::RunBackgroundWork,
        }
    }

    /// Returns the payment attempt that the operation created.
    async fn run_operation(&self, operation: Operation) -> Option<Attempt> {
        let response = match operation {
            Operation::Book(index, slot) => {
                self.patients[index].request_slot(&self.doctor, slot).await
            }
            Operation::RetryPayment((index, booking)) => {
                booking
                    .post_transition(&self.patients[index], "payments")
                    .await
            }
            Operation::CancelAsPatient((index, booking)) => {
                booking
                    .post_transition(&self.patients[index], "cancel")
                    .await
            }
            Operation::CancelAsDoctor(booking) => {
                booking.post_transition(&self.doctor, "cancel").await
            }
            Operation::Reschedule((index, booking), slot) => {
                let request = json!({ "start": parse_pakistan_time(slot) });
                self.patients[index]
                    .post(&booking.build_path("reschedule"), request)
                    .await
            }
            Operation::SendCallback(payment_id, status) => {
                self.app.send_callback(payment_id, status).await;
                return None;
            }
            Operation::AdvanceTime => {
                self.app.advance_time(TimeDelta::minutes(11));
                return None;
            }
            Operation::RunBackgroundWork => {
                self.run_background_work().await;
                return None;
            }
        };
        assert!(response.status < 500, "{response:?}");
        match (operation, response.status) {
            (Operation::Book(index, _), 201) => {
                Some((index, serde_json::from_value(response.body).unwrap()))
            }
            (Operation::RetryPayment((index, booking)), 201) => {
                let payment_id = response.expect_created_id();
                Some((
                    index,
                    TestBooking {
                        payment_id,
                        ..booking
                    },
                ))
            }
            _ => None,
        }
    }

    async fn run_background_work(&self) {
        self.app.run_scheduled_task("expire_appointments").await;
        self.app.run_scheduled_task("expire_payments").await;
        self.app.run_due_jobs().await;
    }

    async fn count_overlaps(&self) -> i64 {
        sqlx::query_scalar(
            "WITH occupying AS (
                SELECT * FROM appointments
                WHERE status = 'confirmed' OR (status = 'requested' AND hold_expires_at > ?))
             SELECT COUNT(*) FROM occupying AS a JOIN occupying AS b
             WHERE a.id < b.id AND a.start_at < b.end_at AND b.start_at < a.end_at",
        )
        .bind(self.app.state.now())
        .fetch_one(&self.app.state.pool)
        .await
        .unwrap()
    }

    /// The reference of every payment that is kept for a visit, and of every refund, in order.
    async fn list_settled_references(&self) -> Vec<String> {
        let mut references: Vec<String> = sqlx::query_scalar(
            "SELECT gateway_ref FROM appointments JOIN payments ON payments.id = payment_id
             WHERE appointments.status = 'confirmed'
                OR (cancellation_reason = 'patient_cancelled' AND NOT is_unpaid_hold
                    AND payments.status = 'paid')",
        )
        .fetch_all(&self.app.state.pool)
        .await
        .unwrap();
        let refunds = self.app.fakes.payment_gateway.list_refunds();
        assert!(!refunds.is_empty(), "the run exercised no refund");
        references.extend(refunds.into_iter().map(|refund| refund.gateway_ref));
        references.sort();
        references
    }
}

#[tokio::test]
async fn visits_never_overlap_and_each_payment_is_kept_or_refunded_once() {
    for seed in SEEDS {
        let scenario = Scenario::start().await;
        let mut rng = StdRng::seed_from_u64(seed);
        let mut attempts = Vec::new();
        let mut paid_references = BTreeSet::new();

        for round in 0..ROUND_COUNT {
            let operations: [_; CONCURRENT_OPERATION_COUNT] =
                std::array::from_fn(|_| scenario.generate_operation(&mut rng, &attempts));
            for operation in operations {
                if let Operation::SendCallback(payment_id, Paid) = operation {
                    paid_references.insert(scenario.app.get_gateway_ref(payment_id).await);
                }
            }
            let results = join_all(operations.map(|operation| scenario.run_operation(operation)));
            attempts.extend(results.await.into_iter().flatten());
            assert_eq!(
                scenario.count_overlaps().await,
                0,
                "seed {seed}, round {round}"
            );
        }
        scenario.run_background_work().await;

        let expected = Vec::from_iter(paid_references);
        assert_eq!(
            scenario.list_settled_references().await,
            expected,
            "seed {seed}"
        );
    }
}
