//! Sample data, dated relative to today. It is created through the HTTP API, so it obeys every
//! rule that real data does.

mod admin;
mod appointments;
mod chat;
mod growth;
mod labs;
mod medical_history;
mod medications;
mod orders;
mod patients;
mod prescriptions;
mod professionals;
mod ratings;
mod seeder;
mod subscriptions;

use std::path::PathBuf;

use anyhow::{Result, ensure};
use chrono::{TimeDelta, Utc};
use nabz_api::server::serve_requests;
use sqlx::{Executor, MySqlPool};
use tokio::net::TcpListener;

use crate::{DevServer, DevServerOptions, accounts::read_dev_accounts};
use seeder::Seeder;

pub async fn seed_empty_database(
    pool: MySqlPool,
    file_directory: PathBuf,
    accounts_per_ip: u32,
) -> Result<()> {
    ensure!(
        !has_row(&pool, "SHOW TABLES LIKE 'unfinished_seed'").await?,
        "the previous seed was interrupted: run npm run dev -- --reset"
    );
    if has_row(&pool, "SELECT 1 FROM users LIMIT 1").await? {
        return Ok(());
    }
    println!("Seeding the database");
    pool.execute("CREATE TABLE unfinished_seed (id INT)")
        .await?;

    // A private server, because the seed moves the clock.
    let listener = TcpListener::bind("127.0.0.1:0").await?;
    let public_url = format!("http://{}", listener.local_addr()?).parse()?;
    let DevServer {
        state,
        fakes,
        router,
    } = DevServer::new(DevServerOptions {
        pool,
        public_url,
        file_directory,
        accounts_per_ip,
        turn: None,
    })
    .await?;
    let server = tokio::spawn(serve_requests(state.clone(), router, listener));

    let mut seeder = Seeder::new(state.clone(), fakes);
    seeder.set_clock_days_ago(120);
    for details in read_dev_accounts() {
        seeder.add_account(details).await?;
    }
    seed_features(&mut seeder).await?;

    // The seed's own sessions and its pending mail are not sample data.
    sqlx::raw_sql("DELETE FROM sessions; DELETE FROM outbox_jobs WHERE kind LIKE 'send%'")
        .execute(&state.pool)
        .await?;
    sqlx::query("UPDATE notifications SET read_at = created_at WHERE created_at < ?")
        .bind(Utc::now() - TimeDelta::days(1))
        .execute(&state.pool)
        .await?;
    state.pool.execute("DROP TABLE unfinished_seed").await?;
    state.shutdown.cancel();
    server.await?
}

async fn has_row(pool: &MySqlPool, sql: &'static str) -> Result<bool> {
    Ok(pool.fetch_optional(sql).await?.is_some())
}

async fn seed_features(seeder: &mut Seeder) -> Result<()> {
    professionals::seed_professionals(seeder).await?;
    patients::seed_patients(seeder).await?;
    medical_history::seed_medical_history(seeder).await?;
    growth::seed_growth(seeder).await?;
    appointments::seed_appointments(seeder).await?;
    subscriptions::seed_subscriptions(seeder).await?;
    ratings::seed_ratings(seeder).await?;
    labs::seed_labs(seeder).await?;
    prescriptions::seed_prescriptions(seeder).await?;
    medications::seed_medications(seeder).await;
    medications::seed_doses(seeder).await?;
    orders::seed_orders(seeder).await?;
    chat::seed_chat(seeder).await?;
    admin::seed_admin(seeder).await
}
