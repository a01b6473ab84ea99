use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    TestApp, medications::build_medication, patients::TestPatient, prescriptions::PrescribedPatient,
};

/// A delivery order at `received`, with everyone who takes part in it.
pub struct TestOrder {
    pub prescribed: PrescribedPatient,
    pub pharmacist: Account,
    /// `/orders/{id}`.
    pub path: String,
}

pub fn build_order_request(prescription_id: Uuid, pharmacist: &Account) -> Value {
    json!({
        "prescriptionId": prescription_id,
        "pharmacyId": pharmacist.id,
        "type": "delivery",
        "phone": "0321 7654321",
        "address": "House 12, Model Town",
        "hasConsented": true,
    })
}

impl PrescribedPatient {
    pub fn get_prescription_id(&self) -> Uuid {
        self.prescription["id"].as_str().unwrap().parse().unwrap()
    }

    /// The doctor replaces the fields of `overrides` in the prescription's only item.
    pub async fn edit_item(&self, mut overrides: Value) {
        let current = self.doctor.get(&self.path).await.expect_status(200);
        overrides["id"] = current["items"][0]["id"].clone();
        let edit = json!({ "version": current["version"], "items": [build_medication(overrides)] });
        self.doctor.patch(&self.path, edit).await.expect_status(200);
    }
}

impl TestOrder {
    pub async fn get_detail(&self) -> Value {
        self.pharmacist.get(&self.path).await.expect_status(200)
    }

    pub async fn post_as_pharmacist(&self, operation: &str, body: Value) -> ApiResponse {
        self.pharmacist
            .post(&format!("{}/{operation}", self.path), body)
            .await
    }

    /// Sends the request that leads to `status`, as the user who may send it.
    pub async fn request_status(&self, status: &str) -> ApiResponse {
        match status {
            "cancelled" => {
                self.prescribed
                    .patient
                    .post(&format!("{}/cancel", self.path), json!({}))
                    .await
            }
            "rejected" => {
                self.post_as_pharmacist("reject", json!({ "reason": "Out of stock" }))
                    .await
            }
            _ => {
                self.post_as_pharmacist("advance", json!({ "status": status }))
                    .await
            }
        }
    }

    pub async fn repeat_share(&self) -> ApiResponse {
        let request = build_order_request(self.prescribed.get_prescription_id(), &self.pharmacist);
        self.prescribed.patient.post("/orders", request).await
    }
}

impl TestApp {
    pub async fn share_prescription(
        &self,
        patient: &TestPatient,
        prescription_id: Uuid,
        pharmacist: &Account,
    ) -> Uuid {
        patient
            .post("/orders", build_order_request(prescription_id, pharmacist))
            .await
            .expect_created_id()
    }

    pub async fn create_order(&self) -> TestOrder {
        let prescribed = self.create_prescribed_patient().await;
        let pharmacist = self.create_pharmacist().await;
        let id = self
            .share_prescription(
                &prescribed.patient,
                prescribed.get_prescription_id(),
                &pharmacist,
            )
            .await;
        TestOrder {
            prescribed,
            pharmacist,
            path: format!("/orders/{id}"),
        }
    }
}
