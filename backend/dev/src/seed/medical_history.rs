use anyhow::Result;
use chrono::{NaiveTime, Utc};
use nabz_api::time::to_instant;
use serde_json::{Value, json};

use super::{Seeder, seeder::read_text};
use crate::accounts::Account;

const LAB_REPORT: &[u8] = include_bytes!("../../sample-files/lab-report.pdf");
const ECG: &[u8] = include_bytes!("../../sample-files/ecg.png");

/// One patient's record, written by the account that manages it.
pub struct SeededRecord<'a> {
    seeder: &'a Seeder,
    account: Account,
    pub patient: Value,
}

impl<'a> SeededRecord<'a> {
    pub async fn open(seeder: &'a Seeder, holder_name: &str, patient_name: &str) -> Self {
        Self {
            seeder,
            account: seeder.get_account(holder_name),
            patient: seeder.get_patient(holder_name, patient_name).await,
        }
    }

    fn build_path(&self, collection: &str) -> String {
        let patient_id = read_text(&self.patient["id"]);
        format!("/patients/{patient_id}/{collection}")
    }

    pub async fn add_entry(&self, collection: &str, entry: Value) {
        self.account
            .post(&self.build_path(collection), entry)
            .await
            .expect_status(201);
    }

    async fn add_vital(&self, days_ago: i64, mut vital: Value) {
        let morning = NaiveTime::from_hms_opt(8, 10, 0).expect("08:10 is a valid time");
        let taken_at = to_instant(self.seeder.get_date_days_ago(days_ago), morning);
        vital["takenAt"] = json!(taken_at.min(Utc::now()));
        self.add_entry("vitals", vital).await;
    }

    /// A reading is its age in days and its value.
    async fn add_readings(&self, vital_type: &str, unit: &str, readings: &[(i64, f64)]) {
        for &(days_ago, value) in readings {
            let is_fasting = vital_type == "glucose";
            let vital = json!({ "type": vital_type, "unit": unit, "value": value, "isFasting": is_fasting });
            self.add_vital(days_ago, vital).await;
        }
    }

    /// The readings are four days apart, and the last one is today's.
    async fn add_blood_pressures(&self, systolic_values: &[u32], diastolic_values: &[u32]) {
        let readings = systolic_values.iter().zip(diastolic_values).rev();
        for (days_ago, (value, diastolic)) in (0..).step_by(4).zip(readings) {
            let vital =
                json!({ "type": "bp", "unit": "mmHg", "value": value, "diastolic": diastolic });
            self.add_vital(days_ago, vital).await;
        }
    }

    async fn add_allergy(&self, substance: &str, reaction: &str, severity: &str) {
        let allergy = json!({ "substance": substance, "reaction": reaction, "severity": severity });
        self.add_entry("allergies", allergy).await;
    }

    async fn declare_no_known_allergies(&self) {
        let path = self.build_path("allergy-summary");
        self.account
            .put(&path, json!({ "hasNoKnownAllergies": true }))
            .await
            .expect_status(204);
    }

    async fn add_file(&self, days_ago: i64, label: &str, content: &[u8]) {
        self.seeder.set_clock_days_ago(days_ago);
        let file_id = self
            .account
            .upload_file(label, content)
            .await
            .expect_created_id();
        self.add_entry("files", json!({ "fileId": file_id })).await;
        self.seeder.set_clock_days_ago(0);
    }
}

pub async fn seed_medical_history(seeder: &mut Seeder) -> Result<()> {
    seeder.set_clock_days_ago(0);
    seed_account_holder(&SeededRecord::open(seeder, "Sana Tariq", "Sana Tariq").await).await;

    let daughter = SeededRecord::open(seeder, "Sana Tariq", "Zoya Tariq").await;
    daughter
        .add_readings("temp", "F", &[(9, 101.8), (8, 100.9), (7, 99.5), (5, 98.4)])
        .await;
    daughter.declare_no_known_allergies().await;

    let father = SeededRecord::open(seeder, "Sana Tariq", "Abdul Ghani").await;
    father
        .add_blood_pressures(&[156, 150, 152, 146], &[88, 86, 90, 84])
        .await;
    father
        .add_readings("spo2", "%", &[(8, 96.0), (1, 94.0)])
        .await;
    father.add_allergy("Sulfa", "Skin rash", "moderate").await;

    for name in ["Farah Naz", "Kamran Javed", "Yousuf Memon", "Rabia Noor"] {
        let record = SeededRecord::open(seeder, name, name).await;
        record
            .add_blood_pressures(&[142, 138, 134], &[92, 88, 86])
            .await;
        record.declare_no_known_allergies().await;
    }
    Ok(())
}

async fn seed_account_holder(record: &SeededRecord<'_>) {
    let systolic_values = [150, 144, 146, 138, 134, 135, 131, 128];
    let diastolic_values = [96, 94, 92, 89, 86, 87, 84, 82];
    record
        .add_blood_pressures(&systolic_values, &diastolic_values)
        .await;
    let glucose_readings = [
        (27, 168.0),
        (20, 155.0),
        (13, 158.0),
        (7, 147.0),
        (1, 142.0),
    ];
    record
        .add_readings("glucose", "mg/dL", &glucose_readings)
        .await;
    record
        .add_readings("hr", "bpm", &[(16, 82.0), (8, 78.0), (0, 74.0)])
        .await;
    record
        .add_readings(
            "weight",
            "kg",
            &[(110, 72.0), (60, 70.8), (26, 69.4), (5, 68.5)],
        )
        .await;
    record.add_readings("temp", "F", &[(12, 98.6)]).await;
    record.add_readings("spo2", "%", &[(12, 98.0)]).await;
    record.add_readings("height", "in", &[(110, 64.0)]).await;

    record
        .add_allergy("Penicillin", "Swelling of the face", "severe")
        .await;
    record.add_allergy("Dust", "Sneezing", "mild").await;
    for (relation, condition) in [
        ("father", "High blood pressure"),
        ("mother", "Diabetes"),
        ("grandfather", "Heart disease"),
    ] {
        let entry = json!({ "relation": relation, "condition": condition });
        record.add_entry("family-history", entry).await;
    }
    record.add_file(96, "Annual blood tests", LAB_REPORT).await;
    record.add_file(31, "Resting ECG", ECG).await;
}
