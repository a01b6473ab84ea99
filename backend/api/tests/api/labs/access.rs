use serde_json::json;

use super::{build_result, put_result, start_app_with_order};
use crate::support::{PDF_CONTENT, json::list_field, upload_pdf};

#[tokio::test]
async fn patient_cannot_replace_the_doctors_result() {
    let (_app, patient, doctor, path) = start_app_with_order().await;
    put_result(&doctor, &path, build_result("HbA1c"))
        .await
        .expect_status(200);

    let response = put_result(&patient, &path, build_result("HbA1c")).await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn nobody_deletes_a_doctors_order_that_has_a_result() {
    let (_app, patient, doctor, path) = start_app_with_order().await;
    put_result(&patient, &path, build_result("HbA1c"))
        .await
        .expect_status(200);

    let statuses = [
        patient.delete(&path).await.status,
        doctor.delete(&path).await.status,
    ];

    assert_eq!(statuses, [403, 403]);
}

#[tokio::test]
async fn doctor_downloads_the_report_of_their_order_after_the_appointment() {
    let (app, patient, doctor, path) = start_app_with_order().await;
    app.mark_appointments_completed(&doctor).await;
    let file_id = upload_pdf(&patient, "Report").await;
    put_result(&patient, &path, json!({ "fileIds": [file_id] }))
        .await
        .expect_status(200);

    let response = doctor.get(&format!("/files/{file_id}/content")).await;

    assert_eq!(response.bytes, PDF_CONTENT);
}

#[tokio::test]
async fn doctor_loses_other_results_after_the_appointment() {
    let (app, patient, doctor, _) = start_app_with_order().await;
    let result_id = patient
        .post(&patient.build_path("lab-results"), build_result("CBC"))
        .await
        .expect_created_id();

    app.mark_appointments_completed(&doctor).await;

    assert_eq!(
        list_field(&doctor, &patient.build_path("lab-orders"), "testName").await,
        json!(["HbA1c"])
    );
    doctor
        .get(&format!("/lab-orders/{result_id}"))
        .await
        .expect_problem(403, "access_denied");
}

#[tokio::test]
async fn another_doctors_attempt_to_replace_a_result_is_audited_as_denied() {
    let (app, patient, doctor, path) = start_app_with_order().await;
    put_result(&doctor, &path, build_result("HbA1c"))
        .await
        .expect_status(200);
    let other_doctor = app.create_doctor().await;
    app.insert_appointment(&patient, &other_doctor, "confirmed")
        .await;

    put_result(&other_doctor, &path, build_result("HbA1c"))
        .await
        .expect_status(403);

    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 1);
}

#[tokio::test]
async fn doctor_corrects_their_unordered_result_after_the_appointment() {
    let (app, patient, doctor, _) = start_app_with_order().await;
    let result_id = doctor
        .post(&patient.build_path("lab-results"), build_result("CBC"))
        .await
        .expect_created_id();
    app.mark_appointments_completed(&doctor).await;

    let path = format!("/lab-orders/{result_id}");
    let response = put_result(&doctor, &path, build_result("Lipids")).await;

    assert_eq!(response.expect_status(200)["testName"], "Lipids");
}
