use anyhow::Result;
use chrono::TimeDelta;
use nabz_api::modules::subscriptions::expire_subscriptions;
use serde_json::json;

use super::Seeder;

/// Name, price and period in days.
const PLANS: [(&str, u32, u32); 3] = [
    ("Premium Monthly", 990, 30),
    ("Premium Quarterly", 2_490, 90),
    ("Premium Yearly", 7_900, 365),
];

/// Account holder, index in [`PLANS`] and days ago.
const PURCHASES: [(&str, usize, i64); 4] = [
    ("Yousuf Memon", 2, 80),
    ("Farah Naz", 0, 50),
    ("Sana Tariq", 1, 20),
    ("Kamran Javed", 0, 6),
];

pub async fn seed_subscriptions(seeder: &mut Seeder) -> Result<()> {
    seeder.set_clock_days_ago(120);
    let admin = seeder.get_account("Ayesha Malik");
    let mut plan_ids = Vec::new();
    for (name, price_pkr, period_days) in PLANS {
        let plan = json!({
            "name": name,
            "pricePkr": price_pkr,
            "periodDays": period_days,
            "includesHomeVisit": true,
        });
        plan_ids.push(admin.post("/admin/plans", plan).await.expect_created_id());
    }
    for (holder_name, plan_index, day_count) in PURCHASES {
        seeder.set_clock_days_ago(day_count);
        let path = format!("/plans/{}/purchases", plan_ids[plan_index]);
        let response = seeder.get_account(holder_name).post(&path, json!({})).await;
        seeder.pay_charge(&response.expect_status(201)).await;
    }
    seeder.fakes.clock.set_offset(-TimeDelta::minutes(20));
    expire_subscriptions(seeder.state.clone()).await?;
    request_home_visit(seeder).await
}

async fn request_home_visit(seeder: &Seeder) -> Result<()> {
    let request = json!({
        "patientId": seeder.get_patient("Sana Tariq", "Abdul Ghani").await["id"],
        "doctorId": seeder.get_account("Mehwish Anwar").id,
        "address": "House 42, Block C, Model Town, Lahore",
        "reason": "Swollen ankles for three days, cannot travel.",
        "windowStart": seeder.get_instant(1, "16:00")?,
        "windowEnd": seeder.get_instant(1, "19:00")?,
    });
    let account = seeder.get_account("Sana Tariq");
    account
        .post("/home-visits", request)
        .await
        .expect_status(201);
    Ok(())
}
