//! The one error type, and its conversion to RFC 9457 problem JSON.

use std::time::Duration;

use axum::{
    Json,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use sqlx::mysql::MySqlDatabaseError;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::RecordType;

const ER_SERVER_SHUTDOWN: u16 = 1053;
const ER_LOCK_WAIT_TIMEOUT: u16 = 1205;
const ER_LOCK_DEADLOCK: u16 = 1213;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{detail}")]
    Refused {
        status: StatusCode,
        code: &'static str,
        detail: String,
    },
    #[error("the request has invalid fields")]
    InvalidFields(Vec<FieldError>),
    #[error("the {limit_name} rate limit is exceeded")]
    RateLimited {
        limit_name: &'static str,
        retry_after: Duration,
    },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// The field's path in the request, such as `medications[0].stopDate`.
    pub field: String,
    pub code: &'static str,
    pub detail: String,
}

/// An RFC 9457 problem document.
#[derive(Debug, Serialize, ToSchema)]
pub struct Problem {
    pub title: &'static str,
    pub status: u16,
    /// Stable identifier, which the app maps to its users' words.
    pub code: &'static str,
    pub detail: String,
    pub errors: Vec<FieldError>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        Self::Refused {
            status,
            code,
            detail: detail.into(),
        }
    }

    pub fn forbidden(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, detail)
    }

    pub fn not_found(record_type: RecordType, id: Uuid) -> Self {
        let detail = format!("{record_type:?} {id} does not exist");
        Self::new(StatusCode::NOT_FOUND, "not_found", detail)
    }

    pub fn conflict(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, detail)
    }

    pub fn invalid_field(
        field: impl Into<String>,
        code: &'static str,
        detail: impl Into<String>,
    ) -> Self {
        Self::InvalidFields(vec![FieldError {
            field: field.into(),
            code,
            detail: detail.into(),
        }])
    }

    /// A required service failed or timed out. `cause` is logged and stays out of the response.
    pub fn unavailable(code: &'static str, cause: &anyhow::Error) -> Self {
        tracing::error!(code, "service call failed: {cause:#}");
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            code,
            "a required service is unavailable",
        )
    }

    pub fn is_deadlock(&self) -> bool {
        matches!(self, Self::Database(error) if get_error_number(error) == Some(ER_LOCK_DEADLOCK))
    }

    pub fn is_unique_violation(&self) -> bool {
        matches!(self, Self::Database(sqlx::Error::Database(error)) if error.is_unique_violation())
    }

    /// Logs a server fault, and keeps its cause out of the problem.
    pub fn into_problem(self) -> Problem {
        let detail = self.to_string();
        match self {
            Self::Refused { status, code, .. } => Problem::new(status, code, detail),
            Self::InvalidFields(errors) => Problem {
                errors,
                ..Problem::new(StatusCode::UNPROCESSABLE_ENTITY, "invalid_fields", detail)
            },
            Self::RateLimited { .. } => {
                Problem::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", detail)
            }
            Self::Database(error) if is_outage(&error) => {
                tracing::error!("database unavailable: {error}");
                Problem::new(
                    StatusCode::SERVICE_UNAVAILABLE,
                    "unavailable",
                    "the database is unavailable",
                )
            }
            Self::Database(_) | Self::Internal(_) => {
                tracing::error!("request failed: {self:#}");
                Problem::new(
                    StatusCode::INTERNAL_SERVER_ERROR,
                    "internal",
                    "the server failed to process the request",
                )
            }
        }
    }
}

impl Problem {
    fn new(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        Self {
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code,
            detail: detail.into(),
            errors: Vec::new(),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = match &self {
            Self::RateLimited { retry_after, .. } => {
                Some([(header::RETRY_AFTER, retry_after.as_secs() + 1)])
            }
            _ => None,
        };
        let problem = self.into_problem();
        let status = StatusCode::from_u16(problem.status).expect("status came from a StatusCode");
        let content_type = [(header::CONTENT_TYPE, "application/problem+json")];
        (status, content_type, retry_after, Json(problem)).into_response()
    }
}

fn get_error_number(error: &sqlx::Error) -> Option<u16> {
    let error = error
        .as_database_error()?
        .try_downcast_ref::<MySqlDatabaseError>()?;
    Some(error.number())
}

fn is_outage(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Io, PoolClosed, PoolTimedOut, Tls};
    matches!(error, Io(_) | Tls(_) | PoolTimedOut | PoolClosed)
        || matches!(
            get_error_number(error),
            Some(ER_SERVER_SHUTDOWN | ER_LOCK_WAIT_TIMEOUT | ER_LOCK_DEADLOCK)
        )
}
