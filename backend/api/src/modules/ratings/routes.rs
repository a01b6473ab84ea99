use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{AppointmentRating, CreateRatingRequest, RatingDistribution},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ANY_ROLE, Created, Json, PATIENT, Path, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_rating, create_rating))
        .routes(routes!(get_rating_distribution))
}

#[utoipa::path(
    get,
    path = "/appointments/{id}/rating",
    responses((status = OK, body = AppointmentRating)),
)]
async fn get_rating(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<AppointmentRating>> {
    let stars = repository::get_own_appointment(&mut context, user.id, id)
        .await?
        .stars;
    Ok(Json(AppointmentRating { stars }))
}

#[utoipa::path(
    post,
    path = "/appointments/{id}/rating",
    responses((status = CREATED, body = AppointmentRating)),
)]
async fn create_rating(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
    Json(request): Json<CreateRatingRequest>,
) -> ApiResult<Created<AppointmentRating>> {
    let stars = request.stars;
    context
        .run_idempotent_transaction(|transaction, _| {
            service::create_rating(transaction, user.id, id, stars).boxed()
        })
        .await?;
    Ok(Created(AppointmentRating { stars: Some(stars) }))
}

#[utoipa::path(
    get,
    path = "/doctors/{id}/ratings",
    responses((status = OK, body = RatingDistribution)),
)]
async fn get_rating_distribution(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RatingDistribution>> {
    repository::get_distribution(&mut context, id)
        .await
        .map(Json)
}
