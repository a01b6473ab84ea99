use futures_util::future::join_all;
use nabz_api::ports::ChargeStatus::Failed;
use nabz_dev::fakes::GatewayFault;
use serde_json::json;

use crate::support::appointments::{WEDNESDAY_SLOT, start_app_with_hold, start_booking_app};

#[tokio::test]
async fn paid_booking_is_confirmed() {
    let (app, patient, doctor) = start_booking_app().await;

    let booking = app
        .book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn slot_of_a_paid_booking_is_not_listed() {
    let (app, patient, doctor) = start_booking_app().await;

    app.book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;

    assert!(
        !app.create_patient()
            .await
            .is_slot_listed(&doctor, WEDNESDAY_SLOT)
            .await
    );
}

#[tokio::test]
async fn confirmation_records_consent() {
    let (app, patient, doctor) = start_booking_app().await;

    app.book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;

    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'consent'")
            .await,
        1
    );
}

#[tokio::test]
async fn failed_payment_releases_the_slot_at_once() {
    let (app, patient, doctor, booking) = start_app_with_hold().await;

    app.send_callback(booking.payment_id, Failed).await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "failed"
    );
    assert!(patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
}

#[tokio::test]
async fn fifty_concurrent_requests_create_one_hold_and_one_charge() {
    let (app, _, doctor) = start_booking_app().await;
    let mut patients = Vec::new();
    for _ in 0..50 {
        patients.push(app.create_patient().await);
    }

    let requests = patients
        .iter()
        .map(|patient| patient.request_slot(&doctor, WEDNESDAY_SLOT));
    let responses = join_all(requests).await;

    let conflicts = responses.iter().filter(|response| response.status == 409);
    assert_eq!(conflicts.count(), 49);
    assert_eq!(app.count_rows("appointments").await, 1);
    assert_eq!(app.fakes.payment_gateway.count_charges(), 1);
}

#[tokio::test]
async fn hold_ends_after_exactly_ten_minutes_without_a_job() {
    let (app, patient, doctor) = start_booking_app().await;
    let other_patient = app.create_patient().await;
    let booking = patient.hold_slot(&doctor, WEDNESDAY_SLOT).await;

    app.set_time("2027-03-01 09:09:59");
    assert!(!other_patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
    app.set_time("2027-03-01 09:10:00");

    assert!(other_patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "cancelled"
    );
    other_patient
        .request_slot(&doctor, WEDNESDAY_SLOT)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn failed_charge_leaves_no_hold() {
    let (app, patient, doctor) = start_booking_app().await;
    app.fakes
        .payment_gateway
        .set_fault(Some(GatewayFault::ChargeRefused));

    let response = patient.request_slot(&doctor, WEDNESDAY_SLOT).await;

    response.expect_problem(503, "gateway_unavailable");
    assert_eq!(app.count_rows("appointments").await, 0);
}

#[tokio::test]
async fn new_booking_replaces_the_previous_hold() {
    let (_app, patient, doctor, first) = start_app_with_hold().await;

    patient.hold_slot(&doctor, "2027-03-03 11:00:00").await;

    assert_eq!(
        patient.get_payment(first.payment_id).await["status"],
        "expired"
    );
    assert!(patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
}

#[tokio::test]
async fn refused_booking_keeps_the_previous_hold() {
    let (_app, patient, doctor, first) = start_app_with_hold().await;

    let response = patient.request_slot(&doctor, "2027-03-03 11:10:00").await;

    response.expect_problem(409, "slot_not_offered");
    assert_eq!(
        patient.get_appointment(first.id).await["status"],
        "requested"
    );
}

#[tokio::test]
async fn concurrent_bookings_of_one_account_leave_one_hold() {
    let (app, patient, doctor) = start_booking_app().await;
    let other_doctor = app.create_doctor_with_hours().await;

    tokio::join!(
        patient.hold_slot(&doctor, WEDNESDAY_SLOT),
        patient.hold_slot(&other_doctor, WEDNESDAY_SLOT)
    );

    assert_eq!(
        app.count_rows("appointments WHERE status = 'requested'")
            .await,
        1
    );
}

#[tokio::test]
async fn virtual_hold_blocks_the_clinic_slot_at_the_same_time() {
    let (app, patient, doctor) = start_booking_app().await;
    app.create_patient()
        .await
        .hold_slot(&doctor, WEDNESDAY_SLOT)
        .await;
    let mut request = patient.build_booking(&doctor, WEDNESDAY_SLOT);
    request["mode"] = json!("clinic");

    patient
        .post("/appointments", request)
        .await
        .expect_problem(409, "slot_taken");
}

#[tokio::test]
async fn booking_is_open_from_30_days_until_15_minutes_before_the_start() {
    let (app, patient, doctor) = start_booking_app().await;
    for (now, expected_status) in [
        ("2027-03-01 09:59:59", 409),
        ("2027-03-01 10:00:00", 201),
        ("2027-03-31 09:45:00", 201),
        ("2027-03-31 09:45:01", 409),
    ] {
        app.set_time(now);
        let response = patient.request_slot(&doctor, "2027-03-31 10:00:00").await;
        assert_eq!(response.status, expected_status, "at {now}");
    }
}

#[tokio::test]
async fn repeated_idempotency_key_creates_no_second_charge() {
    let (app, patient, doctor) = start_booking_app().await;
    let send_booking = async || {
        let request = patient.build_booking(&doctor, WEDNESDAY_SLOT);
        patient
            .post_with_idempotency_key("/appointments", "key", request)
            .await
            .expect_created_id()
    };

    assert_eq!(send_booking().await, send_booking().await);
    assert_eq!(app.fakes.payment_gateway.count_charges(), 1);
}

#[tokio::test]
async fn booking_for_a_patient_of_another_account_is_refused() {
    let (app, patient, doctor) = start_booking_app().await;
    let request = app
        .create_patient()
        .await
        .build_booking(&doctor, WEDNESDAY_SLOT);

    patient
        .post("/appointments", request)
        .await
        .expect_problem(403, "access_denied");

    assert_eq!(app.count_rows("appointments").await, 0);
}
