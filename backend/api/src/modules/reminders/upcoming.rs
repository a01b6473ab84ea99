//! No reminder is stored, so none can disagree with its appointment or medication.

use std::collections::BTreeSet;

use chrono::{DateTime, Days, TimeDelta, Utc};
use uuid::Uuid;

use super::{
    models::{Reminder, ReminderFilter, ReminderKind},
    repository,
};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    identity::CurrentUser,
    modules::medications::{list_account_medications, list_scheduled_doses},
    time::{get_start_of_day, to_pakistan_date},
};

const APPOINTMENT_LEAD_TIMES: [TimeDelta; 2] = [TimeDelta::hours(24), TimeDelta::hours(1)];
/// From yesterday, reaches the next dose of the sparsest schedule, which is every 365 days.
const LOOKAHEAD_DAY_COUNT: usize = 367;

pub async fn list_reminders(
    context: &mut Context,
    user: &CurrentUser,
    filter: &ReminderFilter,
    page: &PageQuery,
) -> ApiResult<Page<Reminder>> {
    let lookback = TimeDelta::minutes(filter.lookback_minutes.unwrap_or(0).into());
    let first_cursor = TimeCursor::new(context.now() - lookback, Uuid::max());
    let cursor = page.decode_time_cursor()?.unwrap_or(first_cursor);

    let mut reminders = Vec::new();
    if filter.kind != Some(ReminderKind::Medication) {
        reminders.extend(list_appointment_reminders(context, user, cursor).await?);
    }
    if filter.kind != Some(ReminderKind::Appointment) {
        let min_count = page.fetch_limit() as usize;
        reminders.extend(list_medication_reminders(context, user, cursor, min_count).await?);
    }
    reminders.sort_by_key(|reminder| (reminder.fire_at, reminder.ref_id));
    Ok(Page::from_rows(reminders, page, |reminder| {
        TimeCursor::new(reminder.fire_at, reminder.ref_id)
    }))
}

async fn list_appointment_reminders(
    context: &mut Context,
    user: &CurrentUser,
    cursor: TimeCursor,
) -> ApiResult<Vec<Reminder>> {
    let appointments = repository::list_upcoming_appointments(context, user.id).await?;
    let kind = ReminderKind::Appointment;
    let reminders = appointments.iter().flat_map(|appointment| {
        APPOINTMENT_LEAD_TIMES.map(|lead_time| {
            build_reminder(user, kind, appointment.id, appointment.start_at, lead_time)
        })
    });
    Ok(reminders
        .filter(|reminder| (reminder.fire_at, reminder.ref_id) > (cursor.at.and_utc(), cursor.id))
        .collect())
}

/// Expands whole days until it has `min_count` reminders. A dose that is already recorded has none.
async fn list_medication_reminders(
    context: &mut Context,
    user: &CurrentUser,
    cursor: TimeCursor,
    min_count: usize,
) -> ApiResult<Vec<Reminder>> {
    // The previous day's night dose can be due after midnight.
    let from_date = to_pakistan_date(cursor.at.and_utc()) - Days::new(1);
    let medications = list_account_medications(context, user, from_date).await?;
    let recorded_keys = repository::list_recorded_dose_keys(context, user.id, from_date).await?;

    let mut sort_keys = BTreeSet::new();
    for date in from_date.iter_days().take(LOOKAHEAD_DAY_COUNT) {
        for medication in &medications {
            let keys = list_scheduled_doses(&medication.details, &medication.reminder_times, date)
                .into_iter()
                .filter(|dose| !recorded_keys.contains(&(medication.id, date, dose.slot)))
                .map(|dose| (dose.scheduled_at, medication.patient_id))
                .filter(|key| *key > (cursor.at.and_utc(), cursor.id));
            sort_keys.extend(keys);
        }
        let end_of_day = (get_start_of_day(date + Days::new(1)), Uuid::nil());
        if sort_keys.range(..end_of_day).count() >= min_count {
            break;
        }
    }
    let reminders = sort_keys.into_iter().map(|(due_at, patient_id)| {
        build_reminder(
            user,
            ReminderKind::Medication,
            patient_id,
            due_at,
            TimeDelta::zero(),
        )
    });
    Ok(reminders.collect())
}

fn build_reminder(
    user: &CurrentUser,
    kind: ReminderKind,
    ref_id: Uuid,
    due_at: DateTime<Utc>,
    lead_time: TimeDelta,
) -> Reminder {
    Reminder {
        id: format!("{ref_id}:{}:{}", due_at.timestamp(), lead_time.num_hours()),
        user_id: user.id,
        kind,
        ref_id,
        fire_at: due_at - lead_time,
        due_at,
    }
}
