use uuid::Uuid;

use super::{models::FeedPostRequest, notification_job::SendFeedNotifications, repository};
use crate::{
    ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    events::Audience,
    identity::Role,
    jobs::enqueue_job,
    modules::notifications::delete_all_target_notifications,
};

pub async fn create_post(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    post_id: Uuid,
    post: &FeedPostRequest,
) -> ApiResult<()> {
    repository::insert_post(transaction, post_id, post).await?;
    enqueue_job(transaction, &SendFeedNotifications { post_id }).await?;
    audit_and_publish(transaction, admin_id, AuditAction::Create, post_id).await
}

pub async fn update_post(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    post_id: Uuid,
    post: &FeedPostRequest,
) -> ApiResult<()> {
    repository::update_post(transaction, post_id, post).await?;
    audit_and_publish(transaction, admin_id, AuditAction::Update, post_id).await
}

pub async fn delete_post(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    post_id: Uuid,
) -> ApiResult<()> {
    repository::delete_post(transaction, post_id).await?;
    delete_all_target_notifications(transaction, post_id).await?;
    audit_and_publish(transaction, admin_id, AuditAction::Delete, post_id).await
}

async fn audit_and_publish(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    action: AuditAction,
    post_id: Uuid,
) -> ApiResult<()> {
    for role in [Role::Doctor, Role::Pharmacist, Role::Admin] {
        transaction.publish_change(Audience::Role(role), RecordType::FeedPost, post_id);
    }
    let entry = NewAuditEntry::new(admin_id, action, RecordType::FeedPost, post_id);
    write_audit_entry(transaction, entry).await
}
