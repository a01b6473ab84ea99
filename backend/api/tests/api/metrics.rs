use std::time::Duration;

use axum::http::StatusCode;
use chrono::TimeDelta;
use nabz_api::{AppState, modules::metrics::flush_request_metrics};
use nabz_dev::{DevServer, DevServerOptions, accounts::Account};
use serde_json::Value;

use crate::support::{TestApp, appointments::start_booking_app};

async fn get_metrics(admin: &Account) -> Value {
    admin
        .get("/platform-metrics?dayCount=2")
        .await
        .expect_status(200)
}

fn record_responses(state: &AppState, count: u32, status: StatusCode, latency_ms: u64) {
    for _ in 0..count {
        state
            .request_stats
            .record_response(status, Duration::from_millis(latency_ms));
    }
}

async fn start_second_instance(app: &TestApp) -> AppState {
    let server = DevServer::new(DevServerOptions {
        pool: app.state.pool.clone(),
        public_url: app.state.config.public_url.clone(),
        file_directory: app.file_directory.clone(),
        accounts_per_ip: 1,
        turn: None,
    })
    .await
    .unwrap();
    server.fakes.clock.freeze_at(app.state.now());
    server.state
}

#[tokio::test]
async fn days_follow_pakistan_time() {
    let app = TestApp::start().await;
    app.set_time("2027-03-01 23:59:59");
    let admin = app.create_admin().await;
    app.set_time("2027-03-02 00:00:00");
    app.create_patient().await;
    app.create_patient().await;

    let metrics = get_metrics(&admin).await;

    assert_eq!(metrics["userCount"], 3);
    assert_eq!(metrics["days"][0]["date"], "2027-03-01");
    assert_eq!(metrics["days"][0]["newUserCount"], 1);
    assert_eq!(metrics["days"][1]["newUserCount"], 2);
}

#[tokio::test]
async fn unpaid_hold_counts_as_neither_appointment_nor_payment() {
    let (app, patient, doctor) = start_booking_app().await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-03 10:00:00")
        .await;
    patient.hold_slot(&doctor, "2027-03-03 11:00:00").await;

    let metrics = get_metrics(&app.create_admin().await).await;

    assert_eq!(metrics["totals"]["appointmentCount"], 1);
    assert_eq!(metrics["totals"]["paymentTotalPkr"], 2000);
}

#[tokio::test]
async fn day_that_was_read_before_its_end_is_counted_again() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    get_metrics(&admin).await;
    app.create_patient().await;

    app.advance_time(TimeDelta::days(1));

    assert_eq!(get_metrics(&admin).await["days"][0]["newUserCount"], 2);
}

#[tokio::test]
async fn hourly_rebuild_removes_a_refund_from_its_earlier_day() {
    let (app, patient, doctor) = start_booking_app().await;
    let admin = app.create_admin().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-09 10:00:00")
        .await;
    app.advance_time(TimeDelta::days(1));
    get_metrics(&admin).await;
    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);

    app.run_scheduled_task("rebuild_activity_metrics").await;

    assert_eq!(get_metrics(&admin).await["totals"]["paymentTotalPkr"], 0);
}

#[tokio::test]
async fn request_counts_add_up_across_instances_and_outlive_them() {
    let app = TestApp::start().await;
    let second_instance = start_second_instance(&app).await;
    record_responses(&app.state, 90, StatusCode::OK, 4);
    record_responses(&second_instance, 4, StatusCode::NOT_FOUND, 4);
    record_responses(&second_instance, 6, StatusCode::SERVICE_UNAVAILABLE, 200);

    flush_request_metrics(second_instance).await.unwrap();
    app.run_scheduled_task("flush_request_metrics").await;
    app.run_scheduled_task("flush_request_metrics").await;

    let totals = &get_metrics(&app.create_admin().await).await["totals"];
    assert_eq!(totals["requestCount"], 100);
    assert_eq!(totals["errorCount"], 6);
}

#[tokio::test]
async fn latency_percentiles_are_bucket_bounds() {
    let app = TestApp::start().await;
    record_responses(&app.state, 94, StatusCode::OK, 4);
    record_responses(&app.state, 6, StatusCode::OK, 200);

    app.run_scheduled_task("flush_request_metrics").await;

    let totals = &get_metrics(&app.create_admin().await).await["totals"];
    assert_eq!(totals["p50LatencyMs"], 5);
    assert_eq!(totals["p95LatencyMs"], 250);
}

#[tokio::test]
async fn period_outside_1_to_90_days_is_rejected() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    for day_count in [0, 91] {
        let response = admin
            .get(&format!("/platform-metrics?dayCount={day_count}"))
            .await;

        response.expect_field_error("dayCount", "invalid");
    }
}
