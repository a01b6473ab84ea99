//! Settings that several commands share. Secrets are checked after parsing, because clap's own
//! error message would print the rejected value.

use std::{collections::BTreeSet, path::PathBuf, sync::Arc};

use anyhow::{Context, Result, ensure};
use clap::{Args, value_parser};
use nabz_api::{
    database::{DEFAULT_MAX_CONNECTIONS, connect_pool},
    encryption::Keyring,
    ports::{FileStore, LocalFileStore},
};
use sqlx::MySqlPool;
use url::{Host, Url};

use crate::adapters::s3::{S3FileStore, S3Settings};

const MIN_SECRET_LENGTH: usize = 32;
const MIN_DISTINCT_SECRET_CHARACTERS: usize = 10;

#[derive(Args)]
pub struct DatabaseSettings {
    /// mysql://user:password@host:port/database
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
    /// The size of this instance's connection pool.
    #[arg(long, env, default_value_t = DEFAULT_MAX_CONNECTIONS, value_parser = value_parser!(u32).range(2..))]
    database_max_connections: u32,
}

impl DatabaseSettings {
    pub async fn connect_pool(&self) -> Result<MySqlPool> {
        connect_pool(&self.database_url, self.database_max_connections)
            .await
            .context("cannot connect to DATABASE_URL")
    }
}

#[derive(Args)]
pub struct EncryptionSettings {
    /// Comma-separated id:base64 entries of 32 random bytes each. The first one encrypts.
    #[arg(long, env, hide_env_values = true)]
    encryption_keys: String,
}

impl EncryptionSettings {
    pub fn parse_keyring(&self) -> Result<Keyring> {
        self.encryption_keys
            .parse()
            .context("ENCRYPTION_KEYS is invalid")
    }
}

#[derive(Args)]
pub struct FileStoreSettings {
    /// The directory for uploaded files, when they are not in an S3 bucket.
    #[arg(
        long,
        env,
        required_unless_present = "s3_bucket",
        conflicts_with = "s3_bucket"
    )]
    file_directory: Option<PathBuf>,
    #[command(flatten)]
    s3: Option<S3Settings>,
}

impl FileStoreSettings {
    pub async fn open_file_store(self) -> Result<Arc<dyn FileStore>> {
        if let Some(s3) = self.s3 {
            return Ok(Arc::new(S3FileStore::new(s3)));
        }
        let directory = self.file_directory.context("FILE_DIRECTORY is not set")?;
        Ok(Arc::new(
            LocalFileStore::open(directory)
                .await
                .context("cannot open FILE_DIRECTORY")?,
        ))
    }
}

pub fn ensure_strong_secret(setting_name: &str, secret: &str) -> Result<()> {
    let distinct_character_count = secret.chars().collect::<BTreeSet<_>>().len();
    ensure!(
        secret.len() >= MIN_SECRET_LENGTH
            && distinct_character_count >= MIN_DISTINCT_SECRET_CHARACTERS,
        "{setting_name} is weak: use at least {MIN_SECRET_LENGTH} random characters",
    );
    Ok(())
}

/// Plain HTTP is accepted for a loopback address, which never leaves the machine.
pub fn ensure_https_url(setting_name: &str, url: &Url) -> Result<()> {
    let is_loopback = matches!(url.host(), Some(Host::Ipv4(address)) if address.is_loopback());
    ensure!(
        url.scheme() == "https" || is_loopback,
        "{setting_name} must be an https URL"
    );
    Ok(())
}
