//! One list of a patient's appointments, vitals, medications, prescriptions and lab orders. Every
//! source reads a page after the same cursor, and the newest entries among them form the page.

use std::cmp::Reverse;

use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{timeline_models::TimelineEntry, timeline_sources as sources};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::Read,
    http::{DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session, TimeCursor},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_timeline_entries))
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum TimelineCategory {
    Appointments,
    Vitals,
    Medications,
    Labs,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct TimelineFilter {
    #[garde(skip)]
    #[param(inline)]
    category: Option<TimelineCategory>,
}

/// Newest first. A doctor without an active appointment gets only their own entries.
#[utoipa::path(
    get,
    path = "/patients/{id}/timeline",
    params(TimelineFilter, PageQuery),
    responses((status = OK, body = Page<TimelineEntry>)),
)]
async fn list_timeline_entries(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(filter): Query<TimelineFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<TimelineEntry>>> {
    let context = &mut context;
    let access = authorize_patient_access(context, &user, id, Read, RecordType::Timeline).await?;
    let has_full_access = access.author_filter().is_none();
    let is_selected = |category| filter.category.is_none_or(|selected| selected == category);

    let mut entries = Vec::new();
    if is_selected(TimelineCategory::Appointments) {
        entries.extend(sources::list_appointments(context, &access, &page).await?);
    }
    if is_selected(TimelineCategory::Vitals) && has_full_access {
        entries.extend(sources::list_vitals(context, &access, &page).await?);
    }
    if is_selected(TimelineCategory::Medications) && has_full_access {
        entries.extend(sources::list_medications(context, &access, &page).await?);
    }
    if is_selected(TimelineCategory::Medications) {
        entries.extend(sources::list_prescriptions(context, &access, &page).await?);
    }
    if is_selected(TimelineCategory::Labs) {
        entries.extend(sources::list_lab_orders(context, &access, &page).await?);
    }
    entries.sort_by_key(|entry| Reverse((entry.at, entry.id)));
    Ok(Json(Page::from_rows(entries, &page, |entry| {
        TimeCursor::new(entry.at, entry.id)
    })))
}
