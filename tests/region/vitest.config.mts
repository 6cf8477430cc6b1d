import { defineConfig } from 'vitest/config';

// These tests need osmium-tool, so `npm run test:region` runs them and `npm test` does not.
export default defineConfig({
  test: { include: ['tests/region/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
