use nabz_api::identity::{Role, UserStatus};
use serde_json::json;

use super::{approve_licence, build_licence, get_account_status, reject_licence, start_review};
use crate::support::{PNG_CONTENT, TestApp, professionals::submit_licence};

#[tokio::test]
async fn submission_enters_the_queue() {
    let (_app, admin, doctor) = start_review().await;

    let queue = admin.get("/verifications").await.expect_status(200);

    assert_eq!(queue["totalCount"], 1);
    assert_eq!(queue["items"][0]["id"], json!(doctor.id));
}

#[tokio::test]
async fn submission_notifies_the_admin() {
    let (app, _, _) = start_review().await;

    assert_eq!(
        app.count_notifications_of_kind("verification_submitted")
            .await,
        1
    );
}

#[tokio::test]
async fn resubmission_makes_the_account_pending() {
    let (_app, admin, doctor) = start_review().await;
    reject_licence(&admin, &doctor, "Expired")
        .await
        .expect_status(204);

    submit_licence(&doctor, build_licence("12345-P"))
        .await
        .expect_status(200);

    assert_eq!(get_account_status(&doctor).await, "pending");
}

#[tokio::test]
async fn resubmission_deletes_the_previous_document() {
    let (app, _, doctor) = start_review().await;

    submit_licence(&doctor, build_licence("12345-P"))
        .await
        .expect_status(200);

    assert_eq!(app.count_rows("files").await, 1);
}

#[tokio::test]
async fn changed_licence_unlists_the_doctor_until_approval() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let doctor = app.create_doctor().await;
    let profile_path = format!("/doctors/{}", doctor.id);

    submit_licence(&doctor, build_licence("777-S"))
        .await
        .expect_status(200);
    admin.get(&profile_path).await.expect_status(404);
    approve_licence(&admin, &doctor, 1).await.expect_status(204);

    let profile = admin.get(&profile_path).await.expect_status(200);
    assert_eq!(profile["licenceNo"], "777-S");
    assert_eq!(profile["fee"], 2000);
}

#[tokio::test]
async fn verified_name_cannot_be_changed() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;

    let response = doctor.patch("/me", json!({ "name": "Someone Else" })).await;

    response.expect_field_error("name", "name_verified");
}

#[tokio::test]
async fn submission_with_a_name_renames_a_verified_doctor() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    let mut licence = build_licence("777-S");
    licence["name"] = json!("Dr. Ayesha Malik");

    submit_licence(&doctor, licence).await.expect_status(200);

    let account = doctor.get("/me").await.expect_status(200);
    assert_eq!(account["name"], "Ayesha Malik");
}

#[tokio::test]
async fn doctor_must_name_a_specialty() {
    let app = TestApp::start().await;
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;

    let response = submit_licence(&doctor, json!({ "licenceNo": "12345-P" })).await;

    response.expect_field_error("specialty", "required");
}

#[tokio::test]
async fn pharmacist_cannot_submit_a_specialty() {
    let app = TestApp::start().await;
    let pharmacist = app
        .create_account(Role::Pharmacist, UserStatus::Pending)
        .await;

    let response = submit_licence(&pharmacist, build_licence("12345-P")).await;

    response.expect_field_error("specialty", "invalid");
}

#[tokio::test]
async fn another_users_upload_is_not_accepted_as_the_document() {
    let (app, _, doctor) = start_review().await;
    let upload = app
        .create_patient()
        .await
        .upload_file("Report", PNG_CONTENT)
        .await;
    let mut licence = build_licence("12345-P");
    licence["licenceFileId"] = json!(upload.expect_created_id());

    let response = doctor.put("/me/verification", licence).await;

    response.expect_problem(422, "file_not_attachable");
}
