use uuid::Uuid;

use super::repository;
use crate::{
    ApiError, ApiResult, RecordType, database::Transaction, events::Audience, modules::doctors,
};

pub async fn create_rating(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    appointment_id: Uuid,
    stars: u8,
) -> ApiResult<()> {
    let appointment = repository::get_own_appointment(transaction, user_id, appointment_id).await?;
    if !appointment.is_completed {
        let detail = format!("appointment {appointment_id} is not completed");
        return Err(ApiError::conflict("rating_not_open", detail));
    }
    let doctor_id = appointment.doctor_id;
    doctors::add_rating(transaction, doctor_id, stars).await?;
    transaction.publish_change(
        Audience::User(user_id),
        RecordType::Appointment,
        appointment_id,
    );
    transaction.publish_change(Audience::User(doctor_id), RecordType::Doctor, doctor_id);
    match repository::insert_rating(transaction, appointment_id, doctor_id, stars).await {
        Err(error) if error.is_unique_violation() => {
            let detail = format!("appointment {appointment_id} already has a rating");
            Err(ApiError::conflict("already_rated", detail))
        }
        result => result,
    }
}
