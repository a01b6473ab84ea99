use chrono::TimeDelta;
use nabz_dev::fakes::GatewayFault;

use crate::support::appointments::{
    WEDNESDAY_SLOT, start_app_with_appointment, start_app_with_hold, start_booking_app,
};

#[tokio::test]
async fn consultation_payment_stores_a_ten_percent_platform_fee() {
    let (app, patient, doctor) = start_booking_app().await;

    patient.hold_slot(&doctor, WEDNESDAY_SLOT).await;

    let payments = "payments WHERE amount_pkr = 2000 AND platform_fee_paisa = 20000";
    assert_eq!(app.count_rows(payments).await, 1);
}

#[tokio::test]
async fn payment_reads_as_expired_without_a_job() {
    let (app, patient, _, booking) = start_app_with_hold().await;

    app.advance_time(TimeDelta::minutes(10));

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "expired"
    );
}

#[tokio::test]
async fn payment_of_another_account_is_refused() {
    let (app, _, _, booking) = start_app_with_hold().await;

    let path = format!("/payments/{}", booking.payment_id);

    app.create_patient()
        .await
        .get(&path)
        .await
        .expect_problem(403, "access_denied");
}

#[tokio::test]
async fn list_leaves_out_abandoned_checkouts() {
    let (app, patient, doctor) = start_booking_app().await;
    patient.hold_slot(&doctor, WEDNESDAY_SLOT).await;
    app.book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;

    let page = patient.get("/payments").await.expect_status(200);

    assert_eq!(page["items"].as_array().unwrap().len(), 1);
    assert_eq!(page["items"][0]["status"], "paid");
}

async fn assert_one_refund_after_fault(fault: GatewayFault) {
    let (app, patient, _, booking) = start_app_with_appointment().await;
    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);
    let gateway = &app.fakes.payment_gateway;
    gateway.set_fault(Some(fault));
    app.run_due_jobs().await;
    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );

    gateway.set_fault(None);
    app.advance_time(TimeDelta::minutes(1));
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refunded"
    );
    assert_eq!(gateway.list_refunds().len(), 1);
}

#[tokio::test]
async fn refused_refund_is_retried() {
    assert_one_refund_after_fault(GatewayFault::RefundRefused).await;
}

#[tokio::test]
async fn refund_whose_reply_was_lost_is_not_repeated() {
    assert_one_refund_after_fault(GatewayFault::RefundReplyLost).await;
}
