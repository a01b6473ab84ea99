//! Sana's family's own medications, and her record of doses.

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use super::seeder::read_text;
use crate::seed::Seeder;

/// The patient's name and the medication.
fn build_medications(seeder: &Seeder) -> [(&'static str, Value); 6] {
    let get_date = |day_count| seeder.get_date_days_ago(day_count);
    [
        (
            "Sana Tariq",
            json!({
                "drug": "Cetirizine", "dose": "10 mg", "frequency": "HS", "directions": "",
                "startDate": get_date(14), "stopDate": get_date(8),
                "schedule": { "type": "daily", "amounts": { "night": 1 } },
            }),
        ),
        (
            "Sana Tariq",
            json!({
                "drug": "Gaviscon", "dose": "", "frequency": "SOS",
                "directions": "For heartburn.", "doseUnit": "ml", "startDate": get_date(60),
                "schedule": { "type": "as_needed", "amount": 10 },
            }),
        ),
        (
            "Zoya Tariq",
            json!({
                "drug": "Vitamin D3", "dose": "400 IU", "frequency": "OD", "directions": "",
                "startDate": get_date(100), "doseUnit": "drop", "mealTiming": "with_food",
                "schedule": { "type": "daily", "amounts": { "morning": 1 } },
            }),
        ),
        (
            "Abdul Ghani",
            json!({
                "drug": "Losartan", "dose": "50 mg", "frequency": "OD", "directions": "",
                "startDate": get_date(900),
                "schedule": { "type": "daily", "amounts": { "morning": 1 } },
            }),
        ),
        (
            "Abdul Ghani",
            json!({
                "drug": "Alendronate", "dose": "70 mg", "frequency": "Once a week",
                "directions": "With a full glass of water. Stay upright for 30 minutes.",
                "startDate": get_date(200), "mealTiming": "empty_stomach",
                "schedule": { "type": "weekdays", "weekdays": [0], "amounts": { "morning": 1 } },
            }),
        ),
        (
            "Abdul Ghani",
            json!({
                "drug": "Ispaghol", "dose": "", "frequency": "A spoon on most nights",
                "directions": "", "startDate": get_date(400),
            }),
        ),
    ]
}

pub async fn seed_medications(seeder: &Seeder) {
    seeder.set_clock_days_ago(2);
    let account = seeder.get_account("Sana Tariq");
    let page = account.get("/patients").await.expect_status(200);
    for patient in page["items"].as_array().into_iter().flatten() {
        let path = format!("/patients/{}/medications", read_text(&patient["id"]));
        for (name, medication) in build_medications(seeder) {
            if patient["name"] == name {
                account.post(&path, medication).await.expect_status(201);
            }
        }
    }
}

/// Most doses of the last ten days are taken. Those of the last two hours are left to take.
pub async fn seed_doses(seeder: &Seeder) -> anyhow::Result<()> {
    seeder.set_clock_days_ago(0);
    let account = seeder.get_account("Sana Tariq");
    let user = account.get("/me").await.expect_status(200);
    let path = format!("/patients/{}/doses", read_text(&user["patientId"]));
    let log = account
        .get(&format!("{path}?dayCount=10"))
        .await
        .expect_status(200);

    for (index, dose) in log["doses"].as_array().into_iter().flatten().enumerate() {
        let scheduled_at: DateTime<Utc> = serde_json::from_value(dose["scheduledAt"].clone())?;
        if scheduled_at > Utc::now() - TimeDelta::hours(2) {
            break;
        }
        let status = if index % 13 == 6 { "skipped" } else { "taken" };
        let record = json!({
            "medicationId": dose["medicationId"], "date": dose["date"], "slot": dose["slot"],
            "status": status,
        });
        account.put(&path, record).await.expect_status(204);
    }
    Ok(())
}
