//! Deletes a family member that was added by mistake.

use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::repository;
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
    modules::{files, users},
};

/// Audit entries outlive the patient.
const AUDIT_TABLE: &str = "audit_entries";

pub async fn delete_family_member(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<()> {
    // Waits for a late payment that is confirming one of the expired holds.
    users::lock_user_status(transaction, access.user_id()).await?;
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
    reassign_abandoned_holds(transaction, access).await?;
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

/// A doctor reaches an account's patient only through an appointment or a claim. An unpaid hold
/// that was cancelled or has expired does not count.
async fn has_doctor_history(context: &mut Context, patient_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT doctor_id FROM appointments
         WHERE patient_id = ?
           AND (NOT is_unpaid_hold OR (status = 'requested' AND hold_expires_at > ?))
         UNION ALL SELECT doctor_id FROM claim_codes WHERE patient_id = ? LIMIT 1",
        patient_id,
        context.now(),
        patient_id,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

/// Payments refer to these rows, so they move to the account holder instead of being deleted. With
/// the reason `patient_cancelled`, a late payment is refunded and confirms nothing.
async fn reassign_abandoned_holds(context: &mut Context, access: &PatientAccess) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments
         SET patient_id = (SELECT id FROM patients WHERE owner_user_id = ? AND is_account_holder),
             status = 'cancelled', cancellation_reason = 'patient_cancelled', ciphertext = NULL
         WHERE patient_id = ?",
        access.user_id(),
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
