//! Admins' changes to rules and brands.

use uuid::Uuid;

use super::{
    models::{DrugBrandDetails, InteractionRuleDetails},
    name_words::build_name_key,
    names::NameIndex,
    repository,
    shipped::VOCABULARY,
};
use crate::{
    ApiError, ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    events::Audience,
    identity::Role,
};

/// Who changes which entry, and how.
#[derive(Clone, Copy)]
pub struct Edit {
    admin_id: Uuid,
    action: AuditAction,
    entry_id: Uuid,
}

impl Edit {
    pub fn new(admin_id: Uuid, action: AuditAction, entry_id: Uuid) -> Self {
        Self {
            admin_id,
            action,
            entry_id,
        }
    }
}

pub async fn save_rule(
    transaction: &mut Transaction<'_>,
    edit: Edit,
    details: &InteractionRuleDetails,
) -> ApiResult<()> {
    let names = NameIndex::load(transaction).await?;
    let rule = InteractionRuleDetails {
        drugs_a: resolve_terms(&names, "drugsA", &details.drugs_a)?,
        drugs_b: resolve_terms(&names, "drugsB", &details.drugs_b)?,
        ..details.clone()
    };
    repository::upsert_rule(transaction, edit.entry_id, &rule).await?;
    record_edit(transaction, edit, RecordType::InteractionRule).await
}

pub async fn save_brand(
    transaction: &mut Transaction<'_>,
    edit: Edit,
    details: &DrugBrandDetails,
) -> ApiResult<()> {
    let generic_names = NameIndex::without_brands();
    let key = build_required_key("name", &details.name)?;
    let brands = repository::list_brands(transaction).await?;
    let is_other_brand = brands
        .iter()
        .any(|brand| brand.id != edit.entry_id && build_name_key(&brand.details.name) == key);
    if is_other_brand || generic_names.find_name(&key).is_some() {
        let detail = "name is already a brand or an ingredient";
        return Err(ApiError::invalid_field("name", "drug_name_taken", detail));
    }

    let mut ingredients = Vec::new();
    for name in &details.ingredients {
        let drug = generic_names.resolve_drug(name);
        if drug.is_known {
            ingredients.extend(drug.ingredients);
        } else {
            ingredients.push(build_required_key("ingredients", name)?);
        }
    }
    let brand = DrugBrandDetails {
        ingredients,
        ..details.clone()
    };
    repository::upsert_brand(transaction, edit.entry_id, &brand).await?;
    record_edit(transaction, edit, RecordType::DrugBrand).await
}

pub async fn delete_rule_edit(transaction: &mut Transaction<'_>, edit: Edit) -> ApiResult<()> {
    if !repository::delete_rule_edit(transaction, edit.entry_id).await? {
        return Err(ApiError::not_found(
            RecordType::InteractionRule,
            edit.entry_id,
        ));
    }
    record_edit(transaction, edit, RecordType::InteractionRule).await
}

pub async fn delete_brand_edit(transaction: &mut Transaction<'_>, edit: Edit) -> ApiResult<()> {
    if !repository::delete_brand_edit(transaction, edit.entry_id).await? {
        return Err(ApiError::not_found(RecordType::DrugBrand, edit.entry_id));
    }
    record_edit(transaction, edit, RecordType::DrugBrand).await
}

/// Refuses an unknown term: a rule with a misspelled name would never match.
fn resolve_terms(names: &NameIndex, field: &str, typed_terms: &[String]) -> ApiResult<Vec<String>> {
    let mut terms = Vec::new();
    for (index, term) in typed_terms.iter().enumerate() {
        let key = build_name_key(term);
        if let Some(class) = VOCABULARY
            .classes
            .keys()
            .find(|class| build_name_key(class) == key)
        {
            terms.push(class.clone());
        } else if let Some(name) = names.find_name(term) {
            terms.extend(name.ingredients.iter().cloned());
        } else {
            let detail = format!("{field}[{index}] is not a known ingredient, brand or class");
            return Err(ApiError::invalid_field(field, "unknown_drug_term", detail));
        }
    }
    Ok(terms)
}

fn build_required_key(field: &str, name: &str) -> ApiResult<String> {
    let key = build_name_key(name);
    if key.is_empty() {
        let detail = format!("{field} has no word besides a strength or a dosage form");
        return Err(ApiError::invalid_field(field, "drug_name_missing", detail));
    }
    Ok(key)
}

async fn record_edit(
    transaction: &mut Transaction<'_>,
    edit: Edit,
    record_type: RecordType,
) -> ApiResult<()> {
    transaction.publish_change(Audience::Role(Role::Admin), record_type, edit.entry_id);
    let entry = NewAuditEntry::new(edit.admin_id, edit.action, record_type, edit.entry_id);
    write_audit_entry(transaction, entry).await
}
