use futures_util::FutureExt;
use uuid::Uuid;

use super::{
    models::{ExtendSubscriptionRequest, Subscription, SubscriptionStatus},
    plans::get_plan,
    repository,
};
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    access::build_access_denied_error,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::{Context, Transaction},
    events::Audience,
    identity::{CurrentUser, Role},
    modules::{
        notifications::{
            NotificationKind::{SubscriptionActivated, SubscriptionCancelled, SubscriptionExpired},
            create_notification,
        },
        payments::{self, NewPayment, PAYMENT_TIMEOUT},
        users,
    },
    ports::PaymentPurpose,
};

pub async fn purchase_plan(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    plan_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<()> {
    users::lock_active_user(transaction, user_id).await?;
    let plan = get_plan(transaction, plan_id).await?.details;
    if plan.is_retired {
        return Err(ApiError::conflict(
            "plan_retired",
            format!("plan {plan_id} is retired"),
        ));
    }
    let purchase_id = Uuid::now_v7();
    repository::insert_purchase(transaction, purchase_id, plan_id, &plan).await?;
    let payment = NewPayment {
        id: payment_id,
        user_id,
        purpose: PaymentPurpose::Subscription,
        ref_id: purchase_id,
        amount_pkr: plan.price_pkr,
        expires_at: transaction.now() + PAYMENT_TIMEOUT,
    };
    payments::create_payment(transaction, &payment).await
}

/// Applies a paid purchase. The caller has locked the account.
pub async fn activate_subscription(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    purchase_id: Uuid,
) -> ApiResult<()> {
    let purchase = repository::get_purchase(transaction, purchase_id).await?;
    let id = repository::upsert_subscription(transaction, user_id, &purchase).await?;
    add_days(transaction, user_id, id, purchase.period_days).await
}

pub async fn extend_subscription(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    id: Uuid,
    request: &ExtendSubscriptionRequest,
) -> ApiResult<()> {
    let user_id = repository::get_subscription(transaction, id).await?.user_id;
    users::lock_undeleted_user(transaction, user_id).await?;
    add_days(transaction, user_id, id, request.day_count).await?;
    audit_admin_change(transaction, admin, id, &request.reason).await
}

pub async fn cancel_own_subscription(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<()> {
    let subscription = lock_subscription(transaction, id).await?;
    if subscription.user_id != user.id {
        return Err(build_access_denied_error(RecordType::Subscription));
    }
    cancel_active_subscription(transaction, &subscription).await
}

pub async fn revoke_subscription(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let subscription = lock_subscription(transaction, id).await?;
    cancel_active_subscription(transaction, &subscription).await?;
    create_notification(transaction, subscription.user_id, SubscriptionCancelled, id).await?;
    audit_admin_change(transaction, admin, id, reason).await
}

pub async fn cancel_subscriptions_of_user(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    payments::lock_payer(transaction, user_id).await?;
    for id in repository::list_active_ids(transaction, user_id).await? {
        repository::set_cancelled(transaction, id).await?;
        publish_subscription_change(transaction, user_id, id);
    }
    Ok(())
}

/// Stores the expiry, which reads already report, and sends its notice.
pub async fn expire_subscriptions(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    let ids = repository::list_overdue_ids(&mut context).await?;
    context
        .run_transaction_for_each(ids, |transaction, id| {
            expire_subscription(transaction, id).boxed()
        })
        .await
}

async fn expire_subscription(transaction: &mut Transaction<'_>, id: Uuid) -> ApiResult<()> {
    let user_id = lock_subscription(transaction, id).await?.user_id;
    if repository::set_expired(transaction, id).await? {
        publish_subscription_change(transaction, user_id, id);
        create_notification(transaction, user_id, SubscriptionExpired, id).await?;
    }
    Ok(())
}

/// Locks the account, which guards its subscriptions, and then reads.
async fn lock_subscription(transaction: &mut Transaction<'_>, id: Uuid) -> ApiResult<Subscription> {
    let user_id = repository::get_subscription(transaction, id).await?.user_id;
    payments::lock_payer(transaction, user_id).await?;
    repository::get_subscription(transaction, id).await
}

async fn add_days(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    id: Uuid,
    day_count: u32,
) -> ApiResult<()> {
    repository::add_days(transaction, id, day_count).await?;
    publish_subscription_change(transaction, user_id, id);
    create_notification(transaction, user_id, SubscriptionActivated, id).await
}

async fn cancel_active_subscription(
    transaction: &mut Transaction<'_>,
    subscription: &Subscription,
) -> ApiResult<()> {
    if subscription.status != SubscriptionStatus::Active {
        let detail = format!(
            "status {:?} does not allow cancellation",
            subscription.status
        );
        return Err(ApiError::conflict("subscription_not_active", detail));
    }
    publish_subscription_change(transaction, subscription.user_id, subscription.id);
    repository::set_cancelled(transaction, subscription.id).await
}

async fn audit_admin_change(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let entry = NewAuditEntry {
        reason: Some(reason.to_owned()),
        ..NewAuditEntry::new(admin.id, AuditAction::Update, RecordType::Subscription, id)
    };
    write_audit_entry(transaction, entry).await
}

fn publish_subscription_change(transaction: &mut Transaction<'_>, user_id: Uuid, id: Uuid) {
    for audience in [Audience::User(user_id), Audience::Role(Role::Admin)] {
        transaction.publish_change(audience, RecordType::Subscription, id);
    }
}
