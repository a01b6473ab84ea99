//! Orders at Imran Sheikh's pharmacy, one for each stage.

use anyhow::Result;
use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use nabz_api::identity::Role;
use serde_json::{Value, json};

use super::Seeder;
use crate::accounts::Account;

/// The order type, its age in minutes, and the statuses that it passes through.
type OrderPlan = (&'static str, i64, &'static [&'static str]);

/// For her current prescription and the one before it.
const SANA_PLANS: [OrderPlan; 2] = [
    ("pickup", 150, &["preparing", "ready"]),
    (
        "delivery",
        120 * 24 * 60,
        &["preparing", "out_for_delivery", "completed"],
    ),
];
const OTHER_PLANS: [OrderPlan; 6] = [
    ("pickup", 200, &["preparing", "ready", "completed"]),
    ("delivery", 10, &[]),
    ("pickup", 60, &["preparing"]),
    ("delivery", 120, &["preparing", "out_for_delivery"]),
    ("pickup", 25, &[]),
    ("delivery", 80, &["preparing"]),
];
const MAX_STEP_DURATION: TimeDelta = TimeDelta::minutes(25);

pub async fn seed_orders(seeder: &mut Seeder) -> Result<()> {
    let mut other_plans = OTHER_PLANS.chunks(1);
    for account in seeder
        .accounts
        .iter()
        .filter(|account| account.details.role == Role::Patient)
    {
        let prescriptions = list_prescriptions(seeder, account).await;
        if !prescriptions.first().is_some_and(has_ongoing_item) {
            continue;
        }
        let plans = match account.details.name.as_str() {
            "Sana Tariq" => &SANA_PLANS,
            _ => other_plans.next().unwrap_or_default(),
        };
        for (prescription, plan) in prescriptions.iter().zip(plans).rev() {
            place_order(seeder, account, prescription, *plan).await?;
        }
    }
    Ok(())
}

/// The account holder's prescriptions, newest first.
async fn list_prescriptions(seeder: &Seeder, account: &Account) -> Vec<Value> {
    seeder.set_clock_days_ago(0);
    let user = account.get("/me").await.body;
    let Some(patient_id) = user["patientId"].as_str() else {
        return Vec::new();
    };
    let path = format!("/patients/{patient_id}/prescriptions");
    let page = account.get(&path).await.expect_status(200);
    page["items"].as_array().cloned().unwrap_or_default()
}

fn has_ongoing_item(prescription: &Value) -> bool {
    let mut items = prescription["items"].as_array().into_iter().flatten();
    items.any(|item| item["status"] == "ongoing")
}

async fn place_order(
    seeder: &Seeder,
    account: &Account,
    prescription: &Value,
    (order_type, age_minutes, statuses): OrderPlan,
) -> Result<()> {
    let issued_at: DateTime<Utc> = serde_json::from_value(prescription["updatedAt"].clone())?;
    // An order is never older than its prescription.
    let mut age = TimeDelta::minutes(age_minutes).min(Utc::now() - issued_at);
    let step_duration = MAX_STEP_DURATION.min(age / 4);
    seeder.fakes.clock.set_offset(-age);

    let pharmacist = seeder.get_account("Imran Sheikh");
    let request = json!({
        "prescriptionId": prescription["id"], "pharmacyId": pharmacist.id, "type": order_type,
        "phone": "0300 5550142", "address": "House 48, Block C, Model Town, Lahore",
        "hasConsented": true,
    });
    let order_id = account.post("/orders", request).await.expect_created_id();

    let scheduled_at =
        (seeder.state.now() + TimeDelta::hours(4)).duration_trunc(TimeDelta::minutes(30))?;
    let total_pkr =
        320 * prescription["items"].as_array().map_or(1, Vec::len) + 70 * statuses.len();
    for status in statuses {
        age -= step_duration;
        seeder.fakes.clock.set_offset(-age);
        let note = if *status == "ready" {
            "Please ask at counter 2."
        } else {
            ""
        };
        let request = json!({
            "status": status, "scheduledAt": scheduled_at, "totalPkr": total_pkr, "note": note,
        });
        pharmacist
            .post(&format!("/orders/{order_id}/advance"), request)
            .await
            .expect_status(200);
    }
    Ok(())
}
