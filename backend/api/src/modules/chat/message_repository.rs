use uuid::Uuid;

use super::models::{Message, ReadReceipt, Thread};
use crate::{
    ApiError, ApiResult,
    database::Context,
    http::{Page, PageQuery},
};

const TABLE: &str = "messages";

pub fn decrypt_text(
    context: &Context,
    message_id: Uuid,
    ciphertext: &[u8],
) -> ApiResult<Option<String>> {
    Ok(context
        .keyring()
        .decrypt_json(TABLE, message_id, ciphertext)?)
}

pub async fn list_messages(
    context: &mut Context,
    thread: &Thread,
    page: &PageQuery,
) -> ApiResult<Page<Message>> {
    let before_sequence = page.decode_cursor()?.unwrap_or(u32::MAX);
    let messages = select_messages(context, thread.id, before_sequence, page.fetch_limit()).await?;
    Ok(Page::from_rows(messages, page, |message| message.sequence))
}

/// The thread's stored message with the same sender and `client_id`.
pub async fn find_duplicate_message(
    context: &mut Context,
    message: &Message,
) -> ApiResult<Option<Message>> {
    let query = sqlx::query!(
        "SELECT thread_id, sequence FROM messages WHERE sender_id = ? AND client_id = ?",
        message.sender_id,
        message.client_id,
    );
    match query.fetch_optional(context.connection()).await? {
        Some(row) if row.thread_id == message.thread_id => {
            let mut messages = select_messages(context, row.thread_id, row.sequence + 1, 1).await?;
            Ok(messages.pop())
        }
        _ => Ok(None),
    }
}

async fn select_messages(
    context: &mut Context,
    thread_id: Uuid,
    before_sequence: u32,
    limit: u32,
) -> ApiResult<Vec<Message>> {
    // STRAIGHT_JOIN keeps messages as the outer table, so its index supplies the order.
    let rows = sqlx::query!(
        "SELECT id, sequence, sender_id, client_id AS `client_id: String`, file_id, ciphertext,
                sent_at, recipient.user_id AS recipient_id, recipient.last_read_sequence
         FROM messages STRAIGHT_JOIN thread_members recipient
             ON recipient.thread_id = messages.thread_id AND recipient.user_id <> sender_id
         WHERE messages.thread_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ?",
        thread_id,
        before_sequence,
        limit,
    )
    .fetch_all(context.connection())
    .await?;
    rows.into_iter()
        .map(|row| {
            let is_read = row.sequence <= row.last_read_sequence;
            Ok(Message {
                id: row.id,
                thread_id,
                sequence: row.sequence,
                sender_id: row.sender_id,
                client_id: row.client_id,
                text: decrypt_text(context, row.id, &row.ciphertext)?,
                file_id: row.file_id,
                sent_at: row.sent_at,
                read_by: Vec::from_iter(is_read.then_some(row.recipient_id)),
            })
        })
        .collect()
}

/// Returns false when the sender has already used the `client_id`.
pub async fn insert_message(context: &mut Context, message: &Message) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO messages
            (id, thread_id, sequence, sender_id, client_id, file_id, ciphertext, sent_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        message.id,
        message.thread_id,
        message.sequence,
        message.sender_id,
        message.client_id,
        message.file_id,
        context
            .keyring()
            .encrypt_json(TABLE, message.id, &message.text)?,
        message.sent_at,
    )
    .execute(context.connection())
    .await;
    match result.map_err(ApiError::from) {
        Err(error) if error.is_unique_violation() => Ok(false),
        result => result.map(|_| true),
    }
}

pub async fn count_messages_after_receipt(
    context: &mut Context,
    receipt: &ReadReceipt,
) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM messages WHERE thread_id = ? AND sequence > ? AND sender_id <> ?",
        receipt.thread_id,
        receipt.sequence,
        receipt.user_id,
    );
    Ok(query.fetch_one(context.connection()).await?)
}

pub async fn delete_sent_messages(context: &mut Context, sender_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM messages WHERE sender_id = ?", sender_id)
        .execute(context.connection())
        .await?;
    Ok(())
}
