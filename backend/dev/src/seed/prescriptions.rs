use anyhow::{Context, Result};
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use nabz_api::time::to_pakistan_date;
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::Seeder;

/// Drug, dose, unit, amounts at morning, noon and night, days (0 is open-ended) and directions.
type Item = (
    &'static str,
    &'static str,
    &'static str,
    [u8; 3],
    i64,
    &'static str,
);

/// Account holder, patient, doctor, index among their completed appointments (0 is the latest),
/// refills, notes and items.
type Sample = (
    &'static str,
    &'static str,
    &'static str,
    usize,
    u32,
    &'static str,
    &'static [Item],
);

const SANA: &str = "Sana Tariq";
const MEHWISH: &str = "Mehwish Anwar";

#[rustfmt::skip]
const SAMPLES: [Sample; 10] = [
    (SANA, SANA, MEHWISH, 1, 0, "Keep a log of your home readings.", &[
        ("Amlodipine", "2.5 mg", "tablet", [1, 0, 0], 30, ""),
    ]),
    (SANA, SANA, MEHWISH, 0, 2, "Cut down on salt and walk 30 minutes a day.", &[
        ("Metformin", "500 mg", "tablet", [1, 0, 1], 30, "Do not skip meals."),
        ("Amlodipine", "5 mg", "tablet", [1, 0, 0], 0, ""),
        ("Simvastatin", "20 mg", "tablet", [0, 0, 1], 90, "Report any muscle pain."),
        ("Panadol", "500 mg", "tablet", [1, 1, 1], 3, "For the headache."),
    ]),
    (SANA, "Abdul Ghani", MEHWISH, 0, 3, "Weigh yourself every morning.", &[
        ("Lasix", "40 mg", "tablet", [1, 0, 0], 0, ""),
        ("Concor", "2.5 mg", "tablet", [1, 0, 0], 0, "Skip the dose if the pulse is below 55."),
    ]),
    (SANA, "Zoya Tariq", "Samina Yousaf", 0, 0, "Come back if the fever lasts 3 days.", &[
        ("Calpol syrup", "120 mg/5 ml", "ml", [5, 5, 5], 3, "Shake the bottle first."),
    ]),
    ("Yousuf Memon", "Yousuf Memon", MEHWISH, 0, 5, "Do not stop these on your own.", &[
        ("Lowplat Plus", "75/75 mg", "tablet", [1, 0, 0], 0, ""),
        ("Rovista", "20 mg", "tablet", [0, 0, 1], 0, ""),
    ]),
    ("Kamran Javed", "Kamran Javed", MEHWISH, 0, 1, "", &[
        ("Loprin", "75 mg", "tablet", [0, 1, 0], 60, ""),
        ("Lipiget", "20 mg", "tablet", [0, 0, 1], 60, ""),
    ]),
    ("Hira Aslam", "Hira Aslam", MEHWISH, 0, 1, "", &[
        ("Ferrous sulfate", "200 mg", "tablet", [1, 0, 0], 30, "Do not take it with tea."),
        ("Folic acid", "5 mg", "tablet", [1, 0, 0], 30, ""),
    ]),
    ("Farah Naz", "Farah Naz", MEHWISH, 0, 1, "Avoid tea after 6 pm.", &[
        ("Concor", "5 mg", "tablet", [1, 0, 0], 30, ""),
    ]),
    ("Tahir Abbas", "Tahir Abbas", MEHWISH, 0, 1, "", &[
        ("Eziday", "50 mg", "tablet", [1, 0, 0], 30, ""),
    ]),
    ("Saima Gul", "Saima Gul", MEHWISH, 0, 0, "Stand up slowly.", &[
        ("Serc", "16 mg", "tablet", [1, 0, 1], 14, ""),
    ]),
];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Appointment {
    id: Uuid,
    patient_id: Uuid,
    start: DateTime<Utc>,
}

pub async fn seed_prescriptions(seeder: &mut Seeder) -> Result<()> {
    for sample in SAMPLES {
        let (_, _, doctor_name, _, refill_count, notes, items) = sample;
        let appointment = find_completed_appointment(seeder, sample).await?;
        let start_date = to_pakistan_date(appointment.start);
        let request = json!({
            "appointmentId": appointment.id,
            "items": items.iter().map(|item| build_item(item, start_date)).collect::<Value>(),
            "refillCount": refill_count,
            "notes": notes,
        });

        // A doctor prescribes before completing the appointment, which an earlier step has done.
        seeder
            .fakes
            .clock
            .freeze_at(appointment.start + TimeDelta::minutes(20));
        set_appointment_status(seeder, appointment.id, "confirmed").await?;
        let path = format!("/patients/{}/prescriptions", appointment.patient_id);
        seeder
            .get_account(doctor_name)
            .post(&path, request)
            .await
            .expect_status(201);
        set_appointment_status(seeder, appointment.id, "completed").await?;
    }
    Ok(())
}

async fn find_completed_appointment(seeder: &Seeder, sample: Sample) -> Result<Appointment> {
    let (holder_name, patient_name, doctor_name, index, ..) = sample;
    seeder.set_clock_days_ago(0);
    let holder = seeder.get_account(holder_name);
    let page = holder
        .get("/appointments?scope=past&limit=100")
        .await
        .expect_status(200);
    let mut matches = page["items"]
        .as_array()
        .into_iter()
        .flatten()
        .filter(|appointment| {
            appointment["status"] == "completed"
                && appointment["patient"]["name"] == patient_name
                && appointment["doctor"]["name"] == doctor_name
        });
    let appointment = matches.nth(index).with_context(|| {
        format!("{patient_name} has no completed appointment {index} with {doctor_name}")
    })?;
    Ok(Appointment::deserialize(appointment)?)
}

async fn set_appointment_status(seeder: &Seeder, id: Uuid, status: &str) -> Result<()> {
    sqlx::query("UPDATE appointments SET status = ? WHERE id = ?")
        .bind(status)
        .bind(id)
        .execute(&seeder.state.pool)
        .await?;
    Ok(())
}

fn build_item(item: &Item, start_date: NaiveDate) -> Value {
    let (drug, dose, dose_unit, [morning, noon, night], day_count, directions) = *item;
    json!({
        "drug": drug,
        "dose": dose,
        "doseUnit": dose_unit,
        "frequency": format!("{morning}+{noon}+0+{night}"),
        "schedule": {
            "type": "daily",
            "amounts": { "morning": morning, "noon": noon, "night": night },
        },
        "mealTiming": "after_food",
        "directions": directions,
        "startDate": start_date,
        "stopDate": (day_count > 0).then(|| start_date + TimeDelta::days(day_count - 1)),
        "quantity": (day_count == 0).then_some(30),
    })
}
