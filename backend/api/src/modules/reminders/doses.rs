use std::collections::HashSet;

use chrono::{Days, NaiveDate};

use super::{
    models::{Dose, DoseLog, RecordDoseRequest},
    repository::{self, DoseKey},
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
    modules::medications::{self, Medication, MedicationStatus, ScheduledDose},
    time::to_pakistan_date,
    validation::validate_not_after_today,
};

pub async fn get_dose_log(
    context: &mut Context,
    access: &PatientAccess,
    day_count: u32,
) -> ApiResult<DoseLog> {
    let to_date = context.today();
    let from_date = to_date - Days::new(u64::from(day_count) - 1);
    let mut medications = medications::list_medications_since(context, access, from_date).await?;
    let mut doses = repository::list_recorded_doses(context, access, from_date).await?;
    // An edit can move a stop date to before a recorded dose.
    doses.retain(|dose| {
        medications
            .iter()
            .any(|medication| medication.id == dose.medication_id)
    });

    let recorded_keys: HashSet<DoseKey> = doses
        .iter()
        .map(|dose| (dose.medication_id, dose.scheduled.date, dose.scheduled.slot))
        .collect();
    for medication in &medications {
        let unrecorded_doses = from_date
            .iter_days()
            .take(day_count as usize)
            .flat_map(|date| list_expected_doses(medication, date))
            .filter(|dose| !recorded_keys.contains(&(medication.id, dose.date, dose.slot)))
            .map(|scheduled| Dose {
                medication_id: medication.id,
                status: None,
                scheduled,
            });
        doses.extend(unrecorded_doses);
    }
    doses.sort_by_key(|dose| {
        (
            dose.scheduled.scheduled_at,
            dose.medication_id,
            dose.scheduled.slot,
        )
    });

    medications.retain(|medication| {
        medication.status != MedicationStatus::Stopped
            || doses.iter().any(|dose| dose.medication_id == medication.id)
    });
    Ok(DoseLog {
        from_date,
        to_date,
        medications,
        doses,
    })
}

pub async fn record_dose(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    request: &RecordDoseRequest,
) -> ApiResult<()> {
    let &RecordDoseRequest {
        medication_id,
        date,
        slot,
        status,
    } = request;
    let medication = medications::lock_medication(transaction, access, medication_id).await?;
    let key = (medication_id, date, slot);
    if let Some(status) = status {
        // A recorded dose can be corrected even after the schedule has changed.
        if !repository::update_dose_status(transaction, key, status).await? {
            validate_not_after_today("date", date, transaction.today())?;
            let dose = get_expected_dose(&medication, date, slot)?;
            repository::insert_dose_record(transaction, access, medication_id, &dose, status)
                .await?;
        }
    } else {
        repository::delete_dose_record(transaction, key).await?;
    }
    publish_patient_change(
        transaction,
        access.patient_id(),
        RecordType::Dose,
        medication_id,
    )
    .await
}

fn get_expected_dose(
    medication: &Medication,
    date: NaiveDate,
    slot: u8,
) -> ApiResult<ScheduledDose> {
    let mut doses = list_expected_doses(medication, date).into_iter();
    doses.find(|dose| dose.slot == slot).ok_or_else(|| {
        let detail = format!("the medication has no dose in slot {slot} on {date}");
        ApiError::conflict("dose_not_scheduled", detail)
    })
}

/// Excludes the days before the schedule was entered, which would otherwise count as missed, and
/// the doses after the course was ended.
fn list_expected_doses(medication: &Medication, date: NaiveDate) -> Vec<ScheduledDose> {
    let entered_on = to_pakistan_date(medication.schedule_changed_at);
    let ended_at = medication.get_ended_at();
    let mut doses =
        medications::list_scheduled_doses(&medication.details, &medication.reminder_times, date);
    doses.retain(|dose| to_pakistan_date(dose.scheduled_at) >= entered_on);
    doses.retain(|dose| ended_at.is_none_or(|ended_at| dose.scheduled_at < ended_at));
    doses
}
