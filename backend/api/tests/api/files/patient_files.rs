use nabz_dev::accounts::Account;
use serde_json::json;

use crate::support::{TestApp, patients::TestPatient, upload_pdf};

/// Returns the path of the file in the patient's record.
async fn add_file(uploader: &Account, patient: &TestPatient) -> String {
    let file_id = upload_pdf(uploader, "Report").await;
    let path = patient.build_path("files");
    uploader
        .post(&path, json!({ "fileId": file_id }))
        .await
        .expect_status(201);
    format!("{path}/{file_id}")
}

#[tokio::test]
async fn renamed_file_is_listed_with_its_new_label() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = add_file(&patient, &patient).await;

    patient
        .patch(&path, json!({ "label": "Chest X-ray" }))
        .await
        .expect_status(200);

    let page = patient.get(&patient.build_path("files")).await.body;
    assert_eq!(page["items"][0]["label"], "Chest X-ray");
}

#[tokio::test]
async fn deleting_a_file_deletes_its_content() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = add_file(&patient, &patient).await;

    patient.delete(&path).await.expect_status(204);
    app.run_due_jobs().await;

    assert_eq!(app.count_stored_files(), 0);
}

#[tokio::test]
async fn upload_of_another_user_cannot_be_attached() {
    let app = TestApp::start().await;
    let (uploader, other) = (app.create_patient().await, app.create_patient().await);
    let file_id = upload_pdf(&uploader, "Report").await;

    let response = other
        .post(&other.build_path("files"), json!({ "fileId": file_id }))
        .await;

    response.expect_problem(422, "file_not_attachable");
}

#[tokio::test]
async fn file_of_another_patient_is_not_found_under_own_path() {
    let app = TestApp::start().await;
    let (owner, other) = (app.create_patient().await, app.create_patient().await);
    let path = add_file(&owner, &owner)
        .await
        .replace(&owner.build_path(""), &other.build_path(""));

    other.delete(&path).await.expect_status(404);

    assert_eq!(app.count_rows("files").await, 1);
}

#[tokio::test]
async fn treating_doctor_deletes_their_own_upload() {
    let app = TestApp::start().await;
    let (patient, doctor) = (app.create_patient().await, app.create_doctor().await);
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    let doctor_upload = add_file(&doctor, &patient).await;

    doctor.delete(&doctor_upload).await.expect_status(204);
}

#[tokio::test]
async fn treating_doctor_cannot_delete_the_patients_upload() {
    let app = TestApp::start().await;
    let (patient, doctor) = (app.create_patient().await, app.create_doctor().await);
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    let patient_upload = add_file(&patient, &patient).await;

    doctor
        .delete(&patient_upload)
        .await
        .expect_problem(403, "access_denied");
}
