use serde_json::{Value, json};

use crate::support::{
    TestApp,
    patients::{TreatedPatient, collect_item_fields},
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
    assert_eq!(collect_item_fields(&page, "isAccountHolder"), [true, false]);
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
