use uuid::Uuid;

use crate::{ApiResult, RecordType, database::Transaction, events::Audience};

/// Publishes a change to the patient's account and treating doctors.
pub async fn publish_patient_change(
    transaction: &mut Transaction<'_>,
    patient_id: Uuid,
    record_type: RecordType,
    record_id: Uuid,
) -> ApiResult<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT owner_user_id AS `user_id?: Uuid` FROM patients WHERE id = ?
         UNION SELECT created_by_doctor_id FROM patients WHERE id = ?
         UNION SELECT doctor_id FROM appointments WHERE patient_id = ? AND status = 'confirmed'",
        patient_id,
        patient_id,
        patient_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    for user_id in user_ids.into_iter().flatten() {
        transaction.publish_change(Audience::User(user_id), record_type, record_id);
    }
    Ok(())
}
