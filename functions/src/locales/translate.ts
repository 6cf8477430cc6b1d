import { DEFAULT_LANGUAGE, type Language } from '@liftgate/domain/languages';
import { createInstance } from 'i18next';

import { en } from './en';
import { es } from './es';

export type TextKey = keyof typeof en;

const resources = { en: { translation: en }, es: { translation: es } } satisfies Record<
  Language,
  object
>;

const i18n = createInstance();

void i18n.init({
  resources,
  fallbackLng: DEFAULT_LANGUAGE,
  keySeparator: false,
  initAsync: false,
  showSupportNotice: false,
  // Mail is plain text, so HTML escaping would corrupt names such as O'Neill.
  interpolation: { escapeValue: false },
});

/** Returns the text for `key` in `language`, or in English when it has no translation. */
export function translateText(
  language: string,
  key: TextKey,
  values: Record<string, string | number> = {},
): string {
  // The app compiles this file with its own key types, which `defaultValue` lifts.
  return i18n.t(key, { lng: language, replace: values, defaultValue: en[key] });
}
