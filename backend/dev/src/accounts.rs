//! The test logins of `accounts.json`, and accounts that skip sign-up and verification.

use futures_util::FutureExt;
use nabz_api::{
    ApiResult, AppState,
    database::{Context, Transaction},
    identity::{Role, UserStatus},
    modules::users::{self, Language, NewUser},
    sessions::create_session,
};
use serde::Deserialize;
use uuid::Uuid;

use crate::client::ApiClient;

#[derive(Clone, Deserialize)]
pub struct AccountDetails {
    pub role: Role,
    pub status: UserStatus,
    pub email: String,
    pub password: String,
    pub name: String,
}

/// A signed-in account. It dereferences to its client.
#[derive(Clone)]
pub struct Account {
    pub id: Uuid,
    pub details: AccountDetails,
    pub client: ApiClient,
}

impl std::ops::Deref for Account {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

pub fn read_dev_accounts() -> Vec<AccountDetails> {
    serde_json::from_str(include_str!("../accounts.json")).expect("accounts.json is valid")
}

pub async fn create_account(state: &AppState, details: AccountDetails) -> ApiResult<Account> {
    let id = Uuid::now_v7();
    let user = NewUser {
        role: details.role,
        name: details.name.clone(),
        email: details.email.clone(),
        phone: format!("0300{:07}", rand::random_range(1_000_000..10_000_000)),
        language: Language::En,
        password_hash: users::hash_password(state, details.password.clone()).await?,
    };
    let token = Context::acquire(state)
        .await?
        .run_transaction(|transaction| {
            insert_account(transaction, id, &user, details.status).boxed()
        })
        .await?;
    let client = ApiClient::new(state.config.public_url.clone()).with_token(&token);
    Ok(Account {
        id,
        details,
        client,
    })
}

async fn insert_account(
    transaction: &mut Transaction<'_>,
    id: Uuid,
    user: &NewUser,
    status: UserStatus,
) -> ApiResult<String> {
    users::create_user(transaction, id, user).await?;
    users::set_user_status(transaction, id, status).await?;
    create_session(transaction, id, None).await
}
