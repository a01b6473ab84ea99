use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use serde_json::json;

use super::{fail_sign_in_ten_times, post_sign_up};
use crate::support::{PASSWORD, TestApp};

#[tokio::test]
async fn sign_in_ignores_case_and_spaces_in_the_email() {
    let app = TestApp::start().await;
    post_sign_up(&app, json!({})).await.expect_status(201);

    app.sign_in(" Sana@Example.com ", PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn sign_in_keeps_spaces_in_the_password() {
    let app = TestApp::start().await;
    post_sign_up(&app, json!({ "password": " padded password " }))
        .await
        .expect_status(201);

    let response = app.sign_in("sana@example.com", "padded password").await;

    response.expect_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn sign_in_does_not_reveal_whether_an_email_is_registered() {
    let app = TestApp::start().await;
    post_sign_up(&app, json!({})).await.expect_status(201);

    let registered = app.sign_in("sana@example.com", "wrong password").await;
    let unregistered = app.sign_in("nobody@example.com", "wrong password").await;

    assert_eq!(
        registered.expect_status(401),
        unregistered.expect_status(401)
    );
}

#[tokio::test]
async fn sign_in_refuses_a_suspended_account() {
    let app = TestApp::start().await;
    let account = app
        .create_account(Role::Doctor, UserStatus::Suspended)
        .await;

    let response = app.sign_in(&account.details.email, PASSWORD).await;

    response.expect_problem(403, "account_suspended");
}

#[tokio::test]
async fn sign_in_is_limited_after_ten_failures() {
    let app = TestApp::start().await;
    post_sign_up(&app, json!({})).await.expect_status(201);
    fail_sign_in_ten_times(&app, "sana@example.com").await;

    app.sign_in("sana@example.com", PASSWORD)
        .await
        .expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn sign_in_limit_ends_after_15_minutes() {
    let app = TestApp::start().await;
    post_sign_up(&app, json!({})).await.expect_status(201);
    fail_sign_in_ten_times(&app, "sana@example.com").await;

    app.advance_time(TimeDelta::minutes(15));

    app.sign_in("sana@example.com", PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn sign_in_is_limited_per_ip_address_across_accounts() {
    let app = TestApp::start().await;
    for index in 0..3 {
        fail_sign_in_ten_times(&app, &format!("user{index}@example.com")).await;
    }

    app.sign_in("another@example.com", PASSWORD)
        .await
        .expect_problem(429, "rate_limited");
}
