use uuid::Uuid;

use super::versions::{TABLE, decrypt_content};
use crate::{ApiResult, database::Transaction};

/// An issued prescription keeps the prescriber's name and licence number, but no contact detail.
pub async fn erase_prescriber_address(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
) -> ApiResult<()> {
    let versions = sqlx::query!(
        "SELECT versions.id, versions.ciphertext FROM prescriptions
         JOIN prescription_versions versions ON versions.prescription_id = prescriptions.id
         WHERE prescriptions.doctor_id = ?",
        doctor_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    for version in versions {
        let keyring = transaction.keyring();
        let mut content = decrypt_content(keyring, version.id, &version.ciphertext)?;
        if content.prescriber.clinic_address.take().is_none() {
            continue;
        }
        let ciphertext = keyring.encrypt_json(TABLE, version.id, &content)?;
        sqlx::query!(
            "UPDATE prescription_versions SET ciphertext = ? WHERE id = ?",
            ciphertext,
            version.id,
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(())
}
