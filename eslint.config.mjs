import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const createBan = (regex, message) => ({ regex, message });
const createLayerBan = (...layers) =>
  createBan(`^(\\.\\./)+(${layers.join('|')})(/|$)`, 'Imports point from app towards domain.');

const PRODUCTION_BANS = [
  createBan('^(\\.\\.?/)+(dev|test|e2e|bench)/', 'Production code does not import tooling.'),
];
const SOURCE_BANS = [
  ...PRODUCTION_BANS,
  createBan('(^\\.\\.?|services)/native(/|$)', 'Only index.js imports the native services.'),
];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

// Node and Chromium have these features, so no test would notice that Hermes lacks them.
const HERMES_MESSAGE = 'Hermes lacks this on at least one platform.';
const MISSING_PROPERTIES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['formatRange', 'formatToParts', 'toSorted'].map(property => ({ property })),
].map(entry => ({ ...entry, message: HERMES_MESSAGE }));
const SLOW_PROPERTIES = [
  'localeCompare',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
].map(property => ({ property, message: 'Hermes builds a formatter on each call; cache one.' }));

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['*.config.js', 'dev/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES, ...SLOW_PROPERTIES],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto'].map(name => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(compact|narrowSymbol)$/]', message: HERMES_MESSAGE },
        { selector: 'Literal[value="web"]', message: 'Browser stand-ins belong in dev/.' },
      ],
    },
  },
  restrictImports(['index.js'], PRODUCTION_BANS),
  restrictImports(['src/**'], SOURCE_BANS),
  restrictImports(['src/screens/**'], [...SOURCE_BANS, createLayerBan('app')]),
  restrictImports(
    ['src/{components,i18n,theme}/**'],
    [
      ...SOURCE_BANS,
      createLayerBan('app', 'screens', 'state'),
      createBan('^react-redux$', 'Shared components do not read the store.'),
    ],
  ),
  restrictImports(
    ['src/state/**'],
    [...SOURCE_BANS, createLayerBan('app', 'screens', 'components')],
  ),
  restrictImports(
    ['src/services/**'],
    [...SOURCE_BANS, createLayerBan('app', 'screens', 'components', 'state')],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      ...SOURCE_BANS,
      createLayerBan('app', 'screens', 'components', 'state', 'services', 'i18n', 'theme'),
      createBan('react|redux', 'The domain imports no React, Redux or device API.'),
    ],
  ),
);
