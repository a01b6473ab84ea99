use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{File, FileChanges, NewPatientFile},
    patient_service,
    repository::{self, FILES},
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_patient_files, attach_patient_file))
        .routes(routes!(rename_patient_file, delete_patient_file))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/files",
    params(PageQuery),
    responses((status = OK, body = Page<File>)),
)]
async fn list_patient_files(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<File>>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RecordType::File).await?;
    repository::list_files_of_parent(&mut context, access.patient_id(), &page)
        .await
        .map(Json)
}

/// Idempotent without a key: attaching the same file again changes nothing.
#[utoipa::path(
    post,
    path = "/patients/{id}/files",
    responses((status = CREATED, body = File)),
)]
async fn attach_patient_file(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(body): Json<NewPatientFile>,
) -> ApiResult<Created<File>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::File).await?;
    context
        .run_transaction(|transaction| {
            patient_service::attach_patient_file(transaction, &access, body.file_id).boxed()
        })
        .await
        .map(Created)
}

#[utoipa::path(
    patch,
    path = "/patients/{id}/files/{file_id}",
    responses((status = OK, body = File)),
)]
async fn rename_patient_file(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, file_id)): Path<(Uuid, Uuid)>,
    Json(body): Json<FileChanges>,
) -> ApiResult<Json<File>> {
    let access = FILES
        .authorize_change(&mut context, &user, id, file_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            patient_service::rename_patient_file(transaction, &access, file_id, &body.label).boxed()
        })
        .await
        .map(Json)
}

#[utoipa::path(
    delete,
    path = "/patients/{id}/files/{file_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_patient_file(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, file_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = FILES
        .authorize_change(&mut context, &user, id, file_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            patient_service::delete_patient_file(transaction, &access, file_id).boxed()
        })
        .await?;
    Ok(NoContent)
}
