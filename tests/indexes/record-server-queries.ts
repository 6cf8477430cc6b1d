import { setLogFunction } from 'firebase-admin/firestore';

import { createQueryRecorder } from './query-recorder';

const REQUEST_LOG_MARKER = 'Sending request: ';

/** Records the Admin SDK's queries in this process, from its debug log. */
export function recordServerQueries() {
  const recorder = createQueryRecorder();
  setLogFunction((message) => {
    const markerIndex = message.indexOf(REQUEST_LOG_MARKER);
    if (markerIndex >= 0)
      recorder.recordRequest(message.slice(markerIndex + REQUEST_LOG_MARKER.length));
  });
  return recorder;
}
