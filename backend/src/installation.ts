import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DATABASE_FILE = 'field-guide.sqlite';
export const MEDIA_FOLDER = 'media';

const STARTER = 'starter';

/** This code runs from the source tree and from a bundle, which lie at different depths. */
function findRoot(folder: string): string {
  if (existsSync(join(folder, STARTER))) return folder;
  if (dirname(folder) === folder) throw new Error(`This installation has no ${STARTER} folder.`);
  return findRoot(dirname(folder));
}

export const PACKAGE_ROOT = findRoot(dirname(fileURLToPath(import.meta.url)));
export const STARTER_DIR = join(PACKAGE_ROOT, STARTER);

const manifest = readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8');
export const VERSION = (JSON.parse(manifest) as { version: string }).version;
