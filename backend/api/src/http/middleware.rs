use std::time::{Duration, Instant};

use axum::{
    Router,
    body::{Body, Bytes},
    extract::{DefaultBodyLimit, FromRequest, MatchedPath, Request, State},
    http::{HeaderName, HeaderValue, Method, StatusCode, header},
    middleware::{Next, from_fn_with_state},
    response::Response,
};
use tower_http::{set_header::SetResponseHeaderLayer, timeout::TimeoutBody};
use tracing::Instrument;

use crate::{ApiError, ApiResult, AppState, database::IdempotencyKey};

/// Unix milliseconds. The app counts down from it, because a phone's clock can be wrong.
pub const SERVER_TIME_HEADER: HeaderName = HeaderName::from_static("x-server-time");

const MAX_JSON_BODY_BYTES: usize = 1024 * 1024;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
const UPLOAD_TIMEOUT: Duration = Duration::from_mins(10);
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(30);

/// A request passes through `layers` from first to last. They are one tuple, because every
/// `Router::layer` call adds a boxed service that each request clones.
pub fn apply_middleware(router: Router<AppState>, state: &AppState) -> Router {
    let clock_state = state.clone();
    let server_time_layer =
        SetResponseHeaderLayer::overriding(SERVER_TIME_HEADER, move |_: &Response| {
            Some(HeaderValue::from(clock_state.now().timestamp_millis()))
        });
    let layers = (
        from_fn_with_state(state.clone(), log_request),
        server_time_layer,
        SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ),
        SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ),
        DefaultBodyLimit::max(MAX_JSON_BODY_BYTES),
        from_fn_with_state(state.clone(), run_to_completion),
    );
    router
        .fallback(async || {
            ApiError::new(
                StatusCode::NOT_FOUND,
                "route_not_found",
                "no route has this path",
            )
        })
        .method_not_allowed_fallback(async || {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "method_not_allowed",
                "the route does not accept this method",
            )
        })
        .layer(layers)
        .with_state(state.clone())
}

/// Logs the route's template, never the URL: a query string can hold a searched name.
async fn log_request(State(state): State<AppState>, request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    // A load balancer's probes would dilute the error rate and the latency that admins see.
    let is_probe = matches!(route, Some("/health" | "/ready"));
    let span = tracing::info_span!("request", method = %request.method(), route);
    let response = next.run(request).instrument(span.clone()).await;
    let (status, latency) = (response.status(), started_at.elapsed());
    if !is_probe {
        state.request_stats.record_response(status, latency);
    }
    span.in_scope(|| {
        tracing::info!(
            status = status.as_u16(),
            latency_us = latency.as_micros() as u64
        )
    });
    response
}

/// Runs the handler in its own task. A disconnect or a timeout then ends the reply, but never a
/// transaction or the steps after its commit.
async fn run_to_completion(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let timeout = if is_upload(&request) {
        UPLOAD_TIMEOUT
    } else {
        REQUEST_TIMEOUT
    };
    let task = state
        .tasks
        .spawn(run_with_buffered_body(request, next).in_current_span());
    match tokio::time::timeout(timeout, task).await {
        Ok(result) => result.map_err(|panic| ApiError::Internal(panic.into()))?,
        Err(_) => Err(ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "timeout",
            format!("the request did not finish within {timeout:?}"),
        )),
    }
}

/// Reads the body before the handler takes a database connection, so a slow client holds none.
async fn run_with_buffered_body(request: Request, next: Next) -> ApiResult<Response> {
    let is_streamed = is_upload(&request) || request.method() == Method::GET;
    let (mut parts, body) = request.into_parts();
    let mut body = Body::new(TimeoutBody::new(BODY_IDLE_TIMEOUT, body));
    let mut bytes = Bytes::new();
    if !is_streamed {
        bytes = read_body(Request::from_parts(parts.clone(), body)).await?;
        body = Body::from(bytes.clone());
    }
    if let Some(key) = parts.headers.get("idempotency-key") {
        let key = IdempotencyKey::new(key.as_bytes(), parts.uri.path(), &bytes);
        parts.extensions.insert(key);
    }
    Ok(next.run(Request::from_parts(parts, body)).await)
}

async fn read_body(request: Request) -> ApiResult<Bytes> {
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| match rejection.status() {
            status @ StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
                status,
                "body_too_large",
                format!("the body exceeds {MAX_JSON_BODY_BYTES} bytes"),
            ),
            status => ApiError::new(status, "invalid_body", rejection.body_text()),
        })
}

fn is_upload(request: &Request) -> bool {
    request.method() == Method::POST && request.uri().path() == "/files"
}
