use uuid::Uuid;

use super::{models::LabRecord, repository};
use crate::{
    ApiResult,
    RecordType::LabOrder,
    access::{PatientAccess, authorize_authored_record_access, deny_patient_access},
    audit::AuditAction,
    database::Context,
    identity::CurrentUser,
};

pub async fn authorize_lab_order_access(
    context: &mut Context,
    user: &CurrentUser,
    lab_order_id: Uuid,
    action: AuditAction,
) -> ApiResult<PatientAccess> {
    let row = repository::get_lab_order_row(context, lab_order_id).await?;
    authorize_authored_record_access(
        context,
        user,
        row.patient_id,
        Some(row.author_id),
        action,
        LabOrder,
    )
    .await
}

/// Also denies a user for whom `is_allowed` is false. A result can arrive in the meantime, so the
/// transaction checks the same rule again under its lock.
pub async fn authorize_lab_order_change(
    context: &mut Context,
    user: &CurrentUser,
    lab_order_id: Uuid,
    action: AuditAction,
    is_allowed: fn(&LabRecord, Uuid) -> bool,
) -> ApiResult<PatientAccess> {
    let row = repository::get_lab_order_row(context, lab_order_id).await?;
    if !is_allowed(&row.decrypt_record(context.keyring())?, user.id) {
        return deny_patient_access(context, user, row.patient_id, action, LabOrder).await;
    }
    authorize_lab_order_access(context, user, lab_order_id, action).await
}
