use nabz_dev::accounts::Account;
use serde_json::json;

use crate::support::{
    TestApp,
    json::{collect_field, list_field},
    patients::TestPatient,
    prescriptions::build_item,
};

/// From oldest to newest: a lab result, a vital, a medication, a prescription and an appointment.
async fn create_patient_with_timeline(app: &TestApp) -> (TestPatient, Account) {
    let patient = app.create_patient_with_records("Sample text").await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    app.issue_prescription(&patient, &doctor, json!([build_item("Metformin")]))
        .await;
    (patient, doctor)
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
        types.extend_from_slice(collect_field(&page["items"], "type").as_array().unwrap());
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

    let types = list_field(
        &doctor,
        &patient.build_path("timeline?category=medications"),
        "type",
    )
    .await;

    assert_eq!(types, json!(["prescription", "medication"]));
}

#[tokio::test]
async fn timeline_of_a_former_doctor_has_only_their_own_entries() {
    let app = TestApp::start().await;
    let (patient, _) = create_patient_with_timeline(&app).await;
    let former_doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &former_doctor, "completed")
        .await;

    let types = list_field(&former_doctor, &patient.build_path("timeline"), "type").await;

    assert_eq!(types, json!(["appointment"]));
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
