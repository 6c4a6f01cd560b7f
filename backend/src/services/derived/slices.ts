import { setTimeout as pause } from 'node:timers/promises';

import { createLocalLock } from '@field-guide/core/tasks';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { staleEntries } from '../../models/derived';
import { perDatabase } from '../../models/statements';
import { countReleased } from '../media/cleanup';
import { readList, writeList } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { refreshGuide } from './guideEntries';
import { markStale } from './stale';

const SLICE_MS = 20;
const REST_MS = { idle: 10, most: 100 };
/** Files are removed after the commit, which the slice's clock does not see. */
const FILES_A_SLICE = 100;

/** Does a little of a long write, leaves the data whole, and tells whether there is more. */
type Step = () => boolean;

function stepForOneSlice(context: Context, step: Step): boolean {
  const end = performance.now() + SLICE_MS;
  const isFull = () => performance.now() >= end || countReleased(context) >= FILES_A_SLICE;
  while (step()) if (isFull()) return true;
  return false;
}

/**
 * An answer takes several turns of the event loop, and would wait for a slice at each. So a rest
 * lasts until the loop has had nothing to do.
 */
async function rest(): Promise<void> {
  const [start, end] = [performance.eventLoopUtilization(), performance.now() + REST_MS.most];
  do await pause(REST_MS.idle / 2);
  while (performance.eventLoopUtilization(start).idle < REST_MS.idle && performance.now() < end);
}

async function commitAndRest(context: Context, slice: Step): Promise<boolean> {
  const hasMore = transact(context, slice);
  if (hasMore) await rest();
  return hasMore;
}

const lockOf = perDatabase(createLocalLock);

/** Long writes take turns. Otherwise each would work through the other's rest, and serve nobody. */
async function commitSlices(context: Context, slice: Step): Promise<void> {
  const inTurn = lockOf(context.db);
  while (await inTurn('slice', () => commitAndRest(context, slice))) continue;
}

/** Otherwise whoever reads the guide next would have to make these entries, after every slice. */
function postponeStale(db: Db): void {
  const stale = db.delete(staleEntries).returning().all();
  const ids = new Set([...readList(db, 'postponedEntries'), ...stale.map(({ id }) => id)]);
  writeList(db, 'postponedEntries', [...ids]);
}

export async function refreshPostponed(context: Context): Promise<void> {
  const { db } = context;
  if (readList(db, 'postponedEntries').length === 0) return;
  // The write that put these off has only just ended.
  await rest();
  await commitSlices(context, () => {
    const ids = readList(db, 'postponedEntries');
    const hasMore = stepForOneSlice(context, () => {
      markStale(db, ids.splice(0, 1));
      refreshGuide(context);
      return ids.length > 0;
    });
    writeList(db, 'postponedEntries', ids);
    return hasMore;
  });
}

/**
 * Runs a long write as short transactions, with other requests served between them, and then brings
 * the guide up to date in the same way. The caller stores what a later start needs to finish it.
 */
export async function inSlices(context: Context, step: Step): Promise<void> {
  try {
    await commitSlices(context, () => {
      // What others have changed, such as a new protection, must not wait for this work.
      refreshGuide(context);
      const hasMore = stepForOneSlice(context, step);
      postponeStale(context.db);
      return hasMore;
    });
  } finally {
    await refreshPostponed(context);
  }
}
