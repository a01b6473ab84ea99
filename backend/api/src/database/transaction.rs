use std::ops::{Deref, DerefMut};

use futures_util::future::BoxFuture;
use sqlx::Executor;
use uuid::Uuid;

use super::Context;
use crate::{
    ApiResult, RecordType,
    events::{Audience, Event, RecordChanged},
};

const MAX_ATTEMPTS: u32 = 4;

/// A [`Context`] inside an open transaction, with the effects that follow its commit.
pub struct Transaction<'a> {
    context: &'a mut Context,
    is_open: bool,
    events: Vec<Event>,
    has_enqueued_job: bool,
}

impl Context {
    /// Runs `body` in a transaction, and runs it again after a deadlock. An error rolls back.
    /// `body` makes no network call: it enqueues a job instead.
    pub async fn run_transaction<'a, T>(
        &'a mut self,
        body: impl for<'t> Fn(&'t mut Transaction<'a>) -> BoxFuture<'t, ApiResult<T>>,
    ) -> ApiResult<T> {
        let mut transaction = Transaction {
            context: self,
            is_open: false,
            events: Vec::new(),
            has_enqueued_job: false,
        };
        let mut attempt_count = 0;
        loop {
            attempt_count += 1;
            transaction.begin().await?;
            match body(&mut transaction).await {
                Ok(value) => {
                    transaction.commit().await?;
                    return Ok(value);
                }
                Err(error) => {
                    transaction.roll_back().await?;
                    if !error.is_deadlock() || attempt_count == MAX_ATTEMPTS {
                        return Err(error);
                    }
                }
            }
        }
    }

    /// Runs one transaction for each id. A failure does not stop the rest, and the first is returned.
    pub async fn run_transaction_for_each(
        &mut self,
        ids: Vec<Uuid>,
        body: for<'t> fn(&'t mut Transaction<'_>, Uuid) -> BoxFuture<'t, ApiResult<()>>,
    ) -> ApiResult<()> {
        let mut results = Vec::new();
        for id in ids {
            results.push(
                self.run_transaction(|transaction| body(transaction, id))
                    .await,
            );
        }
        results.into_iter().collect()
    }
}

impl Transaction<'_> {
    /// Publishes `event` after the commit.
    pub fn publish_event(&mut self, event: Event) {
        self.events.push(event);
    }

    /// Tells the audience's open apps, after the commit, to refetch a record.
    pub fn publish_change(&mut self, audience: Audience, record_type: RecordType, id: Uuid) {
        self.publish_event(Event::from_frame(
            audience,
            &RecordChanged { record_type, id },
        ));
    }

    pub(crate) fn wake_outbox_after_commit(&mut self) {
        self.has_enqueued_job = true;
    }

    async fn begin(&mut self) -> sqlx::Result<()> {
        self.is_open = true;
        self.connection().execute("BEGIN").await?;
        Ok(())
    }

    async fn commit(&mut self) -> sqlx::Result<()> {
        self.connection().execute("COMMIT").await?;
        self.is_open = false;
        for event in self.events.drain(..) {
            self.context.state.ports.event_bus.publish_event(event);
        }
        if self.has_enqueued_job {
            self.state.outbox_signal.notify_one();
        }
        Ok(())
    }

    async fn roll_back(&mut self) -> sqlx::Result<()> {
        self.connection().execute("ROLLBACK").await?;
        self.is_open = false;
        self.events.clear();
        Ok(())
    }
}

/// After a panic or a cancellation the connection must not return to the pool: later writes on it
/// would join the open transaction and never commit. SQLx's own guard misses a cancelled `BEGIN`.
impl Drop for Transaction<'_> {
    fn drop(&mut self) {
        if self.is_open {
            self.context.connection.close_on_drop();
        }
    }
}

impl Deref for Transaction<'_> {
    type Target = Context;

    fn deref(&self) -> &Context {
        self.context
    }
}

impl DerefMut for Transaction<'_> {
    fn deref_mut(&mut self) -> &mut Context {
        self.context
    }
}
