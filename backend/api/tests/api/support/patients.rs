use std::ops::Deref;

use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::json;
use uuid::Uuid;

use super::TestApp;

/// A patient account that has finished onboarding. It dereferences to the account.
#[derive(Clone)]
pub struct TestPatient {
    pub account: Account,
    pub patient_id: Uuid,
}

impl TestPatient {
    /// The path of one of the patient's collections, such as `allergies`.
    pub fn build_path(&self, collection: &str) -> String {
        format!("/patients/{}/{collection}", self.patient_id)
    }
}

impl Deref for TestPatient {
    type Target = Account;

    fn deref(&self) -> &Account {
        &self.account
    }
}

impl TestApp {
    pub async fn create_patient(&self) -> TestPatient {
        let account = self.create_account(Role::Patient, UserStatus::Active).await;
        let demographics = json!({ "name": "Sana Tariq", "dob": "1980-06-15", "sex": "female" });
        let patient_id = account
            .post("/patients", demographics)
            .await
            .expect_created_id();
        TestPatient {
            account,
            patient_id,
        }
    }
}
