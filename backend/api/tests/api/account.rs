use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp};

const NEW_PASSWORD: &str = " a new password ";

async fn change_password(account: &Account, current_password: &str) -> ApiResponse {
    let request = json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD });
    account.put("/me/password", request).await
}

async fn list_sessions(account: &Account) -> Value {
    account.get("/me/sessions").await.expect_status(200)["items"].take()
}

async fn get_newest_session_path(account: &Account) -> String {
    format!(
        "/me/sessions/{}",
        list_sessions(account).await[0]["id"].as_str().unwrap()
    )
}

#[tokio::test]
async fn password_change_replaces_the_password() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    change_password(&patient, PASSWORD).await.expect_status(204);

    app.sign_in(&patient.details.email, PASSWORD)
        .await
        .expect_status(401);
    app.sign_in(&patient.details.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn password_change_ends_only_the_other_sessions() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let second_session = app.open_second_session(&patient).await;

    change_password(&patient, PASSWORD).await.expect_status(204);

    patient.get("/me").await.expect_status(200);
    second_session.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn wrong_current_password_changes_nothing() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    change_password(&patient, "wrong")
        .await
        .expect_field_error("currentPassword", "wrong_password");

    app.sign_in(&patient.details.email, PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn sixth_password_attempt_is_rate_limited() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for _ in 0..5 {
        change_password(&patient, "wrong").await.expect_status(422);
    }

    change_password(&patient, PASSWORD)
        .await
        .expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn session_list_names_devices_and_marks_the_current_one() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    app.open_second_session(&patient).await;

    let sessions = list_sessions(&patient).await;

    assert_eq!(sessions[0]["deviceName"], "Pixel 8");
    assert_eq!(sessions[0]["isCurrent"], false);
    assert_eq!(sessions[1]["isCurrent"], true);
}

#[tokio::test]
async fn deleting_a_session_signs_its_device_out() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let second_session = app.open_second_session(&patient).await;

    patient
        .delete(&get_newest_session_path(&patient).await)
        .await
        .expect_status(204);

    second_session.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn deleting_other_sessions_keeps_the_current_one() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let second_session = app.open_second_session(&patient).await;

    patient.delete("/me/sessions").await.expect_status(204);

    patient.get("/me").await.expect_status(200);
    second_session.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn session_of_another_user_cannot_be_ended() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let other_patient = app.create_patient().await;

    other_patient
        .delete(&get_newest_session_path(&patient).await)
        .await;

    patient.get("/me").await.expect_status(200);
}
