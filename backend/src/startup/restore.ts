import { existsSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { DATABASE_FILE } from '../installation';
import { revokeAllTokens } from '../services/accounts/tokens';
import { noteFork } from '../services/backup/lineage';
import { checkBackup, unpackBackup } from '../services/backup/unpack';
import { withWorkFolder } from '../services/backup/workFolders';
import { isGuidePaused, renewEpoch } from '../services/sources/serverState';
import { SetupError, type Settings } from '../settings';
import { lockFolder } from './folderLock';
import { openStore } from './openStore';
import { reapplyWithdrawals } from './reapply';
import { finishSwap, swapData } from './swapData';

/** SQLite grants an exclusive lock only when no other process has the database open. */
function refuseIfInUse(database: string): void {
  if (!existsSync(database)) return;
  let client: Database.Database | undefined;
  try {
    client = new Database(database, { timeout: 0 });
    client.pragma('locking_mode = EXCLUSIVE');
    client.exec('BEGIN EXCLUSIVE; COMMIT');
  } catch (error) {
    // Any other failure means that the database is damaged, which is a reason to restore.
    if ((error as { code?: string }).code === 'SQLITE_BUSY') {
      throw new SetupError(
        'A command or server is running on this data. Stop it before restoring.',
      );
    }
  } finally {
    client?.close();
  }
}

async function prepareRestored(settings: Settings, file: string, stage: string) {
  const createdAt = await unpackBackup(file, stage)
    .then(() => checkBackup(stage))
    .catch((error: Error) => {
      if (error instanceof SetupError) throw error;
      throw new SetupError(`${file} cannot be restored: ${error.message}. Nothing was changed.`);
    });
  const restored = await openStore({ ...settings, dataDir: stage });
  try {
    const replaced = join(settings.dataDir, DATABASE_FILE);
    const reapplied = await reapplyWithdrawals(restored, replaced, createdAt);
    noteFork(restored.db, createdAt);
    renewEpoch(restored.db);
    revokeAllTokens(restored.db);
    return { createdAt, reapplied, isPaused: isGuidePaused(restored.db) };
  } finally {
    restored.close();
  }
}

/** Checks a backup, then puts it in place. Data that it replaces is moved aside, not deleted. */
export async function restoreBackup(settings: Settings, file: string, replace: boolean) {
  const { dataDir } = settings;
  const database = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) throw new SetupError(`There is no file at ${file}.`);
  const unlock = lockFolder(dataDir);
  try {
    finishSwap(dataDir);
    if (existsSync(database) && !replace) {
      throw new SetupError(`${dataDir} already holds data. Add --replace to replace it.`);
    }
    refuseIfInUse(database);
    return await withWorkFolder(dataDir, 'restore', async (stage) => {
      const outcome = await prepareRestored(settings, file, stage);
      // Other commands take no lock, and one may have started meanwhile.
      refuseIfInUse(database);
      return { ...outcome, movedTo: swapData(dataDir, stage) };
    });
  } finally {
    unlock();
  }
}
