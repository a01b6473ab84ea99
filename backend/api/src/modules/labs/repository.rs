use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{LabOrder, LabOrderStatus, LabRecord};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::{Context, Transaction},
    encryption::Keyring,
    http::{PageQuery, TimeCursor},
};

const TABLE: &str = "lab_orders";

pub struct LabOrderRow {
    id: Uuid,
    pub patient_id: Uuid,
    doctor_id: Option<Uuid>,
    doctor_name: Option<String>,
    pub author_id: Uuid,
    result_author_id: Option<Uuid>,
    status: LabOrderStatus,
    ciphertext: Vec<u8>,
    ordered_at: DateTime<Utc>,
}

impl LabOrderRow {
    pub fn decrypt_record(&self, keyring: &Keyring) -> ApiResult<LabRecord> {
        Ok(LabRecord {
            id: self.id,
            patient_id: self.patient_id,
            doctor_id: self.doctor_id,
            author_id: self.author_id,
            result_author_id: self.result_author_id,
            status: self.status,
            ordered_at: self.ordered_at,
            content: keyring.decrypt_json(TABLE, self.id, &self.ciphertext)?,
        })
    }

    pub fn decrypt_order(self, keyring: &Keyring, access: &PatientAccess) -> ApiResult<LabOrder> {
        let record = self.decrypt_record(keyring)?;
        Ok(record.into_lab_order(access.user_id(), self.doctor_name))
    }
}

/// SQLx checks only literal SQL, so the queries share their columns through a macro.
macro_rules! select_lab_orders {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            LabOrderRow,
            "SELECT lab_orders.id, patient_id, doctor_id, users.name AS `doctor_name?`, author_id,
                    result_author_id, lab_orders.status AS `status: LabOrderStatus`, ciphertext,
                    ordered_at
             FROM lab_orders LEFT JOIN users ON users.id = doctor_id " + $clauses,
            $($argument),+
        )
    };
}

pub async fn get_lab_order_row(
    context: &mut Context,
    lab_order_id: Uuid,
) -> ApiResult<LabOrderRow> {
    select_lab_orders!("WHERE lab_orders.id = ?", lab_order_id,)
        .fetch_optional(context.connection())
        .await?
        .ok_or_else(|| ApiError::not_found(RecordType::LabOrder, lab_order_id))
}

pub async fn lock_lab_record(
    transaction: &mut Transaction<'_>,
    lab_order_id: Uuid,
) -> ApiResult<LabRecord> {
    sqlx::query!(
        "SELECT id FROM lab_orders WHERE id = ? FOR UPDATE",
        lab_order_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    get_lab_order_row(transaction, lab_order_id)
        .await?
        .decrypt_record(transaction.keyring())
}

/// Up to [`PageQuery::fetch_limit`] orders after the cursor, newest first.
pub async fn list_lab_orders(
    context: &mut Context,
    access: &PatientAccess,
    status: Option<LabOrderStatus>,
    page: &PageQuery,
) -> ApiResult<Vec<LabOrder>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = select_lab_orders!(
        "WHERE patient_id = ? AND (? IS NULL OR lab_orders.status = ?)
           AND (? IS NULL OR author_id = ?)
           AND (ordered_at < ? OR (ordered_at = ? AND lab_orders.id < ?))
         ORDER BY ordered_at DESC, lab_orders.id DESC LIMIT ?",
        access.patient_id(),
        status,
        status,
        access.author_filter(),
        access.author_filter(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    rows.into_iter()
        .map(|row| row.decrypt_order(context.keyring(), access))
        .collect()
}

pub async fn upsert_lab_record(context: &mut Context, record: &LabRecord) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO lab_orders
            (id, patient_id, doctor_id, author_id, result_author_id, status, ciphertext, ordered_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
            result_author_id = VALUES(result_author_id), status = VALUES(status),
            ciphertext = VALUES(ciphertext), ordered_at = VALUES(ordered_at)",
        record.id,
        record.patient_id,
        record.doctor_id,
        record.author_id,
        record.result_author_id,
        record.status,
        context
            .keyring()
            .encrypt_json(TABLE, record.id, &record.content)?,
        record.ordered_at,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn delete_lab_order(context: &mut Context, lab_order_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM lab_orders WHERE id = ?", lab_order_id)
        .execute(context.connection())
        .await?;
    Ok(())
}

pub async fn list_order_ids_resulted_by_owner(
    context: &mut Context,
    user_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT lab_orders.id FROM patients JOIN lab_orders ON patient_id = patients.id
         WHERE owner_user_id = ? AND result_author_id = owner_user_id AND doctor_id IS NOT NULL",
        user_id,
    );
    Ok(query.fetch_all(context.connection()).await?)
}
