//! The outside world, as traits. An entry point chooses the implementations.

mod clock;
mod event_bus;
mod file_store;
mod mailer;
mod notification_kind;
mod notifier;
mod payment_gateway;

use std::{sync::Arc, time::Duration};

use anyhow::Context;

pub use clock::*;
pub use event_bus::*;
pub use file_store::*;
pub use mailer::*;
pub use notification_kind::*;
pub use notifier::*;
pub use payment_gateway::*;

const PORT_CALL_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Ports {
    pub clock: Arc<dyn Clock>,
    pub event_bus: Arc<dyn EventBus>,
    pub file_store: Arc<dyn FileStore>,
    pub mailer: Arc<dyn Mailer>,
    pub notifier: Arc<dyn Notifier>,
    pub payment_gateway: Arc<dyn PaymentGateway>,
}

/// Requests run to completion, so every port call needs a timeout of its own.
pub async fn call_with_timeout<T>(
    call: impl Future<Output = anyhow::Result<T>>,
) -> anyhow::Result<T> {
    tokio::time::timeout(PORT_CALL_TIMEOUT, call)
        .await
        .with_context(|| format!("no reply within {PORT_CALL_TIMEOUT:?}"))?
}
