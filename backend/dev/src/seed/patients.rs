use anyhow::Result;
use nabz_api::identity::{Role, UserStatus};
use serde_json::json;

use super::Seeder;

/// Account holder, patient, age in days, sex and blood group.
const LOGIN_PATIENTS: [(&str, &str, i64, &str, &str); 4] = [
    ("Sana Tariq", "Sana Tariq", 15_120, "female", "B+"),
    ("Sana Tariq", "Zoya Tariq", 560, "female", "B+"),
    ("Sana Tariq", "Abdul Ghani", 26_050, "male", "O+"),
    ("Bilal Ahmed", "Bilal Ahmed", 11_400, "male", "A+"),
];

/// Name, age in days and sex.
const OTHER_PATIENTS: [(&str, i64, &str); 8] = [
    ("Farah Naz", 19_300, "female"),
    ("Kamran Javed", 21_050, "male"),
    ("Hira Aslam", 10_250, "female"),
    ("Yousuf Memon", 23_600, "male"),
    ("Rabia Noor", 13_700, "female"),
    ("Tahir Abbas", 17_650, "male"),
    ("Saima Gul", 16_200, "female"),
    ("Danish Raza", 9_400, "male"),
];

pub async fn seed_patients(seeder: &mut Seeder) -> Result<()> {
    seeder.set_clock_days_ago(120);
    for (holder_name, name, age_days, sex, blood_group) in LOGIN_PATIENTS {
        let dob = seeder.get_date_days_ago(age_days);
        let patient = json!({ "name": name, "dob": dob, "sex": sex, "bloodGroup": blood_group });
        seeder
            .get_account(holder_name)
            .post("/patients", patient)
            .await
            .expect_status(201);
    }
    for (name, age_days, sex) in OTHER_PATIENTS {
        let account = seeder
            .add_named_account(Role::Patient, UserStatus::Active, name)
            .await?;
        let dob = seeder.get_date_days_ago(age_days);
        account
            .post("/patients", json!({ "name": name, "dob": dob, "sex": sex }))
            .await
            .expect_status(201);
    }
    seed_clinic_patient(seeder).await;
    Ok(())
}

/// A patient that a doctor created and no account has claimed.
async fn seed_clinic_patient(seeder: &Seeder) {
    seeder.set_clock_days_ago(3);
    let patient = json!({
        "name": "Ghulam Rasool",
        "dob": seeder.get_date_days_ago(24_300),
        "sex": "male",
        "bloodGroup": "A+",
        "allergies": [{ "substance": "Aspirin", "reaction": "Wheezing", "severity": "severe" }],
        "vitals": [{
            "type": "bp",
            "value": 152,
            "diastolic": 94,
            "unit": "mmHg",
            "takenAt": seeder.state.now(),
        }],
    });
    seeder
        .get_account("Mehwish Anwar")
        .post("/patients", patient)
        .await
        .expect_status(201);
}
