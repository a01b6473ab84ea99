//! Visit notes and lab tests for the seeded appointments.

use anyhow::Result;
use chrono::{DateTime, TimeDelta, Utc};
use nabz_api::time::to_pakistan_date;
use serde_json::{Value, json};

use super::{Seeder, seeder::read_text};
use crate::accounts::Account;

const LAB_REPORT: &[u8] = include_bytes!("../../sample-files/lab-report.pdf");

/// Patient, complaint, diagnosis and advice.
const NOTES: [(&str, &str, &str, &str); 5] = [
    (
        "Sana Tariq",
        "High readings at home, with morning headaches",
        "Hypertension and type 2 diabetes",
        "Less salt, and a 30-minute walk daily.",
    ),
    (
        "Abdul Ghani",
        "Short of breath when walking",
        "Mild heart failure",
        "Weigh yourself every morning. Limit fluids.",
    ),
    (
        "Kamran Javed",
        "Chest tightness on stairs",
        "Stable angina",
        "Rest when the pain starts. Call 1122 if it lasts.",
    ),
    (
        "Farah Naz",
        "Palpitations at night",
        "Benign ectopic beats",
        "No tea after 5 pm. Note when the episodes come.",
    ),
    (
        "Tahir Abbas",
        "Headaches in the morning",
        "Stage 1 hypertension",
        "Record your blood pressure twice a day.",
    ),
];

pub async fn seed_labs(seeder: &mut Seeder) -> Result<()> {
    let doctor = seeder.get_account("Mehwish Anwar");
    seed_visit_notes(seeder, &doctor).await?;
    seed_lab_orders(seeder, &doctor).await;
    Ok(())
}

async fn seed_visit_notes(seeder: &Seeder, doctor: &Account) -> Result<()> {
    seeder.set_clock_days_ago(0);
    let page = doctor
        .get("/appointments?scope=past&limit=100")
        .await
        .expect_status(200);
    for (patient_name, complaint, diagnosis, advice) in NOTES {
        let appointments = page["items"]
            .as_array()
            .into_iter()
            .flatten()
            .filter(|appointment| {
                appointment["status"] == "completed"
                    && appointment["patient"]["name"] == patient_name
            });
        for appointment in appointments {
            let end: DateTime<Utc> = serde_json::from_value(appointment["end"].clone())?;
            seeder.fakes.clock.freeze_at(end);
            let note = json!({
                "complaint": complaint,
                "diagnosis": diagnosis,
                "advice": advice,
                "followUpDate": to_pakistan_date(end + TimeDelta::days(30)),
            });
            let id = read_text(&appointment["id"]);
            doctor
                .put(&format!("/appointments/{id}/note"), note)
                .await
                .expect_status(200);
        }
    }
    Ok(())
}

async fn seed_lab_orders(seeder: &Seeder, doctor: &Account) {
    let sana = seeder.get_account("Sana Tariq");
    let patient = seeder.get_patient("Sana Tariq", "Sana Tariq").await;
    let patient_path = format!("/patients/{}", read_text(&patient["id"]));
    let order_test = async |test_name: &str, instructions: &str| {
        let order = json!({ "testName": test_name, "instructions": instructions });
        let response = doctor
            .post(&format!("{patient_path}/lab-orders"), order)
            .await;
        format!("/lab-orders/{}", response.expect_created_id())
    };

    seeder.set_clock_days_ago(100);
    let blood_count = json!({
        "testName": "CBC",
        "resultValues": [
            build_value("Haemoglobin", "11.2", "g/dL", Some(12.0), Some(15.5)),
            build_value("White cells", "7.4", "x10⁹/L", Some(4.0), Some(11.0)),
            build_value("Platelets", "268", "x10⁹/L", Some(150.0), Some(400.0)),
        ],
    });
    sana.post(&format!("{patient_path}/lab-results"), blood_count)
        .await
        .expect_status(201);

    seeder.set_clock_days_ago(40);
    let lipid_path = order_test("Lipid profile", "Fast for 10 hours first. Water is fine.").await;
    seeder.set_clock_days_ago(37);
    let report_id = sana
        .upload_file("Lipid profile report", LAB_REPORT)
        .await
        .expect_created_id();
    let lipid_result = json!({
        "resultValues": [
            build_value("Total cholesterol", "232", "mg/dL", None, Some(200.0)),
            build_value("LDL", "154", "mg/dL", None, Some(100.0)),
            build_value("HDL", "52", "mg/dL", Some(50.0), None),
            build_value("Triglycerides", "130", "mg/dL", None, Some(150.0)),
        ],
        "fileIds": [report_id],
    });
    sana.put(&format!("{lipid_path}/result"), lipid_result)
        .await
        .expect_status(200);

    seeder.set_clock_days_ago(5);
    let creatinine_path = order_test("Serum creatinine", "").await;
    order_test(
        "HbA1c",
        "No need to fast. Bring the report to your next visit.",
    )
    .await;
    seeder.set_clock_days_ago(1);
    sana.post(&format!("{creatinine_path}/mark-sample-taken"), json!({}))
        .await
        .expect_status(200);
    for collection in ["overview", "vitals", "lab-orders"] {
        doctor
            .get(&format!("{patient_path}/{collection}"))
            .await
            .expect_status(200);
    }
}

fn build_value(name: &str, value: &str, unit: &str, low: Option<f64>, high: Option<f64>) -> Value {
    json!({ "name": name, "value": value, "unit": unit, "range": { "low": low, "high": high } })
}
