import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import MiniSearch from 'minisearch';

import {
  createSearchTerms,
  listNames,
  listCompletions,
  MIN_TYPO_WORD_LENGTH,
  type SearchTerms,
} from './match-words';
import type { AddressEntry } from './region-files';
import { listFullForms } from './search-terms';

/** Bounds the cost of ranking, whatever the size of the region. */
const MAX_CANDIDATE_COUNT = 80;
/** A street word in more names than this is too common to be worth looking up. */
const MAX_STREET_WORD_ENTRY_COUNT = 300;
const INEXACT_MATCH_WEIGHT = 0.6;

export interface Candidate {
  entry: AddressEntry;
  terms: SearchTerms;
}

/** MiniSearch counts two swapped letters as two edits, so each swap is looked up as well. */
function listTranspositions(word: string): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) return [];
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function createTermIndex(entries: AddressEntry[]) {
  const index = new MiniSearch<{ id: number; text: string }>({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
  });
  const streetWordCounts = new Map<string, number>();
  entries.forEach((entry, id) => {
    const terms = new Set<string>();
    for (const name of listNames(entry)) for (const { text } of name.terms) terms.add(text);
    index.add({ id, text: [...terms].join(' ') });
    for (const term of terms) {
      if (listFullForms(term).length === 0) continue;
      streetWordCounts.set(term, (streetWordCounts.get(term) ?? 0) + 1);
    }
  });
  return { index, streetWordCounts };
}

export function createCandidateFinder(entries: AddressEntry[]) {
  const { index, streetWordCounts } = createTermIndex(entries);

  const candidatesByEntry = new Map<AddressEntry, Candidate>();

  /** Terms are kept from first use, since each keystroke ranks much the same entries. */
  function getCandidate(entry: AddressEntry): Candidate {
    const candidate = candidatesByEntry.get(entry) ?? { entry, terms: createSearchTerms(entry) };
    candidatesByEntry.set(entry, candidate);
    return candidate;
  }

  function isCommonStreetWord(word: string): boolean {
    return listFullForms(word).some(
      (fullForm) => (streetWordCounts.get(fullForm) ?? 0) > MAX_STREET_WORD_ENTRY_COUNT,
    );
  }

  function selectLookupWords(words: string[]): string[] {
    const rareWords = words.filter((word) => !isCommonStreetWord(word));
    return rareWords.some((word) => /^\D{2}/.test(word)) ? rareWords : words;
  }

  function findMatches(word: string) {
    const spellings = [...new Set([...listCompletions(word), ...listFullForms(word)])];
    const isExactOnly = /^(\d|[a-z]$)/.test(word) || isCommonStreetWord(word);
    const fuzzy = word.length >= MIN_TYPO_WORD_LENGTH - 1 ? 1 : false;
    const queries = isExactOnly
      ? spellings
      : [
          { queries: spellings, prefix: true, fuzzy },
          ...listCompletions(word).flatMap(listTranspositions),
        ];
    return index.search({ queries }).map(({ id, terms }) => ({
      id: Number(id),
      isExact: terms.some((term) => spellings.includes(term)),
    }));
  }

  /** Prefers the entries that match the rarest words, then the nearest. */
  return function findCandidates(words: string[], near: Coordinates): Candidate[] {
    const weights = new Map<number, number>();
    for (const word of selectLookupWords(words)) {
      const matches = findMatches(word);
      const wordWeight = Math.log1p(entries.length / matches.length);
      for (const { id, isExact } of matches) {
        const weight = wordWeight * (isExact ? 1 : INEXACT_MATCH_WEIGHT);
        weights.set(id, (weights.get(id) ?? 0) + weight);
      }
    }
    return [...weights]
      .flatMap(([id, weight]) => {
        const entry = entries[id];
        return entry ? [{ entry, weight, distanceKm: getDistanceKm(near, entry) }] : [];
      })
      .sort((left, right) => right.weight - left.weight || left.distanceKm - right.distanceKm)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ entry }) => getCandidate(entry));
  };
}
