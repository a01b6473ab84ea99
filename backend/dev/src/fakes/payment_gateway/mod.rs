//! A wallet with a checkout page and signed callbacks. It keeps its records in memory, and accepts
//! a reference that it has not seen, because the database outlives it.

mod routes;
mod signed_result;

use std::{
    collections::HashMap,
    sync::{
        Mutex,
        atomic::{AtomicUsize, Ordering},
    },
    time::Duration,
};

use anyhow::{Result, ensure};
use askama::Template;
use async_trait::async_trait;
use nabz_api::ports::{
    CHECKOUT_CALLBACK_PATH, Callback, Charge, ChargeDetails, ChargeResult, ChargeStatus,
    PaymentGateway, PaymentPurpose,
};
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

pub use signed_result::SignedResult;

use crate::client::{ApiClient, ApiResponse};

/// Longer than the app's 2 minutes of polling, and shorter than a hold.
const DEFAULT_PAYMENT_DELAY: Duration = Duration::from_secs(150);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum GatewayFault {
    ChargeRefused,
    RefundRefused,
    /// The refund happens, but the caller sees an error.
    RefundReplyLost,
}

pub struct FakePaymentGateway {
    client: ApiClient,
    charge_count: AtomicUsize,
    /// A charge without an entry is pending.
    statuses: Mutex<HashMap<String, ChargeStatus>>,
    refunds: Mutex<Vec<ChargeDetails>>,
    fault: Mutex<Option<GatewayFault>>,
    payment_delay: Mutex<Duration>,
}

#[derive(Template)]
#[template(path = "checkout.html")]
struct CheckoutPage<'a> {
    charge: &'a ChargeDetails,
    description: &'static str,
}

impl FakePaymentGateway {
    pub fn new(public_url: Url) -> Self {
        Self {
            client: ApiClient::new(public_url),
            charge_count: AtomicUsize::default(),
            statuses: Mutex::default(),
            refunds: Mutex::default(),
            fault: Mutex::default(),
            payment_delay: Mutex::new(DEFAULT_PAYMENT_DELAY),
        }
    }

    pub fn count_charges(&self) -> usize {
        self.charge_count.load(Ordering::Relaxed)
    }

    /// Like the real gateway's, a refund is not idempotent: a repeated one is listed twice.
    pub fn list_refunds(&self) -> Vec<ChargeDetails> {
        self.refunds.lock().unwrap().clone()
    }

    pub fn set_fault(&self, fault: Option<GatewayFault>) {
        *self.fault.lock().unwrap() = fault;
    }

    /// Sets the time between the checkout of a delayed payment and its callback.
    pub fn set_payment_delay(&self, payment_delay: Duration) {
        *self.payment_delay.lock().unwrap() = payment_delay;
    }

    /// Changes what an inquiry reports, and sends no callback. Money that has arrived stays.
    pub fn settle_charge(&self, gateway_ref: &str, status: ChargeStatus) {
        use ChargeStatus::{Failed, Pending, Refunded};
        let mut statuses = self.statuses.lock().unwrap();
        let current_status = statuses.entry(gateway_ref.to_owned()).or_insert(Pending);
        if matches!(current_status, Pending | Failed) || status == Refunded {
            *current_status = status;
        }
    }

    pub async fn send_callback(&self, gateway_ref: &str, status: ChargeStatus) -> ApiResponse {
        self.settle_charge(gateway_ref, status);
        let result = SignedResult::new(gateway_ref, status, None);
        self.client
            .post(CHECKOUT_CALLBACK_PATH, json!(result))
            .await
    }

    fn fail_on_fault(&self, fault: GatewayFault) -> Result<()> {
        ensure!(
            *self.fault.lock().unwrap() != Some(fault),
            "the fake gateway is set to {fault:?}"
        );
        Ok(())
    }
}

#[async_trait]
impl PaymentGateway for FakePaymentGateway {
    fn create_charge(&self, _: u32, _: Uuid, _: PaymentPurpose) -> Result<Charge> {
        self.fail_on_fault(GatewayFault::ChargeRefused)?;
        self.charge_count.fetch_add(1, Ordering::Relaxed);
        Charge::generate(&self.client.base_url)
    }

    async fn render_checkout_page(&self, charge: &ChargeDetails) -> Result<String> {
        let description = match charge.purpose {
            PaymentPurpose::Consultation => "Consultation fee",
            PaymentPurpose::Subscription => "Plan",
        };
        Ok(CheckoutPage {
            charge,
            description,
        }
        .render()?)
    }

    fn parse_gateway_ref(&self, callback: &Callback) -> Result<String> {
        Ok(SignedResult::parse(callback)?.gateway_ref)
    }

    fn verify_callback(&self, callback: &Callback, _: &ChargeDetails) -> Result<ChargeResult> {
        SignedResult::parse(callback)?.verify_signature()
    }

    fn build_callback_reply(&self) -> Value {
        json!({ "isReceived": true })
    }

    async fn fetch_charge_status(&self, charge: &ChargeDetails) -> Result<ChargeStatus> {
        let statuses = self.statuses.lock().unwrap();
        Ok(statuses
            .get(&charge.gateway_ref)
            .copied()
            .unwrap_or(ChargeStatus::Pending))
    }

    async fn refund_charge(&self, charge: &ChargeDetails) -> Result<()> {
        self.fail_on_fault(GatewayFault::RefundRefused)?;
        self.settle_charge(&charge.gateway_ref, ChargeStatus::Refunded);
        self.refunds.lock().unwrap().push(charge.clone());
        self.fail_on_fault(GatewayFault::RefundReplyLost)
    }
}
