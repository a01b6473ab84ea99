use std::sync::Arc;

use async_trait::async_trait;
use serde::Serialize;
use uuid::Uuid;

use super::EventBus;
use crate::events::{Audience, Event, ServerFrame};

/// A system notification. Its text carries no clinical content.
#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushNotification {
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
}

#[async_trait]
pub trait Notifier: Send + Sync {
    async fn send_notification(&self, notification: PushNotification) -> anyhow::Result<()>;
}

impl ServerFrame for PushNotification {
    const EVENT_NAME: &'static str = "notification:push";
}

/// Delivers over our own socket. Nabz uses no push service.
pub struct SocketNotifier {
    event_bus: Arc<dyn EventBus>,
}

impl SocketNotifier {
    pub fn new(event_bus: Arc<dyn EventBus>) -> Self {
        Self { event_bus }
    }
}

#[async_trait]
impl Notifier for SocketNotifier {
    async fn send_notification(&self, notification: PushNotification) -> anyhow::Result<()> {
        let audience = Audience::User(notification.user_id);
        self.event_bus
            .publish_event(Event::from_frame(audience, &notification));
        Ok(())
    }
}
