use chrono::{NaiveDate, TimeDelta};
use uuid::Uuid;

use super::{
    models::{BlockDatesRequest, BlockedDateConflict, BlockedDateConflictsQuery},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
    events::Audience,
    modules::{
        appointments::{self, CancellationReason},
        doctors,
    },
};

const BLOCKING_HORIZON: TimeDelta = TimeDelta::days(365);

pub async fn list_conflicts(
    context: &mut Context,
    doctor_id: Uuid,
    query: &BlockedDateConflictsQuery,
) -> ApiResult<Vec<BlockedDateConflict>> {
    let rows =
        repository::list_occupying_appointments(context, doctor_id, query.from_date, query.to_date)
            .await?;
    Ok(rows
        .into_iter()
        .filter(|row| row.is_confirmed)
        .map(|row| BlockedDateConflict {
            id: row.id,
            start: row.start_at,
            mode: row.mode,
        })
        .collect())
}

/// Cancels the confirmed appointments that the request names, and releases unpaid holds.
pub async fn block_dates(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    request: &BlockDatesRequest,
) -> ApiResult<()> {
    let BlockDatesRequest {
        from_date, to_date, ..
    } = *request;
    let today = transaction.today();
    validate_date("fromDate", from_date, today, today + BLOCKING_HORIZON)?;
    validate_date("toDate", to_date, from_date, today + BLOCKING_HORIZON)?;

    doctors::lock_doctor(transaction, doctor_id).await?;
    for row in
        repository::list_occupying_appointments(transaction, doctor_id, from_date, to_date).await?
    {
        if row.is_confirmed && !request.cancelled_appointment_ids.contains(&row.id) {
            let detail = format!(
                "cancelledAppointmentIds does not name appointment {}",
                row.id
            );
            return Err(ApiError::conflict("date_has_appointments", detail));
        }
        appointments::cancel_with_refund(transaction, row.id, CancellationReason::DateBlocked)
            .await?;
    }
    repository::insert_blocked_dates(transaction, doctor_id, from_date, to_date).await?;
    transaction.publish_change(Audience::User(doctor_id), RecordType::Schedule, doctor_id);
    Ok(())
}

pub async fn unblock_date(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    date: NaiveDate,
) -> ApiResult<()> {
    let today = transaction.today();
    validate_date("date", date, today, today + BLOCKING_HORIZON)?;
    repository::delete_blocked_date(transaction, doctor_id, date).await?;
    transaction.publish_change(Audience::User(doctor_id), RecordType::Schedule, doctor_id);
    Ok(())
}

fn validate_date(
    field: &str,
    date: NaiveDate,
    min_date: NaiveDate,
    max_date: NaiveDate,
) -> ApiResult<()> {
    if (min_date..=max_date).contains(&date) {
        return Ok(());
    }
    let detail = format!("{field} {date} is not between {min_date} and {max_date}");
    Err(ApiError::invalid_field(field, "date_not_blockable", detail))
}
