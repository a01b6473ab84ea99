use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{FeedPost, FeedPostRequest, FeedPostSummary},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ADMIN, Created, DOCTOR, Json, PHARMACIST, Page, PageQuery, Path, Query, Session},
};

const READERS: u8 = DOCTOR | PHARMACIST | ADMIN;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_feed_posts, create_feed_post))
        .routes(routes!(get_feed_post, update_feed_post, delete_feed_post))
}

#[utoipa::path(
    get,
    path = "/feed-posts",
    params(PageQuery),
    responses((status = OK, body = Page<FeedPostSummary>)),
)]
async fn list_feed_posts(
    Session { mut context, .. }: Session<READERS>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FeedPostSummary>>> {
    repository::list_posts(&mut context, &page).await.map(Json)
}

#[utoipa::path(get, path = "/feed-posts/{id}", responses((status = OK, body = FeedPost)))]
async fn get_feed_post(
    Session { mut context, .. }: Session<READERS>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<FeedPost>> {
    repository::get_post(&mut context, id).await.map(Json)
}

#[utoipa::path(post, path = "/feed-posts", responses((status = CREATED, body = FeedPost)))]
async fn create_feed_post(
    Session { user, mut context }: Session<ADMIN>,
    Json(post): Json<FeedPostRequest>,
) -> ApiResult<Created<FeedPost>> {
    let post_id = context
        .run_idempotent_transaction(|transaction, post_id| {
            service::create_post(transaction, user.id, post_id, &post).boxed()
        })
        .await?;
    repository::get_post(&mut context, post_id)
        .await
        .map(Created)
}

#[utoipa::path(put, path = "/feed-posts/{id}", responses((status = OK, body = FeedPost)))]
async fn update_feed_post(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(post): Json<FeedPostRequest>,
) -> ApiResult<Json<FeedPost>> {
    context
        .run_transaction(|transaction| {
            service::update_post(transaction, user.id, id, &post).boxed()
        })
        .await?;
    repository::get_post(&mut context, id).await.map(Json)
}

#[utoipa::path(delete, path = "/feed-posts/{id}", responses((status = NO_CONTENT)))]
async fn delete_feed_post(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| service::delete_post(transaction, user.id, id).boxed())
        .await?;
    Ok(NoContent)
}
