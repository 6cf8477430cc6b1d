// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: getLocales()[0].languageCode ?? 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React renders strings as text, so HTML escaping would corrupt names such as O'Neill.
  interpolation: { escapeValue: false },
});
