use serde_json::json;

use crate::support::{TestApp, json::collect_field, patients::TreatedPatient};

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
        collect_field(&page["items"], "recordType"),
        json!(["allergy", "vital"])
    );
    assert_eq!(
        collect_field(&page["items"], "isDenied"),
        json!([true, false])
    );
    assert_eq!(page["items"][1]["actorName"], "Test Doctor");
    assert_eq!(page["items"][1]["at"], "2027-03-01T04:00:00Z");
}
