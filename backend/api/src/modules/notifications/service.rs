use uuid::Uuid;

use super::models::NotificationKind;
use crate::{ApiResult, RecordType, database::Transaction, events::Audience};

pub async fn create_notification(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
) -> ApiResult<()> {
    let notification_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, kind, target_id, created_at)
         VALUES (?, ?, ?, ?, ?)",
        notification_id,
        user_id,
        kind,
        target_id,
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_change(
        Audience::User(user_id),
        RecordType::Notification,
        notification_id,
    );
    Ok(())
}
