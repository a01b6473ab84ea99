use anyhow::Result;

use super::Seeder;

pub async fn seed_ratings(_: &mut Seeder) -> Result<()> {
    Ok(())
}
