//! The search's conditions on a doctor's name.

use sqlx::{MySql, QueryBuilder};

use super::search_terms::{TermPattern, list_term_patterns};
use crate::{ApiResult, database::Context};

/// From this many matching terms, reading profiles in sort order until the page is full costs
/// less than reading and sorting every match.
const COMMON_NAME_TERM_COUNT: u32 = 200;

pub struct NameFilter {
    patterns: Vec<TermPattern>,
    pub is_rare: bool,
}

impl NameFilter {
    pub async fn from_words(context: &mut Context, words: &[String]) -> ApiResult<Self> {
        let patterns = list_term_patterns(words);
        let is_rare = has_rare_pattern(context, &patterns).await?;
        Ok(Self { patterns, is_rare })
    }

    pub fn push_conditions(&self, sql: &mut QueryBuilder<MySql>) {
        for pattern in &self.patterns {
            // A semijoin starts at the terms, and a plain subquery at the profiles.
            sql.push(if self.is_rare {
                " AND user_id IN (SELECT /*+ SEMIJOIN(MATERIALIZATION) */ doctor_id"
            } else {
                " AND user_id IN (SELECT /*+ SUBQUERY(MATERIALIZATION) */ doctor_id"
            });
            push_matching_terms(sql, pattern);
            sql.push(")");
        }
    }
}

async fn has_rare_pattern(context: &mut Context, patterns: &[TermPattern]) -> ApiResult<bool> {
    for pattern in patterns {
        let mut sql = QueryBuilder::new("SELECT 1");
        push_matching_terms(&mut sql, pattern);
        sql.push(format!(" LIMIT 1 OFFSET {COMMON_NAME_TERM_COUNT}"));
        let term = sql.build().fetch_optional(context.connection()).await?;
        if term.is_none() {
            return Ok(true);
        }
    }
    Ok(false)
}

fn push_matching_terms(sql: &mut QueryBuilder<MySql>, pattern: &TermPattern) {
    sql.push(" FROM doctor_search_terms FORCE INDEX (PRIMARY) WHERE ");
    let mut conditions = sql.separated(" OR ");
    for prefix in &pattern.prefixes {
        // Words are alphanumeric, so a prefix holds no LIKE wildcard.
        conditions
            .push("term LIKE ")
            .push_bind_unseparated(format!("{prefix}%"));
    }
    for term in &pattern.whole_terms {
        conditions.push("term = ").push_bind_unseparated(term);
    }
}
