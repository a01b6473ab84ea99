//! The fake gateway's checkout page chooses its outcome by the last digit of the amount.

use std::time::Duration;

use nabz_dev::{client::send_request, socket_client::SocketClient};
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, patients::TestPatient, subscriptions::build_plan};

async fn create_payment(app: &TestApp, patient: &TestPatient, amount_pkr: u32) -> Uuid {
    let mut plan = build_plan();
    plan["pricePkr"] = json!(amount_pkr);
    patient.start_purchase(app.create_plan(plan).await).await
}

async fn approve_checkout(app: &TestApp, payment_id: Uuid, amount_pkr: u32) {
    let gateway_ref = app.get_gateway_ref(payment_id).await;
    let path = format!("/dev/charges/{gateway_ref}/checkout");
    let form = json!({ "amountPkr": amount_pkr, "isApproved": true });
    let request = app.anonymous.build_request(Method::POST, &path).form(&form);
    send_request(request).await.expect_status(200);
}

#[tokio::test]
async fn last_digit_of_the_amount_decides_the_status_after_checkout() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    for (amount_pkr, expected_status) in [(990, "paid"), (991, "failed"), (992, "pending")] {
        let payment_id = create_payment(&app, &patient, amount_pkr).await;

        approve_checkout(&app, payment_id, amount_pkr).await;

        let payment = patient.get_payment(payment_id).await;
        assert_eq!(payment["status"], expected_status, "Rs {amount_pkr}");
    }
}

#[tokio::test]
async fn delayed_payment_is_paid_after_the_delay() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let payment_id = create_payment(&app, &patient, 992).await;
    let mut socket = SocketClient::connect(&patient).await;
    app.fakes.payment_gateway.set_payment_delay(Duration::ZERO);

    approve_checkout(&app, payment_id, 992).await;

    socket.wait_for_event("record:changed").await;
    assert_eq!(patient.get_payment(payment_id).await["status"], "paid");
}
