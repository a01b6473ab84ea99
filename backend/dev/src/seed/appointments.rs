use anyhow::Result;

use super::Seeder;

pub async fn seed_appointments(_: &mut Seeder) -> Result<()> {
    Ok(())
}
