use chrono::TimeDelta;
use futures_util::FutureExt;
use serde_json::Value;
use uuid::Uuid;

use super::{
    authorization::authorize_call_access,
    models::{CallSignal, RelayedCallSignal, RingCallParticipant, SendCallSignal},
};
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    events::{Audience, Event},
    http::parse_json_value,
    identity::CurrentUser,
    modules::notifications::{NotificationKind, create_notification},
};

const MIN_RING_INTERVAL: TimeDelta = TimeDelta::minutes(5);

pub async fn handle_call_frame(
    state: &AppState,
    user: &CurrentUser,
    event: &str,
    data: Value,
) -> ApiResult<()> {
    match event {
        "call:signal" => relay_signal(state, user.id, parse_json_value(data)?).await,
        "call:ring" => {
            let RingCallParticipant { appointment_id } = parse_json_value(data)?;
            Context::acquire(state)
                .await?
                .run_transaction(|transaction| {
                    notify_peer(transaction, user.id, appointment_id).boxed()
                })
                .await
        }
        _ => Err(ApiError::invalid_field(
            "event",
            "invalid",
            "event is not call:signal or call:ring",
        )),
    }
}

async fn relay_signal(state: &AppState, sender_id: Uuid, content: SendCallSignal) -> ApiResult<()> {
    let mut context = Context::acquire(state).await?;
    let access = authorize_call_access(&mut context, sender_id, content.appointment_id).await?;
    let frame = RelayedCallSignal { sender_id, content };
    let event_bus = &state.ports.event_bus;
    if matches!(frame.content.signal, CallSignal::Join) {
        event_bus.publish_event(Event::from_frame(Audience::User(sender_id), &frame));
    }
    event_bus.publish_event(Event::from_frame(Audience::User(access.peer_id), &frame));
    Ok(())
}

async fn notify_peer(
    transaction: &mut Transaction<'_>,
    sender_id: Uuid,
    appointment_id: Uuid,
) -> ApiResult<()> {
    let access = authorize_call_access(transaction, sender_id, appointment_id).await?;
    let kind = NotificationKind::CallParticipantWaiting;
    let recent_notification = sqlx::query!(
        "SELECT id FROM notifications
         WHERE user_id = ? AND kind = ? AND target_id = ? AND created_at > ? LIMIT 1",
        access.peer_id,
        kind,
        appointment_id,
        transaction.now() - MIN_RING_INTERVAL,
    )
    .fetch_optional(transaction.connection())
    .await?;
    if recent_notification.is_none() {
        create_notification(transaction, access.peer_id, kind, appointment_id).await?;
    }
    Ok(())
}
