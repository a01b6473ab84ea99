use serde_json::json;

use super::{build_result, count_notifications, put_result, start_app_with_order};
use crate::support::json::list_field;

#[tokio::test]
async fn order_notifies_the_patient() {
    let (app, patient, _, _) = start_app_with_order().await;

    assert_eq!(count_notifications(&app, &patient, "lab_ordered").await, 1);
}

#[tokio::test]
async fn status_cannot_move_back_from_resulted() {
    let (_app, patient, _, path) = start_app_with_order().await;
    put_result(&patient, &path, build_result("HbA1c"))
        .await
        .expect_status(200);

    let response = patient
        .post(&format!("{path}/mark-sample-taken"), json!({}))
        .await;

    response.expect_problem(409, "lab_already_resulted");
}

#[tokio::test]
async fn list_filters_by_status() {
    let (_app, patient, _, path) = start_app_with_order().await;
    patient
        .post(&patient.build_path("lab-results"), build_result("CBC"))
        .await
        .expect_status(201);
    patient
        .post(&format!("{path}/mark-sample-taken"), json!({}))
        .await
        .expect_status(200);

    let names = list_field(
        &patient,
        &patient.build_path("lab-orders?status=sample_taken"),
        "testName",
    )
    .await;

    assert_eq!(names, json!(["HbA1c"]));
}

#[tokio::test]
async fn doctor_deletes_an_order_without_a_result() {
    let (app, _, doctor, path) = start_app_with_order().await;

    doctor.delete(&path).await.expect_status(204);

    assert_eq!(app.count_rows("lab_orders").await, 0);
}

#[tokio::test]
async fn deleting_an_order_deletes_its_notification() {
    let (app, _, doctor, path) = start_app_with_order().await;

    doctor.delete(&path).await.expect_status(204);

    assert_eq!(app.count_notifications_of_kind("lab_ordered").await, 0);
}
