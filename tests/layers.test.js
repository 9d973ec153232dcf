import { spawnSync } from 'node:child_process';

/** Those of some imports that the lint rules refuse in a file. */
function refusedIn(file, imports) {
  const input = imports.map((name) => `import '${name}';`).join('\n');
  const args = ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'];
  const [{ messages }] = JSON.parse(spawnSync(process.execPath, args, { input }).stdout);
  return messages.filter(({ ruleId }) => /no-restricted/.test(ruleId)).map(({ line }) => imports[line - 1]);
}

test.each([
  [
    'src/engine/walk.ts',
    [
      'react',
      'react-native',
      '@react-native-async-storage/async-storage',
      '@/storage/document',
      '../storage/document',
    ],
  ],
  [
    'src/components/Pill.tsx',
    ['@/state/StoreContext', '../state/StoreContext', './../../src/editing/useSave'],
  ],
])('the lint rules keep %s in its layer', (file, banned) => {
  expect(refusedIn(file, [...banned, 'decimal.js', '../domain/money'])).toEqual(banned);
});
