//! Fake ports. Each has `/dev` routes that control it or show what it recorded.

mod clock;
mod mailer;
mod notifier;
mod payment_gateway;

use std::sync::Arc;

use axum::Router;
use nabz_api::ports::EventBus;
use url::Url;

pub use clock::AdjustableClock;
pub use mailer::FakeMailer;
pub use notifier::FakeNotifier;
pub use payment_gateway::*;

pub struct Fakes {
    pub clock: Arc<AdjustableClock>,
    pub mailer: Arc<FakeMailer>,
    pub notifier: Arc<FakeNotifier>,
    pub payment_gateway: Arc<FakePaymentGateway>,
}

impl Fakes {
    pub fn new(public_url: &Url, event_bus: Arc<dyn EventBus>) -> Self {
        Self {
            clock: Arc::default(),
            mailer: Arc::default(),
            notifier: Arc::new(FakeNotifier::new(event_bus)),
            payment_gateway: Arc::new(FakePaymentGateway::new(public_url.clone())),
        }
    }

    pub fn create_router(&self) -> Router {
        Router::new()
            .merge(self.clock.clone().create_router())
            .merge(self.mailer.clone().create_router())
            .merge(self.notifier.clone().create_router())
            .merge(self.payment_gateway.clone().create_router())
    }
}
