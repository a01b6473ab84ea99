use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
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

    /// The user's frames. The channel closes when the session ends or its buffer overflows.
    fn subscribe_user(&self, user: CurrentUser) -> mpsc::Receiver<Utf8Bytes>;
}

struct Subscriber {
    user: CurrentUser,
    sender: mpsc::Sender<Utf8Bytes>,
}

#[derive(Default)]
pub struct InProcessEventBus {
    subscribers_by_user: Mutex<HashMap<Uuid, Vec<Subscriber>>>,
}

impl InProcessEventBus {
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
}

impl EventBus for InProcessEventBus {
    fn publish_event(&self, event: Event) {
        match event {
            Event::Frame { audience, text } => {
                let frame = Utf8Bytes::from(text);
                let send_frame =
                    |subscriber: &Subscriber| subscriber.sender.try_send(frame.clone()).is_ok();
                match audience {
                    Audience::User(user_id) => self.retain_user_subscribers(user_id, send_frame),
                    Audience::Role(role) => self.retain_all_subscribers(|subscriber| {
                        subscriber.user.role != role || send_frame(subscriber)
                    }),
                    Audience::Everyone => self.retain_all_subscribers(send_frame),
                }
            }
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

    fn subscribe_user(&self, user: CurrentUser) -> mpsc::Receiver<Utf8Bytes> {
        let (sender, receiver) = mpsc::channel(MAX_BUFFERED_FRAMES);
        self.lock_subscribers()
            .entry(user.id)
            .or_default()
            .push(Subscriber { user, sender });
        receiver
    }
}
