use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use super::{approve_licence, build_licence, get_account_status, reject_licence, start_review};
use crate::support::{
    PNG_CONTENT, TestApp, appointments::start_booking_app, professionals::submit_licence,
};

async fn get_review(admin: &Account, doctor: &Account) -> Value {
    admin
        .get(&format!("/verifications/{}", doctor.id))
        .await
        .expect_status(200)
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
async fn approval_activates_the_account() {
    let (_app, admin, doctor) = start_review().await;

    approve_licence(&admin, &doctor, 1).await.expect_status(204);

    assert_eq!(get_account_status(&doctor).await, "active");
}

#[tokio::test]
async fn approval_is_audited() {
    let (app, admin, doctor) = start_review().await;

    approve_licence(&admin, &doctor, 1).await.expect_status(204);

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
}

#[tokio::test]
async fn rejection_sets_the_account_status() {
    let (_app, admin, doctor) = start_review().await;

    reject_licence(&admin, &doctor, "The photo is blurred")
        .await
        .expect_status(204);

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
async fn unread_decision_is_emailed() {
    let (app, admin, doctor) = start_review().await;
    approve_licence(&admin, &doctor, 1).await.expect_status(204);

    app.advance_time(TimeDelta::minutes(5));
    app.run_due_jobs().await;

    assert_eq!(
        app.fakes.mailer.list_sent_mail()[0].to,
        doctor.details.email
    );
}

#[tokio::test]
async fn approval_after_a_name_change_is_409() {
    let (_app, admin, doctor) = start_review().await;
    let changes = json!({ "name": "Someone Else" });
    doctor.patch("/me", changes).await.expect_status(200);

    let response = approve_licence(&admin, &doctor, 1).await;

    response.expect_problem(409, "verification_changed");
}
