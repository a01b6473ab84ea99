use chrono::{Days, NaiveDate};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    MAX_DAY_COUNT,
    activity::list_daily_activity,
    requests::{RequestSummary, list_latency_buckets, summarize_requests},
};
use crate::{
    ApiResult, AppState,
    http::{ADMIN, Json, Query, Session},
};

const DEFAULT_DAY_COUNT: u32 = 7;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct MetricsQuery {
    /// The length of the period, which ends today.
    #[garde(range(min = 1, max = MAX_DAY_COUNT))]
    #[param(minimum = 1, maximum = 90, default = 7)]
    day_count: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MetricTotals {
    new_user_count: i64,
    /// Booked, paid for and not cancelled.
    appointment_count: i64,
    /// Paid and not refunded.
    payment_total_pkr: i64,
    #[serde(flatten)]
    requests: RequestSummary,
}

#[derive(Serialize, ToSchema)]
struct DailyMetrics {
    date: NaiveDate,
    #[serde(flatten)]
    totals: MetricTotals,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Metrics {
    /// Every account that is not deleted, whatever the period.
    user_count: i64,
    totals: MetricTotals,
    days: Vec<DailyMetrics>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_platform_metrics))
}

#[utoipa::path(
    get,
    path = "/platform-metrics",
    params(MetricsQuery),
    responses((status = OK, body = Metrics)),
)]
async fn get_platform_metrics(
    Session { mut context, .. }: Session<ADMIN>,
    Query(query): Query<MetricsQuery>,
) -> ApiResult<Json<Metrics>> {
    let day_count = query.day_count.unwrap_or(DEFAULT_DAY_COUNT);
    let from_date = context.today() - Days::new((day_count - 1).into());
    let activity = list_daily_activity(&mut context, from_date).await?;
    let buckets = list_latency_buckets(&mut context, from_date).await?;

    let days = activity.iter().map(|day| DailyMetrics {
        date: day.date,
        totals: MetricTotals {
            new_user_count: day.new_user_count,
            appointment_count: day.appointment_count,
            payment_total_pkr: day.payment_total_pkr,
            requests: summarize_requests(buckets.iter().filter(|bucket| bucket.date == day.date)),
        },
    });
    Ok(Json(Metrics {
        user_count: activity.last().map_or(0, |today| today.user_count),
        totals: MetricTotals {
            new_user_count: activity.iter().map(|day| day.new_user_count).sum(),
            appointment_count: activity.iter().map(|day| day.appointment_count).sum(),
            payment_total_pkr: activity.iter().map(|day| day.payment_total_pkr).sum(),
            requests: summarize_requests(buckets.iter()),
        },
        days: days.collect(),
    }))
}
