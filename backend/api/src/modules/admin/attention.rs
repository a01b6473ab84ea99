use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::failing_jobs::MIN_FAILING_ATTEMPT_COUNT;
use crate::{
    ApiResult, AppState,
    http::{ADMIN, Json, Session},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QueueSummary {
    count: i64,
    oldest_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletionQueueSummary {
    count: i64,
    next_due_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AttentionSummary {
    verifications: QueueSummary,
    deletions: DeletionQueueSummary,
    /// Appointments that a patient reported as not having happened.
    reports: QueueSummary,
    /// Includes refunds, which are jobs.
    failing_jobs: QueueSummary,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_attention_summary))
}

#[utoipa::path(get, path = "/attention-summary", responses((status = OK, body = AttentionSummary)))]
async fn get_attention_summary(
    Session { mut context, .. }: Session<ADMIN>,
) -> ApiResult<Json<AttentionSummary>> {
    let verifications = sqlx::query_as!(
        QueueSummary,
        "SELECT COUNT(*) AS count, MIN(submitted_at) AS oldest_at
         FROM verifications JOIN users ON users.id = verifications.user_id
         WHERE verifications.status = 'pending' AND users.status = 'pending'",
    )
    .fetch_one(context.connection())
    .await?;
    let deletions = sqlx::query_as!(
        DeletionQueueSummary,
        "SELECT COUNT(*) AS count, MIN(due_at) AS next_due_at
         FROM deletion_requests WHERE status = 'open'",
    )
    .fetch_one(context.connection())
    .await?;
    let reports = sqlx::query_as!(
        QueueSummary,
        "SELECT COUNT(*) AS count, MIN(reported_at) AS oldest_at
         FROM appointments WHERE report_status = 'open'",
    )
    .fetch_one(context.connection())
    .await?;
    let failing_jobs = sqlx::query_as!(
        QueueSummary,
        "SELECT COUNT(*) AS count, MIN(created_at) AS oldest_at
         FROM outbox_jobs WHERE attempt_count >= ?",
        MIN_FAILING_ATTEMPT_COUNT,
    )
    .fetch_one(context.connection())
    .await?;
    Ok(Json(AttentionSummary {
        verifications,
        deletions,
        reports,
        failing_jobs,
    }))
}
