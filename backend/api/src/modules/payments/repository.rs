use uuid::Uuid;

use super::models::{NewPayment, Payment, PaymentStatus, StoredCharge};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
    http::{Page, PageQuery, TimeCursor},
    identity::UserStatus,
    modules::users::lock_user_status,
    ports::{Charge, PaymentPurpose},
};

/// SQLx checks only literal SQL, so the queries share their columns through a macro.
macro_rules! select_payments {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            Payment,
            "SELECT payments.id, payments.user_id, purpose AS `purpose: PaymentPurpose`, ref_id,
                    amount_pkr, payments.status AS `status: PaymentStatus`, gateway_ref,
                    checkout_url, expires_at, paid_at, refunded_at, payments.created_at,
                    users.name AS `doctor_name?`, start_at AS `appointment_start?`,
                    plan_name AS `plan_name?`, period_days AS `period_days?`
             FROM payments
             LEFT JOIN appointments ON appointments.id = ref_id
             LEFT JOIN users ON users.id = appointments.doctor_id
             LEFT JOIN plan_purchases ON plan_purchases.id = ref_id " + $clauses,
            $($argument),+
        )
    };
}

pub async fn get_payment(context: &mut Context, payment_id: Uuid) -> ApiResult<Payment> {
    let payment = select_payments!("WHERE payments.id = ?", payment_id)
        .fetch_optional(context.connection())
        .await?
        .ok_or_else(|| ApiError::not_found(RecordType::Payment, payment_id))?;
    Ok(payment.apply_expiry(context.now()))
}

pub async fn find_charge(
    context: &mut Context,
    gateway_ref: &str,
) -> ApiResult<Option<StoredCharge>> {
    let payment = select_payments!("WHERE gateway_ref = ?", gateway_ref)
        .fetch_optional(context.connection())
        .await?;
    Ok(payment.map(|payment| payment.apply_expiry(context.now()).into()))
}

/// Leaves out abandoned checkouts, in which no money moved.
pub async fn list_payments(
    context: &mut Context,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Payment>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let payments = select_payments!(
        "WHERE payments.user_id = ? AND payments.status <> 'expired'
           AND (payments.status <> 'pending' OR expires_at > ?)
           AND payments.created_at <= ? AND (payments.created_at < ? OR payments.id < ?)
         ORDER BY payments.created_at DESC, payments.id DESC LIMIT ?",
        user_id,
        context.now(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Page::from_rows(payments, page, |payment| {
        TimeCursor::new(payment.created_at, payment.id)
    }))
}

/// Locks the account's row until the transaction ends.
pub async fn lock_payer(transaction: &mut Transaction<'_>, user_id: Uuid) -> ApiResult<UserStatus> {
    lock_user_status(transaction, user_id).await
}

pub async fn insert_payment(
    context: &mut Context,
    payment: &NewPayment,
    platform_fee_paisa: u64,
    charge: &Charge,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO payments
            (id, user_id, purpose, ref_id, amount_pkr, platform_fee_paisa, status, gateway_ref,
             checkout_url, expires_at, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'pending', ?, ?, ?, ?)",
        payment.id,
        payment.user_id,
        payment.purpose,
        payment.ref_id,
        payment.amount_pkr,
        platform_fee_paisa,
        charge.gateway_ref,
        charge.checkout_url.as_str(),
        payment.expires_at,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns whether this is the first time.
pub async fn mark_checkout_opened(context: &mut Context, payment_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE payments SET checkout_opened_at = ? WHERE id = ? AND checkout_opened_at IS NULL",
        context.now(),
        payment_id,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

/// Returns false when the money was already recorded.
pub async fn set_paid(context: &mut Context, payment_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE payments SET status = 'paid', paid_at = ? WHERE id = ? AND paid_at IS NULL",
        context.now(),
        payment_id,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

/// Returns false when no refund was pending.
pub async fn set_refunded(context: &mut Context, payment_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE payments SET status = 'refunded', refunded_at = ?
         WHERE id = ? AND status = 'refund_pending'",
        context.now(),
        payment_id,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

/// Returns false when the payment's status was not `expected_status`.
pub async fn replace_status(
    context: &mut Context,
    payment_id: Uuid,
    expected_status: PaymentStatus,
    new_status: PaymentStatus,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE payments SET status = ? WHERE id = ? AND status = ?",
        new_status,
        payment_id,
        expected_status,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

/// Returns whether this is the first attempt.
pub async fn mark_refund_attempted(context: &mut Context, payment_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE payments SET refund_attempted_at = ? WHERE id = ? AND refund_attempted_at IS NULL",
        context.now(),
        payment_id,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

pub async fn list_overdue_payment_ids(context: &mut Context) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE status = 'pending' AND expires_at <= ?",
        context.now()
    );
    Ok(query.fetch_all(context.connection()).await?)
}
