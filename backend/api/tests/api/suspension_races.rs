//! A suspension that commits between a request's session check and its write.

use std::time::Duration;

use nabz_dev::client::ApiResponse;
use serde_json::json;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use crate::support::{
    TestApp,
    appointments::{WEDNESDAY_SLOT, start_booking_app},
};

const LOCK_WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);
const LOCKING_STATEMENTS: &str = "information_schema.processlist
    WHERE db = DATABASE() AND id <> CONNECTION_ID() AND info LIKE '%FOR UPDATE%'";

/// Commits the suspension once `request` has passed its session check and sent a locking read.
async fn suspend_during_request(
    app: &TestApp,
    user_id: Uuid,
    request: impl Future<Output = ApiResponse>,
) -> ApiResponse {
    let mut suspension = app.state.pool.begin().await.unwrap();
    sqlx::query("UPDATE users SET status = 'suspended' WHERE id = ?")
        .bind(user_id)
        .execute(&mut *suspension)
        .await
        .unwrap();
    let commit = timeout(LOCK_WAIT_TIMEOUT, async {
        while app.count_rows(LOCKING_STATEMENTS).await == 0 {
            sleep(POLL_INTERVAL).await;
        }
        suspension.commit().await.unwrap();
    });
    let (response, commit_result) = tokio::join!(request, commit);
    commit_result.expect("the request locks the account's row");
    response
}

#[tokio::test]
async fn concurrent_booking_is_401() {
    let (app, patient, doctor) = start_booking_app().await;
    let request = patient.request_slot(&doctor, WEDNESDAY_SLOT);

    let response = suspend_during_request(&app, patient.id, request).await;

    response.expect_status(401);
}

#[tokio::test]
async fn concurrent_family_member_creation_is_401() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let child = json!({ "name": "Zoya", "dob": "2025-09-01", "sex": "female" });

    let response = suspend_during_request(&app, patient.id, patient.post("/patients", child)).await;

    response.expect_status(401);
}
