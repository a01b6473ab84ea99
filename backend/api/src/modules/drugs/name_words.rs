//! The words of a typed drug name that can identify an ingredient.

use std::{collections::BTreeSet, sync::LazyLock};

use crate::text::split_words;

/// With fewer letters before a digit, the digit is part of the word, as in `B12`.
const MIN_STEM_LENGTH: usize = 3;

/// Units, dosage forms and release forms, none of which changes the ingredients.
static FORM_WORDS: LazyLock<BTreeSet<&str>> = LazyLock::new(|| {
    "mg mcg gm ml iu unit units tab tabs tablet tablets cap caps capsule \
     capsules syp syrup susp suspension inj injection drop drops sachet inhaler cream gel ointment \
     solution chewable dispersible forte ds sr xr er mr cr xl ec retard extended sustained \
     modified prolonged delayed controlled release and with"
        .split(' ')
        .collect()
});
/// Ignored beside a known name, but kept for matching: `sodium bicarbonate` is an ingredient.
static QUALIFIER_WORDS: LazyLock<BTreeSet<&str>> = LazyLock::new(|| {
    "g oral low dose sodium potassium calcium magnesium hcl \
     hydrochloride sulfate sulphate phosphate carbonate citrate maleate besylate besilate \
     succinate tartrate fumarate acetate bisulfate trihydrate axetil"
        .split(' ')
        .collect()
});
const MINERAL_WORDS: [&str; 4] = ["calcium", "magnesium", "potassium", "sodium"];

/// The same for every spelling of a name that differs in case, punctuation, strength or form.
pub fn build_name_key(name: &str) -> String {
    split_name_words(name).join(" ")
}

pub fn split_name_words(name: &str) -> Vec<String> {
    split_words(name)
        .iter()
        .map(|word| remove_strength(word))
        .filter(|word| !word.is_empty() && !FORM_WORDS.contains(*word))
        .map(str::to_owned)
        .collect()
}

/// A mineral names a salt in `losartan potassium`, and a second drug in `losartan + potassium`.
pub fn is_qualifier(word: &str, name: &str) -> bool {
    if !MINERAL_WORDS.contains(&word) {
        return QUALIFIER_WORDS.contains(word);
    }
    let name = name
        .to_lowercase()
        .replace(" and ", "+")
        .replace(" with ", "+");
    name.split(['+', ',', '/', '&'])
        .map(split_name_words)
        .filter(|part| part.iter().any(|other| other == word))
        .all(|part| {
            part.iter()
                .any(|other| !QUALIFIER_WORDS.contains(other.as_str()))
        })
}

fn remove_strength(word: &str) -> &str {
    match word.find(|character: char| character.is_ascii_digit()) {
        Some(index) if index == 0 || index >= MIN_STEM_LENGTH => &word[..index],
        _ => word,
    }
}
