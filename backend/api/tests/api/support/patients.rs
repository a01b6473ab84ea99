use std::ops::Deref;

use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{PDF_CONTENT, TestApp};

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

/// A `POST /patients` body with one record in every list, and `text` in every free-text field
/// and in both files, which `uploader` uploads.
pub async fn build_full_patient_request(uploader: &Account, text: &str) -> Value {
    let content = [PDF_CONTENT, text.as_bytes()].concat();
    let file_id = uploader
        .upload_file(text, &content)
        .await
        .expect_created_id();
    let report_id = uploader
        .upload_file(text, &content)
        .await
        .expect_created_id();
    json!({
        "name": text,
        "dob": "2025-09-01",
        "sex": "female",
        "bloodGroup": "B+",
        "vitals": [
            { "type": "temp", "value": 100.4, "unit": "F", "takenAt": "2027-02-28T10:00:00Z" },
        ],
        "allergies": [{ "substance": text, "reaction": text, "severity": "severe" }],
        "familyHistory": [{ "relation": text, "condition": text }],
        "medications": [build_medication_with_text(text)],
        "labResults": [{
            "testName": text,
            "testedOn": "2027-02-20",
            "resultValues": [{ "name": text, "value": text, "unit": text }],
            "fileIds": [report_id],
        }],
        "fileIds": [file_id],
    })
}

/// One dose each morning from 1 to 7 March 2027, with `text` in every free-text field.
pub fn build_medication_with_text(text: &str) -> Value {
    json!({
        "drug": text,
        "dose": text,
        "frequency": text,
        "directions": text,
        "startDate": "2027-03-01",
        "stopDate": "2027-03-07",
        "schedule": { "type": "daily", "amounts": { "morning": 1 } },
    })
}

/// A patient with a confirmed appointment.
pub struct TreatedPatient {
    pub patient: TestPatient,
    pub doctor: Account,
    pub appointment_id: Uuid,
}

impl TestApp {
    pub async fn create_treated_patient(&self) -> TreatedPatient {
        let patient = self.create_patient().await;
        let doctor = self.create_doctor().await;
        let appointment_id = self
            .insert_appointment(&patient, &doctor, "confirmed")
            .await;
        TreatedPatient {
            patient,
            doctor,
            appointment_id,
        }
    }

    /// Leaves `doctor` with no active appointment.
    pub async fn mark_appointments_completed(&self, doctor: &Account) {
        sqlx::query("UPDATE appointments SET status = 'completed' WHERE doctor_id = ?")
            .bind(doctor.id)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// With the records of [`build_full_patient_request`].
    pub async fn create_patient_with_records(&self, text: &str) -> TestPatient {
        let account = self.create_account(Role::Patient, UserStatus::Active).await;
        let request = build_full_patient_request(&account, text).await;
        let patient_id = account.post("/patients", request).await.expect_created_id();
        TestPatient {
            account,
            patient_id,
        }
    }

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
