//! Users and bookings, created only through the binary's subcommands and public routes.

use std::ops::Deref;

use anyhow::Result;
use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use nabz_dev::client::ApiClient;
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use crate::deployment::{Deployment, Instance};

pub const PASSWORD: &str = "harness password";
pub const PDF_CONTENT: &[u8] = b"%PDF-1.4 harness document";

#[derive(Clone)]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub client: ApiClient,
}

#[derive(Clone)]
pub struct Patient {
    pub user: User,
    pub patient_id: Uuid,
}

impl Deref for User {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Deref for Patient {
    type Target = User;

    fn deref(&self) -> &User {
        &self.user
    }
}

pub fn get_text<'a>(value: &'a Value, field: &str) -> &'a str {
    value[field]
        .as_str()
        .unwrap_or_else(|| panic!("{value} has no string {field}"))
}

fn build_user(instance: &Instance, session: &Value) -> User {
    User {
        id: get_text(&session["user"], "id").parse().unwrap(),
        email: get_text(&session["user"], "email").to_owned(),
        client: instance.client.with_token(get_text(session, "token")),
    }
}

pub async fn create_admin(deployment: &Deployment, instance: &Instance) -> Result<User> {
    let email = "admin@example.com";
    deployment.run_command(
        &[
            "create-admin",
            "--name",
            "First Admin",
            "--email",
            email,
            "--phone",
            "03001234567",
        ],
        PASSWORD,
    )?;
    let response = instance
        .client
        .post(
            "/auth/login",
            json!({ "email": email, "password": PASSWORD }),
        )
        .await;
    Ok(build_user(instance, &response.expect_status(200)))
}

pub async fn sign_up(instance: &Instance, role: &str) -> User {
    let email = format!("{}@example.com", Uuid::now_v7().simple());
    let account = json!({ "role": role, "name": "Sara Khan", "email": email, "phone": "03001234567", "password": PASSWORD });
    build_user(
        instance,
        &instance
            .client
            .post("/auth/signup", account)
            .await
            .expect_status(201),
    )
}

pub async fn create_patient(instance: &Instance) -> Patient {
    let user = sign_up(instance, "patient").await;
    let demographics = json!({ "name": "Sara Khan", "dob": "1990-04-12", "sex": "female" });
    let patient_id = user
        .post("/patients", demographics)
        .await
        .expect_created_id();
    Patient { user, patient_id }
}

/// A verified doctor with 30-minute video slots around the clock, at Rs 2,000.
pub async fn create_doctor(instance: &Instance, admin: &User) -> User {
    let doctor = sign_up(instance, "doctor").await;
    let licence = json!({
        "licenceNo": format!("{}-P", rand::random_range(100_000..1_000_000)),
        "licenceFileId": doctor.upload_file("Licence", PDF_CONTENT).await.expect_created_id(),
        "specialty": "cardiology",
    });
    doctor
        .put("/me/verification", licence)
        .await
        .expect_status(200);
    let approval_path = format!("/verifications/{}/approve", doctor.id);
    admin
        .post(&approval_path, json!({ "version": 1 }))
        .await
        .expect_status(204);

    let profile = json!({ "fee": 2000, "modes": ["virtual"], "gender": "female", "city": "lahore", "languages": ["urdu"], "experienceYears": 8 });
    doctor
        .put("/me/doctor-profile", profile)
        .await
        .expect_status(200);
    let hours: Vec<Value> = (0..7)
        .map(|weekday| json!({ "weekday": weekday, "startTime": "00:00", "endTime": "24:00", "durationMin": 30, "mode": "virtual" }))
        .collect();
    doctor
        .put("/me/weekly-hours", json!({ "items": hours }))
        .await
        .expect_status(204);
    doctor
}

/// Slots are counted from three days ahead, where a cancellation still refunds.
pub fn build_booking(patient: &Patient, doctor_id: Uuid, slot_index: i32) -> Value {
    let today: DateTime<Utc> = Utc::now().duration_trunc(TimeDelta::days(1)).unwrap();
    let start = today + TimeDelta::days(3) + TimeDelta::minutes(30) * slot_index;
    json!({ "patientId": patient.patient_id, "doctorId": doctor_id, "start": start, "mode": "virtual" })
}

pub fn get_checkout_path(payment: &Value) -> String {
    Url::parse(get_text(payment, "checkoutUrl"))
        .unwrap()
        .path()
        .to_owned()
}
