use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    hours::parse_weekly_hours,
    models::{
        NextOpenSlot, NextOpenSlotsQuery, OpenSlot, OpenSlotsQuery, ReplaceWeeklyHoursRequest,
        WeeklyHours,
    },
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ANY_ROLE, DOCTOR, Json, Page, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_open_slots))
        .routes(routes!(list_next_open_slots))
        .routes(routes!(list_weekly_hours, replace_weekly_hours))
}

/// Every open slot between the dates, in one page. A doctor who is not listed has none.
#[utoipa::path(
    get,
    path = "/doctors/{id}/open-slots",
    params(OpenSlotsQuery),
    responses((status = OK, body = Page<OpenSlot>)),
)]
async fn list_open_slots(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Path(id): Path<Uuid>,
    Query(query): Query<OpenSlotsQuery>,
) -> ApiResult<Json<Page<OpenSlot>>> {
    let slots = service::list_open_slots(&mut context, id, &query).await?;
    Ok(Json(Page::from_items(slots)))
}

#[utoipa::path(
    get,
    path = "/next-open-slots",
    params(NextOpenSlotsQuery),
    responses((status = OK, body = Page<NextOpenSlot>)),
)]
async fn list_next_open_slots(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Query(query): Query<NextOpenSlotsQuery>,
) -> ApiResult<Json<Page<NextOpenSlot>>> {
    let slots = service::list_next_open_slots(&mut context, &query).await?;
    Ok(Json(Page::from_items(slots)))
}

#[utoipa::path(get, path = "/me/weekly-hours", responses((status = OK, body = Page<WeeklyHours>)))]
async fn list_weekly_hours(
    Session { user, mut context }: Session<DOCTOR>,
) -> ApiResult<Json<Page<WeeklyHours>>> {
    let rows = repository::list_hours(&mut context, user.id).await?;
    let items = rows.into_iter().map(WeeklyHours::from).collect();
    Ok(Json(Page::from_items(items)))
}

#[utoipa::path(put, path = "/me/weekly-hours", responses((status = NO_CONTENT)))]
async fn replace_weekly_hours(
    Session { user, mut context }: Session<DOCTOR>,
    Json(request): Json<ReplaceWeeklyHoursRequest>,
) -> ApiResult<NoContent> {
    let rows = parse_weekly_hours(user.id, &request.items)?;
    context
        .run_transaction(|transaction| {
            service::replace_weekly_hours(transaction, user.id, &rows).boxed()
        })
        .await?;
    Ok(NoContent)
}
