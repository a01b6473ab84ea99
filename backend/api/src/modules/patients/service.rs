use chrono::Datelike;
use uuid::Uuid;

use super::{
    models::{Demographics, Patient, UpdatePatientRequest},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{
        PatientAccess, authorize_patient_access, build_access_denied_error, deny_patient_access,
        publish_patient_change,
    },
    audit::AuditAction,
    database::{Context, Transaction},
    identity::{CurrentUser, DELETED_ACCOUNT_NAME, Role},
    modules::{
        notifications::{NotificationKind, create_notification},
        users::lock_active_user,
    },
    validation::validate_not_after_today,
};

const MAX_PATIENTS_PER_ACCOUNT: i64 = 20;

/// A doctor's patient belongs to no account until it is claimed.
pub async fn create_patient(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    patient_id: Uuid,
    demographics: &Demographics,
) -> ApiResult<PatientAccess> {
    validate_not_after_today("dob", demographics.dob, transaction.today())?;
    let mut patient = Patient {
        id: patient_id,
        owner_user_id: None,
        created_by_doctor_id: None,
        is_account_holder: false,
        demographics: demographics.clone(),
    };
    if user.role == Role::Doctor {
        patient.created_by_doctor_id = Some(user.id);
    } else {
        assign_to_account(transaction, &mut patient, user.id).await?;
    }
    repository::insert_patient(transaction, &patient).await?;
    publish_patient_change(transaction, patient_id, RecordType::Patient, patient_id).await?;
    authorize_patient_access(
        transaction,
        user,
        patient_id,
        AuditAction::Create,
        RecordType::Patient,
    )
    .await
}

/// Sets the ownership fields of `patient`, which the caller then stores. An account's first
/// patient is its holder, and later ones are family members.
pub async fn assign_to_account(
    transaction: &mut Transaction<'_>,
    patient: &mut Patient,
    user_id: Uuid,
) -> ApiResult<()> {
    // Without the lock, concurrent requests could both create the account holder.
    lock_active_user(transaction, user_id).await?;
    let patient_count = repository::count_owned_patients(transaction, user_id).await?;
    if patient_count >= MAX_PATIENTS_PER_ACCOUNT {
        let detail = format!("an account manages at most {MAX_PATIENTS_PER_ACCOUNT} patients");
        return Err(ApiError::conflict("too_many_patients", detail));
    }
    patient.owner_user_id = Some(user_id);
    patient.is_account_holder = patient_count == 0;
    Ok(())
}

/// A claim can commit in the meantime, so [`update_demographics`] checks again under its lock.
pub async fn authorize_demographics_change(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
) -> ApiResult<PatientAccess> {
    let action = AuditAction::Update;
    if repository::get_manager_id(context, patient_id).await? != Some(user.id) {
        return deny_patient_access(context, user, patient_id, action, RecordType::Patient).await;
    }
    authorize_patient_access(context, user, patient_id, action, RecordType::Patient).await
}

pub async fn update_demographics(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    changes: &UpdatePatientRequest,
) -> ApiResult<Patient> {
    let mut patient = repository::lock_patient(transaction, access.patient_id()).await?;
    if !patient.is_managed_by(access.user_id()) {
        return Err(build_access_denied_error(RecordType::Patient));
    }
    patient.demographics = changes.apply_to(patient.demographics);
    validate_not_after_today("dob", patient.demographics.dob, transaction.today())?;
    repository::update_patient(transaction, &patient).await?;
    publish_patient_change(transaction, patient.id, RecordType::Patient, patient.id).await?;
    Ok(patient)
}

/// For account deletion. Only the sex and the birth year stay. With no owner and no creator,
/// nobody can edit the patient or issue a claim code for it.
pub async fn anonymize_patient(
    transaction: &mut Transaction<'_>,
    patient_id: Uuid,
) -> ApiResult<()> {
    let Demographics { dob, sex, .. } = repository::lock_patient(transaction, patient_id)
        .await?
        .demographics;
    let patient = Patient {
        id: patient_id,
        owner_user_id: None,
        created_by_doctor_id: None,
        is_account_holder: false,
        demographics: Demographics {
            name: DELETED_ACCOUNT_NAME.to_owned(),
            dob: dob.with_ordinal(1).expect("every year has a first day"),
            sex,
            blood_group: None,
        },
    };
    repository::update_patient(transaction, &patient).await
}

/// Notifies the account that manages the patient, unless it made the change itself.
pub async fn notify_owner(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    kind: NotificationKind,
    target_id: Uuid,
) -> ApiResult<()> {
    let patient = repository::get_patient(transaction, access).await?;
    match patient.owner_user_id {
        Some(owner_id) if owner_id != access.user_id() => {
            create_notification(transaction, owner_id, kind, target_id).await
        }
        _ => Ok(()),
    }
}
