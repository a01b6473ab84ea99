use nabz_dev::accounts::Account;
use serde_json::json;
use uuid::Uuid;

use super::{
    fixture::{FullRecord, start_app_with_record},
    route_table::list_record_routes,
};
use crate::support::appointments::WEDNESDAY_SLOT;

async fn assert_every_route_refuses(record: &FullRecord, caller: &Account) {
    for route in list_record_routes() {
        let response = route.send_as(caller, record).await;
        assert_eq!(response.status, 403, "{route:?}: {}", response.body);
    }
}

#[tokio::test]
async fn every_route_refuses_another_patient() {
    let (app, record) = start_app_with_record().await;

    assert_every_route_refuses(&record, &app.create_patient().await.account).await;
}

#[tokio::test]
async fn every_route_refuses_an_unrelated_doctor() {
    let (app, record) = start_app_with_record().await;

    assert_every_route_refuses(&record, &app.create_treated_patient().await.doctor).await;
}

#[tokio::test]
async fn every_route_refuses_a_doctor_with_only_an_unpaid_booking() {
    let (app, record) = start_app_with_record().await;
    let doctor = app.create_doctor_with_hours().await;
    record.patient.hold_slot(&doctor, WEDNESDAY_SLOT).await;

    assert_every_route_refuses(&record, &doctor).await;
}

#[tokio::test]
async fn every_route_refuses_a_doctor_with_only_a_cancelled_booking() {
    let (app, record) = start_app_with_record().await;
    let doctor = app.create_doctor_with_hours().await;
    let booking = app
        .book_confirmed_appointment(&record.patient, &doctor, WEDNESDAY_SLOT)
        .await;
    booking
        .post_transition(&record.patient, "cancel")
        .await
        .expect_status(200);

    assert_every_route_refuses(&record, &doctor).await;
}

#[tokio::test]
async fn every_route_refuses_a_pharmacist_even_with_an_order() {
    let (app, record) = start_app_with_record().await;
    let pharmacist = app.create_pharmacist().await;
    record
        .create_order(&pharmacist, "House 12, Model Town")
        .await;

    assert_every_route_refuses(&record, &pharmacist).await;
}

#[tokio::test]
async fn every_route_refuses_an_admin() {
    let (app, record) = start_app_with_record().await;

    assert_every_route_refuses(&record, &app.create_admin().await).await;
}

#[tokio::test]
async fn unknown_record_id_is_refused_without_access_to_the_patient() {
    let (app, record) = start_app_with_record().await;
    let path = record
        .patient
        .build_path(&format!("allergies/{}", Uuid::nil()));

    let response = app.create_doctor().await.delete(&path).await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn record_id_is_not_found_under_another_patients_path() {
    let (app, record) = start_app_with_record().await;
    let caller = app.create_patient().await;
    let nested_routes = list_record_routes().filter(|route| route.path.matches('{').count() == 2);

    for route in nested_routes {
        let path = route
            .path
            .replace("{patient}", &caller.patient_id.to_string());
        let response = route.send_to_path(&path, &caller, &record).await;
        assert_eq!(response.status, 404, "{route:?}: {}", response.body);
    }
}

#[tokio::test]
async fn another_patient_cannot_attach_the_file_to_their_own_record() {
    let (app, record) = start_app_with_record().await;
    let caller = app.create_patient().await;
    let result = json!({ "testName": "CBC", "fileIds": [record.fill_ids("{lab_file}")] });

    let response = caller.post(&caller.build_path("lab-results"), result).await;

    response.expect_problem(422, "file_not_attachable");
}

#[tokio::test]
async fn doctor_without_an_active_appointment_reads_only_what_they_authored() {
    let (app, record) = start_app_with_record().await;
    app.mark_appointments_completed(&record.doctor).await;

    let mut readable_paths = Vec::new();
    for route in list_record_routes().filter(|route| route.method == "GET") {
        if route.send_as(&record.doctor, &record).await.status != 403 {
            readable_paths.push(route.path);
        }
    }

    assert_eq!(
        readable_paths,
        [
            "/patients/{patient}/overview",
            "/patients/{patient}/timeline",
            "/patients/{patient}/lab-orders",
            "/lab-orders/{lab_order}",
            "/appointments/{appointment}/note",
            "/patients/{patient}/prescriptions",
            "/prescriptions/{prescription}",
        ]
    );
}
