use std::sync::{Arc, Mutex};

use async_trait::async_trait;
use axum::{Json, Router, routing::get};
use nabz_api::ports::{EventBus, Notifier, PushNotification, SocketNotifier};
use serde_json::json;
use uuid::Uuid;

/// Records and logs each push, then delivers it over the socket as production does.
pub struct FakeNotifier {
    socket_notifier: SocketNotifier,
    sent_notifications: Mutex<Vec<PushNotification>>,
}

impl FakeNotifier {
    pub fn new(event_bus: Arc<dyn EventBus>) -> Self {
        Self {
            socket_notifier: SocketNotifier::new(event_bus),
            sent_notifications: Mutex::default(),
        }
    }

    pub fn list_sent_notifications(&self) -> Vec<PushNotification> {
        self.sent_notifications.lock().unwrap().clone()
    }

    pub fn create_router(self: Arc<Self>) -> Router {
        let list_notifications = move || async move {
            Json(json!({ "items": self.list_sent_notifications(), "nextCursor": null }))
        };
        Router::new().route("/dev/notifications", get(list_notifications))
    }
}

#[async_trait]
impl Notifier for FakeNotifier {
    async fn register_device(&self, session_id: Uuid) -> anyhow::Result<Uuid> {
        self.socket_notifier.register_device(session_id).await
    }

    async fn send_notification(
        &self,
        notification: PushNotification,
        push_tokens: &[Uuid],
    ) -> anyhow::Result<()> {
        tracing::info!(user_id = %notification.user_id, "push: {}", notification.title);
        self.sent_notifications
            .lock()
            .unwrap()
            .push(notification.clone());
        self.socket_notifier
            .send_notification(notification, push_tokens)
            .await
    }
}
