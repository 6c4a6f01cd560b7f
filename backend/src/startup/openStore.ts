import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Context } from '../context';
import { DATABASE_FILE, MEDIA_FOLDER, VERSION } from '../installation';
import { openDatabase, SCHEMA_VERSION } from '../models/database';
import { createCodeSender } from '../services/accounts/mail';
import { backUpAutomatically } from '../services/backup/automatic';
import { sweepWorkFolders } from '../services/backup/workFolders';
import { addDefaultActivities } from '../services/content/defaultActivities';
import { rebuildDerived } from '../services/derived/rebuild';
import { followIndexedSightings } from '../services/derived/results';
import { followUsage } from '../services/derived/usage';
import { freeSpareRoomIfFull } from '../services/diskSpace';
import { sha256 } from '../services/hash';
import { BODY_DEFAULTS, fillInDefaults } from '../services/sources/defaults';
import { currentEpoch, readState, writeState } from '../services/sources/serverState';
import { transact } from '../services/sources/transaction';
import { SetupError, type Settings } from '../settings';
import { prepareFolder } from './folderLock';
import { finishKilledRestore, REPLACED_PREFIX } from './swapData';

export type StoreOptions = Partial<Pick<Context, 'now' | 'sendCode' | 'print' | 'demo'>>;

/** Starting empty would offer the first reviewer's role, and then sweep every photo away. */
function refuseIfDatabaseIsLost(dataDir: string, mediaDir: string): void {
  if (existsSync(join(dataDir, DATABASE_FILE))) return;
  const hasMedia = existsSync(mediaDir) && readdirSync(mediaDir).length > 0;
  if (hasMedia || readdirSync(dataDir).some((name) => name.startsWith(REPLACED_PREFIX))) {
    throw new SetupError(
      `${dataDir} has lost its ${DATABASE_FILE}. Restore a backup, or name an empty DATA_DIR.`,
    );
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
  freeSpareRoomIfFull(settings.dataDir);
  finishKilledRestore(settings.dataDir, print);
  refuseIfDatabaseIsLost(settings.dataDir, mediaDir);
  sweepWorkFolders(settings.dataDir);
  prepareFolder(mediaDir);
  const db = await openDatabase(join(settings.dataDir, DATABASE_FILE), async (client) => {
    await backUpAutomatically(client, settings.dataDir, 'migration');
  });
  followUsage(db);
  followIndexedSightings(db);
  const sendCode = options.sendCode ?? (await createCodeSender(settings.mail, print));
  const close = () => void db.$client.close();
  const context = { settings, db, mediaDir, now, sendCode, print, demo, close };
  fitDataToRelease(context);
  addDefaultActivities(context);
  // A restore knows a backup's own data by the epoch, so even the first backup needs one.
  currentEpoch(db);
  return context;
}
