use nabz_dev::client::ApiResponse;
use serde_json::json;

use crate::support::{
    appointments::{TestBooking, WEDNESDAY_SLOT, start_app_with_appointment},
    parse_pakistan_time,
    patients::TestPatient,
};

const LATER_SLOT: &str = "2027-03-10 11:00:00";

async fn post_reschedule(patient: &TestPatient, booking: TestBooking, start: &str) -> ApiResponse {
    let request = json!({ "start": parse_pakistan_time(start) });
    patient
        .post(&booking.build_path("reschedule"), request)
        .await
}

#[tokio::test]
async fn reschedule_exactly_4_hours_ahead_moves_the_appointment() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-03 06:00:00");

    post_reschedule(&patient, booking, LATER_SLOT)
        .await
        .expect_status(200);

    assert!(patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
    assert!(!patient.is_slot_listed(&doctor, LATER_SLOT).await);
}

#[tokio::test]
async fn reschedule_under_4_hours_ahead_is_refused() {
    let (app, patient, _, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-03 06:00:01");

    let response = post_reschedule(&patient, booking, LATER_SLOT).await;

    response.expect_problem(409, "reschedule_not_allowed");
}

#[tokio::test]
async fn second_reschedule_is_refused() {
    let (_app, patient, _, booking) = start_app_with_appointment().await;
    post_reschedule(&patient, booking, LATER_SLOT)
        .await
        .expect_status(200);

    let response = post_reschedule(&patient, booking, WEDNESDAY_SLOT).await;

    response.expect_problem(409, "reschedule_not_allowed");
}

#[tokio::test]
async fn reschedule_onto_a_held_slot_is_refused() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    app.create_patient()
        .await
        .hold_slot(&doctor, LATER_SLOT)
        .await;

    let response = post_reschedule(&patient, booking, LATER_SLOT).await;

    response.expect_problem(409, "slot_taken");
}

#[tokio::test]
async fn reschedule_does_not_restore_refund_eligibility() {
    let (app, patient, _, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-02 20:00:00");
    post_reschedule(&patient, booking, LATER_SLOT)
        .await
        .expect_status(200);

    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "paid"
    );
}

#[tokio::test]
async fn reschedule_before_the_refund_deadline_moves_the_deadline() {
    let (_app, patient, _, booking) = start_app_with_appointment().await;

    let appointment = post_reschedule(&patient, booking, LATER_SLOT)
        .await
        .expect_status(200);

    assert_eq!(appointment["refundableUntil"], "2027-03-09T06:00:00Z");
}
