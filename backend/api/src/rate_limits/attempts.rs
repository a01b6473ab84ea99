//! Limits on guessing a secret. They are counted in MySQL, so they hold across instances.

use std::net::IpAddr;

use chrono::TimeDelta;
use sha2::{Digest, Sha256};

use crate::{ApiError, ApiResult, database::Context};

pub struct AttemptLimit {
    pub name: &'static str,
    pub max_attempts: u32,
    pub window: TimeDelta,
}

impl AttemptLimit {
    /// Counts an attempt for `account` and for `ip`. Call it outside a transaction: a rollback
    /// would erase a failed attempt.
    pub async fn count_attempt(
        &self,
        context: &mut Context,
        account: &str,
        ip: IpAddr,
    ) -> ApiResult<()> {
        let max_ip_attempts = self
            .max_attempts
            .saturating_mul(context.state.config.accounts_per_ip);
        self.increment_counter(context, &format!("ip:{ip}"), max_ip_attempts)
            .await?;
        self.increment_counter(context, &format!("account:{account}"), self.max_attempts)
            .await
    }

    pub async fn reset_attempts(&self, context: &mut Context, account: &str) -> ApiResult<()> {
        let subject_hash = self.hash_subject(&format!("account:{account}"));
        sqlx::query!(
            "DELETE FROM attempt_counters WHERE subject_hash = ?",
            subject_hash
        )
        .execute(context.connection())
        .await?;
        Ok(())
    }

    async fn increment_counter(
        &self,
        context: &mut Context,
        subject: &str,
        max_attempts: u32,
    ) -> ApiResult<()> {
        let subject_hash = self.hash_subject(subject);
        let now = context.now();
        sqlx::query!(
            "INSERT INTO attempt_counters (subject_hash, attempt_count, expires_at)
             VALUES (?, 1, ?)
             ON DUPLICATE KEY UPDATE
                attempt_count = IF(expires_at > ?, attempt_count + 1, 1),
                expires_at = IF(expires_at > ?, expires_at, VALUES(expires_at))",
            subject_hash,
            now + self.window,
            now,
            now,
        )
        .execute(context.connection())
        .await?;
        let exceeded_until = sqlx::query_scalar!(
            "SELECT expires_at FROM attempt_counters WHERE subject_hash = ? AND attempt_count > ?",
            subject_hash,
            max_attempts,
        )
        .fetch_optional(context.connection())
        .await?;
        match exceeded_until {
            Some(expires_at) => Err(ApiError::RateLimited {
                limit_name: self.name,
                retry_after: (expires_at - now).to_std().unwrap_or_default(),
            }),
            None => Ok(()),
        }
    }

    fn hash_subject(&self, subject: &str) -> Vec<u8> {
        Sha256::digest(format!("{}:{subject}", self.name)).to_vec()
    }
}

pub async fn delete_expired_attempt_counters(context: &mut Context) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM attempt_counters WHERE expires_at <= ?",
        context.now()
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
