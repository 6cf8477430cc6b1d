import { createHouseNumberKey, splitWords } from './search-terms';

const MAX_WORD_COUNT = 12;
/** The longest forms are like "6729 1/2" and "15 А с1". */
const MAX_HOUSE_NUMBER_WORD_COUNT = 3;
const HOUSE_NUMBER_START = /^\d+(?!\d|st|nd|rd|th)/;
const HOUSE_NUMBER_SUFFIX = /^(\p{L}|\p{L}?\d{1,4}\p{L}?|bis|ter)$/u;
const POSTCODE = /^\d{5,}$/;
/** The map has no flats, and their numbers would be read as house numbers. */
const UNIT_NUMBER = /\b(apt|apartment|flat|unit|suite)\b[\s.#]*\d+[a-z]?\b/gi;
const FILLER_WORDS = ['the', 'no', 'nr', 'number', 'near', 'nearest', 'me'];

/** One way to divide a query into a house number and the other words. */
export interface QueryReading {
  words: string[];
  houseNumber: {
    key: string;
    /** How to show the number when the map lacks it; `null` if it may be something else. */
    label: string | null;
  } | null;
}

export function splitQuery(query: string): string[] {
  const words = splitWords(query.replace(UNIT_NUMBER, ' ')).slice(0, MAX_WORD_COUNT);
  const otherWords = words.filter((word) => !FILLER_WORDS.includes(word));
  return otherWords.length > 0 ? otherWords : words;
}

function createHouseNumberLabel(numberWords: string[], startIndex: number): string | null {
  const key = createHouseNumberKey(numberWords);
  const isPostcode = startIndex > 0 && POSTCODE.test(key);
  // The letter in "12 N Charles St" belongs to the street.
  const isDirection = startIndex === 0 && /^[nsew]$/.test(numberWords[1] ?? '');
  return isPostcode || isDirection ? null : key.replaceAll(' ', '-');
}

/** A number can be a house number, a postcode or part of a name, so each reading is scored. */
export function listQueryReadings(words: string[]): QueryReading[] {
  const readings: QueryReading[] = [{ words, houseNumber: null }];
  words.forEach((word, startIndex) => {
    if (!HOUSE_NUMBER_START.test(word)) return;
    for (let wordCount = 1; wordCount <= MAX_HOUSE_NUMBER_WORD_COUNT; wordCount += 1) {
      const lastWord = words[startIndex + wordCount - 1] ?? '';
      if (wordCount > 1 && !HOUSE_NUMBER_SUFFIX.test(lastWord)) return;
      const numberWords = words.slice(startIndex, startIndex + wordCount);
      readings.push({
        words: words.toSpliced(startIndex, wordCount),
        houseNumber: {
          key: createHouseNumberKey(numberWords),
          label: createHouseNumberLabel(numberWords, startIndex),
        },
      });
    }
  });
  return readings;
}
