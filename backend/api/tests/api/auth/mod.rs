mod password_reset;
mod sessions;
mod sign_in;
mod sign_up;

use nabz_dev::client::ApiResponse;
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp, json::override_fields};

fn build_sign_up_body(overrides: Value) -> Value {
    let body = json!({
        "role": "patient",
        "name": "Sana Tariq",
        "email": "sana@example.com",
        "phone": "03001234567",
        "password": PASSWORD,
    });
    override_fields(body, overrides)
}

async fn post_sign_up(app: &TestApp, overrides: Value) -> ApiResponse {
    app.anonymous
        .post("/auth/signup", build_sign_up_body(overrides))
        .await
}

async fn fail_sign_in_ten_times(app: &TestApp, email: &str) {
    for _ in 0..10 {
        app.sign_in(email, "wrong password")
            .await
            .expect_status(401);
    }
}
