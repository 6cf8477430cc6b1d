import type { BrowserContext } from '@playwright/test';
import { setLogFunction } from 'firebase-admin/firestore';

import type { QueryRecorder } from './query-recorder';

const REQUEST_LOG_PATTERN = /Sending request: (.*)/;

/** Records the Admin SDK's queries in this process, from its debug log. */
export function recordServerQueries(recorder: QueryRecorder): void {
  setLogFunction((message) => recorder.recordRequest(REQUEST_LOG_PATTERN.exec(message)?.[1] ?? ''));
}

/** Records the web SDK's queries, which it posts as form fields that each hold JSON. */
export function recordAppQueries(recorder: QueryRecorder, context: BrowserContext): void {
  context.on('request', (request) => {
    if (!request.url().includes('/google.firestore.v1.Firestore/Listen/')) return;
    for (const value of new URLSearchParams(request.postData() ?? '').values()) {
      recorder.recordRequest(value);
    }
  });
}
