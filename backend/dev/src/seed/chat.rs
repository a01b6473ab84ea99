use anyhow::Result;

use super::Seeder;

pub async fn seed_chat(_: &mut Seeder) -> Result<()> {
    Ok(())
}
