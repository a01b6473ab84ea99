use std::cmp::Reverse;

use super::{
    models::{CheckedDrug, DrugPair, DuplicateIngredient, InteractionCheck, ResolvedDrug},
    names::NameIndex,
    rules::RuleSet,
};

pub fn check_interactions(
    names: &NameIndex,
    rules: &RuleSet,
    typed_names: &[String],
) -> InteractionCheck {
    let drugs: Vec<_> = typed_names
        .iter()
        .map(|name| names.resolve_drug(name))
        .collect();
    let mut check = InteractionCheck::default();
    for (index, drug) in drugs.iter().enumerate() {
        check
            .interactions
            .extend(rules.find_internal_interactions(names, drug));
        for other in &drugs[index + 1..] {
            add_pair_findings(&mut check, rules, drug, other);
        }
        if !drug.is_known {
            check.unknown_drugs.push(drug.name.clone());
        }
        check.drugs.push(CheckedDrug {
            drug: drug.clone(),
            suggestions: names.list_similar_names(drug),
        });
    }
    check
        .interactions
        .sort_by_key(|interaction| Reverse(interaction.severity));
    check
}

fn add_pair_findings(
    check: &mut InteractionCheck,
    rules: &RuleSet,
    first: &ResolvedDrug,
    second: &ResolvedDrug,
) {
    let pair = DrugPair::new(first, second);
    let interactions = rules.find_interactions(first, second);
    match first.find_shared_ingredient(second).cloned() {
        Some(ingredient) => check
            .duplicates
            .push(DuplicateIngredient { pair, ingredient }),
        None if interactions.is_empty() => check.pairs_without_data.push(pair),
        None => {}
    }
    check.interactions.extend(interactions);
}
