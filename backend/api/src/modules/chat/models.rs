use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{events::ServerFrame, identity::Role};

const MAX_MESSAGE_CHARACTERS: usize = 4000;

/// A thread as one of its two members sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub member_ids: Vec<Uuid>,
    pub peer: ThreadPeer,
    /// False when the thread is read-only.
    pub is_open: bool,
    /// When the follow-up period ends. Null while an appointment or an order keeps the thread open.
    pub follow_up_ends_at: Option<DateTime<Utc>>,
    pub unread_count: u32,
    /// 0 while the thread has no message.
    pub last_sequence: u32,
    pub last_message: Option<MessagePreview>,
    /// The creation time while the thread has no message.
    pub last_message_at: DateTime<Utc>,
}

/// The other member.
#[derive(Serialize, ToSchema)]
pub struct ThreadPeer {
    pub id: Uuid,
    pub role: Role,
    /// The pharmacy's name for a pharmacist. Null for a deleted account.
    pub name: Option<String>,
}

/// What the member `user_id` needs in order to write to a thread.
pub struct LockedThread {
    pub id: Uuid,
    pub user_id: Uuid,
    pub peer_id: Uuid,
    pub peer_unread_count: u32,
    pub is_open: bool,
    pub last_sequence: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePreview {
    pub sender_id: Uuid,
    /// Null for an image without text.
    pub text: Option<String>,
}

/// Also the payload of `message:new`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// The position in the thread, from 1.
    pub sequence: u32,
    pub sender_id: Uuid,
    pub client_id: String,
    pub text: Option<String>,
    pub file_id: Option<Uuid>,
    pub sent_at: DateTime<Utc>,
    /// Holds the recipient once they have read the message.
    pub read_by: Vec<Uuid>,
}

impl ServerFrame for Message {
    const EVENT_NAME: &'static str = "message:new";
}

/// Payload of `message:send`. It needs `text` or `fileId`.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SendMessageRequest {
    #[garde(skip)]
    pub thread_id: Uuid,
    /// Unique among the sender's messages. Sending it again returns the stored message.
    #[garde(length(bytes, min = 1, max = 64))]
    pub client_id: String,
    #[garde(length(chars, min = 1, max = MAX_MESSAGE_CHARACTERS))]
    pub text: Option<String>,
    /// A JPEG or PNG upload of the sender.
    #[garde(skip)]
    pub file_id: Option<Uuid>,
}

/// Payload of `message:read` from a client: it has shown every message up to `sequence`.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct MarkReadRequest {
    pub thread_id: Uuid,
    pub sequence: u32,
}

/// Payload of `message:read` from the server.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadReceipt {
    pub thread_id: Uuid,
    pub user_id: Uuid,
    pub sequence: u32,
}

impl ServerFrame for ReadReceipt {
    const EVENT_NAME: &'static str = "message:read";
}

/// Exactly one of the two ids.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct OpenThreadRequest {
    pub appointment_id: Option<Uuid>,
    pub order_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct UnreadMessageCount {
    pub count: i64,
}

#[derive(Clone, Copy)]
pub struct MemberPair {
    pub patient_user_id: Uuid,
    pub professional_id: Uuid,
}
