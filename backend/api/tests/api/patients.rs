use nabz_api::ports::ChargeStatus;
use nabz_dev::client::ApiResponse;
use serde_json::{Value, json};

use crate::support::{
    TestApp,
    appointments::{WEDNESDAY_SLOT, start_booking_app},
    json::collect_field,
    patients::{TestPatient, TreatedPatient, build_full_patient_request},
};

fn build_child() -> Value {
    json!({ "name": "Zoya Tariq", "dob": "2025-09-01", "sex": "female", "bloodGroup": "B+" })
}

#[tokio::test]
async fn only_the_first_patient_is_the_account_holder() {
    let app = TestApp::start().await;
    let account = app.create_patient().await;

    account
        .post("/patients", build_child())
        .await
        .expect_status(201);

    let page = account.get("/patients").await.expect_status(200);
    assert_eq!(
        collect_field(&page["items"], "isAccountHolder"),
        json!([true, false])
    );
}

#[tokio::test]
async fn twenty_first_patient_of_an_account_is_409() {
    let app = TestApp::start().await;
    let account = app.create_patient().await;
    for _ in 0..19 {
        account
            .post("/patients", build_child())
            .await
            .expect_status(201);
    }

    let response = account.post("/patients", build_child()).await;

    response.expect_problem(409, "too_many_patients");
}

#[tokio::test]
async fn update_keeps_absent_fields() {
    let app = TestApp::start().await;
    let account = app.create_patient().await;
    let id = account
        .post("/patients", build_child())
        .await
        .expect_created_id();

    let response = account
        .patch(&format!("/patients/{id}"), json!({ "name": "Zoya T" }))
        .await;

    let patient = response.expect_status(200);
    assert_eq!(
        [&patient["name"], &patient["dob"], &patient["bloodGroup"]],
        ["Zoya T", "2025-09-01", "B+"]
    );
}

#[tokio::test]
async fn null_blood_group_clears_it() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    let id = doctor
        .post("/patients", build_child())
        .await
        .expect_created_id();
    let path = format!("/patients/{id}");

    doctor
        .patch(&path, json!({ "bloodGroup": null }))
        .await
        .expect_status(200);

    assert_eq!(
        doctor.get(&path).await.expect_status(200)["bloodGroup"],
        Value::Null
    );
}

#[tokio::test]
async fn update_refuses_a_future_birth_date() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let path = format!("/patients/{}", patient.patient_id);

    let response = patient.patch(&path, json!({ "dob": "2027-03-02" })).await;

    response.expect_field_error("dob", "date_in_future");
}

#[tokio::test]
async fn treating_doctor_cannot_edit_the_demographics_of_an_accounts_patient() {
    let app = TestApp::start().await;
    let TreatedPatient {
        patient, doctor, ..
    } = app.create_treated_patient().await;
    let path = format!("/patients/{}", patient.patient_id);

    let response = doctor.patch(&path, json!({ "name": "Someone Else" })).await;

    response.expect_problem(403, "access_denied");
    assert_eq!(patient.get(&path).await.body["name"], "Sana Tariq");
}

async fn create_family_member(holder: &TestPatient) -> TestPatient {
    let request = build_full_patient_request(holder, "Zoya").await;
    TestPatient {
        account: holder.account.clone(),
        patient_id: holder.post("/patients", request).await.expect_created_id(),
    }
}

async fn delete_patient(patient: &TestPatient) -> ApiResponse {
    patient
        .delete(&format!("/patients/{}", patient.patient_id))
        .await
}

#[tokio::test]
async fn deleting_a_family_member_deletes_their_records_and_files() {
    let app = TestApp::start().await;
    let member = create_family_member(&app.create_patient().await).await;

    delete_patient(&member).await.expect_status(204);

    app.run_due_jobs().await;
    assert_eq!(app.count_rows("patients").await, 1);
    assert_eq!(app.count_rows("medications").await, 0);
    assert_eq!(app.count_stored_files(), 0);
}

#[tokio::test]
async fn family_member_with_an_appointment_cannot_be_deleted() {
    let app = TestApp::start().await;
    let member = create_family_member(&app.create_patient().await).await;
    app.insert_appointment(&member, &app.create_doctor().await, "completed")
        .await;

    let response = delete_patient(&member).await;

    response.expect_problem(409, "patient_not_deletable");
}

#[tokio::test]
async fn account_holder_cannot_be_deleted() {
    let app = TestApp::start().await;

    let response = delete_patient(&app.create_patient().await).await;

    response.expect_problem(409, "patient_not_deletable");
}

#[tokio::test]
async fn family_member_can_be_deleted_once_their_unpaid_hold_expires() {
    let (app, holder, doctor) = start_booking_app().await;
    let member = create_family_member(&holder).await;
    member.hold_slot(&doctor, WEDNESDAY_SLOT).await;

    for (now, expected_status) in [("2027-03-01 09:09:59", 409), ("2027-03-01 09:10:00", 204)] {
        app.set_time(now);

        delete_patient(&member).await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn late_payment_for_a_deleted_family_member_is_refunded() {
    let (app, holder, doctor) = start_booking_app().await;
    let member = create_family_member(&holder).await;
    let hold = member.hold_slot(&doctor, WEDNESDAY_SLOT).await;
    app.set_time("2027-03-01 09:10:00");
    delete_patient(&member).await.expect_status(204);

    app.send_callback(hold.payment_id, ChargeStatus::Paid).await;

    let payment = holder.get_payment(hold.payment_id).await;
    assert_eq!(payment["status"], "refund_pending");
}
