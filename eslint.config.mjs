import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test)(/|$)|^@test/',
  message: 'Production code must not import from dev/ or test/.',
};
const ROUTE_IMPORTS = {
  regex: '^(\\.\\./)+app/',
  message: 'Routes import screens; nothing imports a route.',
};
const FEATURE_IMPORTS = {
  regex: '(^@|\\.\\.)/features/',
  message: 'Shared layers must not import from features/.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.4 MB to the bundle.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react|expo|@/)|/apps/',
  message: 'packages/core has no React, I/O or Node APIs; pass them in as parameters.',
};

const BROWSER_FILES = ['**/*.web.{ts,tsx}', 'apps/mobile/src/services/pdf/pdfEngine.ts'];
/** The browser and Node globals that React Native or Expo also defines, and that the app may use. */
const PHONE_GLOBALS = new Set([
  'AbortController',
  'Event',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'require',
  'setInterval',
  'setTimeout',
]);
const MISSING_GLOBALS = Object.keys({ ...globals.browser, ...globals.node })
  .filter((name) => !PHONE_GLOBALS.has(name))
  .map((name) => ({ name, message: 'Add it to PHONE_GLOBALS only if React Native defines it.' }));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/{ios,android}/',
    'apps/mobile/src/api/schema.d.ts',
    'server/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'import-sort/exports': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted; sort a copy.' },
        { object: 'Uint8Array', property: 'fromBase64', message: 'Hermes lacks fromBase64.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes has no other Intl constructor.',
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: [...TEST_FILES, ...BROWSER_FILES],
    rules: { 'no-restricted-globals': ['error', ...MISSING_GLOBALS] },
  },
  restrictImports(
    ['apps/mobile/{app,share,src}/**', 'apps/mobile/index*.tsx'],
    [TOOLING_IMPORTS, ROUTE_IMPORTS, ICON_BARREL_IMPORT],
  ),
  restrictImports(
    ['apps/mobile/src/{api,components,db,services,sync,theme}/**'],
    [TOOLING_IMPORTS, ROUTE_IMPORTS, ICON_BARREL_IMPORT, FEATURE_IMPORTS],
  ),
  restrictImports(['packages/core/src/**'], [TOOLING_IMPORTS, PLATFORM_IMPORTS]),
);
