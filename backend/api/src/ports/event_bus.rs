use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, PoisonError},
};

use axum::extract::ws::Utf8Bytes;
use tokio::sync::mpsc;
use uuid::Uuid;

use crate::{
    events::{Audience, Event},
    identity::CurrentUser,
};

const MAX_BUFFERED_FRAMES: usize = 256;

pub trait EventBus: Send + Sync {
    /// Never blocks. Delivery is best effort: the app refetches after a reconnect.
    fn publish_event(&self, event: Event);

    fn subscribe_user(&self, user: CurrentUser) -> Subscription;
}

/// The frames for one socket. Dropping it unsubscribes.
pub struct Subscription {
    receiver: mpsc::Receiver<Utf8Bytes>,
    user_id: Uuid,
    event_bus: InProcessEventBus,
}

impl Subscription {
    /// Returns `None` once the session has ended or the buffer has overflowed. Cancel safe.
    pub async fn receive_frame(&mut self) -> Option<Utf8Bytes> {
        self.receiver.recv().await
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.receiver.close();
        self.event_bus
            .retain_user_subscribers(self.user_id, |subscriber| !subscriber.sender.is_closed());
    }
}

struct Subscriber {
    user: CurrentUser,
    sender: mpsc::Sender<Utf8Bytes>,
}

/// Delivers to the sockets of this instance. A clone shares the same subscribers.
#[derive(Clone, Default)]
pub struct InProcessEventBus {
    subscribers_by_user: Arc<Mutex<HashMap<Uuid, Vec<Subscriber>>>>,
}

impl InProcessEventBus {
    /// Makes every app reconnect and refetch, for a wrapping bus that may have lost events.
    pub fn disconnect_all_subscribers(&self) {
        self.lock_subscribers().clear();
    }

    fn lock_subscribers(&self) -> MutexGuard<'_, HashMap<Uuid, Vec<Subscriber>>> {
        self.subscribers_by_user
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }

    fn retain_user_subscribers(&self, user_id: Uuid, predicate: impl Fn(&Subscriber) -> bool) {
        let mut subscribers_by_user = self.lock_subscribers();
        if let Some(subscribers) = subscribers_by_user.get_mut(&user_id) {
            subscribers.retain(predicate);
            if subscribers.is_empty() {
                subscribers_by_user.remove(&user_id);
            }
        }
    }

    fn retain_all_subscribers(&self, predicate: impl Fn(&Subscriber) -> bool) {
        self.lock_subscribers().retain(|_, subscribers| {
            subscribers.retain(&predicate);
            !subscribers.is_empty()
        });
    }

    /// A subscriber whose buffer is full is removed, which closes its socket.
    fn deliver_frame(&self, audience: Audience, frame: &Utf8Bytes) {
        let send_frame =
            |subscriber: &Subscriber| subscriber.sender.try_send(frame.clone()).is_ok();
        match audience {
            Audience::User(user_id) => self.retain_user_subscribers(user_id, send_frame),
            Audience::Session {
                user_id,
                session_id,
            } => self.retain_user_subscribers(user_id, |subscriber| {
                subscriber.user.session_id != session_id || send_frame(subscriber)
            }),
            Audience::Role(role) => self.retain_all_subscribers(|subscriber| {
                subscriber.user.role != role || send_frame(subscriber)
            }),
            Audience::Everyone => self.retain_all_subscribers(send_frame),
        }
    }
}

impl EventBus for InProcessEventBus {
    fn publish_event(&self, event: Event) {
        match event {
            Event::Frame { audience, text } => self.deliver_frame(audience, &text.into()),
            Event::SessionEnded {
                user_id,
                session_id,
            } => {
                self.retain_user_subscribers(user_id, |subscriber| {
                    subscriber.user.session_id != session_id
                });
            }
        }
    }

    fn subscribe_user(&self, user: CurrentUser) -> Subscription {
        let (sender, receiver) = mpsc::channel(MAX_BUFFERED_FRAMES);
        self.lock_subscribers()
            .entry(user.id)
            .or_default()
            .push(Subscriber { user, sender });
        Subscription {
            receiver,
            user_id: user.id,
            event_bus: self.clone(),
        }
    }
}
