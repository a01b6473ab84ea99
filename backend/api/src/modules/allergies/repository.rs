use uuid::Uuid;

use super::models::{Allergy, AllergyDetails};
use crate::{
    ApiResult,
    access::PatientAccess,
    database::Context,
    http::{Page, PageQuery},
};

const TABLE: &str = "allergies";

pub async fn list_allergies(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Page<Allergy>> {
    let rows = sqlx::query!(
        "SELECT id, ciphertext FROM allergies WHERE patient_id = ? AND id > ? ORDER BY id LIMIT ?",
        access.patient_id(),
        page.decode_cursor()?.unwrap_or(Uuid::nil()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| row.id).try_map(|row| {
        Ok(Allergy {
            id: row.id,
            patient_id: access.patient_id(),
            details: context
                .keyring()
                .decrypt_json(TABLE, row.id, &row.ciphertext)?,
        })
    })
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
