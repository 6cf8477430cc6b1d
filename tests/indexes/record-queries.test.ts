import { expect, test } from 'vitest';

import { createTestBackend } from '../support/test-backend';
import { createQueryRecorder } from './query-recorder';
import { recordServerQueries } from './record-queries';

test('reports a server query that has no composite index', async () => {
  const { database } = createTestBackend();
  const recorder = createQueryRecorder();
  recordServerQueries(recorder);

  await database.collection('rides').where('seats', '==', 1).orderBy('distanceKm').get();

  expect(recorder.assertQueriesAreIndexed).toThrow(/"seats".*"distanceKm"/);
});
