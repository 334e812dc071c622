const { existsSync, readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const hermesGaps = require('./test/phone/hermes-gaps');

// A layer may import only the layers after it.
const LAYERS = ['app', 'pages', 'widgets', 'entities', 'modules', 'shared'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: `Imports run ${LAYERS.join(' → ')}.`,
}));

const PAGES = `${__dirname}/src/pages`;
const pageZones = (existsSync(PAGES) ? readdirSync(PAGES) : []).map((page) => ({
  target: `./src/pages/${page}`,
  from: './src/pages',
  except: [`./${page}`],
  message: 'No page imports a page: move the shared part to widgets.',
}));

const workspaceZones = [
  { target: './core', from: ['./src', './functions', './scripts'], message: 'Core stands alone.' },
  { target: './functions/src', from: './src', message: 'The server shares code through core.' },
  { target: './src', from: './functions', message: 'The app shares code through core.' },
  {
    target: ['./src', './core', './functions/src'],
    from: './dev',
    message: 'A release is built without the local stand-ins.',
  },
];

const throughIndex = {
  group: ['@/entities/*/*', '@/modules/*/*', '@/widgets/*/*', '**/core/src/**', '../../*'],
  message: 'Enter an entity, module, widget or core domain through its index.',
};

const noFetching = {
  group: ['firebase/*', '@/modules/firebase'],
  message: 'Components never fetch: use an entity hook.',
};

const missingOnPhones = Object.entries(hermesGaps).flatMap(([holder, names]) =>
  names.map((property) => ({
    ...(!holder.endsWith('.prototype') && { object: holder }),
    property,
    message: `Phones have no ${holder}.${property}.`,
  })),
);

module.exports = defineConfig([
  { ignores: ['.build', '.expo', '.local-data', 'ios', 'android'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...pageZones, ...workspaceZones] },
      ],
      // tsc checks these, and they parse every dependency to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Only the app's code has its settings written in by Metro.
  {
    ignores: ['src/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', '**/*.spec.*', '**/*.d.ts', 'e2e/**', 'test/**', '*/test/**'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    // It names the parts that a widget keeps out of its index, and so out of the first download.
    ignores: ['src/deferred.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [throughIndex] }] },
  },
  {
    files: ['src/{app,pages,widgets}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [throughIndex, noFetching] }] },
  },
  {
    files: ['src/**', 'core/src/**'],
    ignores: ['**/*.web.*', 'src/**/*.test.*'],
    rules: { 'no-restricted-properties': ['error', ...missingOnPhones] },
  },
  {
    files: ['core/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react|expo|firebase)',
              message: 'Core runs on phones, in browsers and on the server.',
            },
          ],
        },
      ],
    },
  },
]);
