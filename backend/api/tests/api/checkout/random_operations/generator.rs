use nabz_api::ports::ChargeStatus::{self, Failed, Paid};
use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};
use uuid::Uuid;

use crate::support::appointments::TestBooking;

pub const PATIENT_COUNT: usize = 4;
pub const DOCTOR_COUNT: usize = 2;
const RECENT_ATTEMPT_COUNT: usize = 6;
/// Few slots, so that patients compete. The first two pass their refund deadline during a run.
const SLOTS: [&str; 5] = [
    "2027-03-02 09:30:00",
    "2027-03-02 10:00:00",
    "2027-03-03 10:00:00",
    "2027-03-03 10:30:00",
    "2027-03-03 11:00:00",
];

#[derive(Clone, Copy)]
pub struct PaymentAttempt {
    pub patient_index: usize,
    pub payment_id: Uuid,
    /// `None` for a plan purchase.
    pub appointment_id: Option<Uuid>,
}

#[derive(Clone, Copy)]
pub enum Operation {
    /// A request of the patient with this index.
    SendRequest(usize, PatientRequest),
    CancelAsDoctor(TestBooking),
    SendCallback(Uuid, ChargeStatus),
    AdvanceTime,
    RunBackgroundWork,
}

#[derive(Clone, Copy)]
pub enum PatientRequest {
    Book {
        doctor_index: usize,
        start: &'static str,
    },
    PurchasePlan,
    RetryPayment(TestBooking),
    Cancel(TestBooking),
    Reschedule(TestBooking, &'static str),
}

pub fn generate_operation(rng: &mut StdRng, attempts: &[PaymentAttempt]) -> Operation {
    let start = *SLOTS.choose(rng).unwrap();
    let purchase = generate_purchase(rng, start);
    let Some(attempt) = choose_attempt(rng, attempts) else {
        return purchase;
    };
    let payment_id = attempt.payment_id;
    let booking = attempt
        .appointment_id
        .map(|id| TestBooking { id, payment_id });
    let send_as_payer = |request| Operation::SendRequest(attempt.patient_index, request);
    match (rng.random_range(0..20), booking) {
        (0..6, _) => Operation::SendCallback(payment_id, Paid),
        (6, _) => Operation::SendCallback(payment_id, Failed),
        (7, _) => Operation::AdvanceTime,
        (8, _) => Operation::RunBackgroundWork,
        (9, Some(booking)) => Operation::CancelAsDoctor(booking),
        (10, Some(booking)) => send_as_payer(PatientRequest::Cancel(booking)),
        (11, Some(booking)) => send_as_payer(PatientRequest::RetryPayment(booking)),
        (12 | 13, Some(booking)) => send_as_payer(PatientRequest::Reschedule(booking, start)),
        _ => purchase,
    }
}

fn generate_purchase(rng: &mut StdRng, start: &'static str) -> Operation {
    let request = if rng.random_bool(0.2) {
        PatientRequest::PurchasePlan
    } else {
        PatientRequest::Book {
            doctor_index: rng.random_range(0..DOCTOR_COUNT),
            start,
        }
    };
    Operation::SendRequest(rng.random_range(0..PATIENT_COUNT), request)
}

/// Usually a recent attempt, whose hold can still be live.
fn choose_attempt(rng: &mut StdRng, attempts: &[PaymentAttempt]) -> Option<PaymentAttempt> {
    let first_index = if rng.random_bool(0.7) {
        attempts.len().saturating_sub(RECENT_ATTEMPT_COUNT)
    } else {
        0
    };
    attempts[first_index..].choose(rng).copied()
}
