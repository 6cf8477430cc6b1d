import { readFileSync } from 'node:fs';

import { findMissingIndex, type Index } from './find-missing-index';

const INDEX_FILE = new URL('../../firestore.indexes.json', import.meta.url);

export type QueryRecorder = ReturnType<typeof createQueryRecorder>;

function readIndexes(): Index[] {
  return JSON.parse(readFileSync(INDEX_FILE, 'utf8')).indexes;
}

/**
 * The emulator runs any query, while hosted Firestore refuses one without its composite index.
 * The recorder checks the queries that a test really sends against firestore.indexes.json.
 */
export function createQueryRecorder(indexes = readIndexes()) {
  const missingIndexes = new Set<string>();

  return {
    /** Checks every `structuredQuery` in the JSON text of a Firestore request. */
    recordRequest(requestJson: string): void {
      if (!requestJson.includes('"structuredQuery"')) return;
      JSON.parse(requestJson, (key, value) => {
        const missingIndex = key === 'structuredQuery' ? findMissingIndex(value, indexes) : null;
        if (missingIndex) missingIndexes.add(JSON.stringify(missingIndex));
        return value;
      });
    },

    assertQueriesAreIndexed(): void {
      if (missingIndexes.size === 0) return;
      throw new Error(`Add to firestore.indexes.json:\n${[...missingIndexes].join(',\n')}`);
    },
  };
}
