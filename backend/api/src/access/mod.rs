//! Who may open a patient's records. Record queries take a [`PatientAccess`], which only this
//! module constructs, so no handler can skip the check or its audit entry.

mod authorship;
mod publication;
mod record_table;

use uuid::Uuid;

pub use authorship::{AuthoredTable, authorize_record_change, deny_patient_access};
pub use publication::publish_patient_change;
pub use record_table::{RecordIds, RecordTable};

use crate::{
    ApiError, ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Context,
    identity::{CurrentUser, Role},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Relationship {
    /// The account that manages the patient.
    Owner,
    /// The patient's creator, or a doctor with a confirmed appointment.
    TreatingDoctor,
    /// A doctor without an active appointment, who keeps only the records that they authored.
    Author,
    /// A pharmacist with an order for the patient, who sees only what was shared.
    Pharmacy,
}

/// Proof that a user may access one patient's records.
#[derive(Clone, Copy, Debug)]
pub struct PatientAccess {
    patient_id: Uuid,
    user_id: Uuid,
    relationship: Relationship,
}

impl PatientAccess {
    pub fn patient_id(&self) -> Uuid {
        self.patient_id
    }

    pub fn user_id(&self) -> Uuid {
        self.user_id
    }

    pub fn relationship(&self) -> Relationship {
        self.relationship
    }

    /// When set, a query returns only rows that this doctor authored.
    pub fn author_filter(&self) -> Option<Uuid> {
        (self.relationship == Relationship::Author).then_some(self.user_id)
    }
}

/// Audits every attempt by anyone but a patient account, allowed or denied. Call it before the
/// transaction that uses the result: a rollback would erase the entry of a denied attempt.
pub async fn authorize_patient_access(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    action: AuditAction,
    record_type: RecordType,
) -> ApiResult<PatientAccess> {
    let relationship = find_relationship(context, user, patient_id, action, record_type).await?;
    audit_and_grant_access(context, user, patient_id, action, record_type, relationship).await
}

/// [`authorize_patient_access`] for one record that `doctor_id` authored. It also denies, and
/// audits as denied, another doctor who keeps only their own records.
pub async fn authorize_authored_record_access(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    doctor_id: Option<Uuid>,
    action: AuditAction,
    record_type: RecordType,
) -> ApiResult<PatientAccess> {
    let relationship = find_relationship(context, user, patient_id, action, record_type)
        .await?
        .filter(|relationship| *relationship != Relationship::Author || doctor_id == Some(user.id));
    audit_and_grant_access(context, user, patient_id, action, record_type, relationship).await
}

async fn find_relationship(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    action: AuditAction,
    record_type: RecordType,
) -> ApiResult<Option<Relationship>> {
    if user.patient_id == Some(patient_id) {
        return Ok(Some(Relationship::Owner));
    }
    let patient = sqlx::query!(
        "SELECT owner_user_id, created_by_doctor_id FROM patients WHERE id = ?",
        patient_id
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Patient, patient_id))?;

    Ok(match user.role {
        Role::Patient if patient.owner_user_id == Some(user.id) => Some(Relationship::Owner),
        Role::Doctor if patient.created_by_doctor_id == Some(user.id) => {
            Some(Relationship::TreatingDoctor)
        }
        Role::Doctor => {
            find_doctor_relationship(context, user.id, patient_id, action, record_type).await?
        }
        Role::Pharmacist if record_type == RecordType::Order => {
            find_pharmacy_relationship(context, user.id, patient_id).await?
        }
        _ => None,
    })
}

async fn audit_and_grant_access(
    context: &mut Context,
    user: &CurrentUser,
    patient_id: Uuid,
    action: AuditAction,
    record_type: RecordType,
    relationship: Option<Relationship>,
) -> ApiResult<PatientAccess> {
    if user.role != Role::Patient {
        let entry = NewAuditEntry {
            patient_id: Some(patient_id),
            is_denied: relationship.is_none(),
            ..NewAuditEntry::new(user.id, action, record_type, patient_id)
        };
        write_audit_entry(context, entry).await?;
    }

    let relationship = relationship.ok_or_else(|| build_access_denied_error(record_type))?;
    Ok(PatientAccess {
        patient_id,
        user_id: user.id,
        relationship,
    })
}

/// The 403 for a user whose role fits the operation but who has no claim on the record.
pub fn build_access_denied_error(record_type: RecordType) -> ApiError {
    ApiError::forbidden(
        "access_denied",
        format!("the user has no access to this {record_type:?} record"),
    )
}

async fn find_doctor_relationship(
    context: &mut Context,
    doctor_id: Uuid,
    patient_id: Uuid,
    action: AuditAction,
    record_type: RecordType,
) -> ApiResult<Option<Relationship>> {
    let appointment = sqlx::query!(
        "SELECT id FROM appointments
         WHERE patient_id = ? AND doctor_id = ? AND status = 'confirmed' LIMIT 1",
        patient_id,
        doctor_id,
    )
    .fetch_optional(context.connection())
    .await?;
    if appointment.is_some() {
        return Ok(Some(Relationship::TreatingDoctor));
    }

    use RecordType::{LabOrder, Prescription, SafetyCheck, Timeline, VisitNote};
    let is_author = match (record_type, action) {
        (_, AuditAction::Create) => false,
        (SafetyCheck, _) => has_prescribed(context, doctor_id, patient_id).await?,
        (LabOrder | Prescription | Timeline | VisitNote, _) => {
            has_treated(context, doctor_id, patient_id).await?
                || has_prescribed(context, doctor_id, patient_id).await?
        }
        _ => false,
    };
    Ok(is_author.then_some(Relationship::Author))
}

async fn has_prescribed(
    context: &mut Context,
    doctor_id: Uuid,
    patient_id: Uuid,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM prescriptions WHERE patient_id = ? AND doctor_id = ? LIMIT 1",
        patient_id,
        doctor_id,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

/// A completed appointment counts, so that its note can be written afterwards. A claim code
/// counts, because it marks the creator of a patient that was merged into this one.
async fn has_treated(context: &mut Context, doctor_id: Uuid, patient_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT doctor_id FROM appointments
         WHERE patient_id = ? AND doctor_id = ? AND status = 'completed'
         UNION ALL SELECT doctor_id FROM visit_notes WHERE patient_id = ? AND doctor_id = ?
         UNION ALL SELECT author_id FROM lab_orders WHERE patient_id = ? AND author_id = ?
         UNION ALL SELECT doctor_id FROM claim_codes WHERE patient_id = ? AND doctor_id = ?
         LIMIT 1",
        patient_id,
        doctor_id,
        patient_id,
        doctor_id,
        patient_id,
        doctor_id,
        patient_id,
        doctor_id,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

async fn find_pharmacy_relationship(
    context: &mut Context,
    pharmacy_id: Uuid,
    patient_id: Uuid,
) -> ApiResult<Option<Relationship>> {
    let order = sqlx::query!(
        "SELECT id FROM orders WHERE patient_id = ? AND pharmacy_id = ? LIMIT 1",
        patient_id,
        pharmacy_id
    )
    .fetch_optional(context.connection())
    .await?;
    Ok(order.map(|_| Relationship::Pharmacy))
}
