use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{PDF_CONTENT, TestApp, patients::build_full_patient_request};

const RECORD_TABLES: [&str; 6] = [
    "patients",
    "vitals",
    "allergies",
    "family_history",
    "medications",
    "lab_orders",
];

async fn start_app_with_request() -> (TestApp, Account, Value) {
    let app = TestApp::start().await;
    let account = app.create_account(Role::Patient, UserStatus::Active).await;
    let request = build_full_patient_request(&account, "زویا O'Neil").await;
    (app, account, request)
}

async fn assert_row_count_in_each_table(app: &TestApp, expected_count: i64) {
    for table in RECORD_TABLES {
        assert_eq!(app.count_rows(table).await, expected_count, "{table}");
    }
}

#[tokio::test]
async fn every_value_reads_back_unchanged() {
    let (_app, account, request) = start_app_with_request().await;

    let patient_id = account.post("/patients", request).await.expect_created_id();

    let expected_values = [
        ("", "/name", json!("زویا O'Neil")),
        ("", "/dob", json!("2025-09-01")),
        ("", "/bloodGroup", json!("B+")),
        ("/vitals", "/items/0/value", json!(100.4)),
        ("/vitals", "/items/0/unit", json!("F")),
        ("/allergies", "/items/0/severity", json!("severe")),
        (
            "/family-history",
            "/items/0/condition",
            json!("زویا O'Neil"),
        ),
        ("/medications", "/items/0/stopDate", json!("2027-03-07")),
        ("/lab-orders", "/items/0/testedOn", json!("2027-02-20")),
        (
            "/lab-orders",
            "/items/0/resultValues/0/value",
            json!("زویا O'Neil"),
        ),
        ("/files", "/items/0/label", json!("زویا O'Neil")),
    ];
    for (collection, pointer, expected) in expected_values {
        let body = account
            .get(&format!("/patients/{patient_id}{collection}"))
            .await
            .expect_status(200);
        assert_eq!(
            body.pointer(pointer),
            Some(&expected),
            "{collection}{pointer}"
        );
    }
}

#[tokio::test]
async fn failure_of_the_last_record_stores_nothing() {
    let (app, account, mut request) = start_app_with_request().await;
    let other_upload = app
        .create_doctor()
        .await
        .upload_file("Report", PDF_CONTENT)
        .await;
    request["fileIds"] = json!([other_upload.expect_created_id()]);

    let response = account.post("/patients", request).await;

    response.expect_problem(422, "file_not_attachable");
    assert_row_count_in_each_table(&app, 0).await;
    assert_eq!(app.count_rows("files WHERE parent_id IS NOT NULL").await, 0);
}

#[tokio::test]
async fn repeated_request_stores_each_record_once() {
    let (app, account, request) = start_app_with_request().await;
    let send_request = || account.post_with_idempotency_key("/patients", "draft", request.clone());

    let (first, second) = tokio::join!(send_request(), send_request());

    assert_eq!(first.expect_created_id(), second.expect_created_id());
    assert_row_count_in_each_table(&app, 1).await;
}

#[tokio::test]
async fn invalid_value_is_reported_at_its_path_in_the_request() {
    let (_app, account, valid_request) = start_app_with_request().await;
    let cases = [
        ("/name", json!(" "), "name"),
        ("/dob", json!("2027-03-02"), "dob"),
        ("/dob", json!("31/12/1990"), "dob"),
        ("/vitals/0/value", json!(3400), "vitals[0].value"),
        (
            "/labResults/0/testedOn",
            json!("2027-03-02"),
            "labResults[0].testedOn",
        ),
    ];

    for (pointer, value, expected_field) in cases {
        let mut request = valid_request.clone();
        *request.pointer_mut(pointer).unwrap() = value;
        let problem = account.post("/patients", request).await.expect_status(422);
        assert_eq!(problem["errors"][0]["field"], expected_field);
    }
}

#[tokio::test]
async fn no_known_allergies_is_recorded() {
    let (_app, account, mut request) = start_app_with_request().await;
    request["allergies"] = json!([]);
    request["hasNoKnownAllergies"] = json!(true);

    let patient_id = account.post("/patients", request).await.expect_created_id();

    let summary = account
        .get(&format!("/patients/{patient_id}/allergy-summary"))
        .await;
    assert_eq!(summary.expect_status(200)["hasNoKnownAllergies"], true);
}
