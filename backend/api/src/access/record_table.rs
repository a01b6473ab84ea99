//! Storage for the record types whose row is one encrypted JSON value. SQLx cannot check a
//! statement with a variable table name at compile time, so each type's tests cover these.

use serde::{Serialize, de::DeserializeOwned};
use sqlx::AssertSqlSafe;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AuthoredTable, PatientAccess, publish_patient_change};
use crate::{
    ApiError, ApiResult, RecordType,
    audit::AuditAction,
    database::{Context, Transaction},
    http::{Page, PageQuery},
    identity::CurrentUser,
};

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct RecordIds {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub author_id: Uuid,
}

impl RecordIds {
    /// For a record that the user of `access` creates.
    pub fn new(id: Uuid, access: &PatientAccess) -> Self {
        Self {
            id,
            patient_id: access.patient_id(),
            author_id: access.user_id(),
        }
    }
}

#[derive(sqlx::FromRow)]
struct RecordRow {
    #[sqlx(flatten)]
    ids: RecordIds,
    ciphertext: Vec<u8>,
}

/// A table with the columns `id`, `patient_id`, `author_id`, `ciphertext` and `created_at`.
/// `Details` is the encrypted value, and `Record` is what the API returns.
pub struct RecordTable<Details, Record> {
    pub name: &'static str,
    pub record_type: RecordType,
    pub build_record: fn(RecordIds, Details) -> Record,
}

impl<Details: Clone + Serialize + DeserializeOwned, Record> RecordTable<Details, Record> {
    /// Returns the access that [`Self::update_record`] and [`Self::delete_record`] take.
    pub async fn authorize_change(
        &self,
        context: &mut Context,
        user: &CurrentUser,
        patient_id: Uuid,
        record_id: Uuid,
        action: AuditAction,
    ) -> ApiResult<PatientAccess> {
        let table = AuthoredTable {
            name: self.name,
            author_column: "author_id",
            record_type: self.record_type,
        };
        table
            .authorize_change(context, user, patient_id, record_id, action)
            .await
    }

    /// Oldest first.
    pub async fn list_page(
        &self,
        context: &mut Context,
        access: &PatientAccess,
        page: &PageQuery,
    ) -> ApiResult<Page<Record>> {
        let cursor = page.decode_cursor()?.unwrap_or(Uuid::nil());
        let rows = self
            .list_rows(context, access, cursor, page.fetch_limit())
            .await?;
        Page::from_rows(rows, page, |row| row.ids.id).try_map(|row| self.decrypt_row(context, &row))
    }

    /// Oldest first. Only for a record type whose count per patient is capped.
    pub async fn list_all_records(
        &self,
        context: &mut Context,
        access: &PatientAccess,
    ) -> ApiResult<Vec<Record>> {
        let rows = self
            .list_rows(context, access, Uuid::nil(), u32::MAX)
            .await?;
        rows.iter()
            .map(|row| self.decrypt_row(context, row))
            .collect()
    }

    pub async fn create_record(
        &self,
        transaction: &mut Transaction<'_>,
        access: &PatientAccess,
        id: Uuid,
        details: &Details,
    ) -> ApiResult<()> {
        let statement = format!(
            "INSERT INTO {} (id, patient_id, author_id, ciphertext, created_at)
             VALUES (?, ?, ?, ?, ?)",
            self.name
        );
        sqlx::query(AssertSqlSafe(statement))
            .bind(id)
            .bind(access.patient_id())
            .bind(access.user_id())
            .bind(transaction.keyring().encrypt_json(self.name, id, details)?)
            .bind(transaction.now())
            .execute(transaction.connection())
            .await?;
        publish_patient_change(transaction, access.patient_id(), self.record_type, id).await
    }

    pub async fn update_record(
        &self,
        transaction: &mut Transaction<'_>,
        access: &PatientAccess,
        id: Uuid,
        details: &Details,
    ) -> ApiResult<Record> {
        let ids = self.lock_row(transaction, access, id).await?;
        let statement = format!("UPDATE {} SET ciphertext = ? WHERE id = ?", self.name);
        sqlx::query(AssertSqlSafe(statement))
            .bind(transaction.keyring().encrypt_json(self.name, id, details)?)
            .bind(id)
            .execute(transaction.connection())
            .await?;
        publish_patient_change(transaction, access.patient_id(), self.record_type, id).await?;
        Ok((self.build_record)(ids, details.clone()))
    }

    pub async fn delete_record(
        &self,
        transaction: &mut Transaction<'_>,
        access: &PatientAccess,
        id: Uuid,
    ) -> ApiResult<()> {
        self.lock_row(transaction, access, id).await?;
        let statement = format!("DELETE FROM {} WHERE id = ?", self.name);
        sqlx::query(AssertSqlSafe(statement))
            .bind(id)
            .execute(transaction.connection())
            .await?;
        publish_patient_change(transaction, access.patient_id(), self.record_type, id).await
    }

    async fn list_rows(
        &self,
        context: &mut Context,
        access: &PatientAccess,
        cursor: Uuid,
        limit: u32,
    ) -> ApiResult<Vec<RecordRow>> {
        let statement = format!(
            "SELECT id, patient_id, author_id, ciphertext FROM {}
             WHERE patient_id = ? AND id > ? ORDER BY id LIMIT ?",
            self.name
        );
        let query = sqlx::query_as(AssertSqlSafe(statement))
            .bind(access.patient_id())
            .bind(cursor)
            .bind(limit);
        Ok(query.fetch_all(context.connection()).await?)
    }

    async fn lock_row(
        &self,
        transaction: &mut Transaction<'_>,
        access: &PatientAccess,
        id: Uuid,
    ) -> ApiResult<RecordIds> {
        let statement = format!(
            "SELECT id, patient_id, author_id FROM {} WHERE id = ? AND patient_id = ? FOR UPDATE",
            self.name
        );
        sqlx::query_as(AssertSqlSafe(statement))
            .bind(id)
            .bind(access.patient_id())
            .fetch_optional(transaction.connection())
            .await?
            .ok_or_else(|| ApiError::not_found(self.record_type, id))
    }

    fn decrypt_row(&self, context: &Context, row: &RecordRow) -> ApiResult<Record> {
        let details = context
            .keyring()
            .decrypt_json(self.name, row.ids.id, &row.ciphertext)?;
        Ok((self.build_record)(row.ids, details))
    }
}
