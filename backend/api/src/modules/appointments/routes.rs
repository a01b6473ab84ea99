use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    booking::{self, CreateAppointmentRequest},
    cancellation::{CancellationQuery, cancel_own_appointment},
    completion::{COMPLETED, NO_SHOW, close_own_appointment},
    listing::{self, AppointmentFilter},
    models::Appointment,
    rescheduling::{self, RescheduleRequest},
    service::read_own_appointment,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::Create,
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
    modules::payments::{Payment, get_payment},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_appointments, create_appointment))
        .routes(routes!(get_appointment))
        .routes(routes!(create_appointment_payment))
        .routes(routes!(cancel_appointment))
        .routes(routes!(reschedule_appointment))
        .routes(routes!(complete_appointment))
        .routes(routes!(mark_appointment_no_show))
}

#[utoipa::path(
    get,
    path = "/appointments",
    params(AppointmentFilter, PageQuery),
    responses((status = OK, body = Page<Appointment>)),
)]
async fn list_appointments(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Query(filter): Query<AppointmentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Appointment>>> {
    listing::list_appointments(&mut context, &user, &filter, &page)
        .await
        .map(Json)
}

/// Holds an open slot for 10 minutes, and replaces the account's previous hold.
#[utoipa::path(post, path = "/appointments", responses((status = CREATED, body = Appointment)))]
async fn create_appointment(
    Session { user, mut context }: Session<PATIENT>,
    Json(request): Json<CreateAppointmentRequest>,
) -> ApiResult<Created<Appointment>> {
    let record_type = RecordType::Appointment;
    let access =
        authorize_patient_access(&mut context, &user, request.patient_id, Create, record_type)
            .await?;
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            booking::create_appointment(transaction, &access, id, &request).boxed()
        })
        .await?;
    Ok(Created(
        read_own_appointment(&mut context, &user, id).await?,
    ))
}

#[utoipa::path(get, path = "/appointments/{id}", responses((status = OK, body = Appointment)))]
async fn get_appointment(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Appointment>> {
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}

/// Starts a payment for a held slot or an accepted home visit, and expires the previous attempt.
#[utoipa::path(
    post,
    path = "/appointments/{id}/payments",
    responses((status = CREATED, body = Payment)),
)]
async fn create_appointment_payment(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<Created<Payment>> {
    let payment_id = context
        .run_idempotent_transaction(|transaction, payment_id| {
            booking::create_payment_attempt(transaction, &user, id, payment_id).boxed()
        })
        .await?;
    get_payment(&mut context, payment_id).await.map(Created)
}

/// A doctor's cancellation always refunds, and a patient's until `refundableUntil`.
#[utoipa::path(
    post,
    path = "/appointments/{id}/cancel",
    params(CancellationQuery),
    responses((status = OK, body = Appointment)),
)]
async fn cancel_appointment(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(query): Query<CancellationQuery>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| {
            cancel_own_appointment(transaction, &user, id, &query).boxed()
        })
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}

#[utoipa::path(
    post,
    path = "/appointments/{id}/reschedule",
    responses((status = OK, body = Appointment)),
)]
async fn reschedule_appointment(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
    Json(request): Json<RescheduleRequest>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| {
            rescheduling::reschedule_appointment(transaction, &user, id, request.start).boxed()
        })
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}

/// Allowed from the start time.
#[utoipa::path(
    post,
    path = "/appointments/{id}/complete",
    responses((status = OK, body = Appointment)),
)]
async fn complete_appointment(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| {
            close_own_appointment(transaction, &user, id, COMPLETED).boxed()
        })
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}

/// Allowed from 15 minutes after the start time.
#[utoipa::path(
    post,
    path = "/appointments/{id}/no-show",
    responses((status = OK, body = Appointment)),
)]
async fn mark_appointment_no_show(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| {
            close_own_appointment(transaction, &user, id, NO_SHOW).boxed()
        })
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}
