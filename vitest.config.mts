import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'domain/**/*.test.ts',
      'functions/src/**/*.test.ts',
      'dev/{fakes/server,functions,scripts,seed}/**/*.test.ts',
      'tests/{deployment,faults,indexes,locales,native-config,rules}/**/*.test.ts',
    ],
    setupFiles: ['tests/indexes/vitest-setup.ts'],
    // Each test has its own Firebase project, and loading the SDKs once saves seconds a file.
    isolate: false,
    maxWorkers: '100%',
    env: { METADATA_SERVER_DETECTION: 'none' },
    // The jobs log each failure that a test inserts.
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
