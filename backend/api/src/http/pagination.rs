//! Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, NaiveDateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{ApiError, ApiResult, validation::validate_year};

const DEFAULT_LIMIT: u32 = 20;
const MAX_LIMIT: u32 = 100;

#[derive(Default, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[garde(skip)]
    pub cursor: Option<String>,
    #[garde(range(min = 1, max = MAX_LIMIT))]
    #[param(minimum = 1, maximum = 100, default = 20)]
    pub limit: Option<u32>,
}

/// The sort key of a list that is ordered by an instant, with the id breaking ties.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct TimeCursor {
    /// UTC. SQLx binds a `DateTime` as TIMESTAMP, which MariaDB compares only from 1970 to 2038.
    pub at: NaiveDateTime,
    pub id: Uuid,
}

impl TimeCursor {
    /// Sorts before every row (1900), for the first page of an ascending list.
    pub const MIN: Self = Self::new(
        DateTime::from_timestamp_nanos(-2_208_988_800_000_000_000),
        Uuid::nil(),
    );
    /// Sorts after every row (2262), for the first page of a descending list.
    pub const MAX: Self = Self::new(DateTime::from_timestamp_nanos(i64::MAX), Uuid::max());

    pub const fn new(at: DateTime<Utc>, id: Uuid) -> Self {
        Self {
            at: at.naive_utc(),
            id,
        }
    }
}

impl PageQuery {
    /// One more than the page holds: the extra row shows that another page exists.
    pub fn fetch_limit(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_LIMIT) + 1
    }

    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .map_err(|_| build_cursor_error())?;
        serde_json::from_slice(&json)
            .map(Some)
            .map_err(|_| build_cursor_error())
    }

    pub fn decode_time_cursor(&self) -> ApiResult<Option<TimeCursor>> {
        match self.decode_cursor::<TimeCursor>()? {
            Some(cursor) if validate_year(&cursor.at, &()).is_err() => Err(build_cursor_error()),
            cursor => Ok(cursor),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<String>,
    /// Present only on lists whose screen shows a count.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub total_count: Option<i64>,
}

impl<T> Page<T> {
    /// A bounded list, complete in one page.
    pub fn from_items(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
            total_count: None,
        }
    }

    /// `rows` is the result of a query limited to [`PageQuery::fetch_limit`].
    pub fn from_rows<K: Serialize>(
        mut rows: Vec<T>,
        query: &PageQuery,
        get_sort_key: impl Fn(&T) -> K,
    ) -> Self {
        let limit = query.fetch_limit() as usize - 1;
        let has_next_page = rows.len() > limit;
        rows.truncate(limit);
        let next_cursor = rows
            .last()
            .filter(|_| has_next_page)
            .map(|row| BASE64_URL_SAFE_NO_PAD.encode(json!(get_sort_key(row)).to_string()));
        Self {
            items: rows,
            next_cursor,
            total_count: None,
        }
    }

    pub fn try_map<U>(self, convert: impl FnMut(T) -> ApiResult<U>) -> ApiResult<Page<U>> {
        Ok(Page {
            items: self
                .items
                .into_iter()
                .map(convert)
                .collect::<ApiResult<_>>()?,
            next_cursor: self.next_cursor,
            total_count: self.total_count,
        })
    }
}

fn build_cursor_error() -> ApiError {
    ApiError::invalid_field(
        "cursor",
        "invalid",
        "cursor is not a nextCursor of this list",
    )
}
