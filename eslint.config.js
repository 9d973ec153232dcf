const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only those listed after it.
const LAYERS = [
  'screens',
  'components',
  'theme',
  'format',
  'state',
  'backup',
  'services',
  'storage',
  'presets',
  'engine',
  'domain',
];

const PLATFORM_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'The engine and the domain are pure TypeScript: no React, React Native or storage.',
};

const layerRule = (layer, index) => {
  const above = LAYERS.slice(0, index);
  const upward = {
    regex: `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)`,
    message: 'Imports run only down the layers.',
  };
  const isPure = layer === 'engine' || layer === 'domain';
  const stateless = { regex: '^@/(state|storage)', message: 'Components take props and know no state.' };
  const patterns = [upward, isPure && PLATFORM_PACKAGES, layer === 'components' && stateless].filter(Boolean);
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
};

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  ...LAYERS.map(layerRule).slice(1),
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
