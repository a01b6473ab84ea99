use std::sync::Arc;

use askama::Template;
use axum::{
    Form, Json, Router,
    extract::{Path, State},
    http::StatusCode,
    response::Html,
    routing::post,
};
use nabz_api::ports::{CHECKOUT_RETURN_PATH, ChargeStatus};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{FakePaymentGateway, SignedResult};

#[derive(Deserialize)]
struct CallbackRequest {
    status: ChargeStatus,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CheckoutForm {
    amount_pkr: u32,
    is_approved: bool,
}

#[derive(Template)]
#[template(path = "checkout_redirect.html")]
struct RedirectPage {
    return_path: &'static str,
    result: Value,
}

impl FakePaymentGateway {
    pub fn create_router(self: Arc<Self>) -> Router {
        Router::new()
            .route(
                "/dev/charges/{gateway_ref}/callback",
                post(trigger_callback),
            )
            .route("/dev/charges/{gateway_ref}/checkout", post(submit_checkout))
            .with_state(self)
    }
}

/// Replies with the server's own reply to the callback.
async fn trigger_callback(
    State(gateway): State<Arc<FakePaymentGateway>>,
    Path(gateway_ref): Path<String>,
    Json(request): Json<CallbackRequest>,
) -> (StatusCode, Json<Value>) {
    let response = gateway.send_callback(&gateway_ref, request.status).await;
    let status = StatusCode::from_u16(response.status).expect("status came from a response");
    (status, Json(response.body))
}

/// An amount that ends in 1 fails, one that ends in 2 is delayed, and any other is paid.
async fn submit_checkout(
    State(gateway): State<Arc<FakePaymentGateway>>,
    Path(gateway_ref): Path<String>,
    Form(form): Form<CheckoutForm>,
) -> Html<String> {
    let status = match (form.is_approved, form.amount_pkr % 10) {
        (false, _) | (true, 1) => ChargeStatus::Failed,
        (true, 2) => ChargeStatus::Pending,
        (true, _) => ChargeStatus::Paid,
    };
    let amount_paisa = u64::from(form.amount_pkr) * 100;
    let page = RedirectPage {
        return_path: CHECKOUT_RETURN_PATH,
        result: json!(SignedResult::new(&gateway_ref, status, Some(amount_paisa))),
    };
    if status == ChargeStatus::Pending {
        let payment_delay = *gateway.payment_delay.lock().unwrap();
        tokio::spawn(async move {
            tokio::time::sleep(payment_delay).await;
            gateway
                .send_callback(&gateway_ref, ChargeStatus::Paid)
                .await
        });
    } else {
        gateway.send_callback(&gateway_ref, status).await;
    }
    Html(
        page.render()
            .expect("the template has no fallible expression"),
    )
}
