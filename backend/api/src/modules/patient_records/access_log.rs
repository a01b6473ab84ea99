//! The audit entries that a patient may read: which professional accessed the record, and when.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{self, Read},
    http::{Json, PATIENT, Page, PageQuery, Path, Query, Session, TimeCursor},
    identity::Role,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_record_accesses))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecordAccess {
    id: Uuid,
    actor_id: Uuid,
    actor_role: Role,
    /// Null when the account is deleted.
    actor_name: Option<String>,
    pharmacy_name: Option<String>,
    action: AuditAction,
    record_type: RecordType,
    is_denied: bool,
    at: DateTime<Utc>,
}

/// Newest first.
#[utoipa::path(
    get,
    path = "/patients/{id}/access-log",
    params(PageQuery),
    responses((status = OK, body = Page<RecordAccess>)),
)]
async fn list_record_accesses(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<RecordAccess>>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::AuditEntry).await?;
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query_as!(
        RecordAccess,
        "SELECT entry.id, entry.actor_id, actor.role AS `actor_role: Role`,
                IF(actor.status = 'deleted', NULL, actor.name) AS `actor_name?`,
                pharmacy.pharmacy_name AS `pharmacy_name?`,
                entry.action AS `action: AuditAction`,
                entry.target_type AS `record_type: RecordType`, entry.is_denied,
                entry.created_at AS at
         FROM audit_entries entry
         JOIN users actor ON actor.id = entry.actor_id
         LEFT JOIN pharmacy_profiles pharmacy ON pharmacy.user_id = entry.actor_id
         WHERE entry.patient_id = ? AND actor.role <> 'patient'
           AND (entry.created_at < ? OR (entry.created_at = ? AND entry.id < ?))
         ORDER BY entry.created_at DESC, entry.id DESC LIMIT ?",
        access.patient_id(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Json(Page::from_rows(rows, &page, |row| {
        TimeCursor::new(row.at, row.id)
    })))
}
