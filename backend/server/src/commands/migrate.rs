use anyhow::{Context, Result, ensure};
use nabz_api::database::MIGRATOR;
use sqlx::MySqlPool;

use crate::settings::DatabaseSettings;

const OUTDATED_SCHEMA_MESSAGE: &str =
    "the schema in DATABASE_URL is not current: run nabz-server migrate";

pub async fn run_command(settings: DatabaseSettings) -> Result<()> {
    MIGRATOR.run(&settings.connect_pool().await?).await?;
    println!("The schema is current.");
    Ok(())
}

pub async fn ensure_schema_is_current(pool: &MySqlPool) -> Result<()> {
    let applied_versions: Vec<i64> =
        sqlx::query_scalar("SELECT version FROM _sqlx_migrations WHERE success")
            .fetch_all(pool)
            .await
            .context(OUTDATED_SCHEMA_MESSAGE)?;
    ensure!(
        MIGRATOR
            .iter()
            .all(|migration| applied_versions.contains(&migration.version)),
        OUTDATED_SCHEMA_MESSAGE
    );
    Ok(())
}
