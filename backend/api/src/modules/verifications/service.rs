use uuid::Uuid;

use super::{
    models::{
        LicenceSubmission, OwnVerification, RejectVerificationRequest, SubmitVerificationRequest,
        VerificationReview, VerificationStatus,
    },
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::{Context, Transaction},
    events::Audience,
    http::PageQuery,
    identity::{CurrentUser, Role, UserStatus},
    modules::{
        doctors,
        files::{self, File, FileParent},
        notifications::{NotificationKind, create_notification, notify_admins},
        open_activity::cancel_open_activity,
        pharmacies::{self, VerifiedPharmacy},
        users::{self, UpdateUserRequest},
    },
    sessions::build_unauthenticated_error,
    text::normalize_digits,
};

pub async fn get_own_verification(
    context: &mut Context,
    user_id: Uuid,
) -> ApiResult<OwnVerification> {
    Ok(OwnVerification {
        submission: repository::find_submission(context, user_id).await?,
        licence_file: find_licence_file(context, user_id).await?,
    })
}

pub async fn get_review(context: &mut Context, user_id: Uuid) -> ApiResult<VerificationReview> {
    let submission = get_submission(context, user_id).await?;
    Ok(VerificationReview {
        user: users::get_user(context, user_id).await?,
        licence_file: find_licence_file(context, user_id).await?,
        is_duplicate_licence: repository::is_duplicate_licence(
            context,
            user_id,
            &submission.licence_no,
        )
        .await?,
        submission,
    })
}

/// Replaces any earlier submission, and makes the account pending even if it was active.
pub async fn submit_verification(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    request: &SubmitVerificationRequest,
) -> ApiResult<()> {
    validate_role_fields(user.role, request)?;
    let status = users::lock_user_status(transaction, user.id).await?;
    if matches!(status, UserStatus::Suspended | UserStatus::Deleted) {
        return Err(build_unauthenticated_error("the session has ended"));
    }

    let parent = FileParent::Verification { user_id: user.id };
    files::attach_file(transaction, request.licence_file_id, user.id, parent).await?;
    let previous = repository::find_submission(transaction, user.id).await?;
    if let Some(previous) = &previous
        && previous.licence_file_id != request.licence_file_id
    {
        files::delete_file(transaction, previous.licence_file_id).await?;
    }
    let licence_no = normalize_digits(&request.licence_no).to_ascii_uppercase();
    repository::upsert_submission(transaction, user.id, &licence_no, request).await?;
    set_account_status(transaction, user.id, UserStatus::Pending).await?;
    // After the status change, because an active professional cannot be renamed.
    let changes = UpdateUserRequest {
        name: request.name.clone(),
        ..Default::default()
    };
    users::update_user(transaction, user, &changes).await?;

    // A correction to a submission that is already in the queue needs no second notice.
    if previous.is_none_or(|previous| previous.status != VerificationStatus::Pending) {
        let kind = NotificationKind::VerificationSubmitted;
        notify_admins(transaction, kind, user.id).await?;
    }
    Ok(())
}

pub async fn approve_verification(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    user_id: Uuid,
    version: u32,
) -> ApiResult<()> {
    let submission = lock_pending_submission(transaction, user_id, version).await?;
    save_profile(transaction, user_id, &submission).await?;
    repository::update_status(transaction, user_id, VerificationStatus::Approved, None).await?;
    set_account_status(transaction, user_id, UserStatus::Active).await?;
    let entry = NewAuditEntry::new(
        admin_id,
        AuditAction::Approve,
        RecordType::Verification,
        user_id,
    );
    write_audit_entry(transaction, entry).await?;
    let kind = NotificationKind::VerificationApproved;
    create_notification(transaction, user_id, kind, user_id).await
}

pub async fn reject_verification(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    user_id: Uuid,
    request: &RejectVerificationRequest,
) -> ApiResult<()> {
    lock_pending_submission(transaction, user_id, request.version).await?;
    let reason = Some(request.reason.as_str());
    repository::update_status(transaction, user_id, VerificationStatus::Rejected, reason).await?;
    set_account_status(transaction, user_id, UserStatus::Rejected).await?;
    // A previously verified professional can have appointments or orders that they cannot open.
    cancel_open_activity(transaction, user_id).await?;
    let entry = NewAuditEntry {
        reason: Some(request.reason.clone()),
        ..NewAuditEntry::new(
            admin_id,
            AuditAction::Reject,
            RecordType::Verification,
            user_id,
        )
    };
    write_audit_entry(transaction, entry).await?;
    let kind = NotificationKind::VerificationRejected;
    create_notification(transaction, user_id, kind, user_id).await
}

fn validate_role_fields(role: Role, request: &SubmitVerificationRequest) -> ApiResult<()> {
    let fields = [
        ("specialty", Role::Doctor, request.specialty.is_some()),
        (
            "pharmacyName",
            Role::Pharmacist,
            request.pharmacy_name.is_some(),
        ),
        ("address", Role::Pharmacist, request.address.is_some()),
        ("city", Role::Pharmacist, request.city.is_some()),
    ];
    for (field, field_role, is_present) in fields {
        if is_present != (role == field_role) {
            let code = if is_present { "invalid" } else { "required" };
            let detail = format!("{field} is required of role {field_role:?} and of no other");
            return Err(ApiError::invalid_field(field, code, detail));
        }
    }
    Ok(())
}

async fn get_submission(context: &mut Context, user_id: Uuid) -> ApiResult<LicenceSubmission> {
    repository::find_submission(context, user_id)
        .await?
        .ok_or_else(|| ApiError::not_found(RecordType::Verification, user_id))
}

async fn find_licence_file(context: &mut Context, user_id: Uuid) -> ApiResult<Option<File>> {
    let page = files::list_files_of_parent(context, user_id, &PageQuery::default()).await?;
    Ok(page.items.into_iter().next())
}

/// The version check stops an admin from deciding on a document that they have not seen.
async fn lock_pending_submission(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    version: u32,
) -> ApiResult<LicenceSubmission> {
    let user_status = users::lock_user_status(transaction, user_id).await?;
    let submission = get_submission(transaction, user_id).await?;
    if user_status != UserStatus::Pending || submission.status != VerificationStatus::Pending {
        let detail = format!("user {user_id} has no pending verification");
        return Err(ApiError::conflict("verification_not_pending", detail));
    }
    if submission.version != version {
        let detail = format!(
            "version {version} is not the latest, {}",
            submission.version
        );
        return Err(ApiError::conflict("verification_changed", detail));
    }
    Ok(submission)
}

async fn save_profile(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    submission: &LicenceSubmission,
) -> ApiResult<()> {
    let licence_no = &submission.licence_no;
    if let Some(specialty) = submission.specialty {
        let name = users::get_user(transaction, user_id).await?.name;
        doctors::save_verified_doctor(transaction, user_id, &name, specialty, licence_no).await?;
    }
    if let (Some(pharmacy_name), Some(address)) = (&submission.pharmacy_name, &submission.address) {
        let pharmacy = VerifiedPharmacy {
            pharmacy_name,
            licence_no,
            address,
            city: submission.city,
        };
        pharmacies::save_verified_pharmacy(transaction, user_id, pharmacy).await?;
    }
    Ok(())
}

async fn set_account_status(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    status: UserStatus,
) -> ApiResult<()> {
    for audience in [Audience::User(user_id), Audience::Role(Role::Admin)] {
        transaction.publish_change(audience, RecordType::Verification, user_id);
    }
    users::set_user_status(transaction, user_id, status).await
}
