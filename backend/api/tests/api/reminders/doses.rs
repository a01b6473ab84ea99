use nabz_dev::client::ApiResponse;
use serde_json::{Value, json};

use crate::support::{
    TestApp, json::collect_field, medications::TestMedication, patients::TestPatient,
};

const MORNING_SLOT: u8 = 0;
const NOON_SLOT: u8 = 1;
const NIGHT_SLOT: u8 = 3;

async fn record_dose(
    patient: &TestPatient,
    medication: &TestMedication,
    (date, slot): (&str, u8),
    status: Option<&str>,
) -> ApiResponse {
    let record =
        json!({ "medicationId": medication.id, "date": date, "slot": slot, "status": status });
    patient.put(&patient.build_path("doses"), record).await
}

async fn get_dose_log(patient: &TestPatient, day_count: u32) -> Value {
    patient
        .get(&patient.build_path(&format!("doses?dayCount={day_count}")))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn dose_taken_after_midnight_counts_for_its_scheduled_day() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient
        .add_medication(json!({ "schedule": { "type": "daily", "amounts": { "night": 1 } } }))
        .await;
    patient.move_reminder(&medication, "night", "23:30").await;
    app.set_time("2027-03-02 00:10:00");

    record_dose(
        &patient,
        &medication,
        ("2027-03-01", NIGHT_SLOT),
        Some("taken"),
    )
    .await
    .expect_status(204);

    let doses = &get_dose_log(&patient, 2).await["doses"];
    assert_eq!(
        collect_field(doses, "date"),
        json!(["2027-03-01", "2027-03-02"])
    );
    assert_eq!(collect_field(doses, "status"), json!(["taken", null]));
}

#[tokio::test]
async fn later_record_of_a_dose_replaces_the_earlier_one() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;

    for status in [Some("taken"), Some("taken"), Some("skipped"), None] {
        record_dose(&patient, &medication, ("2027-03-01", MORNING_SLOT), status)
            .await
            .expect_status(204);
        let doses = &get_dose_log(&patient, 1).await["doses"];
        assert_eq!(collect_field(doses, "status"), json!([status, null]));
    }
}

#[tokio::test]
async fn taken_dose_is_not_offered_again_after_its_time_moves() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;
    record_dose(
        &patient,
        &medication,
        ("2027-03-01", MORNING_SLOT),
        Some("taken"),
    )
    .await;

    patient.move_reminder(&medication, "morning", "10:30").await;

    let doses = &get_dose_log(&patient, 1).await["doses"];
    assert_eq!(collect_field(doses, "status"), json!(["taken", null]));
}

#[tokio::test]
async fn hourly_dose_keeps_its_record_when_an_earlier_dose_moves_across_midnight() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let schedule = json!({ "type": "every_n_hours", "intervalHours": 8, "amount": 1 });
    let medication = patient
        .add_medication(json!({ "schedule": schedule }))
        .await;
    let mut morning_dose = get_dose_log(&patient, 1).await["doses"][1].take();
    morning_dose["status"] = json!("taken");
    patient
        .put(&patient.build_path("doses"), morning_dose)
        .await
        .expect_status(204);

    patient.move_reminder(&medication, "morning", "07:00").await;

    let doses = &get_dose_log(&patient, 1).await["doses"];
    assert_eq!(collect_field(doses, "status"), json!(["taken", null, null]));
}

#[tokio::test]
async fn record_dose_refuses_a_future_date() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;

    record_dose(
        &patient,
        &medication,
        ("2027-03-02", MORNING_SLOT),
        Some("taken"),
    )
    .await
    .expect_field_error("date", "date_in_future");

    assert_eq!(app.count_rows("dose_records").await, 0);
}

#[tokio::test]
async fn record_dose_refuses_a_slot_without_a_dose() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;

    record_dose(
        &patient,
        &medication,
        ("2027-03-01", NOON_SLOT),
        Some("taken"),
    )
    .await
    .expect_problem(409, "dose_not_scheduled");

    assert_eq!(app.count_rows("dose_records").await, 0);
}

#[tokio::test]
async fn log_has_no_dose_before_the_medication_was_entered() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    patient
        .add_medication(json!({ "startDate": "2026-01-01" }))
        .await;

    let doses = &get_dose_log(&patient, 7).await["doses"];

    assert_eq!(
        collect_field(doses, "date"),
        json!(["2027-03-01", "2027-03-01"])
    );
}

#[tokio::test]
async fn log_has_no_dose_after_the_medication_was_stopped() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;
    patient
        .post(&format!("{}/stop", medication.path), json!({}))
        .await;
    app.set_time("2027-03-04 12:00:00");

    let doses = &get_dose_log(&patient, 7).await["doses"];

    assert_eq!(collect_field(doses, "date"), json!(["2027-03-01"]));
}

#[tokio::test]
async fn recorded_dose_can_be_corrected_after_the_schedule_changes() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;
    let dose = ("2027-03-01", MORNING_SLOT);
    record_dose(&patient, &medication, dose, Some("taken")).await;
    let edit = json!({ "schedule": { "type": "daily", "amounts": { "night": 1 } } });
    patient
        .patch(&medication.path, edit)
        .await
        .expect_status(200);

    record_dose(&patient, &medication, dose, Some("skipped"))
        .await
        .expect_status(204);

    let doses = &get_dose_log(&patient, 1).await["doses"];
    assert_eq!(collect_field(doses, "status"), json!(["skipped", null]));
}

#[tokio::test]
async fn log_lists_as_needed_unscheduled_and_future_medications() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    patient
        .add_medication(
            json!({ "drug": "Panadol", "schedule": { "type": "as_needed", "amount": 2 } }),
        )
        .await;
    patient
        .add_medication(json!({ "drug": "Ispaghol", "schedule": null }))
        .await;
    patient
        .add_medication(json!({ "startDate": "2027-03-02" }))
        .await;

    let log = get_dose_log(&patient, 1).await;

    assert_eq!(
        collect_field(&log["medications"], "drug"),
        json!(["Panadol", "Ispaghol", "Metformin"])
    );
}

#[tokio::test]
async fn recorded_dose_keeps_its_amount_after_an_edit() {
    let app = TestApp::start().await;
    let prescribed = app.create_prescribed_patient().await;
    let patient = &prescribed.patient;
    let medication = patient.get_prescribed_medication(&prescribed.prescription);
    record_dose(
        patient,
        &medication,
        ("2027-03-01", MORNING_SLOT),
        Some("taken"),
    )
    .await;
    let schedule = json!({ "type": "daily", "amounts": { "morning": 2, "night": 2 } });
    prescribed.edit_item(json!({ "schedule": schedule })).await;

    let log = prescribed
        .doctor
        .get(&patient.build_path("doses"))
        .await
        .expect_status(200);

    assert_eq!(collect_field(&log["doses"], "amount"), json!([1.0, 2.0]));
}
