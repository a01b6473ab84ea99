use std::collections::BTreeMap;

use sqlx::types::Json;
use uuid::Uuid;

use super::{
    models::{DrugBrandDetails, DrugDataEntry, DrugDataOrigin, InteractionRuleDetails},
    shipped::{SHIPPED_BRANDS, SHIPPED_RULES},
};
use crate::{ApiResult, database::Context};

struct EditRow<T> {
    id: Uuid,
    details: Json<T>,
}

pub async fn list_rules(
    context: &mut Context,
) -> ApiResult<Vec<DrugDataEntry<InteractionRuleDetails>>> {
    let edits = sqlx::query_as!(
        EditRow,
        "SELECT id, details AS `details: _` FROM interaction_rules"
    )
    .fetch_all(context.connection())
    .await?;
    Ok(apply_edits(&SHIPPED_RULES, edits))
}

pub async fn list_brands(context: &mut Context) -> ApiResult<Vec<DrugDataEntry<DrugBrandDetails>>> {
    let edits = sqlx::query_as!(
        EditRow,
        "SELECT id, details AS `details: _` FROM drug_brands"
    )
    .fetch_all(context.connection())
    .await?;
    Ok(apply_edits(&SHIPPED_BRANDS, edits))
}

pub async fn upsert_rule(
    context: &mut Context,
    id: Uuid,
    details: &InteractionRuleDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "REPLACE INTO interaction_rules (id, details) VALUES (?, ?)",
        id,
        Json(details),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn upsert_brand(
    context: &mut Context,
    id: Uuid,
    details: &DrugBrandDetails,
) -> ApiResult<()> {
    sqlx::query!(
        "REPLACE INTO drug_brands (id, details) VALUES (?, ?)",
        id,
        Json(details),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns whether an edit existed.
pub async fn delete_rule_edit(context: &mut Context, id: Uuid) -> ApiResult<bool> {
    let deletion = sqlx::query!("DELETE FROM interaction_rules WHERE id = ?", id)
        .execute(context.connection())
        .await?;
    Ok(deletion.rows_affected() > 0)
}

/// Returns whether an edit existed.
pub async fn delete_brand_edit(context: &mut Context, id: Uuid) -> ApiResult<bool> {
    let deletion = sqlx::query!("DELETE FROM drug_brands WHERE id = ?", id)
        .execute(context.connection())
        .await?;
    Ok(deletion.rows_affected() > 0)
}

fn apply_edits<T: Clone>(
    shipped: &BTreeMap<Uuid, T>,
    edits: Vec<EditRow<T>>,
) -> Vec<DrugDataEntry<T>> {
    let mut unedited = shipped.clone();
    let mut entries = Vec::new();
    for EditRow { id, details } in edits {
        let origin = match unedited.remove(&id) {
            Some(_) => DrugDataOrigin::Edited,
            None => DrugDataOrigin::Added,
        };
        entries.push(DrugDataEntry {
            id,
            origin,
            details: details.0,
        });
    }
    entries.extend(unedited.into_iter().map(|(id, details)| DrugDataEntry {
        id,
        origin: DrugDataOrigin::Shipped,
        details,
    }));
    entries
}
