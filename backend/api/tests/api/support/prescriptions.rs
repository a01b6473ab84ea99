use nabz_dev::accounts::Account;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    TestApp,
    patients::{TestPatient, TreatedPatient},
};

/// A patient with a confirmed appointment and a prescription of metformin from its doctor.
pub struct PrescribedPatient {
    pub patient: TestPatient,
    pub doctor: Account,
    pub appointment_id: Uuid,
    pub prescription: Value,
    /// `/prescriptions/{id}`.
    pub path: String,
}

/// One tablet morning and night, from 1 to 7 March 2027.
pub fn build_item(drug: &str) -> Value {
    json!({
        "drug": drug,
        "dose": "500 mg",
        "frequency": "BD",
        "directions": "After food.",
        "startDate": "2027-03-01",
        "stopDate": "2027-03-07",
        "schedule": { "type": "daily", "amounts": { "morning": 1, "night": 1 } },
    })
}

impl TestApp {
    /// `doctor` needs a confirmed appointment with `patient`.
    pub async fn issue_prescription(
        &self,
        patient: &TestPatient,
        doctor: &Account,
        items: Value,
    ) -> Value {
        let path = patient.build_path("prescriptions");
        doctor
            .post(&path, json!({ "items": items }))
            .await
            .expect_status(201)
    }

    pub async fn create_prescribed_patient(&self) -> PrescribedPatient {
        let TreatedPatient {
            patient,
            doctor,
            appointment_id,
        } = self.create_treated_patient().await;
        let items = json!([build_item("Metformin")]);
        let prescription = self.issue_prescription(&patient, &doctor, items).await;
        let path = format!("/prescriptions/{}", prescription["id"].as_str().unwrap());
        PrescribedPatient {
            patient,
            doctor,
            appointment_id,
            prescription,
            path,
        }
    }
}
