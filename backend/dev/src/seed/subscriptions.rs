use anyhow::Result;

use super::Seeder;

pub async fn seed_subscriptions(_: &mut Seeder) -> Result<()> {
    Ok(())
}
