use nabz_api::identity::{Role, UserStatus};
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};

use super::{PNG_CONTENT, TestApp};

impl TestApp {
    /// A verified cardiologist who charges Rs 2,000, or Rs 4,000 at home, and has no hours.
    pub async fn create_doctor(&self) -> Account {
        let doctor = self.create_account(Role::Doctor, UserStatus::Active).await;
        sqlx::query(
            "INSERT INTO doctor_profiles
                (user_id, account_name, account_status, specialty, licence_no, fee, home_visit_fee,
                 offers_virtual, offers_clinic, offers_home, city, clinic_address)
             SELECT id, name, status, 'cardiology', '12345-P', 2000, 4000, TRUE, TRUE, TRUE,
                    'lahore', '14 Main Boulevard, Gulberg'
             FROM users WHERE id = ?",
        )
        .bind(doctor.id)
        .execute(&self.state.pool)
        .await
        .unwrap();
        doctor
    }

    /// [`Self::create_doctor`], with virtual and clinic slots every day from 09:00 to 17:00.
    pub async fn create_doctor_with_hours(&self) -> Account {
        let doctor = self.create_doctor().await;
        let items: Vec<Value> = (0..7)
            .flat_map(|weekday| {
                ["virtual", "clinic"].map(|mode| build_hours(weekday, "09:00", "17:00", mode))
            })
            .collect();
        doctor
            .put("/me/weekly-hours", json!({ "items": items }))
            .await
            .expect_status(204);
        doctor
    }

    pub async fn create_pharmacist(&self) -> Account {
        let pharmacist = self
            .create_account(Role::Pharmacist, UserStatus::Active)
            .await;
        sqlx::query(
            "INSERT INTO pharmacy_profiles
                (user_id, pharmacy_name, licence_no, address, offers_delivery, search_text)
             VALUES (?, 'Sehat Pharmacy', 'DSL-4471', '3 Link Road, Model Town', TRUE,
                     'sehat pharmacy 3 link road model town')",
        )
        .bind(pharmacist.id)
        .execute(&self.state.pool)
        .await
        .unwrap();
        pharmacist
    }

    pub async fn approve_first_submission(&self, professional: &Account) {
        let path = format!("/verifications/{}/approve", professional.id);
        let admin = self.create_admin().await;
        admin
            .post(&path, json!({ "version": 1 }))
            .await
            .expect_status(204);
    }

    /// Changes only the column, without the effects of a decision or a suspension.
    pub async fn overwrite_user_status(&self, account: &Account, status: &str) {
        sqlx::query("UPDATE users SET status = ? WHERE id = ?")
            .bind(status)
            .bind(account.id)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }
}

/// Uploads a document and submits it with the other fields of `licence`.
pub async fn submit_licence(account: &Account, mut licence: Value) -> ApiResponse {
    let upload = account.upload_file("Licence", PNG_CONTENT).await;
    licence["licenceFileId"] = json!(upload.expect_created_id());
    account.put("/me/verification", licence).await
}

/// Weekly hours with 30-minute slots.
pub fn build_hours(weekday: u8, start_time: &str, end_time: &str, mode: &str) -> Value {
    json!({
        "weekday": weekday,
        "startTime": start_time,
        "endTime": end_time,
        "durationMin": 30,
        "mode": mode,
    })
}
