mod access;
mod deletion;
mod discontinuation;
mod editing;
mod issuing;
mod orders;
mod renewal;
mod safety;

use nabz_dev::client::ApiResponse;
use serde_json::{Value, json};

use crate::support::prescriptions::PrescribedPatient;

impl PrescribedPatient {
    async fn post_prescription(&self, body: Value) -> ApiResponse {
        self.doctor
            .post(&self.patient.build_path("prescriptions"), body)
            .await
    }

    async fn post_safety_check(&self, body: Value) -> ApiResponse {
        self.doctor
            .post(&self.patient.build_path("safety-checks"), body)
            .await
    }

    /// Edits the dose of the first item, based on version 1.
    async fn edit_dose(&self, dose: &str) -> ApiResponse {
        let mut items = self.prescription["items"].clone();
        items[0]["dose"] = json!(dose);
        self.doctor
            .patch(&self.path, json!({ "version": 1, "items": items }))
            .await
    }

    async fn discontinue_first_item(&self) -> ApiResponse {
        let body = json!({ "itemId": self.prescription["items"][0]["id"] });
        self.doctor
            .post(&format!("{}/discontinue", self.path), body)
            .await
    }

    /// The items of one of the patient's collections, as the patient sees them.
    async fn list_records(&self, collection: &str) -> Vec<Value> {
        let page = self
            .patient
            .get(&self.patient.build_path(collection))
            .await
            .expect_status(200);
        page["items"].as_array().unwrap().clone()
    }

    async fn add_allergy(&self, substance: &str) {
        let allergy = json!({ "substance": substance, "reaction": "Rash", "severity": "mild" });
        self.patient
            .post(&self.patient.build_path("allergies"), allergy)
            .await
            .expect_status(201);
    }
}
