use anyhow::Result;
use async_trait::async_trait;
use bytes::Bytes;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

/// The route to which the gateway's page sends the payer's browser.
pub const CHECKOUT_RETURN_PATH: &str = "/gateway/return";
/// The route that the gateway's server calls.
pub const CHECKOUT_CALLBACK_PATH: &str = "/gateway/callback";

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

impl Charge {
    /// A new 20-character alphanumeric reference, and the URL at which this server serves
    /// [`PaymentGateway::render_checkout_page`] for it.
    pub fn generate(public_url: &Url) -> Result<Self> {
        // The time prefix keeps inserts into the unique index nearly sequential.
        let timestamp = Utc::now().timestamp();
        let gateway_ref = format!("T{timestamp:08X}{:011X}", rand::random::<u64>() >> 20);
        Ok(Self {
            checkout_url: public_url.join(&format!("/checkout/{gateway_ref}"))?,
            gateway_ref,
        })
    }
}

/// A stored charge. Its values never change, so a signature over them can be recomputed.
#[derive(Clone, Debug)]
pub struct ChargeDetails {
    pub gateway_ref: String,
    pub amount_pkr: u32,
    pub purpose: PaymentPurpose,
    pub created_at: DateTime<Utc>,
}

impl ChargeDetails {
    pub fn amount_paisa(&self) -> u64 {
        u64::from(self.amount_pkr) * 100
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ChargeStatus {
    /// Also any outcome that the adapter does not recognize.
    Pending,
    Paid,
    Failed,
    Refunded,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CallbackChannel {
    /// A form POST to [`CHECKOUT_RETURN_PATH`].
    BrowserReturn,
    /// A JSON POST to [`CHECKOUT_CALLBACK_PATH`].
    Server,
}

/// An unverified message about a charge.
pub struct Callback {
    pub channel: CallbackChannel,
    pub body: Bytes,
}

#[derive(Debug, PartialEq, Eq)]
pub struct ChargeResult {
    pub status: ChargeStatus,
    /// When the callback states an amount, the caller refuses one that differs from the charge's.
    pub amount_paisa: Option<u64>,
}

#[async_trait]
pub trait PaymentGateway: Send + Sync {
    /// Synchronous, because it runs inside the booking transaction. The gateway first learns of
    /// the charge through its checkout page.
    fn create_charge(
        &self,
        amount_pkr: u32,
        ref_id: Uuid,
        purpose: PaymentPurpose,
    ) -> Result<Charge>;

    /// The HTML document that hands the payer to the gateway.
    async fn render_checkout_page(&self, charge: &ChargeDetails) -> Result<String>;

    /// The reference that `callback` claims to be about, before any verification.
    fn parse_gateway_ref(&self, callback: &Callback) -> Result<String>;

    /// Fails unless the gateway signed `callback` for `charge`.
    fn verify_callback(&self, callback: &Callback, charge: &ChargeDetails) -> Result<ChargeResult>;

    /// The body that acknowledges a [`CallbackChannel::Server`] callback.
    fn build_callback_reply(&self) -> serde_json::Value;

    async fn fetch_charge_status(&self, charge: &ChargeDetails) -> Result<ChargeStatus>;

    /// Refunds the whole amount, and is not idempotent. An error means a refusal or an unknown
    /// outcome, so the caller fetches the charge's status before it calls again.
    async fn refund_charge(&self, charge: &ChargeDetails) -> Result<()>;
}
