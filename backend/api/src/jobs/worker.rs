use std::time::Duration;

use anyhow::anyhow;
use chrono::TimeDelta;
use futures_util::{FutureExt, future::join_all};
use sqlx::{MySql, QueryBuilder};
use tokio::time::sleep;
use uuid::Uuid;

use super::JobHandler;
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction, push_id_list},
};

const BATCH_SIZE: usize = 16;
/// A batch costs two commits whatever its size, so a busy worker lets jobs accumulate.
const MIN_BATCH_INTERVAL: Duration = Duration::from_millis(50);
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
        match run_batch(&state, &handlers).await {
            Ok(BATCH_SIZE) => continue,
            Ok(_) => {}
            Err(error) => tracing::error!("outbox poll failed: {error:#}"),
        }
        sleep(MIN_BATCH_INTERVAL).await;
        tokio::select! {
            () = state.outbox_signal.notified() => {}
            () = state.shutdown.cancelled() => {}
            () = sleep(POLL_INTERVAL) => {}
        }
    }
}

/// Runs jobs until none is due.
pub async fn run_due_jobs(state: &AppState, handlers: &[JobHandler]) -> ApiResult<()> {
    while run_batch(state, handlers).await? > 0 {}
    Ok(())
}

/// Returns the number of jobs that it attempted.
async fn run_batch(state: &AppState, handlers: &[JobHandler]) -> ApiResult<usize> {
    let jobs = Context::acquire(state)
        .await?
        .run_transaction(|transaction| claim_due_jobs(transaction).boxed())
        .await?;
    if jobs.is_empty() {
        return Ok(0);
    }
    let results = join_all(jobs.iter().map(|job| run_job(state, handlers, job))).await;
    Context::acquire(state)
        .await?
        .run_transaction(|transaction| record_results(transaction, &jobs, &results).boxed())
        .await?;
    Ok(jobs.len())
}

async fn claim_due_jobs(transaction: &mut Transaction<'_>) -> ApiResult<Vec<ClaimedJob>> {
    let now = transaction.now();
    let jobs = sqlx::query_as!(
        ClaimedJob,
        "SELECT id, kind, ciphertext, attempt_count FROM outbox_jobs
         WHERE run_at <= ? ORDER BY run_at LIMIT ? FOR UPDATE SKIP LOCKED",
        now,
        BATCH_SIZE as u64,
    )
    .fetch_all(transaction.connection())
    .await?;
    // A NULL last_error marks the attempt as running, so an admin's retry leaves it alone.
    let mut update = QueryBuilder::new(
        "UPDATE outbox_jobs FORCE INDEX (PRIMARY)
         SET attempt_count = attempt_count + 1, last_error = NULL, run_at = ",
    );
    update.push_bind(now + LEASE_DURATION);
    let job_ids: Vec<_> = jobs.iter().map(|job| job.id).collect();
    execute_for_jobs(transaction, update, &job_ids).await?;
    Ok(jobs)
}

async fn run_job(state: &AppState, handlers: &[JobHandler], job: &ClaimedJob) -> ApiResult<()> {
    let handler = handlers.iter().find(|handler| handler.kind == job.kind);
    let handler = handler.ok_or_else(|| anyhow!("job kind {} has no handler", job.kind))?;
    // In its own task, a job's panic is a failed attempt and does not stop the worker.
    tokio::spawn((handler.run)(state.clone(), job.id, job.ciphertext.clone()))
        .await
        .map_err(|panic| ApiError::Internal(panic.into()))?
}

async fn record_results(
    transaction: &mut Transaction<'_>,
    jobs: &[ClaimedJob],
    results: &[ApiResult<()>],
) -> ApiResult<()> {
    let mut finished_ids = Vec::new();
    for (job, result) in jobs.iter().zip(results) {
        match result {
            Ok(()) => finished_ids.push(job.id),
            Err(error) => schedule_retry(transaction, job, error).await?,
        }
    }
    let deletion = QueryBuilder::new("DELETE outbox_jobs FROM outbox_jobs FORCE INDEX (PRIMARY)");
    execute_for_jobs(transaction, deletion, &finished_ids).await
}

/// `statement` forces the primary key: MySQL would scan a short table, and wait for other rows' locks.
async fn execute_for_jobs(
    context: &mut Context,
    mut statement: QueryBuilder<MySql>,
    job_ids: &[Uuid],
) -> ApiResult<()> {
    if job_ids.is_empty() {
        return Ok(());
    }
    push_id_list(statement.push(" WHERE id IN "), job_ids);
    statement.build().execute(context.connection()).await?;
    Ok(())
}

async fn schedule_retry(
    context: &mut Context,
    job: &ClaimedJob,
    error: &ApiError,
) -> ApiResult<()> {
    tracing::warn!(job_id = %job.id, kind = job.kind, "job failed: {error:#}");
    let retry_delay =
        (FIRST_RETRY_DELAY * 2_i32.saturating_pow(job.attempt_count)).min(MAX_RETRY_DELAY);
    sqlx::query!(
        "UPDATE outbox_jobs SET run_at = ?, last_error = LEFT(?, 500) WHERE id = ?",
        context.now() + retry_delay,
        format!("{error:#}"),
        job.id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
