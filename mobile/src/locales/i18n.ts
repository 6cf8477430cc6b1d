// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@liftgate/domain/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const RESOURCES = { en, es } satisfies Record<Language, Record<keyof typeof en, object>>;

const locales = getLocales();
const language =
  locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? DEFAULT_LANGUAGE;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { [language]: RESOURCES[language] },
  // The server receives this tag, and its region selects the date and money formats of mail.
  lng: [language, locales[0].regionCode].filter(Boolean).join('-'),
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React renders strings as text, so HTML escaping would corrupt names such as O'Neill.
  interpolation: { escapeValue: false },
});
