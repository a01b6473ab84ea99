use chrono::TimeDelta;
use nabz_dev::accounts::Account;
use uuid::Uuid;

use super::{TestApp, patients::TestPatient};

impl TestApp {
    /// Inserts a 30-minute virtual appointment that starts in one hour, without a payment.
    pub async fn insert_appointment(
        &self,
        patient: &TestPatient,
        doctor: &Account,
        status: &str,
    ) -> Uuid {
        let appointment_id = Uuid::now_v7();
        let start = self.state.now() + TimeDelta::hours(1);
        sqlx::query(
            "INSERT INTO appointments
                (id, user_id, patient_id, doctor_id, start_at, end_at, mode, status, created_at)
             VALUES (?, ?, ?, ?, ?, ?, 'virtual', ?, ?)",
        )
        .bind(appointment_id)
        .bind(patient.id)
        .bind(patient.patient_id)
        .bind(doctor.id)
        .bind(start)
        .bind(start + TimeDelta::minutes(30))
        .bind(status)
        .bind(self.state.now())
        .execute(&self.state.pool)
        .await
        .unwrap();
        appointment_id
    }
}
