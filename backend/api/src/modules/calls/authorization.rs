use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::{ApiError, ApiResult, RecordType, database::Context};

const OPEN_BEFORE_START: TimeDelta = TimeDelta::minutes(10);
/// Lets a visit that starts late or overruns connect and reconnect.
const OPEN_AFTER_END: TimeDelta = TimeDelta::hours(1);

pub struct CallAccess {
    /// The user id of the other participant.
    pub peer_id: Uuid,
    pub closes_at: DateTime<Utc>,
}

/// Admits the two active participants of a confirmed virtual appointment while its call is open.
pub async fn authorize_call_access(
    context: &mut Context,
    user_id: Uuid,
    appointment_id: Uuid,
) -> ApiResult<CallAccess> {
    let appointment = sqlx::query!(
        "SELECT user_id, doctor_id, start_at, end_at,
                (appointments.status = 'confirmed' AND mode = 'virtual') AS `has_call!: bool`
         FROM appointments JOIN users ON users.id IN (user_id, doctor_id)
         WHERE appointments.id = ? AND users.id = ? AND users.status = 'active'",
        appointment_id,
        user_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Appointment, appointment_id))?;

    let opens_at = appointment.start_at - OPEN_BEFORE_START;
    let closes_at = appointment.end_at + OPEN_AFTER_END;
    if !appointment.has_call {
        let detail = format!("appointment {appointment_id} is not confirmed and virtual");
        return Err(ApiError::conflict("call_closed", detail));
    }
    if context.now() < opens_at {
        let detail = format!("the call opens at {opens_at}");
        return Err(ApiError::conflict("call_not_open", detail));
    }
    if context.now() >= closes_at {
        let detail = format!("the call closed at {closes_at}");
        return Err(ApiError::conflict("call_closed", detail));
    }
    let peer_id = if user_id == appointment.doctor_id {
        appointment.user_id
    } else {
        appointment.doctor_id
    };
    Ok(CallAccess { peer_id, closes_at })
}
