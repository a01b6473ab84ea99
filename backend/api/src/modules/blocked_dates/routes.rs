use axum::response::NoContent;
use chrono::NaiveDate;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    models::{BlockDatesRequest, BlockedDate, BlockedDateConflict, BlockedDateConflictsQuery},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{DOCTOR, Json, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_blocked_dates, block_dates))
        .routes(routes!(unblock_date))
        .routes(routes!(list_blocked_date_conflicts))
}

#[utoipa::path(
    get,
    path = "/me/blocked-dates",
    params(PageQuery),
    responses((status = OK, body = Page<BlockedDate>)),
)]
async fn list_blocked_dates(
    Session { user, mut context }: Session<DOCTOR>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<BlockedDate>>> {
    repository::list_blocked_dates(&mut context, user.id, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/me/blocked-date-conflicts",
    params(BlockedDateConflictsQuery),
    responses((status = OK, body = Page<BlockedDateConflict>)),
)]
async fn list_blocked_date_conflicts(
    Session { user, mut context }: Session<DOCTOR>,
    Query(query): Query<BlockedDateConflictsQuery>,
) -> ApiResult<Json<Page<BlockedDateConflict>>> {
    let conflicts = service::list_conflicts(&mut context, user.id, &query).await?;
    Ok(Json(Page::from_items(conflicts)))
}

#[utoipa::path(post, path = "/me/blocked-dates", responses((status = NO_CONTENT)))]
async fn block_dates(
    Session { user, mut context }: Session<DOCTOR>,
    Json(request): Json<BlockDatesRequest>,
) -> ApiResult<NoContent> {
    context
        .run_idempotent_transaction(|transaction, _| {
            service::block_dates(transaction, user.id, &request).boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(delete, path = "/me/blocked-dates/{date}", responses((status = NO_CONTENT)))]
async fn unblock_date(
    Session { user, mut context }: Session<DOCTOR>,
    Path(date): Path<NaiveDate>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| service::unblock_date(transaction, user.id, date).boxed())
        .await?;
    Ok(NoContent)
}
