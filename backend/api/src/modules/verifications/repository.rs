use uuid::Uuid;

use super::models::{
    LicenceSubmission, PendingVerification, SubmitVerificationRequest, VerificationStatus,
};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    identity::Role,
    modules::doctors::{City, Specialty},
};

pub async fn find_submission(
    context: &mut Context,
    user_id: Uuid,
) -> ApiResult<Option<LicenceSubmission>> {
    let query = sqlx::query_as!(
        LicenceSubmission,
        "SELECT version, status AS `status: VerificationStatus`, licence_no, licence_file_id,
                specialty AS `specialty: Specialty`, pharmacy_name, address, city AS `city: City`,
                rejection_reason, submitted_at
         FROM verifications WHERE user_id = ?",
        user_id,
    );
    Ok(query.fetch_optional(context.connection()).await?)
}

/// Oldest first.
pub async fn list_pending_verifications(
    context: &mut Context,
    page: &PageQuery,
) -> ApiResult<Page<PendingVerification>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MIN);
    let rows = sqlx::query_as!(
        PendingVerification,
        "SELECT id, name, role AS `role: Role`, licence_no, specialty AS `specialty: Specialty`,
                pharmacy_name, version, submitted_at
         FROM verifications STRAIGHT_JOIN users ON users.id = user_id
         WHERE verifications.status = 'pending' AND users.status = 'pending'
           AND (submitted_at > ? OR (submitted_at = ? AND user_id > ?))
         ORDER BY submitted_at, user_id LIMIT ?",
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let total_count = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM verifications STRAIGHT_JOIN users ON users.id = user_id
         WHERE verifications.status = 'pending' AND users.status = 'pending'",
    )
    .fetch_one(context.connection())
    .await?;
    Ok(Page {
        total_count: Some(total_count),
        ..Page::from_rows(rows, page, |row| TimeCursor::new(row.submitted_at, row.id))
    })
}

pub async fn is_duplicate_licence(
    context: &mut Context,
    user_id: Uuid,
    licence_no: &str,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT user_id FROM verifications
         WHERE licence_no = ? AND user_id <> ? AND status <> 'rejected' LIMIT 1",
        licence_no,
        user_id,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

pub async fn upsert_submission(
    context: &mut Context,
    user_id: Uuid,
    licence_no: &str,
    request: &SubmitVerificationRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO verifications
            (user_id, version, status, licence_no, licence_file_id, specialty, pharmacy_name,
             address, city, submitted_at)
         VALUES (?, 1, 'pending', ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE version = version + 1, status = 'pending',
             rejection_reason = NULL, licence_no = VALUES(licence_no),
             licence_file_id = VALUES(licence_file_id), specialty = VALUES(specialty),
             pharmacy_name = VALUES(pharmacy_name), address = VALUES(address),
             city = VALUES(city), submitted_at = VALUES(submitted_at)",
        user_id,
        licence_no,
        request.licence_file_id,
        request.specialty,
        request.pharmacy_name,
        request.address,
        request.city,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_status(
    context: &mut Context,
    user_id: Uuid,
    status: VerificationStatus,
    rejection_reason: Option<&str>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE verifications SET status = ?, rejection_reason = ? WHERE user_id = ?",
        status,
        rejection_reason,
        user_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
