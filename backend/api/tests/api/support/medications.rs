use chrono::DateTime;
use nabz_api::time::PAKISTAN_OFFSET;
use nabz_dev::accounts::Account;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{json::override_fields, patients::TestPatient, prescriptions::build_item};

/// Metformin as [`build_item`] gives it, with the fields of `overrides` replaced.
pub fn build_medication(overrides: Value) -> Value {
    override_fields(build_item("Metformin"), overrides)
}

/// The first 100 reminders' times in Pakistan, as `MM-DD HH:MM`. `query` adds query parameters.
pub async fn list_reminder_times(account: &Account, query: &str) -> Vec<String> {
    let page = account
        .get(&format!("/reminders?limit=100&{query}"))
        .await
        .expect_status(200);
    let reminders = page["items"].as_array().unwrap().iter();
    reminders
        .map(|reminder| DateTime::parse_from_rfc3339(reminder["fireAt"].as_str().unwrap()).unwrap())
        .map(|instant| {
            instant
                .with_timezone(&PAKISTAN_OFFSET)
                .format("%m-%d %H:%M")
                .to_string()
        })
        .collect()
}

pub struct TestMedication {
    pub id: Uuid,
    pub path: String,
}

impl TestPatient {
    pub async fn add_medication(&self, overrides: Value) -> TestMedication {
        let list_path = self.build_path("medications");
        let id = self
            .post(&list_path, build_medication(overrides))
            .await
            .expect_created_id();
        TestMedication {
            id,
            path: format!("{list_path}/{id}"),
        }
    }

    /// The medication that the first item of `prescription` wrote.
    pub fn get_prescribed_medication(&self, prescription: &Value) -> TestMedication {
        let id: Uuid = prescription["items"][0]["id"]
            .as_str()
            .unwrap()
            .parse()
            .unwrap();
        TestMedication {
            id,
            path: self.build_path(&format!("medications/{id}")),
        }
    }

    pub async fn move_reminder(&self, medication: &TestMedication, period: &str, time: &str) {
        let mut times = self.get(&medication.path).await.body["reminderTimes"].take();
        times[period] = json!(time);
        self.put(&format!("{}/reminder-times", medication.path), times)
            .await
            .expect_status(204);
    }
}
