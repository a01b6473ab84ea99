use uuid::Uuid;

use super::models::{RatedAppointment, RatingDistribution};
use crate::{ApiError, ApiResult, RecordType, database::Context};

/// An appointment that another account booked is not found.
pub async fn get_own_appointment(
    context: &mut Context,
    user_id: Uuid,
    appointment_id: Uuid,
) -> ApiResult<RatedAppointment> {
    sqlx::query_as!(
        RatedAppointment,
        "SELECT appointments.doctor_id, status = 'completed' AS `is_completed!: bool`,
                stars AS `stars?`
         FROM appointments LEFT JOIN ratings ON appointment_id = id
         WHERE id = ? AND user_id = ?",
        appointment_id,
        user_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Appointment, appointment_id))
}

pub async fn insert_rating(
    context: &mut Context,
    appointment_id: Uuid,
    doctor_id: Uuid,
    stars: u8,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO ratings (appointment_id, doctor_id, stars, created_at) VALUES (?, ?, ?, ?)",
        appointment_id,
        doctor_id,
        stars,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn get_distribution(
    context: &mut Context,
    doctor_id: Uuid,
) -> ApiResult<RatingDistribution> {
    let rows = sqlx::query!(
        "SELECT stars, COUNT(*) AS rating_count FROM ratings WHERE doctor_id = ? GROUP BY stars",
        doctor_id,
    )
    .fetch_all(context.connection())
    .await?;
    let mut counts_by_stars = [0; 5];
    for row in rows {
        counts_by_stars[usize::from(row.stars) - 1] = row.rating_count;
    }
    Ok(RatingDistribution { counts_by_stars })
}
