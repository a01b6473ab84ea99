use std::{
    io,
    net::{IpAddr, Ipv4Addr},
    path::PathBuf,
};

use anyhow::{Context, Result};
use clap::Parser;
use nabz_api::{
    config::TurnConfig,
    server::{build_openapi, serve_requests, start_background_work},
};
use nabz_dev::{DevServer, DevServerOptions, accounts::read_dev_accounts, create_database, seed};
use sqlx::{MySql, migrate::MigrateDatabase};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

/// Every client of a test run shares one address.
const ACCOUNTS_PER_IP: u32 = 100_000;

/// The Nabz API with fake ports and seed data.
#[derive(Parser)]
struct Options {
    #[arg(long, env, default_value = "mysql://root@127.0.0.1:3306/nabz_dev")]
    database_url: String,
    #[arg(long, env = "NABZ_DEV_PORT", default_value_t = 8080)]
    port: u16,
    /// This computer's LAN address. Setting it opens the server to phones on the network.
    #[arg(long, env = "NABZ_LAN_ADDRESS")]
    lan_address: Option<Ipv4Addr>,
    #[arg(long, env = "NABZ_FILE_DIRECTORY", default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/.data/files"))]
    file_directory: PathBuf,
    #[arg(
        long,
        env = "NABZ_TURN_URLS",
        value_delimiter = ',',
        requires = "turn_secret"
    )]
    turn_urls: Vec<String>,
    #[arg(long, env = "NABZ_TURN_SECRET")]
    turn_secret: Option<String>,
    /// Drop the database first, so that it is seeded again.
    #[arg(long)]
    reset: bool,
    /// Drop the database and exit when standard input closes, as it does when a test run ends.
    #[arg(long)]
    temporary: bool,
    /// Write the OpenAPI document to this path and exit.
    #[arg(long)]
    write_openapi: Option<PathBuf>,
}

#[tokio::main]
async fn main() -> Result<()> {
    let options = Options::parse();
    if let Some(path) = options.write_openapi {
        return Ok(std::fs::write(
            path,
            build_openapi().to_pretty_json()? + "\n",
        )?);
    }
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn".into());
    tracing_subscriber::fmt().with_env_filter(log_filter).init();

    if options.reset {
        MySql::drop_database(&options.database_url)
            .await
            .context("cannot drop the database that DATABASE_URL names")?;
    }
    let pool = create_database(&options.database_url).await?;
    seed::seed_empty_database(
        pool.clone(),
        options.file_directory.clone(),
        ACCOUNTS_PER_IP,
    )
    .await?;

    let (bind_address, public_address) = match options.lan_address {
        Some(lan_address) => (Ipv4Addr::UNSPECIFIED, lan_address),
        None => (Ipv4Addr::LOCALHOST, Ipv4Addr::LOCALHOST),
    };
    let listener = TcpListener::bind((IpAddr::from(bind_address), options.port))
        .await
        .with_context(|| format!("cannot listen on port {} (NABZ_DEV_PORT)", options.port))?;
    let server = DevServer::new(DevServerOptions {
        pool,
        public_url: format!("http://{public_address}:{}", listener.local_addr()?.port()).parse()?,
        file_directory: options.file_directory,
        accounts_per_ip: ACCOUNTS_PER_IP,
        turn: options.turn_secret.map(|secret| TurnConfig {
            urls: options.turn_urls,
            secret,
        }),
    })
    .await?;

    println!("Nabz dev server: {}", server.state.config.public_url);
    for account in read_dev_accounts() {
        let role = format!("{:?} ({:?})", account.role, account.status);
        println!("  {role:<20} {:<22} {}", account.email, account.password);
    }
    start_background_work(&server.state).await?;
    if !options.temporary {
        return serve_requests(server.state, server.router, listener).await;
    }

    tokio::spawn(serve_requests(
        server.state.clone(),
        server.router,
        listener,
    ));
    tokio::task::spawn_blocking(|| io::copy(&mut io::stdin(), &mut io::sink())).await??;
    server.state.shutdown.cancel();
    Ok(MySql::drop_database(&options.database_url).await?)
}
