use futures_util::FutureExt;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    ApiResult, AppState,
    database::{Context, Transaction},
    jobs::{Job, enqueue_job},
    modules::notifications::{NotificationKind, create_notification},
};

const BATCH_SIZE: u32 = 200;

/// Notifies one batch of professionals and enqueues the next. The post's row holds the position,
/// so a repeated run notifies nobody twice.
#[derive(Serialize, Deserialize)]
pub struct SendFeedNotifications {
    pub post_id: Uuid,
}

impl Job for SendFeedNotifications {
    const KIND: &'static str = "send_feed_notifications";

    async fn run(self, state: AppState) -> ApiResult<()> {
        let mut context = Context::acquire(&state).await?;
        context
            .run_transaction(|transaction| notify_next_batch(transaction, self.post_id).boxed())
            .await
    }
}

async fn notify_next_batch(transaction: &mut Transaction<'_>, post_id: Uuid) -> ApiResult<()> {
    let post = sqlx::query!(
        "SELECT last_notified_user_id FROM feed_posts WHERE id = ? FOR UPDATE",
        post_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    let Some(post) = post else {
        return Ok(());
    };
    let user_ids = sqlx::query_scalar!(
        "SELECT id FROM users
         WHERE role IN ('doctor', 'pharmacist') AND status = 'active' AND id > ?
         ORDER BY id LIMIT ?",
        post.last_notified_user_id.unwrap_or(Uuid::nil()),
        BATCH_SIZE,
    )
    .fetch_all(transaction.connection())
    .await?;
    let Some(&last_user_id) = user_ids.last() else {
        return Ok(());
    };

    for user_id in user_ids {
        create_notification(
            transaction,
            user_id,
            NotificationKind::FeedPostPublished,
            post_id,
        )
        .await?;
    }
    sqlx::query!(
        "UPDATE feed_posts SET last_notified_user_id = ? WHERE id = ?",
        last_user_id,
        post_id
    )
    .execute(transaction.connection())
    .await?;
    enqueue_job(transaction, &SendFeedNotifications { post_id }).await
}
