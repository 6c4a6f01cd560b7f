import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import Database from 'better-sqlite3';

import { DATABASE_FILE } from '../installation';
import { checkSchemaVersion } from '../models/database';
import { createBackup } from '../services/backup/create';
import { freeSpareRoomIfFull } from '../services/diskSpace';
import { readSettings, SetupError } from '../settings';
import { restoreBackup } from '../startup/restore';
import { finishKilledRestore } from '../startup/swapData';

export async function backup(file: string): Promise<void> {
  const { dataDir } = readSettings(process.env);
  const database = join(dataDir, DATABASE_FILE);
  finishKilledRestore(dataDir, console.log);
  if (!existsSync(database)) throw new SetupError(`${dataDir} holds no data. Check DATA_DIR.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file.`);
  if (!existsSync(dirname(file))) throw new SetupError(`There is no folder at ${dirname(file)}.`);
  freeSpareRoomIfFull(dataDir);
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
  const settings = readSettings(process.env);
  const { createdAt, movedTo, reapplied, isPaused } = await restoreBackup(settings, file, replace);
  console.log(`Restored the backup made at ${createdAt}.`);
  if (movedTo) console.log(`The data that it replaced is in ${movedTo}`);
  if (reapplied > 0) console.log(`Withdrawals, deletions and demotions made again: ${reapplied}.`);
  console.log('Everyone must sign in again.');
  if (isPaused) {
    console.log(
      'Not all that was withdrawn since is known here, so the student page, cultural notes, recordings and maps wait for a reviewer. Check People for deleted accounts and old roles.',
    );
    console.log('Sign-in cards may have ended. Teachers see which under Class, Students.');
  }
}
