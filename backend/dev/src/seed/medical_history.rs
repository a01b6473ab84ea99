use anyhow::Result;

use super::Seeder;

pub async fn seed_medical_history(_: &mut Seeder) -> Result<()> {
    Ok(())
}
