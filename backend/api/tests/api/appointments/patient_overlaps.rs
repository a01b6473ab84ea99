//! A patient's appointments never overlap, even with different doctors.

use chrono::TimeDelta;
use nabz_api::ports::ChargeStatus::Paid;
use nabz_dev::accounts::Account;
use serde_json::json;

use crate::support::{
    TestApp,
    appointments::{WEDNESDAY_SLOT, start_app_with_hold, start_booking_app},
    parse_pakistan_time,
    patients::TestPatient,
};

/// A patient with a confirmed appointment at [`WEDNESDAY_SLOT`], and a doctor who is free then.
async fn start_app_with_booked_patient() -> (TestApp, TestPatient, Account) {
    let (app, patient, doctor) = start_booking_app().await;
    app.book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;
    let free_doctor = app.create_doctor_with_hours().await;
    (app, patient, free_doctor)
}

#[tokio::test]
async fn booking_a_second_doctor_for_the_same_time_is_refused() {
    let (app, patient, free_doctor) = start_app_with_booked_patient().await;

    let response = patient.request_slot(&free_doctor, WEDNESDAY_SLOT).await;

    response.expect_problem(409, "patient_has_appointment");
    assert_eq!(app.count_rows("appointments").await, 1);
}

#[tokio::test]
async fn second_doctor_can_be_booked_from_the_end_of_the_first_appointment() {
    let (_app, patient, free_doctor) = start_app_with_booked_patient().await;

    let response = patient.request_slot(&free_doctor, "2027-03-03 10:30:00");

    response.await.expect_status(201);
}

#[tokio::test]
async fn family_member_can_be_booked_for_the_same_time() {
    let (_app, patient, free_doctor) = start_app_with_booked_patient().await;
    let father = json!({ "name": "Riaz Ahmed", "dob": "1955-02-01", "sex": "male" });
    let mut request = patient.build_booking(&free_doctor, WEDNESDAY_SLOT);
    request["patientId"] = json!(patient.post("/patients", father).await.expect_created_id());

    let response = patient.post("/appointments", request).await;

    response.expect_status(201);
}

#[tokio::test]
async fn reschedule_onto_an_appointment_with_another_doctor_is_refused() {
    let (app, patient, free_doctor) = start_app_with_booked_patient().await;
    let booking = app
        .book_confirmed_appointment(&patient, &free_doctor, "2027-03-04 10:00:00")
        .await;

    let body = json!({ "start": parse_pakistan_time(WEDNESDAY_SLOT) });
    let response = patient.post(&booking.build_path("reschedule"), body).await;

    response.expect_problem(409, "patient_has_appointment");
}

#[tokio::test]
async fn late_payment_is_refunded_when_the_patient_has_booked_another_doctor() {
    let (app, patient, _, expired_hold) = start_app_with_hold().await;
    app.advance_time(TimeDelta::minutes(10));
    let other_doctor = app.create_doctor_with_hours().await;
    app.book_confirmed_appointment(&patient, &other_doctor, WEDNESDAY_SLOT)
        .await;

    app.send_callback(expired_hold.payment_id, Paid).await;

    let payment = patient.get_payment(expired_hold.payment_id).await;
    assert_eq!(payment["status"], "refund_pending");
}
