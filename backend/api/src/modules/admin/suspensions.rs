use axum::response::NoContent;
use futures_util::FutureExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::admins::ensure_not_last_admin;
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    http::{ADMIN, Json, Path, Session},
    identity::UserStatus,
    modules::{
        open_activity::cancel_open_activity,
        users::{self, lock_undeleted_user},
    },
    sessions::end_user_sessions,
};

#[derive(Deserialize, ToSchema, Validate)]
struct UserStatusChangeRequest {
    #[garde(length(chars, min = 1, max = 500))]
    reason: String,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(suspend_user))
        .routes(routes!(restore_user))
}

/// Ends the user's sessions and sockets, cancels and refunds their future appointments, and
/// rejects their open orders.
#[utoipa::path(post, path = "/users/{id}/suspend", responses((status = NO_CONTENT)))]
async fn suspend_user(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<UserStatusChangeRequest>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            create_suspension(transaction, user.id, id, &request.reason).boxed()
        })
        .await?;
    Ok(NoContent)
}

/// Returns the user to the status that they had before the suspension.
#[utoipa::path(post, path = "/users/{id}/restore", responses((status = NO_CONTENT)))]
async fn restore_user(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<UserStatusChangeRequest>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            delete_suspension(transaction, user.id, id, &request.reason).boxed()
        })
        .await?;
    Ok(NoContent)
}

async fn create_suspension(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    user_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    ensure_not_last_admin(transaction, user_id).await?;
    let status = lock_undeleted_user(transaction, user_id).await?;
    if status == UserStatus::Suspended {
        let detail = format!("user {user_id} is already suspended");
        return Err(ApiError::conflict("already_suspended", detail));
    }
    sqlx::query!(
        "REPLACE INTO suspensions (user_id, previous_status, reason, suspended_at)
         VALUES (?, ?, ?, ?)",
        user_id,
        status,
        reason,
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    users::set_user_status(transaction, user_id, UserStatus::Suspended).await?;
    end_user_sessions(transaction, user_id, None).await?;
    cancel_open_activity(transaction, user_id).await?;
    audit_status_change(transaction, admin_id, AuditAction::Suspend, user_id, reason).await
}

async fn delete_suspension(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    user_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    lock_undeleted_user(transaction, user_id).await?;
    let suspension = sqlx::query!(
        "SELECT previous_status AS `previous_status: UserStatus` FROM suspensions
         WHERE user_id = ?",
        user_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| {
        ApiError::conflict("not_suspended", format!("user {user_id} is not suspended"))
    })?;
    sqlx::query!("DELETE FROM suspensions WHERE user_id = ?", user_id)
        .execute(transaction.connection())
        .await?;
    users::set_user_status(transaction, user_id, suspension.previous_status).await?;
    audit_status_change(transaction, admin_id, AuditAction::Restore, user_id, reason).await
}

async fn audit_status_change(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    action: AuditAction,
    user_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let entry = NewAuditEntry {
        reason: Some(reason.to_owned()),
        ..NewAuditEntry::new(admin_id, action, RecordType::User, user_id)
    };
    write_audit_entry(transaction, entry).await
}
