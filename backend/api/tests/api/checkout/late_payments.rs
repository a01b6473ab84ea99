use chrono::TimeDelta;
use nabz_api::ports::ChargeStatus::{Failed, Paid};
use serde_json::json;

use crate::support::{
    TestApp,
    appointments::{WEDNESDAY_SLOT, start_app_with_hold},
    professionals::submit_licence,
};

async fn expire_holds(app: &TestApp) {
    app.advance_time(TimeDelta::minutes(10));
    app.run_scheduled_task("expire_appointments").await;
    app.run_scheduled_task("expire_payments").await;
}

#[tokio::test]
async fn late_payment_confirms_while_the_slot_is_free() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    expire_holds(&app).await;

    app.send_callback(booking.payment_id, Paid).await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn late_payment_for_a_taken_slot_is_refunded() {
    let (app, patient, doctor, booking) = start_app_with_hold().await;
    app.advance_time(TimeDelta::minutes(10));
    app.create_patient()
        .await
        .hold_slot(&doctor, WEDNESDAY_SLOT)
        .await;

    app.send_callback(booking.payment_id, Paid).await;
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refunded"
    );
}

#[tokio::test]
async fn replacing_a_hold_keeps_the_refund_of_its_refused_payment() {
    let (app, patient, doctor, booking) = start_app_with_hold().await;
    let licence = json!({ "licenceNo": "54321-P", "specialty": "cardiology" });
    submit_licence(&doctor, licence).await.expect_status(200);
    app.send_callback(booking.payment_id, Paid).await;

    let other_doctor = app.create_doctor_with_hours().await;
    patient.hold_slot(&other_doctor, WEDNESDAY_SLOT).await;
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refunded"
    );
}

#[tokio::test]
async fn refund_of_a_late_payment_notifies_the_payer() {
    let (app, _, doctor, booking) = start_app_with_hold().await;
    app.advance_time(TimeDelta::minutes(10));
    app.create_patient()
        .await
        .hold_slot(&doctor, WEDNESDAY_SLOT)
        .await;

    app.send_callback(booking.payment_id, Paid).await;

    assert_eq!(
        app.count_notifications_of_kind("late_payment_refund_started")
            .await,
        1
    );
}

#[tokio::test]
async fn late_payment_for_a_date_blocked_meanwhile_is_refunded() {
    let (app, patient, doctor, booking) = start_app_with_hold().await;
    expire_holds(&app).await;
    let dates = json!({ "fromDate": "2027-03-03", "toDate": "2027-03-03" });
    doctor
        .post("/me/blocked-dates", dates)
        .await
        .expect_status(204);

    app.send_callback(booking.payment_id, Paid).await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );
}

#[tokio::test]
async fn payment_after_the_start_time_is_refunded() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    app.set_time(WEDNESDAY_SLOT);

    app.send_callback(booking.payment_id, Paid).await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );
}

#[tokio::test]
async fn payment_for_a_hold_that_the_patient_cancelled_is_refunded() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);

    app.send_callback(booking.payment_id, Paid).await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );
}

#[tokio::test]
async fn end_of_an_abandoned_attempt_leaves_the_appointment_confirmed() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    let second_payment_id = booking
        .post_transition(&patient, "payments")
        .await
        .expect_created_id();
    app.send_callback(second_payment_id, Paid).await;

    expire_holds(&app).await;
    app.send_callback(booking.payment_id, Failed).await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn second_payment_for_one_appointment_is_refunded() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    let second_payment_id = booking
        .post_transition(&patient, "payments")
        .await
        .expect_created_id();

    app.send_callback(booking.payment_id, Paid).await;
    app.send_callback(second_payment_id, Paid).await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "paid"
    );
    assert_eq!(
        patient.get_payment(second_payment_id).await["status"],
        "refund_pending"
    );
}
