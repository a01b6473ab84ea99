use super::{
    models::{DrugPair, Interaction, InteractionRuleDetails, ResolvedDrug},
    names::NameIndex,
    repository,
    shipped::VOCABULARY,
};
use crate::{ApiResult, database::Context};

/// The enabled rules. It is loaded for each check, so an edit applies at once on every instance.
pub struct RuleSet(Vec<InteractionRuleDetails>);

impl RuleSet {
    pub async fn load(context: &mut Context) -> ApiResult<Self> {
        let entries = repository::list_rules(context).await?;
        let rules = entries.into_iter().map(|entry| entry.details);
        Ok(Self(rules.filter(|rule| !rule.is_disabled).collect()))
    }

    /// One interaction for each rule that covers the two drugs, in either order.
    pub fn find_interactions(
        &self,
        first: &ResolvedDrug,
        second: &ResolvedDrug,
    ) -> Vec<Interaction> {
        self.0
            .iter()
            .filter_map(|rule| match_rule(rule, first, second))
            .collect()
    }

    /// The interactions among several drugs typed as one name, such as `warfarin + aspirin`. A
    /// combination brand has none.
    pub fn find_internal_interactions(
        &self,
        names: &NameIndex,
        drug: &ResolvedDrug,
    ) -> Vec<Interaction> {
        if names.find_name(&drug.name).is_some() {
            return Vec::new();
        }
        let mut interactions = self.find_interactions(drug, drug);
        for interaction in &mut interactions {
            interaction.pair = DrugPair {
                drug_a: interaction.ingredient_a.clone(),
                drug_b: interaction.ingredient_b.clone(),
            };
        }
        interactions
    }
}

fn match_rule(
    rule: &InteractionRuleDetails,
    first: &ResolvedDrug,
    second: &ResolvedDrug,
) -> Option<Interaction> {
    let covers_pair = |a: &String, b: &String| {
        VOCABULARY.covers_ingredient(&rule.drugs_a, a)
            && VOCABULARY.covers_ingredient(&rule.drugs_b, b)
    };
    let (ingredient_a, ingredient_b) = first
        .ingredients
        .iter()
        .flat_map(|a| second.ingredients.iter().map(move |b| (a, b)))
        // The same ingredient twice is a duplicate, also under a rule between a class and itself.
        .find(|(a, b)| a != b && (covers_pair(a, b) || covers_pair(b, a)))?;
    Some(Interaction {
        pair: DrugPair::new(first, second),
        ingredient_a: ingredient_a.clone(),
        ingredient_b: ingredient_b.clone(),
        severity: rule.severity,
        note: rule.note.clone(),
        patient_note: rule.patient_note.clone(),
        source: rule.source.clone(),
    })
}
