use std::{
    io::{self, ErrorKind},
    path::{Path, PathBuf},
};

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
    /// Atomic: a crash leaves either the previous content or the new one.
    async fn put_object(&self, id: Uuid, content: Vec<u8>) -> Result<()> {
        let path = self.build_path(id);
        // Unique per call, because a retried upload can write the same id concurrently.
        let temporary_path = path.with_extension(format!("{}.partial", Uuid::now_v7()));
        if let Err(error) = write_and_sync(&temporary_path, &content).await {
            fs::remove_file(temporary_path).await.ok();
            return Err(error.into());
        }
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

async fn write_and_sync(path: &Path, content: &[u8]) -> io::Result<()> {
    let mut file = fs::File::create(path).await?;
    file.write_all(content).await?;
    // Tokio's last write runs in the background, and `sync_all` does not return its error.
    file.flush().await?;
    file.sync_all().await
}
