//! JSON logs and Prometheus metrics.

use std::{net::SocketAddr, time::Instant};

use anyhow::{Context, Result};
use axum::{
    extract::{MatchedPath, Request},
    middleware::Next,
    response::Response,
};
use metrics_exporter_prometheus::PrometheusBuilder;
use nabz_api::http::LATENCY_BUCKET_BOUNDS_MS;
use tracing_subscriber::{EnvFilter, filter::LevelFilter};

pub fn install_json_logger() {
    let filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}

/// Metrics have their own listener, so the public proxy cannot reach them.
pub fn start_metrics_listener(address: SocketAddr) -> Result<()> {
    PrometheusBuilder::new()
        .with_http_listener(address)
        .set_buckets(&LATENCY_BUCKET_BOUNDS_MS.map(|bound| f64::from(bound) / 1000.0))?
        .install()
        .context("cannot listen on METRICS_ADDRESS")
}

pub async fn record_request_duration(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str)
        .to_owned();
    // Not the method itself: a client can invent methods, and each would add a time series.
    let access = if request.method().is_safe() {
        "read"
    } else {
        "write"
    };
    let response = next.run(request).await;
    metrics::histogram!(
        "http_request_duration_seconds",
        "route" => route,
        "access" => access,
        "status" => response.status().as_str().to_owned(),
    )
    .record(started_at.elapsed());
    response
}
