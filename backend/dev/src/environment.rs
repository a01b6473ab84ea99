use std::{path::PathBuf, sync::Arc};

use anyhow::{Context, Result};
use axum::Router;
use nabz_api::{
    AppState, Config,
    config::TurnConfig,
    database::{DEFAULT_MAX_CONNECTIONS, MIGRATOR, connect_pool},
    http::SERVER_TIME_HEADER,
    ports::{InProcessEventBus, LocalFileStore, Ports},
    server::build_router,
};
use sqlx::{MySql, MySqlPool, migrate::MigrateDatabase};
use tower_http::cors::CorsLayer;
use url::Url;

use crate::fakes::Fakes;

const SESSION_SECRET: &str = "nabz-development-session-secret-not-for-production";
const ENCRYPTION_KEYS: &str = "1:bmFiei1kZXZlbG9wbWVudC1lbmNyeXB0aW9uLWtleSE=";
const MIN_BCRYPT_COST: u32 = 4;

pub struct DevServerOptions {
    pub pool: MySqlPool,
    pub public_url: Url,
    pub file_directory: PathBuf,
    pub accounts_per_ip: u32,
    pub turn: Option<TurnConfig>,
}

/// The real router and state, with fake ports and the `/dev` routes that control them.
pub struct DevServer {
    pub state: AppState,
    pub fakes: Fakes,
    pub router: Router,
}

impl DevServer {
    pub async fn new(options: DevServerOptions) -> Result<Self> {
        let event_bus = Arc::new(InProcessEventBus::default());
        let fakes = Fakes::new(&options.public_url, event_bus.clone());
        let ports = Ports {
            clock: fakes.clock.clone(),
            event_bus,
            file_store: Arc::new(LocalFileStore::open(options.file_directory).await?),
            mailer: fakes.mailer.clone(),
            notifier: fakes.notifier.clone(),
            payment_gateway: fakes.payment_gateway.clone(),
        };
        let config = Config {
            public_url: options.public_url,
            session_secret: SESSION_SECRET.to_owned(),
            keyring: ENCRYPTION_KEYS.parse()?,
            bcrypt_cost: MIN_BCRYPT_COST,
            accounts_per_ip: options.accounts_per_ip,
            trusted_proxy_count: 0,
            turn: options.turn,
        };
        let state = AppState::new(config, options.pool, ports)?;
        // The browser preview is served from another origin. Phones need no CORS.
        let router = build_router(&state)
            .layer(CorsLayer::very_permissive().expose_headers([SERVER_TIME_HEADER]))
            .merge(fakes.create_router());
        Ok(Self {
            state,
            fakes,
            router,
        })
    }
}

/// Creates the database if it is missing, and migrates it.
pub async fn create_database(database_url: &str) -> Result<MySqlPool> {
    let exists = MySql::database_exists(database_url).await.context(
        "cannot sign in to MySQL. Start it, or set DATABASE_URL to \
         mysql://user:password@host:port/nabz_dev",
    )?;
    if !exists {
        MySql::create_database(database_url)
            .await
            .context("cannot create the database that DATABASE_URL names")?;
    }
    let pool = connect_pool(database_url, DEFAULT_MAX_CONNECTIONS).await?;
    MIGRATOR
        .run(&pool)
        .await
        .context("cannot migrate the database; npm run dev -- --reset drops and recreates it")?;
    Ok(pool)
}
