use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Allergy, AllergyDeclaration, AllergyDetails, AllergySummary},
    repository::{ALLERGIES, find_declaration_author_id},
    service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::{RecordIds, authorize_patient_access, authorize_record_change},
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_allergies, create_allergy))
        .routes(routes!(update_allergy, delete_allergy))
        .routes(routes!(get_allergy_summary, set_allergy_declaration))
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
    ALLERGIES
        .list_page(&mut context, &access, &page)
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
    let ids = RecordIds::new(allergy_id, &access);
    Ok(Created(Allergy { ids, details }))
}

#[utoipa::path(
    patch,
    path = "/patients/{id}/allergies/{allergy_id}",
    responses((status = OK, body = Allergy)),
)]
async fn update_allergy(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, allergy_id)): Path<(Uuid, Uuid)>,
    Json(details): Json<AllergyDetails>,
) -> ApiResult<Json<Allergy>> {
    let access = ALLERGIES
        .authorize_change(&mut context, &user, id, allergy_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            ALLERGIES
                .update_record(transaction, &access, allergy_id, &details)
                .boxed()
        })
        .await
        .map(Json)
}

#[utoipa::path(
    delete,
    path = "/patients/{id}/allergies/{allergy_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_allergy(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, allergy_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = ALLERGIES
        .authorize_change(&mut context, &user, id, allergy_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            service::delete_allergy(transaction, &access, allergy_id).boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    get,
    path = "/patients/{id}/allergy-summary",
    responses((status = OK, body = AllergySummary)),
)]
async fn get_allergy_summary(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<AllergySummary>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Allergy).await?;
    service::get_allergy_summary(&mut context, &access)
        .await
        .map(Json)
}

#[utoipa::path(
    put,
    path = "/patients/{id}/allergy-summary",
    responses((status = NO_CONTENT)),
)]
async fn set_allergy_declaration(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(declaration): Json<AllergyDeclaration>,
) -> ApiResult<NoContent> {
    let author_id = if declaration.has_no_known_allergies {
        user.id
    } else {
        find_declaration_author_id(&mut context, id, user.id)
            .await?
            .unwrap_or(user.id)
    };
    let access = authorize_record_change(
        &mut context,
        &user,
        id,
        author_id,
        Update,
        RecordType::Allergy,
    )
    .await?;
    context
        .run_transaction(|transaction| {
            if declaration.has_no_known_allergies {
                service::declare_no_known_allergies(transaction, &access).boxed()
            } else {
                service::withdraw_declaration(transaction, &access).boxed()
            }
        })
        .await?;
    Ok(NoContent)
}
