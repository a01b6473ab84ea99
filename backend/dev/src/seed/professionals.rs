use anyhow::Result;

use super::Seeder;

pub async fn seed_professionals(_: &mut Seeder) -> Result<()> {
    Ok(())
}
