import { spawnSync } from 'node:child_process';

test('the lint rules keep React, React Native and storage out of the engine', () => {
  const banned = [
    'react',
    'react-native',
    '@react-native-async-storage/async-storage',
    '@/storage/document',
    '../storage/document',
  ];
  const input = [...banned, 'decimal.js'].map((name) => `import '${name}';`).join('\n');
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    'src/engine/walk.ts',
    '--format',
    'json',
  ];
  const [{ messages }] = JSON.parse(spawnSync(process.execPath, args, { input }).stdout);
  expect(messages.filter(({ ruleId }) => ruleId === 'no-restricted-imports').map(({ line }) => line)).toEqual(
    [1, 2, 3, 4, 5],
  );
});
