use anyhow::Result;

use super::Seeder;

pub async fn seed_growth(_: &mut Seeder) -> Result<()> {
    Ok(())
}
