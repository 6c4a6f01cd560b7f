import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DATABASE_FILE = 'field-guide.sqlite';
export const MEDIA_FOLDER = 'media';

const MIGRATIONS = join('backend', 'migrations');

/** This code runs from the source tree and from a bundle, which lie at different depths. */
function findRoot(folder: string): string {
  if (existsSync(join(folder, MIGRATIONS))) return folder;
  if (dirname(folder) === folder) throw new Error(`This installation has no ${MIGRATIONS} folder.`);
  return findRoot(dirname(folder));
}

export const PACKAGE_ROOT = findRoot(dirname(fileURLToPath(import.meta.url)));
export const MIGRATIONS_DIR = join(PACKAGE_ROOT, MIGRATIONS);

const manifest = readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8');
export const VERSION = (JSON.parse(manifest) as { version: string }).version;
