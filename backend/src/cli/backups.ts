import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import Database from 'better-sqlite3';

import { DATABASE_FILE } from '../installation';
import { checkSchemaVersion } from '../models/database';
import { createBackup } from '../services/backup/create';
import { readSettings, SetupError } from '../settings';
import { restoreBackup } from '../startup/restore';

export async function backup(file: string): Promise<void> {
  const { dataDir } = readSettings(process.env);
  const database = join(dataDir, DATABASE_FILE);
  if (!existsSync(database)) throw new SetupError(`${dataDir} holds no data. Check DATA_DIR.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file.`);
  checkSchemaVersion(database);

  // Opened without migrating, so that backing up changes nothing.
  const client = new Database(database, { readonly: true });
  const { files, missing } = await createBackup(client, dataDir, resolve(file)).finally(() =>
    client.close(),
  );
  console.log(`Wrote ${file}, with the database and ${files} media files.`);
  if (missing.length > 0) {
    throw new SetupError(`These media files are gone from the disk: ${missing.join(', ')}`);
  }
}

export async function restore(file: string, { replace = false }): Promise<void> {
  const { createdAt, movedTo } = await restoreBackup(readSettings(process.env), file, replace);
  console.log(`Restored the backup made at ${createdAt}.`);
  if (movedTo) console.log(`The data that it replaced is in ${movedTo}`);
  console.log(
    'Everyone must sign in again. The student page is paused until a reviewer reopens it.',
  );
}
