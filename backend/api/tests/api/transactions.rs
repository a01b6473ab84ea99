use std::sync::atomic::{AtomicU32, Ordering};

use futures_util::FutureExt;
use nabz_api::{
    ApiResult,
    database::{Context, Transaction},
    modules::users::lock_password_hash,
};
use sqlx::ConnectOptions;
use tokio::sync::Barrier;
use uuid::Uuid;

use crate::support::TestApp;

#[tokio::test]
async fn writes_after_a_cancelled_begin_are_committed() {
    let app = TestApp::start().await;
    app.create_admin().await;

    for _ in 0..20 {
        let mut context = Context::acquire(&app.state).await.unwrap();
        // One poll sends BEGIN. The future is then dropped, as on a client disconnect.
        context
            .run_transaction(|_| std::future::pending::<ApiResult<()>>().boxed())
            .now_or_never();
        drop(context);
        sqlx::query("UPDATE users SET name = CONCAT(name, '+')")
            .execute(&app.state.pool)
            .await
            .unwrap();
    }

    let mut separate_connection = app.state.pool.connect_options().connect().await.unwrap();
    let name: String = sqlx::query_scalar("SELECT name FROM users")
        .fetch_one(&mut separate_connection)
        .await
        .unwrap();
    assert_eq!(name.matches('+').count(), 20);
}

struct DeadlockScenario {
    barrier: Barrier,
    attempt_count: AtomicU32,
}

impl DeadlockScenario {
    async fn lock_users(
        &self,
        transaction: &mut Transaction<'_>,
        user_ids: [Uuid; 2],
    ) -> ApiResult<()> {
        let is_first_attempt = self.attempt_count.fetch_add(1, Ordering::Relaxed) < 2;
        lock_password_hash(transaction, user_ids[0]).await?;
        if is_first_attempt {
            self.barrier.wait().await;
        }
        lock_password_hash(transaction, user_ids[1]).await?;
        Ok(())
    }

    async fn run_transaction(&self, app: &TestApp, user_ids: [Uuid; 2]) -> ApiResult<()> {
        let mut context = Context::acquire(&app.state).await?;
        context
            .run_transaction(|transaction| self.lock_users(transaction, user_ids).boxed())
            .await
    }
}

#[tokio::test]
async fn deadlocked_transaction_is_retried() {
    let app = TestApp::start().await;
    let first_id = app.create_admin().await.id;
    let second_id = app.create_admin().await.id;
    let scenario = DeadlockScenario {
        barrier: Barrier::new(2),
        attempt_count: AtomicU32::new(0),
    };

    tokio::try_join!(
        scenario.run_transaction(&app, [first_id, second_id]),
        scenario.run_transaction(&app, [second_id, first_id])
    )
    .unwrap();

    assert_eq!(scenario.attempt_count.into_inner(), 3);
}
