//! The app's published versions and store links.

use axum::extract::State;
use futures_util::FutureExt;
use garde::Validate;
use semver::Version;
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiError, ApiResult, AppState, Module, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::{Context, Transaction},
    events::Audience,
    http::{ADMIN, Json, Session},
    text::normalize_digits,
};

/// Reported until an admin publishes a version: no installed version is below it.
const UNPUBLISHED_VERSION: &str = "0.0.0";

#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct AppVersion {
    #[garde(length(chars, max = 20))]
    latest: String,
    #[garde(length(chars, max = 20))]
    min_required: String,
    #[garde(length(max = 500), inner(custom(validate_https_url)))]
    android_store_url: Option<String>,
    #[garde(length(max = 500), inner(custom(validate_https_url)))]
    ios_store_url: Option<String>,
}

pub fn create_module() -> Module {
    Module::new(OpenApiRouter::new().routes(routes!(get_app_version, update_app_version)))
}

#[utoipa::path(get, path = "/app-version", security(()), responses((status = OK, body = AppVersion)))]
async fn get_app_version(State(state): State<AppState>) -> ApiResult<Json<AppVersion>> {
    let stored_version = sqlx::query_as!(
        AppVersion,
        "SELECT latest, min_required, android_store_url, ios_store_url FROM app_versions",
    )
    .fetch_optional(Context::acquire(&state).await?.connection())
    .await?;
    Ok(Json(stored_version.unwrap_or_else(|| AppVersion {
        latest: UNPUBLISHED_VERSION.to_owned(),
        min_required: UNPUBLISHED_VERSION.to_owned(),
        android_store_url: None,
        ios_store_url: None,
    })))
}

#[utoipa::path(put, path = "/app-version", responses((status = OK, body = AppVersion)))]
async fn update_app_version(
    Session { user, mut context }: Session<ADMIN>,
    Json(request): Json<AppVersion>,
) -> ApiResult<Json<AppVersion>> {
    let latest = parse_version("latest", &request.latest)?;
    let min_required = parse_version("minRequired", &request.min_required)?;
    if min_required > latest {
        let detail = format!("minRequired {min_required} is above latest {latest}");
        return Err(ApiError::invalid_field(
            "minRequired",
            "minimum_above_latest",
            detail,
        ));
    }
    let version = AppVersion {
        latest: latest.to_string(),
        min_required: min_required.to_string(),
        ..request
    };
    context
        .run_transaction(|transaction| store_app_version(transaction, user.id, &version).boxed())
        .await?;
    Ok(Json(version))
}

async fn store_app_version(
    transaction: &mut Transaction<'_>,
    admin_id: Uuid,
    version: &AppVersion,
) -> ApiResult<()> {
    sqlx::query!(
        "REPLACE INTO app_versions (id, latest, min_required, android_store_url, ios_store_url)
         VALUES (1, ?, ?, ?, ?)",
        version.latest,
        version.min_required,
        version.android_store_url,
        version.ios_store_url,
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_change(Audience::Everyone, RecordType::AppVersion, Uuid::nil());
    let entry = NewAuditEntry::new(
        admin_id,
        AuditAction::Update,
        RecordType::AppVersion,
        Uuid::nil(),
    );
    write_audit_entry(transaction, entry).await
}

/// Accepts one to three numbers, with or without a leading `v`: `v1.2` is 1.2.0.
fn parse_version(field: &str, text: &str) -> ApiResult<Version> {
    let numbers: Result<Vec<u64>, _> = normalize_digits(text)
        .trim_start_matches(['v', 'V'])
        .split('.')
        .map(|number| number.trim().parse())
        .collect();
    match numbers.as_deref() {
        Ok(&[major]) => Ok(Version::new(major, 0, 0)),
        Ok(&[major, minor]) => Ok(Version::new(major, minor, 0)),
        Ok(&[major, minor, patch]) => Ok(Version::new(major, minor, patch)),
        _ => {
            let detail = format!("{field} {text:?} is not major.minor.patch");
            Err(ApiError::invalid_field(field, "invalid_version", detail))
        }
    }
}

fn validate_https_url(text: &str, _: &()) -> garde::Result {
    match Url::parse(text) {
        Ok(url) if url.scheme() == "https" => Ok(()),
        _ => Err(garde::Error::new("the value is not an https URL")),
    }
}
