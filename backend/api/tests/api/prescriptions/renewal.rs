use serde_json::{Value, json};

use crate::support::{
    TestApp, json::collect_field, medications::build_medication, prescriptions::PrescribedPatient,
};

async fn create_open_ended_prescription(app: &TestApp) -> PrescribedPatient {
    let fixture = app.create_prescribed_patient().await;
    fixture.edit_item(json!({ "stopDate": null })).await;
    fixture
}

fn build_renewal(fixture: &PrescribedPatient, start_date: &str) -> Value {
    let item = build_medication(json!({
        "renewedItemId": fixture.prescription["items"][0]["id"],
        "startDate": start_date,
        "stopDate": null,
    }));
    json!({ "items": [item] })
}

#[tokio::test]
async fn renewal_leaves_one_set_of_doses_a_day() {
    let app = TestApp::start().await;
    for start_date in ["2027-03-01", "2027-03-02"] {
        app.set_time("2027-03-01 09:00:00");
        let fixture = create_open_ended_prescription(&app).await;

        fixture
            .post_prescription(build_renewal(&fixture, start_date))
            .await
            .expect_status(201);

        app.set_time("2027-03-02 09:00:00");
        let path = fixture.patient.build_path("doses");
        let log = fixture.patient.get(&path).await.expect_status(200);
        assert_eq!(
            collect_field(&log["doses"], "slot"),
            json!([0, 3]),
            "{start_date}"
        );
    }
}

#[tokio::test]
async fn renewal_gives_the_earlier_prescription_a_stop_date() {
    let app = TestApp::start().await;
    let fixture = create_open_ended_prescription(&app).await;

    fixture
        .post_prescription(build_renewal(&fixture, "2027-03-05"))
        .await
        .expect_status(201);

    let earlier = fixture.patient.get(&fixture.path).await.expect_status(200);
    assert_eq!(earlier["items"][0]["stopDate"], "2027-03-04");
}

#[tokio::test]
async fn renewal_is_not_a_duplicate_of_the_item_that_it_renews() {
    let app = TestApp::start().await;
    let fixture = create_open_ended_prescription(&app).await;

    let response = fixture
        .post_safety_check(build_renewal(&fixture, "2027-03-02"))
        .await;

    assert_eq!(response.expect_status(200)["items"][0]["alerts"], json!([]));
}

#[tokio::test]
async fn renewal_of_another_doctors_item_is_refused() {
    let app = TestApp::start().await;
    let fixture = create_open_ended_prescription(&app).await;
    let other_doctor = app.create_doctor().await;
    app.insert_appointment(&fixture.patient, &other_doctor, "confirmed")
        .await;

    let path = fixture.patient.build_path("prescriptions");
    let response = other_doctor
        .post(&path, build_renewal(&fixture, "2027-03-02"))
        .await;

    response.expect_field_error("items[0].renewedItemId", "invalid");
}

#[tokio::test]
async fn renewal_keeps_the_patients_reminder_times() {
    let app = TestApp::start().await;
    let fixture = create_open_ended_prescription(&app).await;
    let patient = &fixture.patient;
    let earlier = patient.get_prescribed_medication(&fixture.prescription);
    patient.move_reminder(&earlier, "morning", "06:00").await;

    let renewal = fixture
        .post_prescription(build_renewal(&fixture, "2027-03-02"))
        .await
        .expect_status(201);

    let path = patient.get_prescribed_medication(&renewal).path;
    let medication = patient.get(&path).await.expect_status(200);
    assert_eq!(medication["reminderTimes"]["morning"], "06:00");
}

/// Renews from 2 March, edits the renewal with `fields`, and returns its item.
async fn edit_renewal(mut fields: Value) -> Value {
    let app = TestApp::start().await;
    let fixture = create_open_ended_prescription(&app).await;
    let renewal = fixture
        .post_prescription(build_renewal(&fixture, "2027-03-02"))
        .await
        .expect_status(201);
    fields["id"] = renewal["items"][0]["id"].clone();
    let path = format!("/prescriptions/{}", renewal["id"].as_str().unwrap());
    let edit = json!({ "version": 1, "items": [build_medication(fields)] });
    fixture.doctor.patch(&path, edit).await.expect_status(200)["items"][0].clone()
}

#[tokio::test]
async fn renewal_date_is_kept_when_an_edit_moves_the_start() {
    let edited_item = edit_renewal(json!({ "startDate": "2027-03-05" })).await;

    assert_eq!(edited_item["renewalDate"], "2027-03-02");
}

#[tokio::test]
async fn item_that_changes_its_drug_is_no_longer_a_renewal() {
    let edited_item = edit_renewal(json!({ "drug": "Losartan" })).await;

    assert_eq!(edited_item["renewalDate"], Value::Null);
}
