use chrono::TimeDelta;
use serde_json::json;

use super::{DOB, WRONG_DOB, issue_code, start_claim_app};
use crate::support::TestApp;

#[tokio::test]
async fn code_is_accepted_in_lower_case_with_spaces_and_lookalike_letters() {
    let (_app, mut unclaimed, claimant) = start_claim_app().await;
    unclaimed.code = unclaimed
        .code
        .to_lowercase()
        .replace('-', " ")
        .replace('0', "o")
        .replace('1', "l")
        .replace('2', "۲");

    let response = claimant
        .post("/claims/preview", unclaimed.build_claim(DOB))
        .await;

    assert_eq!(response.expect_status(200)["name"], "Clinic record");
}

#[tokio::test]
async fn only_one_of_two_concurrent_claims_succeeds() {
    let (app, unclaimed, claimant) = start_claim_app().await;
    let other_claimant = app.create_patient().await;

    let (first, second) = tokio::join!(
        unclaimed.claim_as(&claimant, DOB),
        unclaimed.claim_as(&other_claimant, DOB)
    );

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 422]);
}

#[tokio::test]
async fn code_expires_after_seven_days() {
    let (app, unclaimed, claimant) = start_claim_app().await;
    app.advance_time(TimeDelta::days(7));

    let response = unclaimed.claim_as(&claimant, DOB).await;

    response.expect_field_error("code", "invalid_claim_code");
}

#[tokio::test]
async fn fifth_attempt_can_preview_and_then_claim() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    for _ in 0..4 {
        unclaimed
            .claim_as(&claimant, WRONG_DOB)
            .await
            .expect_status(422);
    }

    claimant
        .post("/claims/preview", unclaimed.build_claim(DOB))
        .await
        .expect_status(200);

    unclaimed.claim_as(&claimant, DOB).await.expect_status(201);
}

#[tokio::test]
async fn five_wrong_birth_dates_end_the_code_for_every_account() {
    let (app, unclaimed, claimant) = start_claim_app().await;
    let other_claimant = app.create_patient().await;
    for _ in 0..5 {
        unclaimed
            .claim_as(&other_claimant, WRONG_DOB)
            .await
            .expect_status(422);
    }

    let response = unclaimed.claim_as(&claimant, DOB).await;

    response.expect_field_error("code", "invalid_claim_code");
}

#[tokio::test]
async fn twenty_first_code_entry_in_an_hour_is_429() {
    let app = TestApp::start().await;
    let account = app.create_patient().await;
    let send_claim = || account.post("/claims/preview", json!({ "code": "AAAAA", "dob": DOB }));
    for _ in 0..20 {
        send_claim().await.expect_status(422);
    }

    send_claim().await.expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    issue_code(&unclaimed.doctor, unclaimed.id)
        .await
        .expect_status(200);

    let response = unclaimed.claim_as(&claimant, DOB).await;

    response.expect_field_error("code", "invalid_claim_code");
}

#[tokio::test]
async fn claimed_patient_gets_no_new_code() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    unclaimed.claim_as(&claimant, DOB).await.expect_status(201);

    let response = issue_code(&unclaimed.doctor, unclaimed.id).await;

    response.expect_problem(409, "patient_already_claimed");
}
