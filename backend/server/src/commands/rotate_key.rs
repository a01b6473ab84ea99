//! Safe beside running instances, and safe to interrupt and run again.

use anyhow::{Context, Result};
use clap::Args;
use nabz_api::{
    encryption::Keyring,
    modules::files::CONTENT_NAMESPACE,
    ports::{FileStore, call_with_timeout},
};
use sqlx::{AssertSqlSafe, MySqlPool};
use uuid::Uuid;

use crate::settings::{DatabaseSettings, EncryptionSettings, FileStoreSettings};

const BATCH_SIZE: u32 = 500;

#[derive(Args)]
pub struct Settings {
    #[command(flatten)]
    database: DatabaseSettings,
    #[command(flatten)]
    encryption: EncryptionSettings,
    #[command(flatten)]
    file_store: FileStoreSettings,
}

#[derive(Default)]
struct FileCounts {
    rotated_count: u64,
    skipped_count: u64,
}

pub async fn run_command(settings: Settings) -> Result<()> {
    let keyring = settings.encryption.parse_keyring()?;
    let pool = settings.database.connect_pool().await?;
    let file_store = settings.file_store.open_file_store().await?;

    for (table, column) in list_encrypted_columns(&pool).await? {
        let row_count = rotate_column(&pool, &keyring, &table, &column).await?;
        println!("{table}.{column}: {row_count} re-encrypted");
    }
    let FileCounts {
        rotated_count,
        skipped_count,
    } = rotate_files(&pool, &keyring, file_store.as_ref()).await?;
    println!("file contents: {rotated_count} re-encrypted, {skipped_count} skipped");
    Ok(())
}

async fn list_encrypted_columns(pool: &MySqlPool) -> sqlx::Result<Vec<(String, String)>> {
    sqlx::query_as(
        "SELECT CAST(table_name AS CHAR), CAST(column_name AS CHAR)
         FROM information_schema.columns
         WHERE table_schema = DATABASE() AND column_name LIKE '%ciphertext' ORDER BY 1, 2",
    )
    .fetch_all(pool)
    .await
}

/// Returns None when `ciphertext` already uses the active key.
fn reencrypt_ciphertext(
    keyring: &Keyring,
    table: &str,
    id: Uuid,
    ciphertext: &[u8],
) -> Result<Option<Vec<u8>>> {
    if keyring.is_encrypted_with_active_key(ciphertext) {
        return Ok(None);
    }
    let plaintext = keyring.decrypt_bytes(table, id, ciphertext)?;
    keyring.encrypt_bytes(table, id, &plaintext).map(Some)
}

async fn rotate_column(
    pool: &MySqlPool,
    keyring: &Keyring,
    table: &str,
    column: &str,
) -> Result<u64> {
    let select_sql = format!(
        "SELECT id, `{column}` FROM `{table}`
         WHERE id > ? AND `{column}` IS NOT NULL ORDER BY id LIMIT {BATCH_SIZE}"
    );
    // Matching the old ciphertext leaves alone a row that a user edited in the meantime.
    let update_sql = format!("UPDATE `{table}` SET `{column}` = ? WHERE id = ? AND `{column}` = ?");
    let mut rotated_count = 0;
    let mut last_id = Uuid::nil();
    loop {
        let rows: Vec<(Uuid, Vec<u8>)> = sqlx::query_as(AssertSqlSafe(select_sql.as_str()))
            .bind(last_id)
            .fetch_all(pool)
            .await?;
        if rows.is_empty() {
            return Ok(rotated_count);
        }
        for (id, ciphertext) in rows {
            last_id = id;
            if let Some(rotated) = reencrypt_ciphertext(keyring, table, id, &ciphertext)? {
                let update = sqlx::query(AssertSqlSafe(update_sql.as_str()))
                    .bind(rotated)
                    .bind(id)
                    .bind(ciphertext);
                rotated_count += update.execute(pool).await?.rows_affected();
            }
        }
    }
}

async fn rotate_files(
    pool: &MySqlPool,
    keyring: &Keyring,
    file_store: &dyn FileStore,
) -> Result<FileCounts> {
    let mut counts = FileCounts::default();
    let mut last_id = Uuid::nil();
    loop {
        let files: Vec<(Uuid, Option<Uuid>)> =
            sqlx::query_as("SELECT id, parent_id FROM files WHERE id > ? ORDER BY id LIMIT ?")
                .bind(last_id)
                .bind(BATCH_SIZE)
                .fetch_all(pool)
                .await?;
        if files.is_empty() {
            return Ok(counts);
        }
        for (id, parent_id) in files {
            last_id = id;
            match rotate_file(pool, keyring, file_store, id).await {
                Ok(was_rotated) => counts.rotated_count += u64::from(was_rotated),
                Err(_) if is_file_deleted(pool, id).await? => {}
                // An upload that failed leaves an unattached row without content.
                Err(error) if parent_id.is_none() => {
                    eprintln!("skipped unattached file {id}: {error:#}");
                    counts.skipped_count += 1;
                }
                Err(error) => {
                    return Err(error).with_context(|| format!("cannot re-encrypt file {id}"));
                }
            }
        }
    }
}

async fn rotate_file(
    pool: &MySqlPool,
    keyring: &Keyring,
    file_store: &dyn FileStore,
    id: Uuid,
) -> Result<bool> {
    let ciphertext = call_with_timeout(file_store.get_object(id)).await?;
    let Some(rotated) = reencrypt_ciphertext(keyring, CONTENT_NAMESPACE, id, &ciphertext)? else {
        return Ok(false);
    };
    call_with_timeout(file_store.put_object(id, rotated)).await?;
    // The write must not recreate a file that its owner deleted after the read.
    if is_file_deleted(pool, id).await? {
        call_with_timeout(file_store.delete_object(id)).await?;
    }
    Ok(true)
}

async fn is_file_deleted(pool: &MySqlPool, id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query("SELECT 1 FROM files WHERE id = ?").bind(id);
    Ok(query.fetch_optional(pool).await?.is_none())
}
