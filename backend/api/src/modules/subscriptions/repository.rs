use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    models::{PlanPurchase, Subscription, SubscriptionStatus},
    plans::PlanDetails,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
};

/// SQLx checks only literal SQL, so the queries share their columns through a macro. Without the
/// index hint, MySQL sorts the whole table for an unfiltered page.
macro_rules! select_subscriptions {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            Subscription,
            "SELECT STRAIGHT_JOIN subscriptions.id, user_id, users.name AS user_name, plan_id,
                    plans.name AS plan_name, subscriptions.includes_home_visit,
                    subscriptions.status AS `status: SubscriptionStatus`, ends_at
             FROM subscriptions
                FORCE INDEX (PRIMARY, subscriptions_user, subscriptions_status, subscriptions_ends_at)
             JOIN users ON users.id = user_id
             JOIN plans ON plans.id = plan_id " + $clauses,
            $($argument),+
        )
    };
}

pub async fn get_subscription(context: &mut Context, id: Uuid) -> ApiResult<Subscription> {
    let subscription = select_subscriptions!("WHERE subscriptions.id = ?", id)
        .fetch_optional(context.connection())
        .await?
        .ok_or_else(|| ApiError::not_found(RecordType::Subscription, id))?;
    Ok(subscription.apply_expiry(context.now()))
}

/// The latest end first.
pub async fn list_subscriptions(
    context: &mut Context,
    user_id: Option<Uuid>,
    status: Option<SubscriptionStatus>,
    page: &PageQuery,
) -> ApiResult<Page<Subscription>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = select_subscriptions!(
        "WHERE (? IS NULL OR user_id = ?) AND (? IS NULL OR subscriptions.status = ?)
           AND ends_at <= ? AND (ends_at < ? OR subscriptions.id < ?)
         ORDER BY ends_at DESC, subscriptions.id DESC LIMIT ?",
        user_id,
        user_id,
        status,
        status,
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let get_sort_key = |row: &Subscription| TimeCursor::new(row.ends_at, row.id);
    Page::from_rows(rows, page, get_sort_key).try_map(|row| Ok(row.apply_expiry(context.now())))
}

pub async fn has_home_visit_subscription(context: &mut Context, user_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM subscriptions
         WHERE user_id = ? AND includes_home_visit AND status = 'active' AND ends_at > ?",
        user_id,
        context.now(),
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

pub async fn list_active_ids(context: &mut Context, user_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM subscriptions WHERE user_id = ? AND status = 'active'",
        user_id
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn list_overdue_ids(context: &mut Context) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM subscriptions WHERE status = 'active' AND ends_at <= ?",
        context.now()
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn insert_purchase(
    context: &mut Context,
    id: Uuid,
    plan_id: Uuid,
    plan: &PlanDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO plan_purchases (id, plan_id, plan_name, period_days, includes_home_visit)
         VALUES (?, ?, ?, ?, ?)",
        id,
        plan_id,
        plan.name,
        plan.period_days,
        plan.includes_home_visit,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn get_purchase(context: &mut Context, id: Uuid) -> ApiResult<PlanPurchase> {
    let query = sqlx::query_as!(
        PlanPurchase,
        "SELECT plan_id, period_days, includes_home_visit FROM plan_purchases WHERE id = ?",
        id
    );
    Ok(query.fetch_one(context.connection()).await?)
}

/// Returns the id of the account's subscription with the purchase's benefit. A new one ends now.
pub async fn upsert_subscription(
    context: &mut Context,
    user_id: Uuid,
    purchase: &PlanPurchase,
) -> ApiResult<Uuid> {
    let now = context.now();
    sqlx::query!(
        "INSERT INTO subscriptions
            (id, user_id, plan_id, includes_home_visit, status, ends_at, created_at)
         VALUES (?, ?, ?, ?, 'active', ?, ?) ON DUPLICATE KEY UPDATE plan_id = ?",
        Uuid::now_v7(),
        user_id,
        purchase.plan_id,
        purchase.includes_home_visit,
        now,
        now,
        purchase.plan_id,
    )
    .execute(context.connection())
    .await?;
    let query = sqlx::query_scalar!(
        "SELECT id FROM subscriptions WHERE user_id = ? AND includes_home_visit = ?",
        user_id,
        purchase.includes_home_visit,
    );
    Ok(query.fetch_one(context.connection()).await?)
}

/// Counts from the current end, or from now when that has passed.
pub async fn add_days(context: &mut Context, id: Uuid, day_count: u32) -> ApiResult<()> {
    let ends_at = sqlx::query_scalar!("SELECT ends_at FROM subscriptions WHERE id = ?", id)
        .fetch_one(context.connection())
        .await?;
    sqlx::query!(
        "UPDATE subscriptions SET status = 'active', ends_at = ? WHERE id = ?",
        ends_at.max(context.now()) + TimeDelta::days(day_count.into()),
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn set_cancelled(context: &mut Context, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE subscriptions SET status = 'cancelled', ends_at = ? WHERE id = ?",
        context.now(),
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns false when the subscription was renewed or its expiry is already stored.
pub async fn set_expired(context: &mut Context, id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE subscriptions SET status = 'expired'
         WHERE id = ? AND status = 'active' AND ends_at <= ?",
        id,
        context.now(),
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}
