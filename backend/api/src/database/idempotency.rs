use chrono::TimeDelta;
use futures_util::{FutureExt, future::BoxFuture};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{Context, Transaction};
use crate::{ApiError, ApiResult};

const KEY_RETENTION: TimeDelta = TimeDelta::days(7);

/// A request's `Idempotency-Key` header, with a fingerprint of the request that carried it.
#[derive(Clone)]
pub struct IdempotencyKey {
    key_hash: Vec<u8>,
    request_hash: Vec<u8>,
}

impl IdempotencyKey {
    /// The key salts the fingerprint and is stored only as a hash, so the table cannot be used to
    /// guess a request body.
    pub fn new(key: &[u8], path: &str, body: &[u8]) -> Self {
        let request_hash = Sha256::new()
            .chain_update(key)
            .chain_update(path)
            .chain_update(body);
        Self {
            key_hash: Sha256::digest(key).to_vec(),
            request_hash: request_hash.finalize().to_vec(),
        }
    }

    /// Adds a streamed body, which the middleware has not read, to the fingerprint.
    pub fn include_content(self, content: &[u8]) -> Self {
        let request_hash = Sha256::new()
            .chain_update(self.request_hash)
            .chain_update(content);
        Self {
            request_hash: request_hash.finalize().to_vec(),
            ..self
        }
    }

    /// Separates this user's keys from every other user's.
    pub fn scope_to_user(self, user_id: Uuid) -> Self {
        let key_hash = Sha256::new()
            .chain_update(self.key_hash)
            .chain_update(user_id);
        Self {
            key_hash: key_hash.finalize().to_vec(),
            ..self
        }
    }
}

impl Context {
    /// Runs `body`, which creates a record under the id that it is given, and returns that id.
    /// When the request repeats an idempotency key, `body` does not run and the first request's
    /// id is returned.
    pub async fn run_idempotent_transaction<'a>(
        &'a mut self,
        body: impl for<'t> Fn(&'t mut Transaction<'a>, Uuid) -> BoxFuture<'t, ApiResult<()>>
        + Copy
        + Send
        + 'a,
    ) -> ApiResult<Uuid> {
        self.run_transaction(move |transaction| {
            async move {
                let record_id = Uuid::now_v7();
                if let Some(existing_id) = claim_key(transaction, record_id).await? {
                    return Ok(existing_id);
                }
                body(transaction, record_id).await?;
                Ok(record_id)
            }
            .boxed()
        })
        .await
    }
}

/// Returns the record id of an earlier request with the same key. A concurrent duplicate waits on
/// the primary key until the first request commits.
async fn claim_key(transaction: &mut Transaction<'_>, record_id: Uuid) -> ApiResult<Option<Uuid>> {
    let Some(key) = transaction.idempotency_key.clone() else {
        return Ok(None);
    };
    let insertion = sqlx::query!(
        "INSERT IGNORE INTO idempotency_keys (key_hash, request_hash, record_id, expires_at)
         VALUES (?, ?, ?, ?)",
        key.key_hash,
        key.request_hash,
        record_id,
        transaction.now() + KEY_RETENTION,
    )
    .execute(transaction.connection())
    .await?;
    if insertion.rows_affected() == 1 {
        return Ok(None);
    }

    let existing = sqlx::query!(
        "SELECT request_hash, record_id FROM idempotency_keys WHERE key_hash = ?",
        key.key_hash,
    )
    .fetch_one(transaction.connection())
    .await?;
    if existing.request_hash != key.request_hash {
        return Err(ApiError::conflict(
            "idempotency_key_reused",
            "Idempotency-Key was already used for a different request",
        ));
    }
    Ok(Some(existing.record_id))
}

pub async fn delete_expired_idempotency_keys(context: &mut Context) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM idempotency_keys WHERE expires_at <= ?",
        context.now()
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
