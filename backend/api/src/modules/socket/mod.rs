//! The app's one WebSocket. It carries chat, call signalling, live updates and pushes.

mod connection;
mod dispatcher;
mod frames;

use axum::{
    extract::{
        State,
        ws::{WebSocketUpgrade, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    ApiError, ApiResult, AppState, Module, http::ClientIp, modules::chat, ports::PushNotification,
};

/// Allocated for every socket. The default of 128 KiB takes over 1 GiB for 10,000 sockets.
const READ_BUFFER_BYTES: usize = 4 * 1024;
const MAX_FRAME_BYTES: usize = 64 * 1024;

#[derive(OpenApi)]
#[openapi(components(schemas(
    frames::ClientFrame,
    frames::AuthenticateRequest,
    frames::SessionReady,
    frames::RequestSucceeded,
    frames::RequestFailed,
    chat::SendMessageRequest,
    chat::MarkReadRequest,
    chat::ReadReceipt,
    PushNotification,
)))]
struct EventSchemas;

pub fn create_module() -> Module {
    Module::new(OpenApiRouter::with_openapi(EventSchemas::openapi()).routes(routes!(open_socket)))
}

/// Upgrades to a WebSocket. Its first frame must be `session:authenticate`, which keeps the token
/// out of the URL. Each event's payload is a schema whose description names the event.
#[utoipa::path(get, path = "/socket", security(()), responses((status = SWITCHING_PROTOCOLS)))]
async fn open_socket(
    State(state): State<AppState>,
    ClientIp(ip): ClientIp,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::new(rejection.status(), "invalid_upgrade", rejection.body_text())
    })?;
    Ok(upgrade
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_FRAME_BYTES)
        .max_message_size(MAX_FRAME_BYTES)
        .on_upgrade(move |socket| {
            let connection = connection::serve_socket(state.clone(), ip, socket);
            state.tasks.track_future(connection)
        }))
}
