//! Conventions that every route shares, exercised through the allergy routes.

use nabz_dev::client::send_request;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, patients::TestPatient};

fn build_allergy(substance: &str) -> Value {
    json!({ "substance": substance, "reaction": "Rash", "severity": "mild" })
}

async fn start_app_with_patient() -> (TestApp, TestPatient, String) {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = patient.build_path("allergies");
    (app, patient, path)
}

#[tokio::test]
async fn unknown_route_is_problem_json() {
    let app = TestApp::start().await;

    let response = app.anonymous.get("/missing").await;

    assert_eq!(response.headers["content-type"], "application/problem+json");
    response.expect_problem(404, "route_not_found");
}

#[tokio::test]
async fn malformed_json_is_400() {
    let (_app, patient, path) = start_app_with_patient().await;
    let request = patient
        .build_request(Method::POST, &path)
        .header("content-type", "application/json");

    send_request(request.body("{"))
        .await
        .expect_problem(400, "invalid_json");
}

#[tokio::test]
async fn malformed_id_is_400() {
    let (_app, patient, _) = start_app_with_patient().await;

    patient
        .get("/patients/not-an-id")
        .await
        .expect_problem(400, "invalid_path");
}

#[tokio::test]
async fn missing_field_is_named() {
    let (_app, patient, path) = start_app_with_patient().await;

    let response = patient
        .post(&path, json!({ "substance": "Dust", "reaction": "" }))
        .await;

    response.expect_field_error("severity", "required");
}

#[tokio::test]
async fn whitespace_does_not_fill_a_required_field() {
    let (_app, patient, path) = start_app_with_patient().await;

    patient
        .post(&path, build_allergy("   "))
        .await
        .expect_field_error("substance", "invalid");
}

#[tokio::test]
async fn json_body_over_1_mib_is_413() {
    let (_app, patient, path) = start_app_with_patient().await;

    let response = patient
        .post(&path, build_allergy(&"x".repeat(1024 * 1024)))
        .await;

    response.expect_problem(413, "body_too_large");
}

#[tokio::test]
async fn concurrent_requests_with_one_idempotency_key_create_one_record() {
    let (app, patient, path) = start_app_with_patient().await;
    let send = || patient.post_with_idempotency_key(&path, "key", build_allergy("Dust"));

    let (first, second) = tokio::join!(send(), send());

    assert_eq!(first.expect_created_id(), second.expect_created_id());
    assert_eq!(app.count_rows("allergies").await, 1);
}

#[tokio::test]
async fn idempotency_key_reused_for_another_body_is_409() {
    let (_app, patient, path) = start_app_with_patient().await;
    patient
        .post_with_idempotency_key(&path, "key", build_allergy("Dust"))
        .await
        .expect_status(201);

    let response = patient
        .post_with_idempotency_key(&path, "key", build_allergy("Pollen"))
        .await;

    response.expect_problem(409, "idempotency_key_reused");
}

#[tokio::test]
async fn next_cursor_continues_a_list() {
    let (_app, patient, path) = start_app_with_patient().await;
    for substance in ["Dust", "Pollen", "Peanuts"] {
        patient
            .post(&path, build_allergy(substance))
            .await
            .expect_status(201);
    }
    let first_page = patient
        .get(&format!("{path}?limit=2"))
        .await
        .expect_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let second_page = patient
        .get(&format!("{path}?limit=2&cursor={cursor}"))
        .await
        .expect_status(200);

    assert_eq!(second_page["items"][0]["substance"], "Peanuts");
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn limit_above_100_is_refused() {
    let (_app, patient, path) = start_app_with_patient().await;

    patient
        .get(&format!("{path}?limit=101"))
        .await
        .expect_field_error("limit", "invalid");
}

#[tokio::test]
async fn malformed_cursor_is_refused() {
    let (_app, patient, path) = start_app_with_patient().await;

    patient
        .get(&format!("{path}?cursor=abc"))
        .await
        .expect_field_error("cursor", "invalid");
}

#[tokio::test]
async fn probes_are_not_counted_in_request_stats() {
    let (app, patient, _) = start_app_with_patient().await;
    app.state.request_stats.take_counts();

    for path in ["/health", "/ready", "/me"] {
        patient.get(path).await.expect_status(200);
    }

    let counts = app.state.request_stats.take_counts();
    let request_count: u64 = counts.iter().map(|bucket| bucket.request_count).sum();
    assert_eq!(request_count, 1);
}
