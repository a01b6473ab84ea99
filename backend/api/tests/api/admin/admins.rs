use nabz_api::modules::admin::{NewAdminRequest, create_first_admin};
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp};

fn build_admin() -> Value {
    json!({
        "name": "Omar Farooq",
        "email": "Omar@Example.com",
        "phone": "0321-7654321",
        "password": PASSWORD,
    })
}

fn build_request() -> NewAdminRequest {
    serde_json::from_value(build_admin()).unwrap()
}

async fn sign_in_as_new_admin(app: &TestApp) -> Value {
    app.sign_in("omar@example.com", PASSWORD)
        .await
        .expect_status(200)
}

#[tokio::test]
async fn created_admin_can_sign_in() {
    let app = TestApp::start().await;

    app.create_admin()
        .await
        .post("/admins", build_admin())
        .await
        .expect_status(201);

    assert_eq!(sign_in_as_new_admin(&app).await["user"]["role"], "admin");
}

#[tokio::test]
async fn repeated_request_creates_and_audits_one_admin() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    for _ in 0..2 {
        admin
            .post_with_idempotency_key("/admins", "key", build_admin())
            .await
            .expect_status(201);
    }

    assert_eq!(app.count_rows("users").await, 2);
    assert_eq!(app.count_rows("audit_entries").await, 1);
}

#[tokio::test]
async fn first_admin_can_sign_in() {
    let app = TestApp::start().await;

    create_first_admin(&app.state, build_request())
        .await
        .unwrap();

    assert_eq!(sign_in_as_new_admin(&app).await["user"]["role"], "admin");
}

#[tokio::test]
async fn first_admin_is_refused_while_an_admin_exists() {
    let app = TestApp::start().await;
    app.create_admin().await;

    let error = create_first_admin(&app.state, build_request())
        .await
        .err()
        .unwrap();

    assert!(error.to_string().starts_with("an active admin exists"));
}

#[tokio::test]
async fn first_admin_needs_a_valid_password() {
    let app = TestApp::start().await;
    let request = NewAdminRequest {
        password: "short".to_owned(),
        ..build_request()
    };

    let error = create_first_admin(&app.state, request).await.err().unwrap();

    assert!(error.to_string().contains("fewer than 8 characters"));
}
