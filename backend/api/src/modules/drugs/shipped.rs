//! The files under `data/drugs`, embedded at build time.

use std::{
    collections::{BTreeMap, BTreeSet},
    sync::LazyLock,
};

use serde::{Deserialize, de::DeserializeOwned};
use sha2::{Digest, Sha256};
use uuid::{Builder, Uuid};

use super::models::{DrugBrandDetails, InteractionRuleDetails, InteractionSeverity, PatientNote};

const INGREDIENTS_TOML: &str = include_str!("../../../data/drugs/ingredients.toml");
const BRANDS_TOML: &str = include_str!("../../../data/drugs/brands.toml");
const PATIENT_NOTES_TOML: &str = include_str!("../../../data/drugs/patient_notes.toml");
const RULES_TOML: &str = concat!(
    include_str!("../../../data/drugs/rules/cardiovascular.toml"),
    include_str!("../../../data/drugs/rules/general.toml"),
    include_str!("../../../data/drugs/rules/nervous_system.toml"),
);

pub static VOCABULARY: LazyLock<Vocabulary> = LazyLock::new(|| parse_toml(INGREDIENTS_TOML));
pub static SHIPPED_RULES: LazyLock<BTreeMap<Uuid, InteractionRuleDetails>> =
    LazyLock::new(parse_rules);
pub static SHIPPED_BRANDS: LazyLock<BTreeMap<Uuid, DrugBrandDetails>> = LazyLock::new(parse_brands);

#[derive(Deserialize)]
pub struct Vocabulary {
    unclassified: Vec<String>,
    pub classes: BTreeMap<String, Vec<String>>,
    pub allergy_groups: BTreeMap<String, AllergyGroup>,
    pub synonyms: BTreeMap<String, Vec<String>>,
}

#[derive(Deserialize)]
pub struct AllergyGroup {
    pub members: Vec<String>,
    pub names: Vec<String>,
    #[serde(default)]
    pub related: Vec<String>,
}

#[derive(Deserialize)]
struct ShippedRule {
    drugs_a: Vec<String>,
    drugs_b: Vec<String>,
    severity: InteractionSeverity,
    effect: String,
    note: String,
    source: String,
}

impl Vocabulary {
    pub fn list_ingredients(&self) -> BTreeSet<&String> {
        let classified = self.classes.values().flatten();
        classified.chain(&self.unclassified).collect()
    }

    /// Whether one of `terms` is `ingredient`, or a class that contains it.
    pub fn covers_ingredient(&self, terms: &[String], ingredient: &String) -> bool {
        terms.iter().any(|term| match self.classes.get(term) {
            Some(members) => members.contains(ingredient),
            None => term == ingredient,
        })
    }
}

pub fn split_ingredients(combination: &str) -> Vec<String> {
    combination.split(" + ").map(str::to_owned).collect()
}

fn parse_rules() -> BTreeMap<Uuid, InteractionRuleDetails> {
    let patient_notes: BTreeMap<String, PatientNote> = parse_toml(PATIENT_NOTES_TOML);
    let rules: BTreeMap<String, ShippedRule> = parse_toml(RULES_TOML);
    rules
        .into_iter()
        .map(|(key, rule)| {
            let details = InteractionRuleDetails {
                drugs_a: rule.drugs_a,
                drugs_b: rule.drugs_b,
                severity: rule.severity,
                note: rule.note,
                patient_note: patient_notes[&rule.effect].clone(),
                source: rule.source,
                is_disabled: false,
            };
            (derive_id(&key), details)
        })
        .collect()
}

fn parse_brands() -> BTreeMap<Uuid, DrugBrandDetails> {
    let names_by_combination: BTreeMap<String, Vec<String>> = parse_toml(BRANDS_TOML);
    let mut brands = BTreeMap::new();
    for (combination, names) in names_by_combination {
        for name in names {
            let details = DrugBrandDetails {
                name,
                ingredients: split_ingredients(&combination),
                is_disabled: false,
            };
            brands.insert(derive_id(&details.name), details);
        }
    }
    brands
}

/// The same on every instance and in every release, so a stored edit keeps replacing its entry.
fn derive_id(key: &str) -> Uuid {
    let digest = Sha256::digest(key);
    Builder::from_custom_bytes(std::array::from_fn(|index| digest[index])).into_uuid()
}

fn parse_toml<T: DeserializeOwned>(text: &str) -> T {
    toml::from_str(text).expect("the embedded drug data is valid")
}
