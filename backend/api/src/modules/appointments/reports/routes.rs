use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{AppointmentReport, ReportAppointmentRequest, ResolveReportRequest},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ADMIN, Json, PATIENT, Page, PageQuery, Path, Query, Session},
    modules::appointments::{
        models::{
            Appointment,
            ReportStatus::{Dismissed, Refunded},
        },
        service::read_own_appointment,
    },
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(report_appointment))
        .routes(routes!(list_appointment_reports))
        .routes(routes!(refund_reported_appointment))
        .routes(routes!(dismiss_appointment_report))
}

/// Reports that a paid visit did not happen: once, from 15 minutes until 14 days after its start.
#[utoipa::path(
    post,
    path = "/appointments/{id}/report",
    responses((status = OK, body = Appointment)),
)]
async fn report_appointment(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
    Json(request): Json<ReportAppointmentRequest>,
) -> ApiResult<Json<Appointment>> {
    context
        .run_transaction(|transaction| {
            service::report_appointment(transaction, &user, id, request.reason).boxed()
        })
        .await?;
    Ok(Json(read_own_appointment(&mut context, &user, id).await?))
}

/// The open reports, oldest first.
#[utoipa::path(
    get,
    path = "/admin/appointment-reports",
    params(PageQuery),
    responses((status = OK, body = Page<AppointmentReport>)),
)]
async fn list_appointment_reports(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AppointmentReport>>> {
    repository::list_open_reports(&mut context, &page)
        .await
        .map(Json)
}

/// Cancels the reported appointment and refunds its fee.
#[utoipa::path(
    post,
    path = "/admin/appointment-reports/{id}/refund",
    responses((status = NO_CONTENT)),
)]
async fn refund_reported_appointment(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<ResolveReportRequest>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            service::resolve_report(transaction, &user, id, Refunded, &request.reason).boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    post,
    path = "/admin/appointment-reports/{id}/dismiss",
    responses((status = NO_CONTENT)),
)]
async fn dismiss_appointment_report(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<ResolveReportRequest>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            service::resolve_report(transaction, &user, id, Dismissed, &request.reason).boxed()
        })
        .await?;
    Ok(NoContent)
}
