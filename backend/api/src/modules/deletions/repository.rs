use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{DeletionRequest, DeletionStatus, QueuedDeletionRequest};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
    http::{Page, PageQuery, TimeCursor},
    identity::Role,
};

pub async fn find_request_of_user(
    context: &mut Context,
    user_id: Uuid,
) -> ApiResult<Option<DeletionRequest>> {
    Ok(sqlx::query_as!(
        DeletionRequest,
        "SELECT id, user_id, status AS `status: DeletionStatus`, requested_at, due_at
         FROM deletion_requests WHERE user_id = ?",
        user_id,
    )
    .fetch_optional(context.connection())
    .await?)
}

/// Returns the requester's id. It locks their user row too, which a booking or an order needs.
pub async fn lock_open_request(
    transaction: &mut Transaction<'_>,
    request_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT users.id FROM deletion_requests request JOIN users ON users.id = request.user_id
         WHERE request.id = ? AND request.status = 'open' FOR UPDATE",
        request_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::DeletionRequest, request_id))
}

/// Earliest due date first. `request_id` narrows the list to one request.
pub async fn list_open_requests(
    context: &mut Context,
    request_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Page<QueuedDeletionRequest>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MIN);
    // Each count has two subqueries, because an OR of both columns uses no index.
    let requests = sqlx::query_as!(
        QueuedDeletionRequest,
        "SELECT request.id, request.user_id, name AS `name!`, email AS `email!`,
            role AS `role!: Role`, requested_at, due_at,
            (SELECT COUNT(*) FROM appointments WHERE appointments.user_id = users.id
                AND (status IN ('requested', 'confirmed') OR report_status = 'open'))
            + (SELECT COUNT(*) FROM appointments WHERE appointments.doctor_id = users.id
                AND (status IN ('requested', 'confirmed') OR report_status = 'open'))
                AS `open_appointment_count!`,
            (SELECT COUNT(*) FROM orders WHERE orders.user_id = users.id AND closed_at IS NULL)
            + (SELECT COUNT(*) FROM orders WHERE pharmacy_id = users.id AND closed_at IS NULL)
                AS `open_order_count!`,
            (SELECT COUNT(*) FROM payments WHERE payments.user_id = users.id
                AND (status = 'refund_pending' OR (status = 'pending' AND expires_at > ?)))
            + (SELECT COUNT(*) FROM payments JOIN appointments ON appointments.id = ref_id
                WHERE appointments.doctor_id = users.id AND payments.status = 'refund_pending')
                AS `open_payment_count!`
         FROM deletion_requests request JOIN users ON users.id = request.user_id
         WHERE request.status = 'open' AND (? IS NULL OR request.id = ?)
            AND due_at >= ? AND (due_at > ? OR request.id > ?)
         ORDER BY due_at, request.id LIMIT ?",
        context.now(),
        request_id,
        request_id,
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Page::from_rows(requests, page, |request| {
        TimeCursor::new(request.due_at, request.id)
    }))
}

pub async fn insert_request(
    context: &mut Context,
    request_id: Uuid,
    user_id: Uuid,
    due_at: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO deletion_requests (id, user_id, status, requested_at, due_at)
         VALUES (?, ?, 'open', ?, ?)",
        request_id,
        user_id,
        context.now(),
        due_at,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn mark_request_done(context: &mut Context, request_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE deletion_requests SET status = 'done', completed_at = ? WHERE id = ?",
        context.now(),
        request_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn delete_request(context: &mut Context, request_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM deletion_requests WHERE id = ?", request_id)
        .execute(context.connection())
        .await?;
    Ok(())
}
