//! The audit writer. An entry names who did what to which record, and holds no clinical content.

use serde::{Deserialize, Serialize};
use sqlx::QueryBuilder;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{ApiResult, RecordType, database::Context};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AuditAction {
    Read,
    Create,
    Update,
    Delete,
    Approve,
    Reject,
    Suspend,
    Restore,
    Refund,
    Retry,
    Claim,
    Consent,
}

pub struct NewAuditEntry {
    pub actor_id: Uuid,
    pub action: AuditAction,
    pub target_type: RecordType,
    pub target_id: Uuid,
    pub patient_id: Option<Uuid>,
    pub is_denied: bool,
    /// The reason that an admin gave.
    pub reason: Option<String>,
}

impl NewAuditEntry {
    pub fn new(
        actor_id: Uuid,
        action: AuditAction,
        target_type: RecordType,
        target_id: Uuid,
    ) -> Self {
        Self {
            actor_id,
            action,
            target_type,
            target_id,
            patient_id: None,
            is_denied: false,
            reason: None,
        }
    }
}

pub async fn write_audit_entry(context: &mut Context, entry: NewAuditEntry) -> ApiResult<()> {
    write_audit_entries(context, &[entry]).await
}

pub async fn write_audit_entries(
    context: &mut Context,
    entries: &[NewAuditEntry],
) -> ApiResult<()> {
    if entries.is_empty() {
        return Ok(());
    }
    let now = context.now();
    QueryBuilder::new(
        "INSERT INTO audit_entries
            (id, actor_id, action, target_type, target_id, patient_id, is_denied, reason,
             created_at) ",
    )
    .push_values(entries, |mut values, entry| {
        values
            .push_bind(Uuid::now_v7())
            .push_bind(entry.actor_id)
            .push_bind(entry.action)
            .push_bind(entry.target_type)
            .push_bind(entry.target_id)
            .push_bind(entry.patient_id)
            .push_bind(entry.is_denied)
            .push_bind(&entry.reason)
            .push_bind(now);
    })
    .build()
    .execute(context.connection())
    .await?;
    Ok(())
}
