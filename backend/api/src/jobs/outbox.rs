use chrono::TimeDelta;
use futures_util::{FutureExt, future::BoxFuture};
use serde::{Serialize, de::DeserializeOwned};
use uuid::Uuid;

use crate::{ApiResult, AppState, database::Transaction};

const TABLE: &str = "outbox_jobs";

/// A side effect that is stored with the business transaction and runs at least once after it.
pub trait Job: Serialize + DeserializeOwned + Send + Sync {
    /// Stored in the row, so it never changes.
    const KIND: &'static str;

    /// An error schedules a retry.
    fn run(self, state: AppState) -> impl Future<Output = ApiResult<()>> + Send;
}

pub struct JobHandler {
    pub(super) kind: &'static str,
    pub(super) run: fn(AppState, Uuid, Vec<u8>) -> BoxFuture<'static, ApiResult<()>>,
}

impl JobHandler {
    pub fn new<J: Job>() -> Self {
        Self {
            kind: J::KIND,
            run: |state, job_id, ciphertext| {
                async move {
                    let job: J = state
                        .config
                        .keyring
                        .decrypt_json(TABLE, job_id, &ciphertext)?;
                    job.run(state).await
                }
                .boxed()
            },
        }
    }
}

pub async fn enqueue_job(transaction: &mut Transaction<'_>, job: &impl Job) -> ApiResult<()> {
    enqueue_delayed_job(transaction, job, TimeDelta::zero()).await
}

pub async fn enqueue_delayed_job<J: Job>(
    transaction: &mut Transaction<'_>,
    job: &J,
    delay: TimeDelta,
) -> ApiResult<()> {
    let job_id = Uuid::now_v7();
    let now = transaction.now();
    sqlx::query!(
        "INSERT INTO outbox_jobs (id, kind, ciphertext, run_at, created_at) VALUES (?, ?, ?, ?, ?)",
        job_id,
        J::KIND,
        transaction.keyring().encrypt_json(TABLE, job_id, job)?,
        now + delay,
        now,
    )
    .execute(transaction.connection())
    .await?;
    transaction.wake_outbox_after_commit();
    Ok(())
}
