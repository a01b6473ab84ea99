use anyhow::Result;
use chrono::{TimeDelta, Utc};
use nabz_api::{jobs::run_due_jobs, modules::merge_modules};
use serde_json::json;

use super::{Seeder, seeder::read_text};

/// Account holder, patient, doctor, days from today, Pakistan time, mode and reason.
type SampleAppointment = (
    &'static str,
    &'static str,
    &'static str,
    i64,
    &'static str,
    &'static str,
    &'static str,
);

const SANA: &str = "Sana Tariq";
const MEHWISH: &str = "Mehwish Anwar";
const FAISAL: &str = "Faisal Qureshi";
const APPOINTMENT_DURATION: TimeDelta = TimeDelta::minutes(30);

#[rustfmt::skip]
const APPOINTMENTS: [SampleAppointment; 26] = [
    (SANA, SANA, MEHWISH, -96, "10:00", "clinic", "High readings at home"),
    ("Kamran Javed", "Kamran Javed", MEHWISH, -88, "17:00", "clinic", "Chest tightness on stairs"),
    ("Farah Naz", "Farah Naz", MEHWISH, -74, "11:30", "virtual", "Palpitations at night"),
    (SANA, "Abdul Ghani", MEHWISH, -62, "16:30", "clinic", "Short of breath when walking"),
    ("Yousuf Memon", "Yousuf Memon", MEHWISH, -55, "09:30", "clinic", "Check-up after a stent"),
    ("Tahir Abbas", "Tahir Abbas", FAISAL, -48, "18:00", "virtual", "High cholesterol"),
    (SANA, SANA, MEHWISH, -40, "10:30", "virtual", "Blood pressure follow-up"),
    ("Saima Gul", "Saima Gul", MEHWISH, -33, "19:00", "virtual", "Dizzy when standing up"),
    (SANA, "Zoya Tariq", "Samina Yousaf", -26, "11:00", "clinic", "Fever and cough"),
    ("Rabia Noor", "Rabia Noor", "Nadia Baloch", -21, "18:30", "virtual", "Fast heartbeat"),
    ("Kamran Javed", "Kamran Javed", MEHWISH, -18, "17:30", "virtual", "Stress test results"),
    ("Danish Raza", "Danish Raza", "Adnan Mirza", -14, "19:30", "virtual", "Sore throat"),
    ("Hira Aslam", "Hira Aslam", MEHWISH, -11, "12:00", "clinic", "Heart murmur review"),
    ("Yousuf Memon", "Yousuf Memon", FAISAL, -8, "10:00", "clinic", "Second opinion"),
    (SANA, SANA, MEHWISH, -5, "10:00", "virtual", "Review of medicines"),
    ("Farah Naz", "Farah Naz", MEHWISH, -4, "16:00", "clinic", "ECG results"),
    ("Tahir Abbas", "Tahir Abbas", MEHWISH, -2, "18:00", "virtual", "Headaches in the morning"),
    ("Saima Gul", "Saima Gul", MEHWISH, -2, "19:30", "virtual", "Follow-up"),
    ("Danish Raza", "Danish Raza", MEHWISH, -1, "11:00", "clinic", "Fitness check before a job"),
    ("Kamran Javed", "Kamran Javed", MEHWISH, 0, "09:30", "clinic", "Follow-up"),
    ("Hira Aslam", "Hira Aslam", MEHWISH, 0, "11:00", "virtual", "Echo results"),
    ("Yousuf Memon", "Yousuf Memon", MEHWISH, 0, "17:00", "clinic", "Swelling in both feet"),
    ("Rabia Noor", "Rabia Noor", MEHWISH, 0, "19:30", "virtual", "Tired all day"),
    ("Farah Naz", "Farah Naz", MEHWISH, 0, "21:30", "virtual", "Palpitations are back"),
    (SANA, SANA, MEHWISH, 2, "10:00", "virtual", "Blood pressure follow-up"),
    ("Tahir Abbas", "Tahir Abbas", MEHWISH, 3, "17:30", "clinic", "Blood test results"),
];

const CANCELLED_APPOINTMENT: SampleAppointment =
    (SANA, SANA, FAISAL, -12, "17:00", "clinic", "Second opinion");

pub async fn seed_appointments(seeder: &mut Seeder) -> Result<()> {
    let path = book_sample(seeder, CANCELLED_APPOINTMENT).await?;
    let cancellation = seeder
        .get_account(SANA)
        .post(&format!("{path}/cancel"), json!({}))
        .await;
    cancellation.expect_status(200);
    run_refund_job(seeder).await?;

    for sample in APPOINTMENTS {
        let path = book_sample(seeder, sample).await?;
        let (_, _, doctor_name, day_offset, time, ..) = sample;
        let end = seeder.get_instant(day_offset, time)? + APPOINTMENT_DURATION;
        if end <= Utc::now() {
            seeder.fakes.clock.freeze_at(end);
            let doctor = seeder.get_account(doctor_name);
            doctor
                .post(&format!("{path}/complete"), json!({}))
                .await
                .expect_status(200);
        }
    }
    Ok(())
}

/// Books and pays four days ahead, and returns the appointment's path.
async fn book_sample(seeder: &Seeder, sample: SampleAppointment) -> Result<String> {
    let (holder_name, patient_name, doctor_name, day_offset, time, mode, reason) = sample;
    let start = seeder.get_instant(day_offset, time)?;
    seeder.fakes.clock.freeze_at(start - TimeDelta::days(4));
    let account = seeder.get_account(holder_name);
    let request = json!({
        "patientId": seeder.get_patient(holder_name, patient_name).await["id"],
        "doctorId": seeder.get_account(doctor_name).id,
        "start": start,
        "mode": mode,
        "reason": reason,
    });
    let appointment = seeder.book_appointment(&account, request).await;
    Ok(format!("/appointments/{}", read_text(&appointment["id"])))
}

async fn run_refund_job(seeder: &Seeder) -> Result<()> {
    // The seed's notifications are not delivered.
    sqlx::query("DELETE FROM outbox_jobs WHERE kind LIKE 'send%'")
        .execute(&seeder.state.pool)
        .await?;
    Ok(run_due_jobs(&seeder.state, &merge_modules().job_handlers).await?)
}
