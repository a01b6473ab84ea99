use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    models::{TrendQuery, VitalDetails, VitalTrend},
    repository,
    trend::{MAX_TREND_POINTS, downsample_vitals, find_extreme_ids},
    validation::validate_vital,
};
use crate::{
    ApiResult,
    RecordType::Vital,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
    time::{get_start_of_day, to_pakistan_date},
};

pub async fn create_vital(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    vital_id: Uuid,
    details: &VitalDetails,
) -> ApiResult<()> {
    validate_vital(details, transaction.now())?;
    repository::lock_vitals(transaction, access).await?;
    repository::insert_vital(transaction, access, vital_id, details).await?;
    mark_daily_extremes(transaction, access, details).await?;
    publish_patient_change(transaction, access.patient_id(), Vital, vital_id).await
}

pub async fn update_vital(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    vital_id: Uuid,
    details: &VitalDetails,
) -> ApiResult<()> {
    validate_vital(details, transaction.now())?;
    let previous = lock_vital(transaction, access, vital_id).await?;
    repository::update_vital(transaction, vital_id, details).await?;
    mark_daily_extremes(transaction, access, &previous).await?;
    mark_daily_extremes(transaction, access, details).await?;
    publish_patient_change(transaction, access.patient_id(), Vital, vital_id).await
}

pub async fn delete_vital(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    vital_id: Uuid,
) -> ApiResult<()> {
    let previous = lock_vital(transaction, access, vital_id).await?;
    repository::delete_vital(transaction, vital_id).await?;
    mark_daily_extremes(transaction, access, &previous).await?;
    publish_patient_change(transaction, access.patient_id(), Vital, vital_id).await
}

pub async fn get_trend(
    context: &mut Context,
    access: &PatientAccess,
    query: &TrendQuery,
) -> ApiResult<VitalTrend> {
    let to = context.now();
    // Whole days, because the extremes of a partial day could lie outside the interval.
    let from = get_start_of_day(to_pakistan_date(to - query.period.to_duration()));
    // Past the present, because a phone's clock can be slightly ahead.
    let interval = from..to + TimeDelta::days(1);

    let limit = MAX_TREND_POINTS + 1;
    let mut points =
        repository::list_vitals_in_interval(context, access, query.vital_type, &interval, limit)
            .await?;
    let is_downsampled = points.len() > MAX_TREND_POINTS;
    if is_downsampled {
        let extremes =
            repository::list_daily_extremes(context, access, query.vital_type, &interval).await?;
        points = downsample_vitals(&extremes, from, to - from);
    }
    Ok(VitalTrend {
        from,
        to,
        points,
        is_downsampled,
    })
}

async fn lock_vital(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    vital_id: Uuid,
) -> ApiResult<VitalDetails> {
    repository::lock_vitals(transaction, access).await?;
    let stored = repository::get_vital(transaction, access, vital_id).await?;
    Ok(stored.vital.details)
}

/// Recomputes `is_daily_extreme` for the type and day of `details`.
async fn mark_daily_extremes(
    context: &mut Context,
    access: &PatientAccess,
    details: &VitalDetails,
) -> ApiResult<()> {
    let vital_type = details.vital_type;
    let start = get_start_of_day(to_pakistan_date(details.taken_at));
    let day = start..start + TimeDelta::days(1);
    let vitals =
        repository::list_vitals_in_interval(context, access, vital_type, &day, usize::MAX).await?;
    let marked = repository::list_daily_extremes(context, access, vital_type, &day).await?;

    let extreme_ids = find_extreme_ids(&vitals);
    for vital in vitals {
        let is_extreme = extreme_ids.contains(&vital.id);
        if is_extreme
            != marked
                .iter()
                .any(|marked_vital| marked_vital.id == vital.id)
        {
            repository::set_daily_extreme(context, vital.id, is_extreme).await?;
        }
    }
    Ok(())
}
