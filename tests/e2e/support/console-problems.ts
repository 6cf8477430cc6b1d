import type { BrowserContext } from '@playwright/test';

const EXPECTED_MESSAGE_PATTERNS = [
  // Chromium and the Firebase SDK log these for a refusal or a lost connection, which tests provoke.
  /^Failed to load resource: the server responded with a status of (4\d\d|503)/,
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
  /Could not reach Cloud Firestore backend/,
  /WebChannelConnection RPC '(Listen|Write)' stream \w+ transport errored/,
  // A development build looks for Metro's hot-reload server, and the tests serve a static export.
  /^WebSocket connection to 'ws:\/\/localhost:\d+\/(hot|message)' failed/,
  // The tests set `reducedMotion`.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a list that collects uncaught exceptions, console errors and console warnings. */
export function collectConsoleProblems(
  context: BrowserContext,
  expectedWarning?: RegExp,
): string[] {
  const problems: string[] = [];
  context.on('weberror', (webError) =>
    problems.push(webError.error().stack ?? 'Uncaught exception'),
  );
  context.on('console', (message) => {
    const text = message.text();
    if (EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(text))) return;
    if (message.type() === 'error') problems.push(text);
    if (message.type() === 'warning' && !expectedWarning?.test(text)) problems.push(text);
  });
  return problems;
}
