use chrono::NaiveDate;
use futures_util::FutureExt;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    ApiResult, AppState,
    database::{Context, Transaction},
    http::{LATENCY_BUCKET_BOUNDS_MS, RequestCounts},
};

pub struct LatencyBucket {
    pub date: NaiveDate,
    latency_bound_ms: u32,
    request_count: u64,
    error_count: u64,
}

/// A percentile is the upper bound of its histogram bucket, and null without requests.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestSummary {
    request_count: u64,
    /// Responses with a 5xx status.
    error_count: u64,
    p50_latency_ms: Option<u32>,
    p95_latency_ms: Option<u32>,
}

/// `buckets` is sorted by latency.
pub fn summarize_requests<'a>(
    buckets: impl Iterator<Item = &'a LatencyBucket> + Clone,
) -> RequestSummary {
    let request_count: u64 = buckets.clone().map(|bucket| bucket.request_count).sum();
    let find_percentile = |percent: u64| {
        let mut cumulative_count = 0;
        buckets.clone().find_map(|bucket| {
            cumulative_count += bucket.request_count;
            (cumulative_count * 100 >= request_count * percent).then_some(bucket.latency_bound_ms)
        })
    };
    RequestSummary {
        request_count,
        p50_latency_ms: find_percentile(50),
        p95_latency_ms: find_percentile(95),
        error_count: buckets.map(|bucket| bucket.error_count).sum(),
    }
}

pub async fn list_latency_buckets(
    context: &mut Context,
    from_date: NaiveDate,
) -> ApiResult<Vec<LatencyBucket>> {
    Ok(sqlx::query_as!(
        LatencyBucket,
        "SELECT date, latency_bound_ms, request_count, error_count FROM request_metrics
         WHERE date BETWEEN ? AND ? ORDER BY latency_bound_ms",
        from_date,
        context.today(),
    )
    .fetch_all(context.connection())
    .await?)
}

/// Adds this instance's counts to the shared histogram. After a failure they stay in memory, so
/// the errors of a database outage are stored when it ends.
pub async fn flush_request_metrics(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    let counts = state.request_stats.take_counts();
    context
        .run_transaction(|transaction| add_counts(transaction, &counts).boxed())
        .await
        .inspect_err(|_| state.request_stats.restore_counts(counts))
}

async fn add_counts(
    transaction: &mut Transaction<'_>,
    counts_by_bucket: &[RequestCounts],
) -> ApiResult<()> {
    for (counts, latency_bound_ms) in counts_by_bucket.iter().zip(LATENCY_BUCKET_BOUNDS_MS) {
        if counts.request_count == 0 {
            continue;
        }
        sqlx::query!(
            "INSERT INTO request_metrics (date, latency_bound_ms, request_count, error_count)
             VALUES (?, ?, ?, ?)
             ON DUPLICATE KEY UPDATE request_count = request_count + VALUES(request_count),
                error_count = error_count + VALUES(error_count)",
            transaction.today(),
            latency_bound_ms,
            counts.request_count,
            counts.error_count,
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(())
}
