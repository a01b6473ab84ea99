use chrono::TimeDelta;
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{TestApp, json::collect_field, patients::TreatedPatient};

async fn create_clinic_patient(doctor: &Account, name: &str) {
    let demographics = json!({ "name": name, "dob": "1970-01-05", "sex": "male" });
    doctor
        .post("/patients", demographics)
        .await
        .expect_status(201);
}

async fn search_names(doctor: &Account, search: Value) -> Value {
    collect_field(
        &doctor
            .post("/patient-searches", search)
            .await
            .expect_status(200)["items"],
        "name",
    )
}

#[tokio::test]
async fn list_shows_each_patient_once_by_latest_activity() {
    let app = TestApp::start().await;
    let TreatedPatient {
        patient, doctor, ..
    } = app.create_treated_patient().await;
    app.advance_time(TimeDelta::days(1));
    create_clinic_patient(&doctor, "Akbar Ali").await;
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    app.advance_time(TimeDelta::days(1));
    create_clinic_patient(&doctor, "Bashir Khan").await;

    let first_page = doctor
        .post("/patient-searches?limit=2", json!({}))
        .await
        .expect_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = doctor
        .post(&format!("/patient-searches?cursor={cursor}"), json!({}))
        .await
        .expect_status(200);

    assert_eq!(
        collect_field(&first_page["items"], "name"),
        json!(["Bashir Khan", "Sana Tariq"])
    );
    assert_eq!(
        collect_field(&second_page["items"], "name"),
        json!(["Akbar Ali"])
    );
}

#[tokio::test]
async fn list_omits_patients_with_only_unpaid_or_cancelled_bookings() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &doctor, "requested").await;
    app.insert_appointment(&patient, &doctor, "cancelled").await;

    assert_eq!(search_names(&doctor, json!({})).await, json!([]));
}

#[tokio::test]
async fn list_read_is_audited() {
    let app = TestApp::start().await;

    search_names(&app.create_doctor().await, json!({})).await;

    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'read'").await,
        1
    );
}

#[tokio::test]
async fn search_ignores_case_spaces_and_word_order() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    create_clinic_patient(&doctor, "Akbar Ali").await;
    create_clinic_patient(&doctor, "Ali Raza").await;

    assert_eq!(
        search_names(&doctor, json!({ "name": " ALI   akb" })).await,
        json!(["Akbar Ali"])
    );
}

#[tokio::test]
async fn duplicate_search_covers_only_the_doctors_own_patients() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    create_clinic_patient(&doctor, "Akbar Ali").await;
    let search = json!({ "name": "akbar ali", "dob": "1970-01-05", "sex": "male" });

    assert_eq!(
        search_names(&doctor, search.clone()).await,
        json!(["Akbar Ali"])
    );
    assert_eq!(
        search_names(&app.create_doctor().await, search).await,
        json!([])
    );
}

#[tokio::test]
async fn same_name_with_another_birth_date_is_not_a_duplicate() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    create_clinic_patient(&doctor, "Akbar Ali").await;
    let search = json!({ "name": "Akbar Ali", "dob": "1999-01-05", "sex": "male" });

    assert_eq!(search_names(&doctor, search).await, json!([]));
}

#[tokio::test]
async fn search_matches_arabic_and_urdu_forms_of_a_letter() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    create_clinic_patient(&doctor, "كريم").await;

    let names = search_names(&doctor, json!({ "name": "کریم" })).await;

    assert_eq!(names, json!(["كريم"]));
}
