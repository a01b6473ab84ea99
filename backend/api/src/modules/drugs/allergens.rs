use super::{
    models::{InteractionSeverity, ResolvedDrug},
    name_words::build_name_key,
    names::NameIndex,
    shipped::{AllergyGroup, VOCABULARY},
};

/// Words in a recorded allergy that name no substance.
const GENERIC_WORDS: &str =
    "all allergic allergy antibiotic antibiotics class drug drugs group medicine medicines or to";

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

    /// Whether the text also names something unknown, such as a second, misspelled drug.
    pub fn has_unknown_part(&self, names: &NameIndex) -> bool {
        let group_names = self.groups.iter().flat_map(|group| &group.names);
        let known_words: Vec<_> = group_names
            .flat_map(|name| name.split(' '))
            .chain(GENERIC_WORDS.split(' '))
            .collect();
        let key = build_name_key(&self.drug.name);
        let other_words: Vec<_> = key
            .split(' ')
            .filter(|word| !known_words.contains(word))
            .collect();
        !other_words.is_empty() && !names.resolve_drug(&other_words.join(" ")).is_known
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
