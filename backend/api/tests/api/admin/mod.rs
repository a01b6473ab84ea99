mod admins;
mod attention;
mod audit_log;
mod directory;
mod suspensions;

use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::json;
use uuid::Uuid;

/// `transition` is `suspend` or `restore`.
async fn change_status(admin: &Account, user_id: Uuid, transition: &str) -> ApiResponse {
    admin
        .post(
            &format!("/users/{user_id}/{transition}"),
            json!({ "reason": "Complaint 41" }),
        )
        .await
}
