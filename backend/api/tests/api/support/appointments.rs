use chrono::TimeDelta;
use nabz_api::ports::ChargeStatus;
use nabz_dev::{
    accounts::Account,
    client::{ApiClient, ApiResponse},
};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, parse_pakistan_time, patients::TestPatient};

/// Two days after the test clock's start.
pub const WEDNESDAY_SLOT: &str = "2027-03-03 10:00:00";

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TestBooking {
    pub id: Uuid,
    pub payment_id: Uuid,
}

impl TestBooking {
    /// Posts a transition that has no body, such as `cancel`.
    pub async fn post_transition(&self, client: &ApiClient, transition: &str) -> ApiResponse {
        client.post(&self.build_path(transition), json!({})).await
    }

    pub fn build_path(&self, transition: &str) -> String {
        format!("/appointments/{}/{transition}", self.id)
    }
}

/// An app with a patient and a doctor who has hours.
pub async fn start_booking_app() -> (TestApp, TestPatient, Account) {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let doctor = app.create_doctor_with_hours().await;
    (app, patient, doctor)
}

/// [`start_booking_app`] with the patient's unpaid hold on [`WEDNESDAY_SLOT`].
pub async fn start_app_with_hold() -> (TestApp, TestPatient, Account, TestBooking) {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = patient.hold_slot(&doctor, WEDNESDAY_SLOT).await;
    (app, patient, doctor, booking)
}

/// [`start_app_with_hold`] after the payment that confirms the appointment.
pub async fn start_app_with_appointment() -> (TestApp, TestPatient, Account, TestBooking) {
    let (app, patient, doctor, booking) = start_app_with_hold().await;
    app.send_callback(booking.payment_id, ChargeStatus::Paid)
        .await;
    (app, patient, doctor, booking)
}

impl TestPatient {
    /// Requests a virtual slot. `start` is `YYYY-MM-DD HH:MM:SS` in Pakistan.
    pub async fn request_slot(&self, doctor: &Account, start: &str) -> ApiResponse {
        self.post("/appointments", self.build_booking(doctor, start))
            .await
    }

    pub fn build_booking(&self, doctor: &Account, start: &str) -> Value {
        json!({
            "patientId": self.patient_id,
            "doctorId": doctor.id,
            "start": parse_pakistan_time(start),
            "mode": "virtual",
        })
    }

    pub async fn hold_slot(&self, doctor: &Account, start: &str) -> TestBooking {
        serde_json::from_value(self.request_slot(doctor, start).await.expect_status(201)).unwrap()
    }

    pub async fn is_slot_listed(&self, doctor: &Account, start: &str) -> bool {
        let date = &start[..10];
        let path = format!(
            "/doctors/{}/open-slots?fromDate={date}&toDate={date}",
            doctor.id
        );
        let page = self.get(&path).await.expect_status(200);
        let start = json!(parse_pakistan_time(start));
        page["items"]
            .as_array()
            .unwrap()
            .iter()
            .any(|slot| slot["start"] == start)
    }

    pub async fn get_appointment(&self, id: Uuid) -> Value {
        self.get(&format!("/appointments/{id}"))
            .await
            .expect_status(200)
    }

    pub async fn get_payment(&self, id: Uuid) -> Value {
        self.get(&format!("/payments/{id}"))
            .await
            .expect_status(200)
    }
}

impl TestApp {
    /// Books and pays a virtual slot. `start` is `YYYY-MM-DD HH:MM:SS` in Pakistan.
    pub async fn book_confirmed_appointment(
        &self,
        patient: &TestPatient,
        doctor: &Account,
        start: &str,
    ) -> TestBooking {
        let booking = patient.hold_slot(doctor, start).await;
        self.send_callback(booking.payment_id, ChargeStatus::Paid)
            .await;
        booking
    }

    pub async fn get_gateway_ref(&self, payment_id: Uuid) -> String {
        sqlx::query_scalar("SELECT gateway_ref FROM payments WHERE id = ?")
            .bind(payment_id)
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    pub async fn send_callback(&self, payment_id: Uuid, status: ChargeStatus) {
        let gateway_ref = self.get_gateway_ref(payment_id).await;
        let gateway = &self.fakes.payment_gateway;
        gateway
            .send_callback(&gateway_ref, status)
            .await
            .expect_status(200);
    }

    pub async fn count_notifications_of_kind(&self, kind: &str) -> i64 {
        self.count_rows(&format!("notifications WHERE kind = '{kind}'"))
            .await
    }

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
