use nabz_api::identity::{Role, UserStatus};
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};

use crate::support::{
    PNG_CONTENT, TestApp, appointments::start_booking_app, professionals::submit_licence,
};

fn build_licence(licence_no: &str) -> Value {
    json!({ "licenceNo": licence_no, "specialty": "cardiology" })
}

/// An app, an admin, and a doctor whose first submission is in the queue.
async fn start_review() -> (TestApp, Account, Account) {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;
    submit_licence(&doctor, build_licence("12345-P"))
        .await
        .expect_status(200);
    (app, admin, doctor)
}

async fn approve_licence(admin: &Account, doctor: &Account, version: u32) -> ApiResponse {
    admin
        .post(
            &format!("/verifications/{}/approve", doctor.id),
            json!({ "version": version }),
        )
        .await
}

async fn reject_licence(admin: &Account, doctor: &Account, reason: &str) -> ApiResponse {
    admin
        .post(
            &format!("/verifications/{}/reject", doctor.id),
            json!({ "version": 1, "reason": reason }),
        )
        .await
}

async fn get_account_status(account: &Account) -> Value {
    account.get("/me").await.expect_status(200)["status"].take()
}

async fn get_review(admin: &Account, doctor: &Account) -> Value {
    admin
        .get(&format!("/verifications/{}", doctor.id))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn submission_enters_the_queue_and_notifies_the_admin() {
    let (app, admin, doctor) = start_review().await;

    let queue = admin.get("/verifications").await.expect_status(200);

    assert_eq!(queue["totalCount"], 1);
    assert_eq!(queue["items"][0]["id"], json!(doctor.id));
    assert_eq!(
        app.count_notifications_of_kind("verification_submitted")
            .await,
        1
    );
}

#[tokio::test]
async fn admin_downloads_the_licence_document() {
    let (_app, admin, doctor) = start_review().await;
    let review = get_review(&admin, &doctor).await;
    let file_id = review["licenceFile"]["id"].as_str().unwrap();

    let response = admin.get(&format!("/files/{file_id}/content")).await;

    assert_eq!(response.bytes, PNG_CONTENT);
}

#[tokio::test]
async fn approval_activates_the_account_and_is_audited() {
    let (app, admin, doctor) = start_review().await;

    approve_licence(&admin, &doctor, 1).await.expect_status(204);

    assert_eq!(get_account_status(&doctor).await, "active");
    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'approve'")
            .await,
        1
    );
}

#[tokio::test]
async fn rejected_professional_reads_the_reason() {
    let (_app, admin, doctor) = start_review().await;

    reject_licence(&admin, &doctor, "The photo is blurred")
        .await
        .expect_status(204);

    let verification = doctor.get("/me/verification").await.expect_status(200);
    assert_eq!(
        verification["submission"]["rejectionReason"],
        "The photo is blurred"
    );
    assert_eq!(get_account_status(&doctor).await, "rejected");
}

#[tokio::test]
async fn rejection_needs_a_reason() {
    let (_app, admin, doctor) = start_review().await;

    reject_licence(&admin, &doctor, "   ")
        .await
        .expect_field_error("reason", "invalid");
}

#[tokio::test]
async fn resubmission_makes_the_account_pending_and_replaces_the_document() {
    let (app, admin, doctor) = start_review().await;
    reject_licence(&admin, &doctor, "Expired")
        .await
        .expect_status(204);

    submit_licence(&doctor, build_licence("12345-P"))
        .await
        .expect_status(200);

    assert_eq!(get_account_status(&doctor).await, "pending");
    assert_eq!(app.count_rows("files").await, 1);
}

#[tokio::test]
async fn approval_of_a_replaced_submission_is_409() {
    let (_app, admin, doctor) = start_review().await;
    submit_licence(&doctor, build_licence("99999-P"))
        .await
        .expect_status(200);

    approve_licence(&admin, &doctor, 1)
        .await
        .expect_problem(409, "verification_changed");

    assert_eq!(get_account_status(&doctor).await, "pending");
}

#[tokio::test]
async fn second_decision_is_409() {
    let (_app, admin, doctor) = start_review().await;
    reject_licence(&admin, &doctor, "Expired")
        .await
        .expect_status(204);

    approve_licence(&admin, &doctor, 1)
        .await
        .expect_problem(409, "verification_not_pending");
}

#[tokio::test]
async fn approval_does_not_lift_a_suspension() {
    let (app, admin, doctor) = start_review().await;
    app.overwrite_user_status(&doctor, "suspended").await;

    approve_licence(&admin, &doctor, 1)
        .await
        .expect_problem(409, "verification_not_pending");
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
async fn rejecting_a_changed_licence_refunds_future_appointments() {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 15:00:00")
        .await;
    submit_licence(&doctor, build_licence("777-S"))
        .await
        .expect_status(200);

    reject_licence(&app.create_admin().await, &doctor, "Expired")
        .await
        .expect_status(204);

    let payment = patient.get_payment(booking.payment_id).await;
    assert_eq!(payment["status"], "refund_pending");
}

#[tokio::test]
async fn rejecting_a_changed_licence_rejects_open_orders() {
    let app = TestApp::start().await;
    let pharmacist = app.create_order().await.pharmacist;
    let licence = json!({
        "licenceNo": "DSL-9000",
        "pharmacyName": "Sehat Pharmacy",
        "address": "3 Link Road, Model Town",
        "city": "lahore",
    });
    submit_licence(&pharmacist, licence)
        .await
        .expect_status(200);

    reject_licence(&app.create_admin().await, &pharmacist, "Expired")
        .await
        .expect_status(204);

    assert_eq!(app.count_rows("orders WHERE status = 'rejected'").await, 1);
}

#[tokio::test]
async fn verified_name_cannot_be_changed() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;

    let response = doctor.patch("/me", json!({ "name": "Someone Else" })).await;

    response.expect_field_error("name", "name_verified");
}

#[tokio::test]
async fn review_flags_the_same_licence_number_in_another_spelling() {
    let (app, admin, _) = start_review().await;
    let other_doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;

    submit_licence(&other_doctor, build_licence(" ۱۲۳۴۵-p "))
        .await
        .expect_status(200);

    assert_eq!(
        get_review(&admin, &other_doctor).await["isDuplicateLicence"],
        true
    );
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
