//! Reads the session rows of concurrent requests in one statement, which costs little more than
//! reading one. Nothing is cached: every row is read after its request arrived.

use std::time::Duration;

use anyhow::Result;
use chrono::{DateTime, Utc};
use sqlx::{MySqlPool, QueryBuilder, Row, mysql::MySqlRow};
use tokio::{
    sync::{mpsc, oneshot},
    time::timeout,
};
use uuid::Uuid;

use crate::{database::push_id_list, identity::CurrentUser};

const MAX_BATCH_SIZE: usize = 128;
const LOAD_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone, Copy)]
pub struct StoredSession {
    pub user: CurrentUser,
    pub expires_at: DateTime<Utc>,
}

struct Lookup {
    session_id: Uuid,
    reply: oneshot::Sender<Option<StoredSession>>,
}

pub struct SessionLoader(mpsc::Sender<Lookup>);

impl SessionLoader {
    /// Spawns the task that reads the rows. It ends when the loader is dropped.
    pub fn start(pool: MySqlPool) -> Self {
        let (sender, receiver) = mpsc::channel(MAX_BATCH_SIZE);
        tokio::spawn(serve_lookups(pool, receiver));
        Self(sender)
    }

    pub async fn load_session(&self, session_id: Uuid) -> Result<Option<StoredSession>> {
        let (reply, session) = oneshot::channel();
        timeout(LOAD_TIMEOUT, async {
            self.0.send(Lookup { session_id, reply }).await?;
            Ok(session.await?)
        })
        .await?
    }
}

/// A batch is what arrived during the previous statement, so a lone request waits for nothing.
async fn serve_lookups(pool: MySqlPool, mut receiver: mpsc::Receiver<Lookup>) {
    let mut lookups = Vec::new();
    while receiver.recv_many(&mut lookups, MAX_BATCH_SIZE).await > 0 {
        match list_sessions(&pool, &lookups).await {
            Ok(sessions) => {
                for Lookup { session_id, reply } in lookups.drain(..) {
                    let session = sessions
                        .iter()
                        .find(|row| row.user.session_id == session_id);
                    // The receiver is gone when its request has timed out.
                    reply.send(session.copied()).ok();
                }
            }
            Err(error) => {
                tracing::error!("cannot read sessions: {error:#}");
                // Dropping a reply's sender fails its request.
                lookups.clear();
            }
        }
    }
}

async fn list_sessions(pool: &MySqlPool, lookups: &[Lookup]) -> Result<Vec<StoredSession>> {
    let mut sql = QueryBuilder::new(
        "SELECT sessions.id, user_id, expires_at, role, status, patients.id AS patient_id
         FROM sessions STRAIGHT_JOIN users ON users.id = user_id
         LEFT JOIN patients ON owner_user_id = user_id AND is_account_holder = TRUE
         WHERE sessions.id IN ",
    );
    let session_ids: Vec<_> = lookups.iter().map(|lookup| lookup.session_id).collect();
    push_id_list(&mut sql, &session_ids);
    let query = sql.build().try_map(decode_row);
    Ok(timeout(LOAD_TIMEOUT, query.fetch_all(pool)).await??)
}

/// SQLx's run-time type check rejects a derived enum in a VARCHAR column, so those are unchecked.
fn decode_row(row: MySqlRow) -> sqlx::Result<StoredSession> {
    Ok(StoredSession {
        user: CurrentUser {
            id: row.try_get("user_id")?,
            session_id: row.try_get("id")?,
            role: row.try_get_unchecked("role")?,
            status: row.try_get_unchecked("status")?,
            patient_id: row.try_get("patient_id")?,
        },
        expires_at: row.try_get("expires_at")?,
    })
}
