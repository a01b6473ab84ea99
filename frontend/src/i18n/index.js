// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { catalogues } from '@/locales';
import { hasUrduLetter } from '@/utils/typedInput';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export const DATE_CHANGED_EVENT = 'dateChanged';

export const i18n = createInstance();

export function isRtlLanguage(language) {
  return language === 'ur';
}

function selectOpeningMark(line) {
  if (!hasUrduLetter(line)) return LEFT_TO_RIGHT_ISOLATE;
  return isRtlLanguage(i18n.language) ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE;
}

/**
 * Keeps a name, dose or note in its own direction inside text of the other direction. `t` does this
 * for each value, and `Text` for its whole string.
 */
export function isolateText(text) {
  if (!isRtlLanguage(i18n.language) && !hasUrduLetter(text)) return text;
  // A line break ends an isolate.
  return String(text).replace(
    /.+/g,
    (line) => `${selectOpeningMark(line)}${line}${POP_DIRECTIONAL_ISOLATE}`,
  );
}

/** Each namespace words its own error codes under `errors`. They form one `errors` namespace. */
function addErrorNamespace(namespaces) {
  const errors = Object.assign({}, ...Object.values(namespaces).map((texts) => texts.errors));
  return { ...namespaces, errors };
}

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  resources: { en: addErrorNamespace(catalogues.en), ur: addErrorNamespace(catalogues.ur) },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: true, escape: isolateText },
  react: { bindI18n: `languageChanged ${DATE_CHANGED_EVENT}` },
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing ${languages} translation for ${namespace}:${key}`),
});
