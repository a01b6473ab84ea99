use nabz_api::identity::{Role, UserStatus};
use nabz_dev::socket_client::SocketClient;
use serde_json::json;

use super::change_status;
use crate::support::{PASSWORD, TestApp, appointments::start_booking_app};

#[tokio::test]
async fn suspension_closes_the_users_socket() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let mut socket = SocketClient::connect(&patient).await;

    change_status(&app.create_admin().await, patient.id, "suspend")
        .await
        .expect_status(204);

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn restored_user_signs_in_again() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let patient = app.create_patient().await;
    change_status(&admin, patient.id, "suspend")
        .await
        .expect_status(204);

    change_status(&admin, patient.id, "restore")
        .await
        .expect_status(204);

    app.sign_in(&patient.details.email, PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn restoring_leaves_earlier_sessions_ended() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let patient = app.create_patient().await;
    change_status(&admin, patient.id, "suspend")
        .await
        .expect_status(204);

    change_status(&admin, patient.id, "restore")
        .await
        .expect_status(204);

    patient.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn suspending_a_doctor_cancels_and_refunds_future_appointments() {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 15:00:00")
        .await;

    change_status(&app.create_admin().await, doctor.id, "suspend")
        .await
        .expect_status(204);
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "cancelled"
    );
    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refunded"
    );
}

#[tokio::test]
async fn suspending_a_patient_refunds_even_after_the_refund_deadline() {
    let (app, patient, doctor) = start_booking_app().await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-01 15:00:00")
        .await;

    change_status(&app.create_admin().await, patient.id, "suspend")
        .await
        .expect_status(204);
    app.run_due_jobs().await;

    assert_eq!(app.fakes.payment_gateway.list_refunds().len(), 1);
}

#[tokio::test]
async fn suspending_a_pharmacist_rejects_open_orders() {
    let app = TestApp::start().await;
    let pharmacist = app.create_order().await.pharmacist;

    change_status(&app.create_admin().await, pharmacist.id, "suspend")
        .await
        .expect_status(204);

    assert_eq!(app.count_rows("orders WHERE status = 'rejected'").await, 1);
}

#[tokio::test]
async fn restoring_does_not_verify_a_pending_doctor() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;
    change_status(&admin, doctor.id, "suspend")
        .await
        .expect_status(204);

    change_status(&admin, doctor.id, "restore")
        .await
        .expect_status(204);

    let user = admin
        .get(&format!("/users/{}", doctor.id))
        .await
        .expect_status(200);
    assert_eq!(user["status"], "pending");
}

#[tokio::test]
async fn restoring_an_active_user_returns_409() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let patient = app.create_patient().await;

    change_status(&admin, patient.id, "restore")
        .await
        .expect_problem(409, "not_suspended");
}

#[tokio::test]
async fn second_suspension_returns_409() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let patient = app.create_patient().await;

    change_status(&admin, patient.id, "suspend")
        .await
        .expect_status(204);
    change_status(&admin, patient.id, "suspend")
        .await
        .expect_problem(409, "already_suspended");
}

#[tokio::test]
async fn suspension_needs_a_reason() {
    let app = TestApp::start().await;
    let path = format!("/users/{}/suspend", app.create_patient().await.id);

    let response = app
        .create_admin()
        .await
        .post(&path, json!({ "reason": " " }))
        .await;

    response.expect_field_error("reason", "invalid");
}

#[tokio::test]
async fn last_admin_cannot_be_suspended() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    change_status(&admin, admin.id, "suspend")
        .await
        .expect_problem(409, "last_admin");
}

#[tokio::test]
async fn two_admins_who_suspend_each_other_leave_one_active() {
    let app = TestApp::start().await;
    let (first, second) = (app.create_admin().await, app.create_admin().await);

    tokio::join!(
        change_status(&first, second.id, "suspend"),
        change_status(&second, first.id, "suspend")
    );

    assert_eq!(app.count_rows("users WHERE status = 'active'").await, 1);
}
