use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use nabz_dev::client::ApiResponse;
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp};

fn build_sign_up_body(overrides: Value) -> Value {
    let mut body = json!({
        "role": "patient",
        "name": "Sana Tariq",
        "email": "sana@example.com",
        "phone": "03001234567",
        "password": PASSWORD,
    });
    for (name, value) in overrides.as_object().unwrap() {
        body[name] = value.clone();
    }
    body
}

async fn sign_up(app: &TestApp, overrides: Value) -> ApiResponse {
    app.anonymous
        .post("/auth/signup", build_sign_up_body(overrides))
        .await
}

pub async fn sign_in(app: &TestApp, email: &str, password: &str) -> ApiResponse {
    app.anonymous
        .post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
}

async fn fail_sign_in_ten_times(app: &TestApp, email: &str) {
    for _ in 0..10 {
        sign_in(app, email, "wrong password")
            .await
            .expect_status(401);
    }
}

#[tokio::test]
async fn sign_up_returns_a_token_that_authenticates() {
    let app = TestApp::start().await;

    let body = sign_up(&app, json!({})).await.expect_status(201);

    let client = app.anonymous.with_token(body["token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.expect_status(200), body["user"]);
}

#[tokio::test]
async fn sign_up_leaves_a_doctor_pending() {
    let app = TestApp::start().await;

    let body = sign_up(&app, json!({ "role": "doctor" }))
        .await
        .expect_status(201);

    assert_eq!(body["user"]["status"], "pending");
}

#[tokio::test]
async fn sign_up_removes_a_typed_doctor_title() {
    let app = TestApp::start().await;

    let response = sign_up(
        &app,
        json!({ "role": "doctor", "name": "DR.  Mehwish  Anwar" }),
    )
    .await;

    assert_eq!(response.expect_status(201)["user"]["name"], "Mehwish Anwar");
}

#[tokio::test]
async fn sign_up_refuses_the_admin_role() {
    let app = TestApp::start().await;

    sign_up(&app, json!({ "role": "admin" }))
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
        let body = sign_up(&app, json!({ "phone": phone, "email": email }))
            .await
            .expect_status(201);
        assert_eq!(body["user"]["phone"], "+923001234567", "{phone}");
    }
}

#[tokio::test]
async fn sign_up_refuses_a_landline() {
    let app = TestApp::start().await;

    let response = sign_up(&app, json!({ "phone": "042 35761234" })).await;

    response.expect_field_error("phone", "invalid_phone");
}

#[tokio::test]
async fn sign_up_refuses_a_registered_email_in_any_case() {
    let app = TestApp::start().await;
    sign_up(&app, json!({})).await.expect_status(201);

    let response = sign_up(&app, json!({ "email": "SANA@example.com" })).await;

    response.expect_problem(409, "email_taken");
}

#[tokio::test]
async fn sign_up_refuses_a_password_that_bcrypt_would_truncate() {
    let app = TestApp::start().await;

    let response = sign_up(&app, json!({ "password": "x".repeat(72) })).await;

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
async fn sign_in_ignores_case_and_spaces_in_the_email() {
    let app = TestApp::start().await;
    sign_up(&app, json!({})).await.expect_status(201);

    sign_in(&app, " Sana@Example.com ", PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn sign_in_keeps_spaces_in_the_password() {
    let app = TestApp::start().await;
    sign_up(&app, json!({ "password": " padded password " }))
        .await
        .expect_status(201);

    let response = sign_in(&app, "sana@example.com", "padded password").await;

    response.expect_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn sign_in_does_not_reveal_whether_an_email_is_registered() {
    let app = TestApp::start().await;
    sign_up(&app, json!({})).await.expect_status(201);

    let registered = sign_in(&app, "sana@example.com", "wrong password").await;
    let unregistered = sign_in(&app, "nobody@example.com", "wrong password").await;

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

    let response = sign_in(&app, &account.details.email, PASSWORD).await;

    response.expect_problem(403, "account_suspended");
}

#[tokio::test]
async fn sign_up_succeeds_after_ten_failed_sign_ins_with_its_email() {
    let app = TestApp::start().await;
    fail_sign_in_ten_times(&app, "sana@example.com").await;

    sign_up(&app, json!({})).await.expect_status(201);
}

#[tokio::test]
async fn sign_in_is_limited_after_ten_failures() {
    let app = TestApp::start().await;
    sign_up(&app, json!({})).await.expect_status(201);
    fail_sign_in_ten_times(&app, "sana@example.com").await;

    sign_in(&app, "sana@example.com", PASSWORD)
        .await
        .expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn sign_in_limit_ends_after_15_minutes() {
    let app = TestApp::start().await;
    sign_up(&app, json!({})).await.expect_status(201);
    fail_sign_in_ten_times(&app, "sana@example.com").await;

    app.advance_time(TimeDelta::minutes(15));

    sign_in(&app, "sana@example.com", PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn sign_in_is_limited_per_ip_address_across_accounts() {
    let app = TestApp::start().await;
    for index in 0..3 {
        fail_sign_in_ten_times(&app, &format!("user{index}@example.com")).await;
    }

    sign_in(&app, "another@example.com", PASSWORD)
        .await
        .expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn sign_out_ends_the_session() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    patient
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    patient
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn session_expires_after_90_days() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    app.advance_time(TimeDelta::days(90));

    patient
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn maintenance_deletes_expired_sessions() {
    let app = TestApp::start().await;
    app.create_admin().await;
    app.set_time("2027-06-01 09:00:00");

    app.run_scheduled_task("delete_expired_rows").await;

    assert_eq!(app.count_rows("sessions").await, 0);
}

#[tokio::test]
async fn database_outage_is_503_and_not_401() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    app.state.pool.close().await;

    patient.get("/me").await.expect_problem(503, "unavailable");
}
