use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{AcceptHomeVisitRequest, CreateHomeVisitRequest},
    service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::Create,
    http::{Created, DOCTOR, Json, PATIENT, Path, Session},
    modules::appointments::{Appointment, read_own_appointment},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_home_visit))
        .routes(routes!(accept_home_visit))
        .routes(routes!(decline_home_visit))
}

/// Needs an active subscription that includes home visits.
#[utoipa::path(post, path = "/home-visits", responses((status = CREATED, body = Appointment)))]
async fn request_home_visit(
    Session { user, mut context }: Session<PATIENT>,
    Json(request): Json<CreateHomeVisitRequest>,
) -> ApiResult<Created<Appointment>> {
    let record_type = RecordType::Appointment;
    let access =
        authorize_patient_access(&mut context, &user, request.patient_id, Create, record_type)
            .await?;
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            service::request_home_visit(transaction, &access, id, &request).boxed()
        })
        .await?;
    Ok(Created(
        read_own_appointment(&mut context, &user, id).await?,
    ))
}

/// Holds the time while the patient pays: for 2 hours, and at most until the start.
#[utoipa::path(
    post,
    path = "/home-visits/{id}/accept",
    responses((status = OK, body = Appointment)),
)]
async fn accept_home_visit(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(request): Json<AcceptHomeVisitRequest>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| {
            service::accept_home_visit(transaction, &user, id, &request).boxed()
        })
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}

#[utoipa::path(
    post,
    path = "/home-visits/{id}/decline",
    responses((status = OK, body = Appointment)),
)]
async fn decline_home_visit(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| service::decline_home_visit(transaction, &user, id).boxed())
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}
