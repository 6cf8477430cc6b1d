const MAX_SEARCH_KEY_LENGTH = 24;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;
const UNIT_LABEL_PATTERN = /^\s*(unit|flat|house|apt|apartment|no)\W*(?=\w?\W?\d)/i;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Derived from a member's name and unit, so that an index answers every search. */
export interface MemberSearchFields {
  sortKey: string;
  /** Equal for `14B`, `14 b` and `Flat 14-B`. */
  unitKey: string;
  searchKeys: string[];
}

function splitWords(text: string): string[] {
  return Array.from(text.normalize('NFKD').replace(ACCENT_PATTERN, '').toLowerCase())
    .map((letter) => BASE_LETTERS[letter] ?? letter)
    .join('')
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

function listKeyCharacters(words: string[]): string[] {
  return Array.from(words.join('')).slice(0, MAX_SEARCH_KEY_LENGTH);
}

/** Lists the prefixes of each rotation of `words`, so that a search can start at any word. */
function listPrefixes(words: string[]): string[] {
  return words.flatMap((_word, wordIndex) => {
    const characters = listKeyCharacters([...words.slice(wordIndex), ...words.slice(0, wordIndex)]);
    return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
  });
}

/** Returns the value to look for in `searchKeys`. It is empty when `query` has no word. */
export function createSearchKey(query: string): string {
  return listKeyCharacters(splitWords(query.replace(UNIT_LABEL_PATTERN, ''))).join('');
}

export function createMemberSearchFields(name: string, unit: string): MemberSearchFields {
  const nameWords = splitWords(name);
  return {
    sortKey: nameWords.join(' '),
    unitKey: createSearchKey(unit),
    searchKeys: [...new Set([...listPrefixes(nameWords), ...listPrefixes(splitWords(unit))])],
  };
}
