use std::net::IpAddr;

use futures_util::FutureExt;

use super::frames::{AuthenticateRequest, ClientFrame, build_frame_error};
use crate::{
    ApiError, ApiResult, AppState,
    database::Context,
    http::parse_json_value,
    identity::{CurrentUser, UserStatus},
    modules::{
        calls,
        chat::{self, Message},
    },
    ports::Subscription,
    sessions::{authenticate_session, build_unauthenticated_error},
};

/// Handles a socket's first frame.
pub async fn authenticate_socket(
    state: &AppState,
    bytes: &[u8],
) -> ApiResult<(CurrentUser, Subscription)> {
    let frame = ClientFrame::parse(bytes)?;
    if frame.event != "session:authenticate" {
        return Err(build_unauthenticated_error(
            "the first frame is not session:authenticate",
        ));
    }
    let AuthenticateRequest { token } = parse_json_value(frame.data)?;
    let session_id = state.token_codec.decode_session_id(&token)?;
    let user = authenticate_session(state, session_id).await?;
    let subscription = state.ports.event_bus.subscribe_user(user);
    // A session that ended just before the subscription published no event to it.
    authenticate_session(state, session_id).await?;
    Ok((user, subscription))
}

pub async fn check_session(state: &AppState, user: &CurrentUser) -> ApiResult<()> {
    authenticate_session(state, user.session_id).await?;
    Ok(())
}

/// Reads the session row again, as an HTTP request does. Returns the message of a `message:send`.
pub async fn dispatch_frame(
    state: &AppState,
    user: &CurrentUser,
    ip: IpAddr,
    frame: ClientFrame,
) -> ApiResult<Option<Message>> {
    let user = authenticate_session(state, user.session_id).await?;
    if frame.event == "session:heartbeat" {
        return Ok(None);
    }
    if user.status != UserStatus::Active {
        let detail = format!("status {:?} may not send this event", user.status);
        return Err(ApiError::forbidden("account_not_active", detail));
    }
    let mut context = Context::acquire(state).await?;
    match frame.event.as_str() {
        "message:send" => {
            state.rate_limiters.messages.count_request(user.id, ip)?;
            let request = parse_json_value(frame.data)?;
            context
                .run_transaction(|transaction| {
                    chat::send_message(transaction, user.id, &request).boxed()
                })
                .await
                .map(Some)
        }
        "message:read" => {
            let request = parse_json_value(frame.data)?;
            context
                .run_transaction(|transaction| {
                    chat::mark_messages_read(transaction, user.id, &request).boxed()
                })
                .await?;
            Ok(None)
        }
        event if event.starts_with("call:") => {
            state.rate_limiters.call_frames.count_request(user.id, ip)?;
            calls::handle_call_frame(&context.release(), &user, event, frame.data).await?;
            Ok(None)
        }
        event => Err(build_frame_error(format!("event {event:.64} is unknown"))),
    }
}
