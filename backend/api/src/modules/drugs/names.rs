//! From a typed name, such as `Tab. Lowplat Plus 75mg`, to ingredients.

use std::collections::{BTreeMap, BTreeSet};

use super::{
    models::{DrugName, DrugSuggestions, ResolvedDrug},
    name_words::{build_name_key, is_qualifier, split_name_words},
    repository,
    shipped::{VOCABULARY, split_ingredients},
};
use crate::{ApiResult, database::Context};

const MAX_COMPLETION_COUNT: usize = 6;
const MAX_SIMILAR_NAME_COUNT: usize = 3;
const MIN_SIMILARITY: f64 = 0.7;
const MAX_NAME_WORD_COUNT: usize = 6;

/// Every known name, by its key.
pub struct NameIndex(BTreeMap<String, DrugName>);

impl NameIndex {
    /// Ingredients and their synonyms.
    pub fn without_brands() -> Self {
        let mut index = Self(BTreeMap::new());
        for ingredient in VOCABULARY.list_ingredients() {
            index.add_name(ingredient, vec![ingredient.clone()]);
        }
        for (combination, synonyms) in &VOCABULARY.synonyms {
            for synonym in synonyms {
                index.add_name(synonym, split_ingredients(combination));
            }
        }
        index
    }

    pub async fn load(context: &mut Context) -> ApiResult<Self> {
        let mut index = Self::without_brands();
        for entry in repository::list_brands(context).await? {
            let brand = entry.details;
            if !brand.is_disabled {
                // An admin's brand can introduce an ingredient.
                for ingredient in &brand.ingredients {
                    index.add_name(ingredient, vec![ingredient.clone()]);
                }
                index.add_name(&brand.name, brand.ingredients);
            }
        }
        Ok(index)
    }

    pub fn find_name(&self, name: &str) -> Option<&DrugName> {
        self.0.get(&build_name_key(name))
    }

    pub fn resolve_drug(&self, name: &str) -> ResolvedDrug {
        let words = split_name_words(name);
        let mut remaining_words = words.as_slice();
        let mut ingredients = Vec::new();
        let mut unmatched_words = Vec::new();
        while let Some(word) = remaining_words.first() {
            let Some((word_count, known)) = self.match_longest_name(remaining_words) else {
                unmatched_words.push(word);
                remaining_words = &remaining_words[1..];
                continue;
            };
            for ingredient in &known.ingredients {
                if !ingredients.contains(ingredient) {
                    ingredients.push(ingredient.clone());
                }
            }
            remaining_words = &remaining_words[word_count..];
        }
        let is_fully_matched = unmatched_words.iter().all(|word| is_qualifier(word, name));
        ResolvedDrug {
            name: name.to_owned(),
            is_known: !ingredients.is_empty() && is_fully_matched,
            ingredients,
        }
    }

    /// True for two spellings of a name, and for two known names with the same ingredients.
    pub fn is_same_drug(&self, first_name: &str, second_name: &str) -> bool {
        let [first, second] = [first_name, second_name].map(|name| {
            let drug = self.resolve_drug(name);
            drug.is_known.then(|| BTreeSet::from_iter(drug.ingredients))
        });
        (first.is_some() && first == second)
            || build_name_key(first_name) == build_name_key(second_name)
    }

    pub fn suggest_names(&self, query: &str) -> DrugSuggestions {
        let drug = self.resolve_drug(query);
        let mut suggestions = self.list_completions(query);
        if suggestions.is_empty() {
            suggestions = self.list_similar_names(&drug);
        }
        DrugSuggestions {
            ingredients: if drug.is_known {
                drug.ingredients
            } else {
                Vec::new()
            },
            suggestions,
        }
    }

    /// Empty for a known drug.
    pub fn list_similar_names(&self, drug: &ResolvedDrug) -> Vec<DrugName> {
        if drug.is_known {
            return Vec::new();
        }
        let typed_key = build_name_key(&drug.name);
        let mut candidates: Vec<_> = self
            .0
            .iter()
            // The edit distance is quadratic, and at least the difference in length.
            .filter(|(key, _)| key.len().abs_diff(typed_key.len()) <= key.len() / 2)
            .map(|(key, name)| {
                (
                    strsim::normalized_damerau_levenshtein(key, &typed_key),
                    name,
                )
            })
            .filter(|(similarity, _)| *similarity >= MIN_SIMILARITY)
            .collect();
        candidates.sort_by(|first, second| second.0.total_cmp(&first.0));
        candidates.truncate(MAX_SIMILAR_NAME_COUNT);
        candidates
            .into_iter()
            .map(|(_, name)| name.clone())
            .collect()
    }

    /// Names that start with `query`, then the brands of ingredients that do.
    fn list_completions(&self, query: &str) -> Vec<DrugName> {
        let prefix = build_name_key(query);
        if prefix.is_empty() {
            return Vec::new();
        }
        let has_prefix = |text: &String| text.starts_with(&prefix);
        let mut matches: Vec<_> = self
            .0
            .iter()
            .filter(|(key, name)| has_prefix(key) || name.ingredients.iter().any(has_prefix))
            .collect();
        matches.sort_by_key(|(key, name)| (!has_prefix(key), name.ingredients.len()));
        matches.truncate(MAX_COMPLETION_COUNT);
        matches.into_iter().map(|(_, name)| name.clone()).collect()
    }

    /// Longest first, because a suffix can change a brand's ingredients.
    fn match_longest_name(&self, words: &[String]) -> Option<(usize, &DrugName)> {
        (1..=words.len().min(MAX_NAME_WORD_COUNT))
            .rev()
            .find_map(|word_count| Some((word_count, self.0.get(&words[..word_count].join(" "))?)))
    }

    fn add_name(&mut self, name: &str, ingredients: Vec<String>) {
        self.0.entry(build_name_key(name)).or_insert(DrugName {
            name: name.to_owned(),
            ingredients,
        });
    }
}
