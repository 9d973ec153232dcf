import { spawnSync } from 'node:child_process';

import { buildSync } from 'esbuild';

/** Bundles a module, as the app is bundled, and makes one call to it in a process of its own. */
export function runBundled(file, call, flags = []) {
  const { outputFiles } = buildSync({
    stdin: { contents: `import * as bundled from './${file}'; bundled.${call};`, resolveDir: '.' },
    alias: { '@': './src', '@tests': './tests' },
    bundle: true,
    platform: 'node',
    write: false,
  });
  const options = { input: outputFiles[0].text, stdio: ['pipe', 'inherit', 'inherit'] };
  if (spawnSync(process.execPath, flags, options).status !== 0) process.exit(1);
}
