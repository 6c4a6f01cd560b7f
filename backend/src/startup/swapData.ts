import {
  closeSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  readdirSync,
  renameSync,
  rmdirSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';

import { DATABASE_FILE, MEDIA_FOLDER } from '../installation';
import { timeStamp } from '../services/backup/automatic';
import { lockFolder } from './folderLock';

// Putting restored data in place takes several renames. The first commits to it, and from then on
// what lies in PENDING tells any later start which steps remain.

const PENDING = 'unfinished-restore';
const OUTGOING = 'outgoing';
export const REPLACED_PREFIX = 'replaced-';

const DATA = [MEDIA_FOLDER, `${DATABASE_FILE}-shm`, `${DATABASE_FILE}-wal`, DATABASE_FILE];

/** Keeps the steps in their order through a power cut. */
function flush(...folders: string[]): void {
  for (const folder of folders) {
    const handle = openSync(folder, 'r');
    fsyncSync(handle);
    closeSync(handle);
  }
}

function moveData(from: string, to: string): void {
  for (const name of DATA.filter((each) => existsSync(join(from, each)))) {
    renameSync(join(from, name), join(to, name));
  }
  flush(to, from);
}

/** Gives the folder that it moved the replaced data to, if it moved any. Hold the folder's lock. */
export function finishSwap(dataDir: string): string | null {
  const pending = join(dataDir, PENDING);
  if (!existsSync(pending)) return null;
  const outgoing = join(pending, OUTGOING);
  let movedTo: string | null = null;
  if (existsSync(outgoing)) {
    moveData(dataDir, outgoing);
    if (readdirSync(outgoing).length > 0) movedTo = join(dataDir, REPLACED_PREFIX + timeStamp());
    if (movedTo) renameSync(outgoing, movedTo);
    else rmdirSync(outgoing);
    flush(dataDir, pending);
  }
  moveData(pending, dataDir);
  rmSync(pending, { recursive: true });
  return movedTo;
}

export function swapData(dataDir: string, stage: string): string | null {
  mkdirSync(join(stage, OUTGOING), { mode: 0o700 });
  flush(join(stage, MEDIA_FOLDER), stage);
  renameSync(stage, join(dataDir, PENDING));
  flush(dataDir);
  return finishSwap(dataDir);
}

/** Every command starts here, so that none sees half of one data set and half of another. */
export function finishKilledRestore(dataDir: string, print: (line: string) => void): void {
  if (!existsSync(join(dataDir, PENDING))) return;
  const unlock = lockFolder(dataDir);
  try {
    finishSwap(dataDir);
    print('Finished a restore that was interrupted.');
  } finally {
    unlock();
  }
}
