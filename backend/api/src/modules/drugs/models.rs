use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InteractionSeverity {
    Minor,
    Moderate,
    Major,
}

#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
pub struct PatientNote {
    #[garde(length(chars, min = 1, max = 500))]
    pub en: String,
    #[garde(length(chars, min = 1, max = 500))]
    pub ur: String,
}

/// Applies to every pair with one ingredient from each side. A side names ingredients and classes.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct InteractionRuleDetails {
    #[garde(length(min = 1, max = 20), inner(length(chars, min = 1, max = 60)))]
    pub drugs_a: Vec<String>,
    #[garde(length(min = 1, max = 20), inner(length(chars, min = 1, max = 60)))]
    pub drugs_b: Vec<String>,
    #[garde(skip)]
    pub severity: InteractionSeverity,
    #[garde(length(chars, min = 1, max = 500))]
    pub note: String,
    #[garde(dive)]
    pub patient_note: PatientNote,
    #[garde(length(chars, min = 1, max = 200))]
    pub source: String,
    #[garde(skip)]
    #[serde(default)]
    pub is_disabled: bool,
}

#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DrugBrandDetails {
    #[garde(length(chars, min = 1, max = 60))]
    pub name: String,
    #[garde(length(min = 1, max = 10), inner(length(chars, min = 1, max = 60)))]
    pub ingredients: Vec<String>,
    #[garde(skip)]
    #[serde(default)]
    pub is_disabled: bool,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DrugDataOrigin {
    Shipped,
    /// A shipped entry that an admin changed.
    Edited,
    Added,
}

#[derive(Serialize, ToSchema)]
pub struct DrugDataEntry<T> {
    pub id: Uuid,
    pub origin: DrugDataOrigin,
    #[serde(flatten)]
    pub details: T,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct DrugSearchRequest {
    #[garde(length(chars, max = 200))]
    pub query: String,
}

/// A brand, an ingredient or a synonym. As a term of a rule, also a class with its members.
#[derive(Clone, Serialize, ToSchema)]
pub struct DrugName {
    pub name: String,
    pub ingredients: Vec<String>,
}

#[derive(Serialize, ToSchema)]
pub struct DrugSuggestions {
    /// The ingredients that the query already names.
    pub ingredients: Vec<String>,
    /// Completions of the query or, when there are none, names with a similar spelling.
    pub suggestions: Vec<DrugName>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResolvedDrug {
    /// As typed.
    pub name: String,
    pub ingredients: Vec<String>,
    /// False when any word is unknown, even if other words name ingredients.
    pub is_known: bool,
}

impl ResolvedDrug {
    pub fn find_shared_ingredient(&self, other: &Self) -> Option<&String> {
        self.ingredients
            .iter()
            .find(|ingredient| other.ingredients.contains(ingredient))
    }
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct InteractionCheckRequest {
    #[garde(length(min = 2, max = 10), inner(length(chars, min = 1, max = 200)))]
    pub drugs: Vec<String>,
}

/// Two names of a request, as typed.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DrugPair {
    pub drug_a: String,
    pub drug_b: String,
}

impl DrugPair {
    pub fn new(first: &ResolvedDrug, second: &ResolvedDrug) -> Self {
        Self {
            drug_a: first.name.clone(),
            drug_b: second.name.clone(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Interaction {
    #[serde(flatten)]
    pub pair: DrugPair,
    pub ingredient_a: String,
    pub ingredient_b: String,
    pub severity: InteractionSeverity,
    pub note: String,
    pub patient_note: PatientNote,
    pub source: String,
}

#[derive(Serialize, ToSchema)]
pub struct DuplicateIngredient {
    #[serde(flatten)]
    pub pair: DrugPair,
    pub ingredient: String,
}

#[derive(Serialize, ToSchema)]
pub struct CheckedDrug {
    #[serde(flatten)]
    pub drug: ResolvedDrug,
    /// Known names that are spelled like an unknown one. The check never applies them.
    pub suggestions: Vec<DrugName>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InteractionCheck {
    /// Most severe first.
    pub interactions: Vec<Interaction>,
    pub unknown_drugs: Vec<String>,
    pub duplicates: Vec<DuplicateIngredient>,
    /// Pairs that no rule covers, which does not mean that they are safe.
    pub pairs_without_data: Vec<DrugPair>,
    pub drugs: Vec<CheckedDrug>,
}
