const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_PATHS = ['app', 'components', 'constants', 'lib', 'index.ts', 'registerApp.tsx'];
const SERVICE_LAYER = ['lib/sync', 'lib/database', 'lib/reports', 'lib/services'];

/** Imports point one way: app, components, lib/store, the service layer, lib/planning. */
const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ['dev', '__tests__', 'e2e'] },
  { target: ['components', 'constants', 'lib'], from: 'app' },
  { target: ['constants', 'lib/store', 'lib/i18n', ...SERVICE_LAYER], from: 'components' },
  { target: ['lib/i18n', ...SERVICE_LAYER], from: 'lib/store' },
  { target: 'lib/planning', from: ['components', 'constants'] },
  { target: 'lib/planning', from: 'lib', except: ['./planning'] },
  {
    target: ['app', 'components', 'lib/store', 'registerApp.tsx', ...SERVICE_LAYER],
    from: 'lib/device',
  },
];

/** Node and Chromium have these, so no test would notice that Hermes does not. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'server',
      'lib/database/migrations',
      '**/*.generated.ts',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|png|wasm)$'] }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,constants,lib,dev}/**/*.{ts,tsx}', 'index.ts', 'registerApp.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: 'Import @expo/vector-icons/Ionicons: the root bundles every font.',
        },
      ],
    },
  },
  {
    files: ['lib/planning/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|@?expo|@reduxjs)', message: 'lib/planning holds pure rules.' },
          ],
        },
      ],
    },
  },
]);
