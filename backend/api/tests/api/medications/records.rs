use serde_json::json;

use crate::support::{TestApp, json::collect_field, medications::build_medication};

#[tokio::test]
async fn create_medication_needs_only_the_core_fields() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let request = json!({
        "drug": " Panadol ", "dose": ".5 tablet", "frequency": "BD", "directions": "",
        "startDate": "2027-03-01",
    });

    let medication = patient
        .post(&patient.build_path("medications"), request)
        .await
        .expect_status(201);

    assert_eq!(medication["drug"], "Panadol");
    assert_eq!(medication["dose"], "0.5 tablet");
    assert_eq!(medication["status"], "ongoing");
    assert_eq!(medication["schedule"], json!(null));
}

#[tokio::test]
async fn status_changes_at_midnight_in_pakistan() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    patient
        .add_medication(json!({ "startDate": "2027-03-01", "stopDate": "2027-03-07" }))
        .await;

    for (time, expected) in [
        ("2027-02-28 23:59:00", "scheduled"),
        ("2027-03-01 00:00:00", "ongoing"),
        ("2027-03-07 23:59:00", "ongoing"),
        ("2027-03-08 00:00:00", "stopped"),
    ] {
        app.set_time(time);
        let page = patient
            .get(&patient.build_path(&format!("medications?status={expected}")))
            .await
            .body;
        assert_eq!(
            collect_field(&page["items"], "status"),
            json!([expected]),
            "{time}"
        );
    }
}

#[tokio::test]
async fn list_pages_through_ongoing_then_scheduled_then_stopped() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    patient.add_medication(json!({ "drug": "Older" })).await;
    patient
        .add_medication(
            json!({ "drug": "Stopped", "startDate": "2027-02-01", "stopDate": "2027-02-28" }),
        )
        .await;
    patient.add_medication(json!({ "drug": "Newer" })).await;
    patient
        .add_medication(json!({ "drug": "Scheduled", "startDate": "2027-03-02" }))
        .await;
    let path = patient.build_path("medications?limit=2");

    let first = patient.get(&path).await.body;
    let second = patient
        .get(&format!(
            "{path}&cursor={}",
            first["nextCursor"].as_str().unwrap()
        ))
        .await
        .body;

    assert_eq!(
        collect_field(&first["items"], "drug"),
        json!(["Newer", "Older"])
    );
    assert_eq!(
        collect_field(&second["items"], "drug"),
        json!(["Scheduled", "Stopped"])
    );
    assert_eq!(second["nextCursor"], json!(null));
}

#[tokio::test]
async fn create_medication_names_the_invalid_schedule_field() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    for (field, schedule) in [
        ("amounts", json!({ "type": "daily", "amounts": {} })),
        (
            "amounts",
            json!({ "type": "daily", "amounts": { "noon": -1 } }),
        ),
        ("amount", json!({ "type": "as_needed", "amount": 501 })),
        (
            "weekdays[0]",
            json!({ "type": "weekdays", "weekdays": [7], "amounts": { "noon": 1 } }),
        ),
        (
            "intervalHours",
            json!({ "type": "every_n_hours", "intervalHours": 0, "amount": 1 }),
        ),
        (
            "intervalDays",
            json!({ "type": "every_n_days", "intervalDays": 0, "amounts": { "noon": 1 } }),
        ),
    ] {
        patient
            .post(
                &patient.build_path("medications"),
                build_medication(json!({ "schedule": schedule })),
            )
            .await
            .expect_field_error(&format!("schedule.{field}"), "invalid");
    }
    assert_eq!(app.count_rows("medications").await, 0);
}

#[tokio::test]
async fn update_keeps_absent_fields_and_clears_null_ones() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;

    let updated = patient
        .patch(
            &medication.path,
            json!({ "dose": "5.0 mg", "stopDate": null }),
        )
        .await
        .expect_status(200);

    assert_eq!(updated["dose"], "5 mg");
    assert_eq!(updated["stopDate"], json!(null));
    assert_eq!(updated["schedule"]["type"], "daily");
}

#[tokio::test]
async fn update_refuses_a_start_date_after_the_stored_stop_date() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient
        .add_medication(json!({ "stopDate": "2027-03-07" }))
        .await;

    let response = patient
        .patch(&medication.path, json!({ "startDate": "2027-03-08" }))
        .await;

    response.expect_field_error("stopDate", "invalid");
}

#[tokio::test]
async fn delete_removes_the_medication_with_its_dose_records() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let medication = patient.add_medication(json!({})).await;
    let record = json!({ "medicationId": medication.id, "date": "2027-03-01", "slot": 0, "status": "taken" });
    patient
        .put(&patient.build_path("doses"), record)
        .await
        .expect_status(204);

    patient.delete(&medication.path).await.expect_status(204);

    patient.get(&medication.path).await.expect_status(404);
    assert_eq!(app.count_rows("dose_records").await, 0);
}

#[tokio::test]
async fn patient_stop_persists_through_a_prescription_edit_until_they_resume() {
    let app = TestApp::start().await;
    let prescribed = app.create_prescribed_patient().await;
    let patient = &prescribed.patient;
    let path = patient
        .get_prescribed_medication(&prescribed.prescription)
        .path;

    patient
        .post(&format!("{path}/stop"), json!({}))
        .await
        .expect_status(204);
    prescribed.edit_item(json!({ "dose": "850 mg" })).await;
    assert_eq!(prescribed.doctor.get(&path).await.body["status"], "stopped");

    patient
        .post(&format!("{path}/resume"), json!({}))
        .await
        .expect_status(204);
    assert_eq!(prescribed.doctor.get(&path).await.body["status"], "ongoing");
}
