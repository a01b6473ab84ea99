use std::sync::Arc;

use async_trait::async_trait;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{EventBus, NotificationKind};
use crate::events::{Audience, Event, ServerFrame};

/// Payload of `notification:push`: a system notification. Its text carries no clinical content.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushNotification {
    /// The notification's id. A push can be delivered more than once.
    pub id: Uuid,
    pub user_id: Uuid,
    pub kind: NotificationKind,
    pub target_id: Uuid,
    pub title: String,
    pub body: String,
}

#[async_trait]
pub trait Notifier: Send + Sync {
    /// Returns the push token of the device that holds the session.
    async fn register_device(&self, session_id: Uuid) -> anyhow::Result<Uuid>;

    async fn send_notification(
        &self,
        notification: PushNotification,
        push_tokens: &[Uuid],
    ) -> anyhow::Result<()>;
}

impl ServerFrame for PushNotification {
    const EVENT_NAME: &'static str = "notification:push";
}

/// Delivers over our own socket, so a push token is a session id. Nabz uses no push service.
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
    async fn register_device(&self, session_id: Uuid) -> anyhow::Result<Uuid> {
        Ok(session_id)
    }

    async fn send_notification(
        &self,
        notification: PushNotification,
        push_tokens: &[Uuid],
    ) -> anyhow::Result<()> {
        for &session_id in push_tokens {
            let audience = Audience::Session {
                user_id: notification.user_id,
                session_id,
            };
            self.event_bus
                .publish_event(Event::from_frame(audience, &notification));
        }
        Ok(())
    }
}
