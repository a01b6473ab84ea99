//! A doctor's patients. Names are encrypted, so a search decrypts that doctor's rows in batches.

use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiResult, AppState, RecordType,
    audit::{AuditAction::Read, NewAuditEntry, write_audit_entry},
    database::Context,
    http::{DOCTOR, Json, Page, PageQuery, Query, Session, TimeCursor},
    modules::patients::{MAX_NAME_LENGTH, Sex, decrypt_demographics},
    text::split_words,
    validation::validate_year,
};

const SEARCH_BATCH_SIZE: u32 = 500;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_doctor_patients))
}

/// A patient must match every field that is set.
#[derive(Default, PartialEq, Deserialize, ToSchema, Validate)]
struct PatientSearch {
    /// Words of the name, in any order and letter case.
    #[serde(default)]
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    name: String,
    #[garde(inner(custom(validate_year)))]
    dob: Option<NaiveDate>,
    #[garde(skip)]
    sex: Option<Sex>,
}

impl PatientSearch {
    fn matches_patient(&self, patient: &DoctorPatient) -> bool {
        let name = split_words(&patient.name).join(" ");
        self.dob.is_none_or(|dob| dob == patient.dob)
            && self.sex.is_none_or(|sex| sex == patient.sex)
            && split_words(&self.name)
                .iter()
                .all(|word| name.contains(word))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DoctorPatient {
    id: Uuid,
    name: String,
    dob: NaiveDate,
    sex: Sex,
    is_claimed: bool,
    activity: PatientActivity,
    activity_at: DateTime<Utc>,
}

impl DoctorPatient {
    fn get_sort_key(&self) -> TimeCursor {
        TimeCursor::new(self.activity_at, self.id)
    }
}

/// The status of the latest appointment with the doctor, or `created` without one.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
enum PatientActivity {
    Confirmed,
    Completed,
    Created,
}

/// The doctor's own patients, latest activity first. It is a POST to keep names out of URLs.
#[utoipa::path(
    post,
    path = "/patient-searches",
    params(PageQuery),
    responses((status = OK, body = Page<DoctorPatient>)),
)]
async fn search_doctor_patients(
    Session { user, mut context }: Session<DOCTOR>,
    Query(page): Query<PageQuery>,
    Json(search): Json<PatientSearch>,
) -> ApiResult<Json<Page<DoctorPatient>>> {
    let mut cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let entry = NewAuditEntry::new(user.id, Read, RecordType::Patient, user.id);
    write_audit_entry(&mut context, entry).await?;

    let is_unfiltered = search == PatientSearch::default();
    let batch_size = if is_unfiltered {
        page.fetch_limit()
    } else {
        SEARCH_BATCH_SIZE
    };
    let mut matches = Vec::new();
    let mut has_next_batch = true;
    while has_next_batch && matches.len() < page.fetch_limit() as usize {
        let batch = list_doctor_patients(&mut context, user.id, cursor, batch_size).await?;
        has_next_batch = batch.len() == batch_size as usize;
        cursor = batch.last().map_or(cursor, DoctorPatient::get_sort_key);
        matches.extend(
            batch
                .into_iter()
                .filter(|patient| search.matches_patient(patient)),
        );
    }
    Ok(Json(Page::from_rows(
        matches,
        &page,
        DoctorPatient::get_sort_key,
    )))
}

/// The branches are: each patient's latest appointment; created patients without one; and
/// profiles without one into which a created patient was merged.
async fn list_doctor_patients(
    context: &mut Context,
    doctor_id: Uuid,
    cursor: TimeCursor,
    limit: u32,
) -> ApiResult<Vec<DoctorPatient>> {
    #[rustfmt::skip]
    let query = sqlx::query!(
        "SELECT patients.id, patients.owner_user_id, patients.ciphertext,
                latest.activity AS `activity!: PatientActivity`,
                latest.activity_at AS `activity_at!: DateTime<Utc>`
         FROM (
            (SELECT patient_id, status AS activity, start_at AS activity_at
             FROM appointments appointment FORCE INDEX (appointments_doctor)
             WHERE doctor_id = ? AND status IN ('confirmed', 'completed')
               AND (start_at < ? OR (start_at = ? AND patient_id < ?))
               AND NOT EXISTS (
                  SELECT 1 FROM appointments FORCE INDEX (appointments_patient)
                  WHERE patient_id = appointment.patient_id AND doctor_id = appointment.doctor_id
                    AND status IN ('confirmed', 'completed') AND start_at > appointment.start_at)
             ORDER BY start_at DESC LIMIT ?)
            UNION
            (SELECT id, 'created', created_at FROM patients patient
             WHERE created_by_doctor_id = ? AND (created_at < ? OR (created_at = ? AND id < ?))
               AND NOT EXISTS (
                  SELECT 1 FROM appointments
                  WHERE patient_id = patient.id AND doctor_id = patient.created_by_doctor_id
                    AND status IN ('confirmed', 'completed'))
             ORDER BY created_at DESC, id DESC LIMIT ?)
            UNION
            (SELECT patient.id, 'created', patient.created_at
             FROM claim_codes claim JOIN patients patient ON patient.id = claim.patient_id
             WHERE claim.doctor_id = ? AND (created_at < ? OR (created_at = ? AND id < ?))
               AND NOT EXISTS (
                  SELECT 1 FROM appointments
                  WHERE patient_id = patient.id AND doctor_id = claim.doctor_id
                    AND status IN ('confirmed', 'completed')))
         ) latest JOIN patients ON patients.id = latest.patient_id
         ORDER BY latest.activity_at DESC, patients.id DESC LIMIT ?",
        doctor_id, cursor.at, cursor.at, cursor.id, limit,
        doctor_id, cursor.at, cursor.at, cursor.id, limit,
        doctor_id, cursor.at, cursor.at, cursor.id, limit,
    );
    let rows = query.fetch_all(context.connection()).await?;
    rows.into_iter()
        .map(|row| {
            let demographics = decrypt_demographics(context.keyring(), row.id, &row.ciphertext)?;
            Ok(DoctorPatient {
                id: row.id,
                name: demographics.name,
                dob: demographics.dob,
                sex: demographics.sex,
                is_claimed: row.owner_user_id.is_some(),
                activity: row.activity,
                activity_at: row.activity_at,
            })
        })
        .collect()
}
