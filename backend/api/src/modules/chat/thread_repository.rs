use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    message_repository::decrypt_text,
    models::{Message, MessagePreview, ReadReceipt, Thread, ThreadPeer},
};
use crate::{
    ApiResult, RecordType,
    access::build_access_denied_error,
    database::{Context, Transaction},
    http::{Page, PageQuery, TimeCursor},
    identity::{Role, UserStatus},
};

const FOLLOW_UP_DURATION: TimeDelta = TimeDelta::days(7);

pub async fn list_threads(
    context: &mut Context,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Thread>> {
    let threads = select_threads(context, user_id, None, page).await?;
    Ok(Page::from_rows(threads, page, |thread| {
        TimeCursor::new(thread.last_message_at, thread.id)
    }))
}

/// Refuses a user who is not a member, whether or not the thread exists.
pub async fn get_member_thread(
    context: &mut Context,
    user_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<Thread> {
    select_threads(context, user_id, Some(thread_id), &PageQuery::default())
        .await?
        .pop()
        .ok_or_else(|| build_access_denied_error(RecordType::Thread))
}

/// The lock serializes a thread's writes, so its sequence numbers commit in order.
pub async fn lock_member_thread(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<Thread> {
    sqlx::query!("SELECT id FROM threads WHERE id = ? FOR UPDATE", thread_id)
        .fetch_optional(transaction.connection())
        .await?;
    get_member_thread(transaction, user_id, thread_id).await
}

/// The thread with `thread_id`, or without one a page of the threads that have a message.
async fn select_threads(
    context: &mut Context,
    user_id: Uuid,
    thread_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<Thread>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT STRAIGHT_JOIN threads.id AS `id!`, threads.last_sequence AS `last_sequence!`,
                own.unread_count, own.last_message_at,
                peer.user_id AS peer_id, peer.unread_count AS peer_unread_count,
                users.role AS `role: Role`, users.status AS `status: UserStatus`, users.name,
                pharmacy_profiles.pharmacy_name AS `pharmacy_name?`,
                messages.id AS `message_id?`, messages.sender_id AS `sender_id?`,
                messages.ciphertext AS `ciphertext?`,
                EXISTS (SELECT 1 FROM appointments FORCE INDEX (appointments_user)
                        WHERE appointments.user_id = threads.patient_user_id
                          AND appointments.doctor_id = threads.professional_id
                          AND appointments.status = 'confirmed')
                OR EXISTS (SELECT 1 FROM orders FORCE INDEX (orders_user)
                           WHERE orders.user_id = threads.patient_user_id
                             AND orders.pharmacy_id = threads.professional_id
                             AND orders.closed_at IS NULL) AS `has_active_record!: bool`,
                (SELECT MAX(completed_at) FROM appointments FORCE INDEX (appointments_user)
                 WHERE appointments.user_id = threads.patient_user_id
                   AND appointments.doctor_id = threads.professional_id
                   AND appointments.status = 'completed') AS `last_completed_at?`
         FROM thread_members own
         JOIN threads ON threads.id = own.thread_id
         JOIN thread_members peer ON peer.thread_id = own.thread_id AND peer.user_id <> own.user_id
         JOIN users ON users.id = peer.user_id
         LEFT JOIN pharmacy_profiles ON pharmacy_profiles.user_id = peer.user_id
         LEFT JOIN messages
             ON messages.thread_id = threads.id AND messages.sequence = threads.last_sequence
         WHERE own.user_id = ?
           AND (? IS NULL OR own.thread_id = ?) AND (? OR threads.last_sequence > 0)
           AND (own.last_message_at < ? OR (own.last_message_at = ? AND own.thread_id < ?))
         ORDER BY own.last_message_at DESC, own.thread_id DESC LIMIT ?",
        user_id,
        thread_id,
        thread_id,
        thread_id.is_some(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;

    let mut threads = Vec::with_capacity(rows.len());
    for row in rows {
        let follow_up_ends_at = row
            .last_completed_at
            .filter(|_| !row.has_active_record)
            .map(|completed_at| completed_at + FOLLOW_UP_DURATION);
        let is_in_follow_up = follow_up_ends_at.is_some_and(|ends_at| context.now() < ends_at);
        let last_message = match (row.message_id, row.sender_id, row.ciphertext) {
            (Some(message_id), Some(sender_id), Some(ciphertext)) => Some(MessagePreview {
                sender_id,
                text: decrypt_text(context, message_id, &ciphertext)?,
            }),
            _ => None,
        };
        threads.push(Thread {
            id: row.id,
            member_ids: vec![user_id, row.peer_id],
            peer: ThreadPeer {
                id: row.peer_id,
                role: row.role,
                name: (row.status != UserStatus::Deleted)
                    .then(|| row.pharmacy_name.unwrap_or(row.name)),
                unread_count: row.peer_unread_count,
            },
            is_open: row.status == UserStatus::Active && (row.has_active_record || is_in_follow_up),
            follow_up_ends_at,
            unread_count: row.unread_count,
            last_sequence: row.last_sequence,
            last_message,
            last_message_at: row.last_message_at,
        });
    }
    Ok(threads)
}

pub async fn record_message(context: &mut Context, message: &Message) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE threads JOIN thread_members ON thread_id = threads.id
         SET last_sequence = ?, last_message_at = ?, unread_count = unread_count + (user_id <> ?)
         WHERE threads.id = ?",
        message.sequence,
        message.sent_at,
        message.sender_id,
        message.thread_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns false when the member had already read that far.
pub async fn record_receipt(
    context: &mut Context,
    receipt: &ReadReceipt,
    unread_count: i64,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE thread_members SET last_read_sequence = ?, unread_count = ?
         WHERE thread_id = ? AND user_id = ? AND last_read_sequence < ?",
        receipt.sequence,
        unread_count,
        receipt.thread_id,
        receipt.user_id,
        receipt.sequence,
    )
    .execute(context.connection())
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn sum_unread_counts(context: &mut Context, user_id: Uuid) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        "SELECT CAST(SUM(unread_count) AS SIGNED) FROM thread_members
         WHERE user_id = ? AND unread_count > 0",
        user_id,
    );
    Ok(query.fetch_one(context.connection()).await?.unwrap_or(0))
}
