use serde_json::json;

use super::{post_transition, request_deletion};
use crate::support::{TestApp, appointments::start_booking_app};

#[tokio::test]
async fn request_is_queued_with_a_due_date_30_days_later() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    request_deletion(&app.create_patient().await.account).await;

    let queue = admin.get("/deletion-requests").await.expect_status(200);
    assert_eq!(queue["items"][0]["dueAt"], "2027-03-31T04:00:00Z");
}

#[tokio::test]
async fn request_notifies_the_admin() {
    let app = TestApp::start().await;
    app.create_admin().await;

    request_deletion(&app.create_patient().await.account).await;

    assert_eq!(
        app.count_notifications_of_kind("deletion_requested").await,
        1
    );
}

#[tokio::test]
async fn second_request_returns_409() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    request_deletion(&patient).await;

    let response = patient.post("/deletion-requests", json!({})).await;

    response.expect_problem(409, "deletion_already_requested");
}

#[tokio::test]
async fn withdrawn_request_cannot_be_completed() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let request_id = request_deletion(&patient).await;

    patient
        .delete(&format!("/deletion-requests/{request_id}"))
        .await
        .expect_status(204);

    post_transition(&app.create_admin().await, request_id, "complete")
        .await
        .expect_status(404);
    patient.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn only_the_requester_can_withdraw() {
    let app = TestApp::start().await;
    let request_id = request_deletion(&app.create_patient().await.account).await;

    let response = app
        .create_admin()
        .await
        .delete(&format!("/deletion-requests/{request_id}"))
        .await;

    response.expect_status(404);
    assert_eq!(app.count_rows("deletion_requests").await, 1);
}

#[tokio::test]
async fn completion_waits_for_the_appointment_and_then_for_its_refund() {
    let (app, patient, doctor) = start_booking_app().await;
    let admin = app.create_admin().await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-03 10:00:00")
        .await;
    let request_id = request_deletion(&doctor).await;
    let complete_request = || post_transition(&admin, request_id, "complete");

    complete_request()
        .await
        .expect_problem(409, "account_not_settled");
    post_transition(&admin, request_id, "settle")
        .await
        .expect_status(204);
    complete_request()
        .await
        .expect_problem(409, "account_not_settled");
    app.run_due_jobs().await;
    complete_request().await.expect_status(204);
}

#[tokio::test]
async fn last_admin_cannot_request_deletion() {
    let app = TestApp::start().await;

    let response = app
        .create_admin()
        .await
        .post("/deletion-requests", json!({}))
        .await;

    response.expect_problem(409, "last_admin");
}

#[tokio::test]
async fn admin_who_became_the_last_one_cannot_be_deleted() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let other_request_id = request_deletion(&app.create_admin().await).await;
    let own_request_id = request_deletion(&admin).await;
    post_transition(&admin, other_request_id, "complete")
        .await
        .expect_status(204);

    post_transition(&admin, own_request_id, "complete")
        .await
        .expect_problem(409, "last_admin");
}

#[tokio::test]
async fn completion_waits_for_a_refund_to_the_patient() {
    let (app, patient, doctor) = start_booking_app().await;
    let admin = app.create_admin().await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-03 10:00:00")
        .await;
    let request_id = request_deletion(&patient).await;
    post_transition(&admin, request_id, "settle")
        .await
        .expect_status(204);

    let response = post_transition(&admin, request_id, "complete").await;

    response.expect_problem(409, "account_not_settled");
}

#[tokio::test]
async fn withdrawal_deletes_the_admins_notification() {
    let app = TestApp::start().await;
    app.create_admin().await;
    let patient = app.create_patient().await;
    let path = format!("/deletion-requests/{}", request_deletion(&patient).await);

    patient.delete(&path).await.expect_status(204);

    assert_eq!(app.count_rows("notifications").await, 0);
}
