//! A prescription's row and the append-only list of its versions.

use uuid::Uuid;

use super::models::{PrescriptionContent, PrescriptionHead};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::{Context, Transaction},
    encryption::Keyring,
};

pub const TABLE: &str = "prescription_versions";

/// Also for a module that joins `prescription_versions` into a list that it has authorized.
pub fn decrypt_content(
    keyring: &Keyring,
    version_id: Uuid,
    ciphertext: &[u8],
) -> ApiResult<PrescriptionContent> {
    Ok(keyring.decrypt_json(TABLE, version_id, ciphertext)?)
}

pub async fn get_prescription_head(context: &mut Context, id: Uuid) -> ApiResult<PrescriptionHead> {
    sqlx::query_as!(
        PrescriptionHead,
        "SELECT patient_id, doctor_id, version, refill_count, fill_count, open_order_id, deleted_at
         FROM prescriptions WHERE id = ?",
        id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Prescription, id))
}

/// Refuses a deleted prescription. Take this lock before the lock of any of its orders.
pub async fn lock_prescription(
    transaction: &mut Transaction<'_>,
    id: Uuid,
) -> ApiResult<PrescriptionHead> {
    sqlx::query_as!(
        PrescriptionHead,
        "SELECT patient_id, doctor_id, version, refill_count, fill_count, open_order_id, deleted_at
         FROM prescriptions WHERE id = ? AND deleted_at IS NULL FOR UPDATE",
        id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Prescription, id))
}

pub async fn get_current_content(
    context: &mut Context,
    access: &PatientAccess,
    id: Uuid,
) -> ApiResult<PrescriptionContent> {
    let row = sqlx::query!(
        "SELECT versions.id, versions.ciphertext FROM prescriptions
         JOIN prescription_versions versions ON versions.id = prescriptions.current_version_id
         WHERE prescriptions.id = ? AND prescriptions.patient_id = ?",
        id,
        access.patient_id(),
    )
    .fetch_one(context.connection())
    .await?;
    decrypt_content(context.keyring(), row.id, &row.ciphertext)
}

/// The caller appends version 1 in the same transaction.
pub async fn insert_prescription(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    appointment_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO prescriptions
            (id, patient_id, doctor_id, appointment_id, version, refill_count, created_at)
         VALUES (?, ?, ?, ?, 0, 0, ?)",
        id,
        access.patient_id(),
        access.user_id(),
        appointment_id,
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn append_version(
    transaction: &mut Transaction<'_>,
    id: Uuid,
    version: u32,
    content: &PrescriptionContent,
) -> ApiResult<()> {
    let version_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO prescription_versions (id, prescription_id, version, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?)",
        version_id,
        id,
        version,
        transaction
            .keyring()
            .encrypt_json(TABLE, version_id, content)?,
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!(
        "UPDATE prescriptions SET version = ?, current_version_id = ?, refill_count = ? WHERE id = ?",
        version,
        version_id,
        content.refill_count,
        id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn mark_prescription_deleted(
    transaction: &mut Transaction<'_>,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE prescriptions SET deleted_at = ? WHERE id = ?",
        transaction.now(),
        id
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
