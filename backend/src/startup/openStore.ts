import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Context } from '../context';
import { DATABASE_FILE, MEDIA_FOLDER, VERSION } from '../installation';
import { openDatabase, SCHEMA_VERSION } from '../models/database';
import { createCodeSender } from '../services/accounts/mail';
import { backUpAutomatically } from '../services/backup/automatic';
import { addDefaultActivities } from '../services/content/defaultActivities';
import { rebuildDerived } from '../services/derived/rebuild';
import { sha256 } from '../services/hash';
import { BODY_DEFAULTS, fillInDefaults } from '../services/sources/defaults';
import { readState, writeState } from '../services/sources/serverState';
import { transact } from '../services/sources/transaction';
import { SetupError, type Settings } from '../settings';

export type StoreOptions = Partial<Pick<Context, 'now' | 'sendCode' | 'print' | 'demo'>>;

export function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(`DATA_DIR must be a folder that can be written to: ${folder} (${code}).`);
  }
}

/** The stamp is written with the work, so a start that is killed halfway does it again. */
function fitDataToRelease(context: Context): void {
  const { db } = context;
  const stamp = sha256(JSON.stringify([VERSION, SCHEMA_VERSION, BODY_DEFAULTS]));
  if (readState(db, 'releaseStamp') === stamp) return;
  transact(context, () => {
    fillInDefaults(db);
    rebuildDerived(context);
    writeState(db, 'releaseStamp', stamp);
  });
}

/** Opens the data folder, making or upgrading what it holds. */
export async function openStore(settings: Settings, options: StoreOptions = {}): Promise<Context> {
  const { now = () => new Date(), print = console.log, demo = null } = options;
  const mediaDir = join(settings.dataDir, MEDIA_FOLDER);
  prepareFolder(settings.dataDir);
  prepareFolder(mediaDir);
  const db = await openDatabase(join(settings.dataDir, DATABASE_FILE), (client) =>
    backUpAutomatically(client, settings.dataDir, 'migration'),
  );
  const sendCode = options.sendCode ?? createCodeSender(settings.mail, print);
  const close = () => void db.$client.close();
  const context = { settings, db, mediaDir, now, sendCode, print, demo, close };
  fitDataToRelease(context);
  addDefaultActivities(context);
  return context;
}
