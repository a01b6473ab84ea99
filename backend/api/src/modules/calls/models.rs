use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::events::ServerFrame;

const MAX_SDP_BYTES: usize = 48 * 1024;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallConfiguration {
    /// Empty when the operator has configured no TURN server.
    pub ice_servers: Vec<IceServer>,
}

#[derive(Serialize, ToSchema)]
pub struct IceServer {
    pub urls: Vec<String>,
    pub username: String,
    pub credential: String,
}

/// `connectionId` names one peer connection. A reconnection gets a new one.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(tag = "type", rename_all = "snake_case")]
#[garde(allow_unvalidated)]
pub enum CallSignal {
    /// Also sent to the sender's other devices, which then leave the call.
    Join,
    Leave,
    #[serde(rename_all = "camelCase")]
    Presence {
        connection_id: Option<Uuid>,
        is_muted: bool,
        is_camera_on: bool,
        is_audio_only: bool,
    },
    #[serde(rename_all = "camelCase")]
    Offer {
        connection_id: Uuid,
        #[garde(length(max = MAX_SDP_BYTES))]
        sdp: String,
    },
    #[serde(rename_all = "camelCase")]
    Answer {
        connection_id: Uuid,
        #[garde(length(max = MAX_SDP_BYTES))]
        sdp: String,
    },
    #[serde(rename_all = "camelCase")]
    Candidate {
        connection_id: Uuid,
        #[garde(length(max = 1024))]
        candidate: String,
        #[garde(length(max = 32))]
        sdp_mid: Option<String>,
        sdp_m_line_index: Option<u16>,
    },
}

/// Payload of `call:signal` from a client.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SendCallSignal {
    #[garde(skip)]
    pub appointment_id: Uuid,
    /// Chosen by the app each time it joins.
    #[garde(skip)]
    pub join_id: Uuid,
    #[garde(dive)]
    pub signal: CallSignal,
}

/// Payload of `call:signal` from the server.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RelayedCallSignal {
    pub sender_id: Uuid,
    #[serde(flatten)]
    pub content: SendCallSignal,
}

impl ServerFrame for RelayedCallSignal {
    const EVENT_NAME: &'static str = "call:signal";
}

/// Payload of `call:ring`, which notifies the other participant that the sender is waiting.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RingCallParticipant {
    #[garde(skip)]
    pub appointment_id: Uuid,
}
