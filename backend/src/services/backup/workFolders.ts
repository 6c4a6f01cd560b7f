import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { Refusal } from '@field-guide/core';

import { takeLock } from '../locks';

// A backup or a restore works on a copy of everything. No copy may outlive a job that is killed.

const LOCK_FILE = 'work.lock';
const WAIT_FOR_SWEEP_MS = 60_000;
const WORK_FOLDER = /^\.(backup|restore)-\w{6}$/;
/** In a work folder, the path of the file that its job is writing elsewhere. */
const NOTE_FILE = 'unfinished-file';

const endingOf = (folder: string) => `.${basename(folder).slice(-6)}.partial`;

function removeNotedFile(folder: string): void {
  const note = join(folder, NOTE_FILE);
  const path = existsSync(note) ? readFileSync(note, 'utf8') : '';
  // A note that was cut short could name a finished backup.
  if (path.endsWith(endingOf(folder))) rmSync(path, { force: true });
}

/** The name under which to write `file` until it is whole. It is removed with the work folder. */
export function noteUnfinished(folder: string, file: string): string {
  const path = file + endingOf(folder);
  writeFileSync(join(folder, NOTE_FILE), path);
  return path;
}

/** Removes what killed jobs left, unless a job is running, in which case a later sweep does. */
export function sweepWorkFolders(parent: string): void {
  const unlock = takeLock(join(parent, LOCK_FILE), 'alone', 0);
  if (!unlock) return;
  try {
    for (const name of readdirSync(parent).filter((each) => WORK_FOLDER.test(each))) {
      removeNotedFile(join(parent, name));
      rmSync(join(parent, name), { recursive: true, force: true });
    }
  } finally {
    unlock();
  }
}

export async function withWorkFolder<Result>(
  parent: string,
  job: 'backup' | 'restore',
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  sweepWorkFolders(parent);
  const unlock = takeLock(join(parent, LOCK_FILE), 'shared', WAIT_FOR_SWEEP_MS);
  if (!unlock) throw new Refusal(503, 'busy', `${parent} is being tidied. Try again in a moment.`);
  try {
    const folder = mkdtempSync(join(parent, `.${job}-`));
    return await work(folder).finally(() => {
      removeNotedFile(folder);
      return rm(folder, { recursive: true, force: true });
    });
  } finally {
    unlock();
  }
}
