use anyhow::Result;
use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use serde::Deserialize;
use serde_json::{Value, json};

use super::Seeder;
use crate::accounts::Account;

const PROFESSIONALS: &str = include_str!("../../data/professionals.json");
const SPECIMEN_LICENCE: &[u8] = include_bytes!("../../data/licence-specimen.png");
const PENDING_DOCTOR_LICENCE: &[u8] = include_bytes!("../../data/licence-hamza-siddiqui.png");

#[derive(Deserialize)]
struct Professionals {
    doctors: Vec<SampleProfessional>,
    pharmacists: Vec<SampleProfessional>,
}

#[derive(Deserialize)]
struct SampleProfessional {
    name: String,
    licence: Value,
    profile: Value,
    #[serde(default)]
    hours: Vec<SampleHours>,
}

/// Weekdays, start time, end time, minutes per visit and mode.
#[derive(Deserialize)]
struct SampleHours(Vec<u8>, String, String, u16, String);

pub async fn seed_professionals(seeder: &mut Seeder) -> Result<()> {
    let Professionals {
        doctors,
        pharmacists,
    } = serde_json::from_str(PROFESSIONALS)?;
    seeder.set_clock_days_ago(120);
    for doctor in doctors {
        let account = add_verified_account(seeder, Role::Doctor, &doctor).await?;
        account
            .put("/me/doctor-profile", doctor.profile)
            .await
            .expect_status(200);
        account
            .put("/me/weekly-hours", build_hours_request(&doctor.hours))
            .await
            .expect_status(204);
    }
    for pharmacist in pharmacists {
        let account = add_verified_account(seeder, Role::Pharmacist, &pharmacist).await?;
        account
            .put("/me/pharmacy-profile", pharmacist.profile)
            .await
            .expect_status(200);
    }
    // These decisions are months old, so their notices would long have been read.
    sqlx::query("DELETE FROM notifications")
        .execute(&seeder.state.pool)
        .await?;

    seeder.fakes.clock.set_offset(-TimeDelta::hours(19));
    let licence = json!({ "licenceNo": "88412-S", "specialty": "dermatology" });
    submit_licence(
        &seeder.get_account("Hamza Siddiqui"),
        licence,
        PENDING_DOCTOR_LICENCE,
    )
    .await;
    Ok(())
}

async fn add_verified_account(
    seeder: &mut Seeder,
    role: Role,
    professional: &SampleProfessional,
) -> Result<Account> {
    let name = &professional.name;
    let account = match seeder
        .accounts
        .iter()
        .find(|account| account.details.name == *name)
    {
        Some(account) => account.clone(),
        None => {
            seeder
                .add_named_account(role, UserStatus::Pending, name)
                .await?
        }
    };
    submit_licence(&account, professional.licence.clone(), SPECIMEN_LICENCE).await;
    seeder
        .get_account("Ayesha Malik")
        .post(
            &format!("/verifications/{}/approve", account.id),
            json!({ "version": 1 }),
        )
        .await
        .expect_status(204);
    Ok(account)
}

async fn submit_licence(account: &Account, mut licence: Value, document: &[u8]) {
    let file_id = account
        .upload_file("Licence", document)
        .await
        .expect_created_id();
    licence["licenceFileId"] = json!(file_id);
    account
        .put("/me/verification", licence)
        .await
        .expect_status(200);
}

fn build_hours_request(hours: &[SampleHours]) -> Value {
    let mut items = Vec::new();
    for SampleHours(weekdays, start_time, end_time, duration_min, mode) in hours {
        items.extend(weekdays.iter().map(|weekday| {
            json!({
                "weekday": weekday,
                "startTime": start_time,
                "endTime": end_time,
                "durationMin": duration_min,
                "mode": mode,
            })
        }));
    }
    json!({ "items": items })
}
