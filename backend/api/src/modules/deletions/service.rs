use chrono::TimeDelta;
use uuid::Uuid;

use super::{erasure::erase_account, mail::compose_confirmation_mail, repository};
use crate::{
    ApiError, ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    events::Audience,
    http::PageQuery,
    identity::Role,
    jobs::enqueue_mail,
    modules::{
        admin,
        notifications::{
            NotificationKind::DeletionRequested, delete_all_target_notifications, notify_admins,
        },
        open_activity::cancel_open_activity,
        users,
    },
};

const COMPLETION_PERIOD: TimeDelta = TimeDelta::days(30);

pub async fn create_request(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    request_id: Uuid,
) -> ApiResult<()> {
    admin::ensure_not_last_admin(transaction, user_id).await?;
    let due_at = transaction.now() + COMPLETION_PERIOD;
    match repository::insert_request(transaction, request_id, user_id, due_at).await {
        Err(error) if error.is_unique_violation() => {
            let detail = format!("user {user_id} already has an open deletion request");
            return Err(ApiError::conflict("deletion_already_requested", detail));
        }
        result => result?,
    }
    notify_admins(transaction, DeletionRequested, request_id).await?;
    audit_and_publish(transaction, user_id, AuditAction::Create, request_id).await
}

pub async fn withdraw_request(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    request_id: Uuid,
) -> ApiResult<()> {
    if repository::lock_open_request(transaction, request_id).await? != user_id {
        return Err(ApiError::not_found(RecordType::DeletionRequest, request_id));
    }
    repository::delete_request(transaction, request_id).await?;
    delete_all_target_notifications(transaction, request_id).await?;
    audit_and_publish(transaction, user_id, AuditAction::Delete, request_id).await
}

pub async fn settle_request(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    request_id: Uuid,
) -> ApiResult<()> {
    let user_id = repository::lock_open_request(transaction, request_id).await?;
    cancel_open_activity(transaction, user_id).await?;
    audit_and_publish(transaction, admin_id, AuditAction::Update, request_id).await
}

pub async fn complete_request(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    request_id: Uuid,
) -> ApiResult<()> {
    let user_id = repository::lock_open_request(transaction, request_id).await?;
    admin::ensure_not_last_admin(transaction, user_id).await?;
    ensure_request_is_settled(transaction, request_id).await?;

    let user = users::get_user(transaction, user_id).await?;
    enqueue_mail(transaction, compose_confirmation_mail(&user)).await?;
    erase_account(transaction, user_id, user.role).await?;

    repository::mark_request_done(transaction, request_id).await?;
    transaction.publish_change(
        Audience::Role(Role::Admin),
        RecordType::DeletionRequest,
        request_id,
    );
    let entry = NewAuditEntry::new(admin_id, AuditAction::Delete, RecordType::User, user_id);
    write_audit_entry(transaction, entry).await
}

async fn ensure_request_is_settled(
    transaction: &mut Transaction<'_>,
    request_id: Uuid,
) -> ApiResult<()> {
    let page = repository::list_open_requests(transaction, Some(request_id), &PageQuery::default())
        .await?;
    let is_unsettled = page.items.iter().any(|request| {
        request.open_appointment_count + request.open_order_count + request.open_payment_count > 0
    });
    if is_unsettled {
        let detail = "the account has an open appointment, order, charge or refund";
        return Err(ApiError::conflict("account_not_settled", detail));
    }
    Ok(())
}

async fn audit_and_publish(
    transaction: &mut Transaction<'_>,
    actor_id: Uuid,
    action: AuditAction,
    request_id: Uuid,
) -> ApiResult<()> {
    for audience in [Audience::User(actor_id), Audience::Role(Role::Admin)] {
        transaction.publish_change(audience, RecordType::DeletionRequest, request_id);
    }
    let entry = NewAuditEntry::new(actor_id, action, RecordType::DeletionRequest, request_id);
    write_audit_entry(transaction, entry).await
}
