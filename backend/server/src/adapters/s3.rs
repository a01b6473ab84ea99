use anyhow::Result;
use async_trait::async_trait;
use aws_sdk_s3::{
    Client, Config,
    config::{
        BehaviorVersion, Credentials, Region, RequestChecksumCalculation,
        ResponseChecksumValidation,
    },
};
use clap::Args;
use nabz_api::ports::FileStore;
use url::Url;
use uuid::Uuid;

/// Either all of these are set, or none.
#[derive(Args)]
#[group(requires_all = ["s3_endpoint_url", "s3_region", "s3_bucket", "s3_access_key_id", "s3_secret_access_key"])]
pub struct S3Settings {
    #[arg(long, env, required = false)]
    s3_endpoint_url: Url,
    #[arg(long, env, required = false)]
    s3_region: String,
    #[arg(long, env, required = false)]
    s3_bucket: String,
    #[arg(long, env, required = false, hide_env_values = true)]
    s3_access_key_id: String,
    #[arg(long, env, required = false, hide_env_values = true)]
    s3_secret_access_key: String,
}

pub struct S3FileStore {
    client: Client,
    bucket: String,
}

impl S3FileStore {
    pub fn new(settings: S3Settings) -> Self {
        let credentials = Credentials::new(
            settings.s3_access_key_id,
            settings.s3_secret_access_key,
            None,
            None,
            "settings",
        );
        let config = Config::builder()
            .behavior_version(BehaviorVersion::latest())
            .endpoint_url(settings.s3_endpoint_url)
            .force_path_style(true)
            .region(Region::new(settings.s3_region))
            .credentials_provider(credentials)
            // Self-hosted stores reject the SDK's default checksums. AES-GCM detects corruption.
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .build();
        Self {
            client: Client::from_conf(config),
            bucket: settings.s3_bucket,
        }
    }
}

#[async_trait]
impl FileStore for S3FileStore {
    async fn put_object(&self, id: Uuid, content: Vec<u8>) -> Result<()> {
        self.client
            .put_object()
            .bucket(&self.bucket)
            .key(id)
            .body(content.into())
            .send()
            .await?;
        Ok(())
    }

    async fn get_object(&self, id: Uuid) -> Result<Vec<u8>> {
        let object = self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(id)
            .send()
            .await?;
        Ok(object.body.collect().await?.to_vec())
    }

    async fn delete_object(&self, id: Uuid) -> Result<()> {
        self.client
            .delete_object()
            .bucket(&self.bucket)
            .key(id)
            .send()
            .await?;
        Ok(())
    }
}
