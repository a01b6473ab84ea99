use sqlx::{QueryBuilder, types::Json};
use uuid::Uuid;

use super::{
    enums::{AppointmentMode, City, DoctorGender, Specialty, SpokenLanguage},
    models::{
        BookableDoctor, DoctorProfile, DoctorSummary, UpdateDoctorProfileRequest,
        calculate_average_rating, list_offered_modes,
    },
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
};

/// The profile of an active doctor, complete or not.
pub async fn get_profile(context: &mut Context, doctor_id: Uuid) -> ApiResult<DoctorProfile> {
    let row = sqlx::query!(
        "SELECT account_name, specialty AS `specialty: Specialty`, licence_no, fee, home_visit_fee,
                offers_virtual, offers_clinic, offers_home, city AS `city: City`, clinic_address,
                gender AS `gender: DoctorGender`, experience_years, biography, rating_count,
                rating_sum, languages AS `languages: Json<Vec<SpokenLanguage>>`
         FROM doctor_profiles WHERE user_id = ? AND account_status = 'active'",
        doctor_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Doctor, doctor_id))?;
    Ok(DoctorProfile {
        summary: DoctorSummary {
            id: doctor_id,
            name: row.account_name,
            specialty: row.specialty,
            fee: row.fee,
            home_visit_fee: row.home_visit_fee,
            modes: list_offered_modes(row.offers_virtual, row.offers_clinic, row.offers_home),
            city: row.city,
            experience_years: row.experience_years,
            rating: calculate_average_rating(row.rating_sum, row.rating_count),
            rating_count: row.rating_count,
        },
        licence_no: row.licence_no,
        gender: row.gender,
        clinic_address: row.clinic_address,
        languages: row.languages.0,
        biography: row.biography,
    })
}

/// Locks the doctor's profile row, which serializes every change to their calendar.
pub async fn lock_doctor(transaction: &mut Transaction<'_>, doctor_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT user_id FROM doctor_profiles WHERE user_id = ? FOR UPDATE",
        doctor_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    Ok(())
}

/// [`lock_doctor`] for a doctor who is active and has completed their profile.
pub async fn lock_bookable_doctor(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
) -> ApiResult<BookableDoctor> {
    let row = sqlx::query!(
        "SELECT fee AS `fee!`, home_visit_fee, offers_virtual, offers_clinic, offers_home
         FROM doctor_profiles
         WHERE user_id = ? AND fee IS NOT NULL AND account_status = 'active' FOR UPDATE",
        doctor_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| {
        let detail = format!("doctor {doctor_id} is not active or has no fee");
        ApiError::conflict("doctor_not_bookable", detail)
    })?;
    Ok(BookableDoctor {
        fee: row.fee,
        home_visit_fee: row.home_visit_fee,
        modes: list_offered_modes(row.offers_virtual, row.offers_clinic, row.offers_home),
    })
}

pub async fn upsert_licence(
    context: &mut Context,
    doctor_id: Uuid,
    specialty: Specialty,
    licence_no: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO doctor_profiles (user_id, account_name, account_status, specialty, licence_no)
         SELECT id, name, status, ?, ? FROM users WHERE id = ?
         ON DUPLICATE KEY UPDATE specialty = VALUES(specialty), licence_no = VALUES(licence_no)",
        specialty,
        licence_no,
        doctor_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn replace_search_terms(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    terms: &[String],
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM doctor_search_terms WHERE doctor_id = ?",
        doctor_id
    )
    .execute(transaction.connection())
    .await?;
    if terms.is_empty() {
        return Ok(());
    }
    QueryBuilder::new("INSERT INTO doctor_search_terms (term, doctor_id) ")
        .push_values(terms, |mut values, term| {
            values.push_bind(term).push_bind(doctor_id);
        })
        .build()
        .execute(transaction.connection())
        .await?;
    Ok(())
}

pub async fn update_profile(
    context: &mut Context,
    doctor_id: Uuid,
    profile: &UpdateDoctorProfileRequest,
) -> ApiResult<()> {
    let offers_home = profile.modes.contains(&AppointmentMode::Home);
    // The clinic address outlives the clinic mode, because booked visits still show it.
    sqlx::query!(
        "UPDATE doctor_profiles
         SET fee = ?, home_visit_fee = ?, offers_virtual = ?, offers_clinic = ?, offers_home = ?,
             gender = ?, city = ?, clinic_address = COALESCE(?, clinic_address), languages = ?,
             experience_years = ?, biography = ?
         WHERE user_id = ?",
        profile.fee,
        profile.home_visit_fee.filter(|_| offers_home),
        profile.modes.contains(&AppointmentMode::Virtual),
        profile.modes.contains(&AppointmentMode::Clinic),
        offers_home,
        profile.gender,
        profile.city,
        profile.clinic_address,
        Json(&profile.languages),
        profile.experience_years,
        profile.biography,
        doctor_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn add_rating(context: &mut Context, doctor_id: Uuid, stars: u8) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE doctor_profiles SET rating_count = rating_count + 1, rating_sum = rating_sum + ?
         WHERE user_id = ?",
        stars,
        doctor_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
