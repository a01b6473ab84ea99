//! The steps that the transitions share.

use uuid::Uuid;

use super::{
    models::{Appointment, AppointmentDetails, AppointmentStatus},
    queries::get_appointment,
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::build_access_denied_error,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::{Context, Transaction},
    events::Audience,
    identity::{CurrentUser, Role},
    modules::payments::lock_payer,
};

/// The appointment as one of its participants sees it. A doctor's read is audited, allowed or not.
pub async fn read_own_appointment(
    context: &mut Context,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Appointment> {
    let appointment = get_appointment(context, id).await?;
    let authorization = authorize_participant(&appointment, user);
    if user.role == Role::Doctor {
        let entry = NewAuditEntry {
            patient_id: Some(appointment.patient_id),
            is_denied: authorization.is_err(),
            ..NewAuditEntry::new(user.id, AuditAction::Read, RecordType::Appointment, id)
        };
        write_audit_entry(context, entry).await?;
    }
    authorization.map(|()| redact_for_user(appointment, user))
}

/// A doctor sees the reason and the home address only while the appointment is open.
pub fn redact_for_user(mut appointment: Appointment, user: &CurrentUser) -> Appointment {
    use AppointmentStatus::{Confirmed, Requested};
    if user.role == Role::Doctor && !matches!(appointment.status, Requested | Confirmed) {
        appointment.details = AppointmentDetails::default();
    }
    appointment
}

/// Locks the paying account, which guards all of its appointments, and then reads.
pub async fn lock_appointment(
    transaction: &mut Transaction<'_>,
    id: Uuid,
) -> ApiResult<Appointment> {
    let payer_id = repository::get_payer_id(transaction, id).await?;
    lock_payer(transaction, payer_id).await?;
    get_appointment(transaction, id).await
}

pub async fn lock_own_appointment(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Appointment> {
    let appointment = lock_appointment(transaction, id).await?;
    authorize_participant(&appointment, user)?;
    Ok(appointment)
}

fn authorize_participant(appointment: &Appointment, user: &CurrentUser) -> ApiResult<()> {
    let is_visible_to_doctor = user.id == appointment.doctor_id && !appointment.is_unpaid_hold;
    if user.id == appointment.user_id || is_visible_to_doctor {
        Ok(())
    } else {
        Err(build_access_denied_error(RecordType::Appointment))
    }
}

/// Records that the account agreed to share the patient's data with the appointment's doctor.
pub async fn record_consent(
    transaction: &mut Transaction<'_>,
    appointment: &Appointment,
) -> ApiResult<()> {
    let entry = NewAuditEntry {
        patient_id: Some(appointment.patient_id),
        ..NewAuditEntry::new(
            appointment.user_id,
            AuditAction::Consent,
            RecordType::Appointment,
            appointment.id,
        )
    };
    write_audit_entry(transaction, entry).await
}

pub fn publish_appointment_change(transaction: &mut Transaction<'_>, appointment: &Appointment) {
    for user_id in [appointment.user_id, appointment.doctor_id] {
        transaction.publish_change(
            Audience::User(user_id),
            RecordType::Appointment,
            appointment.id,
        );
    }
    if appointment.report_status.is_some() {
        let audience = Audience::Role(Role::Admin);
        transaction.publish_change(audience, RecordType::Appointment, appointment.id);
    }
}

pub fn build_transition_error(appointment: &Appointment, transition: &str) -> ApiError {
    let detail = format!(
        "status {:?} does not allow {transition}",
        appointment.status
    );
    ApiError::conflict("appointment_changed", detail)
}
