import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import MiniSearch from 'minisearch';

import {
  createSearchTerms,
  listCompletions,
  MIN_TYPO_WORD_LENGTH,
  type SearchTerms,
} from './match-words';
import type { AddressEntry } from './region-files';
import { listFullForms } from './search-terms';

/** Bounds the cost of ranking, whatever the size of the region. */
const MAX_CANDIDATE_COUNT = 150;
const MIN_PREFIX_LENGTH = 2;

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

/** A street word matches most of the index, so it is looked up only if nothing else was typed. */
function selectLookupWords(words: string[]): string[] {
  const distinctiveWords = words.filter((word) => listFullForms(word).length === 0);
  const hasName = distinctiveWords.some((word) => /^\D/.test(word));
  return hasName ? distinctiveWords : words;
}

export function createCandidateFinder(entries: AddressEntry[]) {
  const index = new MiniSearch<{ id: number; text: string }>({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
  });
  entries.forEach((entry, id) => {
    const terms = createSearchTerms(entry).names.flatMap((name) => name.terms);
    index.add({ id, text: [...new Set(terms.map(({ text }) => text))].join(' ') });
  });

  function findIds(word: string): number[] {
    const isNumber = /^\d/.test(word);
    const results = index.search({
      queries: [
        {
          queries: [...listCompletions(word), ...listFullForms(word)],
          prefix: !isNumber && (word.length >= MIN_PREFIX_LENGTH || !/[a-z]/.test(word)),
          fuzzy: !isNumber && word.length >= MIN_TYPO_WORD_LENGTH - 1 ? 1 : false,
        },
        ...(isNumber ? [] : listCompletions(word).flatMap(listTranspositions)),
      ],
    });
    return results.map(({ id }) => id);
  }

  /** Prefers the entries that match the rarest words, then the nearest. */
  return function findCandidates(words: string[], near: Coordinates): Candidate[] {
    const weights = new Map<number, number>();
    for (const word of selectLookupWords(words)) {
      const ids = findIds(word);
      const weight = word.length * Math.log1p(entries.length / ids.length);
      for (const id of ids) weights.set(id, (weights.get(id) ?? 0) + weight);
    }
    return [...weights]
      .flatMap(([id, weight]) => {
        const entry = entries[id];
        return entry ? [{ entry, weight, distanceKm: getDistanceKm(near, entry) }] : [];
      })
      .sort((left, right) => right.weight - left.weight || left.distanceKm - right.distanceKm)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ entry }) => ({ entry, terms: createSearchTerms(entry) }));
  };
}
