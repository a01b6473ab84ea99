use serde_json::json;

use crate::support::{TestApp, medications::list_reminder_times};

#[tokio::test]
async fn future_course_of_three_days_at_two_times_has_six_reminders() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient
        .add_medication(json!({ "startDate": "2027-03-05", "stopDate": "2027-03-07" }))
        .await;
    patient.move_reminder(&medication, "night", "20:00").await;

    assert_eq!(
        list_reminder_times(&patient, "").await,
        [
            "03-05 08:00",
            "03-05 20:00",
            "03-06 08:00",
            "03-06 20:00",
            "03-07 08:00",
            "03-07 20:00"
        ]
    );
}

#[tokio::test]
async fn moved_reminder_replaces_the_default_time() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let schedule = json!({ "type": "daily", "amounts": { "noon": 1 } });
    let medication = patient
        .add_medication(json!({ "stopDate": "2027-03-01", "schedule": schedule }))
        .await;
    assert_eq!(list_reminder_times(&patient, "").await, ["03-01 14:00"]);

    patient.move_reminder(&medication, "noon", "15:30").await;

    assert_eq!(list_reminder_times(&patient, "").await, ["03-01 15:30"]);
}

#[tokio::test]
async fn discontinuing_before_a_dose_leaves_no_reminder() {
    let app = TestApp::start().await;
    let prescribed = app.create_prescribed_patient().await;
    let patient = &prescribed.patient;
    let medication = patient.get_prescribed_medication(&prescribed.prescription);
    patient.move_reminder(&medication, "night", "20:00").await;
    app.set_time("2027-03-01 19:55:00");

    let path = format!("{}/discontinue", prescribed.path);
    prescribed
        .doctor
        .post(&path, json!({ "itemId": medication.id }))
        .await
        .expect_status(200);

    assert!(
        list_reminder_times(patient, "kind=medication")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn dose_edit_changes_the_reminders_and_keeps_a_moved_time() {
    let app = TestApp::start().await;
    let prescribed = app.create_prescribed_patient().await;
    let patient = &prescribed.patient;
    let medication = patient.get_prescribed_medication(&prescribed.prescription);
    patient.move_reminder(&medication, "night", "21:15").await;

    let schedule = json!({ "type": "daily", "amounts": { "noon": 2, "night": 1 } });
    prescribed
        .edit_item(json!({ "stopDate": "2027-03-01", "schedule": schedule }))
        .await;

    assert_eq!(
        list_reminder_times(patient, "kind=medication").await,
        ["03-01 14:00", "03-01 21:15"]
    );
}

#[tokio::test]
async fn doses_at_one_time_share_a_reminder() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for drug in ["Metformin", "Amlodipine"] {
        patient
            .add_medication(json!({ "drug": drug, "stopDate": "2027-03-01" }))
            .await;
    }

    assert_eq!(list_reminder_times(&patient, "").await, ["03-01 22:00"]);
}

#[tokio::test]
async fn frequency_text_and_as_needed_schedule_give_no_reminder() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    patient
        .add_medication(json!({ "frequency": "every morning at 8", "schedule": null }))
        .await;
    patient
        .add_medication(json!({ "schedule": { "type": "as_needed", "amount": 1 } }))
        .await;

    assert!(list_reminder_times(&patient, "").await.is_empty());
}

#[tokio::test]
async fn confirmed_appointment_has_reminders_24_hours_and_1_hour_before() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let doctor = app.create_doctor().await;
    app.set_time("2027-03-03 09:00:00");
    for status in ["confirmed", "requested", "cancelled"] {
        app.insert_appointment(&patient, &doctor, status).await;
    }
    app.set_time("2027-03-01 09:00:00");

    for account in [&patient.account, &doctor] {
        assert_eq!(
            list_reminder_times(account, "").await,
            ["03-02 10:00", "03-03 09:00"]
        );
    }
}

#[tokio::test]
async fn lookback_lists_a_due_reminder_until_its_dose_is_recorded() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient
        .add_medication(json!({ "stopDate": "2027-03-01" }))
        .await;
    patient.move_reminder(&medication, "night", "23:30").await;
    app.set_time("2027-03-02 00:10:00");
    assert_eq!(
        list_reminder_times(&patient, "lookbackMinutes=60").await,
        ["03-01 23:30"]
    );

    let record = json!({ "medicationId": medication.id, "date": "2027-03-01", "slot": 3, "status": "taken" });
    patient
        .put(&patient.build_path("doses"), record)
        .await
        .expect_status(204);

    assert!(
        list_reminder_times(&patient, "lookbackMinutes=60")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn last_night_dose_after_midnight_is_due_on_the_day_after_the_stop_date() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient
        .add_medication(json!({ "stopDate": "2027-03-07" }))
        .await;
    patient.move_reminder(&medication, "night", "00:30").await;

    app.set_time("2027-03-08 00:10:00");

    assert_eq!(list_reminder_times(&patient, "").await, ["03-08 00:30"]);
}
