use uuid::Uuid;

use super::models::{Allergy, AllergyDetails};
use crate::{
    ApiResult, RecordType,
    access::{PatientAccess, RecordTable},
    database::Context,
};

pub static ALLERGIES: RecordTable<AllergyDetails, Allergy> = RecordTable {
    name: "allergies",
    record_type: RecordType::Allergy,
    build_record: |ids, details| Allergy { ids, details },
};

/// A merge can leave two declarations. The author other than `user_id` is then returned.
pub async fn find_declaration_author_id(
    context: &mut Context,
    patient_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT author_id FROM no_allergy_declarations WHERE patient_id = ?
         ORDER BY author_id = ? LIMIT 1",
        patient_id,
        user_id,
    );
    Ok(query.fetch_optional(context.connection()).await?)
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
