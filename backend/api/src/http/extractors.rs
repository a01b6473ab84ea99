//! axum's extractors, with validation and with problem JSON for their rejections.

use axum::{
    extract::{FromRequest, FromRequestParts, Request},
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use garde::Validate;
use serde::{Serialize, de::DeserializeOwned};
use serde_json::Value;

use crate::{ApiError, ApiResult, error::FieldError};

/// As an extractor, a validated body whose strings are trimmed, passwords excepted.
pub struct Json<T>(pub T);

/// A 201 response with a JSON body.
pub struct Created<T>(pub T);

pub struct Path<T>(pub T);

/// Validated query parameters.
pub struct Query<T>(pub T);

impl<T, S> FromRequest<S> for Json<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let axum::Json(value) = axum::Json::<Value>::from_request(request, state)
            .await
            .map_err(|rejection| {
                ApiError::new(rejection.status(), "invalid_json", rejection.body_text())
            })?;
        parse_json_value(value).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T: Serialize> IntoResponse for Created<T> {
    fn into_response(self) -> Response {
        (StatusCode::CREATED, axum::Json(self.0)).into_response()
    }
}

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let axum::extract::Path(value) = axum::extract::Path::from_request_parts(parts, state)
            .await
            .map_err(|rejection| {
                ApiError::new(rejection.status(), "invalid_path", rejection.body_text())
            })?;
        Ok(Self(value))
    }
}

impl<T, S> FromRequestParts<S> for Query<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let axum::extract::Query::<T>(value) = axum::extract::Query::try_from_uri(&parts.uri)
            .map_err(|rejection| {
                ApiError::new(
                    StatusCode::UNPROCESSABLE_ENTITY,
                    "invalid_query",
                    rejection.body_text(),
                )
            })?;
        value.validate().map_err(convert_validation_report)?;
        Ok(Self(value))
    }
}

/// Trims, deserializes and validates a request body or a socket payload.
pub fn parse_json_value<T: DeserializeOwned + Validate<Context = ()>>(
    mut value: Value,
) -> ApiResult<T> {
    trim_strings(&mut value);
    let parsed: T =
        serde_path_to_error::deserialize(value).map_err(convert_deserialization_error)?;
    parsed.validate().map_err(convert_validation_report)?;
    Ok(parsed)
}

fn trim_strings(value: &mut Value) {
    match value {
        Value::String(text) => *text = text.trim().to_owned(),
        Value::Array(items) => items.iter_mut().for_each(trim_strings),
        Value::Object(fields) => fields
            .iter_mut()
            .filter(|(name, _)| *name != "password" && !name.ends_with("Password"))
            .for_each(|(_, field)| trim_strings(field)),
        _ => {}
    }
}

fn convert_deserialization_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let detail = error.inner().to_string();
    // serde reports a missing field at its parent's path, and names it only in the message.
    match detail.strip_prefix("missing field `") {
        Some(name) => {
            let field = format!("{}.{}", error.path(), name.trim_end_matches('`'));
            ApiError::invalid_field(field.trim_start_matches('.'), "required", &detail)
        }
        None => ApiError::invalid_field(error.path().to_string(), "invalid", detail),
    }
}

fn convert_validation_report(report: garde::Report) -> ApiError {
    let errors = report.iter().map(|(path, error)| FieldError {
        field: convert_to_camel_case(&path.to_string()),
        code: "invalid",
        detail: error.to_string(),
    });
    ApiError::InvalidFields(errors.collect())
}

/// Keeps the dots and brackets of a path such as `lab_results[0].test_name`.
fn convert_to_camel_case(path: &str) -> String {
    let mut words = path.split('_');
    let mut converted = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        converted.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        converted.extend(characters);
    }
    converted
}
