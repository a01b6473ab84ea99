use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::{
    message_repository::decrypt_text,
    models::{LockedThread, Message, MessagePreview, ReadReceipt, Thread, ThreadPeer},
};
use crate::{
    ApiResult, RecordType,
    access::build_access_denied_error,
    database::{Context, Transaction},
    http::{Page, PageQuery, TimeCursor},
    identity::{Role, UserStatus},
};

const FOLLOW_UP_DURATION: TimeDelta = TimeDelta::days(7);

/// Adds the column `active_until` to a query on `threads`. It is in the far future while the members
/// share an open order or a confirmed appointment, and otherwise their last completion.
macro_rules! select_with_active_until {
    ($select:literal, $clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query!(
            $select + ",
                IF(EXISTS (SELECT 1 FROM orders FORCE INDEX (orders_user)
                           WHERE orders.user_id = patient_user_id AND pharmacy_id = professional_id
                             AND closed_at IS NULL),
                   TIMESTAMP '9999-01-01 00:00:00',
                   (SELECT MAX(IF(appointments.status = 'confirmed',
                                  TIMESTAMP '9999-01-01 00:00:00', completed_at))
                    FROM patients STRAIGHT_JOIN appointments FORCE INDEX (appointments_patient)
                        ON patient_id = patients.id AND doctor_id = professional_id
                    WHERE owner_user_id = patient_user_id)
                ) AS `active_until?: DateTime<Utc>` " + $clauses,
            $($argument),+
        )
    };
}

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
) -> ApiResult<LockedThread> {
    // The peer's account is read in a subquery, which `FOR UPDATE` does not lock.
    let row = select_with_active_until!(
        "SELECT STRAIGHT_JOIN last_sequence AS `last_sequence!`, peer.user_id AS `peer_id!`,
                peer.unread_count,
                (SELECT status FROM users WHERE id = peer.user_id) AS `status!: UserStatus`",
        "FROM threads JOIN thread_members peer FORCE INDEX (PRIMARY)
             ON peer.thread_id = threads.id
            AND peer.user_id = IF(patient_user_id = ?, professional_id, patient_user_id)
         WHERE threads.id = ? AND ? IN (patient_user_id, professional_id) FOR UPDATE",
        user_id,
        thread_id,
        user_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| build_access_denied_error(RecordType::Thread))?;
    Ok(LockedThread {
        id: thread_id,
        user_id,
        peer_id: row.peer_id,
        peer_unread_count: row.unread_count,
        is_open: is_open(row.status, row.active_until, transaction.now()),
        last_sequence: row.last_sequence,
    })
}

fn is_open(
    peer_status: UserStatus,
    active_until: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> bool {
    peer_status == UserStatus::Active
        && active_until.is_some_and(|instant| now < instant + FOLLOW_UP_DURATION)
}

/// The thread with `thread_id`, or without one a page of the threads that have a message.
async fn select_threads(
    context: &mut Context,
    user_id: Uuid,
    thread_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<Thread>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = select_with_active_until!(
        "SELECT STRAIGHT_JOIN threads.id AS `id!`, threads.last_sequence AS `last_sequence!`,
                own.unread_count, own.last_message_at, peer.user_id AS peer_id,
                users.role AS `role: Role`, users.status AS `status: UserStatus`, users.name,
                pharmacy_profiles.pharmacy_name AS `pharmacy_name?`,
                messages.id AS `message_id?`, messages.sender_id AS `sender_id?`,
                messages.ciphertext AS `ciphertext?`",
        "FROM thread_members own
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
            .active_until
            .filter(|instant| *instant <= context.now())
            .map(|instant| instant + FOLLOW_UP_DURATION);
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
            },
            is_open: is_open(row.status, row.active_until, context.now()),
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
