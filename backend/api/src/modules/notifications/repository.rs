use uuid::Uuid;

use super::{
    models::{Notification, UnreadNotification},
    texts::get_text,
};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    modules::users::Language,
    ports::NotificationKind,
};

pub async fn insert_notification(
    context: &mut Context,
    user_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
) -> ApiResult<Uuid> {
    let notification_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, kind, target_id, created_at)
         VALUES (?, ?, ?, ?, ?)",
        notification_id,
        user_id,
        kind,
        target_id,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(notification_id)
}

pub async fn list_notifications(
    context: &mut Context,
    user_id: Uuid,
    language: Option<Language>,
    page: &PageQuery,
) -> ApiResult<Page<Notification>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT notifications.id, kind AS `kind: NotificationKind`, target_id, read_at,
                notifications.created_at, language AS `language: Language`
         FROM notifications JOIN users ON users.id = user_id
         WHERE user_id = ?
           AND (notifications.created_at < ?
                OR (notifications.created_at = ? AND notifications.id < ?))
         ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT ?",
        user_id,
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let rows = Page::from_rows(rows, page, |row| TimeCursor::new(row.created_at, row.id));
    rows.try_map(|row| {
        let text = get_text(row.kind, language.unwrap_or(row.language))?;
        Ok(Notification {
            id: row.id,
            kind: row.kind,
            target_id: row.target_id,
            title: &text.title,
            body: &text.body,
            is_read: row.read_at.is_some(),
            created_at: row.created_at,
        })
    })
}

pub async fn count_unread_notifications(context: &mut Context, user_id: Uuid) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM (
             SELECT 1 FROM notifications WHERE user_id = ? AND read_at IS NULL LIMIT 100
         ) AS unread",
        user_id,
    );
    Ok(query.fetch_one(context.connection()).await?)
}

pub async fn find_unread_notification(
    context: &mut Context,
    notification_id: Uuid,
) -> ApiResult<Option<UnreadNotification>> {
    let rows = sqlx::query!(
        "SELECT notifications.user_id, kind AS `kind: NotificationKind`, target_id, email,
                language AS `language: Language`, push_token AS `push_token?`
         FROM notifications JOIN users ON users.id = notifications.user_id
         LEFT JOIN sessions ON sessions.user_id = users.id AND expires_at > ?
         LEFT JOIN push_devices ON session_id = sessions.id
         WHERE notifications.id = ? AND read_at IS NULL AND status <> 'deleted'",
        context.now(),
        notification_id,
    )
    .fetch_all(context.connection())
    .await?;
    let push_tokens = rows.iter().filter_map(|row| row.push_token).collect();
    Ok(rows.into_iter().next().map(|row| UnreadNotification {
        user_id: row.user_id,
        kind: row.kind,
        target_id: row.target_id,
        email: row.email,
        language: row.language,
        push_tokens,
    }))
}

pub async fn set_read_at(
    context: &mut Context,
    user_id: Uuid,
    notification_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = ?
         WHERE user_id = ? AND read_at IS NULL AND (? IS NULL OR id = ?)",
        context.now(),
        user_id,
        notification_id,
        notification_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn list_recipient_ids(context: &mut Context, target_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM notifications WHERE target_id = ?",
        target_id
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn delete_target_notifications(
    context: &mut Context,
    user_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE target_id = ? AND user_id = ?",
        target_id,
        user_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn delete_user_notifications(context: &mut Context, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM notifications WHERE user_id = ?", user_id)
        .execute(context.connection())
        .await?;
    Ok(())
}

/// Stores nothing when the session has ended in the meantime.
pub async fn upsert_push_device(
    context: &mut Context,
    session_id: Uuid,
    push_token: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT IGNORE INTO push_devices (session_id, push_token) VALUES (?, ?)
         ON DUPLICATE KEY UPDATE push_token = ?",
        session_id,
        push_token,
        push_token,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn list_active_admin_ids(context: &mut Context) -> ApiResult<Vec<Uuid>> {
    let query =
        sqlx::query_scalar!("SELECT id FROM users WHERE role = 'admin' AND status = 'active'");
    Ok(query.fetch_all(context.connection()).await?)
}
