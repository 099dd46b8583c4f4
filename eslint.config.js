const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*test-utils.{ts,tsx}'];
const SHARED_LAYERS = ['./src/components', './src/api', './src/platform', './src/lib'];

module.exports = defineConfig([
  globalIgnores(['.expo', '.local', 'android', 'ios', 'dist', 'server', 'test-results']),
  globalIgnores(['src/api/generated', 'uniwind-types.d.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // tsc checks imports from packages; parsing them again would dominate the lint time.
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@(assets|dev)?/' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './e2e'],
              message: 'Production code must not import development code.',
            },
            {
              target: ['./src/features', ...SHARED_LAYERS],
              from: './src/application',
              message: 'Only the entry points import src/application.',
            },
            {
              target: SHARED_LAYERS,
              from: './src/features',
              message: 'Shared layers must not import features.',
            },
            {
              target: ['./src/!(platform)/**', './src/platform/!(native*)'],
              from: './src/platform/native',
              message: 'Only index.ts imports the native adapters; call useAdapters() instead.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright requires a destructured first parameter, and its `use` is not React's.
    files: ['e2e/support/fixtures.ts'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['dev/jest/setup.js'], languageOptions: { globals: globals.jest } },
]);
