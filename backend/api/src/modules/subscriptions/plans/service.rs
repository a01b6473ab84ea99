use uuid::Uuid;

use super::{models::PlanDetails, repository};
use crate::{
    ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    events::Audience,
    identity::CurrentUser,
};

pub async fn create_plan(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    id: Uuid,
    details: &PlanDetails,
) -> ApiResult<()> {
    repository::insert_plan(transaction, id, details).await?;
    record_plan_change(transaction, admin, AuditAction::Create, id).await
}

pub async fn update_plan(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    id: Uuid,
    details: &PlanDetails,
) -> ApiResult<()> {
    repository::update_plan(transaction, id, details).await?;
    record_plan_change(transaction, admin, AuditAction::Update, id).await
}

async fn record_plan_change(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    action: AuditAction,
    id: Uuid,
) -> ApiResult<()> {
    transaction.publish_change(Audience::Everyone, RecordType::Plan, id);
    let entry = NewAuditEntry::new(admin.id, action, RecordType::Plan, id);
    write_audit_entry(transaction, entry).await
}
