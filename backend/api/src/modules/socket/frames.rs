use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{ApiError, ApiResult, error::Problem, events::ServerFrame, modules::chat::Message};

/// A frame that a client sends: `session:authenticate`, `session:heartbeat`, `message:send`,
/// `message:read` or a `call:` event.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientFrame {
    pub event: String,
    #[serde(default)]
    pub data: Value,
    /// Repeated in the reply. Without it, only a failure gets a reply.
    pub request_id: Option<u32>,
}

impl ClientFrame {
    pub fn parse(bytes: &[u8]) -> ApiResult<Self> {
        serde_json::from_slice(bytes).map_err(|error| build_frame_error(error.to_string()))
    }
}

/// Payload of `session:authenticate`.
#[derive(Deserialize, ToSchema, Validate)]
pub struct AuthenticateRequest {
    #[garde(skip)]
    pub token: String,
}

/// Payload of `session:ready`. Every event published after it reaches the socket.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionReady {
    pub user_id: Uuid,
}

impl ServerFrame for SessionReady {
    const EVENT_NAME: &'static str = "session:ready";
}

/// Payload of `request:succeeded`, which is sent after the request's commit.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestSucceeded {
    pub request_id: u32,
    /// The stored message, in the reply to `message:send`.
    pub message: Option<Message>,
}

impl ServerFrame for RequestSucceeded {
    const EVENT_NAME: &'static str = "request:succeeded";
}

/// Payload of `request:failed`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestFailed {
    pub request_id: Option<u32>,
    pub problem: Problem,
}

impl RequestFailed {
    pub fn new(request_id: Option<u32>, error: ApiError) -> Self {
        Self {
            request_id,
            problem: error.into_problem(),
        }
    }
}

impl ServerFrame for RequestFailed {
    const EVENT_NAME: &'static str = "request:failed";
}

pub fn build_frame_error(detail: impl Into<String>) -> ApiError {
    ApiError::new(StatusCode::BAD_REQUEST, "invalid_frame", detail)
}
