//! The search statement is built at run time, because each combination of filters and sort order
//! needs its own index. Every value is bound.

use sqlx::{MySql, QueryBuilder, Row, mysql::MySqlRow};
use uuid::Uuid;

use super::{
    enums::AppointmentMode,
    models::{DoctorSearchQuery, DoctorSummary, calculate_average_rating, list_offered_modes},
    name_filter::NameFilter,
    search_text::{SearchText, parse_search_text},
    sort_order::{SortOrder, get_fee_column, get_sort_order},
};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery},
};

/// An exact count would read every matching row.
const MAX_TOTAL_COUNT: u32 = 100;

struct Search<'a> {
    query: &'a DoctorSearchQuery,
    text: SearchText,
    name: NameFilter,
}

struct SearchRow {
    sort_value: u32,
    doctor: DoctorSummary,
}

pub async fn search_doctors(
    context: &mut Context,
    query: &DoctorSearchQuery,
    page_query: &PageQuery,
) -> ApiResult<Page<DoctorSummary>> {
    let text = parse_search_text(query.query.as_deref().unwrap_or_default());
    let search = Search {
        query,
        name: NameFilter::from_words(context, &text.name_words).await?,
        text,
    };
    let rows = list_matches(context, &search, page_query).await?;
    let mut page = Page::from_rows(rows, page_query, |row| (row.sort_value, row.doctor.id));
    if query.include_total_count == Some(true) && page_query.cursor.is_none() {
        if page.next_cursor.is_none() {
            page.total_count = Some(page.items.len() as i64);
        } else if search.text.name_words.is_empty() {
            page.total_count = Some(count_matches(context, &search).await?);
        }
    }
    page.try_map(|row| Ok(row.doctor))
}

async fn list_matches(
    context: &mut Context,
    search: &Search<'_>,
    page_query: &PageQuery,
) -> ApiResult<Vec<SearchRow>> {
    let SortOrder {
        column,
        is_descending,
        ..
    } = get_sort_order(search.query);
    let (direction, comparison) = if is_descending {
        ("DESC", "<")
    } else {
        ("ASC", ">")
    };
    let mut sql = QueryBuilder::new(format!(
        "SELECT user_id, account_name, specialty, fee, home_visit_fee, offers_virtual,
                offers_clinic, offers_home, city, experience_years, rating_count, rating_sum,
                {column} AS sort_value"
    ));
    push_source(&mut sql, search);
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

async fn count_matches(context: &mut Context, search: &Search<'_>) -> ApiResult<i64> {
    let mut sql = QueryBuilder::new("SELECT COUNT(*) FROM (SELECT user_id");
    push_source(&mut sql, search);
    sql.push(format!(" LIMIT {MAX_TOTAL_COUNT}) AS matches"));
    Ok(sql
        .build_query_scalar()
        .fetch_one(context.connection())
        .await?)
}

/// Appends the `FROM` and `WHERE` clauses.
fn push_source(sql: &mut QueryBuilder<MySql>, search: &Search) {
    let query = search.query;
    sql.push(" FROM doctor_profiles");
    if let Some(index) = choose_index(search) {
        sql.push(format!(" FORCE INDEX ({index})"));
    }
    sql.push(" WHERE account_status = 'active'");
    // A profile offers a mode only once it is complete.
    sql.push(match query.mode {
        Some(AppointmentMode::Virtual) => " AND offers_virtual",
        Some(AppointmentMode::Clinic) => " AND offers_clinic",
        Some(AppointmentMode::Home) => " AND offers_home",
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
    push_keyword_conditions(sql, &search.text);
    search.name.push_conditions(sql);
}

fn push_keyword_conditions(sql: &mut QueryBuilder<MySql>, text: &SearchText) {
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
}

/// MySQL's own choice ignores the limit, at which a read in sort order can stop.
fn choose_index(search: &Search) -> Option<&'static str> {
    let Search { query, text, .. } = search;
    let sort_order = get_sort_order(query);
    if search.name.is_rare {
        Some("PRIMARY")
    } else if query.city.or(text.city).is_some() {
        None
    } else if query.specialty.is_some() || !text.specialties.is_empty() {
        Some(sort_order.specialty_index)
    } else {
        Some(sort_order.index)
    }
}

/// SQLx's run-time type check rejects a derived enum in a VARCHAR column, so those are unchecked.
fn decode_row(row: MySqlRow) -> sqlx::Result<SearchRow> {
    let rating_count = row.try_get("rating_count")?;
    Ok(SearchRow {
        sort_value: row.try_get("sort_value")?,
        doctor: DoctorSummary {
            id: row.try_get("user_id")?,
            name: row.try_get("account_name")?,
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
