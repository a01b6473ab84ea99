use std::collections::BTreeMap;

use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestApp,
    patients::{TestPatient, build_full_patient_request, collect_item_fields},
    prescriptions::build_item,
};

const DOB: &str = "2025-09-01";
const WRONG_DOB: &str = "2025-01-09";

/// A patient that a doctor created, with its claim code.
struct UnclaimedPatient {
    doctor: Account,
    id: Uuid,
    code: String,
}

impl UnclaimedPatient {
    async fn create(app: &TestApp) -> Self {
        let doctor = app.create_doctor().await;
        let id = create_patient_with_records(&doctor, "Clinic record").await;
        let prescription = json!({ "items": [build_item("Metformin")] });
        doctor
            .post(&format!("/patients/{id}/prescriptions"), prescription)
            .await
            .expect_status(201);
        let code = issue_code(&doctor, id).await.expect_status(200)["code"]
            .as_str()
            .unwrap()
            .to_owned();
        Self { doctor, id, code }
    }

    fn build_claim(&self, dob: &str) -> Value {
        json!({ "code": self.code, "dob": dob })
    }

    async fn claim_as(&self, account: &Account, dob: &str) -> ApiResponse {
        account.post("/claims", self.build_claim(dob)).await
    }

    async fn merge_as(&self, account: &Account, target_id: Uuid) -> ApiResponse {
        let claim = json!({ "code": self.code, "dob": DOB, "mergeIntoPatientId": target_id });
        account.post("/claims", claim).await
    }
}

async fn issue_code(doctor: &Account, patient_id: Uuid) -> ApiResponse {
    doctor
        .put(&format!("/patients/{patient_id}/claim-code"), json!({}))
        .await
}

async fn create_patient_with_records(author: &Account, text: &str) -> Uuid {
    let request = build_full_patient_request(author, text).await;
    let id = author.post("/patients", request).await.expect_created_id();
    let records = [
        (
            "growth-entries",
            json!({ "date": "2027-02-01", "weightKg": 10.2 }),
        ),
        ("milestones", json!({ "name": "walks" })),
    ];
    for (collection, body) in records {
        author
            .post(&format!("/patients/{id}/{collection}"), body)
            .await
            .expect_status(201);
    }
    id
}

/// The claimant's own profile has records too, and the same birth date.
async fn start_claim_app() -> (TestApp, UnclaimedPatient, TestPatient) {
    let app = TestApp::start().await;
    let unclaimed = UnclaimedPatient::create(&app).await;
    let account = app.create_account(Role::Patient, UserStatus::Active).await;
    let patient_id = create_patient_with_records(&account, "Own record").await;
    (
        app,
        unclaimed,
        TestPatient {
            account,
            patient_id,
        },
    )
}

/// The audit log is left out, because the claim itself adds to it.
async fn count_rows_by_table(app: &TestApp, condition: &str) -> BTreeMap<String, i64> {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT CAST(table_name AS CHAR) FROM information_schema.columns
         WHERE table_schema = DATABASE() AND column_name = 'patient_id'
           AND table_name <> 'audit_entries'",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    let mut counts = BTreeMap::new();
    for table in tables {
        let count = app.count_rows(&format!("{table} WHERE {condition}")).await;
        counts.insert(table, count);
    }
    counts
}

#[tokio::test]
async fn claim_adds_a_family_member() {
    let (_app, unclaimed, claimant) = start_claim_app().await;

    unclaimed.claim_as(&claimant, DOB).await.expect_status(201);

    let page = claimant.get("/patients").await.expect_status(200);
    assert_eq!(
        collect_item_fields(&page, "name"),
        ["Own record", "Clinic record"]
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
async fn repeated_request_returns_the_claimed_patient() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    let send_claim =
        || claimant.post_with_idempotency_key("/claims", "key", unclaimed.build_claim(DOB));
    send_claim().await.expect_status(201);

    assert_eq!(send_claim().await.expect_created_id(), unclaimed.id);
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

#[tokio::test]
async fn merge_moves_every_row_of_every_table_to_the_target() {
    let (app, unclaimed, claimant) = start_claim_app().await;
    let counts_of_both = count_rows_by_table(&app, "patient_id IS NOT NULL").await;

    unclaimed
        .merge_as(&claimant, claimant.patient_id)
        .await
        .expect_status(201);

    let is_target = format!("patient_id = X'{}'", claimant.patient_id.simple());
    assert_eq!(count_rows_by_table(&app, &is_target).await, counts_of_both);
    assert_eq!(counts_of_both["milestones"], 2);
    assert_eq!(
        app.count_rows(&format!("audit_entries WHERE NOT {is_target}"))
            .await,
        0
    );
    assert_eq!(app.count_rows("patients").await, 1);
}

#[tokio::test]
async fn merged_files_are_in_the_targets_file_list() {
    let (_app, unclaimed, claimant) = start_claim_app().await;

    unclaimed
        .merge_as(&claimant, claimant.patient_id)
        .await
        .expect_status(201);

    let page = claimant
        .get(&claimant.build_path("files"))
        .await
        .expect_status(200);
    assert_eq!(
        collect_item_fields(&page, "label"),
        ["Own record", "Clinic record"]
    );
}

#[tokio::test]
async fn after_a_merge_the_doctor_keeps_only_what_they_authored() {
    let (_app, unclaimed, claimant) = start_claim_app().await;

    unclaimed
        .merge_as(&claimant, claimant.patient_id)
        .await
        .expect_status(201);

    let timeline = unclaimed
        .doctor
        .get(&claimant.build_path("timeline"))
        .await
        .expect_status(200);
    assert_eq!(collect_item_fields(&timeline, "type"), ["prescription"]);
}

#[tokio::test]
async fn merged_patient_stays_in_the_doctors_list() {
    let (_app, unclaimed, claimant) = start_claim_app().await;

    unclaimed
        .merge_as(&claimant, claimant.patient_id)
        .await
        .expect_status(201);

    let page = unclaimed
        .doctor
        .post("/patient-searches", json!({}))
        .await
        .expect_status(200);
    assert_eq!(
        collect_item_fields(&page, "id"),
        [json!(claimant.patient_id)]
    );
}

#[tokio::test]
async fn merge_into_a_profile_with_another_birth_date_is_409() {
    let (app, unclaimed, _) = start_claim_app().await;
    let adult = app.create_patient().await;

    let response = unclaimed.merge_as(&adult, adult.patient_id).await;

    response.expect_problem(409, "birth_date_mismatch");
    assert_eq!(
        app.count_rows("claim_codes WHERE claim_id IS NULL").await,
        1
    );
}

#[tokio::test]
async fn merge_into_another_accounts_profile_is_403() {
    let (app, unclaimed, owner) = start_claim_app().await;
    let other_account = app.create_patient().await;

    let response = unclaimed.merge_as(&other_account, owner.patient_id).await;

    response.expect_problem(403, "access_denied");
    assert_eq!(app.count_rows("patients").await, 3);
}

#[tokio::test]
async fn deleting_a_merged_allergy_does_not_restore_the_targets_declaration() {
    let (_app, unclaimed, claimant) = start_claim_app().await;
    let child = json!({ "name": "Zoya", "dob": DOB, "sex": "female", "hasNoKnownAllergies": true });
    let child_id = claimant.post("/patients", child).await.expect_created_id();
    unclaimed
        .merge_as(&claimant, child_id)
        .await
        .expect_status(201);
    let summary_path = format!("/patients/{child_id}/allergy-summary");
    let summary = claimant.get(&summary_path).await.body;
    let allergy_id = summary["items"][0]["id"].as_str().unwrap();

    claimant
        .delete(&format!("/patients/{child_id}/allergies/{allergy_id}"))
        .await
        .expect_status(204);

    assert_eq!(
        claimant.get(&summary_path).await.body["hasNoKnownAllergies"],
        false
    );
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
