//! What the server tells open sockets. A frame is `{ "event": name, "data": payload }`.

use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{RecordType, identity::Role};

/// The payload of a frame that the server sends.
pub trait ServerFrame: Serialize {
    const EVENT_NAME: &'static str;

    fn to_text(&self) -> String {
        json!({ "event": Self::EVENT_NAME, "data": self }).to_string()
    }
}

/// Payload of `record:changed`. It has no content: the app refetches the record.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordChanged {
    pub record_type: RecordType,
    pub id: Uuid,
}

impl ServerFrame for RecordChanged {
    const EVENT_NAME: &'static str = "record:changed";
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum Audience {
    User(Uuid),
    /// One of the user's devices.
    Session {
        user_id: Uuid,
        session_id: Uuid,
    },
    Role(Role),
    Everyone,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Event {
    Frame {
        audience: Audience,
        text: String,
    },
    /// The session's sockets must close.
    SessionEnded {
        user_id: Uuid,
        session_id: Uuid,
    },
}

impl Event {
    pub fn from_frame(audience: Audience, frame: &impl ServerFrame) -> Self {
        Self::Frame {
            audience,
            text: frame.to_text(),
        }
    }
}
