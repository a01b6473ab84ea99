use anyhow::{Context, Result};
use hmac::{Hmac, KeyInit, Mac};
use nabz_api::ports::{Callback, CallbackChannel, ChargeResult, ChargeStatus};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use url::form_urlencoded;

const SIGNING_KEY: &[u8] = b"nabz-development-gateway-key";

/// The body of a server callback, and the `result` field of a browser return.
#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SignedResult {
    pub gateway_ref: String,
    pub status: ChargeStatus,
    pub amount_paisa: Option<u64>,
    pub signature: String,
}

impl SignedResult {
    pub fn new(gateway_ref: &str, status: ChargeStatus, amount_paisa: Option<u64>) -> Self {
        let mac = compute_mac(gateway_ref, status, amount_paisa);
        Self {
            gateway_ref: gateway_ref.to_owned(),
            status,
            amount_paisa,
            signature: hex::encode(mac.finalize().into_bytes()),
        }
    }

    pub(super) fn parse(callback: &Callback) -> Result<Self> {
        match callback.channel {
            CallbackChannel::Server => Ok(serde_json::from_slice(&callback.body)?),
            CallbackChannel::BrowserReturn => {
                let (_, json) = form_urlencoded::parse(&callback.body)
                    .find(|(name, _)| name == "result")
                    .context("the form has no result field")?;
                Ok(serde_json::from_str(&json)?)
            }
        }
    }

    pub(super) fn verify_signature(self) -> Result<ChargeResult> {
        compute_mac(&self.gateway_ref, self.status, self.amount_paisa)
            .verify_slice(&hex::decode(&self.signature)?)?;
        Ok(ChargeResult {
            status: self.status,
            amount_paisa: self.amount_paisa,
        })
    }
}

fn compute_mac(gateway_ref: &str, status: ChargeStatus, amount_paisa: Option<u64>) -> Hmac<Sha256> {
    Hmac::<Sha256>::new_from_slice(SIGNING_KEY)
        .expect("HMAC accepts a key of any length")
        .chain_update(format!("{gateway_ref}&{status:?}&{amount_paisa:?}"))
}
