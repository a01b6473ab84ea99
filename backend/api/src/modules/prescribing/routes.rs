use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{
        CreatePrescriptionRequest, DiscontinueItemRequest, SafetyCheck, SafetyCheckRequest,
        UpdatePrescriptionRequest,
    },
    safety, service,
};
use crate::{
    ApiResult, AppState,
    RecordType::{self, Prescription},
    access::{
        PatientAccess, authorize_authored_record_access, authorize_patient_access,
        authorize_record_change, deny_patient_access,
    },
    audit::AuditAction::{self, Create, Delete, Read, Update},
    database::Context,
    http::{Created, DOCTOR, Json, Path, Session},
    identity::CurrentUser,
    modules::prescriptions::{PrescriptionDocument, get_prescription, get_prescription_head},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_prescription_safety))
        .routes(routes!(create_prescription))
        .routes(routes!(update_prescription, delete_prescription))
        .routes(routes!(discontinue_prescription_item))
}

#[utoipa::path(
    post,
    path = "/patients/{id}/safety-checks",
    responses((status = OK, body = SafetyCheck)),
)]
async fn check_prescription_safety(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(request): Json<SafetyCheckRequest>,
) -> ApiResult<Json<SafetyCheck>> {
    let access = authorize_safety_check(&mut context, &user, id, request.prescription_id).await?;
    safety::check_safety(
        &mut context,
        &access,
        request.prescription_id,
        request.items,
    )
    .await
    .map(Json)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/prescriptions",
    responses((status = CREATED, body = PrescriptionDocument)),
)]
async fn create_prescription(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(request): Json<CreatePrescriptionRequest>,
) -> ApiResult<Created<PrescriptionDocument>> {
    let access = authorize_patient_access(&mut context, &user, id, Create, Prescription).await?;
    let prescription_id = context
        .run_idempotent_transaction(|transaction, prescription_id| {
            service::create_prescription(transaction, &access, prescription_id, &request).boxed()
        })
        .await?;
    get_prescription(&mut context, &access, prescription_id)
        .await
        .map(Created)
}

/// Accepts an `Idempotency-Key`.
#[utoipa::path(
    patch,
    path = "/prescriptions/{id}",
    responses((status = OK, body = PrescriptionDocument)),
)]
async fn update_prescription(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdatePrescriptionRequest>,
) -> ApiResult<Json<PrescriptionDocument>> {
    let access = authorize_issuer(&mut context, &user, id, Update).await?;
    context
        .run_idempotent_transaction(|transaction, _| {
            service::update_prescription(transaction, &access, id, &request).boxed()
        })
        .await?;
    get_prescription(&mut context, &access, id).await.map(Json)
}

#[utoipa::path(
    post,
    path = "/prescriptions/{id}/discontinue",
    responses((status = OK, body = PrescriptionDocument)),
)]
async fn discontinue_prescription_item(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(DiscontinueItemRequest { item_id }): Json<DiscontinueItemRequest>,
) -> ApiResult<Json<PrescriptionDocument>> {
    let access = authorize_issuer(&mut context, &user, id, Update).await?;
    context
        .run_transaction(|transaction| {
            service::discontinue_item(transaction, &access, id, item_id).boxed()
        })
        .await?;
    get_prescription(&mut context, &access, id).await.map(Json)
}

#[utoipa::path(delete, path = "/prescriptions/{id}", responses((status = NO_CONTENT)))]
async fn delete_prescription(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let access = authorize_issuer(&mut context, &user, id, Delete).await?;
    context
        .run_transaction(|transaction| {
            service::delete_prescription(transaction, &access, id).boxed()
        })
        .await?;
    Ok(NoContent)
}

async fn authorize_issuer(
    context: &mut Context,
    user: &CurrentUser,
    prescription_id: Uuid,
    action: AuditAction,
) -> ApiResult<PatientAccess> {
    let head = get_prescription_head(context, prescription_id).await?;
    authorize_record_change(
        context,
        user,
        head.patient_id,
        head.doctor_id,
        action,
        Prescription,
    )
    .await
}

/// Without an active appointment, a doctor checks only an edit of their own prescription.
async fn authorize_safety_check(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    prescription_id: Option<Uuid>,
) -> ApiResult<PatientAccess> {
    let record_type = RecordType::SafetyCheck;
    if let Some(prescription_id) = prescription_id {
        let head = get_prescription_head(context, prescription_id).await?;
        if head.doctor_id != user.id || head.patient_id != patient_id || head.deleted_at.is_some() {
            return deny_patient_access(context, user, patient_id, Read, record_type).await;
        }
    }
    let author_id = prescription_id.map(|_| user.id);
    authorize_authored_record_access(context, user, patient_id, author_id, Read, record_type).await
}
