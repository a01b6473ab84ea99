use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Notification, NotificationListQuery, UnreadNotificationCount},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ANY_ROLE, Json, Page, PageQuery, Path, Query, Session, UNVERIFIED},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(count_unread_notifications))
        .routes(routes!(mark_all_notifications_read))
        .routes(routes!(mark_notification_read))
        .routes(routes!(register_push_device))
}

/// Newest first.
#[utoipa::path(
    get,
    path = "/notifications",
    params(NotificationListQuery, PageQuery),
    responses((status = OK, body = Page<Notification>)),
)]
async fn list_notifications(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Query(query): Query<NotificationListQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    repository::list_notifications(&mut context, user.id, query.language, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/notifications/unread-count",
    responses((status = OK, body = UnreadNotificationCount)),
)]
async fn count_unread_notifications(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<Json<UnreadNotificationCount>> {
    let count = repository::count_unread_notifications(&mut context, user.id).await?;
    Ok(Json(UnreadNotificationCount { count }))
}

#[utoipa::path(post, path = "/notifications/read", responses((status = NO_CONTENT)))]
async fn mark_all_notifications_read(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            service::mark_notifications_read(transaction, user.id, None).boxed()
        })
        .await?;
    Ok(NoContent)
}

/// Changes nothing unless `id` is an unread notification of the caller.
#[utoipa::path(post, path = "/notifications/{id}/read", responses((status = NO_CONTENT)))]
async fn mark_notification_read(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            service::mark_notifications_read(transaction, user.id, Some(id)).boxed()
        })
        .await?;
    Ok(NoContent)
}

/// Sends the caller's pushes to this device until its session ends.
#[utoipa::path(put, path = "/me/push-device", responses((status = NO_CONTENT)))]
async fn register_push_device(
    Session { user, context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<NoContent> {
    service::register_device(&context.release(), user.session_id).await?;
    Ok(NoContent)
}
