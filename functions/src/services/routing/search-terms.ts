const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const IGNORED_CHARACTERS = /['’‘`´ʼ\p{Cf}]/gu;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const UNSPACED_SCRIPT = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}';
const UNSPACED_WORD = new RegExp(`[${UNSPACED_SCRIPT}]`, 'u');
const UNSPACED_BEFORE_DIGIT = new RegExp(`(?<=[${UNSPACED_SCRIPT}])(?=\\d)`, 'gu');
const WORD_BEFORE_DIGIT = /(?<=\p{L}{3})(?=\d)/gu;
/** Arabic-Indic and Persian digits, whose code points end in the digit's value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Each row is a common word of street names, followed by its abbreviations. */
const STREET_WORDS = [
  'street st str',
  'strasse str strase',
  'straat str st',
  'avenue ave av',
  'avenida av avda',
  'road rd',
  'drive dr',
  'lane ln',
  'boulevard blvd bd',
  'court ct',
  'crescent cres',
  'circle cir',
  'close cl',
  'place pl',
  'platz pl',
  'square sq',
  'terrace ter tce',
  'highway hwy',
  'parkway pkwy',
  'trail trl',
  'way wy',
  'weg',
  'rue',
  'calle',
  'north n',
  'south s',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
  'saint st',
  'sankt st',
  'mount mt',
  'fort ft',
  'doctor dr',
  'doktor dr',
  'улица ул',
  'проспект пр просп',
  'переулок пер',
].map((row) => row.split(' '));

/** A map writes a numbered street either way, and so do its residents. */
const ORDINALS = [
  '1st first',
  '2nd second',
  '3rd third',
  '4th fourth',
  '5th fifth',
  '6th sixth',
  '7th seventh',
  '8th eighth',
  '9th ninth',
  '10th tenth',
  '11th eleventh',
  '12th twelfth',
].map((row) => row.split(' '));

const ORDINAL_SPELLINGS = new Map(
  ORDINALS.flatMap((row) => row.map((word) => [word, row] as const)),
);

const FULL_FORMS = new Map<string, string[]>();
for (const [fullForm = '', ...abbreviations] of STREET_WORDS) {
  for (const word of [fullForm, ...abbreviations]) {
    FULL_FORMS.set(word, [...(FULL_FORMS.get(word) ?? []), fullForm]);
  }
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(UNSPACED_BEFORE_DIGIT, ' ')
    .replace(WORD_BEFORE_DIGIT, ' ');
  return normalizedText.match(WORD) ?? [];
}

/** Returns the full forms of a street word ("st" gives "street" and "saint"), otherwise nothing. */
export function listFullForms(word: string): string[] {
  return FULL_FORMS.get(word) ?? [];
}

/** Adds the spellings of a keyboard without umlauts ("ue" for "ü") or without "ß" (one "s"). */
export function listSpellings(name: string): string[] {
  return [...new Set([name, name.replace(/[äöü]/gi, '$&e'), name.replaceAll('ß', 's')])];
}

/** Returns the other ways to type one word of a name. */
export function listWordVariants(word: string): string[] {
  if (UNSPACED_WORD.test(word)) {
    // These scripts have no word separators, so a query can start at any character.
    return [...word].map((_, index, characters) => characters.slice(index).join(''));
  }
  const ordinalNumber = /^(\d+)(?:st|nd|rd|th)$/.exec(word)?.[1];
  const ordinalSpellings = ORDINAL_SPELLINGS.get(word) ?? [];
  return [...(ordinalNumber ? [ordinalNumber] : listFullForms(word)), ...ordinalSpellings];
}

/** Gives "12 B", "12-b" and "12b" one key, as it does "88" and "88号", while "1-2" and "12" stay distinct. */
export function createHouseNumberKey(words: string[]): string {
  return words.join(' ').replace(/(?<=\D) | (?=\D)|[号號]$/g, '');
}

/** True if one insertion, deletion, substitution or transposition turns `left` into `right`. */
export function isOneEditApart(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  const isRestEqual = (leftOffset: number, rightOffset: number) =>
    left.slice(index + leftOffset) === right.slice(index + rightOffset);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    isRestEqual(1, 1) ||
    isRestEqual(1, 0) ||
    isRestEqual(0, 1) ||
    (isTransposed && isRestEqual(2, 2))
  );
}
