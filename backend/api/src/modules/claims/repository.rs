use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::{
    ApiResult,
    access::PatientAccess,
    database::{Context, Transaction},
};

pub struct ClaimCodeRow {
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    pub attempt_count: u32,
}

pub async fn replace_code(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    code_hash: &[u8],
    expires_at: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM claim_codes WHERE patient_id = ?",
        access.patient_id()
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!(
        "INSERT INTO claim_codes (code_hash, patient_id, doctor_id, expires_at)
         VALUES (?, ?, ?, ?)",
        code_hash,
        access.patient_id(),
        access.user_id(),
        expires_at,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn lock_unused_code(
    transaction: &mut Transaction<'_>,
    code_hash: &[u8],
) -> ApiResult<Option<ClaimCodeRow>> {
    let query = sqlx::query_as!(
        ClaimCodeRow,
        "SELECT patient_id, doctor_id, attempt_count FROM claim_codes
         WHERE code_hash = ? AND claim_id IS NULL AND expires_at > ? FOR UPDATE",
        code_hash,
        transaction.now(),
    );
    Ok(query.fetch_optional(transaction.connection()).await?)
}

pub async fn adjust_attempt_count(
    context: &mut Context,
    code_hash: &[u8],
    delta: i32,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE claim_codes SET attempt_count = attempt_count + ? WHERE code_hash = ?",
        delta,
        code_hash,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn mark_code_used(
    context: &mut Context,
    code_hash: &[u8],
    claim_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE claim_codes SET claim_id = ? WHERE code_hash = ?",
        claim_id,
        code_hash
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn get_claimed_patient_id(context: &mut Context, claim_id: Uuid) -> ApiResult<Uuid> {
    let query = sqlx::query_scalar!(
        "SELECT patient_id FROM claim_codes WHERE claim_id = ?",
        claim_id
    );
    Ok(query.fetch_one(context.connection()).await?)
}
