use std::{
    collections::BTreeMap,
    env,
    io::Write,
    process::{Command, Output, Stdio},
    sync::Arc,
};

use anyhow::{Result, ensure};
use nabz_dev::client::ApiClient;
use sqlx::{MySql, MySqlPool, migrate::MigrateDatabase};
use tempfile::TempDir;
use url::Url;

use crate::{
    jazzcash_mock::{self, JazzCashMock},
    process::{ServerProcess, find_free_port, wait_until},
    services,
    smtp_mock::SmtpMock,
};

pub const SESSION_SECRET: &str = "harness-session-secret-0123456789abcdef";
pub const ENCRYPTION_KEY: &str = "1:YWJjZGVmZ2hpamtsbW5vcHFyc3R1dnd4eXowMTIzNDU=";
const DEBUG_BINARY: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/../../target/debug/nabz-server"
);

/// An empty database, the mocks, and the settings that point the binary at them.
pub struct Deployment {
    pub settings: BTreeMap<&'static str, String>,
    pub jazzcash: Arc<JazzCashMock>,
    pub smtp: SmtpMock,
    pub directory: TempDir,
}

pub struct Instance {
    pub process: ServerProcess,
    pub client: ApiClient,
    pub metrics_client: ApiClient,
}

impl Instance {
    /// The session of `account`, sending to this instance.
    pub fn create_client(&self, account: &ApiClient) -> ApiClient {
        self.client
            .with_token(account.token.as_deref().unwrap_or_default())
    }

    async fn wait_for_redis_subscriptions(&self, subscription_count: usize) -> Result<()> {
        wait_until("the instance subscribes to Redis", async || {
            Ok(self
                .process
                .read_log()?
                .matches("subscribed to Redis")
                .count()
                >= subscription_count)
        })
        .await
    }
}

impl Deployment {
    /// Drops and creates the database that `database_url` names.
    pub async fn new(database_url: Url) -> Result<Self> {
        MySql::drop_database(database_url.as_str()).await?;
        MySql::create_database(database_url.as_str()).await?;
        let directory = TempDir::with_prefix("nabz-")?;
        let jazzcash = JazzCashMock::start().await?;
        let smtp = SmtpMock::start().await?;
        let settings = BTreeMap::from([
            ("DATABASE_URL", database_url.to_string()),
            ("PUBLIC_URL", "https://api.nabz.invalid".into()),
            ("TRUSTED_PROXY_COUNT", "0".into()),
            ("SESSION_SECRET", SESSION_SECRET.into()),
            ("ENCRYPTION_KEYS", ENCRYPTION_KEY.into()),
            ("FILE_DIRECTORY", "files".into()),
            ("SMTP_URL", smtp.url.clone()),
            ("MAIL_FROM", "Nabz <no-reply@example.com>".into()),
            ("TURN_URLS", "turn:127.0.0.1:3478".into()),
            ("TURN_SECRET", "harness-turn-secret-0123456789abcdef".into()),
            (
                "JAZZCASH_CHECKOUT_URL",
                format!("{}/checkout", jazzcash.url),
            ),
            ("JAZZCASH_INQUIRY_URL", format!("{}/inquiry", jazzcash.url)),
            ("JAZZCASH_REFUND_URL", format!("{}/refund", jazzcash.url)),
            ("JAZZCASH_MERCHANT_ID", jazzcash_mock::MERCHANT_ID.into()),
            ("JAZZCASH_PASSWORD", jazzcash_mock::PASSWORD.into()),
            (
                "JAZZCASH_INTEGRITY_SALT",
                jazzcash_mock::INTEGRITY_SALT.into(),
            ),
            (
                "JAZZCASH_MERCHANT_MPIN",
                jazzcash_mock::MERCHANT_MPIN.into(),
            ),
        ]);
        Ok(Self {
            settings,
            jazzcash,
            smtp,
            directory,
        })
    }

    pub async fn add_redis(&mut self) -> Result<ServerProcess> {
        let redis = services::start_redis(self.directory.path()).await?;
        self.settings
            .insert("REDIS_URL", format!("redis://127.0.0.1:{}", redis.port));
        Ok(redis)
    }

    pub async fn add_s3(&mut self) -> Result<ServerProcess> {
        let s3 = services::start_s3(self.directory.path()).await?;
        self.settings.remove("FILE_DIRECTORY");
        self.settings.extend([
            ("S3_ENDPOINT_URL", format!("http://127.0.0.1:{}", s3.port)),
            ("S3_REGION", "us-east-1".into()),
            ("S3_BUCKET", services::S3_BUCKET.into()),
            ("S3_ACCESS_KEY_ID", services::S3_ACCESS_KEY_ID.into()),
            (
                "S3_SECRET_ACCESS_KEY",
                services::S3_SECRET_ACCESS_KEY.into(),
            ),
        ]);
        Ok(s3)
    }

    pub async fn connect_pool(&self) -> Result<MySqlPool> {
        Ok(MySqlPool::connect(&self.settings["DATABASE_URL"]).await?)
    }

    /// The binary sees only the settings, and runs outside the checkout.
    fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command =
            Command::new(env::var("NABZ_SERVER_BINARY").unwrap_or(DEBUG_BINARY.into()));
        command
            .args(arguments)
            .env_clear()
            .envs(&self.settings)
            .current_dir(&self.directory);
        command
    }

    /// Returns the subcommand's standard output. A failure's error is its standard error.
    pub fn run_command(&self, arguments: &[&str], input: &str) -> Result<String> {
        let mut child = self
            .build_command(arguments)
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .spawn()?;
        child
            .stdin
            .take()
            .expect("stdin is piped")
            .write_all(input.as_bytes())?;
        let Output {
            status,
            stdout,
            stderr,
        } = child.wait_with_output()?;
        ensure!(status.success(), "{}", String::from_utf8_lossy(&stderr));
        Ok(String::from_utf8(stdout)?)
    }

    pub async fn start_instance(&self) -> Result<Instance> {
        self.run_command(&["migrate"], "")?;
        let (port, metrics_port) = (find_free_port()?, find_free_port()?);
        let mut command = self.build_command(&["serve"]);
        command
            .env("LISTEN_ADDRESS", format!("127.0.0.1:{port}"))
            .env("METRICS_ADDRESS", format!("127.0.0.1:{metrics_port}"));
        let instance = Instance {
            process: ServerProcess::start(command, port, self.directory.path()).await?,
            client: ApiClient::new(format!("http://127.0.0.1:{port}").parse()?),
            metrics_client: ApiClient::new(format!("http://127.0.0.1:{metrics_port}").parse()?),
        };
        if self.settings.contains_key("REDIS_URL") {
            instance.wait_for_redis_subscriptions(1).await?;
        }
        Ok(instance)
    }
}
