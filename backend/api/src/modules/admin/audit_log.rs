use chrono::{DateTime, Days, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiResult, AppState, RecordType,
    audit::AuditAction,
    http::{ADMIN, Json, Page, PageQuery, Query, Session, TimeCursor},
    identity::{Role, UserStatus},
    time::get_start_of_day,
    validation::validate_year,
};

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct AuditFilter {
    #[garde(skip)]
    actor_id: Option<Uuid>,
    #[garde(skip)]
    action: Option<AuditAction>,
    #[garde(inner(custom(validate_year)))]
    from_date: Option<NaiveDate>,
    /// Inclusive.
    #[garde(inner(custom(validate_year)))]
    to_date: Option<NaiveDate>,
}

/// It names the kind of record, and never a patient or clinical content.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditEntry {
    id: Uuid,
    actor_id: Uuid,
    actor_name: Option<String>,
    actor_role: Option<Role>,
    actor_status: Option<UserStatus>,
    action: AuditAction,
    target_type: RecordType,
    /// Null for a patient's record.
    target_id: Option<Uuid>,
    /// Present when the target is another account that still exists.
    target_name: Option<String>,
    is_denied: bool,
    reason: Option<String>,
    at: DateTime<Utc>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_audit_entries))
}

#[utoipa::path(
    get,
    path = "/audit-entries",
    params(AuditFilter, PageQuery),
    responses((status = OK, body = Page<AuditEntry>)),
)]
async fn list_audit_entries(
    Session { mut context, .. }: Session<ADMIN>,
    Query(filter): Query<AuditFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let start = filter.from_date.map_or(TimeCursor::MIN.at, |date| {
        get_start_of_day(date).naive_utc()
    });
    let first_cursor = filter.to_date.map_or(TimeCursor::MAX, |date| {
        TimeCursor::new(get_start_of_day(date + Days::new(1)), Uuid::nil())
    });
    let cursor = page.decode_time_cursor()?.unwrap_or(first_cursor);
    let entries = sqlx::query_as!(
        AuditEntry,
        "SELECT entry.id, actor_id, actor.name AS `actor_name?`,
                actor.role AS `actor_role?: Role`, actor.status AS `actor_status?: UserStatus`,
                action AS `action: AuditAction`, target_type AS `target_type: RecordType`,
                IF(patient_id IS NULL, target_id, NULL) AS `target_id?: Uuid`,
                target.name AS `target_name?`, is_denied, reason, entry.created_at AS at
         FROM audit_entries entry
         LEFT JOIN users actor ON actor.id = actor_id
         LEFT JOIN users target ON target.id = target_id AND target.status <> 'deleted'
            AND target.id <> actor_id
         WHERE (? IS NULL OR actor_id = ?) AND (? IS NULL OR action = ?)
            AND entry.created_at BETWEEN ? AND ? AND (entry.created_at < ? OR entry.id < ?)
         ORDER BY entry.created_at DESC, entry.id DESC LIMIT ?",
        filter.actor_id,
        filter.actor_id,
        filter.action,
        filter.action,
        start,
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Json(Page::from_rows(entries, &page, |entry| {
        TimeCursor::new(entry.at, entry.id)
    })))
}
