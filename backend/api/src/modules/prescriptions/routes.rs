use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Prescription, PrescriptionDocument, PrescriptionFilter, VersionQuery},
    repository, service,
    versions::get_prescription_head,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::Read,
    http::{DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_prescriptions))
        .routes(routes!(get_prescription))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/prescriptions",
    params(PrescriptionFilter, PageQuery),
    responses((status = OK, body = Page<Prescription>)),
)]
async fn list_prescriptions(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(filter): Query<PrescriptionFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Prescription>>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Prescription).await?;
    repository::list_prescriptions(&mut context, &access, &filter, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/prescriptions/{id}",
    params(VersionQuery),
    responses((status = OK, body = PrescriptionDocument)),
)]
async fn get_prescription(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Json<PrescriptionDocument>> {
    let head = get_prescription_head(&mut context, id).await?;
    let access = service::authorize_prescription_access(&mut context, &user, &head, Read).await?;
    service::get_document(&mut context, &access, id, query.version)
        .await
        .map(Json)
}
