use chrono::TimeDelta;
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::json;

use crate::support::TestApp;

const NEW_PASSWORD: &str = "a brand new password";

async fn request_code(app: &TestApp, email: &str) {
    app.anonymous
        .post("/auth/reset-code", json!({ "email": email }))
        .await
        .expect_status(204);
    app.run_due_jobs().await;
}

async fn start_reset() -> (TestApp, Account, String) {
    let app = TestApp::start().await;
    let account = app.create_patient().await.account;
    request_code(&app, &account.details.email).await;
    let mail = app.fakes.mailer.list_sent_mail().remove(0);
    let code = mail
        .body
        .chars()
        .filter(char::is_ascii_digit)
        .take(6)
        .collect();
    (app, account, code)
}

async fn reset_password(app: &TestApp, account: &Account, code: &str) -> ApiResponse {
    let body = json!({ "email": account.details.email, "code": code, "password": NEW_PASSWORD });
    app.anonymous.post("/auth/reset-password", body).await
}

#[tokio::test]
async fn emailed_code_sets_the_new_password() {
    let (app, account, code) = start_reset().await;

    reset_password(&app, &account, &code)
        .await
        .expect_status(204);

    app.sign_in(&account.details.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn reset_ends_existing_sessions() {
    let (app, account, code) = start_reset().await;

    reset_password(&app, &account, &code)
        .await
        .expect_status(204);

    account.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn code_works_once() {
    let (app, account, code) = start_reset().await;
    reset_password(&app, &account, &code)
        .await
        .expect_status(204);

    reset_password(&app, &account, &code)
        .await
        .expect_field_error("code", "invalid_code");
}

#[tokio::test]
async fn code_expires_after_15_minutes() {
    let (app, account, code) = start_reset().await;

    app.advance_time(TimeDelta::minutes(15));

    reset_password(&app, &account, &code)
        .await
        .expect_field_error("code", "invalid_code");
}

#[tokio::test]
async fn correct_code_is_refused_after_five_wrong_ones() {
    let (app, account, code) = start_reset().await;
    for _ in 0..5 {
        reset_password(&app, &account, "0").await.expect_status(422);
    }

    reset_password(&app, &account, &code)
        .await
        .expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn unregistered_email_gets_no_mail() {
    let app = TestApp::start().await;

    request_code(&app, "nobody@example.com").await;

    assert!(app.fakes.mailer.list_sent_mail().is_empty());
}
