use async_trait::async_trait;
use serde::{Deserialize, Serialize};

/// A plain-text message. It carries no clinical content.
#[derive(Clone, Serialize, Deserialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}
