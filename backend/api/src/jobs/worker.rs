use std::time::Duration;

use anyhow::anyhow;
use chrono::TimeDelta;
use futures_util::{FutureExt, future::join_all};
use uuid::Uuid;

use super::JobHandler;
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
};

const BATCH_SIZE: u32 = 8;
const POLL_INTERVAL: Duration = Duration::from_secs(2);
/// A claimed job becomes due again after this long, in case its instance died.
const LEASE_DURATION: TimeDelta = TimeDelta::minutes(2);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);

struct ClaimedJob {
    id: Uuid,
    kind: String,
    ciphertext: Vec<u8>,
    attempt_count: u32,
}

pub async fn run_outbox_worker(state: AppState, handlers: Vec<JobHandler>) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = run_due_jobs(&state, &handlers).await {
            tracing::error!("outbox poll failed: {error:#}");
        }
        tokio::select! {
            () = state.outbox_signal.notified() => {}
            () = state.shutdown.cancelled() => {}
            () = tokio::time::sleep(POLL_INTERVAL) => {}
        }
    }
}

/// Runs jobs until none is due.
pub async fn run_due_jobs(state: &AppState, handlers: &[JobHandler]) -> ApiResult<()> {
    while !state.shutdown.is_cancelled() {
        let jobs = Context::acquire(state)
            .await?
            .run_transaction(|transaction| claim_due_jobs(transaction).boxed())
            .await?;
        if jobs.is_empty() {
            break;
        }
        let results = join_all(jobs.into_iter().map(|job| run_job(state, handlers, job))).await;
        results.into_iter().collect::<ApiResult<()>>()?;
    }
    Ok(())
}

async fn claim_due_jobs(transaction: &mut Transaction<'_>) -> ApiResult<Vec<ClaimedJob>> {
    let now = transaction.now();
    let jobs = sqlx::query_as!(
        ClaimedJob,
        "SELECT id, kind, ciphertext, attempt_count FROM outbox_jobs
         WHERE run_at <= ? ORDER BY run_at LIMIT ? FOR UPDATE SKIP LOCKED",
        now,
        BATCH_SIZE,
    )
    .fetch_all(transaction.connection())
    .await?;
    for job in &jobs {
        // A NULL last_error marks the attempt as running, so an admin's retry leaves it alone.
        sqlx::query!(
            "UPDATE outbox_jobs SET run_at = ?, attempt_count = attempt_count + 1, last_error = NULL
             WHERE id = ?",
            now + LEASE_DURATION,
            job.id,
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(jobs)
}

async fn run_job(state: &AppState, handlers: &[JobHandler], job: ClaimedJob) -> ApiResult<()> {
    let result = match handlers.iter().find(|handler| handler.kind == job.kind) {
        // In its own task, a job's panic is a failed attempt and does not stop the worker.
        Some(handler) => tokio::spawn((handler.run)(state.clone(), job.id, job.ciphertext))
            .await
            .unwrap_or_else(|panic| Err(ApiError::Internal(panic.into()))),
        None => Err(anyhow!("job kind {} has no handler", job.kind).into()),
    };
    let Err(error) = result else {
        sqlx::query!("DELETE FROM outbox_jobs WHERE id = ?", job.id)
            .execute(&state.pool)
            .await?;
        return Ok(());
    };

    tracing::warn!(job_id = %job.id, kind = job.kind, "job failed: {error:#}");
    let retry_delay =
        (FIRST_RETRY_DELAY * 2_i32.saturating_pow(job.attempt_count)).min(MAX_RETRY_DELAY);
    sqlx::query!(
        "UPDATE outbox_jobs SET run_at = ?, last_error = LEFT(?, 500) WHERE id = ?",
        state.now() + retry_delay,
        format!("{error:#}"),
        job.id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
