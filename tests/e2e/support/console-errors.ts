import type { BrowserContext } from '@playwright/test';

/** What Chromium and the Firebase SDK log for a refusal or a lost connection, which tests provoke. */
const EXPECTED_ERROR_PATTERNS = [
  /^Failed to load resource: the server responded with a status of (4\d\d|503)/,
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
  /Could not reach Cloud Firestore backend/,
  // A development build looks for Metro's hot-reload server, and the tests serve a static export.
  /^WebSocket connection to 'ws:\/\/localhost:\d+\/(hot|message)' failed/,
];

/** Returns a list that collects uncaught exceptions and console errors, React's warnings included. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? 'Uncaught exception'));
  context.on('console', (message) => {
    const text = message.text();
    const isExpected = EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(text));
    if (message.type() === 'error' && !isExpected) errors.push(text);
  });
  return errors;
}
