use super::{
    models::{InteractionSeverity, ResolvedDrug},
    names::{NameIndex, build_name_key},
    shipped::{AllergyGroup, VOCABULARY},
};

/// The ingredients and allergy groups that a recorded allergy names.
pub struct Allergen {
    drug: ResolvedDrug,
    groups: Vec<&'static AllergyGroup>,
}

impl Allergen {
    /// `None` when `substance` names no known drug or group.
    pub fn resolve(names: &NameIndex, substance: &str) -> Option<Self> {
        let drug = names.resolve_drug(substance);
        let padded_key = format!(" {} ", build_name_key(substance));
        let is_named = |name: &String| padded_key.contains(&format!(" {name} "));
        let groups: Vec<_> = VOCABULARY
            .allergy_groups
            .values()
            .filter(|group| group.names.iter().any(is_named) || contains_drug(group, &drug))
            .collect();
        (!groups.is_empty() || !drug.ingredients.is_empty()).then_some(Self { drug, groups })
    }

    pub fn find_conflict_severity(&self, drug: &ResolvedDrug) -> Option<InteractionSeverity> {
        let is_same_group = self.groups.iter().any(|group| contains_drug(group, drug));
        if is_same_group || self.drug.find_shared_ingredient(drug).is_some() {
            return Some(InteractionSeverity::Major);
        }
        self.groups
            .iter()
            .flat_map(|group| &group.related)
            .any(|key| contains_drug(&VOCABULARY.allergy_groups[key], drug))
            .then_some(InteractionSeverity::Moderate)
    }
}

fn contains_drug(group: &AllergyGroup, drug: &ResolvedDrug) -> bool {
    drug.ingredients
        .iter()
        .any(|ingredient| VOCABULARY.covers_ingredient(&group.members, ingredient))
}
