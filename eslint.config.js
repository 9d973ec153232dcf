const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only those listed after it.
const LAYERS = [
  'screens',
  'sheets',
  'editing',
  'components',
  'theme',
  'input',
  'format',
  'policy',
  'state',
  'backup',
  'services',
  'storage',
  'presets',
  'engine',
  'domain',
].map((layer) => `src/${layer}`);

// By the file that an import resolves to, however it is spelled.
const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run only down the layers.',
  })),
  {
    target: 'src/components',
    from: ['src/state', 'src/storage'],
    message: 'Components take props and know no state.',
  },
];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const PLATFORM_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'The engine and the domain are pure TypeScript: no React, React Native or storage.',
};

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', IMPORT_ORDER],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/{engine,domain}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [PLATFORM_PACKAGES] }] },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['*.js', '**/*.test.*', 'tests/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
