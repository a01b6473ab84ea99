use nabz_dev::client::ApiResponse;
use serde_json::{Value, json};

use crate::support::TestApp;

async fn put_version(app: &TestApp, version: Value) -> ApiResponse {
    app.create_admin().await.put("/app-version", version).await
}

#[tokio::test]
async fn minimum_is_zero_until_a_version_is_published() {
    let app = TestApp::start().await;

    let version = app.anonymous.get("/app-version").await.expect_status(200);

    assert_eq!(version["minRequired"], "0.0.0");
}

#[tokio::test]
async fn typed_versions_are_normalized_and_compared_numerically() {
    let app = TestApp::start().await;

    put_version(&app, json!({ "latest": " v1.10 ", "minRequired": "۱.۹.۰" }))
        .await
        .expect_status(200);

    let version = app.anonymous.get("/app-version").await.expect_status(200);
    assert_eq!(version["latest"], "1.10.0");
    assert_eq!(version["minRequired"], "1.9.0");
}

#[tokio::test]
async fn update_is_audited() {
    let app = TestApp::start().await;

    put_version(&app, json!({ "latest": "2", "minRequired": "1" }))
        .await
        .expect_status(200);

    assert_eq!(
        app.count_rows("audit_entries WHERE target_type = 'app_version'")
            .await,
        1
    );
}

#[tokio::test]
async fn minimum_above_latest_is_rejected() {
    let app = TestApp::start().await;

    let response = put_version(&app, json!({ "latest": "1.9.0", "minRequired": "1.10.0" })).await;

    response.expect_field_error("minRequired", "minimum_above_latest");
}

#[tokio::test]
async fn malformed_version_is_rejected() {
    let app = TestApp::start().await;
    for latest in ["", "new", "1.2.3.4", "1..2", "-1", "99999999999999999999"] {
        let response = put_version(&app, json!({ "latest": latest, "minRequired": "0" })).await;

        response.expect_field_error("latest", "invalid_version");
    }
}

#[tokio::test]
async fn store_link_must_be_https() {
    let app = TestApp::start().await;
    let version = json!({ "latest": "1", "minRequired": "1", "iosStoreUrl": "javascript:void(0)" });

    put_version(&app, version)
        .await
        .expect_field_error("iosStoreUrl", "invalid");
}
