use axum::response::NoContent;
use chrono::{DateTime, Utc};
use futures_util::FutureExt;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiError, ApiResult, AppState, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    events::Audience,
    http::{ADMIN, Json, Page, PageQuery, Path, Query, Session},
    identity::Role,
};

/// Fewer attempts are a transient failure, which the outbox's own retries resolve.
pub const MIN_FAILING_ATTEMPT_COUNT: u32 = 3;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FailingJob {
    id: Uuid,
    kind: String,
    attempt_count: u32,
    created_at: DateTime<Utc>,
    next_attempt_at: DateTime<Utc>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_failing_jobs))
        .routes(routes!(retry_failing_job))
}

#[utoipa::path(
    get,
    path = "/failing-jobs",
    params(PageQuery),
    responses((status = OK, body = Page<FailingJob>)),
)]
async fn list_failing_jobs(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FailingJob>>> {
    let jobs = sqlx::query_as!(
        FailingJob,
        "SELECT id, kind, attempt_count, created_at, run_at AS next_attempt_at FROM outbox_jobs
         WHERE attempt_count >= ? AND id > ? ORDER BY id LIMIT ?",
        MIN_FAILING_ATTEMPT_COUNT,
        page.decode_cursor()?.unwrap_or(Uuid::nil()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Json(Page::from_rows(jobs, &page, |job| job.id)))
}

/// Makes the job due now, unless an attempt is running.
#[utoipa::path(post, path = "/failing-jobs/{id}/retry", responses((status = NO_CONTENT)))]
async fn retry_failing_job(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| reschedule_job(transaction, user.id, id).boxed())
        .await?;
    Ok(NoContent)
}

async fn reschedule_job(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    job_id: Uuid,
) -> ApiResult<()> {
    // last_error is NULL during an attempt. Ending its lease would let another instance send the
    // same refund concurrently.
    let result = sqlx::query!(
        "UPDATE outbox_jobs SET run_at = IF(last_error IS NULL, run_at, ?)
         WHERE id = ? AND attempt_count >= ?",
        transaction.now(),
        job_id,
        MIN_FAILING_ATTEMPT_COUNT,
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::Job, job_id));
    }
    transaction.wake_outbox_after_commit();
    transaction.publish_change(Audience::Role(Role::Admin), RecordType::Job, job_id);
    let entry = NewAuditEntry::new(admin_id, AuditAction::Retry, RecordType::Job, job_id);
    write_audit_entry(transaction, entry).await
}
