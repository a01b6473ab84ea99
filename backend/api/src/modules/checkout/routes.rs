use axum::{
    extract::State,
    http::StatusCode,
    response::{Html, IntoResponse, Response},
};
use bytes::Bytes;
use futures_util::FutureExt;
use serde_json::Value;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{inquiry::schedule_first_inquiry, service::process_callback};
use crate::{
    ApiError, ApiResult, AppState,
    database::Context,
    http::{Json, Path},
    modules::payments::{PaymentStatus, find_charge},
    ports::{
        CHECKOUT_CALLBACK_PATH, CHECKOUT_RETURN_PATH, Callback, CallbackChannel, call_with_timeout,
    },
};

/// Sends the browser back to the app. It states no outcome: the app reads that from the payment.
const RETURN_PAGE: Html<&str> = Html(include_str!("return_page.html"));

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_checkout_page))
        .routes(routes!(receive_browser_return))
        .routes(routes!(receive_gateway_callback))
}

/// A payment's `checkoutUrl`. When the payment is not pending, it leads back to the app.
#[utoipa::path(
    get,
    path = "/checkout/{reference}",
    security(()),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_checkout_page(
    State(state): State<AppState>,
    Path(reference): Path<String>,
) -> ApiResult<Response> {
    let mut context = Context::acquire(&state).await?;
    let charge = find_charge(&mut context, &reference)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                StatusCode::NOT_FOUND,
                "not_found",
                "no charge has this reference",
            )
        })?;
    if charge.status != PaymentStatus::Pending {
        return Ok(RETURN_PAGE.into_response());
    }
    context
        .run_transaction(|transaction| {
            schedule_first_inquiry(transaction, charge.payment_id).boxed()
        })
        .await?;
    drop(context);

    let gateway = &state.ports.payment_gateway;
    let page = call_with_timeout(gateway.render_checkout_page(&charge.details))
        .await
        .map_err(|cause| ApiError::unavailable("gateway_unavailable", &cause))?;
    Ok(Html(page).into_response())
}

/// The gateway's signed result, posted by the payer's browser.
#[utoipa::path(
    post,
    path = CHECKOUT_RETURN_PATH,
    security(()),
    request_body(content = Object, content_type = "application/x-www-form-urlencoded"),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn receive_browser_return(
    State(state): State<AppState>,
    body: Bytes,
) -> ApiResult<Html<&'static str>> {
    let channel = CallbackChannel::BrowserReturn;
    process_callback(&state, &Callback { channel, body }).await?;
    Ok(RETURN_PAGE)
}

/// The gateway's signed result, posted by its server.
#[utoipa::path(
    post,
    path = CHECKOUT_CALLBACK_PATH,
    security(()),
    request_body = Object,
    responses((status = OK, body = Object)),
)]
async fn receive_gateway_callback(
    State(state): State<AppState>,
    body: Bytes,
) -> ApiResult<Json<Value>> {
    let channel = CallbackChannel::Server;
    process_callback(&state, &Callback { channel, body }).await?;
    Ok(Json(state.ports.payment_gateway.build_callback_reply()))
}
