use uuid::Uuid;

use super::models::{Demographics, Patient};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::{Context, Transaction},
    encryption::Keyring,
    http::{Page, PageQuery},
};

const TABLE: &str = "patients";

struct PatientRow {
    id: Uuid,
    owner_user_id: Option<Uuid>,
    created_by_doctor_id: Option<Uuid>,
    is_account_holder: bool,
    ciphertext: Vec<u8>,
}

impl PatientRow {
    fn decrypt(self, keyring: &Keyring) -> ApiResult<Patient> {
        Ok(Patient {
            id: self.id,
            owner_user_id: self.owner_user_id,
            created_by_doctor_id: self.created_by_doctor_id,
            is_account_holder: self.is_account_holder,
            demographics: decrypt_demographics(keyring, self.id, &self.ciphertext)?,
        })
    }
}

/// Also for a module that joins `patients.ciphertext` into a list that it has authorized.
pub fn decrypt_demographics(
    keyring: &Keyring,
    patient_id: Uuid,
    ciphertext: &[u8],
) -> ApiResult<Demographics> {
    Ok(keyring.decrypt_json(TABLE, patient_id, ciphertext)?)
}

pub async fn get_patient(context: &mut Context, access: &PatientAccess) -> ApiResult<Patient> {
    sqlx::query_as!(
        PatientRow,
        "SELECT id, owner_user_id, created_by_doctor_id, is_account_holder, ciphertext
         FROM patients WHERE id = ?",
        access.patient_id(),
    )
    .fetch_one(context.connection())
    .await?
    .decrypt(context.keyring())
}

/// The user for whom [`Patient::is_managed_by`] is true, if there is one.
pub async fn get_manager_id(context: &mut Context, patient_id: Uuid) -> ApiResult<Option<Uuid>> {
    let row = sqlx::query!(
        "SELECT owner_user_id, created_by_doctor_id FROM patients WHERE id = ?",
        patient_id
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Patient, patient_id))?;
    Ok(row.owner_user_id.or(row.created_by_doctor_id))
}

/// The caller has authorized access to the patient, or verified a claim code for it.
pub async fn lock_patient(
    transaction: &mut Transaction<'_>,
    patient_id: Uuid,
) -> ApiResult<Patient> {
    sqlx::query_as!(
        PatientRow,
        "SELECT id, owner_user_id, created_by_doctor_id, is_account_holder, ciphertext
         FROM patients WHERE id = ? FOR UPDATE",
        patient_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Patient, patient_id))?
    .decrypt(transaction.keyring())
}

/// The account holder comes first.
pub async fn list_owned_patients(
    context: &mut Context,
    owner_user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Patient>> {
    let (is_family_member, id) = page.decode_cursor()?.unwrap_or((false, Uuid::nil()));
    let rows = sqlx::query_as!(
        PatientRow,
        "SELECT id, owner_user_id, created_by_doctor_id, is_account_holder, ciphertext
         FROM patients WHERE owner_user_id = ? AND (NOT is_account_holder, id) > (?, ?)
         ORDER BY is_account_holder DESC, id LIMIT ?",
        owner_user_id,
        is_family_member,
        id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| (!row.is_account_holder, row.id))
        .try_map(|row| row.decrypt(context.keyring()))
}

pub async fn count_owned_patients(context: &mut Context, owner_user_id: Uuid) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM patients WHERE owner_user_id = ?",
        owner_user_id
    );
    Ok(query.fetch_one(context.connection()).await?)
}

pub async fn insert_patient(context: &mut Context, patient: &Patient) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO patients
            (id, owner_user_id, is_account_holder, created_by_doctor_id, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        patient.id,
        patient.owner_user_id,
        patient.is_account_holder,
        patient.created_by_doctor_id,
        context
            .keyring()
            .encrypt_json(TABLE, patient.id, &patient.demographics)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_patient(context: &mut Context, patient: &Patient) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE patients
         SET owner_user_id = ?, is_account_holder = ?, created_by_doctor_id = ?, ciphertext = ?
         WHERE id = ?",
        patient.owner_user_id,
        patient.is_account_holder,
        patient.created_by_doctor_id,
        context
            .keyring()
            .encrypt_json(TABLE, patient.id, &patient.demographics)?,
        patient.id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// The caller has deleted or moved the patient's records.
pub async fn delete_patient_row(context: &mut Context, patient_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM patients WHERE id = ?", patient_id)
        .execute(context.connection())
        .await?;
    Ok(())
}

/// Every table with a `patient_id`. They come from the schema, so a new one cannot be missed.
pub async fn list_record_tables(context: &mut Context) -> ApiResult<Vec<String>> {
    let query = sqlx::query_scalar(
        "SELECT CAST(table_name AS CHAR) FROM information_schema.columns
         WHERE table_schema = DATABASE() AND column_name = 'patient_id' ORDER BY table_name",
    );
    Ok(query.fetch_all(context.connection()).await?)
}
