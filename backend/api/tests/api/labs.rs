use nabz_api::modules::labs::{
    LabFlag::{High, Low, Normal},
    LabValue,
};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{
    PDF_CONTENT, TestApp,
    patients::{TestPatient, TreatedPatient, collect_item_fields},
};

/// An app with a doctor's order for HbA1c, whose path is `path`.
struct OrderedLab {
    app: TestApp,
    patient: TestPatient,
    doctor: Account,
    path: String,
}

async fn start_app_with_order() -> OrderedLab {
    let app = TestApp::start().await;
    let TreatedPatient {
        patient, doctor, ..
    } = app.create_treated_patient().await;
    let response = doctor
        .post(
            &patient.build_path("lab-orders"),
            json!({ "testName": "HbA1c" }),
        )
        .await;
    let path = format!("/lab-orders/{}", response.expect_created_id());
    OrderedLab {
        app,
        patient,
        doctor,
        path,
    }
}

fn build_result(test_name: &str) -> Value {
    json!({
        "testName": test_name,
        "resultValues": [{ "name": "HbA1c", "value": "7.80", "unit": "%", "range": { "high": 5.6 } }],
    })
}

async fn list_test_names(client: &Account, path: &str) -> Vec<Value> {
    collect_item_fields(&client.get(path).await.expect_status(200), "testName")
}

async fn count_notifications(app: &TestApp, account: &Account, kind: &str) -> i64 {
    let user_id = account.id.simple();
    app.count_rows(&format!(
        "notifications WHERE kind = '{kind}' AND user_id = X'{user_id}'"
    ))
    .await
}

#[test]
fn value_is_flagged_against_its_inclusive_range() {
    let cases = [
        ("3.9", Some(Low)),
        ("4", Some(Normal)),
        ("5.60", Some(Normal)),
        ("5.7", Some(High)),
        ("۷", Some(High)),
        ("< 4", Some(Low)),
        (">14", Some(High)),
        (">5", None),
        ("Negative", None),
        ("NaN", None),
    ];
    for (text, expected_flag) in cases {
        let value = json!({ "name": "HbA1c", "value": text, "range": { "low": 4, "high": 5.6 } });
        let value: LabValue = serde_json::from_value(value).unwrap();
        assert_eq!(value.calculate_flag(), expected_flag, "{text}");
    }
}

#[tokio::test]
async fn order_notifies_the_patient() {
    let OrderedLab { app, patient, .. } = &start_app_with_order().await;

    assert_eq!(count_notifications(app, patient, "lab_ordered").await, 1);
}

#[tokio::test]
async fn doctor_reads_the_patients_result_as_entered_with_its_flag() {
    let OrderedLab {
        patient,
        doctor,
        path,
        ..
    } = &start_app_with_order().await;

    patient
        .put(&format!("{path}/result"), build_result("Renamed"))
        .await
        .expect_status(200);

    let order = doctor.get(path).await.expect_status(200);
    let value = &order["resultValues"][0];
    assert_eq!(
        [
            &order["testName"],
            &order["status"],
            &value["value"],
            &value["flag"]
        ],
        ["HbA1c", "resulted", "7.80", "high"]
    );
}

#[tokio::test]
async fn result_notifies_only_the_other_side() {
    let OrderedLab {
        app,
        patient,
        doctor,
        path,
    } = &start_app_with_order().await;

    patient
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await
        .expect_status(200);

    assert_eq!(count_notifications(app, doctor, "lab_resulted").await, 1);
    assert_eq!(count_notifications(app, patient, "lab_resulted").await, 0);
}

#[tokio::test]
async fn result_needs_a_value_or_a_file() {
    let OrderedLab { patient, path, .. } = &start_app_with_order().await;

    let response = patient.put(&format!("{path}/result"), json!({})).await;

    response.expect_field_error("resultValues", "lab_result_empty");
}

#[tokio::test]
async fn inverted_range_is_422() {
    let OrderedLab { patient, path, .. } = &start_app_with_order().await;
    let mut result = build_result("HbA1c");
    result["resultValues"][0]["range"]["low"] = json!(6);

    let response = patient.put(&format!("{path}/result"), result).await;

    response.expect_field_error("resultValues[0].range", "invalid");
}

#[tokio::test]
async fn patient_cannot_replace_the_doctors_result() {
    let OrderedLab {
        patient,
        doctor,
        path,
        ..
    } = &start_app_with_order().await;
    doctor
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await
        .expect_status(200);

    let response = patient
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn file_left_out_of_a_corrected_result_is_deleted() {
    let OrderedLab {
        app, patient, path, ..
    } = &start_app_with_order().await;
    let file_id = patient
        .upload_file("Report", PDF_CONTENT)
        .await
        .expect_created_id();
    patient
        .put(&format!("{path}/result"), json!({ "fileIds": [file_id] }))
        .await
        .expect_status(200);

    patient
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await
        .expect_status(200);

    assert_eq!(app.count_rows("files").await, 0);
}

#[tokio::test]
async fn patients_report_that_a_doctor_removes_moves_to_the_patients_files() {
    let OrderedLab {
        patient,
        doctor,
        path,
        ..
    } = &start_app_with_order().await;
    let file_id = patient
        .upload_file("Report", PDF_CONTENT)
        .await
        .expect_created_id();
    patient
        .put(&format!("{path}/result"), json!({ "fileIds": [file_id] }))
        .await
        .expect_status(200);

    doctor
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await
        .expect_status(200);

    let page = patient.get(&patient.build_path("files")).await.body;
    assert_eq!(collect_item_fields(&page, "label"), ["Report"]);
}

#[tokio::test]
async fn status_cannot_move_back_from_resulted() {
    let OrderedLab { patient, path, .. } = &start_app_with_order().await;
    patient
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await
        .expect_status(200);

    let response = patient
        .post(&format!("{path}/mark-sample-taken"), json!({}))
        .await;

    response.expect_problem(409, "lab_already_resulted");
}

#[tokio::test]
async fn list_filters_by_status() {
    let OrderedLab { patient, path, .. } = &start_app_with_order().await;
    patient
        .post(&patient.build_path("lab-results"), build_result("CBC"))
        .await
        .expect_status(201);
    patient
        .post(&format!("{path}/mark-sample-taken"), json!({}))
        .await
        .expect_status(200);

    let names = list_test_names(
        patient,
        &patient.build_path("lab-orders?status=sample_taken"),
    )
    .await;

    assert_eq!(names, ["HbA1c"]);
}

#[tokio::test]
async fn old_report_sorts_under_its_test_date() {
    let OrderedLab { patient, .. } = &start_app_with_order().await;
    let mut result = build_result("Old CBC");
    result["testedOn"] = json!("2026-05-01");

    patient
        .post(&patient.build_path("lab-results"), result)
        .await
        .expect_status(201);

    assert_eq!(
        list_test_names(patient, &patient.build_path("lab-orders")).await,
        ["HbA1c", "Old CBC"]
    );
}

#[tokio::test]
async fn doctor_deletes_an_order_without_a_result() {
    let OrderedLab {
        app, doctor, path, ..
    } = &start_app_with_order().await;

    doctor.delete(path).await.expect_status(204);

    assert_eq!(app.count_rows("lab_orders").await, 0);
}

#[tokio::test]
async fn neither_side_deletes_a_doctors_order_that_has_a_result() {
    let OrderedLab {
        patient,
        doctor,
        path,
        ..
    } = &start_app_with_order().await;
    patient
        .put(&format!("{path}/result"), build_result("HbA1c"))
        .await
        .expect_status(200);

    let statuses = [
        patient.delete(path).await.status,
        doctor.delete(path).await.status,
    ];

    assert_eq!(statuses, [403, 403]);
}

#[tokio::test]
async fn doctor_downloads_the_report_of_their_order_after_the_appointment() {
    let OrderedLab {
        app,
        patient,
        doctor,
        path,
    } = &start_app_with_order().await;
    app.mark_appointments_completed(doctor).await;
    let file_id = patient
        .upload_file("Report", PDF_CONTENT)
        .await
        .expect_created_id();
    patient
        .put(&format!("{path}/result"), json!({ "fileIds": [file_id] }))
        .await
        .expect_status(200);

    let response = doctor.get(&format!("/files/{file_id}/content")).await;

    assert_eq!(response.bytes, PDF_CONTENT);
}

#[tokio::test]
async fn doctor_loses_other_results_after_the_appointment() {
    let OrderedLab {
        app,
        patient,
        doctor,
        ..
    } = &start_app_with_order().await;
    let result_id = patient
        .post(&patient.build_path("lab-results"), build_result("CBC"))
        .await
        .expect_created_id();

    app.mark_appointments_completed(doctor).await;

    assert_eq!(
        list_test_names(doctor, &patient.build_path("lab-orders")).await,
        ["HbA1c"]
    );
    doctor
        .get(&format!("/lab-orders/{result_id}"))
        .await
        .expect_problem(403, "access_denied");
}
