use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn received_order_follows_an_edit_without_acknowledgement() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order
        .prescribed
        .edit_item(json!({ "dose": "850 mg" }))
        .await;

    assert_eq!(
        order.get_detail().await["prescription"]["items"][0]["dose"],
        "850 mg"
    );
    order.request_status("ready").await.expect_status(200);
}

#[tokio::test]
async fn advance_refuses_the_version_of_a_stale_screen() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order
        .prescribed
        .edit_item(json!({ "dose": "850 mg" }))
        .await;

    let response = order
        .post_as_pharmacist(
            "advance",
            json!({ "status": "ready", "prescriptionVersion": 1 }),
        )
        .await;

    response.expect_problem(409, "order_change_unacknowledged");
}

#[tokio::test]
async fn dose_edit_blocks_a_preparing_order_until_the_pharmacist_acknowledges_it() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("preparing").await;

    order
        .prescribed
        .edit_item(json!({ "dose": "850 mg" }))
        .await;

    order
        .request_status("ready")
        .await
        .expect_problem(409, "order_change_unacknowledged");
    order
        .post_as_pharmacist("acknowledge", json!({ "version": 2 }))
        .await
        .expect_status(200);
    order.request_status("ready").await.expect_status(200);
}

#[tokio::test]
async fn preparing_order_shows_the_acknowledged_and_the_edited_version() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("preparing").await;

    order
        .prescribed
        .edit_item(json!({ "dose": "850 mg" }))
        .await;

    let detail = order.get_detail().await;
    assert_eq!(
        detail["acknowledgedPrescription"]["items"][0]["dose"],
        "500 mg"
    );
    assert_eq!(detail["prescription"]["items"][0]["dose"], "850 mg");
}

#[tokio::test]
async fn dose_edit_notifies_the_pharmacist() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("preparing").await;

    order
        .prescribed
        .edit_item(json!({ "dose": "850 mg" }))
        .await;

    assert_eq!(
        app.count_notifications_of_kind("order_prescription_changed")
            .await,
        1
    );
}

#[tokio::test]
async fn acknowledging_a_superseded_version_returns_409() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("preparing").await;
    for dose in ["850 mg", "1000 mg"] {
        order.prescribed.edit_item(json!({ "dose": dose })).await;
    }

    let response = order
        .post_as_pharmacist("acknowledge", json!({ "version": 2 }))
        .await;

    response.expect_problem(409, "order_change_unacknowledged");
}

#[tokio::test]
async fn closed_order_does_not_show_later_versions() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    order.request_status("completed").await;

    order
        .prescribed
        .edit_item(json!({ "dose": "850 mg" }))
        .await;

    assert_eq!(
        order.get_detail().await["prescription"]["items"][0]["dose"],
        "500 mg"
    );
}

#[tokio::test]
async fn deleting_the_prescription_rejects_a_received_order() {
    let app = TestApp::start().await;
    let order = app.create_order().await;

    order
        .prescribed
        .doctor
        .delete(&order.prescribed.path)
        .await
        .expect_status(204);

    let detail = order.get_detail().await;
    assert_eq!(detail["status"], "rejected");
    assert_eq!(detail["rejectionCode"], "prescription_deleted");
}

#[tokio::test]
async fn only_an_order_at_preparing_or_later_blocks_deletion() {
    let app = TestApp::start().await;
    for (status, expected_status) in [
        ("preparing", 409),
        ("completed", 409),
        ("rejected", 204),
        ("cancelled", 204),
    ] {
        let order = app.create_order().await;
        order.request_status(status).await;

        order
            .prescribed
            .doctor
            .delete(&order.prescribed.path)
            .await
            .expect_status(expected_status);
    }
}
