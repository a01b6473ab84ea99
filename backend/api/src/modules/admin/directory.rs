use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiError, ApiResult, AppState, RecordType,
    http::{ADMIN, Json, Page, PageQuery, Path, Query, Session},
    identity::{Role, UserStatus},
    modules::users,
    text::build_prefix_pattern,
};

#[derive(Deserialize, ToSchema, Validate)]
struct UserSearchRequest {
    /// The start of an email, or of a name from its first, second or last word, or a whole mobile
    /// number in any usual spelling.
    #[garde(length(chars, max = 100))]
    query: Option<String>,
    #[garde(skip)]
    role: Option<Role>,
    #[garde(skip)]
    status: Option<UserStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UserSummary {
    id: Uuid,
    role: Role,
    status: UserStatus,
    name: String,
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UserDetail {
    id: Uuid,
    role: Role,
    status: UserStatus,
    name: String,
    email: String,
    phone: String,
    created_at: DateTime<Utc>,
    licence_no: Option<String>,
    pharmacy_name: Option<String>,
    suspension_reason: Option<String>,
    suspended_at: Option<DateTime<Utc>>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_users))
        .routes(routes!(get_user_detail))
}

/// Newest first, without deleted accounts. It is a POST to keep names out of URLs.
#[utoipa::path(
    post,
    path = "/user-searches",
    params(PageQuery),
    responses((status = OK, body = Page<UserSummary>)),
)]
async fn search_users(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
    Json(request): Json<UserSearchRequest>,
) -> ApiResult<Json<Page<UserSummary>>> {
    let query = request.query.unwrap_or_default();
    let phone = users::normalize_mobile_number(&query)
        .ok()
        .filter(|_| !query.contains(char::is_alphabetic));
    let name_pattern = build_prefix_pattern(&users::normalize_name(&query, Role::Doctor));
    // An index intersection would read and sort every user of a role.
    let users = sqlx::query_as!(
        UserSummary,
        "SELECT /*+ SET_VAR(optimizer_switch = 'index_merge_intersection=off') */
                id, role AS `role: Role`, status AS `status: UserStatus`, name, email FROM users
         WHERE id < ? AND status <> 'deleted'
            AND (name LIKE ? OR name_from_second_word LIKE ? OR name_last_word LIKE ?
                OR email LIKE ? OR phone = ?)
            AND (? IS NULL OR role = ?) AND (? IS NULL OR status = ?)
         ORDER BY id DESC LIMIT ?",
        page.decode_cursor()?.unwrap_or(Uuid::max()),
        name_pattern,
        name_pattern,
        name_pattern,
        build_prefix_pattern(&query),
        phone,
        request.role,
        request.role,
        request.status,
        request.status,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Json(Page::from_rows(users, &page, |user| user.id)))
}

#[utoipa::path(get, path = "/users/{id}", responses((status = OK, body = UserDetail)))]
async fn get_user_detail(
    Session { mut context, .. }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<UserDetail>> {
    sqlx::query_as!(
        UserDetail,
        "SELECT users.id, role AS `role: Role`, users.status AS `status: UserStatus`, users.name,
                email, users.phone, users.created_at,
                COALESCE(doctor_profiles.licence_no, pharmacy_profiles.licence_no,
                         verifications.licence_no) AS licence_no,
                pharmacy_profiles.pharmacy_name AS `pharmacy_name?`,
                suspensions.reason AS `suspension_reason?`, suspended_at AS `suspended_at?`
         FROM users
         LEFT JOIN doctor_profiles ON doctor_profiles.user_id = users.id
         LEFT JOIN pharmacy_profiles ON pharmacy_profiles.user_id = users.id
         LEFT JOIN verifications ON verifications.user_id = users.id
         LEFT JOIN suspensions ON suspensions.user_id = users.id
         WHERE users.id = ? AND users.status <> 'deleted'",
        id,
    )
    .fetch_optional(context.connection())
    .await?
    .map(Json)
    .ok_or_else(|| ApiError::not_found(RecordType::User, id))
}
