use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{
    TestApp,
    patients::{TestPatient, TreatedPatient, build_full_patient_request, collect_item_fields},
    prescriptions::build_item,
};

async fn create_clinic_patient(doctor: &Account, name: &str) {
    let demographics = json!({ "name": name, "dob": "1970-01-05", "sex": "male" });
    doctor
        .post("/patients", demographics)
        .await
        .expect_status(201);
}

async fn search_names(doctor: &Account, search: Value) -> Vec<Value> {
    collect_item_fields(
        &doctor
            .post("/patient-searches", search)
            .await
            .expect_status(200),
        "name",
    )
}

/// From oldest to newest: a lab result, a vital, a medication, a prescription and an appointment.
async fn create_patient_with_timeline(app: &TestApp) -> (TestPatient, Account) {
    let account = app.create_account(Role::Patient, UserStatus::Active).await;
    let request = build_full_patient_request(&account, "Sample text").await;
    let patient_id = account.post("/patients", request).await.expect_created_id();
    let patient = TestPatient {
        account,
        patient_id,
    };
    let doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    app.issue_prescription(&patient, &doctor, json!([build_item("Metformin")]))
        .await;
    (patient, doctor)
}

async fn list_timeline_types(doctor: &Account, path: &str) -> Vec<Value> {
    collect_item_fields(&doctor.get(path).await.expect_status(200), "type")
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
        collect_item_fields(&first_page, "name"),
        ["Bashir Khan", "Sana Tariq"]
    );
    assert_eq!(collect_item_fields(&second_page, "name"), ["Akbar Ali"]);
}

#[tokio::test]
async fn list_omits_patients_with_only_unpaid_or_cancelled_bookings() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &doctor, "requested").await;
    app.insert_appointment(&patient, &doctor, "cancelled").await;

    assert_eq!(search_names(&doctor, json!({})).await, [""; 0]);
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
        ["Akbar Ali"]
    );
}

#[tokio::test]
async fn duplicate_search_covers_only_the_doctors_own_patients() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    create_clinic_patient(&doctor, "Akbar Ali").await;
    let search = json!({ "name": "akbar ali", "dob": "1970-01-05", "sex": "male" });

    assert_eq!(search_names(&doctor, search.clone()).await, ["Akbar Ali"]);
    assert_eq!(
        search_names(&app.create_doctor().await, search).await,
        [""; 0]
    );
}

#[tokio::test]
async fn namesake_with_another_birth_date_is_no_duplicate() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    create_clinic_patient(&doctor, "Akbar Ali").await;
    let search = json!({ "name": "Akbar Ali", "dob": "1999-01-05", "sex": "male" });

    assert_eq!(search_names(&doctor, search).await, [""; 0]);
}

#[tokio::test]
async fn timeline_pages_through_every_record_type_newest_first() {
    let app = TestApp::start().await;
    let (patient, doctor) = create_patient_with_timeline(&app).await;
    let first_path = patient.build_path("timeline?limit=2");

    let mut types = Vec::new();
    let mut next_path = Some(first_path.clone());
    while let Some(path) = next_path {
        let page = doctor.get(&path).await.expect_status(200);
        types.extend(collect_item_fields(&page, "type"));
        next_path = page["nextCursor"]
            .as_str()
            .map(|cursor| format!("{first_path}&cursor={cursor}"));
    }

    assert_eq!(
        types,
        [
            "appointment",
            "prescription",
            "medication",
            "vital",
            "lab_order"
        ]
    );
}

#[tokio::test]
async fn timeline_filters_by_category() {
    let app = TestApp::start().await;
    let (patient, doctor) = create_patient_with_timeline(&app).await;

    let types = list_timeline_types(
        &doctor,
        &patient.build_path("timeline?category=medications"),
    )
    .await;

    assert_eq!(types, ["prescription", "medication"]);
}

#[tokio::test]
async fn timeline_of_a_former_doctor_has_only_their_own_entries() {
    let app = TestApp::start().await;
    let (patient, _) = create_patient_with_timeline(&app).await;
    let former_doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &former_doctor, "completed")
        .await;

    let types = list_timeline_types(&former_doctor, &patient.build_path("timeline")).await;

    assert_eq!(types, ["appointment"]);
}

#[tokio::test]
async fn overview_hides_allergies_and_blood_group_after_the_appointment() {
    let app = TestApp::start().await;
    let (patient, doctor) = create_patient_with_timeline(&app).await;
    app.mark_appointments_completed(&doctor).await;

    let overview = doctor
        .get(&patient.build_path("overview"))
        .await
        .expect_status(200);

    assert_eq!(
        json!([
            overview["hasFullAccess"],
            overview["allergies"],
            overview["bloodGroup"]
        ]),
        json!([false, null, null])
    );
}

#[tokio::test]
async fn access_log_shows_allowed_and_denied_reads_but_not_the_patients_own() {
    let app = TestApp::start().await;
    let TreatedPatient {
        patient, doctor, ..
    } = app.create_treated_patient().await;
    doctor.get(&patient.build_path("vitals")).await;
    app.create_doctor()
        .await
        .get(&patient.build_path("allergies"))
        .await;
    patient.get(&patient.build_path("files")).await;

    let page = patient
        .get(&patient.build_path("access-log"))
        .await
        .expect_status(200);

    assert_eq!(
        collect_item_fields(&page, "recordType"),
        ["allergy", "vital"]
    );
    assert_eq!(collect_item_fields(&page, "isDenied"), [true, false]);
    assert_eq!(page["items"][1]["actorName"], "Test Doctor");
    assert_eq!(page["items"][1]["at"], "2027-03-01T04:00:00Z");
}
