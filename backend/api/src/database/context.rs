use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{MySql, MySqlConnection, pool::PoolConnection};

use super::IdempotencyKey;
use crate::{ApiResult, AppState, encryption::Keyring, time::to_pakistan_date};

/// The application state with one pooled connection. A request or a job holds at most one at a
/// time, and releases it before an upload, a password hash or a port call.
pub struct Context {
    pub state: AppState,
    /// Read by [`Context::run_idempotent_transaction`].
    pub idempotency_key: Option<IdempotencyKey>,
    pub(super) connection: PoolConnection<MySql>,
}

impl Context {
    pub async fn acquire(state: &AppState) -> ApiResult<Self> {
        Ok(Self {
            state: state.clone(),
            idempotency_key: None,
            // The future can open a connection, so it is large, and every handler would embed it.
            connection: Box::pin(state.pool.acquire()).await?,
        })
    }

    /// Returns the connection to the pool.
    pub fn release(self) -> AppState {
        self.state
    }

    pub fn connection(&mut self) -> &mut MySqlConnection {
        &mut self.connection
    }

    pub fn keyring(&self) -> &Keyring {
        &self.state.config.keyring
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.state.now()
    }

    /// Today's date in Pakistan.
    pub fn today(&self) -> NaiveDate {
        to_pakistan_date(self.now())
    }
}
