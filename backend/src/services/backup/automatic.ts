import { existsSync } from 'node:fs';
import { readdir, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type Database from 'better-sqlite3';

import { createLinkedBackup } from './linked';
import { withWorkFolder } from './workFolders';

const FOLDER = 'backups';
const NEWEST_OF_EACH = 3;
const KEPT_MS = 30 * 86_400_000;

export const timeStamp = () => new Date().toISOString().replace(/[:.]/g, '-');

/** By way of a work folder, so that a kill leaves no half of a backup under its name. */
function discard(dataDir: string, name: string): Promise<void> {
  return withWorkFolder(dataDir, 'backup', (work) =>
    rename(join(dataDir, FOLDER, name), join(work, name)).catch((error: NodeJS.ErrnoException) => {
      // Another import may have discarded it first.
      if (error.code !== 'ENOENT') throw error;
    }),
  );
}

/**
 * A backup in the data folder before a step that changes much. The newest few are kept.
 * Tells whether this one was wanted in the end.
 */
export async function backUpAutomatically(
  client: Database.Database,
  dataDir: string,
  before: 'import' | 'migration',
  isWanted = Promise.resolve(true),
): Promise<boolean> {
  const folder = join(dataDir, FOLDER);
  const prefix = `before-${before}-`;
  await createLinkedBackup(client, dataDir, join(folder, prefix + timeStamp()), isWanted);
  if (!(await isWanted)) return false;

  const made = (await readdir(folder)).filter((name) => name.startsWith(prefix));
  for (const name of made.sort().slice(0, -NEWEST_OF_EACH)) await discard(dataDir, name);
  return true;
}

/** They hold what has been deleted since, so they are not kept for good. */
export async function expireAutomaticBackups(dataDir: string, now: Date): Promise<void> {
  const folder = join(dataDir, FOLDER);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    if (!/^before-(import|migration)-/.test(name)) continue;
    const written = await stat(join(folder, name)).catch(() => null);
    if (written && written.mtimeMs < now.getTime() - KEPT_MS) await discard(dataDir, name);
  }
}
