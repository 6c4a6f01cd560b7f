import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { DATABASE_FILE, MEDIA_FOLDER } from '../installation';
import { revokeAllTokens } from '../services/accounts/tokens';
import { timeStamp } from '../services/backup/automatic';
import { checkBackup, unpackBackup } from '../services/backup/unpack';
import { renewEpoch, setStudentPagePaused } from '../services/sources/serverState';
import { SetupError, type Settings } from '../settings';
import { openStore, prepareFolder } from './openStore';

const DATA = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, MEDIA_FOLDER];

/** SQLite grants an exclusive lock only when no other process has the database open. */
function refuseIfInUse(database: string): void {
  let client: Database.Database | undefined;
  try {
    client = new Database(database, { timeout: 0 });
    client.pragma('locking_mode = EXCLUSIVE');
    client.exec('BEGIN EXCLUSIVE; COMMIT');
  } catch (error) {
    // Any other failure means that the database is damaged, which is a reason to restore.
    if ((error as { code?: string }).code === 'SQLITE_BUSY') {
      throw new SetupError('The server is running on this data. Stop it before restoring.');
    }
  } finally {
    client?.close();
  }
}

async function moveData(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const name of DATA.toReversed().filter((each) => existsSync(join(from, each)))) {
    await rename(join(from, name), join(to, name));
  }
}

/** Checks a backup, then puts it in place. Data that it replaces is moved aside, not deleted. */
export async function restoreBackup(settings: Settings, file: string, replace: boolean) {
  const { dataDir } = settings;
  const database = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) throw new SetupError(`There is no file at ${file}.`);
  if (existsSync(database)) {
    if (!replace)
      throw new SetupError(`${dataDir} already holds data. Add --replace to replace it.`);
    refuseIfInUse(database);
  }
  prepareFolder(dataDir);

  const stage = await mkdtemp(join(dataDir, '.restore-'));
  try {
    const createdAt = await unpackBackup(file, stage)
      .then(() => checkBackup(stage))
      .catch((error: Error) => {
        if (error instanceof SetupError) throw error;
        throw new SetupError(`${file} cannot be restored: ${error.message}. Nothing was changed.`);
      });
    const restored = await openStore({ ...settings, dataDir: stage });
    renewEpoch(restored.db);
    revokeAllTokens(restored.db);
    setStudentPagePaused(restored.db, true);
    restored.close();

    const hasData = DATA.some((name) => existsSync(join(dataDir, name)));
    const movedTo = hasData ? join(dataDir, `replaced-${timeStamp()}`) : null;
    if (movedTo) await moveData(dataDir, movedTo);
    await moveData(stage, dataDir);
    return { createdAt, movedTo };
  } finally {
    await rm(stage, { recursive: true, force: true });
  }
}
