mod review;
mod submission;

use nabz_api::identity::{Role, UserStatus};
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};

use crate::support::{TestApp, professionals::submit_licence};

fn build_licence(licence_no: &str) -> Value {
    json!({ "licenceNo": licence_no, "specialty": "cardiology" })
}

/// An app, an admin, and a doctor whose first submission is in the queue.
async fn start_review() -> (TestApp, Account, Account) {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;
    submit_licence(&doctor, build_licence("12345-P"))
        .await
        .expect_status(200);
    (app, admin, doctor)
}

async fn approve_licence(admin: &Account, doctor: &Account, version: u32) -> ApiResponse {
    admin
        .post(
            &format!("/verifications/{}/approve", doctor.id),
            json!({ "version": version }),
        )
        .await
}

async fn reject_licence(admin: &Account, doctor: &Account, reason: &str) -> ApiResponse {
    admin
        .post(
            &format!("/verifications/{}/reject", doctor.id),
            json!({ "version": 1, "reason": reason }),
        )
        .await
}

async fn get_account_status(account: &Account) -> Value {
    account.get("/me").await.expect_status(200)["status"].take()
}
