use futures_util::future::join_all;
use nabz_api::identity::{Role, UserStatus};
use serde_json::{Value, json};

use crate::support::{TestApp, orders::build_order_request, patients::TestPatient};

async fn arrange_share(app: &TestApp) -> (TestPatient, Value) {
    let prescribed = app.create_prescribed_patient().await;
    let request = build_order_request(
        prescribed.get_prescription_id(),
        &app.create_pharmacist().await,
    );
    (prescribed.patient, request)
}

#[tokio::test]
async fn new_order_is_received_with_a_normalized_phone() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;

    let order = patient.post("/orders", request).await.expect_status(201);

    assert_eq!(order["status"], "received");
    assert_eq!(order["phone"], "+923217654321");
}

#[tokio::test]
async fn create_order_records_consent() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;

    patient.post("/orders", request).await.expect_status(201);

    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'consent'")
            .await,
        1
    );
}

#[tokio::test]
async fn create_order_notifies_the_pharmacy() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;

    patient.post("/orders", request).await.expect_status(201);

    assert_eq!(app.count_notifications_of_kind("order_received").await, 1);
}

#[tokio::test]
async fn pickup_order_stores_no_address() {
    let app = TestApp::start().await;
    let (patient, mut request) = arrange_share(&app).await;
    request["type"] = json!("pickup");

    let order = patient.post("/orders", request).await.expect_status(201);

    assert_eq!(order["address"], json!(null));
}

#[tokio::test]
async fn create_order_needs_consent_a_mobile_number_and_a_delivery_address() {
    let app = TestApp::start().await;
    let (patient, valid_request) = arrange_share(&app).await;

    for (field, value, code) in [
        ("hasConsented", json!(false), "required"),
        ("phone", json!("12345"), "invalid_phone"),
        ("address", json!("  "), "required"),
    ] {
        let mut request = valid_request.clone();
        request[field] = value;
        patient
            .post("/orders", request)
            .await
            .expect_field_error(field, code);
    }
    assert_eq!(app.count_rows("orders").await, 0);
}

#[tokio::test]
async fn create_order_refuses_a_pharmacy_that_is_not_verified() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;

    for status in [
        UserStatus::Pending,
        UserStatus::Rejected,
        UserStatus::Suspended,
    ] {
        sqlx::query("UPDATE users SET status = ? WHERE role = ?")
            .bind(status)
            .bind(Role::Pharmacist)
            .execute(&app.state.pool)
            .await
            .unwrap();
        patient
            .post("/orders", request.clone())
            .await
            .expect_problem(409, "pharmacy_unavailable");
    }
}

#[tokio::test]
async fn create_order_refuses_delivery_from_a_pickup_only_pharmacy() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;
    sqlx::query("UPDATE pharmacy_profiles SET offers_delivery = FALSE")
        .execute(&app.state.pool)
        .await
        .unwrap();

    patient
        .post("/orders", request)
        .await
        .expect_problem(409, "delivery_not_offered");
}

#[tokio::test]
async fn create_order_refuses_a_prescription_whose_courses_have_ended() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;
    app.set_time("2027-03-08 00:00:00");

    patient
        .post("/orders", request)
        .await
        .expect_problem(409, "prescription_ended");
}

#[tokio::test]
async fn create_order_refuses_the_prescription_of_another_account() {
    let app = TestApp::start().await;
    let (_, request) = arrange_share(&app).await;

    app.create_patient()
        .await
        .post("/orders", request)
        .await
        .expect_problem(403, "access_denied");
}

#[tokio::test]
async fn concurrent_shares_create_one_open_order() {
    let app = TestApp::start().await;
    let (patient, request) = arrange_share(&app).await;
    let mut requests = vec![request; 4];
    for request in &mut requests {
        request["pharmacyId"] = json!(app.create_pharmacist().await.id);
    }

    let responses = join_all(
        requests
            .into_iter()
            .map(|request| patient.post("/orders", request)),
    )
    .await;

    let refusals = responses
        .iter()
        .filter(|response| response.body["code"] == "order_already_open");
    assert_eq!(refusals.count(), 3);
    assert_eq!(app.count_rows("orders").await, 1);
}

#[tokio::test]
async fn only_completed_orders_use_the_first_fill_and_the_refills() {
    let app = TestApp::start().await;
    let mut order = app.create_order().await;
    let prescribed = &order.prescribed;
    let edit = json!({ "version": 1, "items": prescribed.prescription["items"], "refillCount": 1 });
    prescribed
        .doctor
        .patch(&prescribed.path, edit)
        .await
        .expect_status(200);

    for status in ["rejected", "cancelled", "completed"] {
        order.request_status(status).await.expect_status(200);
        order.path = format!("/orders/{}", order.repeat_share().await.expect_created_id());
    }
    order.request_status("completed").await.expect_status(200);

    order
        .repeat_share()
        .await
        .expect_problem(409, "no_fills_left");
}
