mod erasure;
mod requests;
mod scenario;
mod stored_text;

use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::json;
use uuid::Uuid;

async fn request_deletion(account: &Account) -> Uuid {
    account
        .post("/deletion-requests", json!({}))
        .await
        .expect_created_id()
}

/// `transition` is `settle` or `complete`.
async fn post_transition(admin: &Account, request_id: Uuid, transition: &str) -> ApiResponse {
    admin
        .post(
            &format!("/deletion-requests/{request_id}/{transition}"),
            json!({}),
        )
        .await
}
