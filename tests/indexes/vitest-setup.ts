import { beforeEach } from 'vitest';

import { createQueryRecorder } from './query-recorder';
import { recordServerQueries } from './record-queries';

beforeEach(() => {
  const recorder = createQueryRecorder();
  recordServerQueries(recorder);
  return recorder.assertQueriesAreIndexed;
});
