use anyhow::Result;
use chrono::{NaiveDate, TimeDelta};
use serde_json::json;

use super::{Seeder, medical_history::SeededRecord};

/// Age in days, weight in kg, length in cm and head circumference in cm.
const MEASUREMENTS: [(i64, f64, f64, Option<f64>); 8] = [
    (0, 3.1, 49.0, Some(33.8)),
    (42, 4.4, 54.8, Some(37.0)),
    (98, 5.8, 60.1, Some(39.6)),
    (183, 7.1, 65.4, Some(42.0)),
    (274, 7.9, 69.8, None),
    (365, 8.6, 73.5, Some(44.7)),
    (456, 9.3, 77.0, Some(45.5)),
    (550, 9.9, 80.2, Some(46.1)),
];

/// Checklist item, and the age in days at which it was reached.
const MILESTONES: [(&str, i64); 8] = [
    ("showsAffection", 380),
    ("triesFirstWords", 402),
    ("takesFirstSteps", 410),
    ("pointsToAsk", 421),
    ("stacksTwoBlocks", 447),
    ("walksAlone", 452),
    ("pointsToShow", 495),
    ("scribbles", 531),
];

pub async fn seed_growth(seeder: &mut Seeder) -> Result<()> {
    seeder.set_clock_days_ago(0);
    let record = SeededRecord::open(seeder, "Sana Tariq", "Zoya Tariq").await;
    let dob: NaiveDate = serde_json::from_value(record.patient["dob"].clone())?;
    for (age_days, weight, height, head) in MEASUREMENTS {
        let date = dob + TimeDelta::days(age_days);
        let entry = json!({ "date": date, "weightKg": weight, "heightCm": height, "headCm": head });
        record.add_entry("growth-entries", entry).await;
    }
    for (name, age_days) in MILESTONES {
        let milestone = json!({ "name": name, "achievedAt": dob + TimeDelta::days(age_days) });
        record.add_entry("milestones", milestone).await;
    }
    Ok(())
}
