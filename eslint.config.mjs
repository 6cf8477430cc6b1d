import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'mobile/tests/**'];
const CONFIG_FILES = ['**/*.config.{ts,mts}'];
const ROUTE_FILES = ['mobile/src/navigation/*-routes.ts'];

const DEV_IMPORTS = {
  regex: '(^|/)dev/|^@liftgate/dev-',
  message: 'Production code must not import dev/. A dev entry point passes stand-ins in.',
};
const MOBILE_IMPORTS = { regex: '(^|/)mobile(/|$)', message: 'Only dev/ may import mobile/.' };
const FUNCTIONS_IMPORTS = {
  regex: '^@liftgate/functions|\\.\\./functions/',
  message: 'Only dev/ may import values from functions/.',
};
const SCREEN_IMPORTS = {
  regex: '/screens/',
  allowTypeImports: true,
  message: 'An imported screen is evaluated at launch. Call require() inside getComponent.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.tmp/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    // TypeScript reports these, and the import plugin parses every dependency to do the same.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // npm hoists every workspace's packages, so an undeclared import resolves by accident.
    rules: { 'import/no-extraneous-dependencies': ['error', { includeInternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter, even an empty one.
    files: ['tests/e2e/support/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['domain/**/*.ts'], [DEV_IMPORTS, MOBILE_IMPORTS, FUNCTIONS_IMPORTS]),
  restrictImports(['functions/**/*.ts'], [DEV_IMPORTS, MOBILE_IMPORTS]),
  restrictImports(
    ['mobile/**/*.{ts,tsx}'],
    [DEV_IMPORTS, { ...FUNCTIONS_IMPORTS, allowTypeImports: true }],
  ),
  restrictImports(ROUTE_FILES, [DEV_IMPORTS, FUNCTIONS_IMPORTS, SCREEN_IMPORTS]),
  {
    files: ROUTE_FILES,
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['/screens/'] }] },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['accessibilityLabel', 'label', 'message', 'placeholder', 'subtitle', 'title'],
          },
        },
      ],
    },
  },
);
