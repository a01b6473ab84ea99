use std::{net::SocketAddr, sync::Arc};

use anyhow::{Context, Result};
use axum::middleware::from_fn;
use clap::Args;
use nabz_api::{
    AppState, Config,
    config::TurnConfig,
    modules::metrics::flush_request_metrics,
    ports::{EventBus, InProcessEventBus, Ports, SocketNotifier, SystemClock},
    server::{build_router, serve_requests, start_background_work},
};
use tokio::{
    net::{TcpListener, TcpSocket},
    signal::unix::{SignalKind, signal},
};
use url::Url;

use super::migrate::ensure_schema_is_current;
use crate::{
    adapters::{
        jazzcash::{JazzCashGateway, JazzCashSettings},
        redis::RedisEventBus,
        smtp::{SmtpMailer, SmtpSettings},
    },
    settings::{
        DatabaseSettings, EncryptionSettings, FileStoreSettings, ensure_https_url,
        ensure_strong_secret,
    },
    telemetry,
};

const BCRYPT_COST: u32 = 12;
/// After a restart every app reconnects at once, and a full queue drops connections.
const LISTEN_BACKLOG: u32 = 4096;

#[derive(Args)]
pub struct Settings {
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    /// Where Prometheus scrapes. Keep it off the public network.
    #[arg(long, env, default_value = "127.0.0.1:9464")]
    metrics_address: SocketAddr,
    /// Needed as soon as there is more than one instance.
    #[arg(long, env, hide_env_values = true)]
    redis_url: Option<String>,
    #[command(flatten)]
    api: ApiSettings,
    #[command(flatten)]
    database: DatabaseSettings,
    #[command(flatten)]
    file_store: FileStoreSettings,
    #[command(flatten)]
    smtp: SmtpSettings,
    #[command(flatten)]
    jazzcash: JazzCashSettings,
}

#[derive(Args)]
struct ApiSettings {
    /// The https address at which phones and JazzCash reach the API.
    #[arg(long, env)]
    public_url: Url,
    /// Signs session tokens. At least 32 random characters.
    #[arg(long, env, hide_env_values = true)]
    session_secret: String,
    #[command(flatten)]
    encryption: EncryptionSettings,
    /// The number of reverse proxies that append to X-Forwarded-For. It has no default: too few
    /// puts every user under one rate limit, and too many lets a client choose its address.
    #[arg(long, env)]
    trusted_proxy_count: usize,
    /// An IP address may use this many times an account's rate limit.
    #[arg(long, env, default_value_t = 50)]
    accounts_per_ip: u32,
    /// Comma-separated turn: or turns: URLs of your coturn server.
    #[arg(long, env, required = true, value_delimiter = ',')]
    turn_urls: Vec<String>,
    /// coturn's static-auth-secret. At least 32 random characters.
    #[arg(long, env, hide_env_values = true)]
    turn_secret: String,
}

impl ApiSettings {
    fn into_config(self) -> Result<Config> {
        ensure_https_url("PUBLIC_URL", &self.public_url)?;
        ensure_strong_secret("SESSION_SECRET", &self.session_secret)?;
        ensure_strong_secret("TURN_SECRET", &self.turn_secret)?;
        Ok(Config {
            public_url: self.public_url,
            session_secret: self.session_secret,
            keyring: self.encryption.parse_keyring()?,
            bcrypt_cost: BCRYPT_COST,
            accounts_per_ip: self.accounts_per_ip,
            trusted_proxy_count: self.trusted_proxy_count,
            turn: Some(TurnConfig {
                urls: self.turn_urls,
                secret: self.turn_secret,
            }),
        })
    }
}

pub async fn run_command(settings: Settings) -> Result<()> {
    telemetry::install_json_logger();
    let Settings {
        listen_address,
        metrics_address,
        ..
    } = settings;
    let state = build_state(settings).await?;

    let listener = bind_listener(listen_address).context("cannot listen on LISTEN_ADDRESS")?;
    telemetry::start_metrics_listener(metrics_address)?;
    shut_down_on_signal(state.clone())?;
    start_background_work(&state).await?;
    let router = build_router(&state).layer(from_fn(telemetry::record_request_duration));
    tracing::info!(%listen_address, "listening");
    serve_requests(state.clone(), router, listener).await?;
    Ok(flush_request_metrics(state).await?)
}

pub async fn build_state(settings: Settings) -> Result<AppState> {
    let config = settings.api.into_config()?;
    let event_bus: Arc<dyn EventBus> = match settings.redis_url {
        Some(redis_url) => Arc::new(RedisEventBus::start(&redis_url, config.keyring.clone())?),
        None => Arc::new(InProcessEventBus::default()),
    };
    let ports = Ports {
        clock: Arc::new(SystemClock),
        notifier: Arc::new(SocketNotifier::new(event_bus.clone())),
        event_bus,
        file_store: settings.file_store.open_file_store().await?,
        mailer: Arc::new(SmtpMailer::new(settings.smtp)?),
        payment_gateway: Arc::new(JazzCashGateway::new(settings.jazzcash, &config.public_url)?),
    };
    let pool = settings.database.connect_pool().await?;
    ensure_schema_is_current(&pool).await?;
    AppState::new(config, pool, ports)
}

fn bind_listener(address: SocketAddr) -> std::io::Result<TcpListener> {
    let socket = match address {
        SocketAddr::V4(_) => TcpSocket::new_v4()?,
        SocketAddr::V6(_) => TcpSocket::new_v6()?,
    };
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}

fn shut_down_on_signal(state: AppState) -> Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("shutting down");
        state.shutdown.cancel();
    });
    Ok(())
}
