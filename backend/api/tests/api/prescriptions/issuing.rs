use serde_json::json;

use crate::support::{TestApp, json::collect_field, prescriptions::build_item};

#[tokio::test]
async fn issued_prescription_is_listed_with_its_prescriber() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let prescription = &fixture.list_records("prescriptions").await[0];

    assert_eq!(prescription["prescriber"]["name"], "Test Doctor");
}

#[tokio::test]
async fn quantity_is_calculated_from_the_schedule() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let prescription = &fixture.list_records("prescriptions").await[0];

    assert_eq!(prescription["items"][0]["quantity"], 14);
}

#[tokio::test]
async fn prescription_has_one_fill_by_default() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let prescription = &fixture.list_records("prescriptions").await[0];

    assert_eq!(prescription["refillCount"], 0);
    assert_eq!(prescription["remainingFillCount"], 1);
}

#[tokio::test]
async fn issuing_adds_the_medication() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let medications = fixture.list_records("medications").await;

    assert_eq!(medications[0]["prescriptionId"], fixture.prescription["id"]);
}

#[tokio::test]
async fn issuing_notifies_the_patient() {
    let app = TestApp::start().await;
    app.create_prescribed_patient().await;

    assert_eq!(
        app.count_notifications_of_kind("prescription_issued").await,
        1
    );
}

#[tokio::test]
async fn stored_version_has_no_plain_drug_name() {
    let app = TestApp::start().await;
    app.create_prescribed_patient().await;

    let source = "prescription_versions WHERE ciphertext NOT LIKE '%Metformin%'";
    assert_eq!(app.count_rows(source).await, 1);
}

#[tokio::test]
async fn doses_gain_a_leading_zero_and_lose_a_trailing_zero() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let mut items = json!([build_item("Concor"), build_item("Norvasc")]);
    items[0]["dose"] = json!(".5 tablet");
    items[1]["dose"] = json!("5.0 mg");

    let prescription = app
        .issue_prescription(&fixture.patient, &fixture.doctor, items)
        .await;

    assert_eq!(
        collect_field(&prescription["items"], "dose"),
        json!(["0.5 tablet", "5 mg"])
    );
}

#[tokio::test]
async fn typed_quantity_applies_only_to_an_item_without_a_calculated_one() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let mut items = json!([build_item("Concor"), build_item("Norvasc")]);
    items[0]["quantity"] = json!(60);
    items[1]["quantity"] = json!(60);
    items[1]["stopDate"] = json!(null);

    let prescription = app
        .issue_prescription(&fixture.patient, &fixture.doctor, items)
        .await;

    assert_eq!(
        collect_field(&prescription["items"], "quantity"),
        json!([14, 60])
    );
}

#[tokio::test]
async fn item_is_stopped_from_the_day_after_its_stop_date() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    for (time, expected) in [
        ("2027-03-07 23:59:00", "ongoing"),
        ("2027-03-08 00:00:00", "stopped"),
    ] {
        app.set_time(time);
        assert_eq!(
            fixture.list_records("prescriptions").await[0]["items"][0]["status"],
            expected
        );
    }
}

#[tokio::test]
async fn stop_date_before_start_date_is_refused_under_its_field() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let mut item = build_item("Concor");
    item["stopDate"] = json!("2027-02-28");

    let response = fixture.post_prescription(json!({ "items": [item] })).await;

    response.expect_field_error("items[0].stopDate", "invalid");
}

#[tokio::test]
async fn prescription_needs_1_to_50_items() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    for (item_count, expected_status) in [(0, 422), (50, 201), (51, 422)] {
        let body = json!({ "items": vec![build_item("Panadol"); item_count] });
        fixture
            .post_prescription(body)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn repeated_idempotency_key_issues_one_prescription() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let path = fixture.patient.build_path("prescriptions");

    for _ in 0..2 {
        let body = json!({ "items": [build_item("Concor")] });
        fixture
            .doctor
            .post_with_idempotency_key(&path, "key", body)
            .await
            .expect_status(201);
    }

    assert_eq!(fixture.list_records("prescriptions").await.len(), 2);
}

#[tokio::test]
async fn appointment_of_another_patient_is_refused() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let other_id = app.create_prescribed_patient().await.appointment_id;

    let body = json!({ "appointmentId": other_id, "items": [build_item("Concor")] });

    fixture
        .post_prescription(body)
        .await
        .expect_field_error("appointmentId", "invalid");
}

#[tokio::test]
async fn list_filters_by_appointment() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let appointment_id = fixture.appointment_id;
    let body = json!({ "appointmentId": appointment_id, "items": [build_item("Concor")] });
    let id = fixture.post_prescription(body).await.expect_created_id();

    let listed = fixture
        .list_records(&format!("prescriptions?appointmentId={appointment_id}"))
        .await;

    assert_eq!(collect_field(&json!(listed), "id"), json!([id]));
}

#[tokio::test]
async fn list_pages_from_newest_to_oldest() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let body = json!({ "items": [build_item("Concor")] });
    fixture.post_prescription(body).await.expect_status(201);

    let path = fixture.patient.build_path("prescriptions?limit=1");
    let first_page = fixture.patient.get(&path).await.expect_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let remaining = fixture
        .list_records(&format!("prescriptions?cursor={cursor}"))
        .await;

    assert_eq!(first_page["items"][0]["items"][0]["drug"], "Concor");
    assert_eq!(remaining.len(), 1);
    assert_eq!(remaining[0]["items"][0]["drug"], "Metformin");
}

#[tokio::test]
async fn concurrent_prescriptions_are_checked_against_each_other() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let (first, second) = tokio::join!(
        fixture.post_prescription(json!({ "items": [build_item("Warfarin")] })),
        fixture.post_prescription(json!({ "items": [build_item("Aspirin")] })),
    );

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [201, 422]);
}
