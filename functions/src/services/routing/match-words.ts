import type { AddressEntry } from './region-files';
import {
  isOneEditApart,
  listFullForms,
  listSpellings,
  listWordVariants,
  splitWords,
} from './search-terms';
import { VENUE_KEYWORDS } from './venue-keywords';

export const MIN_TYPO_WORD_LENGTH = 4;
const MIN_INFIX_LENGTH = 4;
const QUALITY = { exact: 1, prefix: 0.85, infix: 0.75, typo: 0.7 };
/** A street word says little about which street is meant, so omitting it costs little. */
const STREET_WORD_WEIGHT = 2;

const NO_MATCH = { quality: 0, length: 0 };

interface TermMatch {
  quality: number;
  /** How many characters of the term the typed word covers. */
  length: number;
}

type Comparer = (term: string) => TermMatch;

interface Name {
  words: string[];
  /** Each way to type one word, or several without their spaces, and the words that it covers. */
  terms: { text: string; wordIndexes: number[] }[];
}

export interface SearchTerms {
  names: Name[];
  qualifiers: string[];
}

export interface WordMatch {
  /** The mean similarity of the query's words, from 0 to 1. */
  quality: number;
  /** The fraction of the name that the query covers, from 0 to 1. */
  coverage: number;
  unmatchedWordCount: number;
  /** True if an unmatched word comes before the end of the name, not only after it. */
  hasLeadingUnmatchedWord: boolean;
}

function createName(text: string): Name {
  const words = splitWords(text);
  const terms = words.flatMap((word, index) => {
    const spellings = new Set([word, ...listWordVariants(word)]);
    const wordTerms = [...spellings].map((text) => ({ text, wordIndexes: [index] }));
    const nextWord = words[index + 1];
    return nextWord
      ? [...wordTerms, { text: word + nextWord, wordIndexes: [index, index + 1] }]
      : wordTerms;
  });
  if (words.length > 2) terms.push({ text: words.join(''), wordIndexes: [...words.keys()] });
  return { words, terms };
}

const KEYWORD_NAMES = new Map(
  Object.entries(VENUE_KEYWORDS).map(([kind, keywords]) => [kind, keywords.map(createName)]),
);

export function listNames({ name, aliases, kind }: AddressEntry): Name[] {
  const ownNames = [name, ...aliases].flatMap(listSpellings).map(createName);
  return [...ownNames, ...(KEYWORD_NAMES.get(kind) ?? [])];
}

export function createSearchTerms(entry: AddressEntry): SearchTerms {
  const qualifiers = [entry.locality, ...entry.qualifiers].flatMap(listSpellings);
  return { names: listNames(entry), qualifiers: [...new Set(splitWords(qualifiers.join(' ')))] };
}

/** Returns a function that compares the typed `word` with one term of a name. */
function createComparer(word: string): Comparer {
  const fullForms = listFullForms(word);
  const completions = listCompletions(word);
  const isNumber = /^\d+$/.test(word);
  // "Hauptstr." is a complete name, not a partial word.
  const exactTerms = [...completions, ...fullForms];

  return (term) => {
    if (exactTerms.includes(term)) return { quality: QUALITY.exact, length: term.length };
    if (isNumber) return NO_MATCH;

    const suffix = fullForms.find((fullForm) => word.length > 1 && term.endsWith(fullForm));
    if (suffix) return { quality: QUALITY.prefix, length: suffix.length };
    if (term.startsWith(word)) return { quality: QUALITY.prefix, length: word.length };

    const canHaveTypo = Math.max(word.length, term.length) >= MIN_TYPO_WORD_LENGTH;
    if (canHaveTypo && completions.some((text) => isOneEditApart(text, term))) {
      return { quality: QUALITY.typo, length: term.length };
    }
    const isInfix = word.length >= MIN_INFIX_LENGTH && term.includes(word);
    return isInfix ? { quality: QUALITY.infix, length: word.length } : NO_MATCH;
  };
}

/** Returns `word`, and its full spellings if it ends in the German or Dutch "str". */
export function listCompletions(word: string): string[] {
  return word.endsWith('str') ? [word, `${word}asse`, `${word}aat`] : [word];
}

function matchName(comparers: Comparer[], name: Name) {
  const coveredLengths = name.words.map(() => 0);
  const qualities = comparers.map((compareTerm) => {
    let best = { quality: 0, length: 0, wordIndexes: [0] };
    for (const { text, wordIndexes } of name.terms) {
      const match = compareTerm(text);
      if (match.quality > best.quality) best = { ...match, wordIndexes };
    }
    let remainingLength = best.length;
    for (const index of best.wordIndexes) {
      const wordLength = name.words[index]?.length ?? 0;
      const isWhole = best.quality === QUALITY.exact;
      const length = isWhole ? wordLength : Math.min(wordLength, remainingLength);
      coveredLengths[index] = Math.min(wordLength, (coveredLengths[index] ?? 0) + length);
      remainingLength -= length;
    }
    return best.quality;
  });

  let coveredWeight = 0;
  let totalWeight = 0;
  name.words.forEach((word, index) => {
    const weight = listFullForms(word).length > 0 ? STREET_WORD_WEIGHT : Math.max(word.length, 4);
    coveredWeight += (weight * (coveredLengths[index] ?? 0)) / word.length;
    totalWeight += weight;
  });
  return { qualities, coverage: coveredWeight / Math.max(totalWeight, 1) };
}

/** Each word may match any of the entry's names ("einstein school") or a qualifier. */
export function matchWords(words: string[], { names, qualifiers }: SearchTerms): WordMatch {
  const comparers = words.map(createComparer);
  const nameMatches = names.map((name) => matchName(comparers, name));
  const nameQualities = words.map((_, index) =>
    Math.max(...nameMatches.map((match) => match.qualities[index] ?? 0)),
  );
  const nameEndIndex = nameQualities.findLastIndex((quality) => quality > 0);
  const qualities = comparers.map((compareTerm, index) => {
    const nameQuality = nameQualities[index] ?? 0;
    if (nameQuality === QUALITY.exact) return nameQuality;
    return Math.max(nameQuality, ...qualifiers.map((term) => compareTerm(term).quality));
  });
  return {
    quality: qualities.reduce((sum, quality) => sum + quality, 0) / Math.max(words.length, 1),
    coverage: Math.max(...nameMatches.map(({ coverage }) => coverage)),
    unmatchedWordCount: qualities.filter((quality) => quality === 0).length,
    hasLeadingUnmatchedWord: qualities.slice(0, nameEndIndex + 1).includes(0),
  };
}
