import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/prerequisites';

export default defineConfig({
  // The clock, the routing fake and the inbox belong to the whole stack, so tests run in sequence.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The headless shell otherwise hints fonts fully, which changes the width of text.
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts', timeout: 120_000 },
    { name: 'screenshots', testDir: 'tests/screenshots', testMatch: '*.spec.ts', timeout: 240_000 },
    { name: 'cost', testDir: 'tests/cost', testMatch: '*.spec.ts', timeout: 120_000 },
  ],
});
