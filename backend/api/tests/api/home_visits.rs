use nabz_api::ports::ChargeStatus::{self, Failed, Paid};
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

#[tokio::test]
async fn request_needs_a_plan_that_includes_home_visits() {
    let (app, patient, doctor) = start_booking_app().await;
    let mut plan = build_plan();
    plan["includesHomeVisit"] = json!(false);
    app.buy_plan(&patient, app.create_plan(plan).await).await;

    let response = post_request(&patient, &doctor, WEDNESDAY_WINDOW).await;

    response.expect_problem(403, "subscription_required");
}

#[tokio::test]
async fn invalid_window_names_its_field() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    for (window, field, code) in [
        (
            ["2027-03-03 12:00:00", "2027-03-03 09:00:00"],
            "windowEnd",
            "invalid",
        ),
        (
            ["2027-03-01 07:00:00", "2027-03-01 09:15:00"],
            "windowEnd",
            "too_soon",
        ),
        (
            ["2027-04-03 09:00:00", "2027-04-03 12:00:00"],
            "windowStart",
            "too_far_ahead",
        ),
    ] {
        let response = post_request(&request.patient, &request.doctor, window).await;
        response.expect_field_error(field, code);
    }
}

#[tokio::test]
async fn fourth_unanswered_request_is_refused() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    let post_another = || post_request(&request.patient, &request.doctor, WEDNESDAY_WINDOW);
    post_another().await.expect_status(201);
    post_another().await.expect_status(201);

    post_another()
        .await
        .expect_problem(409, "too_many_home_requests");
}

#[tokio::test]
async fn unanswered_request_occupies_no_slot() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    request
        .patient
        .request_slot(&request.doctor, VISIT_START)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn accepted_visit_is_confirmed_by_paying_the_home_visit_fee() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);

    request.settle_payment(Paid).await;

    assert_eq!(request.get_field("status").await, "confirmed");
    assert_eq!(
        request
            .app
            .count_rows("payments WHERE amount_pkr = 4000")
            .await,
        1
    );
}

#[tokio::test]
async fn visit_in_progress_hides_the_slots_until_its_end() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);
    request.settle_payment(Paid).await;

    request.app.set_time("2027-03-03 10:10:00");

    assert!(
        !request
            .patient
            .is_slot_listed(&request.doctor, "2027-03-03 11:00:00")
            .await
    );
    assert!(
        request
            .patient
            .is_slot_listed(&request.doctor, "2027-03-03 11:30:00")
            .await
    );
}

#[tokio::test]
async fn acceptance_that_overlaps_a_hold_is_refused() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request
        .patient
        .hold_slot(&request.doctor, "2027-03-03 11:00:00")
        .await;

    request
        .accept_at(VISIT_START)
        .await
        .expect_problem(409, "slot_taken");
}

#[tokio::test]
async fn acceptance_at_the_end_of_the_window_is_refused() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    request
        .accept_at("2027-03-03 12:00:00")
        .await
        .expect_field_error("start", "outside_window");
}

#[tokio::test]
async fn patient_has_two_hours_to_pay() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    request.accept_at(VISIT_START).await.expect_status(200);

    assert_eq!(
        request.get_field("holdExpiresAt").await,
        "2027-03-01T06:00:00Z"
    );
}

#[tokio::test]
async fn time_to_pay_ends_at_the_start_of_the_visit() {
    let request = HomeRequest::create(MONDAY_WINDOW).await;

    request
        .accept_at("2027-03-01 10:00:00")
        .await
        .expect_status(200);

    assert_eq!(
        request.get_field("holdExpiresAt").await,
        "2027-03-01T05:00:00Z"
    );
}

#[tokio::test]
async fn accepted_visit_survives_a_failed_payment_and_a_new_booking() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);

    request.settle_payment(Failed).await;
    request
        .patient
        .hold_slot(&request.doctor, "2027-03-04 10:00:00")
        .await;

    assert_eq!(request.get_field("status").await, "requested");
}

#[tokio::test]
async fn request_expires_after_24_hours_without_a_job() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    request.app.set_time("2027-03-02 09:00:00");

    assert_eq!(
        request.get_field("cancellationReason").await,
        "request_expired"
    );
    request
        .accept_at(VISIT_START)
        .await
        .expect_problem(409, "appointment_changed");
}

#[tokio::test]
async fn request_expires_with_its_window_and_each_participant_is_told_once() {
    let request = HomeRequest::create(MONDAY_WINDOW).await;
    request.app.set_time("2027-03-01 12:00:00");

    request.app.run_scheduled_task("expire_appointments").await;
    request.app.run_scheduled_task("expire_appointments").await;

    assert_eq!(
        request
            .app
            .count_notifications_of_kind("home_visit_expired")
            .await,
        2
    );
}

#[tokio::test]
async fn doctor_who_declines_no_longer_sees_the_address() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    let path = format!("/home-visits/{}/decline", request.id);
    let appointment = request
        .doctor
        .post(&path, json!({}))
        .await
        .expect_status(200);

    assert_eq!(appointment["cancellationReason"], "request_declined");
    assert_eq!(appointment["address"], Value::Null);
}
