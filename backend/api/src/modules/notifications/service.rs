use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    jobs::{SendFallbackMail, SendPush},
    repository,
};
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    database::{Context, Transaction},
    events::Audience,
    jobs::{enqueue_delayed_job, enqueue_job},
    ports::{NotificationKind, call_with_timeout},
};

const FALLBACK_MAIL_DELAY: TimeDelta = TimeDelta::minutes(5);
/// These are also emailed when they stay unread.
const TIME_CRITICAL_KINDS: &[NotificationKind] = &[
    NotificationKind::VerificationApproved,
    NotificationKind::VerificationRejected,
    NotificationKind::AppointmentCancelled,
    NotificationKind::AppointmentRescheduled,
    NotificationKind::HomeVisitAccepted,
    NotificationKind::PrescriptionChanged,
    NotificationKind::PrescriptionDeleted,
    NotificationKind::OrderReady,
];

pub async fn create_notification(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
) -> ApiResult<()> {
    let notification_id =
        repository::insert_notification(transaction, user_id, kind, target_id).await?;
    enqueue_job(transaction, &SendPush { notification_id }).await?;
    if TIME_CRITICAL_KINDS.contains(&kind) {
        let job = SendFallbackMail { notification_id };
        enqueue_delayed_job(transaction, &job, FALLBACK_MAIL_DELAY).await?;
    }
    publish_list_change(transaction, user_id);
    Ok(())
}

pub async fn notify_admins(
    transaction: &mut Transaction<'_>,
    kind: NotificationKind,
    target_id: Uuid,
) -> ApiResult<()> {
    for admin_id in repository::list_active_admin_ids(transaction).await? {
        create_notification(transaction, admin_id, kind, target_id).await?;
    }
    Ok(())
}

/// Without a `notification_id`, marks all of the user's notifications.
pub async fn mark_notifications_read(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    notification_id: Option<Uuid>,
) -> ApiResult<()> {
    repository::set_read_at(transaction, user_id, notification_id).await?;
    publish_list_change(transaction, user_id);
    Ok(())
}

pub async fn delete_target_notifications(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    repository::delete_target_notifications(transaction, user_id, target_id).await?;
    publish_list_change(transaction, user_id);
    Ok(())
}

/// For a deleted record, which its notifications can no longer open.
pub async fn delete_all_target_notifications(
    transaction: &mut Transaction<'_>,
    target_id: Uuid,
) -> ApiResult<()> {
    for user_id in repository::list_recipient_ids(transaction, target_id).await? {
        delete_target_notifications(transaction, user_id, target_id).await?;
    }
    Ok(())
}

pub async fn register_device(state: &AppState, session_id: Uuid) -> ApiResult<()> {
    let push_token = call_with_timeout(state.ports.notifier.register_device(session_id))
        .await
        .map_err(|error| ApiError::unavailable("unavailable", &error))?;
    repository::upsert_push_device(&mut Context::acquire(state).await?, session_id, push_token)
        .await
}

fn publish_list_change(transaction: &mut Transaction<'_>, user_id: Uuid) {
    transaction.publish_change(Audience::User(user_id), RecordType::Notification, user_id);
}
