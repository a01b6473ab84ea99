use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    message_repository,
    models::{Message, OpenThreadRequest, Thread, UnreadMessageCount},
    service, thread_repository,
};
use crate::{
    ApiResult, AppState,
    http::{DOCTOR, Json, PATIENT, PHARMACIST, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_threads, open_thread))
        .routes(routes!(count_unread_messages))
        .routes(routes!(get_thread))
        .routes(routes!(list_messages))
}

/// The caller's threads that have a message, most recent first.
#[utoipa::path(
    get,
    path = "/threads",
    params(PageQuery),
    responses((status = OK, body = Page<Thread>)),
)]
async fn list_threads(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR | PHARMACIST }>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Thread>>> {
    thread_repository::list_threads(&mut context, user.id, &page)
        .await
        .map(Json)
}

/// Returns the thread with the other party of an appointment or an order, and creates it if needed.
#[utoipa::path(post, path = "/threads", responses((status = OK, body = Thread)))]
async fn open_thread(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR | PHARMACIST }>,
    Json(request): Json<OpenThreadRequest>,
) -> ApiResult<Json<Thread>> {
    context
        .run_transaction(|transaction| service::open_thread(transaction, user.id, &request).boxed())
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/threads/unread-count",
    responses((status = OK, body = UnreadMessageCount)),
)]
async fn count_unread_messages(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR | PHARMACIST }>,
) -> ApiResult<Json<UnreadMessageCount>> {
    let count = thread_repository::sum_unread_counts(&mut context, user.id).await?;
    Ok(Json(UnreadMessageCount { count }))
}

#[utoipa::path(get, path = "/threads/{id}", responses((status = OK, body = Thread)))]
async fn get_thread(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR | PHARMACIST }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Thread>> {
    thread_repository::get_member_thread(&mut context, user.id, id)
        .await
        .map(Json)
}

/// Newest first.
#[utoipa::path(
    get,
    path = "/threads/{id}/messages",
    params(PageQuery),
    responses((status = OK, body = Page<Message>)),
)]
async fn list_messages(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR | PHARMACIST }>,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Message>>> {
    let thread = thread_repository::get_member_thread(&mut context, user.id, id).await?;
    message_repository::list_messages(&mut context, &thread, &page)
        .await
        .map(Json)
}
