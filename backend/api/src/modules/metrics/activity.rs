use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};

use super::MAX_DAY_COUNT;
use crate::{
    ApiResult, AppState,
    database::Context,
    time::{get_start_of_day, to_pakistan_date},
};

/// How long the counts of an unfinished day are reused.
const MAX_PARTIAL_DAY_AGE: TimeDelta = TimeDelta::seconds(5);

pub struct DailyActivity {
    pub date: NaiveDate,
    pub new_user_count: i64,
    pub appointment_count: i64,
    pub payment_total_pkr: i64,
    pub user_count: i64,
    refreshed_at: DateTime<Utc>,
}

impl DailyActivity {
    fn is_fresh(&self, now: DateTime<Utc>) -> bool {
        to_pakistan_date(self.refreshed_at.min(now)) > self.date
            || (now - self.refreshed_at).abs() < MAX_PARTIAL_DAY_AGE
    }
}

/// One row for each day from `from_date` to today. Missing and stale days are counted first.
pub async fn list_daily_activity(
    context: &mut Context,
    from_date: NaiveDate,
) -> ApiResult<Vec<DailyActivity>> {
    let now = context.now();
    let days = list_stored_days(context, from_date).await?;
    let first_stale_date = list_dates(from_date, context.today())
        .find(|&date| !days.iter().any(|day| day.date == date && day.is_fresh(now)));
    let Some(first_stale_date) = first_stale_date else {
        return Ok(days);
    };
    refresh_days(context, first_stale_date).await?;
    list_stored_days(context, from_date).await
}

/// A cancellation or a refund changes the figures of the day on which it was booked.
pub async fn rebuild_activity_metrics(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    let from_date = context.today() - Days::new(MAX_DAY_COUNT.into());
    refresh_days(&mut context, from_date).await
}

fn list_dates(from_date: NaiveDate, to_date: NaiveDate) -> impl Iterator<Item = NaiveDate> {
    from_date
        .iter_days()
        .take_while(move |&date| date <= to_date)
}

async fn list_stored_days(
    context: &mut Context,
    from_date: NaiveDate,
) -> ApiResult<Vec<DailyActivity>> {
    Ok(sqlx::query_as!(
        DailyActivity,
        "SELECT date, new_user_count, appointment_count, payment_total_pkr, user_count,
                refreshed_at
         FROM activity_metrics WHERE date BETWEEN ? AND ? ORDER BY date",
        from_date,
        context.today(),
    )
    .fetch_all(context.connection())
    .await?)
}

async fn refresh_days(context: &mut Context, from_date: NaiveDate) -> ApiResult<()> {
    let user_count = sqlx::query_scalar!("SELECT COUNT(*) FROM users WHERE status <> 'deleted'")
        .fetch_one(context.connection())
        .await?;
    for date in list_dates(from_date, context.today()) {
        refresh_day(context, date, user_count).await?;
    }
    Ok(())
}

async fn refresh_day(context: &mut Context, date: NaiveDate, user_count: i64) -> ApiResult<()> {
    let refreshed_at = context.now();
    let start = get_start_of_day(date);
    let end = start + TimeDelta::days(1);
    let counts = sqlx::query!(
        "SELECT
            (SELECT COUNT(*) FROM users WHERE created_at >= ? AND created_at < ?)
                AS `new_user_count!`,
            (SELECT COUNT(*) FROM appointments WHERE created_at >= ? AND created_at < ?
                AND status IN ('confirmed', 'completed', 'no_show')) AS `appointment_count!`,
            (SELECT CAST(COALESCE(SUM(amount_pkr), 0) AS SIGNED) FROM payments
                WHERE created_at >= ? AND created_at < ? AND status = 'paid')
                AS `payment_total_pkr!`",
        start,
        end,
        start,
        end,
        start,
        end,
    )
    .fetch_one(context.connection())
    .await?;
    sqlx::query!(
        "REPLACE INTO activity_metrics
            (date, new_user_count, appointment_count, payment_total_pkr, user_count, refreshed_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        date,
        counts.new_user_count,
        counts.appointment_count,
        counts.payment_total_pkr,
        user_count,
        refreshed_at,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
