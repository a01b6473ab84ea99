use serde_json::json;

use crate::support::{TestApp, prescriptions::PrescribedPatient};

#[tokio::test]
async fn patient_cannot_patch_or_delete_a_prescribed_medication() {
    let app = TestApp::start().await;
    let PrescribedPatient {
        patient,
        prescription,
        ..
    } = app.create_prescribed_patient().await;
    let path = patient.get_prescribed_medication(&prescription).path;

    patient
        .patch(&path, json!({ "dose": "1000 mg" }))
        .await
        .expect_problem(403, "medication_is_prescribed");
    patient
        .delete(&path)
        .await
        .expect_problem(403, "medication_is_prescribed");

    assert_eq!(patient.get(&path).await.body["dose"], "500 mg");
}

#[tokio::test]
async fn treating_doctor_cannot_change_what_the_patient_entered() {
    let app = TestApp::start().await;
    let PrescribedPatient {
        patient, doctor, ..
    } = app.create_prescribed_patient().await;
    let path = patient
        .add_medication(json!({ "drug": "Panadol" }))
        .await
        .path;

    doctor
        .patch(&path, json!({ "dose": "1 g" }))
        .await
        .expect_problem(403, "access_denied");
    doctor
        .delete(&path)
        .await
        .expect_problem(403, "access_denied");
}

#[tokio::test]
async fn medication_is_not_found_under_another_patient() {
    let app = TestApp::start().await;
    let medication = app.create_patient().await.add_medication(json!({})).await;
    let other_patient = app.create_patient().await;
    let path = other_patient.build_path(&format!("medications/{}", medication.id));
    let record = json!({ "medicationId": medication.id, "date": "2027-03-01", "slot": 0, "status": "taken" });

    other_patient.get(&path).await.expect_status(404);
    other_patient.delete(&path).await.expect_status(404);
    other_patient
        .put(&other_patient.build_path("doses"), record)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn other_patient_and_doctor_without_a_confirmed_appointment_cannot_read() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &doctor, "requested").await;
    let other_patient = app.create_patient().await;

    for path in [
        patient.build_path("medications"),
        patient.build_path("doses"),
        medication.path,
    ] {
        doctor.get(&path).await.expect_problem(403, "access_denied");
        other_patient
            .get(&path)
            .await
            .expect_problem(403, "access_denied");
    }
    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 3);
}
