use uuid::Uuid;

use super::{
    contact::{normalize_email, normalize_mobile_number, normalize_name},
    models::{NewUser, UpdateUserRequest},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Transaction,
    events::Audience,
    identity::{CurrentUser, Role, UserStatus},
    sessions::build_unauthenticated_error,
};

/// A professional starts as pending, and everyone else as active.
pub async fn create_user(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    user: &NewUser,
) -> ApiResult<()> {
    let status = match user.role {
        Role::Doctor | Role::Pharmacist => UserStatus::Pending,
        Role::Patient | Role::Admin => UserStatus::Active,
    };
    let normalized = NewUser {
        name: normalize_name(&user.name, user.role),
        email: normalize_email(&user.email),
        phone: normalize_mobile_number(&user.phone)?,
        password_hash: user.password_hash.clone(),
        ..*user
    };
    match repository::insert_user(transaction, user_id, &normalized, status).await {
        Err(error) if error.is_unique_violation() => Err(ApiError::conflict(
            "email_taken",
            "email already has an account",
        )),
        result => result,
    }
}

pub async fn update_user(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    changes: &UpdateUserRequest,
) -> ApiResult<()> {
    let normalized = UpdateUserRequest {
        name: changes
            .name
            .as_deref()
            .map(|name| normalize_name(name, user.role)),
        phone: changes
            .phone
            .as_deref()
            .map(normalize_mobile_number)
            .transpose()?,
        language: changes.language,
    };
    if let Some(name) = &normalized.name
        && matches!(user.role, Role::Doctor | Role::Pharmacist)
    {
        prepare_professional_rename(transaction, user.id, name).await?;
    }
    repository::update_user(transaction, user.id, &normalized).await?;
    transaction.publish_change(Audience::User(user.id), RecordType::User, user.id);
    Ok(())
}

/// A verified name cannot change. Before verification, a new name makes a new version of the
/// submission, so that an admin cannot approve a name that they have not seen.
async fn prepare_professional_rename(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    name: &str,
) -> ApiResult<()> {
    let status = repository::lock_user_status(transaction, user_id).await?;
    if name == repository::get_user(transaction, user_id).await?.name {
        return Ok(());
    }
    if status == UserStatus::Active {
        let detail = "name was verified against the licence and cannot change";
        return Err(ApiError::invalid_field("name", "name_verified", detail));
    }
    transaction.publish_change(
        Audience::Role(Role::Admin),
        RecordType::Verification,
        user_id,
    );
    repository::increment_verification_version(transaction, user_id).await
}

pub async fn set_user_status(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    status: UserStatus,
) -> ApiResult<()> {
    repository::update_status(transaction, user_id, status).await?;
    transaction.publish_change(Audience::User(user_id), RecordType::User, user_id);
    transaction.publish_change(Audience::Role(Role::Admin), RecordType::User, user_id);
    Ok(())
}

/// The session check ran before the lock, so a suspension or deletion may have committed since.
pub async fn lock_active_user(transaction: &mut Transaction<'_>, user_id: Uuid) -> ApiResult<()> {
    match repository::lock_user_status(transaction, user_id).await? {
        UserStatus::Active => Ok(()),
        _ => Err(build_unauthenticated_error("the session has ended")),
    }
}

pub async fn lock_undeleted_user(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<UserStatus> {
    match repository::lock_user_status(transaction, user_id).await? {
        UserStatus::Deleted => Err(ApiError::not_found(RecordType::User, user_id)),
        status => Ok(status),
    }
}
