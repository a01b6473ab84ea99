use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;

use super::TestApp;

impl TestApp {
    /// A verified cardiologist who charges Rs 2,000, or Rs 4,000 at home, and has no hours.
    pub async fn create_doctor(&self) -> Account {
        let doctor = self.create_account(Role::Doctor, UserStatus::Active).await;
        sqlx::query(
            "INSERT INTO doctor_profiles
                (user_id, specialty, licence_no, fee, home_visit_fee, offers_virtual,
                 offers_clinic, offers_home, city, clinic_address)
             VALUES (?, 'cardiology', '12345-P', 2000, 4000, TRUE, TRUE, TRUE, 'lahore',
                     '14 Main Boulevard, Gulberg')",
        )
        .bind(doctor.id)
        .execute(&self.state.pool)
        .await
        .unwrap();
        doctor
    }

    pub async fn create_pharmacist(&self) -> Account {
        let pharmacist = self
            .create_account(Role::Pharmacist, UserStatus::Active)
            .await;
        sqlx::query(
            "INSERT INTO pharmacy_profiles (user_id, pharmacy_name, licence_no, address)
             VALUES (?, 'Sehat Pharmacy', 'DSL-4471', '3 Link Road, Model Town')",
        )
        .bind(pharmacist.id)
        .execute(&self.state.pool)
        .await
        .unwrap();
        pharmacist
    }
}
