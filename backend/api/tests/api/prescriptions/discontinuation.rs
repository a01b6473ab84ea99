use serde_json::json;

use crate::support::{TestApp, json::collect_field, prescriptions::build_item};

#[tokio::test]
async fn discontinued_item_stops_at_once() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let prescription = fixture.discontinue_first_item().await.expect_status(200);

    assert_eq!(prescription["items"][0]["status"], "stopped");
    assert_eq!(
        fixture.list_records("medications").await[0]["status"],
        "stopped"
    );
}

#[tokio::test]
async fn discontinuing_notifies_the_patient() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture.discontinue_first_item().await.expect_status(200);

    assert_eq!(
        app.count_notifications_of_kind("prescription_changed")
            .await,
        1
    );
}

#[tokio::test]
async fn discontinuing_twice_creates_one_version() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.discontinue_first_item().await.expect_status(200);

    let prescription = fixture.discontinue_first_item().await.expect_status(200);

    assert_eq!(prescription["version"], 2);
}

#[tokio::test]
async fn edit_keeps_a_discontinued_item() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.discontinue_first_item().await.expect_status(200);

    let body = json!({ "version": 2, "items": [build_item("Januvia")] });
    let edited = fixture
        .doctor
        .patch(&fixture.path, body)
        .await
        .expect_status(200);

    assert_eq!(
        collect_field(&edited["items"], "status"),
        json!(["ongoing", "stopped"])
    );
}
