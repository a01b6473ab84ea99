use serde_json::json;

use super::{TAKEN_AT, build_blood_pressure, build_vital, collect_numbers, create_vital};
use crate::support::TestApp;

#[tokio::test]
async fn vital_reads_back_in_the_unit_entered() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for (vital_type, value, unit) in [("height", 163.0, "cm"), ("temp", 100.4, "F")] {
        let path = create_vital(&patient, build_vital(vital_type, value, unit, TAKEN_AT)).await;

        let loaded = patient.get(&path).await.expect_status(200);
        patient.patch(&path, loaded).await.expect_status(200);

        let vital = patient.get(&path).await.expect_status(200);
        assert_eq!(
            (&vital["value"], &vital["unit"]),
            (&json!(value), &json!(unit))
        );
    }
}

#[tokio::test]
async fn impossible_vital_is_rejected_with_its_cause() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let tomorrow = "2027-03-02T05:00:00Z";
    for (vital, field, code) in [
        (
            build_vital("weight", 3400.0, "kg", TAKEN_AT),
            "value",
            "vital_out_of_range",
        ),
        (
            build_vital("weight", -5.0, "kg", TAKEN_AT),
            "value",
            "vital_out_of_range",
        ),
        (
            build_vital("temp", 98.6, "C", TAKEN_AT),
            "value",
            "vital_out_of_range",
        ),
        (
            build_vital("weight", 70.0, "cm", TAKEN_AT),
            "unit",
            "invalid",
        ),
        (
            build_vital("bp", 120.0, "mmHg", TAKEN_AT),
            "diastolic",
            "required",
        ),
        (
            build_blood_pressure(80.0, 120.0, TAKEN_AT),
            "diastolic",
            "diastolic_not_lower",
        ),
        (
            build_vital("hr", 70.0, "bpm", tomorrow),
            "takenAt",
            "date_in_future",
        ),
    ] {
        let response = patient.post(&patient.build_path("vitals"), vital).await;

        response.expect_field_error(field, code);
    }
    assert_eq!(app.count_rows("vitals").await, 0);
}

#[tokio::test]
async fn dangerous_vitals_are_saved() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    create_vital(&patient, build_blood_pressure(70.0, 40.0, TAKEN_AT)).await;
    create_vital(&patient, build_vital("glucose", 40.0, "mg/dL", TAKEN_AT)).await;
    create_vital(&patient, build_vital("temp", 104.0, "F", TAKEN_AT)).await;

    let page = patient.get(&patient.build_path("vitals")).await.body;
    assert_eq!(
        collect_numbers(&page["items"], "value"),
        [104.0, 40.0, 70.0]
    );
}

#[tokio::test]
async fn list_pages_through_one_type_when_readings_share_a_time() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let taken_at = "2027-02-28T05:00:00.123456789Z";
    create_vital(&patient, build_vital("weight", 70.0, "kg", taken_at)).await;
    for value in [61.0, 62.0, 63.0] {
        create_vital(&patient, build_vital("hr", value, "bpm", taken_at)).await;
    }

    let path = patient.build_path("vitals?type=hr&limit=2");
    let first_page = patient.get(&path).await.expect_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = patient.get(&format!("{path}&cursor={cursor}")).await.body;

    assert_eq!(collect_numbers(&first_page["items"], "value"), [63.0, 62.0]);
    assert_eq!(collect_numbers(&second_page["items"], "value"), [61.0]);
}

#[tokio::test]
async fn latest_is_chosen_by_time_taken_for_each_type() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    create_vital(&patient, build_vital("hr", 72.0, "bpm", TAKEN_AT)).await;
    create_vital(
        &patient,
        build_vital("hr", 90.0, "bpm", "2027-02-01T05:00:00Z"),
    )
    .await;
    create_vital(&patient, build_vital("weight", 69.0, "kg", TAKEN_AT)).await;
    create_vital(&patient, build_vital("weight", 68.5, "kg", TAKEN_AT)).await;

    let latest = patient.get(&patient.build_path("vitals/latest")).await.body;

    assert_eq!(collect_numbers(&latest["items"], "value"), [72.0, 68.5]);
}

#[tokio::test]
async fn vital_of_another_patient_is_not_found_under_own_path() {
    let app = TestApp::start().await;
    let (owner, other) = (app.create_patient().await, app.create_patient().await);
    let vital = build_vital("hr", 72.0, "bpm", TAKEN_AT);
    let path = create_vital(&owner, vital.clone())
        .await
        .replace(&owner.build_path(""), &other.build_path(""));

    other.get(&path).await.expect_status(404);
    other.patch(&path, vital).await.expect_status(404);
    other.delete(&path).await.expect_status(404);

    assert_eq!(app.count_rows("vitals").await, 1);
}
