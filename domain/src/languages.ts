/** The translated languages. Each has a directory in `src/locales/` of every workspace. */
export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE = 'en';

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
