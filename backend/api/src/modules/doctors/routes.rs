use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{DoctorProfile, DoctorSearchQuery, DoctorSummary, UpdateDoctorProfileRequest},
    repository, search, service,
};
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    http::{ANY_ROLE, DOCTOR, Json, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_doctors))
        .routes(routes!(get_doctor))
        .routes(routes!(get_own_doctor_profile, update_own_doctor_profile))
}

#[utoipa::path(
    get,
    path = "/doctors",
    params(DoctorSearchQuery, PageQuery),
    responses((status = OK, body = Page<DoctorSummary>)),
)]
async fn search_doctors(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Query(query): Query<DoctorSearchQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<DoctorSummary>>> {
    search::search_doctors(&mut context, &query, &page)
        .await
        .map(Json)
}

#[utoipa::path(get, path = "/doctors/{id}", responses((status = OK, body = DoctorProfile)))]
async fn get_doctor(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DoctorProfile>> {
    let profile = repository::get_profile(&mut context, id).await?;
    if profile.summary.fee.is_none() {
        return Err(ApiError::not_found(RecordType::Doctor, id));
    }
    Ok(Json(profile))
}

#[utoipa::path(get, path = "/me/doctor-profile", responses((status = OK, body = DoctorProfile)))]
async fn get_own_doctor_profile(
    Session { user, mut context }: Session<DOCTOR>,
) -> ApiResult<Json<DoctorProfile>> {
    repository::get_profile(&mut context, user.id)
        .await
        .map(Json)
}

#[utoipa::path(put, path = "/me/doctor-profile", responses((status = OK, body = DoctorProfile)))]
async fn update_own_doctor_profile(
    Session { user, mut context }: Session<DOCTOR>,
    Json(profile): Json<UpdateDoctorProfileRequest>,
) -> ApiResult<Json<DoctorProfile>> {
    context
        .run_transaction(|transaction| {
            service::update_profile(transaction, user.id, &profile).boxed()
        })
        .await?;
    repository::get_profile(&mut context, user.id)
        .await
        .map(Json)
}
