import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { freeSpareRoomIfFull } from '../services/diskSpace';
import { takeLock } from '../services/locks';
import { SetupError } from '../settings';

const LOCK_FILE = 'server.lock';
/** Long enough that, of two that start in the same instant, one wins. */
const WAIT_MS = 250;

export function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(`DATA_DIR must be a folder that can be written to: ${folder} (${code}).`);
  }
}

/** One server or one restore has the folder at a time. Gives the function that frees it. */
export function lockFolder(dataDir: string): () => void {
  prepareFolder(dataDir);
  freeSpareRoomIfFull(dataDir);
  const unlock = takeLock(join(dataDir, LOCK_FILE), 'alone', WAIT_MS);
  if (unlock) return unlock;
  throw new SetupError(`A server or a restore is already running on ${dataDir}. Stop it first.`);
}
