mod acceptance;
mod requests;

use nabz_api::ports::ChargeStatus;
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestApp, appointments::start_booking_app, parse_pakistan_time, patients::TestPatient,
    subscriptions::build_plan,
};

const WEDNESDAY_WINDOW: [&str; 2] = ["2027-03-03 09:00:00", "2027-03-03 12:00:00"];
const MONDAY_WINDOW: [&str; 2] = ["2027-03-01 09:00:00", "2027-03-01 12:00:00"];
const VISIT_START: &str = "2027-03-03 10:00:00";

async fn post_request(patient: &TestPatient, doctor: &Account, window: [&str; 2]) -> ApiResponse {
    let request = json!({
        "patientId": patient.patient_id,
        "doctorId": doctor.id,
        "address": "42 Model Town",
        "reason": "Swollen ankles",
        "windowStart": parse_pakistan_time(window[0]),
        "windowEnd": parse_pakistan_time(window[1]),
    });
    patient.post("/home-visits", request).await
}

/// A subscriber's unanswered request.
struct HomeRequest {
    app: TestApp,
    patient: TestPatient,
    doctor: Account,
    id: Uuid,
}

impl HomeRequest {
    async fn create(window: [&str; 2]) -> Self {
        let (app, patient, doctor) = start_booking_app().await;
        app.buy_plan(&patient, app.create_plan(build_plan()).await)
            .await;
        let id = post_request(&patient, &doctor, window)
            .await
            .expect_created_id();
        Self {
            app,
            patient,
            doctor,
            id,
        }
    }

    async fn accept_at(&self, start: &str) -> ApiResponse {
        let request = json!({ "start": parse_pakistan_time(start), "durationMin": 90 });
        self.doctor
            .post(&format!("/home-visits/{}/accept", self.id), request)
            .await
    }

    async fn settle_payment(&self, status: ChargeStatus) {
        let path = format!("/appointments/{}/payments", self.id);
        let payment_id = self
            .patient
            .post(&path, json!({}))
            .await
            .expect_created_id();
        self.app.send_callback(payment_id, status).await;
    }

    async fn get_field(&self, name: &str) -> Value {
        self.patient.get_appointment(self.id).await[name].take()
    }
}
