// Bundles the field-guide command. Usage: node scripts/build-server.mjs
import { chmodSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

const root = path.join(import.meta.dirname, '..');
const { bin, dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
const outfile = path.join(root, bin['field-guide']);

await build({
  entryPoints: [path.join(root, 'backend/src/cli/main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
chmodSync(outfile, 0o755);
