use uuid::Uuid;

use super::models::{Allergy, AllergyDetails};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::Context,
    encryption::Keyring,
    http::{Page, PageQuery},
};

const TABLE: &str = "allergies";

struct AllergyRow {
    id: Uuid,
    patient_id: Uuid,
    ciphertext: Vec<u8>,
}

impl AllergyRow {
    fn decrypt(self, keyring: &Keyring) -> ApiResult<Allergy> {
        Ok(Allergy {
            id: self.id,
            patient_id: self.patient_id,
            details: keyring.decrypt_json(TABLE, self.id, &self.ciphertext)?,
        })
    }
}

pub async fn list_allergies(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Page<Allergy>> {
    let rows = sqlx::query_as!(
        AllergyRow,
        "SELECT id, patient_id, ciphertext FROM allergies
         WHERE patient_id = ? AND id > ? ORDER BY id LIMIT ?",
        access.patient_id(),
        page.decode_cursor()?.unwrap_or(Uuid::nil()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| row.id).try_map(|row| row.decrypt(context.keyring()))
}

pub async fn list_all_allergies(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Vec<Allergy>> {
    let rows = sqlx::query_as!(
        AllergyRow,
        "SELECT id, patient_id, ciphertext FROM allergies WHERE patient_id = ? ORDER BY id",
        access.patient_id(),
    )
    .fetch_all(context.connection())
    .await?;
    rows.into_iter()
        .map(|row| row.decrypt(context.keyring()))
        .collect()
}

pub async fn insert_allergy(
    context: &mut Context,
    access: &PatientAccess,
    allergy_id: Uuid,
    details: &AllergyDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO allergies (id, patient_id, author_id, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?)",
        allergy_id,
        access.patient_id(),
        access.user_id(),
        context.keyring().encrypt_json(TABLE, allergy_id, details)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_allergy(
    context: &mut Context,
    access: &PatientAccess,
    allergy_id: Uuid,
    details: &AllergyDetails,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE allergies SET ciphertext = ? WHERE id = ? AND patient_id = ?",
        context.keyring().encrypt_json(TABLE, allergy_id, details)?,
        allergy_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::Allergy, allergy_id));
    }
    Ok(())
}

pub async fn delete_allergy(
    context: &mut Context,
    access: &PatientAccess,
    allergy_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM allergies WHERE id = ? AND patient_id = ?",
        allergy_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::Allergy, allergy_id));
    }
    Ok(())
}

pub async fn has_declaration(context: &mut Context, access: &PatientAccess) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM no_allergy_declarations WHERE patient_id = ? LIMIT 1",
        access.patient_id()
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

pub async fn insert_declaration(context: &mut Context, access: &PatientAccess) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO no_allergy_declarations (id, patient_id, author_id, created_at)
         VALUES (?, ?, ?, ?)",
        Uuid::now_v7(),
        access.patient_id(),
        access.user_id(),
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn delete_declarations(context: &mut Context, access: &PatientAccess) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM no_allergy_declarations WHERE patient_id = ?",
        access.patient_id()
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
