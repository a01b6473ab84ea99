//! Deletes a family member that was added by mistake.

use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::repository;
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
    modules::files,
};

/// Audit entries outlive the patient.
const AUDIT_TABLE: &str = "audit_entries";

pub async fn delete_family_member(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<()> {
    let patient = repository::lock_patient(transaction, access.patient_id()).await?;
    if patient.is_account_holder || has_doctor_history(transaction, patient.id).await? {
        let detail = format!(
            "patient {} is the account holder, or has an appointment or a doctor's records",
            patient.id
        );
        return Err(ApiError::conflict("patient_not_deletable", detail));
    }
    // Before the delete, because the patient row names the recipients.
    publish_patient_change(transaction, patient.id, RecordType::Patient, patient.id).await?;

    files::delete_files_of_patient(transaction, access).await?;
    let mut tables = repository::list_record_tables(transaction).await?;
    tables.retain(|table| table != AUDIT_TABLE);
    for table in tables {
        let statement = format!("DELETE FROM `{table}` WHERE patient_id = ?");
        sqlx::query(AssertSqlSafe(statement))
            .bind(patient.id)
            .execute(transaction.connection())
            .await?;
    }
    repository::delete_patient_row(transaction, patient.id).await
}

/// A doctor reaches an account's patient only through an appointment or a claim.
async fn has_doctor_history(context: &mut Context, patient_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT doctor_id FROM appointments WHERE patient_id = ?
         UNION ALL SELECT doctor_id FROM claim_codes WHERE patient_id = ? LIMIT 1",
        patient_id,
        patient_id,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}
