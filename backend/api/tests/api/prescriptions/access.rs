use serde_json::json;

use crate::support::{TestApp, json::collect_field, prescriptions::build_item};

#[tokio::test]
async fn unrelated_patient_and_doctor_cannot_read_a_prescription() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    for account in [
        app.create_patient().await.account,
        app.create_doctor().await,
    ] {
        for path in [&fixture.path, &fixture.patient.build_path("prescriptions")] {
            account.get(path).await.expect_problem(403, "access_denied");
        }
    }
}

#[tokio::test]
async fn another_treating_doctor_reads_a_prescription() {
    let app = TestApp::start().await;
    let mut fixture = app.create_prescribed_patient().await;
    fixture.doctor = app.create_doctor().await;
    app.insert_appointment(&fixture.patient, &fixture.doctor, "confirmed")
        .await;

    assert_eq!(
        fixture.doctor.get(&fixture.path).await.expect_status(200),
        fixture.prescription
    );
}

#[tokio::test]
async fn another_treating_doctor_cannot_change_a_prescription() {
    let app = TestApp::start().await;
    let mut fixture = app.create_prescribed_patient().await;
    fixture.doctor = app.create_doctor().await;
    app.insert_appointment(&fixture.patient, &fixture.doctor, "confirmed")
        .await;

    fixture.edit_dose("850 mg").await.expect_status(403);
    fixture.discontinue_first_item().await.expect_status(403);
    fixture
        .doctor
        .delete(&fixture.path)
        .await
        .expect_status(403);

    assert_eq!(
        fixture.doctor.get(&fixture.path).await.expect_status(200),
        fixture.prescription
    );
}

#[tokio::test]
async fn after_the_appointment_the_issuer_can_edit() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;

    fixture.edit_dose("850 mg").await.expect_status(200);
}

#[tokio::test]
async fn after_the_appointment_the_doctor_cannot_issue() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;

    fixture
        .post_prescription(json!({ "items": [build_item("Concor")] }))
        .await
        .expect_status(403);
}

#[tokio::test]
async fn after_the_appointment_a_doctor_keeps_only_their_own_prescriptions() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let other_doctor = app.create_doctor().await;
    app.insert_appointment(&fixture.patient, &other_doctor, "confirmed")
        .await;
    let items = json!([build_item("Concor")]);
    let other = app
        .issue_prescription(&fixture.patient, &other_doctor, items)
        .await;
    app.mark_appointments_completed(&fixture.doctor).await;

    let page = fixture
        .doctor
        .get(&fixture.patient.build_path("prescriptions"))
        .await
        .expect_status(200);

    assert_eq!(
        collect_field(&page["items"], "doctorId"),
        json!([fixture.doctor.id])
    );
    let other_path = format!("/prescriptions/{}", other["id"].as_str().unwrap());
    fixture.doctor.get(&other_path).await.expect_status(403);
    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 1);
}

#[tokio::test]
async fn allergy_recorded_after_the_appointment_prints_for_the_patient_but_not_the_issuer() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;
    fixture.add_allergy("Peanuts").await;

    let issuer_copy = fixture.edit_dose("850 mg").await.expect_status(200);
    let patient_copy = fixture.patient.get(&fixture.path).await.expect_status(200);

    assert_eq!(issuer_copy["allergies"]["substances"], json!([]));
    assert_eq!(patient_copy["allergies"]["substances"], json!(["Peanuts"]));
}

#[tokio::test]
async fn read_by_a_doctor_is_audited() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture.doctor.get(&fixture.path).await.expect_status(200);

    let source = "audit_entries WHERE action = 'read' AND target_type = 'prescription'";
    assert_eq!(app.count_rows(source).await, 1);
}
