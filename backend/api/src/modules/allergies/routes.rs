use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Allergy, AllergyDetails},
    repository, service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Create, Read},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_allergies, create_allergy))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/allergies",
    params(PageQuery),
    responses((status = OK, body = Page<Allergy>)),
)]
async fn list_allergies(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Allergy>>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Allergy).await?;
    repository::list_allergies(&mut context, &access, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/allergies",
    responses((status = CREATED, body = Allergy)),
)]
async fn create_allergy(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(details): Json<AllergyDetails>,
) -> ApiResult<Created<Allergy>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::Allergy).await?;
    let allergy_id = context
        .run_idempotent_transaction(|transaction, allergy_id| {
            service::create_allergy(transaction, &access, allergy_id, &details).boxed()
        })
        .await?;
    Ok(Created(Allergy {
        id: allergy_id,
        patient_id: id,
        details,
    }))
}
