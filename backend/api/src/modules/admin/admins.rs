use futures_util::FutureExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiError, ApiResult, AppState, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::{Context, Transaction},
    events::Audience,
    http::{ADMIN, Created, Json, Session},
    identity::Role,
    modules::users::{self, Language, NewUser, User, validate_password},
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct NewAdminRequest {
    #[garde(length(chars, min = 2, max = 100))]
    pub name: String,
    #[garde(email, length(max = 200))]
    pub email: String,
    #[garde(length(chars, max = 32))]
    pub phone: String,
    #[garde(custom(validate_password))]
    pub password: String,
}

impl NewAdminRequest {
    async fn into_new_user(self, state: &AppState) -> ApiResult<NewUser> {
        Ok(NewUser {
            role: Role::Admin,
            name: self.name,
            email: self.email,
            phone: self.phone,
            language: Language::default(),
            password_hash: users::hash_password(state, self.password).await?,
        })
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_admin))
}

#[utoipa::path(post, path = "/admins", responses((status = CREATED, body = User)))]
async fn create_admin(
    Session { user, mut context }: Session<ADMIN>,
    Json(request): Json<NewAdminRequest>,
) -> ApiResult<Created<User>> {
    let idempotency_key = context.idempotency_key.take();
    let state = context.release();
    let new_admin = request.into_new_user(&state).await?;

    let mut context = Context::acquire(&state).await?;
    context.idempotency_key = idempotency_key;
    let admin_id = context
        .run_idempotent_transaction(|transaction, admin_id| {
            insert_admin(transaction, user.id, admin_id, &new_admin).boxed()
        })
        .await?;
    users::get_user(&mut context, admin_id).await.map(Created)
}

/// For the server's subcommand. It validates `request`, and fails while an active admin exists.
pub async fn create_first_admin(
    state: &AppState,
    request: NewAdminRequest,
) -> anyhow::Result<User> {
    request.validate()?;
    anyhow::ensure!(
        users::normalize_mobile_number(&request.phone).is_ok(),
        "phone is not a Pakistani mobile number"
    );
    let new_admin = request.into_new_user(state).await?;
    let admin_id = Uuid::now_v7();
    let mut context = Context::acquire(state).await?;
    context
        .run_transaction(|transaction| {
            insert_first_admin(transaction, admin_id, &new_admin).boxed()
        })
        .await?;
    Ok(users::get_user(&mut context, admin_id).await?)
}

/// Locks every active admin, so two admins cannot remove each other at the same time.
pub async fn ensure_not_last_admin(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    let is_admin = users::get_user(transaction, user_id).await?.role == Role::Admin;
    if is_admin && lock_active_admin_ids(transaction).await? == [user_id] {
        let detail = format!("user {user_id} is the last active admin");
        return Err(ApiError::conflict("last_admin", detail));
    }
    Ok(())
}

async fn insert_first_admin(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    new_admin: &NewUser,
) -> ApiResult<()> {
    if !lock_active_admin_ids(transaction).await?.is_empty() {
        return Err(ApiError::conflict(
            "admin_exists",
            "an active admin exists, who can create further admins in the app",
        ));
    }
    insert_admin(transaction, admin_id, admin_id, new_admin).await
}

async fn insert_admin(
    transaction: &mut Transaction<'_>,
    actor_id: Uuid,
    admin_id: Uuid,
    new_admin: &NewUser,
) -> ApiResult<()> {
    users::create_user(transaction, admin_id, new_admin).await?;
    transaction.publish_change(Audience::Role(Role::Admin), RecordType::User, admin_id);
    let entry = NewAuditEntry::new(actor_id, AuditAction::Create, RecordType::User, admin_id);
    write_audit_entry(transaction, entry).await
}

async fn lock_active_admin_ids(transaction: &mut Transaction<'_>) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM users WHERE role = 'admin' AND status = 'active' FOR UPDATE"
    );
    Ok(query.fetch_all(transaction.connection()).await?)
}
