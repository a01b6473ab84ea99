use std::ops::Range;

use chrono::{Days, NaiveDate};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    models::{
        DailyEarnings, Earnings, EarningsBucket, EarningsPeriod, EarningsQuery, PaidConsultation,
    },
    repository,
};
use crate::{
    ApiResult, AppState, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    http::{DOCTOR, Json, Page, PageQuery, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_earnings))
        .routes(routes!(list_paid_consultations))
}

/// A consultation counts on the day of its appointment, for as long as its payment is `paid`.
#[utoipa::path(
    get,
    path = "/earnings",
    params(EarningsQuery),
    responses((status = OK, body = Earnings)),
)]
async fn get_earnings(
    Session { user, mut context }: Session<DOCTOR>,
    Query(query): Query<EarningsQuery>,
) -> ApiResult<Json<Earnings>> {
    let dates = query.get_date_range(context.today());
    let days = repository::list_daily_earnings(&mut context, user.id, &dates).await?;
    let gross_paisa = days.iter().map(|day| day.gross_paisa).sum();
    let platform_fee_paisa = days.iter().map(|day| day.platform_fee_paisa).sum();
    Ok(Json(Earnings {
        from_date: dates.start,
        to_date: dates.end - Days::new(1),
        consultation_count: days.iter().map(|day| day.consultation_count).sum(),
        gross_paisa,
        platform_fee_paisa,
        net_paisa: gross_paisa - platform_fee_paisa,
        buckets: build_buckets(query.period, &dates, &days),
    }))
}

#[utoipa::path(
    get,
    path = "/earnings/consultations",
    params(EarningsQuery, PageQuery),
    responses((status = OK, body = Page<PaidConsultation>)),
)]
async fn list_paid_consultations(
    Session { user, mut context }: Session<DOCTOR>,
    Query(query): Query<EarningsQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PaidConsultation>>> {
    // The list names patients, so it is audited like the appointment list.
    let entry = NewAuditEntry::new(user.id, AuditAction::Read, RecordType::Appointment, user.id);
    write_audit_entry(&mut context, entry).await?;
    let dates = query.get_date_range(context.today());
    repository::list_paid_consultations(&mut context, user.id, &dates, &page)
        .await
        .map(Json)
}

fn build_buckets(
    period: EarningsPeriod,
    dates: &Range<NaiveDate>,
    days: &[DailyEarnings],
) -> Vec<EarningsBucket> {
    let mut buckets = Vec::new();
    let mut from_date = dates.start;
    while from_date < dates.end {
        let bucket_dates = from_date..period.get_next_bucket_start(from_date);
        let net_paisa = days
            .iter()
            .filter(|day| bucket_dates.contains(&day.date))
            .map(|day| day.gross_paisa - day.platform_fee_paisa)
            .sum();
        buckets.push(EarningsBucket {
            from_date,
            net_paisa,
        });
        from_date = bucket_dates.end;
    }
    buckets
}
