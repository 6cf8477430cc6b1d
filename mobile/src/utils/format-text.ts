/** The semi-bold font's average character width, as a share of its size, rounded up. */
const CHARACTER_WIDTH_RATIO = 0.62;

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

/** The width that `name` needs at `fontSize` for none of its words to be broken. */
export function estimateNameWidth(name: string, fontSize: number): number {
  const maxWordLength = Math.max(...splitWords(name).map((word) => word.length));
  return maxWordLength * fontSize * CHARACTER_WIDTH_RATIO;
}

/** Joins the present parts of a detail line: "4.2 km · 5 min · 1 seat". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first `length` digits of a typed or pasted code. */
export function extractDigits(text: string, length: number): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, length);
}
