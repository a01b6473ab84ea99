use serde_json::json;

use super::{build_result, count_notifications, put_result, start_app_with_order};
use crate::support::{
    json::{collect_field, list_field},
    upload_pdf,
};

#[tokio::test]
async fn doctor_reads_the_patients_result_as_entered_with_its_flag() {
    let (_app, patient, doctor, path) = start_app_with_order().await;

    put_result(&patient, &path, build_result("Renamed"))
        .await
        .expect_status(200);

    let order = doctor.get(&path).await.expect_status(200);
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
async fn patients_result_notifies_only_the_doctor() {
    let (app, patient, doctor, path) = start_app_with_order().await;

    put_result(&patient, &path, build_result("HbA1c"))
        .await
        .expect_status(200);

    assert_eq!(count_notifications(&app, &doctor, "lab_resulted").await, 1);
    assert_eq!(count_notifications(&app, &patient, "lab_resulted").await, 0);
}

#[tokio::test]
async fn result_needs_a_value_or_a_file() {
    let (_app, patient, _, path) = start_app_with_order().await;

    let response = put_result(&patient, &path, json!({})).await;

    response.expect_field_error("resultValues", "lab_result_empty");
}

#[tokio::test]
async fn inverted_range_is_422() {
    let (_app, patient, _, path) = start_app_with_order().await;
    let mut result = build_result("HbA1c");
    result["resultValues"][0]["range"]["low"] = json!(6);

    let response = put_result(&patient, &path, result).await;

    response.expect_field_error("resultValues[0].range", "invalid");
}

#[tokio::test]
async fn file_left_out_of_a_corrected_result_is_deleted() {
    let (app, patient, _, path) = start_app_with_order().await;
    let file_id = upload_pdf(&patient, "Report").await;
    put_result(&patient, &path, json!({ "fileIds": [file_id] }))
        .await
        .expect_status(200);

    put_result(&patient, &path, build_result("HbA1c"))
        .await
        .expect_status(200);

    assert_eq!(app.count_rows("files").await, 0);
}

#[tokio::test]
async fn patients_report_that_a_doctor_removes_moves_to_the_patients_files() {
    let (_app, patient, doctor, path) = start_app_with_order().await;
    let file_id = upload_pdf(&patient, "Report").await;
    put_result(&patient, &path, json!({ "fileIds": [file_id] }))
        .await
        .expect_status(200);

    put_result(&doctor, &path, build_result("HbA1c"))
        .await
        .expect_status(200);

    let page = patient.get(&patient.build_path("files")).await.body;
    assert_eq!(collect_field(&page["items"], "label"), json!(["Report"]));
}

#[tokio::test]
async fn old_report_sorts_under_its_test_date() {
    let (_app, patient, _, _) = start_app_with_order().await;
    let mut result = build_result("Old CBC");
    result["testedOn"] = json!("2026-05-01");

    patient
        .post(&patient.build_path("lab-results"), result)
        .await
        .expect_status(201);

    assert_eq!(
        list_field(&patient, &patient.build_path("lab-orders"), "testName").await,
        json!(["HbA1c", "Old CBC"])
    );
}
