use std::{convert::Infallible, net::IpAddr, time::Duration};

use axum::{
    extract::ws::{CloseFrame, Message, Utf8Bytes, WebSocket, close_code},
    http::StatusCode,
};
use bytes::Bytes;
use futures_util::FutureExt;
use tokio::time::{Instant, sleep_until, timeout};

use super::{
    dispatcher::{authenticate_socket, check_session, dispatch_frame},
    frames::{ClientFrame, RequestFailed, RequestSucceeded, SessionReady},
};
use crate::{ApiError, AppState, events::ServerFrame, identity::CurrentUser, ports::Subscription};

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const WRITE_TIMEOUT: Duration = Duration::from_secs(10);

/// The app signs out on this code, and reconnects on every other.
const UNAUTHENTICATED: CloseReason = CloseReason(4401, "the session is invalid or has ended");
const SHUTDOWN: CloseReason = CloseReason(close_code::RESTART, "the server is shutting down");
const UNAVAILABLE: CloseReason = CloseReason(close_code::AGAIN, "reconnect and refetch");
const TIMED_OUT: CloseReason = CloseReason(close_code::POLICY, "the client did not respond");
const UNREADABLE: CloseReason =
    CloseReason(close_code::POLICY, "a frame is invalid or over 64 KiB");
const CLIENT_CLOSED: CloseReason = CloseReason(close_code::NORMAL, "");

struct CloseReason(u16, &'static str);

struct Connection {
    state: AppState,
    ip: IpAddr,
    socket: WebSocket,
    next_heartbeat_at: Instant,
    is_awaiting_pong: bool,
}

pub async fn serve_socket(state: AppState, ip: IpAddr, socket: WebSocket) {
    let mut connection = Connection {
        state,
        ip,
        socket,
        next_heartbeat_at: Instant::now() + HEARTBEAT_INTERVAL,
        is_awaiting_pong: false,
    };
    let Err(CloseReason(code, reason)) = connection.exchange_frames().await;
    let reason = Utf8Bytes::from_static(reason);
    let close_message = Message::Close(Some(CloseFrame { code, reason }));
    // The client may already be gone.
    connection.write_message(close_message).await.ok();
}

// Database futures are boxed, so that an idle socket does not hold their memory.
impl Connection {
    async fn exchange_frames(&mut self) -> Result<Infallible, CloseReason> {
        let (user, mut subscription) = self.authenticate_client().boxed().await?;
        self.write_frame(SessionReady { user_id: user.id }).await?;
        loop {
            // Only the four waits race. A branch's body, which can hold a transaction, is never
            // cancelled.
            tokio::select! {
                biased;
                () = self.state.shutdown.cancelled() => return Err(SHUTDOWN),
                frame = subscription.receive_frame() => match frame {
                    Some(text) => self.write_message(Message::Text(text)).await?,
                    None => {
                        self.ensure_session(&user).await?;
                        return Err(UNAVAILABLE);
                    }
                },
                () = sleep_until(self.next_heartbeat_at) => self.send_heartbeat(&user).await?,
                payload = read_payload(&mut self.socket) => {
                    self.is_awaiting_pong = false;
                    if let Some(bytes) = payload? {
                        self.handle_frame(&user, &bytes).boxed().await?;
                    }
                }
            }
        }
    }

    async fn authenticate_client(&mut self) -> Result<(CurrentUser, Subscription), CloseReason> {
        let first_frame = timeout(AUTHENTICATION_TIMEOUT, read_data_frame(&mut self.socket));
        let bytes = tokio::select! {
            () = self.state.shutdown.cancelled() => return Err(SHUTDOWN),
            result = first_frame => result.map_err(|_| TIMED_OUT)??,
        };
        match authenticate_socket(&self.state, &bytes).await {
            Ok(authenticated) => Ok(authenticated),
            Err(error) => {
                self.report_error(None, error).await?;
                Err(UNAVAILABLE)
            }
        }
    }

    async fn handle_frame(&mut self, user: &CurrentUser, bytes: &[u8]) -> Result<(), CloseReason> {
        let frame = match ClientFrame::parse(bytes) {
            Ok(frame) => frame,
            Err(error) => return self.report_error(None, error).await,
        };
        let request_id = frame.request_id;
        let message = match dispatch_frame(&self.state, user, self.ip, frame).await {
            Ok(message) => message,
            Err(error) => return self.report_error(request_id, error).await,
        };
        // The frame proved what a heartbeat checks: the client and its session are alive.
        self.next_heartbeat_at = Instant::now() + HEARTBEAT_INTERVAL;
        let Some(request_id) = request_id else {
            return Ok(());
        };
        self.write_frame(RequestSucceeded {
            request_id,
            message,
        })
        .await
    }

    async fn send_heartbeat(&mut self, user: &CurrentUser) -> Result<(), CloseReason> {
        if self.is_awaiting_pong {
            return Err(TIMED_OUT);
        }
        self.ensure_session(user).await?;
        self.is_awaiting_pong = true;
        self.next_heartbeat_at = Instant::now() + HEARTBEAT_INTERVAL;
        self.write_message(Message::Ping(Bytes::new())).await
    }

    /// A database outage closes the socket too, but never as a sign-out.
    async fn ensure_session(&mut self, user: &CurrentUser) -> Result<(), CloseReason> {
        match check_session(&self.state, user).boxed().await {
            Ok(()) => Ok(()),
            Err(error) if is_unauthenticated(&error) => Err(UNAUTHENTICATED),
            Err(_) => Err(UNAVAILABLE),
        }
    }

    /// Sends `request:failed`. Only an ended session also closes the socket.
    async fn report_error(
        &mut self,
        request_id: Option<u32>,
        error: ApiError,
    ) -> Result<(), CloseReason> {
        let has_session_ended = is_unauthenticated(&error);
        self.write_frame(RequestFailed::new(request_id, error))
            .await?;
        if has_session_ended {
            return Err(UNAUTHENTICATED);
        }
        Ok(())
    }

    async fn write_frame(&mut self, frame: impl ServerFrame) -> Result<(), CloseReason> {
        self.write_message(Message::text(frame.to_text())).await
    }

    async fn write_message(&mut self, message: Message) -> Result<(), CloseReason> {
        timeout(WRITE_TIMEOUT, self.socket.send(message))
            .await
            .map_err(|_| TIMED_OUT)?
            .map_err(|_| CLIENT_CLOSED)
    }
}

/// Returns `None` for a control frame, which the WebSocket library answers. Cancel safe.
async fn read_payload(socket: &mut WebSocket) -> Result<Option<Bytes>, CloseReason> {
    match socket.recv().await {
        Some(Ok(message @ (Message::Text(_) | Message::Binary(_)))) => {
            Ok(Some(message.into_data()))
        }
        Some(Ok(_)) => Ok(None),
        Some(Err(_)) => Err(UNREADABLE),
        None => Err(CLIENT_CLOSED),
    }
}

async fn read_data_frame(socket: &mut WebSocket) -> Result<Bytes, CloseReason> {
    loop {
        if let Some(bytes) = read_payload(socket).await? {
            return Ok(bytes);
        }
    }
}

fn is_unauthenticated(error: &ApiError) -> bool {
    matches!(error, ApiError::Refused { status, .. } if *status == StatusCode::UNAUTHORIZED)
}
