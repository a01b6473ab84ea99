use std::sync::Arc;

use async_trait::async_trait;
use axum::Router;
use nabz_api::ports::{Charge, PaymentGateway, PaymentPurpose};
use url::Url;
use uuid::Uuid;

pub struct FakePaymentGateway {
    public_url: Url,
}

impl FakePaymentGateway {
    pub fn new(public_url: Url) -> Self {
        Self { public_url }
    }

    pub fn create_router(self: Arc<Self>) -> Router {
        Router::new()
    }
}

#[async_trait]
impl PaymentGateway for FakePaymentGateway {
    async fn create_charge(&self, _: u32, _: Uuid, _: PaymentPurpose) -> anyhow::Result<Charge> {
        let gateway_ref = format!("T{:016X}", rand::random::<u64>());
        let checkout_url = self.public_url.join(&format!("/checkout/{gateway_ref}"))?;
        Ok(Charge {
            gateway_ref,
            checkout_url,
        })
    }
}
