//! The admin's lists. They are filtered in memory, where the shipped entries are.

use uuid::Uuid;

use super::{
    models::{DrugBrandDetails, DrugDataEntry, DrugName, InteractionRuleDetails},
    names::NameIndex,
    repository,
    shipped::VOCABULARY,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Context,
    http::{Page, PageQuery},
};

/// Matches part of a term, and any drug that a rule covers through a class.
pub async fn search_rules(
    context: &mut Context,
    query: &str,
    page: &PageQuery,
) -> ApiResult<Page<DrugDataEntry<InteractionRuleDetails>>> {
    let drug = NameIndex::load(context).await?.resolve_drug(query);
    let matches_side = |terms: &[String]| {
        let is_covered = |ingredient| VOCABULARY.covers_ingredient(terms, ingredient);
        terms.iter().any(|term| contains_text(term, query))
            || drug.ingredients.iter().any(is_covered)
    };
    let mut rules = repository::list_rules(context).await?;
    rules.retain(|rule| matches_side(&rule.details.drugs_a) || matches_side(&rule.details.drugs_b));
    paginate_entries(rules, page, |rule| rule.drugs_a.join(" "))
}

pub async fn search_brands(
    context: &mut Context,
    query: &str,
    page: &PageQuery,
) -> ApiResult<Page<DrugDataEntry<DrugBrandDetails>>> {
    let mut brands = repository::list_brands(context).await?;
    brands.retain(|DrugDataEntry { details, .. }| {
        let mut names = details.ingredients.iter().chain([&details.name]);
        names.any(|name| contains_text(name, query))
    });
    paginate_entries(brands, page, |brand| brand.name.clone())
}

pub async fn get_rule(
    context: &mut Context,
    id: Uuid,
) -> ApiResult<DrugDataEntry<InteractionRuleDetails>> {
    let rules = repository::list_rules(context).await?;
    let rule = rules.into_iter().find(|rule| rule.id == id);
    rule.ok_or_else(|| ApiError::not_found(RecordType::InteractionRule, id))
}

pub async fn get_brand(
    context: &mut Context,
    id: Uuid,
) -> ApiResult<DrugDataEntry<DrugBrandDetails>> {
    let brands = repository::list_brands(context).await?;
    let brand = brands.into_iter().find(|brand| brand.id == id);
    brand.ok_or_else(|| ApiError::not_found(RecordType::DrugBrand, id))
}

pub fn list_classes(page: &PageQuery) -> ApiResult<Page<DrugName>> {
    let cursor: String = page.decode_cursor()?.unwrap_or_default();
    let mut classes: Vec<_> = VOCABULARY
        .classes
        .iter()
        .filter(|(name, _)| name.to_lowercase() > cursor)
        .map(|(name, members)| DrugName {
            name: name.clone(),
            ingredients: members.clone(),
        })
        .collect();
    let get_sort_key = |class: &DrugName| class.name.to_lowercase();
    classes.sort_by_cached_key(get_sort_key);
    Ok(Page::from_rows(classes, page, get_sort_key))
}

fn contains_text(text: &str, query: &str) -> bool {
    text.to_lowercase().contains(&query.to_lowercase())
}

fn paginate_entries<T>(
    mut entries: Vec<DrugDataEntry<T>>,
    page: &PageQuery,
    get_title: fn(&T) -> String,
) -> ApiResult<Page<DrugDataEntry<T>>> {
    let get_sort_key =
        |entry: &DrugDataEntry<T>| (get_title(&entry.details).to_lowercase(), entry.id);
    if let Some(cursor) = page.decode_cursor::<(String, Uuid)>()? {
        entries.retain(|entry| get_sort_key(entry) > cursor);
    }
    entries.sort_by_cached_key(get_sort_key);
    Ok(Page::from_rows(entries, page, get_sort_key))
}
