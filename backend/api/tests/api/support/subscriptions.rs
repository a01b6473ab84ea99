use nabz_api::ports::ChargeStatus;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, patients::TestPatient};

/// Rs 990 for 30 days, with home visits.
pub fn build_plan() -> Value {
    json!({ "name": "Premium", "pricePkr": 990, "periodDays": 30, "includesHomeVisit": true })
}

impl TestPatient {
    /// Returns the id of the pending payment.
    pub async fn start_purchase(&self, plan_id: Uuid) -> Uuid {
        let path = format!("/plans/{plan_id}/purchases");
        self.post(&path, json!({})).await.expect_created_id()
    }

    /// The subscription that ends last, or null.
    pub async fn get_subscription(&self) -> Value {
        self.get("/subscriptions").await.expect_status(200)["items"][0].clone()
    }
}

impl TestApp {
    pub async fn create_plan(&self, plan: Value) -> Uuid {
        let admin = self.create_admin().await;
        admin.post("/admin/plans", plan).await.expect_created_id()
    }

    /// Returns the id of the paid payment.
    pub async fn buy_plan(&self, patient: &TestPatient, plan_id: Uuid) -> Uuid {
        let payment_id = patient.start_purchase(plan_id).await;
        self.send_callback(payment_id, ChargeStatus::Paid).await;
        payment_id
    }
}
