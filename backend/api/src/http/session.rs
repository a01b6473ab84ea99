use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};

use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, IdempotencyKey},
    identity::{CurrentUser, Role, UserStatus},
    sessions::{authenticate_session, build_unauthenticated_error},
};

pub const PATIENT: u8 = 1 << Role::Patient as u8;
pub const DOCTOR: u8 = 1 << Role::Doctor as u8;
pub const PHARMACIST: u8 = 1 << Role::Pharmacist as u8;
pub const ADMIN: u8 = 1 << Role::Admin as u8;
pub const ANY_ROLE: u8 = PATIENT | DOCTOR | PHARMACIST | ADMIN;
/// Also admits a professional who is pending or rejected.
pub const UNVERIFIED: u8 = 1 << 7;

/// An active user with one of the `ALLOWED` roles, as in `Session<{ PATIENT | DOCTOR }>`, and the
/// request's database connection.
pub struct Session<const ALLOWED: u8> {
    pub user: CurrentUser,
    pub context: Context,
}

impl<const ALLOWED: u8> FromRequestParts<AppState> for Session<ALLOWED> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or_else(|| {
                build_unauthenticated_error("the Authorization header has no bearer token")
            })?;
        let session_id = state.token_codec.decode_session_id(token)?;
        let user = authenticate_session(state, session_id).await?;

        if ALLOWED & (1 << user.role as u8) == 0 {
            let detail = format!("role {:?} may not call this operation", user.role);
            return Err(ApiError::forbidden("role_not_allowed", detail));
        }
        if user.status != UserStatus::Active && ALLOWED & UNVERIFIED == 0 {
            let detail = format!("status {:?} may not call this operation", user.status);
            return Err(ApiError::forbidden("account_not_active", detail));
        }

        let mut context = Context::acquire(state).await?;
        let idempotency_key = parts.extensions.remove::<IdempotencyKey>();
        context.idempotency_key = idempotency_key.map(|key| key.scope_to_user(user.id));
        Ok(Self { user, context })
    }
}
