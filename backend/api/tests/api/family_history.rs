use serde_json::{Value, json};

use crate::support::{TestApp, patients::TestPatient};

fn build_entry(condition: &str) -> Value {
    json!({ "relation": "mother", "condition": condition })
}

/// Returns the new entry's path below its patient.
async fn create_entry(patient: &TestPatient) -> String {
    let response = patient
        .post(
            &patient.build_path("family-history"),
            build_entry("Diabetes"),
        )
        .await;
    format!("family-history/{}", response.expect_created_id())
}

async fn list_entries(patient: &TestPatient) -> Value {
    patient
        .get(&patient.build_path("family-history"))
        .await
        .expect_status(200)["items"]
        .take()
}

#[tokio::test]
async fn edited_entry_is_listed() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = patient.build_path(&create_entry(&patient).await);

    patient
        .patch(&path, build_entry("فالج"))
        .await
        .expect_status(200);

    assert_eq!(list_entries(&patient).await[0]["condition"], "فالج");
}

#[tokio::test]
async fn deleted_entry_is_not_listed() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = patient.build_path(&create_entry(&patient).await);

    patient.delete(&path).await.expect_status(204);

    assert_eq!(list_entries(&patient).await, json!([]));
}

#[tokio::test]
async fn blank_condition_is_rejected() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    let response = patient
        .post(&patient.build_path("family-history"), build_entry("  "))
        .await;

    response.expect_field_error("condition", "invalid");
}

#[tokio::test]
async fn entry_of_another_patient_is_not_found_under_own_path() {
    let app = TestApp::start().await;
    let (owner, other) = (app.create_patient().await, app.create_patient().await);
    let path = other.build_path(&create_entry(&owner).await);

    other
        .patch(&path, build_entry("Stroke"))
        .await
        .expect_status(404);
    other.delete(&path).await.expect_status(404);

    assert_eq!(list_entries(&owner).await[0]["condition"], "Diabetes");
}
