use anyhow::Result;

use super::Seeder;

pub async fn seed_orders(_: &mut Seeder) -> Result<()> {
    Ok(())
}
