use uuid::Uuid;

use super::models::{Plan, PlanDetails};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Context,
    http::{Page, PageQuery},
};

pub async fn get_plan(context: &mut Context, id: Uuid) -> ApiResult<Plan> {
    let details = sqlx::query_as!(
        PlanDetails,
        "SELECT name, price_pkr, period_days, includes_home_visit, is_retired
         FROM plans WHERE id = ?",
        id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Plan, id))?;
    Ok(Plan { id, details })
}

pub async fn list_plans(
    context: &mut Context,
    includes_retired: bool,
    page: &PageQuery,
) -> ApiResult<Page<Plan>> {
    let (cursor_price_pkr, cursor_id): (u32, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query!(
        "SELECT id, name, price_pkr, period_days, includes_home_visit, is_retired FROM plans
         WHERE (? OR NOT is_retired) AND price_pkr >= ? AND (price_pkr > ? OR id > ?)
         ORDER BY price_pkr, id LIMIT ?",
        includes_retired,
        cursor_price_pkr,
        cursor_price_pkr,
        cursor_id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| (row.price_pkr, row.id)).try_map(|row| {
        let details = PlanDetails {
            name: row.name,
            price_pkr: row.price_pkr,
            period_days: row.period_days,
            includes_home_visit: row.includes_home_visit,
            is_retired: row.is_retired,
        };
        Ok(Plan {
            id: row.id,
            details,
        })
    })
}

pub async fn insert_plan(context: &mut Context, id: Uuid, plan: &PlanDetails) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO plans
            (id, name, price_pkr, period_days, includes_home_visit, is_retired, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        id,
        plan.name,
        plan.price_pkr,
        plan.period_days,
        plan.includes_home_visit,
        plan.is_retired,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_plan(context: &mut Context, id: Uuid, plan: &PlanDetails) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE plans
         SET name = ?, price_pkr = ?, period_days = ?, includes_home_visit = ?, is_retired = ?
         WHERE id = ?",
        plan.name,
        plan.price_pkr,
        plan.period_days,
        plan.includes_home_visit,
        plan.is_retired,
        id,
    )
    .execute(context.connection())
    .await?;
    match result.rows_affected() {
        0 => Err(ApiError::not_found(RecordType::Plan, id)),
        _ => Ok(()),
    }
}
