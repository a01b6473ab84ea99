use axum::http::StatusCode;
use chrono::TimeDelta;
use futures_util::FutureExt;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    models::{File, FileParent, FileUpload},
    repository,
};
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    jobs::{Job, enqueue_job},
    ports::call_with_timeout,
};

/// Stands in for a table name in the associated data of a stored object.
pub const CONTENT_NAMESPACE: &str = "file_contents";
const ACCEPTED_MIME_TYPES: [&str; 3] = ["image/jpeg", "image/png", "application/pdf"];
/// Long enough for a wizard draft that refers to its uploads.
const UNATTACHED_FILE_RETENTION: TimeDelta = TimeDelta::days(30);

/// The row is written before the content. A failed store call then leaves an unattached row that
/// expires, never an object that no row names.
pub async fn create_file(
    mut context: Context,
    uploader_id: Uuid,
    upload: FileUpload,
) -> ApiResult<File> {
    let mime = detect_mime_type(&upload.file)?;
    context.idempotency_key = context
        .idempotency_key
        .take()
        .map(|key| key.include_content(&upload.file));
    let file_id = context
        .run_idempotent_transaction(|transaction, file_id| {
            repository::insert_file(transaction, file_id, uploader_id, &upload, mime).boxed()
        })
        .await?;
    let row = repository::get_file_row(&mut context, file_id).await?;

    let state = context.release();
    let ciphertext =
        state
            .config
            .keyring
            .encrypt_bytes(CONTENT_NAMESPACE, file_id, &upload.file)?;
    call_with_timeout(state.ports.file_store.put_object(file_id, ciphertext))
        .await
        .map_err(|error| ApiError::unavailable("file_store_unavailable", &error))?;
    row.decrypt(&state.config.keyring)
}

pub async fn read_file_content(state: &AppState, file_id: Uuid) -> ApiResult<Vec<u8>> {
    let ciphertext = call_with_timeout(state.ports.file_store.get_object(file_id))
        .await
        .map_err(|error| ApiError::unavailable("file_store_unavailable", &error))?;
    Ok(state
        .config
        .keyring
        .decrypt_bytes(CONTENT_NAMESPACE, file_id, &ciphertext)?)
}

/// Attaches an upload of `uploader_id` to `parent`. Attaching it to the same parent again succeeds.
pub async fn attach_file(
    transaction: &mut Transaction<'_>,
    file_id: Uuid,
    uploader_id: Uuid,
    parent: FileParent,
) -> ApiResult<File> {
    if !repository::set_parent(transaction, file_id, uploader_id, parent).await? {
        let detail = format!("file {file_id} is not an unattached upload of this user");
        return Err(ApiError::new(
            StatusCode::UNPROCESSABLE_ENTITY,
            "file_not_attachable",
            detail,
        ));
    }
    repository::get_file_row(transaction, file_id)
        .await?
        .decrypt(transaction.keyring())
}

pub async fn delete_file(transaction: &mut Transaction<'_>, file_id: Uuid) -> ApiResult<()> {
    repository::delete_file(transaction, file_id).await?;
    enqueue_job(transaction, &DeleteFileContent { file_id }).await
}

pub async fn delete_unattached_files(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    context
        .run_transaction(|transaction| delete_expired_uploads(transaction).boxed())
        .await
}

async fn delete_expired_uploads(transaction: &mut Transaction<'_>) -> ApiResult<()> {
    let uploaded_before = transaction.now() - UNATTACHED_FILE_RETENTION;
    for file_id in repository::lock_unattached_file_ids(transaction, uploaded_before).await? {
        delete_file(transaction, file_id).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct DeleteFileContent {
    file_id: Uuid,
}

impl Job for DeleteFileContent {
    const KIND: &'static str = "delete_file_content";

    async fn run(self, state: AppState) -> ApiResult<()> {
        Ok(call_with_timeout(state.ports.file_store.delete_object(self.file_id)).await?)
    }
}

fn detect_mime_type(content: &[u8]) -> ApiResult<&'static str> {
    let mime = infer::get(content).map_or("unknown", |kind| kind.mime_type());
    if !ACCEPTED_MIME_TYPES.contains(&mime) {
        let detail = format!("file type {mime} is not one of {ACCEPTED_MIME_TYPES:?}");
        return Err(ApiError::new(
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            "unsupported_file_type",
            detail,
        ));
    }
    Ok(mime)
}
