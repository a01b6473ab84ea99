use crate::support::TestApp;

#[tokio::test]
async fn read_by_a_doctor_with_a_confirmed_appointment_is_audited() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &doctor, "confirmed").await;

    doctor
        .get(&patient.build_path("allergies"))
        .await
        .expect_status(200);

    assert_eq!(app.count_rows("audit_entries WHERE NOT is_denied").await, 1);
}

#[tokio::test]
async fn denied_read_by_a_doctor_is_audited() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    let response = app
        .create_doctor()
        .await
        .get(&patient.build_path("allergies"))
        .await;

    response.expect_problem(403, "access_denied");
    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 1);
}
