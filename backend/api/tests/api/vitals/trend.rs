use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::Value;
use sqlx::QueryBuilder;
use uuid::Uuid;

use super::{TAKEN_AT, build_blood_pressure, build_vital, collect_numbers, create_vital};
use crate::support::{TestApp, parse_pakistan_time, patients::TestPatient};

const READINGS_PER_DAY: i64 = 20;

/// Inserts readings of 120/80 on the days up to 27 February. They are equal, so one a day is marked.
async fn insert_blood_pressures(app: &TestApp, patient: &TestPatient, count: i64) {
    let last_taken_at = parse_pakistan_time("2027-02-27 22:00:00");
    let mut query = QueryBuilder::new(
        "INSERT INTO vitals
            (id, patient_id, author_id, type, taken_at, is_daily_extreme, ciphertext, created_at) ",
    );
    query.push_values(0..count, |mut row, index| {
        let id = Uuid::now_v7();
        let (day_index, hour_index) = (index / READINGS_PER_DAY, index % READINGS_PER_DAY);
        let taken_at = last_taken_at - TimeDelta::days(day_index) - TimeDelta::hours(hour_index);
        let vital = build_blood_pressure(120.0, 80.0, &taken_at.to_rfc3339());
        let ciphertext = app.state.config.keyring.encrypt_json("vitals", id, &vital);
        row.push_bind(id)
            .push_bind(patient.patient_id)
            .push_bind(patient.id)
            .push_bind("bp")
            .push_bind(taken_at)
            .push_bind(hour_index == 0)
            .push_bind(ciphertext.unwrap())
            .push_bind(taken_at);
    });
    query.build().execute(&app.state.pool).await.unwrap();
}

async fn get_trend(patient: &TestPatient, period: &str) -> Value {
    let path = patient.build_path(&format!("vitals/trend?type=bp&period={period}"));
    patient.get(&path).await.expect_status(200)
}

#[tokio::test]
async fn short_trend_has_every_reading_of_the_period_in_time_order() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for (systolic, taken_at) in [
        (130.0, "2027-02-28T09:00:00Z"),
        (110.0, "2027-02-28T05:00:00Z"),
        (120.0, "2027-02-28T07:00:00Z"),
        (150.0, "2027-02-10T07:00:00Z"),
    ] {
        create_vital(&patient, build_blood_pressure(systolic, 80.0, taken_at)).await;
    }

    let trend = get_trend(&patient, "week").await;

    assert_eq!(
        collect_numbers(&trend["points"], "value"),
        [110.0, 120.0, 130.0]
    );
}

#[tokio::test]
async fn trend_of_5000_vitals_is_small_and_keeps_dangerous_extremes() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    insert_blood_pressures(&app, &patient, 5000).await;
    for (systolic, diastolic) in [(210.0, 90.0), (70.0, 50.0), (170.0, 125.0)] {
        create_vital(
            &patient,
            build_blood_pressure(systolic, diastolic, "2026-10-05T07:30:00Z"),
        )
        .await;
    }

    let trend = get_trend(&patient, "year").await;

    let systolic_values = collect_numbers(&trend["points"], "value");
    assert_eq!(trend["isDownsampled"], true);
    assert!(systolic_values.len() <= 120);
    assert!(systolic_values.contains(&210.0) && systolic_values.contains(&70.0));
    assert!(collect_numbers(&trend["points"], "diastolic").contains(&125.0));
}

/// Creates systolic readings of 220, 190 and 100 on one day, and returns the path of the first.
async fn arrange_two_high_readings(app: &TestApp, patient: &TestPatient) -> String {
    insert_blood_pressures(app, patient, 200).await;
    let path = create_vital(patient, build_blood_pressure(220.0, 110.0, TAKEN_AT)).await;
    create_vital(patient, build_blood_pressure(190.0, 100.0, TAKEN_AT)).await;
    create_vital(patient, build_blood_pressure(100.0, 70.0, TAKEN_AT)).await;
    path
}

#[tokio::test]
async fn deleting_the_highest_reading_charts_the_next_highest() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = arrange_two_high_readings(&app, &patient).await;

    patient.delete(&path).await.expect_status(204);

    let trend = get_trend(&patient, "year").await;
    assert!(collect_numbers(&trend["points"], "value").contains(&190.0));
}

#[tokio::test]
async fn moving_the_highest_reading_to_another_day_charts_both_days() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = arrange_two_high_readings(&app, &patient).await;

    let moved = build_blood_pressure(220.0, 110.0, "2026-12-01T05:00:00Z");
    patient.patch(&path, moved).await.expect_status(200);

    let values = collect_numbers(&get_trend(&patient, "year").await["points"], "value");
    assert!(values.contains(&190.0) && values.contains(&220.0));
}

#[tokio::test]
async fn daily_extremes_compare_readings_across_units() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let middle_taken_at = "2027-02-28T06:00:00Z";
    let vitals = [
        build_vital("glucose", 50.0, "mg/dL", TAKEN_AT),
        build_vital("glucose", 126.0, "mg/dL", middle_taken_at),
        build_vital("glucose", 20.0, "mmol/L", TAKEN_AT),
    ];

    join_all(vitals.map(|vital| create_vital(&patient, vital))).await;

    let outer_extremes = "vitals WHERE is_daily_extreme AND taken_at = '2027-02-28 05:00:00'";
    assert_eq!(app.count_rows(outer_extremes).await, 2);
    assert_eq!(app.count_rows("vitals WHERE is_daily_extreme").await, 2);
}
