const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NO_NETWORK = 'The app makes no network calls.';
const UI = ['screens', 'components', 'navigation'];
/** Each room of state imports only those before it. */
const ROOMS = ['core', 'records', 'view', 'app'].map((room) => `state/${room}`);
const PLATFORM = ['react*', 'expo*', '@expo*', '@tanstack/*', 'zustand'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports point one way: screens, then state, then db and device, then domain. */
const layer = (folders, banned, packages = []) => ({
  files: folders.map((folder) => `src/${folder}/**`),
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...banned.flatMap((name) => [`@/${name}/*`, `**/../${name.replace('state/', '**/')}/*`]),
          ...packages,
          'expo/fetch',
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // React Compiler silently skips a component whose syntax it cannot handle.
      'react-hooks/todo': 'error',
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: NO_NETWORK }))],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK, 'sendBeacon'].map((property) => ({ property, message: NO_NETWORK })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in src/theme/palettes.json.',
        },
      ],
    },
  },
  layer(['screens', 'navigation'], ['db', 'backup']),
  layer(['components'], ['db', 'screens']),
  ...ROOMS.map((room, index) => layer([room], [...UI, ...ROOMS.slice(index + 1)])),
  layer(['db'], [...UI, 'state', 'device']),
  layer(['device', 'theme'], [...UI, 'state', 'db']),
  layer(['copy', 'backup'], [...UI, 'state', 'db', 'device', 'theme'], PLATFORM),
  layer(['domain'], [...UI, 'state', 'db', 'device', 'theme', 'copy'], [...PLATFORM, '@/copy']),
  // Playwright's fixtures call a `use` that is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
