use uuid::Uuid;

use super::{models::Order, repository};
use crate::{
    ApiResult, RecordType,
    access::{PatientAccess, authorize_patient_access, deny_patient_access},
    audit::AuditAction,
    database::Context,
    identity::{CurrentUser, Role},
};

pub async fn authorize_order_access(
    context: &mut Context,
    user: &CurrentUser,
    order_id: Uuid,
    action: AuditAction,
) -> ApiResult<(Order, PatientAccess)> {
    let order = repository::get_order(context, order_id).await?;
    // One order for a patient grants nothing on the patient's orders at other pharmacies.
    let access = if user.role == Role::Pharmacist && order.pharmacy_id != user.id {
        deny_patient_access(context, user, order.patient_id, action, RecordType::Order).await?
    } else {
        authorize_patient_access(context, user, order.patient_id, action, RecordType::Order).await?
    };
    Ok((order, access))
}
