use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema, Validate)]
pub struct FeedPostRequest {
    #[garde(length(chars, min = 1, max = 150))]
    pub title: String,
    /// Markdown.
    #[garde(length(chars, min = 1, max = 20_000))]
    pub body: String,
    /// A publication's name or a web address.
    #[garde(length(chars, max = 300))]
    pub source: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedPost {
    pub id: Uuid,
    pub title: String,
    /// Markdown.
    pub body: String,
    pub source: Option<String>,
    pub published_at: DateTime<Utc>,
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedPostSummary {
    pub id: Uuid,
    pub title: String,
    /// The first 400 characters of the Markdown body.
    pub excerpt: String,
    pub source: Option<String>,
    pub published_at: DateTime<Utc>,
}
