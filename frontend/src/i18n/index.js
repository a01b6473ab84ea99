// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { catalogues } from '@/locales';
import { hasUrduLetter } from '@/utils/typedInput';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export const DATE_CHANGED_EVENT = 'dateChanged';

export const i18n = createInstance();

export function isRtlLanguage(language) {
  return language === 'ur';
}

/** Keeps a name, dose or phone number in its own direction inside right-to-left text. */
export function isolateText(text) {
  if (!isRtlLanguage(i18n.language)) return text;
  const openingMark = hasUrduLetter(text) ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return `${openingMark}${text}${POP_DIRECTIONAL_ISOLATE}`;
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
