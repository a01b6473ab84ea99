use anyhow::Result;

use super::Seeder;

pub async fn seed_prescriptions(_: &mut Seeder) -> Result<()> {
    Ok(())
}
