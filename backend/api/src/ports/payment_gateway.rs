use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PaymentPurpose {
    Consultation,
    Subscription,
}

pub struct Charge {
    pub gateway_ref: String,
    pub checkout_url: Url,
}

#[async_trait]
pub trait PaymentGateway: Send + Sync {
    async fn create_charge(
        &self,
        amount_pkr: u32,
        ref_id: Uuid,
        purpose: PaymentPurpose,
    ) -> anyhow::Result<Charge>;
}
