use std::collections::BTreeMap;

use serde_json::json;

use super::{DOB, start_claim_app};
use crate::support::{TestApp, json::collect_field};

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
        collect_field(&page["items"], "label"),
        json!(["Own record", "Clinic record"])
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
    assert_eq!(
        collect_field(&timeline["items"], "type"),
        json!(["prescription", "lab_order"])
    );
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
        collect_field(&page["items"], "id"),
        json!([claimant.patient_id])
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
async fn refused_merges_do_not_count_as_attempts() {
    let (app, unclaimed, _) = start_claim_app().await;
    let adult = app.create_patient().await;
    for _ in 0..5 {
        let response = unclaimed.merge_as(&adult, adult.patient_id).await;
        response.expect_problem(409, "birth_date_mismatch");
    }

    let response = unclaimed.claim_as(&adult, DOB).await;

    response.expect_status(201);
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
