import { randomBytes } from 'node:crypto';

import type { Db } from '../../models/database';
import { meta } from '../../models/meta';
import { rowFinder, rowWriter } from '../../models/statements';

/** Work that has been promised and is not yet done. */
type ListKey = 'departing' | 'publishing' | 'merging' | 'adopting' | 'postponedEntries';

type Key =
  | 'epoch'
  | 'seq'
  | 'inviteHash'
  | 'studentPagePaused'
  | 'guidePaused'
  | 'forks'
  | 'confirmedAlertMailDue'
  | 'unconfirmedAlertMailDue'
  | ListKey
  | 'speciesStamp'
  | 'areasStamp'
  | 'releaseStamp'
  | 'publicSettings';

const findRow = rowFinder(meta, meta.key);
const writeRow = rowWriter(meta, [meta.key]);

export const readState = (db: Db, key: Key) => findRow(db, key)?.value ?? '';

export const writeState = (db: Db, key: Key, value: string) => writeRow(db, { key, value });

export const readList = <Item = string>(db: Db, key: ListKey) =>
  JSON.parse(readState(db, key) || '[]') as Item[];

export const writeList = (db: Db, key: ListKey, items: unknown[]) =>
  writeState(db, key, JSON.stringify(items));

export function nextSeq(db: Db): number {
  const seq = Number(readState(db, 'seq')) + 1;
  writeState(db, 'seq', String(seq));
  return seq;
}

/** Makes every device's sync cursor and guide version void, as a restore must. */
export function renewEpoch(db: Db): string {
  const epoch = randomBytes(8).toString('hex');
  writeState(db, 'epoch', epoch);
  return epoch;
}

export const currentEpoch = (db: Db) => readState(db, 'epoch') || renewEpoch(db);

export const isStudentPagePaused = (db: Db) => readState(db, 'studentPagePaused') === 'true';

/** Whether cultural notes, recordings and maps wait for a reviewer too. */
export const isGuidePaused = (db: Db) => readState(db, 'guidePaused') === 'true';

/** Reopening the page also lets go of the guide. */
export function setStudentPagePaused(db: Db, paused: boolean): void {
  if (!paused) writeState(db, 'guidePaused', 'false');
  writeState(db, 'studentPagePaused', String(paused));
}

export function holdForReviewer(db: Db): void {
  setStudentPagePaused(db, true);
  writeState(db, 'guidePaused', 'true');
}
