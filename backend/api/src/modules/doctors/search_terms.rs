//! The terms under which a doctor's name is indexed.

use std::collections::BTreeSet;

use crate::validation::split_words;

/// The width of `doctor_search_terms.term`.
const MAX_TERM_LENGTH: usize = 32;
/// Keeps phonetic keys apart from words, which are alphanumeric.
const PHONETIC_KEY_PREFIX: char = '~';
const VOWELS: &str = "aeiouاآأع";

pub fn list_search_terms(name: &str) -> Vec<String> {
    let terms: BTreeSet<String> = split_term_words(name)
        .into_iter()
        .flat_map(|word| [build_phonetic_key(&word), word])
        .collect();
    terms.into_iter().collect()
}

/// The words of `text`, each cut to the length of a term.
pub fn split_term_words(text: &str) -> Vec<String> {
    split_words(text)
        .iter()
        .map(|word| word.chars().take(MAX_TERM_LENGTH).collect())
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
    key.into_iter().take(MAX_TERM_LENGTH).collect()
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
