use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Patient, UpdatePatientRequest},
    removal, repository, service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Delete, Read},
    http::{DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_patients))
        .routes(routes!(get_patient, update_patient, delete_patient))
}

/// The account holder and their family members.
#[utoipa::path(
    get,
    path = "/patients",
    params(PageQuery),
    responses((status = OK, body = Page<Patient>)),
)]
async fn list_patients(
    Session { user, mut context }: Session<PATIENT>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Patient>>> {
    repository::list_owned_patients(&mut context, user.id, &page)
        .await
        .map(Json)
}

#[utoipa::path(get, path = "/patients/{id}", responses((status = OK, body = Patient)))]
async fn get_patient(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Patient>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Patient).await?;
    repository::get_patient(&mut context, &access)
        .await
        .map(Json)
}

#[utoipa::path(patch, path = "/patients/{id}", responses((status = OK, body = Patient)))]
async fn update_patient(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(changes): Json<UpdatePatientRequest>,
) -> ApiResult<Json<Patient>> {
    let access = service::authorize_demographics_change(&mut context, &user, id).await?;
    context
        .run_transaction(|transaction| {
            service::update_demographics(transaction, &access, &changes).boxed()
        })
        .await
        .map(Json)
}

/// Deletes a family member with all their records, unless a doctor has been involved.
#[utoipa::path(delete, path = "/patients/{id}", responses((status = NO_CONTENT)))]
async fn delete_patient(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let access =
        authorize_patient_access(&mut context, &user, id, Delete, RecordType::Patient).await?;
    context
        .run_transaction(|transaction| removal::delete_family_member(transaction, &access).boxed())
        .await?;
    Ok(NoContent)
}
