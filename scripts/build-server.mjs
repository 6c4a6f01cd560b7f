// Bundles the field-guide command. Usage: node scripts/build-server.mjs
import { chmodSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

const root = path.join(import.meta.dirname, '..');
const { bin, dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
const outfile = path.join(root, bin['field-guide']);

const outdir = path.dirname(outfile);

// Every import loads these, and Node is slow to load their hundreds of files one by one. The type
// provider comes along so that it uses the same copy of Zod.
const BUNDLED = [
  ...['drizzle-orm', 'zod', 'fastify-type-provider-zod', 'dayjs', 'papaparse', 'yauzl', 'yazl'],
  ...['proj4', 'wkx', 'polygon-clipping', '@xmldom/xmldom', '@tmcw/togeojson'],
];

// Some of them call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`;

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
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  banner: { js: BANNER },
});
chmodSync(outfile, 0o755);
