use std::net::IpAddr;

use chrono::TimeDelta;
use futures_util::FutureExt;
use serde::{Deserialize, Serialize};

use super::{models::ResetPasswordRequest, service::SIGN_IN_LIMIT};
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    jobs::{Job, enqueue_job, enqueue_mail},
    modules::users::{self, Language, User},
    ports::Mail,
    rate_limits::AttemptLimit,
    sessions::end_user_sessions,
    text::normalize_digits,
};

const TABLE: &str = "password_resets";
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const CODE_REQUEST_LIMIT: AttemptLimit = AttemptLimit {
    name: "reset code request",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};
const CODE_ENTRY_LIMIT: AttemptLimit = AttemptLimit {
    name: "reset code entry",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

/// The account is looked up in this job, so the request does the same work for every address and
/// its duration does not reveal whether one is registered.
#[derive(Serialize, Deserialize)]
pub struct SendResetCode {
    email: String,
}

impl Job for SendResetCode {
    const KIND: &'static str = "send_reset_code";

    async fn run(self, state: AppState) -> ApiResult<()> {
        let mut context = Context::acquire(&state).await?;
        context
            .run_transaction(|transaction| issue_reset_code(transaction, &self.email).boxed())
            .await
    }
}

pub async fn request_reset_code(state: &AppState, email: &str, ip: IpAddr) -> ApiResult<()> {
    let job = SendResetCode {
        email: users::normalize_email(email),
    };
    let mut context = Context::acquire(state).await?;
    CODE_REQUEST_LIMIT
        .count_attempt(&mut context, &job.email, ip)
        .await?;
    context
        .run_transaction(|transaction| enqueue_job(transaction, &job).boxed())
        .await
}

pub async fn reset_password(
    state: &AppState,
    request: ResetPasswordRequest,
    ip: IpAddr,
) -> ApiResult<()> {
    let email = users::normalize_email(&request.email);
    let code: String = normalize_digits(&request.code)
        .chars()
        .filter(char::is_ascii_digit)
        .collect();
    CODE_ENTRY_LIMIT
        .count_attempt(&mut Context::acquire(state).await?, &email, ip)
        .await?;
    let password_hash = users::hash_password(state, request.password).await?;
    let mut context = Context::acquire(state).await?;
    context
        .run_transaction(|transaction| {
            redeem_reset_code(transaction, &email, &code, &password_hash).boxed()
        })
        .await
}

async fn issue_reset_code(transaction: &mut Transaction<'_>, email: &str) -> ApiResult<()> {
    let Some(credentials) = users::find_credentials(transaction, email).await? else {
        return Ok(());
    };
    let user = users::get_user(transaction, credentials.id).await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "REPLACE INTO password_resets (id, ciphertext, expires_at) VALUES (?, ?, ?)",
        user.id,
        transaction.keyring().encrypt_json(TABLE, user.id, &code)?,
        transaction.now() + CODE_LIFETIME,
    )
    .execute(transaction.connection())
    .await?;
    enqueue_mail(transaction, compose_reset_mail(user, &code)).await
}

async fn redeem_reset_code(
    transaction: &mut Transaction<'_>,
    email: &str,
    code: &str,
    password_hash: &str,
) -> ApiResult<()> {
    let build_code_error =
        || ApiError::invalid_field("code", "invalid_code", "code is wrong, used or expired");
    let user_id = users::find_credentials(transaction, email)
        .await?
        .ok_or_else(build_code_error)?
        .id;
    let ciphertext = sqlx::query_scalar!(
        "SELECT ciphertext FROM password_resets WHERE id = ? AND expires_at > ? FOR UPDATE",
        user_id,
        transaction.now(),
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(build_code_error)?;
    let expected_code: String = transaction
        .keyring()
        .decrypt_json(TABLE, user_id, &ciphertext)?;
    if code != expected_code {
        return Err(build_code_error());
    }

    sqlx::query!("DELETE FROM password_resets WHERE id = ?", user_id)
        .execute(transaction.connection())
        .await?;
    users::set_password_hash(transaction, user_id, password_hash).await?;
    SIGN_IN_LIMIT.reset_attempts(transaction, email).await?;
    end_user_sessions(transaction, user_id, None).await
}

fn compose_reset_mail(user: User, code: &str) -> Mail {
    let minutes = CODE_LIFETIME.num_minutes();
    let (subject, body) = match user.language {
        Language::En => (
            "Your Nabz password reset code",
            format!(
                "Your code is {code}. It works once, for {minutes} minutes.\n\n\
                 If you didn't ask for it, ignore this email. Your password stays the same."
            ),
        ),
        Language::Ur => (
            "نبض کا پاس ورڈ بدلنے کا کوڈ",
            format!(
                "آپ کا کوڈ {code} ہے۔ یہ {minutes} منٹ تک، صرف ایک بار کام کرے گا۔\n\n\
                 اگر آپ نے کوڈ نہیں مانگا تو اس ای میل کو نظر انداز کر دیں۔"
            ),
        ),
    };
    Mail {
        to: user.email,
        subject: subject.to_owned(),
        body,
    }
}
