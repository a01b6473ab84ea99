//! A token names a session row, which every request reads: sign-out and suspension apply at once.

mod loader;
mod token;

use axum::http::StatusCode;
use chrono::TimeDelta;
use uuid::Uuid;

pub use loader::SessionLoader;
pub use token::TokenCodec;

use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    events::Event,
    identity::{CurrentUser, UserStatus},
};

const SESSION_DURATION: TimeDelta = TimeDelta::days(90);

/// Returns the new session's token.
pub async fn create_session(
    context: &mut Context,
    user_id: Uuid,
    device_name: Option<&str>,
) -> ApiResult<String> {
    let session_id = Uuid::now_v7();
    let now = context.now();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, device_name, created_at, expires_at)
         VALUES (?, ?, ?, ?, ?)",
        session_id,
        user_id,
        device_name,
        now,
        now + SESSION_DURATION,
    )
    .execute(context.connection())
    .await?;
    Ok(context.state.token_codec.encode_token(session_id)?)
}

/// The caller holds no database connection: the loader needs one from the same pool.
pub async fn authenticate_session(state: &AppState, session_id: Uuid) -> ApiResult<CurrentUser> {
    state
        .session_loader
        .load_session(session_id)
        .await
        .map_err(|cause| ApiError::unavailable("unavailable", &cause))?
        .filter(|session| session.expires_at > state.now())
        .map(|session| session.user)
        .filter(|user| !matches!(user.status, UserStatus::Suspended | UserStatus::Deleted))
        .ok_or_else(|| build_unauthenticated_error("the session has ended"))
}

pub async fn end_session(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE id = ? AND user_id = ?",
        session_id,
        user_id
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_event(Event::SessionEnded {
        user_id,
        session_id,
    });
    Ok(())
}

pub async fn end_user_sessions(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> ApiResult<()> {
    let session_ids = sqlx::query_scalar!("SELECT id FROM sessions WHERE user_id = ?", user_id)
        .fetch_all(transaction.connection())
        .await?;
    for session_id in session_ids {
        if Some(session_id) != kept_session_id {
            end_session(transaction, user_id, session_id).await?;
        }
    }
    Ok(())
}

pub async fn delete_expired_sessions(context: &mut Context) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= ?", context.now())
        .execute(context.connection())
        .await?;
    Ok(())
}

pub fn build_unauthenticated_error(detail: &str) -> ApiError {
    ApiError::new(StatusCode::UNAUTHORIZED, "unauthenticated", detail)
}
