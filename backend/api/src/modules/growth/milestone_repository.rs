use uuid::Uuid;

use super::models::{Milestone, MilestoneDetails};
use crate::{
    ApiError, ApiResult, RecordType, access::PatientAccess, database::Context, encryption::Keyring,
};

const TABLE: &str = "milestones";

struct MilestoneRow {
    id: Uuid,
    patient_id: Uuid,
    ciphertext: Vec<u8>,
}

impl MilestoneRow {
    fn decrypt(self, keyring: &Keyring) -> ApiResult<Milestone> {
        Ok(Milestone {
            id: self.id,
            patient_id: self.patient_id,
            details: keyring.decrypt_json(TABLE, self.id, &self.ciphertext)?,
        })
    }
}

pub async fn list_milestones(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Vec<Milestone>> {
    let rows = sqlx::query_as!(
        MilestoneRow,
        "SELECT id, patient_id, ciphertext FROM milestones WHERE patient_id = ? ORDER BY id",
        access.patient_id(),
    )
    .fetch_all(context.connection())
    .await?;
    rows.into_iter()
        .map(|row| row.decrypt(context.keyring()))
        .collect()
}

pub async fn insert_milestone(
    context: &mut Context,
    access: &PatientAccess,
    milestone_id: Uuid,
    details: &MilestoneDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO milestones (id, patient_id, author_id, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?)",
        milestone_id,
        access.patient_id(),
        access.user_id(),
        context
            .keyring()
            .encrypt_json(TABLE, milestone_id, details)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_milestone(
    context: &mut Context,
    access: &PatientAccess,
    milestone_id: Uuid,
    details: &MilestoneDetails,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE milestones SET ciphertext = ? WHERE id = ? AND patient_id = ?",
        context
            .keyring()
            .encrypt_json(TABLE, milestone_id, details)?,
        milestone_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::Milestone, milestone_id));
    }
    Ok(())
}

pub async fn delete_milestone(
    context: &mut Context,
    access: &PatientAccess,
    milestone_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM milestones WHERE id = ? AND patient_id = ?",
        milestone_id,
        access.patient_id(),
    )
    .execute(context.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found(RecordType::Milestone, milestone_id));
    }
    Ok(())
}
