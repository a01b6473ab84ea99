use serde_json::json;

use crate::support::{TestApp, prescriptions::build_item};

#[tokio::test]
async fn listed_prescription_names_its_open_order() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    let prescriptions = order.prescribed.list_records("prescriptions").await;

    assert_eq!(
        prescriptions[0]["openOrderId"],
        order.get_detail().await["id"]
    );
}

#[tokio::test]
async fn completed_order_uses_the_only_fill() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    let completion = json!({ "status": "completed", "totalPkr": 640 });

    order
        .post_as_pharmacist("advance", completion)
        .await
        .expect_status(200);

    let prescriptions = order.prescribed.list_records("prescriptions").await;
    assert_eq!(prescriptions[0]["remainingFillCount"], 0);
    assert_eq!(prescriptions[0]["openOrderId"], json!(null));
}

#[tokio::test]
async fn pharmacy_sees_the_edit_but_not_its_override_reason() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    let items = [build_item("Warfarin"), build_item("Loprin")];
    let edit = json!({ "version": 1, "items": items, "overrideReason": "Mechanical valve" });

    order
        .prescribed
        .doctor
        .patch(&order.prescribed.path, edit)
        .await
        .expect_status(200);

    let detail = order.get_detail().await.to_string();
    assert!(detail.contains("Warfarin"));
    assert!(!detail.contains("Mechanical valve"));
}

#[tokio::test]
async fn pharmacy_sees_a_later_allergy_while_the_order_is_open() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order.prescribed.add_allergy("Peanuts").await;

    let prescription = &order.get_detail().await["prescription"];
    assert_eq!(prescription["allergies"]["substances"], json!(["Peanuts"]));
}

#[tokio::test]
async fn pharmacy_does_not_see_an_allergy_recorded_after_the_order_closed() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("cancelled").await.expect_status(200);

    order.prescribed.add_allergy("Peanuts").await;

    let prescription = &order.get_detail().await["prescription"];
    assert_eq!(prescription["allergies"]["substances"], json!([]));
}
