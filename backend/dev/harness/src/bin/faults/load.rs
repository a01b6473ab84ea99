use std::{
    collections::{BTreeMap, BTreeSet},
    sync::{
        Arc, Mutex, MutexGuard,
        atomic::{AtomicBool, Ordering},
    },
    time::Duration,
};

use anyhow::Result;
use nabz_harness::{
    accounts::{Patient, build_booking, get_checkout_path, get_text},
    deployment::Instance,
    jazzcash_mock::JazzCashMock,
};
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use reqwest::{
    Method, StatusCode,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::retrying_client::{Reply, RetryingClient};

const THINK_TIME: Duration = Duration::from_millis(100);
/// Few enough that patients race for the same slots.
const SLOT_COUNT: i32 = 100;

/// Every write that the server acknowledged.
#[derive(Default)]
pub struct Ledger {
    pub vital_ids: BTreeSet<Uuid>,
    pub uploads: Vec<Upload>,
    pub status_by_appointment_id: BTreeMap<Uuid, &'static str>,
    pub active_patient_indexes: BTreeSet<usize>,
}

pub struct Upload {
    pub patient_index: usize,
    pub file_id: String,
    pub content: String,
}

pub struct Load {
    pub patients: Vec<Patient>,
    pub doctor_ids: Vec<Uuid>,
    pub client: RetryingClient,
    pub is_stopping: AtomicBool,
    jazzcash: Arc<JazzCashMock>,
    ledger: Mutex<Ledger>,
}

impl Load {
    pub fn new(instances: &[Instance], jazzcash: Arc<JazzCashMock>) -> Self {
        Self {
            patients: Vec::new(),
            doctor_ids: Vec::new(),
            client: RetryingClient::new(instances),
            is_stopping: AtomicBool::new(false),
            jazzcash,
            ledger: Mutex::default(),
        }
    }

    pub fn lock_ledger(&self) -> MutexGuard<'_, Ledger> {
        self.ledger.lock().unwrap()
    }

    pub async fn run_patient(self: Arc<Self>, patient_index: usize) -> Result<()> {
        let patient = &self.patients[patient_index];
        let mut random = StdRng::seed_from_u64(patient_index as u64);
        while !self.is_stopping.load(Ordering::Relaxed) {
            match random.random_range(0..100) {
                0..4 => self.upload_file(patient_index).await?,
                4..20 => self.book_appointment(patient, &mut random).await?,
                20..30 => self.add_vital(patient).await?,
                _ => drop(self.get(patient, "/appointments").await?.parse_success()?),
            }
            self.lock_ledger()
                .active_patient_indexes
                .insert(patient_index);
            tokio::time::sleep(THINK_TIME).await;
        }
        Ok(())
    }

    pub async fn get(&self, patient: &Patient, path: &str) -> Result<Reply> {
        self.client
            .send_request(patient, |client| client.build_request(Method::GET, path))
            .await
    }

    async fn post(&self, patient: &Patient, path: &str, body: Value) -> Result<Reply> {
        self.client
            .send_request(patient, |client| {
                client.build_request(Method::POST, path).json(&body)
            })
            .await
    }

    async fn add_vital(&self, patient: &Patient) -> Result<()> {
        let path = format!("/patients/{}/vitals", patient.patient_id);
        let vital =
            json!({ "type": "hr", "value": 72, "unit": "bpm", "takenAt": chrono::Utc::now() });
        let created = self.post(patient, &path, vital).await?.parse_success()?;
        self.lock_ledger()
            .vital_ids
            .insert(get_text(&created, "id").parse()?);
        Ok(())
    }

    async fn upload_file(&self, patient_index: usize) -> Result<()> {
        let content = format!("%PDF-1.4 {}", Uuid::now_v7());
        let reply = self
            .client
            .send_request(&self.patients[patient_index], |client| {
                let form =
                    Form::new().part("file", Part::text(content.clone()).file_name("upload"));
                client.build_request(Method::POST, "/files").multipart(form)
            });
        let file_id = get_text(&reply.await?.parse_success()?, "id").to_owned();
        self.lock_ledger().uploads.push(Upload {
            patient_index,
            file_id,
            content,
        });
        Ok(())
    }

    /// Books and pays, and usually cancels for a refund, which frees the slot again.
    async fn book_appointment(&self, patient: &Patient, random: &mut StdRng) -> Result<()> {
        let booking = build_booking(
            patient,
            *self.doctor_ids.choose(random).unwrap(),
            random.random_range(0..SLOT_COUNT),
        );
        let reply = self.post(patient, "/appointments", booking).await?;
        if reply.status == StatusCode::CONFLICT {
            return Ok(());
        }
        let appointment = reply.parse_success()?;
        let appointment_id: Uuid = get_text(&appointment, "id").parse()?;
        let payment_path = format!("/payments/{}", get_text(&appointment, "paymentId"));
        let payment = self.get(patient, &payment_path).await?.parse_success()?;
        let checkout_page = self.get(patient, &get_checkout_path(&payment)).await?.text;
        let ipn = self.jazzcash.pay_checkout(&checkout_page)?.build_ipn("121");
        self.post(patient, "/gateway/callback", ipn)
            .await?
            .parse_success()?;

        let mut status = "confirmed";
        if random.random_bool(0.8) {
            let cancel_path = format!("/appointments/{appointment_id}/cancel");
            // A repeated cancellation is refused, so the final check verifies the status instead.
            self.post(patient, &cancel_path, json!({})).await?;
            status = "cancelled";
        }
        self.lock_ledger()
            .status_by_appointment_id
            .insert(appointment_id, status);
        Ok(())
    }
}
