use anyhow::Result;

use super::Seeder;

pub async fn seed_labs(_: &mut Seeder) -> Result<()> {
    Ok(())
}
