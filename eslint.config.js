const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TOOLING = ['dev', 'tests', 'bench', 'scripts'];

/** Imports run one way: app → components → lib → stores → core, and server → core. */
const BARRED = {
  app: ['server'],
  components: ['app', 'server'],
  lib: ['app', 'components', 'server'],
  stores: ['app', 'components', 'lib', 'server'],
  core: ['app', 'components', 'lib', 'stores', 'server'],
  server: ['app', 'components', 'lib', 'stores'],
  'index.ts': ['server'],
};

const BARRELS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need: the whole package would be bundled.',
}));
const ADAPTERS = { group: ['**/adapters/*'], message: 'Only an entry file picks adapters.' };
const SCREENS = { regex: '^(react|expo|@tanstack)', message: 'This code runs without screens.' };
const MACHINE = { regex: '^node:', message: 'core is pure.' };

const restrict = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: BARRELS, patterns }] },
});

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '**/.expo', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(BARRED).map(([target, from]) => ({ target, from: [...from, ...TOOLING] })) },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The entry file hands in what differs.' },
      ],
      'max-lines': ['error', 300],
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  restrict(['{app,components,lib}/**/*.{ts,tsx}'], [ADAPTERS]),
  restrict(['{lib,stores}/**/*.ts'], [ADAPTERS, SCREENS], ['lib/{hooks,theme,devices}/**']),
  restrict(['core/**/*.ts'], [SCREENS, MACHINE]),
  {
    files: ['core/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core takes time as an argument.' },
      ],
    },
  },
  // Playwright and Vitest require a destructuring pattern as a fixture's first parameter.
  {
    files: ['tests/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js', 'plugins/**'], languageOptions: { globals: globals.node } },
]);
