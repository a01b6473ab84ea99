//! Who may edit or delete a record. The managing account changes any entry of the medical history.
//! A doctor changes only their own, because an entry keeps no earlier version.

use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::{PatientAccess, audit_and_grant_access, authorize_patient_access};
use crate::{
    ApiError, ApiResult, RecordType,
    audit::AuditAction,
    database::Context,
    identity::{CurrentUser, Role},
};

/// A table with the columns `id`, `patient_id` and `author_column`.
pub struct AuthoredTable {
    pub name: &'static str,
    pub author_column: &'static str,
    pub record_type: RecordType,
}

impl AuthoredTable {
    /// [`authorize_record_change`] for the row `record_id`. It takes no lock, because the author of
    /// a row never changes.
    pub async fn authorize_change(
        &self,
        context: &mut Context,
        user: &CurrentUser,
        patient_id: Uuid,
        record_id: Uuid,
        action: AuditAction,
    ) -> ApiResult<PatientAccess> {
        let Self {
            name,
            author_column,
            record_type,
        } = *self;
        let statement =
            format!("SELECT {author_column} FROM {name} WHERE id = ? AND patient_id = ?");
        let author_id = sqlx::query_scalar(AssertSqlSafe(statement))
            .bind(record_id)
            .bind(patient_id)
            .fetch_optional(context.connection())
            .await?;
        let Some(author_id) = author_id else {
            // A user without access must not learn which records exist.
            authorize_patient_access(context, user, patient_id, action, record_type).await?;
            return Err(ApiError::not_found(record_type, record_id));
        };
        authorize_record_change(context, user, patient_id, author_id, action, record_type).await
    }
}

/// [`authorize_patient_access`] that also denies every doctor but `author_id`.
pub async fn authorize_record_change(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    author_id: Uuid,
    action: AuditAction,
    record_type: RecordType,
) -> ApiResult<PatientAccess> {
    if user.role != Role::Patient && user.id != author_id {
        return deny_patient_access(context, user, patient_id, action, record_type).await;
    }
    authorize_patient_access(context, user, patient_id, action, record_type).await
}

/// Always fails with the 403, and audits the attempt as denied. Call it instead of
/// [`authorize_patient_access`], which would audit the attempt as allowed.
pub async fn deny_patient_access(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    action: AuditAction,
    record_type: RecordType,
) -> ApiResult<PatientAccess> {
    audit_and_grant_access(context, user, patient_id, action, record_type, None).await
}
