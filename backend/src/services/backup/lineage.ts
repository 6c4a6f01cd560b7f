import type { Db } from '../../models/database';
import { readState, writeState } from '../sources/serverState';

// That a person is missing from the replaced data means "deleted" only if that data once had them.
// A new server, or one that went back to an earlier backup, never did.

/** For each earlier epoch of this data, when the backup was made by which it left that epoch. */
type Forks = Record<string, string>;

const forksOf = (db: Db) => JSON.parse(readState(db, 'forks') || '{}') as Forks;

/** Call it before the epoch is renewed. */
export function noteFork(restored: Db, madeAt: string): void {
  const epoch = readState(restored, 'epoch');
  if (!epoch) return;
  writeState(restored, 'forks', JSON.stringify({ ...forksOf(restored), [epoch]: madeAt }));
}

/** Until when the backup and the replaced data had one history, or null if that is not known. */
export function sharedUntil(restored: Db, replaced: Db, madeAt: string): string | null {
  const epoch = readState(restored, 'epoch');
  if (!epoch) return null;
  if (epoch === readState(replaced, 'epoch')) {
    const seqOf = (db: Db) => Number(readState(db, 'seq'));
    return seqOf(replaced) >= seqOf(restored) ? madeAt : null;
  }
  const leftAt = forksOf(replaced)[epoch];
  if (!leftAt) return null;
  return leftAt < madeAt ? leftAt : madeAt;
}
