//! Carries events between instances through Redis pub/sub.

use std::{sync::Arc, time::Duration};

use anyhow::{Context, Result};
use futures_util::StreamExt;
use nabz_api::{
    encryption::Keyring,
    events::Event,
    identity::CurrentUser,
    ports::{EventBus, InProcessEventBus, Subscription},
};
use redis::{AsyncCommands, Client};
use tokio::{sync::mpsc, time::timeout};
use uuid::Uuid;

const CHANNEL: &str = "nabz:events";
const MAX_QUEUED_EVENTS: usize = 10_000;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PING_INTERVAL: Duration = Duration::from_secs(10);
const REPLY_TIMEOUT: Duration = Duration::from_secs(5);

/// Delivers to this instance's sockets directly, so they keep working while Redis is down.
pub struct RedisEventBus {
    local_bus: Arc<InProcessEventBus>,
    outgoing_events: mpsc::Sender<Event>,
}

impl RedisEventBus {
    pub fn start(redis_url: &str, keyring: Keyring) -> Result<Self> {
        let local_bus = Arc::new(InProcessEventBus::default());
        let (sender, receiver) = mpsc::channel(MAX_QUEUED_EVENTS);
        let relay = Relay {
            client: Client::open(redis_url).context("REDIS_URL is invalid")?,
            instance_id: Uuid::now_v7(),
            keyring,
            local_bus: local_bus.clone(),
            outgoing_events: receiver,
            unpublished_event: None,
        };
        tokio::spawn(relay.run());
        Ok(Self {
            local_bus,
            outgoing_events: sender,
        })
    }
}

impl EventBus for RedisEventBus {
    fn publish_event(&self, event: Event) {
        self.local_bus.publish_event(event.clone());
        if self.outgoing_events.try_send(event).is_err() {
            metrics::counter!("redis_dropped_events_total").increment(1);
        }
    }

    fn subscribe_user(&self, user: CurrentUser) -> Subscription {
        self.local_bus.subscribe_user(user)
    }
}

struct Relay {
    client: Client,
    instance_id: Uuid,
    keyring: Keyring,
    local_bus: Arc<InProcessEventBus>,
    outgoing_events: mpsc::Receiver<Event>,
    /// Survives a failed publish, and is sent again after the reconnect.
    unpublished_event: Option<Event>,
}

impl Relay {
    async fn run(mut self) {
        while let Err(error) = self.relay_events().await {
            tracing::warn!("Redis connection failed: {error:#}");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    }

    /// Returns Ok when the bus is dropped.
    async fn relay_events(&mut self) -> Result<()> {
        let mut publisher = self.client.get_multiplexed_async_connection().await?;
        publisher.set_response_timeout(REPLY_TIMEOUT);
        let (mut subscription, mut messages) =
            timeout(REPLY_TIMEOUT, self.client.get_async_pubsub())
                .await??
                .split();
        timeout(REPLY_TIMEOUT, subscription.subscribe(CHANNEL)).await??;
        // Events were missed until now. An app refetches when its socket reconnects.
        self.local_bus.disconnect_all_subscribers();
        tracing::info!("subscribed to Redis");

        let mut ping_interval = tokio::time::interval(PING_INTERVAL);
        loop {
            if let Some(event) = &self.unpublished_event {
                let payload = self.encrypt_event(event)?;
                publisher.publish::<_, _, ()>(CHANNEL, payload).await?;
                self.unpublished_event = None;
            }
            tokio::select! {
                event = self.outgoing_events.recv() => {
                    let Some(event) = event else { return Ok(()) };
                    self.unpublished_event = Some(event);
                }
                message = messages.next() => {
                    let message = message.context("the subscription closed")?;
                    if let Err(error) = self.deliver_message(message.get_payload_bytes()) {
                        tracing::error!("discarded a Redis message: {error:#}");
                    }
                }
                _ = ping_interval.tick() => timeout(REPLY_TIMEOUT, subscription.ping::<()>()).await??,
            }
        }
    }

    /// An event can hold a chat message, so Redis sees only ciphertext.
    fn encrypt_event(&self, event: &Event) -> Result<Vec<u8>> {
        self.keyring
            .encrypt_json(CHANNEL, Uuid::nil(), &(self.instance_id, event))
    }

    fn deliver_message(&self, payload: &[u8]) -> Result<()> {
        let (sender_id, event): (Uuid, Event) =
            self.keyring.decrypt_json(CHANNEL, Uuid::nil(), payload)?;
        if sender_id != self.instance_id {
            self.local_bus.publish_event(event);
        }
        Ok(())
    }
}
