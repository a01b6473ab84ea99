use serde_json::json;

use super::{build_sign_up_body, fail_sign_in_ten_times, post_sign_up};
use crate::support::TestApp;

#[tokio::test]
async fn sign_up_returns_a_token_that_authenticates() {
    let app = TestApp::start().await;

    let body = post_sign_up(&app, json!({})).await.expect_status(201);

    let client = app.anonymous.with_token(body["token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.expect_status(200), body["user"]);
}

#[tokio::test]
async fn sign_up_leaves_a_doctor_pending() {
    let app = TestApp::start().await;

    let body = post_sign_up(&app, json!({ "role": "doctor" }))
        .await
        .expect_status(201);

    assert_eq!(body["user"]["status"], "pending");
}

#[tokio::test]
async fn sign_up_removes_a_typed_doctor_title() {
    let app = TestApp::start().await;

    let response = post_sign_up(
        &app,
        json!({ "role": "doctor", "name": "DR.  Mehwish  Anwar" }),
    )
    .await;

    assert_eq!(response.expect_status(201)["user"]["name"], "Mehwish Anwar");
}

#[tokio::test]
async fn sign_up_refuses_the_admin_role() {
    let app = TestApp::start().await;

    post_sign_up(&app, json!({ "role": "admin" }))
        .await
        .expect_field_error("role", "invalid");

    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn sign_up_stores_every_phone_spelling_as_e164() {
    let app = TestApp::start().await;
    let spellings = [
        "0300-1234567",
        "+92 300 1234567",
        "0092 300 1234567",
        "923001234567",
        "(0300) 123 4567",
        "3001234567",
        "۰۳۰۰۱۲۳۴۵۶۷",
    ];

    for (index, phone) in spellings.into_iter().enumerate() {
        let email = format!("user{index}@example.com");
        let body = post_sign_up(&app, json!({ "phone": phone, "email": email }))
            .await
            .expect_status(201);
        assert_eq!(body["user"]["phone"], "+923001234567", "{phone}");
    }
}

#[tokio::test]
async fn sign_up_refuses_a_landline() {
    let app = TestApp::start().await;

    let response = post_sign_up(&app, json!({ "phone": "042 35761234" })).await;

    response.expect_field_error("phone", "invalid_phone");
}

#[tokio::test]
async fn sign_up_refuses_a_registered_email_in_any_case() {
    let app = TestApp::start().await;
    post_sign_up(&app, json!({})).await.expect_status(201);

    let response = post_sign_up(&app, json!({ "email": "SANA@example.com" })).await;

    response.expect_problem(409, "email_taken");
}

#[tokio::test]
async fn sign_up_refuses_a_password_that_bcrypt_would_truncate() {
    let app = TestApp::start().await;

    let response = post_sign_up(&app, json!({ "password": "x".repeat(72) })).await;

    response.expect_field_error("password", "invalid");
}

#[tokio::test]
async fn sign_up_retried_with_its_idempotency_key_succeeds() {
    let app = TestApp::start().await;
    let send = || {
        app.anonymous.post_with_idempotency_key(
            "/auth/signup",
            "key",
            build_sign_up_body(json!({})),
        )
    };
    let first = send().await.expect_status(201);

    let second = send().await.expect_status(201);

    assert_eq!(second["user"]["id"], first["user"]["id"]);
}

#[tokio::test]
async fn sign_up_succeeds_after_ten_failed_sign_ins_with_its_email() {
    let app = TestApp::start().await;
    fail_sign_in_ten_times(&app, "sana@example.com").await;

    post_sign_up(&app, json!({})).await.expect_status(201);
}
