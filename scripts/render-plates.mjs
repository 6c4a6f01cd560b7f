// Renders the starter guide's plates, which take too long to rasterise at each import.
// It renders those that starter/media.csv names and that are new or changed.
// Usage: node scripts/render-plates.mjs
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { setPriority } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';
import sharp from 'sharp';

const NICE = 10;
const root = path.join(import.meta.dirname, '..');
// A checkout resets file times, so a drawing's hash tells whether it has changed.
const hashesFile = path.join(root, 'artwork/rendered.json');
const renderedHashes = JSON.parse(readFileSync(hashesFile, 'utf8'));

const media = Papa.parse(readFileSync(path.join(root, 'starter/media.csv'), 'utf8'), {
  header: true,
  skipEmptyLines: true,
});
const plates = media.data.map(({ file }) => file).filter((file) => file.startsWith('plates/'));

setPriority(NICE);
const hashes = {};
for (const plate of plates.sort()) {
  const drawing = readFileSync(path.join(root, 'artwork', plate.replace(/\.jpg$/, '.svg')));
  const target = path.join(root, 'starter', plate);
  hashes[plate] = createHash('sha256').update(drawing).digest('hex').slice(0, 16);
  if (hashes[plate] === renderedHashes[plate] && existsSync(target)) continue;

  await sharp(drawing).jpeg({ quality: 82, mozjpeg: true }).toFile(target);
  console.log(`Rendered ${plate}`);
}
writeFileSync(hashesFile, `${JSON.stringify(hashes, null, 2)}\n`);
