// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { catalogues } from '@/locales';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export const i18n = createInstance();

export function isRtlLanguage(language) {
  return language === 'ur';
}

/** Keeps a name, dose or phone number in its own direction inside right-to-left text. */
export function isolateText(text) {
  return isRtlLanguage(i18n.language)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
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
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing ${languages} translation for ${namespace}:${key}`),
});
