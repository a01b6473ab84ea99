//! Normalization of typed text, for comparison and search.

/// Replaces Arabic-Indic and Urdu digits with ASCII digits.
pub fn normalize_digits(text: &str) -> String {
    text.chars()
        .map(|character| match character {
            // Both ranges start at a multiple of 16, so the low four bits are the digit's value.
            '\u{0660}'..='\u{0669}' | '\u{06F0}'..='\u{06F9}' => {
                char::from(b'0' + (character as u8 & 0x0F))
            }
            _ => character,
        })
        .collect()
}

/// Lower-case alphanumeric words, with ASCII digits, and with the letters of an Arabic keyboard
/// replaced by the Urdu letters that look the same.
pub fn split_words(text: &str) -> Vec<String> {
    let normalized: String = normalize_digits(text)
        .to_lowercase()
        .chars()
        .filter_map(|character| match character {
            'ي' | 'ى' => Some('ی'),
            'ك' => Some('ک'),
            'ه' | 'ة' => Some('ہ'),
            // Apostrophes and vowel marks.
            '\'' | '’' | '\u{064B}'..='\u{0652}' | '\u{0670}' => None,
            _ => Some(character),
        })
        .collect();
    normalized
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

/// A `LIKE` pattern that matches `text` literally, at the start of a column. It can use an index.
pub fn build_prefix_pattern(text: &str) -> String {
    let escaped = text
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("{escaped}%")
}
