use uuid::Uuid;

use super::models::{GrowthEntry, GrowthEntryDetails};
use crate::{
    ApiError, ApiResult, RecordType, access::PatientAccess, database::Context, encryption::Keyring,
};

const TABLE: &str = "growth_entries";

struct GrowthEntryRow {
    id: Uuid,
    patient_id: Uuid,
    ciphertext: Vec<u8>,
}

impl GrowthEntryRow {
    fn decrypt(self, keyring: &Keyring) -> ApiResult<GrowthEntry> {
        Ok(GrowthEntry {
            id: self.id,
            patient_id: self.patient_id,
            details: keyring.decrypt_json(TABLE, self.id, &self.ciphertext)?,
        })
    }
}

pub async fn list_growth_entries(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Vec<GrowthEntry>> {
    let rows = sqlx::query_as!(
        GrowthEntryRow,
        "SELECT id, patient_id, ciphertext FROM growth_entries WHERE patient_id = ? ORDER BY id",
        access.patient_id(),
    )
    .fetch_all(context.connection())
    .await?;
    rows.into_iter()
        .map(|row| row.decrypt(context.keyring()))
        .collect()
}

pub async fn insert_growth_entry(
    context: &mut Context,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &GrowthEntryDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO growth_entries (id, patient_id, author_id, ciphertext, created_at)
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

pub async fn update_growth_entry(
    context: &mut Context,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &GrowthEntryDetails,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE growth_entries SET ciphertext = ? WHERE id = ? AND patient_id = ?",
        context.keyring().encrypt_json(TABLE, entry_id, details)?,
        entry_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::GrowthEntry, entry_id));
    }
    Ok(())
}

pub async fn delete_growth_entry(
    context: &mut Context,
    access: &PatientAccess,
    entry_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM growth_entries WHERE id = ? AND patient_id = ?",
        entry_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::GrowthEntry, entry_id));
    }
    Ok(())
}
