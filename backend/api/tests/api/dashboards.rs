use serde_json::{Value, json};

use crate::support::TestApp;

async fn fetch_alerts(appointment_status: &str) -> Value {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let doctor = app.create_doctor().await;
    let allergy = json!({ "substance": "Penicillin", "reaction": "Rash", "severity": "severe" });
    patient
        .post(&patient.build_path("allergies"), allergy)
        .await
        .expect_status(201);
    app.insert_appointment(&patient, &doctor, appointment_status)
        .await;

    doctor
        .get("/me/next-patient-alerts")
        .await
        .expect_status(200)
}

#[tokio::test]
async fn alerts_name_the_allergies_of_the_next_patient() {
    let alerts = fetch_alerts("confirmed").await;

    assert_eq!(alerts["allergies"]["items"][0]["substance"], "Penicillin");
}

#[tokio::test]
async fn alerts_are_null_without_a_confirmed_appointment() {
    assert_eq!(fetch_alerts("cancelled").await, Value::Null);
}
