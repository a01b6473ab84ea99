use futures_util::FutureExt;
use nabz_api::{database::Context, modules::appointments::cancel_future_appointments_of_user};
use serde_json::Value;

use crate::support::appointments::{WEDNESDAY_SLOT, start_app_with_appointment, start_booking_app};

/// Returns the payment's status after the due jobs have run.
async fn cancel_as_patient_at(pakistan_time: &str) -> Value {
    let (app, patient, _, booking) = start_app_with_appointment().await;
    app.set_time(pakistan_time);
    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);
    app.run_due_jobs().await;
    patient.get_payment(booking.payment_id).await["status"].take()
}

#[tokio::test]
async fn cancellation_exactly_24_hours_ahead_refunds() {
    assert_eq!(
        cancel_as_patient_at("2027-03-02 10:00:00").await,
        "refunded"
    );
}

#[tokio::test]
async fn cancellation_under_24_hours_ahead_keeps_the_fee() {
    assert_eq!(cancel_as_patient_at("2027-03-02 10:00:01").await, "paid");
}

#[tokio::test]
async fn cancellation_that_requires_a_refund_is_refused_after_the_deadline() {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 10:00:00")
        .await;

    let response = booking
        .post_transition(&patient, "cancel?requiresRefund=true")
        .await;

    response.expect_problem(409, "refund_deadline_passed");
    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn cancellation_by_the_doctor_always_refunds() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-03 10:05:00");

    booking
        .post_transition(&doctor, "cancel")
        .await
        .expect_status(200);

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );
}

#[tokio::test]
async fn concurrent_cancellations_refund_and_notify_once() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;

    tokio::join!(
        booking.post_transition(&patient, "cancel"),
        booking.post_transition(&doctor, "cancel")
    );
    app.run_due_jobs().await;

    assert_eq!(app.fakes.payment_gateway.list_refunds().len(), 1);
    assert_eq!(
        app.count_notifications_of_kind("appointment_cancelled")
            .await,
        1
    );
}

#[tokio::test]
async fn patient_cannot_cancel_from_the_start_time() {
    let (app, patient, _, booking) = start_app_with_appointment().await;
    app.set_time(WEDNESDAY_SLOT);

    let response = booking.post_transition(&patient, "cancel").await;

    response.expect_problem(409, "appointment_started");
}

#[tokio::test]
async fn other_accounts_cannot_read_an_appointment() {
    let (app, _, _, booking) = start_app_with_appointment().await;

    for account in [
        app.create_patient().await.account,
        app.create_doctor().await,
    ] {
        account
            .get(&format!("/appointments/{}", booking.id))
            .await
            .expect_status(403);
    }
}

#[tokio::test]
async fn other_accounts_cannot_cancel_an_appointment() {
    let (app, patient, _, booking) = start_app_with_appointment().await;

    for account in [
        app.create_patient().await.account,
        app.create_doctor().await,
    ] {
        booking
            .post_transition(&account, "cancel")
            .await
            .expect_status(403);
    }

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn closing_an_account_refunds_an_appointment_under_24_hours_ahead() {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 10:00:00")
        .await;

    let mut context = Context::acquire(&app.state).await.unwrap();
    context
        .run_transaction(|transaction| {
            cancel_future_appointments_of_user(transaction, doctor.id).boxed()
        })
        .await
        .unwrap();

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );
}
