use axum::{Extension, extract::State, response::NoContent};
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    models::{AuthResponse, ResetCodeRequest, ResetPasswordRequest, SignInRequest, SignUpRequest},
    password_reset, service,
};
use crate::{
    ApiResult, AppState,
    database::IdempotencyKey,
    http::{ANY_ROLE, ClientIp, Created, Json, Session, UNVERIFIED},
    sessions::end_session,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(sign_in))
        .routes(routes!(sign_out))
        .routes(routes!(request_reset_code))
        .routes(routes!(reset_password))
}

#[utoipa::path(
    post,
    path = "/auth/signup",
    security(()),
    responses((status = CREATED, body = AuthResponse)),
)]
async fn sign_up(
    State(state): State<AppState>,
    ClientIp(ip): ClientIp,
    idempotency_key: Option<Extension<IdempotencyKey>>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Created<AuthResponse>> {
    let idempotency_key = idempotency_key.map(|Extension(key)| key);
    service::sign_up(&state, request, ip, idempotency_key)
        .await
        .map(Created)
}

#[utoipa::path(
    post,
    path = "/auth/login",
    security(()),
    responses((status = OK, body = AuthResponse)),
)]
async fn sign_in(
    State(state): State<AppState>,
    ClientIp(ip): ClientIp,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<AuthResponse>> {
    service::sign_in(&state, request, ip).await.map(Json)
}

#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
async fn sign_out(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| end_session(transaction, user.id, user.session_id).boxed())
        .await?;
    Ok(NoContent)
}

/// Emails a single-use code. The reply is the same whether or not the address is registered.
#[utoipa::path(post, path = "/auth/reset-code", security(()), responses((status = NO_CONTENT)))]
async fn request_reset_code(
    State(state): State<AppState>,
    ClientIp(ip): ClientIp,
    Json(request): Json<ResetCodeRequest>,
) -> ApiResult<NoContent> {
    password_reset::request_reset_code(&state, &request.email, ip).await?;
    Ok(NoContent)
}

/// Sets a new password and ends every session of the account.
#[utoipa::path(post, path = "/auth/reset-password", security(()), responses((status = NO_CONTENT)))]
async fn reset_password(
    State(state): State<AppState>,
    ClientIp(ip): ClientIp,
    Json(request): Json<ResetPasswordRequest>,
) -> ApiResult<NoContent> {
    password_reset::reset_password(&state, request, ip).await?;
    Ok(NoContent)
}
