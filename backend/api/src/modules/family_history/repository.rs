use uuid::Uuid;

use super::models::{FamilyHistory, FamilyHistoryDetails};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::Context,
    encryption::Keyring,
    http::{Page, PageQuery},
};

const TABLE: &str = "family_history";

struct FamilyHistoryRow {
    id: Uuid,
    patient_id: Uuid,
    ciphertext: Vec<u8>,
}

impl FamilyHistoryRow {
    fn decrypt(self, keyring: &Keyring) -> ApiResult<FamilyHistory> {
        Ok(FamilyHistory {
            id: self.id,
            patient_id: self.patient_id,
            details: keyring.decrypt_json(TABLE, self.id, &self.ciphertext)?,
        })
    }
}

pub async fn list_family_history(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Page<FamilyHistory>> {
    let rows = sqlx::query_as!(
        FamilyHistoryRow,
        "SELECT id, patient_id, ciphertext FROM family_history
         WHERE patient_id = ? AND id > ? ORDER BY id LIMIT ?",
        access.patient_id(),
        page.decode_cursor()?.unwrap_or(Uuid::nil()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| row.id).try_map(|row| row.decrypt(context.keyring()))
}

pub async fn insert_family_history(
    context: &mut Context,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &FamilyHistoryDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO family_history (id, patient_id, author_id, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?)",
        entry_id,
        access.patient_id(),
        access.user_id(),
        context.keyring().encrypt_json(TABLE, entry_id, details)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_family_history(
    context: &mut Context,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &FamilyHistoryDetails,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE family_history SET ciphertext = ? WHERE id = ? AND patient_id = ?",
        context.keyring().encrypt_json(TABLE, entry_id, details)?,
        entry_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::FamilyHistory, entry_id));
    }
    Ok(())
}

pub async fn delete_family_history(
    context: &mut Context,
    access: &PatientAccess,
    entry_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM family_history WHERE id = ? AND patient_id = ?",
        entry_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::FamilyHistory, entry_id));
    }
    Ok(())
}
