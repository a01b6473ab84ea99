use nabz_dev::client::{ApiClient, ApiResponse};
use serde_json::{Value, json};

use crate::support::{TestApp, appointments::start_app_with_appointment, patients::TestPatient};

fn build_allergy(severity: &str) -> Value {
    json!({ "substance": "Penicillin", "reaction": "Rash", "severity": severity })
}

/// Returns the new allergy's path below its patient.
async fn create_allergy(patient: &TestPatient) -> String {
    let response = patient
        .post(&patient.build_path("allergies"), build_allergy("mild"))
        .await;
    format!("allergies/{}", response.expect_created_id())
}

async fn set_declaration(patient: &TestPatient, has_no_known_allergies: bool) -> ApiResponse {
    set_declaration_as(patient, patient, has_no_known_allergies).await
}

async fn set_declaration_as(
    author: &ApiClient,
    patient: &TestPatient,
    has_no_known_allergies: bool,
) -> ApiResponse {
    let declaration = json!({ "hasNoKnownAllergies": has_no_known_allergies });
    author
        .put(&patient.build_path("allergy-summary"), declaration)
        .await
}

async fn get_summary(patient: &TestPatient) -> Value {
    patient
        .get(&patient.build_path("allergy-summary"))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn new_patient_has_allergies_not_recorded() {
    let app = TestApp::start().await;

    let summary = get_summary(&app.create_patient().await).await;

    assert_eq!(
        summary,
        json!({ "items": [], "hasNoKnownAllergies": false, "declarationAuthorId": null })
    );
}

#[tokio::test]
async fn no_known_allergies_can_be_declared() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    set_declaration(&patient, true).await.expect_status(204);

    assert_eq!(get_summary(&patient).await["hasNoKnownAllergies"], true);
}

#[tokio::test]
async fn declaration_can_be_withdrawn() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    set_declaration(&patient, true).await.expect_status(204);

    set_declaration(&patient, false).await.expect_status(204);

    assert_eq!(get_summary(&patient).await["hasNoKnownAllergies"], false);
}

#[tokio::test]
async fn doctor_cannot_withdraw_the_patients_declaration() {
    let (_app, patient, doctor, _) = start_app_with_appointment().await;
    set_declaration(&patient, true).await.expect_status(204);

    let response = set_declaration_as(&doctor, &patient, false).await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn doctor_can_withdraw_their_own_declaration() {
    let (_app, patient, doctor, _) = start_app_with_appointment().await;
    set_declaration_as(&doctor, &patient, true)
        .await
        .expect_status(204);

    set_declaration_as(&doctor, &patient, false)
        .await
        .expect_status(204);

    assert_eq!(get_summary(&patient).await["hasNoKnownAllergies"], false);
}

#[tokio::test]
async fn declaration_is_refused_while_an_allergy_is_recorded() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    create_allergy(&patient).await;

    let response = set_declaration(&patient, true).await;

    response.expect_problem(409, "allergies_recorded");
}

#[tokio::test]
async fn deleting_the_last_allergy_does_not_restore_an_earlier_declaration() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    set_declaration(&patient, true).await.expect_status(204);
    let path = patient.build_path(&create_allergy(&patient).await);

    patient.delete(&path).await.expect_status(204);

    assert_eq!(
        get_summary(&patient).await,
        json!({ "items": [], "hasNoKnownAllergies": false, "declarationAuthorId": null })
    );
}

#[tokio::test]
async fn edited_allergy_is_in_the_summary() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = patient.build_path(&create_allergy(&patient).await);

    patient
        .patch(&path, build_allergy("severe"))
        .await
        .expect_status(200);

    assert_eq!(
        get_summary(&patient).await["items"][0]["severity"],
        "severe"
    );
}

#[tokio::test]
async fn allergy_of_another_patient_is_not_found_under_own_path() {
    let app = TestApp::start().await;
    let (owner, other) = (app.create_patient().await, app.create_patient().await);
    let path = other.build_path(&create_allergy(&owner).await);

    other
        .patch(&path, build_allergy("severe"))
        .await
        .expect_status(404);
    other.delete(&path).await.expect_status(404);

    assert_eq!(get_summary(&owner).await["items"][0]["severity"], "mild");
}

#[tokio::test]
async fn summary_is_not_paginated() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for _ in 0..100 {
        create_allergy(&patient).await;
    }

    let summary = get_summary(&patient).await;

    assert_eq!(summary["items"].as_array().unwrap().len(), 100);
}

#[tokio::test]
async fn allergy_beyond_100_is_refused() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for _ in 0..100 {
        create_allergy(&patient).await;
    }

    let response = patient
        .post(&patient.build_path("allergies"), build_allergy("mild"))
        .await;

    response.expect_problem(409, "too_many_allergies");
}
