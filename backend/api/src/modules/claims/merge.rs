//! Moves every record of one patient to another.

use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::{
    ApiError, ApiResult,
    access::PatientAccess,
    database::Transaction,
    modules::patients::{self, Patient},
};

/// The target keeps its demographics and its creator, so the doctor who created `source` gains no
/// access to the rest of the target's record.
pub async fn merge_patient(
    transaction: &mut Transaction<'_>,
    source: &Patient,
    target_access: &PatientAccess,
) -> ApiResult<()> {
    let mut target = patients::lock_patient(transaction, target_access.patient_id()).await?;
    if target.demographics.dob != source.demographics.dob {
        let detail = "the dob of mergeIntoPatientId differs from the claimed patient's";
        return Err(ApiError::conflict("birth_date_mismatch", detail));
    }
    target.demographics.blood_group = target
        .demographics
        .blood_group
        .or(source.demographics.blood_group);
    patients::update_patient(transaction, &target).await?;

    move_records(transaction, source.id, target.id).await?;
    patients::delete_patient_row(transaction, source.id).await
}

async fn move_records(
    transaction: &mut Transaction<'_>,
    source_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    for table in patients::list_record_tables(transaction).await? {
        let statement = format!("UPDATE `{table}` SET patient_id = ? WHERE patient_id = ?");
        sqlx::query(AssertSqlSafe(statement))
            .bind(target_id)
            .bind(source_id)
            .execute(transaction.connection())
            .await?;
    }
    sqlx::query!(
        "UPDATE files SET parent_id = ? WHERE parent_id = ?",
        target_id,
        source_id
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
