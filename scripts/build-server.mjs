// Bundles the field-guide command. Usage: node scripts/build-server.mjs
import { chmodSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

const root = path.join(import.meta.dirname, '..');
const { bin, dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
const outfile = path.join(root, bin['field-guide']);

const workerFolder = path.join(root, 'dist/worker');

const forNode = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
};

await build({
  ...forNode,
  entryPoints: [path.join(root, 'backend/src/cli/main.ts')],
  outfile,
  banner: { js: '#!/usr/bin/env node' },
});
chmodSync(outfile, 0o755);

// Split, so that a worker loads only the libraries of its task.
rmSync(workerFolder, { recursive: true, force: true });
await build({
  ...forNode,
  entryPoints: [path.join(root, 'backend/src/workers/worker.ts')],
  outdir: workerFolder,
  splitting: true,
});
