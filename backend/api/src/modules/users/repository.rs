use uuid::Uuid;

use super::models::{Credentials, Language, NewUser, UpdateUserRequest, User};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
    identity::{Role, UserStatus},
};

pub async fn get_user(context: &mut Context, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT users.id, role AS `role: Role`, status AS `status: UserStatus`, name, email, phone,
                language AS `language: Language`, patients.id AS `patient_id?`, users.created_at
         FROM users
         LEFT JOIN patients ON patients.owner_user_id = users.id AND patients.is_account_holder
         WHERE users.id = ?",
        user_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::User, user_id))
}

/// `email` is normalized and must match exactly. The column's collation also equates accented
/// spellings, each of which would get its own attempt counter.
pub async fn find_credentials(
    context: &mut Context,
    email: &str,
) -> ApiResult<Option<Credentials>> {
    let row = sqlx::query!(
        "SELECT id, email, status AS `status: UserStatus`, password_hash FROM users
         WHERE email = ? AND status <> 'deleted'",
        email,
    )
    .fetch_optional(context.connection())
    .await?;
    Ok(row.filter(|row| row.email == email).map(|row| Credentials {
        id: row.id,
        status: row.status,
        password_hash: row.password_hash,
    }))
}

/// Locks the account's row, which serializes its payments and the changes to its status.
pub async fn lock_user_status(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<UserStatus> {
    sqlx::query!(
        "SELECT status AS `status: UserStatus` FROM users WHERE id = ? FOR UPDATE",
        user_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .map(|row| row.status)
    .ok_or_else(|| ApiError::not_found(RecordType::User, user_id))
}

pub async fn lock_password_hash(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<String> {
    let query = sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE id = ? FOR UPDATE",
        user_id
    );
    Ok(query.fetch_one(transaction.connection()).await?)
}

pub async fn insert_user(
    context: &mut Context,
    user_id: Uuid,
    user: &NewUser,
    status: UserStatus,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO users
            (id, role, status, name, email, phone, language, password_hash, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        user_id,
        user.role,
        status,
        user.name,
        user.email,
        user.phone,
        user.language,
        user.password_hash,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_user(
    context: &mut Context,
    user_id: Uuid,
    changes: &UpdateUserRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users
         SET name = COALESCE(?, name), phone = COALESCE(?, phone), language = COALESCE(?, language)
         WHERE id = ? AND status <> 'deleted'",
        changes.name,
        changes.phone,
        changes.language,
        user_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn increment_verification_version(context: &mut Context, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE verifications SET version = version + 1 WHERE user_id = ?",
        user_id
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn update_status(
    context: &mut Context,
    user_id: Uuid,
    status: UserStatus,
) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET status = ? WHERE id = ?", status, user_id)
        .execute(context.connection())
        .await?;
    Ok(())
}

pub async fn set_password_hash(
    context: &mut Context,
    user_id: Uuid,
    password_hash: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = ? WHERE id = ?",
        password_hash,
        user_id
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
