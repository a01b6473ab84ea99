use serde_json::json;

use crate::support::{TestApp, json::collect_field};

#[tokio::test]
async fn pharmacists_list_names_the_patient() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    let page = order.pharmacist.get("/orders").await.expect_status(200);

    assert_eq!(page["items"][0]["patientName"], "Sana Tariq");
}

#[tokio::test]
async fn pharmacists_detail_has_the_quantity_to_dispense() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    let detail = order.get_detail().await;

    assert_eq!(detail["prescription"]["items"][0]["quantity"], 14);
}

#[tokio::test]
async fn pharmacist_reads_of_the_list_and_the_detail_are_audited() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order.pharmacist.get("/orders").await.expect_status(200);
    order.get_detail().await;

    assert_eq!(
        app.count_rows("audit_entries WHERE target_type = 'order' AND action = 'read'")
            .await,
        2
    );
}

#[tokio::test]
async fn pharmacy_cannot_reach_the_same_patients_order_at_another_pharmacy() {
    let app = TestApp::start().await;
    let mut order = app.create_order().await;
    order.request_status("rejected").await;
    let prescribed = &order.prescribed;
    let other_pharmacist = app.create_pharmacist().await;
    let other_order_id = app
        .share_prescription(
            &prescribed.patient,
            prescribed.get_prescription_id(),
            &other_pharmacist,
        )
        .await;
    order.path = format!("/orders/{other_order_id}");

    for response in [
        order.pharmacist.get(&order.path).await,
        order
            .pharmacist
            .patch(&order.path, json!({ "totalPkr": 1 }))
            .await,
        order
            .post_as_pharmacist("acknowledge", json!({ "version": 1 }))
            .await,
        order.request_status("ready").await,
        order.request_status("rejected").await,
    ] {
        response.expect_problem(403, "access_denied");
    }
    assert_eq!(
        order.pharmacist.get("/orders").await.body["items"],
        json!([])
    );
    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 5);
}

#[tokio::test]
async fn other_patient_cannot_list_read_or_cancel_an_order() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    let other_patient = app.create_patient().await;

    assert_eq!(other_patient.get("/orders").await.body["items"], json!([]));
    other_patient
        .get(&order.path)
        .await
        .expect_problem(403, "access_denied");
    other_patient
        .post(&format!("{}/cancel", order.path), json!({}))
        .await
        .expect_problem(403, "access_denied");
}

#[tokio::test]
async fn patients_list_includes_closed_orders() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("rejected").await;
    order.repeat_share().await;

    let page = order.prescribed.patient.get("/orders").await.body;

    assert_eq!(
        collect_field(&page["items"], "status"),
        json!(["received", "rejected"])
    );
}

#[tokio::test]
async fn pharmacists_list_has_only_the_requested_status() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("rejected").await;
    order.repeat_share().await;

    for (path, expected) in [
        ("/orders", "received"),
        ("/orders?status=rejected", "rejected"),
    ] {
        let page = order.pharmacist.get(path).await.body;

        assert_eq!(collect_field(&page["items"], "status"), json!([expected]));
    }
}
