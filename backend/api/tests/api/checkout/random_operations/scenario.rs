use chrono::TimeDelta;
use futures_util::future::join_all;
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::json;
use uuid::Uuid;

use super::generator::{DOCTOR_COUNT, Operation, PATIENT_COUNT, PatientRequest, PaymentAttempt};
use crate::support::{
    TestApp, appointments::TestBooking, parse_pakistan_time, patients::TestPatient,
    subscriptions::build_plan,
};

pub struct Scenario {
    pub app: TestApp,
    doctors: Vec<Account>,
    patients: Vec<TestPatient>,
    plan_id: Uuid,
}

impl Scenario {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        Self {
            doctors: join_all((0..DOCTOR_COUNT).map(|_| app.create_doctor_with_hours())).await,
            patients: join_all((0..PATIENT_COUNT).map(|_| app.create_patient())).await,
            plan_id: app.create_plan(build_plan()).await,
            app,
        }
    }

    /// Returns the payment attempt that the operation created.
    pub async fn run_operation(&self, operation: Operation) -> Option<PaymentAttempt> {
        match operation {
            Operation::SendRequest(patient_index, request) => {
                let response = self.send_request(patient_index, request).await;
                assert!(response.status < 500, "{response:?}");
                return (response.status == 201)
                    .then(|| parse_attempt(patient_index, request, response));
            }
            Operation::CancelAsDoctor(booking) => self.cancel_as_each_doctor(booking).await,
            Operation::SendCallback(payment_id, status) => {
                self.app.send_callback(payment_id, status).await;
            }
            Operation::AdvanceTime => self.app.advance_time(TimeDelta::minutes(11)),
            Operation::RunBackgroundWork => self.run_background_work().await,
        }
        None
    }

    pub async fn run_background_work(&self) {
        self.app.run_scheduled_task("expire_appointments").await;
        self.app.run_scheduled_task("expire_payments").await;
        self.app.run_due_jobs().await;
    }

    async fn send_request(&self, patient_index: usize, request: PatientRequest) -> ApiResponse {
        let patient = &self.patients[patient_index];
        match request {
            PatientRequest::Book {
                doctor_index,
                start,
            } => {
                let doctor = &self.doctors[doctor_index];
                patient.request_slot(doctor, start).await
            }
            PatientRequest::PurchasePlan => {
                let path = format!("/plans/{}/purchases", self.plan_id);
                patient.post(&path, json!({})).await
            }
            PatientRequest::RetryPayment(booking) => {
                booking.post_transition(patient, "payments").await
            }
            PatientRequest::Cancel(booking) => booking.post_transition(patient, "cancel").await,
            PatientRequest::Reschedule(booking, start) => {
                let body = json!({ "start": parse_pakistan_time(start) });
                patient.post(&booking.build_path("reschedule"), body).await
            }
        }
    }

    /// The server refuses every doctor but the appointment's.
    async fn cancel_as_each_doctor(&self, booking: TestBooking) {
        for doctor in &self.doctors {
            let response = booking.post_transition(doctor, "cancel").await;
            assert!(response.status < 500, "{response:?}");
        }
    }
}

fn parse_attempt(
    patient_index: usize,
    request: PatientRequest,
    response: ApiResponse,
) -> PaymentAttempt {
    let (payment_id, appointment_id) = match request {
        PatientRequest::PurchasePlan => (response.expect_created_id(), None),
        PatientRequest::RetryPayment(booking) => (response.expect_created_id(), Some(booking.id)),
        _ => {
            let booking: TestBooking = serde_json::from_value(response.body).unwrap();
            (booking.payment_id, Some(booking.id))
        }
    };
    PaymentAttempt {
        patient_index,
        payment_id,
        appointment_id,
    }
}
