export const NO_BREAK_SPACE = '\u00a0';

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** The first letters of the first and last words. */
export function getInitials(name: string): string {
  const words = splitWords(name);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

/** For a date that starts a line, in a language that writes months and weekdays in lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the present parts of a detail line: "4.2 km · 5 min · 1 seat". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first `length` digits of a typed or pasted code. */
export function extractDigits(text: string, length: number): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, length);
}
