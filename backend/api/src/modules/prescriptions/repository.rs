use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    models::{
        AllergyOverview, Prescription, PrescriptionFilter, PrescriptionItem, SafetyOverride,
        count_remaining_fills,
    },
    versions::decrypt_content,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
};

pub struct StoredVersion {
    pub prescription: Prescription,
    pub allergies: AllergyOverview,
    pub safety_override: Option<SafetyOverride>,
}

struct VersionRow {
    id: Uuid,
    patient_id: Uuid,
    doctor_id: Uuid,
    appointment_id: Option<Uuid>,
    latest_version: u32,
    created_at: DateTime<Utc>,
    deleted_at: Option<DateTime<Utc>>,
    version_id: Uuid,
    version: u32,
    updated_at: DateTime<Utc>,
    ciphertext: Vec<u8>,
    fill_count: u32,
    open_order_id: Option<Uuid>,
}

impl VersionRow {
    fn decrypt(self, context: &Context) -> ApiResult<StoredVersion> {
        let content = decrypt_content(context.keyring(), self.version_id, &self.ciphertext)?;
        let today = context.today();
        let items = content.items.into_iter();
        let prescription = Prescription {
            id: self.id,
            patient_id: self.patient_id,
            doctor_id: self.doctor_id,
            appointment_id: self.appointment_id,
            version: self.version,
            latest_version: self.latest_version,
            prescriber: content.prescriber,
            items: items
                .map(|item| PrescriptionItem::from_issued(item, today))
                .collect(),
            notes: content.notes,
            refill_count: content.refill_count,
            remaining_fill_count: count_remaining_fills(content.refill_count, self.fill_count),
            open_order_id: self.open_order_id,
            created_at: self.created_at,
            updated_at: self.updated_at,
            deleted: self.deleted_at.is_some(),
        };
        Ok(StoredVersion {
            prescription,
            allergies: content.allergies,
            safety_override: content.safety_override,
        })
    }
}

/// SQLx checks only literal SQL, so the queries share their columns through a macro.
macro_rules! select_versions {
    ($($clause:literal)+; $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            VersionRow,
            "SELECT /*+ NO_RANGE_OPTIMIZATION(p) */
                    p.id, patient_id, doctor_id, appointment_id, p.version AS latest_version,
                    p.created_at, deleted_at, fill_count, open_order_id, v.id AS version_id,
                    v.version, v.created_at AS updated_at, ciphertext"
                $(+ " " + $clause)+,
            $($argument),+
        )
    };
}

macro_rules! fetch_page_rows {
    ($context:expr, $access:expr, $page:expr $(, $conditions:literal, $($argument:expr),+)?) => {
        select_versions!(
            "FROM prescriptions p FORCE INDEX (prescriptions_patient)
             STRAIGHT_JOIN prescription_versions v ON v.id = p.current_version_id
             WHERE p.patient_id = ? AND p.deleted_at IS NULL"
            $($conditions)?
            "ORDER BY p.created_at DESC, p.id DESC LIMIT ?";
            $access.patient_id(), $($($argument,)+)? $page.fetch_limit()
        )
        .fetch_all($context.connection())
        .await?
    };
}

/// Newest first, without deleted prescriptions. A patient has few, so planning costs more than
/// reading: the cursor is a filter and not an index range, and unused filters are left out.
pub async fn list_prescriptions(
    context: &mut Context,
    access: &PatientAccess,
    filter: &PrescriptionFilter,
    page: &PageQuery,
) -> ApiResult<Page<Prescription>> {
    let (author_id, cursor) = (access.author_filter(), page.decode_time_cursor()?);
    let rows = match (author_id, filter.doctor_id, filter.appointment_id, cursor) {
        (None, None, None, None) => fetch_page_rows!(context, access, page),
        (author_id, doctor_id, appointment_id, cursor) => {
            let cursor = cursor.unwrap_or(TimeCursor::MAX);
            fetch_page_rows!(
                context,
                access,
                page,
                "AND p.doctor_id = COALESCE(?, p.doctor_id)
                 AND p.doctor_id = COALESCE(?, p.doctor_id)
                 AND p.appointment_id <=> COALESCE(?, p.appointment_id)
                 AND (p.created_at, p.id) < (?, ?)",
                author_id,
                doctor_id,
                appointment_id,
                cursor.at,
                cursor.id
            )
        }
    };
    Page::from_rows(rows, page, |row| TimeCursor::new(row.created_at, row.id))
        .try_map(|row| Ok(row.decrypt(context)?.prescription))
}

/// The latest version when `version` is `None`.
pub async fn get_stored_version(
    context: &mut Context,
    access: &PatientAccess,
    id: Uuid,
    version: Option<u32>,
) -> ApiResult<StoredVersion> {
    select_versions!(
        "FROM prescriptions p JOIN prescription_versions v ON v.prescription_id = p.id
         WHERE p.id = ? AND p.patient_id = ? AND v.version = COALESCE(?, p.version)";
        id,
        access.patient_id(),
        version,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Prescription, id))?
    .decrypt(context)
}
