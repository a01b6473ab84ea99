import { i18n } from '@/i18n';

/** A suggestion is stored in English, which is what prescribers and the allergy check read. */
export function getStoredText(textKey) {
  return i18n.t(textKey, { lng: 'en' });
}

/** `storedText` in the user's language when one of `textKeys` suggests it, and otherwise as typed. */
export function translateSuggestion(storedText, textKeys) {
  const textKey = textKeys.find((key) => getStoredText(key) === storedText);
  return textKey ? i18n.t(textKey) : storedText;
}
