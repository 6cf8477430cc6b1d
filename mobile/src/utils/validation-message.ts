import { en } from '../locales/en';
import { i18n } from '../locales/i18n';

function isValidationKey(key: string): key is keyof typeof en.validation {
  return Object.hasOwn(en.validation, key);
}

/** Translates a schema's error key. A message from zod itself becomes the generic text. */
export function getValidationMessage(key: string | undefined): string | undefined {
  if (key === undefined) return undefined;
  return i18n.t(isValidationKey(key) ? key : 'invalid', { ns: 'validation' });
}
