import { NOTIFICATION_TEXTS } from '@liftgate/domain/notification-texts';
import { DEFAULT_LANGUAGE } from '@liftgate/domain/sign-in';
import { createInstance } from 'i18next';

import notificationEmail from './en/notification-email.json';
import signIn from './en/sign-in.json';
import statement from './en/statement.json';

const en = { ...NOTIFICATION_TEXTS.en, ...notificationEmail, ...signIn, ...statement };

export type TextKey = keyof typeof en;

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en } },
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
