use std::{num::NonZero, ops::Deref, sync::Arc, thread::available_parallelism};

use chrono::{DateTime, SubsecRound, Utc};
use sqlx::MySqlPool;
use tokio::sync::{Notify, Semaphore};
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    Config,
    http::RequestStats,
    ports::Ports,
    rate_limits::RateLimiters,
    sessions::{SessionLoader, TokenCodec},
};

/// Everything that a request or a job needs. A clone shares the same resources.
#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub config: Config,
    pub pool: MySqlPool,
    pub ports: Ports,
    pub token_codec: TokenCodec,
    pub session_loader: SessionLoader,
    pub rate_limiters: RateLimiters,
    pub request_stats: RequestStats,
    pub password_hash_permits: Semaphore,
    /// Wakes the outbox worker after a commit that enqueued a job.
    pub outbox_signal: Notify,
    /// Tasks that shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: MySqlPool, ports: Ports) -> anyhow::Result<Self> {
        // bcrypt gets half of the cores, so a burst of sign-ins does not stall other requests.
        let hash_concurrency = available_parallelism().map_or(1, NonZero::get).div_ceil(2);
        Ok(Self(Arc::new(Resources {
            token_codec: TokenCodec::new(&config.session_secret)?,
            session_loader: SessionLoader::start(pool.clone()),
            rate_limiters: RateLimiters::new(config.accounts_per_ip),
            request_stats: RequestStats::default(),
            password_hash_permits: Semaphore::new(hash_concurrency),
            outbox_signal: Notify::new(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            config,
            pool,
            ports,
        })))
    }

    /// The clock's time, at the microsecond precision of `DATETIME(6)`.
    pub fn now(&self) -> DateTime<Utc> {
        self.ports.clock.now().trunc_subsecs(6)
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
