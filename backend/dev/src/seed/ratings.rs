use std::iter;

use anyhow::{Context, Result};
use chrono::DateTime;
use serde::Deserialize;
use serde_json::json;
use uuid::Uuid;

use super::Seeder;
use crate::accounts::Account;

/// Patient, doctor and stars of appointments that exist only to be rated.
const RATED_APPOINTMENTS: [(&str, &str, u8); 14] = [
    ("Farah Naz", "Faisal Qureshi", 5),
    ("Kamran Javed", "Faisal Qureshi", 4),
    ("Hira Aslam", "Nadia Baloch", 5),
    ("Yousuf Memon", "Nadia Baloch", 4),
    ("Rabia Noor", "Samina Yousaf", 5),
    ("Saima Gul", "Samina Yousaf", 4),
    ("Tahir Abbas", "Adnan Mirza", 4),
    ("Saima Gul", "Usman Khattak", 4),
    ("Farah Naz", "Shazia Rehman", 5),
    ("Tahir Abbas", "Shazia Rehman", 4),
    ("Hira Aslam", "Mahnoor Cheema", 4),
    ("Rabia Noor", "Rukhsana Parveen", 4),
    ("Danish Raza", "Taimur Awan", 4),
    ("Kamran Javed", "Naveed Bajwa", 3),
];

pub async fn seed_ratings(seeder: &mut Seeder) -> Result<()> {
    rate_completed_appointments(seeder).await?;
    for (day_count, (patient_name, doctor_name, stars)) in (40..).step_by(4).zip(RATED_APPOINTMENTS)
    {
        let patient = seeder.get_account(patient_name);
        let doctor = seeder.get_account(doctor_name);
        seeder.set_clock_days_ago(day_count);
        let appointment_id = complete_next_slot(seeder, &patient, &doctor).await?;
        post_rating(&patient, appointment_id, stars).await;
    }
    Ok(())
}

/// Appointments of the last week stay unrated, so that the rating card can be tried.
async fn rate_completed_appointments(seeder: &Seeder) -> Result<()> {
    seeder.set_clock_days_ago(7);
    let appointments: Vec<(Uuid, Uuid)> = sqlx::query_as(
        "SELECT id, user_id FROM appointments WHERE status = 'completed' AND end_at < ?
         ORDER BY end_at",
    )
    .bind(seeder.state.now())
    .fetch_all(&seeder.state.pool)
    .await?;
    let all_stars = [5, 4].into_iter().chain(iter::repeat(5));
    for ((appointment_id, user_id), stars) in appointments.into_iter().zip(all_stars) {
        let patient = seeder.accounts.iter().find(|account| account.id == user_id);
        post_rating(
            patient.context("the patient is not a seeded account")?,
            appointment_id,
            stars,
        )
        .await;
    }
    Ok(())
}

async fn complete_next_slot(seeder: &Seeder, patient: &Account, doctor: &Account) -> Result<Uuid> {
    let next_slots = patient
        .get(&format!("/next-open-slots?doctorIds={}", doctor.id))
        .await;
    let slot = next_slots.expect_status(200)["items"][0]["slot"].take();
    let patient_name = &patient.details.name;
    let booking = json!({
        "patientId": seeder.get_patient(patient_name, patient_name).await["id"],
        "doctorId": doctor.id,
        "start": slot["start"],
        "mode": slot["mode"],
    });
    let appointment = seeder.book_appointment(patient, booking).await;
    let appointment_id = Uuid::deserialize(&appointment["id"])?;
    seeder
        .fakes
        .clock
        .freeze_at(DateTime::deserialize(&appointment["end"])?);
    doctor
        .post(
            &format!("/appointments/{appointment_id}/complete"),
            json!({}),
        )
        .await
        .expect_status(200);
    Ok(appointment_id)
}

async fn post_rating(patient: &Account, appointment_id: Uuid, stars: u8) {
    let path = format!("/appointments/{appointment_id}/rating");
    patient
        .post(&path, json!({ "stars": stars }))
        .await
        .expect_status(201);
}
