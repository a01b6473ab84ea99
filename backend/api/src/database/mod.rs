//! The MySQL pool, the per-request [`Context`] and the [`Transaction`] helper.

mod context;
mod id_list;
mod idempotency;
mod transaction;

use std::{io, time::Duration};

use sqlx::{Connection, Executor, MySqlPool, migrate::Migrator, mysql::MySqlPoolOptions};
use tokio::time::timeout;

pub use context::Context;
pub use id_list::push_id_list;
pub use idempotency::{IdempotencyKey, delete_expired_idempotency_keys};
pub use transaction::Transaction;

pub static MIGRATOR: Migrator = sqlx::migrate!("../migrations");

pub const DEFAULT_MAX_CONNECTIONS: u32 = 32;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_IDLE_WITHOUT_PING: Duration = Duration::from_secs(1);
/// After a failover, an idle connection may never answer.
const PING_TIMEOUT: Duration = Duration::from_millis(250);

pub async fn connect_pool(database_url: &str, max_connections: u32) -> sqlx::Result<MySqlPool> {
    MySqlPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The pool pings on release, so a recently used connection needs no second ping.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_IDLE_WITHOUT_PING {
                    timeout(PING_TIMEOUT, connection.ping())
                        .await
                        .map_err(io::Error::from)??;
                }
                Ok(true)
            })
        })
        .after_connect(|connection, _| {
            Box::pin(async move {
                // Under REPEATABLE READ, a read before a row lock hides a competing commit.
                connection
                    .execute("SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED")
                    .await?;
                connection
                    .execute("SET SESSION innodb_lock_wait_timeout = 10")
                    .await?;
                Ok(())
            })
        })
        .connect(database_url)
        .await
}
