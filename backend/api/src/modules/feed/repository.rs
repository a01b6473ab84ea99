use uuid::Uuid;

use super::models::{FeedPost, FeedPostRequest, FeedPostSummary};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
};

pub async fn list_posts(
    context: &mut Context,
    page: &PageQuery,
) -> ApiResult<Page<FeedPostSummary>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let posts = sqlx::query_as!(
        FeedPostSummary,
        "SELECT id, title, LEFT(body, 400) AS `excerpt!`, source, published_at FROM feed_posts
         WHERE published_at < ? OR (published_at = ? AND id < ?)
         ORDER BY published_at DESC, id DESC LIMIT ?",
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Page::from_rows(posts, page, |post| {
        TimeCursor::new(post.published_at, post.id)
    }))
}

pub async fn get_post(context: &mut Context, post_id: Uuid) -> ApiResult<FeedPost> {
    sqlx::query_as!(
        FeedPost,
        "SELECT id, title, body, source, published_at, edited_at FROM feed_posts WHERE id = ?",
        post_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::FeedPost, post_id))
}

pub async fn insert_post(
    context: &mut Context,
    post_id: Uuid,
    post: &FeedPostRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO feed_posts (id, title, body, source, published_at)
         VALUES (?, ?, ?, NULLIF(?, ''), ?)",
        post_id,
        post.title,
        post.body,
        post.source,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_post(
    context: &mut Context,
    post_id: Uuid,
    post: &FeedPostRequest,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE feed_posts SET title = ?, body = ?, source = NULLIF(?, ''), edited_at = ?
         WHERE id = ?",
        post.title,
        post.body,
        post.source,
        context.now(),
        post_id,
    )
    .execute(context.connection())
    .await?;
    ensure_post_matched(post_id, result.rows_affected())
}

pub async fn delete_post(context: &mut Context, post_id: Uuid) -> ApiResult<()> {
    let result = sqlx::query!("DELETE FROM feed_posts WHERE id = ?", post_id)
        .execute(context.connection())
        .await?;
    ensure_post_matched(post_id, result.rows_affected())
}

fn ensure_post_matched(post_id: Uuid, row_count: u64) -> ApiResult<()> {
    if row_count == 0 {
        return Err(ApiError::not_found(RecordType::FeedPost, post_id));
    }
    Ok(())
}
