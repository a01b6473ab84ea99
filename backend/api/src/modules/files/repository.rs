use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{File, FileParent, FileRow, FileUpload};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{AuthoredTable, PatientAccess},
    database::{Context, Transaction},
    encryption::Keyring,
    http::{Page, PageQuery},
};

const TABLE: &str = "files";
pub const FILES: AuthoredTable = AuthoredTable {
    name: TABLE,
    author_column: "uploader_id",
    record_type: RecordType::File,
};

impl FileRow {
    pub fn decrypt(self, keyring: &Keyring) -> ApiResult<File> {
        Ok(File {
            id: self.id,
            owner_patient_id: self.patient_id,
            uploader_id: self.uploader_id,
            mime: self.mime,
            size: self.size,
            label: keyring.decrypt_json(TABLE, self.id, &self.ciphertext)?,
            created_at: self.created_at,
        })
    }
}

pub async fn get_file_row(context: &mut Context, file_id: Uuid) -> ApiResult<FileRow> {
    sqlx::query_as!(
        FileRow,
        "SELECT id, uploader_id, parent_type AS `parent_type: RecordType`, parent_id, patient_id,
                mime, size, ciphertext, created_at
         FROM files WHERE id = ?",
        file_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::File, file_id))
}

/// Newest first. The caller has authorized access to the parent.
pub async fn list_files_of_parent(
    context: &mut Context,
    parent_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<File>> {
    let rows = sqlx::query_as!(
        FileRow,
        "SELECT id, uploader_id, parent_type AS `parent_type: RecordType`, parent_id, patient_id,
                mime, size, ciphertext, created_at
         FROM files WHERE parent_id = ? AND id < ? ORDER BY id DESC LIMIT ?",
        parent_id,
        page.decode_cursor()?.unwrap_or(Uuid::max()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| row.id).try_map(|row| row.decrypt(context.keyring()))
}

pub async fn list_patient_file_ids(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM files WHERE patient_id = ?",
        access.patient_id()
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn insert_file(
    context: &mut Context,
    file_id: Uuid,
    uploader_id: Uuid,
    upload: &FileUpload,
    mime: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO files (id, uploader_id, mime, size, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        file_id,
        uploader_id,
        mime,
        upload.file.len() as u64,
        context
            .keyring()
            .encrypt_json(TABLE, file_id, &upload.label)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns false when the file is not an unattached upload of `uploader_id`.
pub async fn set_parent(
    context: &mut Context,
    file_id: Uuid,
    uploader_id: Uuid,
    parent: FileParent,
) -> ApiResult<bool> {
    let (parent_type, parent_id, patient_id) = match parent {
        FileParent::Patient { patient_id } => (RecordType::Patient, patient_id, Some(patient_id)),
        FileParent::LabOrder {
            lab_order_id,
            patient_id,
        } => (RecordType::LabOrder, lab_order_id, Some(patient_id)),
        FileParent::Verification { user_id } => (RecordType::Verification, user_id, None),
        FileParent::Thread { thread_id } => (RecordType::Thread, thread_id, None),
    };
    let result = sqlx::query!(
        "UPDATE files SET parent_type = ?, parent_id = ?, patient_id = ?
         WHERE id = ? AND (parent_id = ? OR (parent_id IS NULL AND uploader_id = ?))",
        parent_type,
        parent_id,
        patient_id,
        file_id,
        parent_id,
        uploader_id,
    )
    .execute(context.connection())
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false when the user of `access` uploaded the file, or when it no longer exists.
pub async fn move_foreign_upload_to_patient(
    context: &mut Context,
    access: &PatientAccess,
    file_id: Uuid,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE files SET parent_type = ?, parent_id = patient_id
         WHERE id = ? AND patient_id = ? AND uploader_id <> ?",
        RecordType::Patient,
        file_id,
        access.patient_id(),
        access.user_id(),
    )
    .execute(context.connection())
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_label(context: &mut Context, file_id: Uuid, label: &str) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE files SET ciphertext = ? WHERE id = ?",
        context.keyring().encrypt_json(TABLE, file_id, &label)?,
        file_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn lock_unattached_file_ids(
    transaction: &mut Transaction<'_>,
    uploaded_before: DateTime<Utc>,
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM files WHERE parent_id IS NULL AND created_at < ?
         LIMIT 1000 FOR UPDATE SKIP LOCKED",
        uploaded_before,
    );
    Ok(query.fetch_all(transaction.connection()).await?)
}

pub async fn delete_file(context: &mut Context, file_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM files WHERE id = ?", file_id)
        .execute(context.connection())
        .await?;
    Ok(())
}
