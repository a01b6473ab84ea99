//! The search statement is built at run time, because each combination of filters and sort order
//! needs its own index. Every value is bound.

use sqlx::{MySql, QueryBuilder, Row, mysql::MySqlRow};
use uuid::Uuid;

use super::{
    enums::VisitMode,
    models::{
        DoctorSearchQuery, DoctorSort, DoctorSummary, calculate_average_rating, list_offered_modes,
    },
    search_terms::build_phonetic_key,
    search_text::{SearchText, parse_search_text},
};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery},
};

/// An exact count would read every matching row.
const MAX_TOTAL_COUNT: u32 = 100;

struct SearchRow {
    sort_value: u32,
    doctor: DoctorSummary,
}

struct SortOrder {
    column: &'static str,
    index: &'static str,
    is_descending: bool,
}

pub async fn search_doctors(
    context: &mut Context,
    query: &DoctorSearchQuery,
    page_query: &PageQuery,
) -> ApiResult<Page<DoctorSummary>> {
    let text = parse_search_text(query.query.as_deref().unwrap_or_default());
    let rows = list_matches(context, query, &text, page_query).await?;
    let mut page = Page::from_rows(rows, page_query, |row| (row.sort_value, row.doctor.id));
    if query.include_total_count == Some(true) && page_query.cursor.is_none() {
        page.total_count = Some(match page.next_cursor {
            Some(_) => count_matches(context, query, &text).await?,
            None => page.items.len() as i64,
        });
    }
    page.try_map(|row| Ok(row.doctor))
}

async fn list_matches(
    context: &mut Context,
    query: &DoctorSearchQuery,
    text: &SearchText,
    page_query: &PageQuery,
) -> ApiResult<Vec<SearchRow>> {
    let SortOrder {
        column,
        is_descending,
        ..
    } = get_sort_order(query);
    let (direction, comparison) = if is_descending {
        ("DESC", "<")
    } else {
        ("ASC", ">")
    };
    let mut sql = QueryBuilder::new(format!(
        "SELECT user_id, name, specialty, fee, home_visit_fee, offers_virtual, offers_clinic,
                offers_home, city, experience_years, rating_count, rating_sum,
                {column} AS sort_value"
    ));
    push_source(&mut sql, query, text);
    if let Some((sort_value, doctor_id)) = page_query.decode_cursor::<(u32, Uuid)>()? {
        sql.push(format!(" AND ({column} {comparison} "))
            .push_bind(sort_value);
        sql.push(format!(" OR ({column} = ")).push_bind(sort_value);
        sql.push(format!(" AND user_id {comparison} "))
            .push_bind(doctor_id)
            .push("))");
    }
    sql.push(format!(
        " ORDER BY {column} {direction}, user_id {direction} LIMIT "
    ))
    .push_bind(page_query.fetch_limit());
    Ok(sql
        .build()
        .try_map(decode_row)
        .fetch_all(context.connection())
        .await?)
}

async fn count_matches(
    context: &mut Context,
    query: &DoctorSearchQuery,
    text: &SearchText,
) -> ApiResult<i64> {
    let mut sql = QueryBuilder::new("SELECT COUNT(*) FROM (SELECT user_id");
    push_source(&mut sql, query, text);
    sql.push(format!(" LIMIT {MAX_TOTAL_COUNT}) AS matches"));
    Ok(sql
        .build_query_scalar()
        .fetch_one(context.connection())
        .await?)
}

/// Appends the `FROM` and `WHERE` clauses.
fn push_source(sql: &mut QueryBuilder<MySql>, query: &DoctorSearchQuery, text: &SearchText) {
    sql.push(" FROM doctor_profiles");
    if !has_indexed_filter(query, text) {
        // Without the hint, MySQL reads and sorts the whole table.
        sql.push(format!(" FORCE INDEX ({})", get_sort_order(query).index));
    }
    // STRAIGHT_JOIN reads the profiles first, in index order, so the scan stops at the limit.
    sql.push(" STRAIGHT_JOIN users ON users.id = user_id WHERE status = 'active'");
    // A profile offers a mode only once it is complete.
    sql.push(match query.mode {
        Some(VisitMode::Virtual) => " AND offers_virtual",
        Some(VisitMode::Clinic) => " AND offers_clinic",
        Some(VisitMode::Home) => " AND offers_home",
        None => " AND (offers_virtual OR offers_clinic OR offers_home)",
    });
    if let Some(specialty) = query.specialty {
        sql.push(" AND specialty = ").push_bind(specialty);
    }
    if let Some(city) = query.city {
        sql.push(" AND city = ").push_bind(city);
    }
    if let Some(gender) = query.gender {
        sql.push(" AND gender = ").push_bind(gender);
    }
    if let Some(max_fee) = query.max_fee {
        sql.push(format!(" AND {} <= ", get_fee_column(query)))
            .push_bind(max_fee);
    }
    push_text_conditions(sql, text);
}

fn push_text_conditions(sql: &mut QueryBuilder<MySql>, text: &SearchText) {
    if !text.specialties.is_empty() {
        let mut values = sql.push(" AND specialty IN (").separated(", ");
        for specialty in &text.specialties {
            values.push_bind(*specialty);
        }
        sql.push(")");
    }
    if let Some(city) = text.city {
        sql.push(" AND city = ").push_bind(city);
    }
    if let Some(gender) = text.gender {
        sql.push(" AND gender = ").push_bind(gender);
    }
    for word in &text.name_words {
        // A word is alphanumeric, so it holds no LIKE wildcard.
        sql.push(" AND user_id IN (SELECT doctor_id FROM doctor_search_terms WHERE term LIKE ")
            .push_bind(format!("{word}%"))
            .push(" OR term = ")
            .push_bind(build_phonetic_key(word))
            .push(")");
    }
}

fn has_indexed_filter(query: &DoctorSearchQuery, text: &SearchText) -> bool {
    query.specialty.is_some()
        || query.city.or(text.city).is_some()
        || !text.specialties.is_empty()
        || !text.name_words.is_empty()
}

fn get_sort_order(query: &DoctorSearchQuery) -> SortOrder {
    let (column, index, is_descending) = match (query.sort.unwrap_or_default(), query.mode) {
        (DoctorSort::Rating, _) => ("rating_rank", "doctor_profiles_rating", true),
        (DoctorSort::Experience, _) => ("experience_years", "doctor_profiles_experience", true),
        (DoctorSort::Fee, Some(VisitMode::Home)) => {
            ("home_visit_fee", "doctor_profiles_home_visit_fee", false)
        }
        (DoctorSort::Fee, _) => ("fee", "doctor_profiles_fee", false),
    };
    SortOrder {
        column,
        index,
        is_descending,
    }
}

fn get_fee_column(query: &DoctorSearchQuery) -> &'static str {
    match query.mode {
        Some(VisitMode::Home) => "home_visit_fee",
        _ => "fee",
    }
}

/// SQLx's run-time type check rejects a derived enum in a VARCHAR column, so those are unchecked.
fn decode_row(row: MySqlRow) -> sqlx::Result<SearchRow> {
    let rating_count = row.try_get("rating_count")?;
    Ok(SearchRow {
        sort_value: row.try_get("sort_value")?,
        doctor: DoctorSummary {
            id: row.try_get("user_id")?,
            name: row.try_get("name")?,
            specialty: row.try_get_unchecked("specialty")?,
            fee: row.try_get("fee")?,
            home_visit_fee: row.try_get("home_visit_fee")?,
            modes: list_offered_modes(
                row.try_get("offers_virtual")?,
                row.try_get("offers_clinic")?,
                row.try_get("offers_home")?,
            ),
            city: row.try_get_unchecked("city")?,
            experience_years: row.try_get("experience_years")?,
            rating: calculate_average_rating(row.try_get("rating_sum")?, rating_count),
            rating_count,
        },
    })
}
