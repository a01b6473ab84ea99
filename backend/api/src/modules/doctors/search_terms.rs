//! The terms under which a doctor's name is indexed. A typed word matches the start of a word of
//! the name, or its phonetic key. Pairs of words are indexed too, so that a search for two common
//! words reads only the doctors who have both.

use std::collections::BTreeSet;

use crate::text::split_words;

/// `doctor_search_terms.term` holds a pair: its prefix, two words and a space.
const MAX_WORD_LENGTH: usize = 32;
const MAX_INDEXED_WORDS: usize = 8;
/// Keeps phonetic keys apart from words, which are alphanumeric.
const PHONETIC_KEY_PREFIX: char = '~';
/// Keeps pairs out of the index range that a single typed word reads.
const PAIR_PREFIX: char = '+';
const VOWELS: &str = "aeiouاآأع";

/// Matches a term that starts with one of `prefixes` or equals one of `whole_terms`.
pub struct TermPattern {
    pub prefixes: Vec<String>,
    pub whole_terms: Vec<String>,
}

pub fn list_search_terms(name: &str) -> Vec<String> {
    let mut words = split_term_words(name);
    words.truncate(MAX_INDEXED_WORDS);
    let mut terms = BTreeSet::new();
    for (index, word) in words.iter().enumerate() {
        let other_words = words[..index].iter().chain(&words[index + 1..]);
        let first_parts: Vec<String> = other_words
            .flat_map(|other| list_typed_forms(other))
            .collect();
        for last_part in [word.clone(), build_phonetic_key(word)] {
            terms.extend(list_pair_terms(&first_parts, &last_part));
            terms.insert(last_part);
        }
    }
    terms.into_iter().collect()
}

/// A name matches the typed `words` when it has a term for every pattern.
pub fn list_term_patterns(words: &[String]) -> Vec<TermPattern> {
    match words {
        [word] => vec![TermPattern {
            prefixes: vec![word.clone()],
            whole_terms: vec![build_phonetic_key(word)],
        }],
        _ => words
            .array_windows()
            .map(|[first, last]| {
                let first_parts = [first.clone(), build_phonetic_key(first)];
                TermPattern {
                    prefixes: list_pair_terms(&first_parts, last),
                    whole_terms: list_pair_terms(&first_parts, &build_phonetic_key(last)),
                }
            })
            .collect(),
    }
}

/// Every prefix of `word`, and its phonetic key.
fn list_typed_forms(word: &str) -> Vec<String> {
    (1..=word.chars().count())
        .map(|length| word.chars().take(length).collect())
        .chain([build_phonetic_key(word)])
        .collect()
}

fn list_pair_terms(first_parts: &[String], last_part: &str) -> Vec<String> {
    first_parts
        .iter()
        .map(|first_part| format!("{PAIR_PREFIX}{first_part} {last_part}"))
        .collect()
}

/// The words of `text`, each cut to the indexed length.
pub fn split_term_words(text: &str) -> Vec<String> {
    split_words(text)
        .iter()
        .map(|word| word.chars().take(MAX_WORD_LENGTH).collect())
        .collect()
}

/// The consonants of a name, which its spellings share: Mehwish, Mahvish and مہوش have one key.
pub fn build_phonetic_key(word: &str) -> String {
    let mut key = vec![PHONETIC_KEY_PREFIX];
    if word.starts_with(|letter| VOWELS.contains(letter)) {
        key.push('a');
    }
    for letter in word.chars().filter(|letter| !VOWELS.contains(*letter)) {
        match transliterate_letter(letter) {
            Some(consonants) => key.extend(consonants.chars()),
            None => key.push(letter),
        }
    }
    key.dedup();
    // A final ہ is a vowel, as in حمزہ.
    key.pop_if(|letter| *letter == 'h');
    key.into_iter().take(MAX_WORD_LENGTH).collect()
}

fn transliterate_letter(letter: char) -> Option<&'static str> {
    Some(match letter {
        // Urdu writes these semivowels and its long vowels with the same letters.
        'w' | 'v' | 'y' | 'و' | 'ؤ' | 'ی' | 'ے' | 'ئ' | 'ء' => "",
        'ب' => "b",
        'پ' => "p",
        'ت' | 'ٹ' | 'ط' => "t",
        'ث' | 'س' | 'ص' => "s",
        'ج' => "j",
        'چ' => "ch",
        'ح' | 'ہ' | 'ھ' => "h",
        'خ' => "kh",
        'د' | 'ڈ' => "d",
        'ذ' | 'ز' | 'ژ' | 'ض' | 'ظ' => "z",
        'ر' | 'ڑ' => "r",
        'ش' => "sh",
        'غ' => "gh",
        'ف' => "f",
        'q' | 'ق' | 'ک' => "k",
        'گ' => "g",
        'ل' => "l",
        'م' => "m",
        'ن' | 'ں' => "n",
        _ => return None,
    })
}
