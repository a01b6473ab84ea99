use axum::response::NoContent;
use chrono::TimeDelta;
use futures_util::FutureExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    http::{ANY_ROLE, ClientIp, Json, Session, UNVERIFIED},
    identity::CurrentUser,
    modules::users::{self, validate_password},
    rate_limits::AttemptLimit,
    sessions::end_user_sessions,
};

const PASSWORD_CHANGE_LIMIT: AttemptLimit = AttemptLimit {
    name: "password change",
    max_attempts: 5,
    window: TimeDelta::minutes(15),
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    #[garde(length(min = 1, max = 1000))]
    current_password: String,
    #[garde(custom(validate_password))]
    new_password: String,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(change_password))
}

/// Ends every other session of the user.
#[utoipa::path(put, path = "/me/password", responses((status = NO_CONTENT)))]
async fn change_password(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    ClientIp(ip): ClientIp,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<NoContent> {
    PASSWORD_CHANGE_LIMIT
        .count_attempt(&mut context, &user.id.to_string(), ip)
        .await?;
    let current_hash = context
        .run_transaction(|transaction| users::lock_password_hash(transaction, user.id).boxed())
        .await?;

    let state = context.release();
    if !users::verify_password(&state, request.current_password, Some(current_hash.clone())).await?
    {
        return Err(build_wrong_password_error());
    }
    let new_hash = users::hash_password(&state, request.new_password).await?;

    let mut context = Context::acquire(&state).await?;
    context
        .run_transaction(|transaction| {
            replace_password_hash(transaction, &user, &current_hash, &new_hash).boxed()
        })
        .await?;
    Ok(NoContent)
}

async fn replace_password_hash(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    verified_hash: &str,
    new_hash: &str,
) -> ApiResult<()> {
    // A reset that committed during the bcrypt comparison must not be overwritten.
    if users::lock_password_hash(transaction, user.id).await? != verified_hash {
        return Err(build_wrong_password_error());
    }
    users::set_password_hash(transaction, user.id, new_hash).await?;
    PASSWORD_CHANGE_LIMIT
        .reset_attempts(transaction, &user.id.to_string())
        .await?;
    end_user_sessions(transaction, user.id, Some(user.session_id)).await
}

/// A field error, because a 401 would sign the user out.
fn build_wrong_password_error() -> ApiError {
    ApiError::invalid_field(
        "currentPassword",
        "wrong_password",
        "currentPassword does not match the account's password",
    )
}
