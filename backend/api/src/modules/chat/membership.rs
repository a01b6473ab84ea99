//! Who belongs to a thread.

use uuid::Uuid;

use super::models::{MemberPair, OpenThreadRequest};
use crate::{
    ApiError, ApiResult, RecordType, access::build_access_denied_error, database::Context,
};

pub struct Membership {
    pub thread_id: Uuid,
    pub user_id: Uuid,
}

/// The two parties of the appointment or order. `user_id` must be one of them.
pub async fn get_member_pair(
    context: &mut Context,
    user_id: Uuid,
    request: &OpenThreadRequest,
) -> ApiResult<MemberPair> {
    let members = match (request.appointment_id, request.order_id) {
        (Some(appointment_id), None) => {
            sqlx::query_as!(
                MemberPair,
                "SELECT user_id AS patient_user_id, doctor_id AS professional_id
                 FROM appointments WHERE id = ?",
                appointment_id,
            )
            .fetch_optional(context.connection())
            .await?
        }
        (None, Some(order_id)) => {
            sqlx::query_as!(
                MemberPair,
                "SELECT user_id AS patient_user_id, pharmacy_id AS professional_id
                 FROM orders WHERE id = ?",
                order_id,
            )
            .fetch_optional(context.connection())
            .await?
        }
        _ => {
            let detail = "exactly one of appointmentId and orderId is required";
            return Err(ApiError::invalid_field("appointmentId", "invalid", detail));
        }
    };
    members
        .filter(|pair| user_id == pair.patient_user_id || user_id == pair.professional_id)
        .ok_or_else(|| build_access_denied_error(RecordType::Thread))
}

pub async fn get_or_insert_thread(context: &mut Context, members: MemberPair) -> ApiResult<Uuid> {
    let thread_id = Uuid::now_v7();
    // A concurrent request for the same pair waits on the unique key until this one commits.
    let insertion = sqlx::query!(
        "INSERT IGNORE INTO threads (id, patient_user_id, professional_id) VALUES (?, ?, ?)",
        thread_id,
        members.patient_user_id,
        members.professional_id,
    )
    .execute(context.connection())
    .await?;
    if insertion.rows_affected() == 0 {
        let query = sqlx::query_scalar!(
            "SELECT id FROM threads WHERE patient_user_id = ? AND professional_id = ?",
            members.patient_user_id,
            members.professional_id,
        );
        return Ok(query.fetch_one(context.connection()).await?);
    }

    for user_id in [members.patient_user_id, members.professional_id] {
        sqlx::query!(
            "INSERT INTO thread_members (thread_id, user_id, last_message_at) VALUES (?, ?, ?)",
            thread_id,
            user_id,
            context.now(),
        )
        .execute(context.connection())
        .await?;
    }
    Ok(thread_id)
}

/// The other member of each of the user's threads.
pub async fn list_peer_memberships(
    context: &mut Context,
    user_id: Uuid,
) -> ApiResult<Vec<Membership>> {
    let query = sqlx::query_as!(
        Membership,
        "SELECT peer.thread_id, peer.user_id FROM thread_members own
         JOIN thread_members peer ON peer.thread_id = own.thread_id AND peer.user_id <> own.user_id
         WHERE own.user_id = ?",
        user_id,
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn clear_unread_count(context: &mut Context, membership: &Membership) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE thread_members SET unread_count = 0 WHERE thread_id = ? AND user_id = ?",
        membership.thread_id,
        membership.user_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
