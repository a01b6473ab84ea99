use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    models::{Medication, MedicationDetails, MedicationStatus},
    schedule::ReminderTimes,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{AuthoredTable, PatientAccess},
    database::{Context, Transaction},
    encryption::Keyring,
    http::{Page, PageQuery},
    identity::CurrentUser,
    time::get_start_of_day,
};

const TABLE: &str = "medications";
pub const MEDICATIONS: AuthoredTable = AuthoredTable {
    name: TABLE,
    author_column: "author_id",
    record_type: RecordType::Medication,
};

/// The encrypted part of a row.
#[derive(Serialize, Deserialize)]
struct MedicationContent {
    details: MedicationDetails,
    reminder_times: ReminderTimes,
}

struct MedicationRow {
    id: Uuid,
    patient_id: Uuid,
    author_id: Uuid,
    prescription_id: Option<Uuid>,
    discontinued_at: Option<DateTime<Utc>>,
    patient_stopped_at: Option<DateTime<Utc>>,
    schedule_changed_at: DateTime<Utc>,
    ciphertext: Vec<u8>,
}

impl MedicationRow {
    fn decrypt(self, context: &Context) -> ApiResult<Medication> {
        let content: MedicationContent =
            context
                .keyring()
                .decrypt_json(TABLE, self.id, &self.ciphertext)?;
        let status = match self.discontinued_at.or(self.patient_stopped_at) {
            Some(_) => MedicationStatus::Stopped,
            None => content.details.get_status(context.today()),
        };
        Ok(Medication {
            id: self.id,
            patient_id: self.patient_id,
            author_id: self.author_id,
            prescription_id: self.prescription_id,
            status,
            discontinued_at: self.discontinued_at,
            patient_stopped_at: self.patient_stopped_at,
            schedule_changed_at: self.schedule_changed_at,
            reminder_times: content.reminder_times,
            details: content.details,
        })
    }
}

/// SQLx checks only literal SQL, so the queries share their columns through a macro.
macro_rules! select_medications {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            MedicationRow,
            "SELECT id, patient_id, author_id, prescription_id, discontinued_at, patient_stopped_at,
                    schedule_changed_at, ciphertext " + $clauses,
            $($argument),+
        )
    };
}

fn decrypt_rows(context: &Context, rows: Vec<MedicationRow>) -> ApiResult<Vec<Medication>> {
    rows.into_iter().map(|row| row.decrypt(context)).collect()
}

/// For a module that joins `medications.ciphertext` into a list that it has authorized.
pub fn decrypt_medication_details(
    keyring: &Keyring,
    medication_id: Uuid,
    ciphertext: &[u8],
) -> ApiResult<MedicationDetails> {
    let content: MedicationContent = keyring.decrypt_json(TABLE, medication_id, ciphertext)?;
    Ok(content.details)
}

/// Ongoing, then scheduled, then stopped, which is also their alphabetical order. Newest first.
pub async fn list_medications(
    context: &mut Context,
    access: &PatientAccess,
    status: Option<MedicationStatus>,
    page: &PageQuery,
) -> ApiResult<Page<Medication>> {
    let (cursor_status, cursor_id) = page
        .decode_cursor()?
        .unwrap_or((MedicationStatus::Ongoing, Uuid::max()));
    let rows = select_medications!(
        "FROM (
            SELECT medications.*,
                   CASE WHEN discontinued_at IS NOT NULL OR patient_stopped_at IS NOT NULL
                             OR stop_date < ? THEN 'stopped'
                        WHEN start_date > ? THEN 'scheduled'
                        ELSE 'ongoing' END AS status
            FROM medications WHERE patient_id = ?
         ) AS classified
         WHERE (? IS NULL OR status = ?) AND (status > ? OR (status = ? AND id < ?))
         ORDER BY status, id DESC LIMIT ?",
        context.today(),
        context.today(),
        access.patient_id(),
        status,
        status,
        cursor_status,
        cursor_status,
        cursor_id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let medications = decrypt_rows(context, rows)?;
    Ok(Page::from_rows(medications, page, |medication| {
        (medication.status, medication.id)
    }))
}

/// The medications that had not ended before `from_date`.
pub async fn list_medications_since(
    context: &mut Context,
    access: &PatientAccess,
    from_date: NaiveDate,
) -> ApiResult<Vec<Medication>> {
    let rows = select_medications!(
        "FROM medications
         WHERE patient_id = ? AND (stop_date IS NULL OR stop_date >= ?)
           AND (discontinued_at IS NULL OR discontinued_at >= ?)
           AND (patient_stopped_at IS NULL OR patient_stopped_at >= ?)
         ORDER BY id",
        access.patient_id(),
        from_date,
        get_start_of_day(from_date),
        get_start_of_day(from_date),
    )
    .fetch_all(context.connection())
    .await?;
    decrypt_rows(context, rows)
}

/// The medications of every patient that `user` manages, except those that were ended or whose
/// stop date is before `from_date`.
pub async fn list_account_medications(
    context: &mut Context,
    user: &CurrentUser,
    from_date: NaiveDate,
) -> ApiResult<Vec<Medication>> {
    let rows = select_medications!(
        "FROM medications
         WHERE patient_id IN (SELECT id FROM patients WHERE owner_user_id = ?)
           AND (stop_date IS NULL OR stop_date >= ?)
           AND discontinued_at IS NULL AND patient_stopped_at IS NULL",
        user.id,
        from_date,
    )
    .fetch_all(context.connection())
    .await?;
    decrypt_rows(context, rows)
}

pub async fn get_medication(
    context: &mut Context,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<Medication> {
    select_medications!(
        "FROM medications WHERE id = ? AND patient_id = ?",
        medication_id,
        access.patient_id(),
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Medication, medication_id))?
    .decrypt(context)
}

pub async fn lock_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<Medication> {
    sqlx::query!(
        "SELECT id FROM medications WHERE id = ? FOR UPDATE",
        medication_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    get_medication(transaction, access, medication_id).await
}

pub async fn lock_prescribed_medications(
    transaction: &mut Transaction<'_>,
    prescription_id: Uuid,
) -> ApiResult<Vec<Medication>> {
    let rows = select_medications!(
        "FROM medications WHERE prescription_id = ? FOR UPDATE",
        prescription_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    decrypt_rows(transaction, rows)
}

/// Counts the ongoing and scheduled medications that no prescription wrote.
pub async fn count_unprescribed_medications(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM medications
         WHERE patient_id = ? AND prescription_id IS NULL AND patient_stopped_at IS NULL
           AND (stop_date IS NULL OR stop_date >= ?)",
        access.patient_id(),
        context.today(),
    );
    Ok(query.fetch_one(context.connection()).await?)
}

pub async fn insert_medication(
    context: &mut Context,
    access: &PatientAccess,
    medication_id: Uuid,
    prescription_id: Option<Uuid>,
    details: &MedicationDetails,
) -> ApiResult<()> {
    let content = MedicationContent {
        details: details.clone(),
        reminder_times: ReminderTimes::default(),
    };
    sqlx::query!(
        "INSERT INTO medications
            (id, patient_id, author_id, prescription_id, start_date, stop_date,
             schedule_changed_at, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        medication_id,
        access.patient_id(),
        access.user_id(),
        prescription_id,
        details.start_date,
        details.stop_date,
        context.now(),
        context
            .keyring()
            .encrypt_json(TABLE, medication_id, &content)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn save_medication(context: &mut Context, medication: Medication) -> ApiResult<()> {
    let content = MedicationContent {
        details: medication.details,
        reminder_times: medication.reminder_times,
    };
    sqlx::query!(
        "UPDATE medications
         SET start_date = ?, stop_date = ?, discontinued_at = ?, patient_stopped_at = ?,
             schedule_changed_at = ?, ciphertext = ?
         WHERE id = ?",
        content.details.start_date,
        content.details.stop_date,
        medication.discontinued_at,
        medication.patient_stopped_at,
        medication.schedule_changed_at,
        context
            .keyring()
            .encrypt_json(TABLE, medication.id, &content)?,
        medication.id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn has_dose_records(context: &mut Context, medication_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM dose_records WHERE medication_id = ? LIMIT 1",
        medication_id
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

pub async fn delete_medication(context: &mut Context, medication_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM medications WHERE id = ?", medication_id)
        .execute(context.connection())
        .await?;
    Ok(())
}
