use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{
        AuthoredVital, LatestVitals, TrendQuery, Vital, VitalDetails, VitalFilter, VitalTrend,
    },
    repository::{self, VITALS},
    service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_vitals, create_vital))
        .routes(routes!(list_latest_vitals))
        .routes(routes!(get_vital_trend))
        .routes(routes!(get_vital, update_vital, delete_vital))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/vitals",
    params(VitalFilter, PageQuery),
    responses((status = OK, body = Page<AuthoredVital>)),
)]
async fn list_vitals(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(filter): Query<VitalFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AuthoredVital>>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RecordType::Vital).await?;
    repository::list_vitals(&mut context, &access, filter.vital_type, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/patients/{id}/vitals/latest",
    responses((status = OK, body = LatestVitals)),
)]
async fn list_latest_vitals(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LatestVitals>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RecordType::Vital).await?;
    let items = repository::list_latest_vitals(&mut context, &access).await?;
    Ok(Json(LatestVitals { items }))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/vitals/trend",
    params(TrendQuery),
    responses((status = OK, body = VitalTrend)),
)]
async fn get_vital_trend(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(query): Query<TrendQuery>,
) -> ApiResult<Json<VitalTrend>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RecordType::Vital).await?;
    service::get_trend(&mut context, &access, &query)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/patients/{id}/vitals/{vital_id}",
    responses((status = OK, body = AuthoredVital)),
)]
async fn get_vital(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, vital_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<AuthoredVital>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RecordType::Vital).await?;
    repository::get_vital(&mut context, &access, vital_id)
        .await
        .map(Json)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/vitals",
    responses((status = CREATED, body = Vital)),
)]
async fn create_vital(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(details): Json<VitalDetails>,
) -> ApiResult<Created<Vital>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::Vital).await?;
    let vital_id = context
        .run_idempotent_transaction(|transaction, vital_id| {
            service::create_vital(transaction, &access, vital_id, &details).boxed()
        })
        .await?;
    Ok(Created(Vital {
        id: vital_id,
        patient_id: id,
        details,
    }))
}

#[utoipa::path(
    patch,
    path = "/patients/{id}/vitals/{vital_id}",
    responses((status = OK, body = Vital)),
)]
async fn update_vital(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, vital_id)): Path<(Uuid, Uuid)>,
    Json(details): Json<VitalDetails>,
) -> ApiResult<Json<Vital>> {
    let access = VITALS
        .authorize_change(&mut context, &user, id, vital_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            service::update_vital(transaction, &access, vital_id, &details).boxed()
        })
        .await?;
    Ok(Json(Vital {
        id: vital_id,
        patient_id: id,
        details,
    }))
}

#[utoipa::path(
    delete,
    path = "/patients/{id}/vitals/{vital_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_vital(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, vital_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = VITALS
        .authorize_change(&mut context, &user, id, vital_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            service::delete_vital(transaction, &access, vital_id).boxed()
        })
        .await?;
    Ok(NoContent)
}
