// Renders the starter guide's plates, which take too long to rasterise at each import.
// Usage: node scripts/render-plates.mjs
import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const root = path.join(import.meta.dirname, '..');
const sources = path.join(root, 'artwork/plates');

await Promise.all(
  readdirSync(sources).map((name) =>
    sharp(path.join(sources, name))
      .jpeg({ quality: 82, mozjpeg: true })
      .toFile(path.join(root, 'starter/plates', name.replace(/\.svg$/, '.jpg'))),
  ),
);
