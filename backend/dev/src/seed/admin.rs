use anyhow::Result;

use super::Seeder;

pub async fn seed_admin(_: &mut Seeder) -> Result<()> {
    Ok(())
}
