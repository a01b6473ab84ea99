use std::net::IpAddr;

use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    code::{generate_code, hash_code},
    merge::merge_patient,
    models::{ClaimCode, ClaimPreview, ClaimRequest},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, authorize_patient_access, publish_patient_change},
    audit::{AuditAction::Claim, NewAuditEntry, write_audit_entry},
    database::{Context, Transaction},
    events::Audience,
    identity::CurrentUser,
    modules::{
        patients::{self, Patient},
        users,
    },
    rate_limits::AttemptLimit,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::days(7);
const MAX_ATTEMPTS_PER_CODE: u32 = 5;
const CODE_ENTRY_LIMIT: AttemptLimit = AttemptLimit {
    name: "claim code entry",
    max_attempts: 20,
    window: TimeDelta::hours(1),
};

struct VerifiedClaim {
    patient: Patient,
    doctor_id: Uuid,
}

/// A new code replaces the previous one.
pub async fn issue_claim_code(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<ClaimCode> {
    let patient = patients::lock_patient(transaction, access.patient_id()).await?;
    if !patient.is_managed_by(access.user_id()) {
        let detail = format!(
            "patient {} is not an unclaimed patient of this doctor",
            patient.id
        );
        return Err(ApiError::conflict("patient_already_claimed", detail));
    }
    let code = generate_code();
    let expires_at = transaction.now() + CODE_LIFETIME;
    repository::replace_code(transaction, access, &hash_code(&code), expires_at).await?;
    Ok(ClaimCode { code, expires_at })
}

/// Call it before the transaction that verifies the code: a rollback would erase the attempt.
pub async fn count_claim_attempt(
    context: &mut Context,
    user: &CurrentUser,
    ip: IpAddr,
    request: &ClaimRequest,
) -> ApiResult<()> {
    CODE_ENTRY_LIMIT
        .count_attempt(context, &user.id.to_string(), ip)
        .await?;
    repository::adjust_attempt_count(context, &hash_code(&request.code), 1).await
}

/// Reverts [`count_claim_attempt`] for the code, but not for the account's entry limit.
pub async fn restore_claim_attempt(context: &mut Context, request: &ClaimRequest) -> ApiResult<()> {
    repository::adjust_attempt_count(context, &hash_code(&request.code), -1).await
}

pub async fn preview_claim(
    transaction: &mut Transaction<'_>,
    request: &ClaimRequest,
) -> ApiResult<ClaimPreview> {
    let VerifiedClaim { patient, doctor_id } = verify_claim(transaction, request).await?;
    // A correct preview on the last attempt must leave one for the claim itself.
    restore_claim_attempt(transaction, request).await?;
    Ok(ClaimPreview {
        name: patient.demographics.name,
        dob: patient.demographics.dob,
        sex: patient.demographics.sex,
        doctor_name: users::get_user(transaction, doctor_id).await?.name,
    })
}

pub async fn claim_patient(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    claim_id: Uuid,
    request: &ClaimRequest,
) -> ApiResult<()> {
    let VerifiedClaim {
        mut patient,
        doctor_id,
    } = verify_claim(transaction, request).await?;
    repository::mark_code_used(transaction, &hash_code(&request.code), claim_id).await?;
    match request.merge_into_patient_id {
        Some(target_id) => {
            let target_access =
                authorize_patient_access(transaction, user, target_id, Claim, RecordType::Patient)
                    .await?;
            merge_patient(transaction, &patient, &target_access).await?;
        }
        None => {
            patients::assign_to_account(transaction, &mut patient, user.id).await?;
            patients::update_patient(transaction, &patient).await?;
        }
    }

    let patient_id = request.merge_into_patient_id.unwrap_or(patient.id);
    let entry = NewAuditEntry {
        patient_id: Some(patient_id),
        ..NewAuditEntry::new(user.id, Claim, RecordType::Patient, patient.id)
    };
    write_audit_entry(transaction, entry).await?;
    transaction.publish_change(Audience::User(doctor_id), RecordType::Patient, patient.id);
    publish_patient_change(transaction, patient_id, RecordType::Patient, patient_id).await
}

/// Every refusal is the same error, so a guess does not reveal that a code exists.
async fn verify_claim(
    transaction: &mut Transaction<'_>,
    request: &ClaimRequest,
) -> ApiResult<VerifiedClaim> {
    let build_code_error = || {
        let detail = "code is wrong, used, expired or out of attempts, or dob does not match";
        ApiError::invalid_field("code", "invalid_claim_code", detail)
    };
    let code = repository::lock_unused_code(transaction, &hash_code(&request.code))
        .await?
        .filter(|code| code.attempt_count <= MAX_ATTEMPTS_PER_CODE)
        .ok_or_else(build_code_error)?;
    let patient = patients::lock_patient(transaction, code.patient_id).await?;
    if patient.demographics.dob != request.dob {
        return Err(build_code_error());
    }
    Ok(VerifiedClaim {
        patient,
        doctor_id: code.doctor_id,
    })
}
