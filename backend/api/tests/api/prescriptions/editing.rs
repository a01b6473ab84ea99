use nabz_dev::client::send_request;
use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, json::collect_field, prescriptions::build_item};

#[tokio::test]
async fn edit_creates_a_version_and_keeps_the_previous_one() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let edited = fixture.edit_dose("850 mg").await.expect_status(200);

    assert_eq!(edited["version"], 2);
    assert_eq!(edited["items"][0]["dose"], "850 mg");
    let previous = fixture
        .patient
        .get(&format!("{}?version=1", fixture.path))
        .await
        .expect_status(200);
    assert_eq!(previous["items"][0]["dose"], "500 mg");
    assert_eq!(previous["latestVersion"], 2);
}

#[tokio::test]
async fn edit_updates_the_same_medication() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture.edit_dose("850 mg").await.expect_status(200);

    let medications = json!(fixture.list_records("medications").await);
    assert_eq!(collect_field(&medications, "dose"), json!(["850 mg"]));
    assert_eq!(medications[0]["id"], fixture.prescription["items"][0]["id"]);
}

#[tokio::test]
async fn edit_notifies_the_patient() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture.edit_dose("850 mg").await.expect_status(200);

    assert_eq!(
        app.count_notifications_of_kind("prescription_changed")
            .await,
        1
    );
}

#[tokio::test]
async fn replacement_of_a_drug_that_the_patient_stopped_is_ongoing() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let medication = fixture
        .patient
        .get_prescribed_medication(&fixture.prescription);
    let stop_path = format!("{}/stop", medication.path);
    fixture
        .patient
        .post(&stop_path, json!({}))
        .await
        .expect_status(204);

    fixture.edit_item(json!({ "drug": "Januvia" })).await;

    let medications = json!(fixture.list_records("medications").await);
    assert_eq!(
        collect_field(&medications, "drug"),
        json!(["Januvia", "Metformin"])
    );
    assert_eq!(
        collect_field(&medications, "status"),
        json!(["ongoing", "stopped"])
    );
}

#[tokio::test]
async fn edit_to_a_brand_of_the_same_ingredient_keeps_the_medication() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture.edit_item(json!({ "drug": "Glucophage" })).await;

    let medications = fixture.list_records("medications").await;
    assert_eq!(medications[0]["id"], fixture.prescription["items"][0]["id"]);
}

#[tokio::test]
async fn item_removed_after_its_first_day_stays_in_the_history_as_stopped() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.set_time("2027-03-02 09:00:00");

    let body = json!({ "version": 1, "items": [build_item("Januvia")] });
    fixture
        .doctor
        .patch(&fixture.path, body)
        .await
        .expect_status(200);

    let stopped = json!(fixture.list_records("medications?status=stopped").await);
    assert_eq!(collect_field(&stopped, "drug"), json!(["Metformin"]));
}

#[tokio::test]
async fn edit_of_a_stale_version_returns_409_and_changes_nothing() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.edit_dose("850 mg").await.expect_status(200);

    let response = fixture.edit_dose("1000 mg").await;

    response.expect_problem(409, "stale_prescription_version");
    assert_eq!(
        fixture.list_records("medications").await[0]["dose"],
        "850 mg"
    );
}

#[tokio::test]
async fn one_of_two_concurrent_edits_succeeds() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let (first, second) = tokio::join!(fixture.edit_dose("850 mg"), fixture.edit_dose("1 g"));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn edit_refuses_the_item_id_of_another_prescription() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let other = app.create_prescribed_patient().await;

    let body = json!({ "version": 1, "items": other.prescription["items"] });

    fixture
        .doctor
        .patch(&fixture.path, body)
        .await
        .expect_field_error("items[0].id", "invalid");
}

#[tokio::test]
async fn edit_repeated_with_its_idempotency_key_creates_one_version() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let edit = json!({ "version": 1, "items": [build_item("Januvia")] });
    let send_edit = || {
        let request = fixture.doctor.build_request(Method::PATCH, &fixture.path);
        send_request(request.header("idempotency-key", "key").json(&edit))
    };
    send_edit().await.expect_status(200);

    let prescription = send_edit().await.expect_status(200);

    assert_eq!(prescription["version"], 2);
}
