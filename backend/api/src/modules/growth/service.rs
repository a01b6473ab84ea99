use chrono::NaiveDate;
use uuid::Uuid;

use super::{
    models::{GrowthEntry, GrowthEntryDetails, GrowthRecord, Milestone, MilestoneDetails},
    repository::{GROWTH_ENTRIES, MILESTONES},
};
use crate::{
    ApiError, ApiResult,
    access::PatientAccess,
    database::{Context, Transaction},
    modules::patients,
    validation::validate_not_after_today,
};

const MAX_ROWS_PER_PATIENT: usize = 300;

pub async fn get_growth_record(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<GrowthRecord> {
    let mut entries = GROWTH_ENTRIES.list_all_records(context, access).await?;
    entries.sort_by_key(|entry| entry.details.date);
    let milestones = MILESTONES.list_all_records(context, access).await?;
    Ok(GrowthRecord {
        entries,
        milestones,
    })
}

pub async fn create_growth_entry(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &GrowthEntryDetails,
) -> ApiResult<()> {
    validate_entry(transaction, access, details).await?;
    let entries = GROWTH_ENTRIES.list_all_records(transaction, access).await?;
    ensure_below_row_limit(entries.len())?;
    GROWTH_ENTRIES
        .create_record(transaction, access, entry_id, details)
        .await
}

pub async fn update_growth_entry(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &GrowthEntryDetails,
) -> ApiResult<GrowthEntry> {
    validate_entry(transaction, access, details).await?;
    GROWTH_ENTRIES
        .update_record(transaction, access, entry_id, details)
        .await
}

pub async fn create_milestone(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    milestone_id: Uuid,
    details: &MilestoneDetails,
) -> ApiResult<()> {
    validate_milestone(transaction, access, milestone_id, details).await?;
    let milestones = MILESTONES.list_all_records(transaction, access).await?;
    ensure_below_row_limit(milestones.len())?;
    MILESTONES
        .create_record(transaction, access, milestone_id, details)
        .await
}

pub async fn update_milestone(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    milestone_id: Uuid,
    details: &MilestoneDetails,
) -> ApiResult<Milestone> {
    validate_milestone(transaction, access, milestone_id, details).await?;
    MILESTONES
        .update_record(transaction, access, milestone_id, details)
        .await
}

fn ensure_below_row_limit(row_count: usize) -> ApiResult<()> {
    if row_count >= MAX_ROWS_PER_PATIENT {
        let detail = format!("a patient has at most {MAX_ROWS_PER_PATIENT} rows of this type");
        return Err(ApiError::conflict("growth_record_full", detail));
    }
    Ok(())
}

async fn validate_entry(
    context: &mut Context,
    access: &PatientAccess,
    details: &GrowthEntryDetails,
) -> ApiResult<()> {
    if [details.weight_kg, details.height_cm, details.head_cm] == [None; 3] {
        let detail = "one of weightKg, heightCm and headCm is required";
        return Err(ApiError::invalid_field("weightKg", "required", detail));
    }
    validate_date(context, access, "date", details.date).await
}

async fn validate_milestone(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    milestone_id: Uuid,
    details: &MilestoneDetails,
) -> ApiResult<()> {
    // The name is encrypted, so no unique key stops a concurrent duplicate.
    patients::lock_patient(transaction, access.patient_id()).await?;
    let milestones = MILESTONES.list_all_records(transaction, access).await?;
    // Two merged patients can each have the milestone, and either row can still be edited.
    let ids_with_name: Vec<Uuid> = milestones
        .iter()
        .filter(|milestone| milestone.details.name == details.name)
        .map(|milestone| milestone.ids.id)
        .collect();
    if !ids_with_name.is_empty() && !ids_with_name.contains(&milestone_id) {
        let detail = "the patient already has a milestone with this name";
        return Err(ApiError::conflict("milestone_exists", detail));
    }
    match details.achieved_at {
        Some(date) => validate_date(transaction, access, "achievedAt", date).await,
        None => Ok(()),
    }
}

async fn validate_date(
    context: &mut Context,
    access: &PatientAccess,
    field: &str,
    date: NaiveDate,
) -> ApiResult<()> {
    validate_not_after_today(field, date, context.today())?;
    let patient = patients::get_patient(context, access).await?;
    if date < patient.demographics.dob {
        let detail = format!("{field} is before the patient's dob");
        return Err(ApiError::invalid_field(field, "date_before_birth", detail));
    }
    Ok(())
}
