use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn ready_order_shows_the_patient_its_time_total_and_note() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    let request = json!({
        "status": "ready", "scheduledAt": "2027-03-01T17:00:00+05:00", "totalPkr": 640,
        "note": "Bring change",
    });

    order
        .post_as_pharmacist("advance", request)
        .await
        .expect_status(200);

    let detail = order.prescribed.patient.get(&order.path).await.body;
    assert_eq!(detail["status"], "ready");
    assert_eq!(detail["scheduledAt"], "2027-03-01T12:00:00Z");
    assert_eq!(detail["totalPkr"], 640);
    assert_eq!(detail["note"], "Bring change");
}

#[tokio::test]
async fn ready_order_notifies_the_patient() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order.request_status("ready").await.expect_status(200);

    assert_eq!(app.count_notifications_of_kind("order_ready").await, 1);
}

#[tokio::test]
async fn second_rejection_adds_no_transition_or_notification() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order.request_status("rejected").await.expect_status(200);
    let rejected = order.request_status("rejected").await.expect_status(200);

    assert_eq!(rejected["history"].as_array().unwrap().len(), 2);
    assert_eq!(app.count_notifications_of_kind("order_rejected").await, 1);
}

#[tokio::test]
async fn rejected_order_cannot_become_ready() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order.request_status("rejected").await.expect_status(200);

    order
        .request_status("ready")
        .await
        .expect_problem(409, "order_status_conflict");
}

#[tokio::test]
async fn rejection_needs_a_reason() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order
        .post_as_pharmacist("reject", json!({ "reason": " " }))
        .await
        .expect_field_error("reason", "invalid");
}

#[tokio::test]
async fn advance_refuses_the_rejected_status() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order
        .post_as_pharmacist("advance", json!({ "status": "rejected" }))
        .await
        .expect_field_error("status", "invalid");
}

#[tokio::test]
async fn invalid_quote_is_named_and_leaves_the_status_unchanged() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    for (field, value, code) in [
        (
            "scheduledAt",
            json!("2027-03-01T08:00:00+05:00"),
            "order_time_in_past",
        ),
        ("totalPkr", json!(1_000_001), "invalid"),
    ] {
        order
            .post_as_pharmacist("advance", json!({ "status": "ready", field: value }))
            .await
            .expect_field_error(field, code);
    }
    assert_eq!(order.get_detail().await["status"], "received");
}

#[tokio::test]
async fn repeated_quote_notifies_once() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    for _ in 0..2 {
        order
            .pharmacist
            .patch(&order.path, json!({ "totalPkr": 900 }))
            .await
            .expect_status(200);
    }

    assert_eq!(app.count_notifications_of_kind("order_updated").await, 1);
}

#[tokio::test]
async fn total_of_a_completed_order_cannot_change() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("completed").await;

    order
        .pharmacist
        .patch(&order.path, json!({ "totalPkr": 900 }))
        .await
        .expect_problem(409, "order_status_conflict");
}

#[tokio::test]
async fn completed_order_counts_until_midnight_in_pakistan() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("completed").await;

    for (time, expected) in [("2027-03-01 23:59:59", 1), ("2027-03-02 00:00:00", 0)] {
        app.set_time(time);
        assert_eq!(
            order.pharmacist.get("/order-counts").await.body["completedToday"],
            expected
        );
    }
}
