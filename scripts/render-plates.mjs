// Renders the starter guide's plates and tracks, which take too long to rasterise at each import.
// It renders those that starter/media.csv names and that are new or changed.
// Usage: node scripts/render-plates.mjs
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { setPriority } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';
import sharp from 'sharp';

const NICE = 10;
// A track is shown life size, so it gets all the pixels that the server keeps.
const TRACK_PIXELS = 1600;
// The server checks a baseline JPEG from its first rows, but must decode all of a progressive one.
const JPEG = {
  quality: 82,
  trellisQuantisation: true,
  overshootDeringing: true,
  quantisationTable: 3,
};
const root = path.join(import.meta.dirname, '..');
// A checkout resets file times, so a drawing's hash tells whether it has changed.
const hashesFile = path.join(root, 'artwork/rendered.json');
const renderedHashes = JSON.parse(readFileSync(hashesFile, 'utf8'));

const media = Papa.parse(readFileSync(path.join(root, 'starter/media.csv'), 'utf8'), {
  header: true,
  skipEmptyLines: true,
});
const plates = media.data.map(({ file }) => file);

setPriority(NICE);
const hashes = {};
for (const plate of plates.sort()) {
  const drawing = readFileSync(path.join(root, 'artwork', plate.replace(/\.jpg$/, '.svg')));
  const target = path.join(root, 'starter', plate);
  hashes[plate] = createHash('sha256').update(drawing).digest('hex').slice(0, 16);
  if (hashes[plate] === renderedHashes[plate] && existsSync(target)) continue;

  const picture = sharp(drawing);
  if (plate.startsWith('tracks/')) picture.resize(TRACK_PIXELS, TRACK_PIXELS, { fit: 'inside' });
  await picture.jpeg(JPEG).toFile(target);
  console.log(`Rendered ${plate}`);
}
writeFileSync(hashesFile, `${JSON.stringify(hashes, null, 2)}\n`);
