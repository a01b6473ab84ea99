mod access;
mod flags;
mod orders;
mod results;

use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};

use crate::support::{
    TestApp,
    patients::{TestPatient, TreatedPatient},
};

/// An app with a doctor's order for HbA1c, its patient and doctor, and its path.
async fn start_app_with_order() -> (TestApp, TestPatient, Account, String) {
    let app = TestApp::start().await;
    let TreatedPatient {
        patient, doctor, ..
    } = app.create_treated_patient().await;
    let order = json!({ "testName": "HbA1c" });
    let response = doctor.post(&patient.build_path("lab-orders"), order).await;
    let path = format!("/lab-orders/{}", response.expect_created_id());
    (app, patient, doctor, path)
}

async fn put_result(author: &Account, order_path: &str, result: Value) -> ApiResponse {
    author.put(&format!("{order_path}/result"), result).await
}

fn build_result(test_name: &str) -> Value {
    json!({
        "testName": test_name,
        "resultValues": [{ "name": "HbA1c", "value": "7.80", "unit": "%", "range": { "high": 5.6 } }],
    })
}

async fn count_notifications(app: &TestApp, account: &Account, kind: &str) -> i64 {
    let user_id = account.id.simple();
    app.count_rows(&format!(
        "notifications WHERE kind = '{kind}' AND user_id = X'{user_id}'"
    ))
    .await
}
