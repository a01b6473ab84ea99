use axum::response::NoContent;
use chrono::{DateTime, Utc};
use futures_util::FutureExt;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiResult, AppState, RecordType,
    events::Audience,
    http::{ANY_ROLE, Json, Page, PageQuery, Path, Query, Session, UNVERIFIED},
    sessions::{end_session, end_user_sessions},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceSession {
    id: Uuid,
    device_name: Option<String>,
    created_at: DateTime<Utc>,
    /// True for the session that made the request.
    is_current: bool,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_sessions, delete_other_sessions))
        .routes(routes!(delete_session))
}

#[utoipa::path(
    get,
    path = "/me/sessions",
    params(PageQuery),
    responses((status = OK, body = Page<DeviceSession>)),
)]
async fn list_sessions(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<DeviceSession>>> {
    let sessions = sqlx::query_as!(
        DeviceSession,
        "SELECT id, device_name, created_at, id = ? AS `is_current!: bool` FROM sessions
         WHERE user_id = ? AND expires_at > ? AND id < ? ORDER BY id DESC LIMIT ?",
        user.session_id,
        user.id,
        context.now(),
        page.decode_cursor()?.unwrap_or(Uuid::max()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Json(Page::from_rows(sessions, &page, |session| session.id)))
}

/// Ends every session of the user except the one that made the request.
#[utoipa::path(delete, path = "/me/sessions", responses((status = NO_CONTENT)))]
async fn delete_other_sessions(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            transaction.publish_change(Audience::User(user.id), RecordType::Session, user.id);
            end_user_sessions(transaction, user.id, Some(user.session_id)).boxed()
        })
        .await?;
    Ok(NoContent)
}

/// Has no effect on a session that has ended or that belongs to another user.
#[utoipa::path(delete, path = "/me/sessions/{id}", responses((status = NO_CONTENT)))]
async fn delete_session(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            transaction.publish_change(Audience::User(user.id), RecordType::Session, id);
            end_session(transaction, user.id, id).boxed()
        })
        .await?;
    Ok(NoContent)
}
