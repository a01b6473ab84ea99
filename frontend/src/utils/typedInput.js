const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
// Thousands (1,500) and lakh (1,50,000) grouping.
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}(\.\d+)?$/;
const DIRECTION_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const URDU_LETTER = /[\u0620-\u064A\u0671-\u06D3]/;

export function hasUrduLetter(text) {
  return URDU_LETTER.test(text);
}

/** Replaces Urdu and Arabic digits and separators, and removes pasted direction marks. */
export function normalizeDigits(text) {
  return (
    text
      // Both ranges start at a multiple of 16, so the remainder is the digit's value.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u066B\u06D4]/g, '.')
      .replace(/[\u066C\u060C]/g, ',')
      .replace(DIRECTION_MARKS, '')
      .trim()
  );
}

/** Returns NaN for text that is not a number, or whose comma is ambiguous, as in `72,5`. */
export function parseTypedNumber(text) {
  const normalized = normalizeDigits(text);
  if (GROUPED_NUMBER.test(normalized)) return Number(normalized.replace(/[, ]/g, ''));
  return PLAIN_NUMBER.test(normalized) ? Number(normalized) : NaN;
}
