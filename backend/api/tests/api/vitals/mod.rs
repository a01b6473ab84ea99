mod records;
mod trend;

use serde_json::{Value, json};

use crate::support::patients::TestPatient;

const TAKEN_AT: &str = "2027-02-28T05:00:00Z";

fn build_vital(vital_type: &str, value: f64, unit: &str, taken_at: &str) -> Value {
    json!({ "type": vital_type, "value": value, "unit": unit, "takenAt": taken_at })
}

fn build_blood_pressure(systolic: f64, diastolic: f64, taken_at: &str) -> Value {
    let mut vital = build_vital("bp", systolic, "mmHg", taken_at);
    vital["diastolic"] = json!(diastolic);
    vital
}

/// Returns the new vital's path.
async fn create_vital(patient: &TestPatient, vital: Value) -> String {
    let path = patient.build_path("vitals");
    let vital_id = patient.post(&path, vital).await.expect_created_id();
    format!("{path}/{vital_id}")
}

fn collect_numbers(vitals: &Value, field: &str) -> Vec<f64> {
    let vitals = vitals.as_array().unwrap().iter();
    vitals.map(|vital| vital[field].as_f64().unwrap()).collect()
}
