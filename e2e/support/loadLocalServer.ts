import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

const MANIFEST = path.join(import.meta.dirname, '../../package.json');

export type LocalServer = typeof import('./localServer');

/**
 * Bundles the server as the command is, into a folder inside the project. It then loads in a
 * fraction of the time that Playwright's Babel takes, and starts the command's own workers.
 */
export async function loadLocalServer(outdir: string): Promise<LocalServer> {
  await build({
    entryPoints: [path.join(import.meta.dirname, 'localServer.ts')],
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(JSON.parse(readFileSync(MANIFEST, 'utf8')).dependencies),
  });
  return import(pathToFileURL(path.join(outdir, 'localServer.js')).href);
}
