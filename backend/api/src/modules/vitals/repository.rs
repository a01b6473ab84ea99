use std::ops::Range;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{AuthoredVital, Vital, VitalDetails, VitalType};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{AuthoredTable, PatientAccess},
    database::{Context, Transaction},
    encryption::Keyring,
    http::{Page, PageQuery, TimeCursor},
};

const TABLE: &str = "vitals";
pub const VITALS: AuthoredTable = AuthoredTable {
    name: TABLE,
    author_column: "author_id",
    record_type: RecordType::Vital,
};

struct VitalRow {
    id: Uuid,
    patient_id: Uuid,
    ciphertext: Vec<u8>,
}

pub fn decrypt_vital(
    keyring: &Keyring,
    id: Uuid,
    patient_id: Uuid,
    ciphertext: &[u8],
) -> ApiResult<Vital> {
    let details = keyring.decrypt_json(TABLE, id, ciphertext)?;
    Ok(Vital {
        id,
        patient_id,
        details,
    })
}

fn decrypt_rows(keyring: &Keyring, rows: Vec<VitalRow>) -> ApiResult<Vec<Vital>> {
    rows.into_iter()
        .map(|row| decrypt_vital(keyring, row.id, row.patient_id, &row.ciphertext))
        .collect()
}

pub async fn get_vital(
    context: &mut Context,
    access: &PatientAccess,
    vital_id: Uuid,
) -> ApiResult<AuthoredVital> {
    let row = sqlx::query!(
        "SELECT patient_id, author_id, ciphertext FROM vitals WHERE id = ? AND patient_id = ?",
        vital_id,
        access.patient_id(),
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Vital, vital_id))?;
    Ok(AuthoredVital {
        vital: decrypt_vital(context.keyring(), vital_id, row.patient_id, &row.ciphertext)?,
        author_id: row.author_id,
    })
}

/// Newest first.
pub async fn list_vitals(
    context: &mut Context,
    access: &PatientAccess,
    vital_type: Option<VitalType>,
    page: &PageQuery,
) -> ApiResult<Page<AuthoredVital>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT id, patient_id, author_id, taken_at, ciphertext FROM vitals
         WHERE patient_id = ? AND (? OR type = ?) AND taken_at <= ? AND (taken_at < ? OR id < ?)
         ORDER BY taken_at DESC, id DESC LIMIT ?",
        access.patient_id(),
        vital_type.is_none(),
        vital_type,
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let rows = Page::from_rows(rows, page, |row| TimeCursor::new(row.taken_at, row.id));
    rows.try_map(|row| {
        Ok(AuthoredVital {
            vital: decrypt_vital(context.keyring(), row.id, row.patient_id, &row.ciphertext)?,
            author_id: row.author_id,
        })
    })
}

pub async fn list_latest_vitals(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Vec<Vital>> {
    let rows = sqlx::query_as!(
        VitalRow,
        "SELECT vitals.id, vitals.patient_id, vitals.ciphertext
         FROM (SELECT patient_id, type, MAX(taken_at) AS taken_at FROM vitals
               WHERE patient_id = ? GROUP BY patient_id, type) AS latest
         JOIN vitals USING (patient_id, type, taken_at)
         ORDER BY vitals.type, vitals.id DESC",
        access.patient_id(),
    )
    .fetch_all(context.connection())
    .await?;
    let mut vitals = decrypt_rows(context.keyring(), rows)?;
    // Readings can share a time. The one entered last is kept.
    vitals.dedup_by_key(|vital| vital.details.vital_type);
    Ok(vitals)
}

/// Oldest first.
pub async fn list_vitals_in_interval(
    context: &mut Context,
    access: &PatientAccess,
    vital_type: VitalType,
    interval: &Range<DateTime<Utc>>,
    limit: usize,
) -> ApiResult<Vec<Vital>> {
    let rows = sqlx::query_as!(
        VitalRow,
        "SELECT id, patient_id, ciphertext FROM vitals
         WHERE patient_id = ? AND type = ? AND taken_at >= ? AND taken_at < ?
         ORDER BY taken_at, id LIMIT ?",
        access.patient_id(),
        vital_type,
        interval.start,
        interval.end,
        limit as u64,
    )
    .fetch_all(context.connection())
    .await?;
    decrypt_rows(context.keyring(), rows)
}

/// Oldest first.
pub async fn list_daily_extremes(
    context: &mut Context,
    access: &PatientAccess,
    vital_type: VitalType,
    interval: &Range<DateTime<Utc>>,
) -> ApiResult<Vec<Vital>> {
    let rows = sqlx::query_as!(
        VitalRow,
        "SELECT id, patient_id, ciphertext FROM vitals
         WHERE patient_id = ? AND type = ? AND is_daily_extreme = TRUE
           AND taken_at >= ? AND taken_at < ?
         ORDER BY taken_at, id",
        access.patient_id(),
        vital_type,
        interval.start,
        interval.end,
    )
    .fetch_all(context.connection())
    .await?;
    decrypt_rows(context.keyring(), rows)
}

pub async fn set_daily_extreme(
    context: &mut Context,
    vital_id: Uuid,
    is_daily_extreme: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE vitals SET is_daily_extreme = ? WHERE id = ?",
        is_daily_extreme,
        vital_id
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Serializes writes to one patient's vitals, so that each one sees the whole day.
pub async fn lock_vitals(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM patients WHERE id = ? FOR UPDATE",
        access.patient_id()
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Patient, access.patient_id()))?;
    Ok(())
}

pub async fn insert_vital(
    context: &mut Context,
    access: &PatientAccess,
    vital_id: Uuid,
    details: &VitalDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO vitals (id, patient_id, author_id, type, taken_at, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        vital_id,
        access.patient_id(),
        access.user_id(),
        details.vital_type,
        details.taken_at,
        context.keyring().encrypt_json(TABLE, vital_id, details)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_vital(
    context: &mut Context,
    vital_id: Uuid,
    details: &VitalDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE vitals SET type = ?, taken_at = ?, ciphertext = ? WHERE id = ?",
        details.vital_type,
        details.taken_at,
        context.keyring().encrypt_json(TABLE, vital_id, details)?,
        vital_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn delete_vital(context: &mut Context, vital_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM vitals WHERE id = ?", vital_id)
        .execute(context.connection())
        .await?;
    Ok(())
}
