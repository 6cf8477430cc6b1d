import { i18n } from '../locales/i18n';

const LEADING_WORD = /^\p{L}{3}/u;

/** "Unit 14B". A `unit` that starts with a word, such as "Flat 2", gets no prefix. */
export function formatUnit(unit: string): string {
  return LEADING_WORD.test(unit) ? unit : i18n.t('residentUnit', { unit });
}
