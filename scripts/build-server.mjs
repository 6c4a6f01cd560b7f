// Bundles the field-guide command. Usage: node scripts/build-server.mjs
import { chmodSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

const root = path.join(import.meta.dirname, '..');
const { bin, dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
const outfile = path.join(root, bin['field-guide']);

const outdir = path.dirname(outfile);

// Split, so that a command or a worker loads only the libraries that it uses.
for (const folder of ['parts', 'worker']) {
  rmSync(path.join(outdir, folder), { recursive: true, force: true });
}
await build({
  entryPoints: {
    [path.basename(outfile, '.js')]: path.join(root, 'backend/src/cli/main.ts'),
    'worker/worker': path.join(root, 'backend/src/workers/worker.ts'),
  },
  outdir,
  chunkNames: 'parts/[name]-[hash]',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
chmodSync(outfile, 0o755);
