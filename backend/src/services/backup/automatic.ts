import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type Database from 'better-sqlite3';

import { createBackup } from './create';

const NEWEST_OF_EACH = 3;

export const timeStamp = () => new Date().toISOString().replace(/[:.]/g, '-');

/** A backup in the data folder before a step that changes much. The newest few are kept. */
export async function backUpAutomatically(
  client: Database.Database,
  dataDir: string,
  before: 'import' | 'migration',
): Promise<void> {
  const folder = join(dataDir, 'backups');
  const prefix = `before-${before}-`;
  await mkdir(folder, { recursive: true });
  await createBackup(client, dataDir, join(folder, `${prefix}${timeStamp()}.zip`));

  const made = (await readdir(folder)).filter(
    (name) => name.startsWith(prefix) && name.endsWith('.zip'),
  );
  for (const name of made.sort().slice(0, -NEWEST_OF_EACH))
    await rm(join(folder, name), { force: true });
}
