use serde_json::{Value, json};

use crate::support::{TestApp, patients::TestPatient};

/// Returns the new row's path below its patient.
async fn create_row(patient: &TestPatient, collection: &str, body: Value) -> String {
    let response = patient.post(&patient.build_path(collection), body).await;
    format!("{collection}/{}", response.expect_created_id())
}

async fn get_record(patient: &TestPatient) -> Value {
    patient
        .get(&patient.build_path("growth"))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn entries_are_sorted_by_date_from_the_day_of_birth() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for date in ["1981-06-15", "1980-06-15", "1980-12-15"] {
        create_row(
            &patient,
            "growth-entries",
            json!({ "date": date, "weightKg": 5 }),
        )
        .await;
    }

    let record = get_record(&patient).await;

    let dates = [0, 1, 2].map(|index| &record["entries"][index]["date"]);
    assert_eq!(dates, ["1980-06-15", "1980-12-15", "1981-06-15"]);
}

#[tokio::test]
async fn invalid_entry_is_rejected_with_its_cause() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for (date, weight, field, code) in [
        ("1980-06-14", Some(3), "date", "date_before_birth"),
        ("2027-03-02", Some(3), "date", "date_in_future"),
        ("1980-06-15", Some(3400), "weightKg", "invalid"),
        ("1980-06-15", None, "weightKg", "required"),
    ] {
        let entry = json!({ "date": date, "weightKg": weight });

        let response = patient
            .post(&patient.build_path("growth-entries"), entry)
            .await;

        response.expect_field_error(field, code);
    }
    assert_eq!(app.count_rows("growth_entries").await, 0);
}

#[tokio::test]
async fn editing_an_entry_can_remove_a_measurement() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let entry = json!({ "date": "1980-06-15", "weightKg": 3.2, "headCm": 34 });
    let path = patient.build_path(&create_row(&patient, "growth-entries", entry).await);

    let changed = json!({ "date": "1980-06-15", "weightKg": 3.25, "headCm": null });
    patient.patch(&path, changed).await.expect_status(200);

    let entry = &get_record(&patient).await["entries"][0];
    assert_eq!(
        (&entry["weightKg"], &entry["headCm"]),
        (&json!(3.25), &Value::Null)
    );
}

#[tokio::test]
async fn milestone_is_recorded_once() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    create_row(&patient, "milestones", json!({ "name": "waves" })).await;

    let response = patient
        .post(
            &patient.build_path("milestones"),
            json!({ "name": "waves" }),
        )
        .await;

    response.expect_problem(409, "milestone_exists");
}

#[tokio::test]
async fn milestone_date_can_be_added_later() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = create_row(&patient, "milestones", json!({ "name": "waves" })).await;

    let changed = json!({ "name": "waves", "achievedAt": "1981-05-01" });
    patient
        .patch(&patient.build_path(&path), changed)
        .await
        .expect_status(200);

    assert_eq!(
        get_record(&patient).await["milestones"][0]["achievedAt"],
        "1981-05-01"
    );
}

#[tokio::test]
async fn row_is_changed_only_through_its_own_patient() {
    let app = TestApp::start().await;
    let (owner, other) = (app.create_patient().await, app.create_patient().await);
    for (collection, body) in [
        ("milestones", json!({ "name": "waves" })),
        (
            "growth-entries",
            json!({ "date": "1980-06-15", "weightKg": 3.2 }),
        ),
    ] {
        let path = create_row(&owner, collection, body.clone()).await;

        other
            .patch(&other.build_path(&path), body)
            .await
            .expect_status(404);
        other
            .delete(&other.build_path(&path))
            .await
            .expect_status(404);
        owner
            .delete(&owner.build_path(&path))
            .await
            .expect_status(204);
    }
    assert_eq!(
        get_record(&owner).await,
        json!({ "entries": [], "milestones": [] })
    );
}

#[tokio::test]
async fn milestone_cannot_be_renamed_to_another_recorded_one() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    create_row(&patient, "milestones", json!({ "name": "waves" })).await;
    let path = create_row(&patient, "milestones", json!({ "name": "walks" })).await;

    let response = patient
        .patch(&patient.build_path(&path), json!({ "name": "waves" }))
        .await;

    response.expect_problem(409, "milestone_exists");
}
