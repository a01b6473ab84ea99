use std::net::IpAddr;

use axum::http::StatusCode;
use chrono::TimeDelta;
use futures_util::FutureExt;
use uuid::Uuid;

use super::models::{AuthResponse, SignInRequest, SignUpRequest};
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, IdempotencyKey, Transaction},
    identity::UserStatus,
    modules::users::{self, Credentials, NewUser},
    rate_limits::AttemptLimit,
    sessions::create_session,
};

const SIGN_UP_LIMIT: AttemptLimit = AttemptLimit {
    name: "sign-up",
    max_attempts: 10,
    window: TimeDelta::hours(1),
};
pub const SIGN_IN_LIMIT: AttemptLimit = AttemptLimit {
    name: "sign-in",
    max_attempts: 10,
    window: TimeDelta::minutes(15),
};

pub async fn sign_up(
    state: &AppState,
    request: SignUpRequest,
    ip: IpAddr,
    idempotency_key: Option<IdempotencyKey>,
) -> ApiResult<AuthResponse> {
    let email = users::normalize_email(&request.email);
    SIGN_UP_LIMIT
        .count_attempt(&mut Context::acquire(state).await?, &email, ip)
        .await?;
    let new_user = NewUser {
        role: request.role.into(),
        name: request.name,
        email,
        phone: request.phone,
        language: request.language.unwrap_or_default(),
        password_hash: users::hash_password(state, request.password.clone()).await?,
    };

    let mut context = Context::acquire(state).await?;
    context.idempotency_key = idempotency_key;
    context
        .run_idempotent_transaction(|transaction, user_id| {
            create_account(transaction, user_id, &new_user).boxed()
        })
        .await?;
    drop(context);

    // A full sign-in, so that replaying this request after a password change opens no session.
    let sign_in_request = SignInRequest {
        email: new_user.email,
        password: request.password,
        device_name: request.device_name,
    };
    sign_in(state, sign_in_request, ip).await
}

pub async fn sign_in(
    state: &AppState,
    request: SignInRequest,
    ip: IpAddr,
) -> ApiResult<AuthResponse> {
    let email = users::normalize_email(&request.email);
    let mut context = Context::acquire(state).await?;
    SIGN_IN_LIMIT
        .count_attempt(&mut context, &email, ip)
        .await?;
    let credentials = users::find_credentials(&mut context, &email).await?;
    drop(context);

    let password_hash = credentials
        .as_ref()
        .map(|credentials| credentials.password_hash.clone());
    let is_password_correct =
        users::verify_password(state, request.password, password_hash).await?;
    let credentials = credentials
        .filter(|_| is_password_correct)
        .ok_or_else(build_credentials_error)?;
    if credentials.status == UserStatus::Suspended {
        return Err(ApiError::forbidden(
            "account_suspended",
            "the account is suspended",
        ));
    }

    let mut context = Context::acquire(state).await?;
    SIGN_IN_LIMIT.reset_attempts(&mut context, &email).await?;
    let device_name = request.device_name.as_deref();
    let token = context
        .run_transaction(|transaction| open_session(transaction, &credentials, device_name).boxed())
        .await?;
    let user = users::get_user(&mut context, credentials.id).await?;
    Ok(AuthResponse { token, user })
}

async fn create_account(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    new_user: &NewUser,
) -> ApiResult<()> {
    users::create_user(transaction, user_id, new_user).await?;
    // Attempts made before the account existed must not refuse its first sign-in.
    SIGN_IN_LIMIT
        .reset_attempts(transaction, &new_user.email)
        .await
}

async fn open_session(
    transaction: &mut Transaction<'_>,
    credentials: &Credentials,
    device_name: Option<&str>,
) -> ApiResult<String> {
    // A reset that committed during the bcrypt comparison must also end this sign-in.
    if users::lock_password_hash(transaction, credentials.id).await? != credentials.password_hash {
        return Err(build_credentials_error());
    }
    create_session(transaction, credentials.id, device_name).await
}

fn build_credentials_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "invalid_credentials",
        "email and password match no account",
    )
}
