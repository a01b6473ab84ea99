use nabz_dev::accounts::Account;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, patients::TestPatient};

fn build_note(diagnosis: &str) -> Value {
    json!({
        "complaint": "Headache for a week",
        "diagnosis": diagnosis,
        "advice": "Less salt. Come back if BP < 90.",
        "followUpDate": "2027-03-15",
    })
}

fn build_note_path(appointment_id: Uuid) -> String {
    format!("/appointments/{appointment_id}/note")
}

/// An app with a confirmed appointment, its patient and doctor, and the path of its note.
async fn start_app_with_note_path() -> (TestApp, TestPatient, Account, String) {
    let app = TestApp::start().await;
    let treated = app.create_treated_patient().await;
    let path = build_note_path(treated.appointment_id);
    (app, treated.patient, treated.doctor, path)
}

#[tokio::test]
async fn patient_reads_the_latest_note() {
    let (_app, patient, doctor, path) = start_app_with_note_path().await;

    doctor
        .put(&path, build_note("Migraine"))
        .await
        .expect_status(200);
    doctor
        .put(&path, build_note("Hypertension"))
        .await
        .expect_status(200);

    assert_eq!(
        patient.get(&path).await.expect_status(200)["note"],
        build_note("Hypertension")
    );
}

#[tokio::test]
async fn edited_note_notifies_the_patient_only_once() {
    let (app, _, doctor, path) = start_app_with_note_path().await;

    doctor
        .put(&path, build_note("Migraine"))
        .await
        .expect_status(200);
    doctor
        .put(&path, build_note("Hypertension"))
        .await
        .expect_status(200);

    assert_eq!(app.count_notifications_of_kind("visit_note_added").await, 1);
}

#[tokio::test]
async fn doctor_writes_the_note_after_completing_the_appointment() {
    let (app, _, doctor, path) = start_app_with_note_path().await;
    app.mark_appointments_completed(&doctor).await;

    let response = doctor.put(&path, build_note("Migraine")).await;

    response.expect_status(200);
}

#[tokio::test]
async fn another_treating_doctor_reads_the_note() {
    let (app, patient, doctor, path) = start_app_with_note_path().await;
    doctor
        .put(&path, build_note("Migraine"))
        .await
        .expect_status(200);
    let other_doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &other_doctor, "confirmed")
        .await;

    assert_eq!(
        other_doctor.get(&path).await.body["note"]["diagnosis"],
        "Migraine"
    );
}

#[tokio::test]
async fn another_treating_doctor_cannot_replace_the_note() {
    let (app, patient, doctor, path) = start_app_with_note_path().await;
    doctor
        .put(&path, build_note("Migraine"))
        .await
        .expect_status(200);
    let other_doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &other_doctor, "confirmed")
        .await;

    let response = other_doctor.put(&path, build_note("Hypertension")).await;

    response.expect_problem(403, "access_denied");
    assert_eq!(
        other_doctor.get(&path).await.body["note"]["diagnosis"],
        "Migraine"
    );
}

#[tokio::test]
async fn former_doctor_cannot_read_another_doctors_note() {
    let (app, patient, _, path) = start_app_with_note_path().await;
    let former_doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &former_doctor, "completed")
        .await;

    let response = former_doctor.get(&path).await;

    response.expect_problem(403, "access_denied");
    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 1);
}

#[tokio::test]
async fn cancelled_appointment_takes_no_note() {
    let (app, patient, doctor, _) = start_app_with_note_path().await;
    let cancelled_id = app.insert_appointment(&patient, &doctor, "cancelled").await;

    let response = doctor
        .put(&build_note_path(cancelled_id), build_note("Migraine"))
        .await;

    response.expect_problem(409, "visit_note_not_allowed");
    assert_eq!(app.count_rows("visit_notes").await, 0);
}

#[tokio::test]
async fn follow_up_before_the_appointment_is_422() {
    let (_app, _, doctor, path) = start_app_with_note_path().await;
    let note = json!({ "complaint": "Cough", "followUpDate": "2027-02-28" });

    let response = doctor.put(&path, note).await;

    response.expect_field_error("followUpDate", "follow_up_before_appointment");
}
