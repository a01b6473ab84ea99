use serde_json::{Value, json};

use super::{HomeRequest, MONDAY_WINDOW, VISIT_START, WEDNESDAY_WINDOW, post_request};
use crate::support::{appointments::start_booking_app, subscriptions::build_plan};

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
async fn repeated_expiry_task_sends_only_two_notifications() {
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

#[tokio::test]
async fn request_shows_the_doctor_an_age_and_no_birth_date() {
    let request = HomeRequest::create(MONDAY_WINDOW).await;

    let path = format!("/appointments/{}", request.id);
    let appointment = request.doctor.get(&path).await.expect_status(200);

    let expected = json!({ "name": "Sana Tariq", "ageMonths": 560, "sex": "female" });
    assert_eq!(appointment["patient"], expected);
}
