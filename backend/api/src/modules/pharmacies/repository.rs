use uuid::Uuid;

use super::models::{Pharmacy, PharmacySearchQuery, UpdatePharmacyRequest, VerifiedPharmacy};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
    events::Audience,
    http::{Page, PageQuery},
    modules::doctors::City,
    text::split_words,
};

/// Verified pharmacies, by name.
pub async fn list_pharmacies(
    context: &mut Context,
    search: &PharmacySearchQuery,
    page: &PageQuery,
) -> ApiResult<Page<Pharmacy>> {
    // A word is alphanumeric, so it holds no LIKE wildcard.
    let words = split_words(search.query.as_deref().unwrap_or_default());
    let pattern = format!("%{}%", words.join("%"));
    let (cursor_name, cursor_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query_as!(
        Pharmacy,
        "SELECT id, pharmacy_name, licence_no, address, city AS `city: City`, phone,
                offers_delivery, opening_hours
         FROM pharmacy_profiles FORCE INDEX (pharmacy_profiles_name)
         STRAIGHT_JOIN users ON users.id = user_id
         WHERE status = 'active' AND CONCAT_WS(' ', search_text, city) LIKE ?
           AND (? IS NULL OR city = ?)
           AND (pharmacy_name > ? OR (pharmacy_name = ? AND user_id > ?))
         ORDER BY pharmacy_name, user_id LIMIT ?",
        pattern,
        search.city,
        search.city,
        cursor_name,
        cursor_name,
        cursor_id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Page::from_rows(rows, page, |row| {
        (row.pharmacy_name.clone(), row.id)
    }))
}

/// A pharmacy whose pharmacist is not active is not found.
pub async fn get_pharmacy(context: &mut Context, pharmacy_id: Uuid) -> ApiResult<Pharmacy> {
    sqlx::query_as!(
        Pharmacy,
        "SELECT id, pharmacy_name, licence_no, address, city AS `city: City`, phone,
                offers_delivery, opening_hours
         FROM pharmacy_profiles JOIN users ON users.id = user_id
         WHERE user_id = ? AND status = 'active'",
        pharmacy_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Pharmacy, pharmacy_id))
}

pub async fn save_verified_pharmacy(
    transaction: &mut Transaction<'_>,
    pharmacy_id: Uuid,
    pharmacy: VerifiedPharmacy<'_>,
) -> ApiResult<()> {
    let name_and_address = format!("{} {}", pharmacy.pharmacy_name, pharmacy.address);
    sqlx::query!(
        "INSERT INTO pharmacy_profiles
            (user_id, pharmacy_name, licence_no, address, city, search_text)
         VALUES (?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE pharmacy_name = VALUES(pharmacy_name),
             licence_no = VALUES(licence_no), address = VALUES(address), city = VALUES(city),
             search_text = VALUES(search_text)",
        pharmacy_id,
        pharmacy.pharmacy_name,
        pharmacy.licence_no,
        pharmacy.address,
        pharmacy.city,
        split_words(&name_and_address).join(" "),
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_change(
        Audience::User(pharmacy_id),
        RecordType::Pharmacy,
        pharmacy_id,
    );
    Ok(())
}

pub async fn update_pharmacy(
    transaction: &mut Transaction<'_>,
    pharmacy_id: Uuid,
    changes: &UpdatePharmacyRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE pharmacy_profiles SET offers_delivery = ?, opening_hours = ? WHERE user_id = ?",
        changes.offers_delivery,
        changes.opening_hours,
        pharmacy_id,
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_change(
        Audience::User(pharmacy_id),
        RecordType::Pharmacy,
        pharmacy_id,
    );
    Ok(())
}
