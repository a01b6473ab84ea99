use uuid::Uuid;

use super::{
    membership, message_repository,
    models::{
        LockedThread, MarkReadRequest, Message, OpenThreadRequest, ReadReceipt, SendMessageRequest,
        Thread,
    },
    thread_repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Transaction,
    events::{Audience, Event, ServerFrame},
    modules::{
        files::{self, FileParent},
        notifications::{NotificationKind, create_notification, delete_target_notifications},
    },
};

pub async fn open_thread(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    request: &OpenThreadRequest,
) -> ApiResult<Thread> {
    let members = membership::get_member_pair(transaction, user_id, request).await?;
    let thread_id = membership::get_or_insert_thread(transaction, members).await?;
    let thread = thread_repository::get_member_thread(transaction, user_id, thread_id).await?;
    if !thread.is_open && thread.last_sequence == 0 {
        return Err(build_closed_error());
    }
    Ok(thread)
}

/// A repeated `client_id` returns the stored message, even after the thread has closed.
pub async fn send_message(
    transaction: &mut Transaction<'_>,
    sender_id: Uuid,
    request: &SendMessageRequest,
) -> ApiResult<Message> {
    if request.text.is_none() && request.file_id.is_none() {
        let detail = "a message needs text or fileId";
        return Err(ApiError::invalid_field("text", "required", detail));
    }
    let thread =
        thread_repository::lock_member_thread(transaction, sender_id, request.thread_id).await?;
    let message = Message {
        id: Uuid::now_v7(),
        thread_id: thread.id,
        sequence: thread.last_sequence + 1,
        sender_id,
        client_id: request.client_id.clone(),
        text: request.text.clone(),
        file_id: request.file_id,
        sent_at: transaction.now(),
        read_by: Vec::new(),
    };
    if !thread.is_open {
        return message_repository::find_duplicate_message(transaction, &message)
            .await?
            .ok_or_else(build_closed_error);
    }
    if !message_repository::insert_message(transaction, &message).await? {
        let detail = "clientId names a message in another thread";
        return message_repository::find_duplicate_message(transaction, &message)
            .await?
            .ok_or_else(|| ApiError::invalid_field("clientId", "invalid", detail));
    }
    if let Some(file_id) = request.file_id {
        attach_image(transaction, file_id, sender_id, thread.id).await?;
    }
    thread_repository::record_message(transaction, &message).await?;
    publish_to_members(transaction, &thread, &message);
    // One notification stands for all of a thread's unread messages.
    if thread.peer_unread_count == 0 {
        let kind = NotificationKind::MessageReceived;
        create_notification(transaction, thread.peer_id, kind, thread.id).await?;
    }
    Ok(message)
}

pub async fn mark_messages_read(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    request: &MarkReadRequest,
) -> ApiResult<()> {
    let thread =
        thread_repository::lock_member_thread(transaction, user_id, request.thread_id).await?;
    let receipt = ReadReceipt {
        thread_id: thread.id,
        user_id,
        sequence: request.sequence.min(thread.last_sequence),
    };
    let unread_count =
        message_repository::count_messages_after_receipt(transaction, &receipt).await?;
    if !thread_repository::record_receipt(transaction, &receipt, unread_count).await? {
        return Ok(());
    }
    publish_to_members(transaction, &thread, &receipt);
    if unread_count == 0 {
        delete_target_notifications(transaction, user_id, thread.id).await?;
    }
    Ok(())
}

/// Deletes the messages that the user sent. The caller deletes the user's uploads.
pub async fn delete_sent_messages(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    message_repository::delete_sent_messages(transaction, user_id).await?;
    for peer in membership::list_peer_memberships(transaction, user_id).await? {
        membership::clear_unread_count(transaction, &peer).await?;
        delete_target_notifications(transaction, peer.user_id, peer.thread_id).await?;
        transaction.publish_change(
            Audience::User(peer.user_id),
            RecordType::Thread,
            peer.thread_id,
        );
    }
    Ok(())
}

async fn attach_image(
    transaction: &mut Transaction<'_>,
    file_id: Uuid,
    sender_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<()> {
    let parent = FileParent::Thread { thread_id };
    let file = files::attach_file(transaction, file_id, sender_id, parent).await?;
    if !file.mime.starts_with("image/") {
        let detail = format!("file type {} is not an image", file.mime);
        return Err(ApiError::invalid_field("fileId", "invalid", detail));
    }
    Ok(())
}

fn publish_to_members(
    transaction: &mut Transaction<'_>,
    thread: &LockedThread,
    frame: &impl ServerFrame,
) {
    for member_id in [thread.user_id, thread.peer_id] {
        transaction.publish_event(Event::from_frame(Audience::User(member_id), frame));
    }
}

fn build_closed_error() -> ApiError {
    ApiError::forbidden(
        "thread_closed",
        "the members share no active appointment, follow-up period or open order",
    )
}
