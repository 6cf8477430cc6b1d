import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';

import {
  createApproximateSuggestion,
  createEntrySuggestion,
  createHouseSuggestion,
} from './address-suggestions';
import { type Candidate, createCandidateFinder } from './candidate-finder';
import { matchWords, type WordMatch } from './match-words';
import { listQueryReadings, type QueryReading, splitQuery } from './parse-query';
import type { AddressEntry, AddressFile, House } from './region-files';
import { createHouseNumberKey, splitWords } from './search-terms';

const MAX_RESULT_COUNT = 8;
const MIN_COVERAGE_WITH_TRAILING_WORDS = 0.6;
const MAX_SCORE_BELOW_BEST = 0.75;
const SCORE = {
  coverage: 0.6,
  mappedHouse: 0.3,
  unmappedHouse: -0.1,
  unmatchedWord: -0.3,
  /** Applied to the logarithm of the distance, so a good match far away still appears. */
  distance: -0.06,
};
const KIND_SCORES: Partial<Record<AddressEntry['kind'], number>> = {
  airport: 0.15,
  station: 0.1,
  locality: 0.1,
};

interface Match {
  entry: AddressEntry;
  score: number;
  house: House | undefined;
  unmappedHouseNumber: string | null;
}

function findHouse({ houses }: AddressEntry, key: string): House | undefined {
  return houses.find(
    ([houseNumber]) =>
      houseNumber === key ||
      (!/^\d+$/.test(houseNumber) && createHouseNumberKey(splitWords(houseNumber)) === key),
  );
}

/**
 * Unknown words may follow a name (a state, a country) or precede a complete street name (an
 * estate). Before a venue they mean another venue: "JFK airport" is not the local airport.
 */
function isPlausible({ kind }: AddressEntry, match: WordMatch): boolean {
  if (match.unmatchedWordCount === 0) return match.coverage > 0;
  if (match.hasLeadingUnmatchedWord) return kind === 'street' && match.coverage === 1;
  return match.coverage >= MIN_COVERAGE_WITH_TRAILING_WORDS;
}

function matchReading(
  { entry, terms }: Candidate,
  { words, houseNumber }: QueryReading,
  near: Coordinates,
): Match | null {
  if (houseNumber && entry.kind !== 'street') return null;
  // The 17 in "Straße des 17. Juni" is a house number only if it is typed a second time.
  const isPartOfName = (key: string) => terms.names.some((name) => name.words.includes(key));
  if (houseNumber && isPartOfName(houseNumber.key) && !words.includes(houseNumber.key)) return null;

  const wordMatch = matchWords(words, terms);
  if (!isPlausible(entry, wordMatch)) return null;

  const house = houseNumber ? findHouse(entry, houseNumber.key) : undefined;
  if (houseNumber && !house && houseNumber.label === null) return null;
  const position = house ? { lat: house[1], lng: house[2] } : entry;
  const houseScore = house ? SCORE.mappedHouse : SCORE.unmappedHouse;
  const score =
    wordMatch.quality +
    wordMatch.coverage * SCORE.coverage +
    wordMatch.unmatchedWordCount * SCORE.unmatchedWord +
    (houseNumber ? houseScore : 0) +
    (KIND_SCORES[entry.kind] ?? 0) +
    Math.log1p(getDistanceKm(near, position)) * SCORE.distance;
  return { entry, score, house, unmappedHouseNumber: house ? null : (houseNumber?.label ?? null) };
}

function sortByScore(matches: (Match | null)[]): Match[] {
  return matches.filter((match) => match !== null).sort((left, right) => right.score - left.score);
}

export function createAddressSearch(addressFile: AddressFile) {
  const findCandidates = createCandidateFinder(addressFile.entries);

  function createSuggestion({ entry, house, unmappedHouseNumber }: Match): AddressSuggestion {
    if (house) return createHouseSuggestion(addressFile, entry, house);
    return unmappedHouseNumber
      ? createApproximateSuggestion(addressFile, entry, unmappedHouseNumber)
      : createEntrySuggestion(entry);
  }

  return function searchAddresses(query: string, near: Coordinates): AddressSuggestion[] {
    const words = splitQuery(query);
    const readings = listQueryReadings(words);
    const matches = sortByScore(
      findCandidates(words, near).map(
        (candidate) =>
          sortByScore(readings.map((reading) => matchReading(candidate, reading, near)))[0] ?? null,
      ),
    );
    const minScore = (matches[0]?.score ?? 0) - MAX_SCORE_BELOW_BEST;
    return matches
      .filter(({ score }) => score >= minScore)
      .slice(0, MAX_RESULT_COUNT)
      .map(createSuggestion);
  };
}
