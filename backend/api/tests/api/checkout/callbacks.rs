use chrono::TimeDelta;
use nabz_api::ports::ChargeStatus::{Failed, Paid};
use nabz_dev::{client::send_request, fakes::SignedResult};
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    TestApp,
    appointments::{start_app_with_appointment, start_app_with_hold},
    subscriptions::build_plan,
};

/// Returns the charge's reference.
async fn open_checkout_page(app: &TestApp, payment_id: Uuid) -> String {
    let gateway_ref = app.get_gateway_ref(payment_id).await;
    app.anonymous
        .get(&format!("/checkout/{gateway_ref}"))
        .await
        .expect_status(200);
    gateway_ref
}

#[tokio::test]
async fn callback_with_a_wrong_signature_or_amount_changes_nothing() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    let gateway_ref = app.get_gateway_ref(booking.payment_id).await;
    let wrong_signature = SignedResult {
        status: Paid,
        ..SignedResult::new(&gateway_ref, Failed, None)
    };
    let wrong_amount = SignedResult::new(&gateway_ref, Paid, Some(100));

    for result in [wrong_signature, wrong_amount] {
        let response = app.anonymous.post("/gateway/callback", json!(result)).await;
        response.expect_problem(400, "invalid_callback");
    }

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "pending"
    );
}

#[tokio::test]
async fn browser_return_confirms_without_a_server_callback() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    let gateway_ref = app.get_gateway_ref(booking.payment_id).await;
    let result = json!(SignedResult::new(&gateway_ref, Paid, Some(200_000)));

    let request = app.anonymous.build_request(Method::POST, "/gateway/return");
    send_request(request.form(&[("result", result.to_string())]))
        .await
        .expect_status(200);

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn failure_reported_after_the_money_arrived_changes_nothing() {
    let (app, patient, _, booking) = start_app_with_appointment().await;

    app.send_callback(booking.payment_id, Failed).await;

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "paid"
    );
    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn inquiry_repeats_until_it_finds_a_payment_whose_callback_was_lost() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    let gateway_ref = open_checkout_page(&app, booking.payment_id).await;
    app.advance_time(TimeDelta::minutes(10));
    app.run_due_jobs().await;

    app.fakes.payment_gateway.settle_charge(&gateway_ref, Paid);
    app.advance_time(TimeDelta::minutes(10));
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn inquiries_stop_once_the_charge_can_no_longer_be_paid() {
    let (app, _, _, booking) = start_app_with_hold().await;
    open_checkout_page(&app, booking.payment_id).await;

    app.advance_time(TimeDelta::hours(25));
    app.run_due_jobs().await;

    assert_eq!(app.count_rows("outbox_jobs").await, 0);
}

#[tokio::test]
async fn two_callbacks_and_an_inquiry_at_once_add_a_plan_period_once() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let payment_id = patient
        .start_purchase(app.create_plan(build_plan()).await)
        .await;
    let gateway_ref = open_checkout_page(&app, payment_id).await;
    app.fakes.payment_gateway.settle_charge(&gateway_ref, Paid);
    app.set_time("2027-03-01 09:10:00");

    tokio::join!(
        app.send_callback(payment_id, Paid),
        app.send_callback(payment_id, Paid),
        app.run_due_jobs()
    );

    assert_eq!(
        patient.get_subscription().await["endsAt"],
        "2027-03-31T04:10:00Z"
    );
    assert_eq!(
        app.count_notifications_of_kind("subscription_activated")
            .await,
        1
    );
}

#[tokio::test]
async fn inquiry_finds_a_payment_that_a_callback_reported_as_failed() {
    let (app, patient, _, booking) = start_app_with_hold().await;
    let gateway_ref = open_checkout_page(&app, booking.payment_id).await;
    app.send_callback(booking.payment_id, Failed).await;
    app.fakes.payment_gateway.settle_charge(&gateway_ref, Paid);

    app.advance_time(TimeDelta::minutes(10));
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}
