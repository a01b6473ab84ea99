use nabz_api::identity::{Role, UserStatus};
use serde_json::json;

use super::{DOB, UnclaimedPatient, start_claim_app};
use crate::support::{TestApp, json::collect_field};

#[tokio::test]
async fn claim_adds_a_family_member() {
    let (_app, unclaimed, claimant) = start_claim_app().await;

    unclaimed.claim_as(&claimant, DOB).await.expect_status(201);

    let page = claimant.get("/patients").await.expect_status(200);
    assert_eq!(
        collect_field(&page["items"], "name"),
        json!(["Own record", "Clinic record"])
    );
}

#[tokio::test]
async fn claim_by_a_new_account_makes_the_patient_its_holder() {
    let app = TestApp::start().await;
    let unclaimed = UnclaimedPatient::create(&app).await;
    let account = app.create_account(Role::Patient, UserStatus::Active).await;

    unclaimed.claim_as(&account, DOB).await.expect_status(201);

    assert_eq!(
        account.get("/me").await.body["patientId"],
        json!(unclaimed.id)
    );
}

#[tokio::test]
async fn repeated_request_returns_the_claimed_patient() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    let send_claim =
        || claimant.post_with_idempotency_key("/claims", "key", unclaimed.build_claim(DOB));
    send_claim().await.expect_status(201);

    assert_eq!(send_claim().await.expect_created_id(), unclaimed.id);
}

#[tokio::test]
async fn claimed_family_member_cannot_be_deleted() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    unclaimed.claim_as(&claimant, DOB).await.expect_status(201);

    let response = claimant
        .delete(&format!("/patients/{}", unclaimed.id))
        .await;

    response.expect_problem(409, "patient_not_deletable");
}
