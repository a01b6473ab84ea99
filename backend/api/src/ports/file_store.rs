use std::{io::ErrorKind, path::PathBuf};

use anyhow::Result;
use async_trait::async_trait;
use tokio::{fs, io::AsyncWriteExt};
use uuid::Uuid;

/// Stores file contents, which arrive already encrypted.
#[async_trait]
pub trait FileStore: Send + Sync {
    async fn put_object(&self, id: Uuid, content: Vec<u8>) -> Result<()>;
    async fn get_object(&self, id: Uuid) -> Result<Vec<u8>>;
    /// Succeeds when the object does not exist.
    async fn delete_object(&self, id: Uuid) -> Result<()>;
}

pub struct LocalFileStore {
    directory: PathBuf,
}

impl LocalFileStore {
    pub async fn open(directory: PathBuf) -> Result<Self> {
        fs::create_dir_all(&directory).await?;
        Ok(Self { directory })
    }

    fn build_path(&self, id: Uuid) -> PathBuf {
        self.directory.join(id.to_string())
    }
}

#[async_trait]
impl FileStore for LocalFileStore {
    /// Durable and atomic: a crash leaves either the previous content or the new one.
    async fn put_object(&self, id: Uuid, content: Vec<u8>) -> Result<()> {
        let path = self.build_path(id);
        let temporary_path = path.with_extension("partial");
        let mut file = fs::File::create(&temporary_path).await?;
        file.write_all(&content).await?;
        file.sync_all().await?;
        Ok(fs::rename(temporary_path, path).await?)
    }

    async fn get_object(&self, id: Uuid) -> Result<Vec<u8>> {
        Ok(fs::read(self.build_path(id)).await?)
    }

    async fn delete_object(&self, id: Uuid) -> Result<()> {
        match fs::remove_file(self.build_path(id)).await {
            Err(error) if error.kind() != ErrorKind::NotFound => Err(error.into()),
            _ => Ok(()),
        }
    }
}
