import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import Database from 'better-sqlite3';
import yauzl from 'yauzl';

import { openStore, prepareFolder } from '../../context';
import { DATABASE_FILE, MEDIA_FOLDER } from '../../installation';
import { checkSchemaVersion } from '../../models/database';
import { SetupError, type Settings } from '../../settings';
import { revokeAllTokens } from '../accounts/tokens';
import { renewEpoch, setStudentPagePaused } from '../serverState';
import { timeStamp } from './automatic';
import { filesNamedBy, hashOfFile, MANIFEST_FILE, manifestSchema } from './contents';

const DATA = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, MEDIA_FOLDER];

async function unpack(file: string, stage: string): Promise<void> {
  await mkdir(join(stage, MEDIA_FOLDER), { mode: 0o700 });
  const zip = await yauzl.openPromise(file);
  for await (const entry of zip.eachEntry()) {
    const { fileName } = entry;
    if (![MANIFEST_FILE, DATABASE_FILE].includes(fileName) && !/^media\/[\w.-]+$/.test(fileName)) {
      throw new Error(`it holds ${fileName}`);
    }
    const target = createWriteStream(join(stage, fileName), { mode: 0o600, flush: true });
    await pipeline(await zip.openReadStreamPromise(entry), target);
  }
}

/** Gives the time at which the backup was made. */
async function check(stage: string): Promise<string> {
  const manifest = manifestSchema.safeParse(
    JSON.parse(await readFile(join(stage, MANIFEST_FILE), 'utf8')),
  ).data;
  if (!manifest) throw new Error('it is in a format that this release does not know');
  const database = join(stage, DATABASE_FILE);
  if ((await hashOfFile(database)) !== manifest.databaseSha256)
    throw new Error('its database is damaged');
  checkSchemaVersion(database);

  const client = new Database(database);
  const files = filesNamedBy(client).filter(({ name }) => !manifest.missing.includes(name));
  client.close();
  for (const { name, sha256 } of files) {
    const found = await hashOfFile(join(stage, MEDIA_FOLDER, name)).catch(() => null);
    if (found !== sha256) throw new Error(`the file ${name} is missing or damaged`);
  }
  return manifest.createdAt;
}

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
    const createdAt = await unpack(file, stage)
      .then(() => check(stage))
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
