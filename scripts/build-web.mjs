// Builds the web app, with the service worker that lets it start offline.
// Usage: node scripts/build-web.mjs [OUT_DIR]
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

const BASE_PATH = '/app';
const root = path.join(import.meta.dirname, '..');
const outDir = path.resolve(process.argv[2] ?? path.join(root, 'dist/web'));
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', outDir], {
  cwd: path.join(root, 'mobile'),
  stdio: 'inherit',
  env: {
    ...process.env,
    WEB_BASE_PATH: BASE_PATH,
    EXPO_PUBLIC_SERVER_URL: '',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});

await build({
  entryPoints: {
    'heic-worker': path.join(root, 'mobile/src/lib/photos/heicWorker.ts'),
    'exif-worker': path.join(root, 'mobile/src/lib/photos/exifWorker.ts'),
  },
  outdir: outDir,
  bundle: true,
  minify: true,
  // The decoder asks for these only under Node.
  external: ['fs', 'path', 'crypto', 'node:*'],
});

const { count, warnings } = await generateSW({
  globDirectory: outDir,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, where the fonts come from.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: path.join(outDir, 'sw.js'),
  navigateFallback: `${BASE_PATH}/index.html`,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  importScripts: ['sw-routes.js'],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files.`);

// Compressed once here, so that the server does not do it for each request.
for (const name of readdirSync(outDir, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(name)) continue;
  const file = path.join(outDir, name);
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
