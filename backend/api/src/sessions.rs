//! A token names a session row, which every request reads: sign-out and suspension apply at once.

use axum::http::StatusCode;
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    ApiError, ApiResult,
    database::{Context, Transaction},
    events::Event,
    identity::{CurrentUser, Role, UserStatus},
};

const SESSION_DURATION: TimeDelta = TimeDelta::days(90);

#[derive(Clone, Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The session row holds the expiry, so the token has no `exp` claim.
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn encode_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let claims = Claims { sid: session_id };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn decode_session_id(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|decoded| decoded.claims.sid)
            .map_err(|_| build_unauthenticated_error("the bearer token is invalid"))
    }
}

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

pub async fn authenticate_session(
    context: &mut Context,
    session_id: Uuid,
) -> ApiResult<CurrentUser> {
    sqlx::query_as!(
        CurrentUser,
        "SELECT users.id, sessions.id AS session_id, role AS `role: Role`,
                status AS `status: UserStatus`
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = ? AND expires_at > ? AND status NOT IN ('suspended', 'deleted')",
        session_id,
        context.now(),
    )
    .fetch_optional(context.connection())
    .await?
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
