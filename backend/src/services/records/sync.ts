import type { SyncPage, User } from '@field-guide/core';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { restrictedVersion } from '../content/restrictedGuide';
import { firstsOf } from '../derived/firsts';
import { viewerOf } from '../school/classes';
import { currentEpoch } from '../sources/serverState';
import { bodyAsSeenBy, CLASS_KINDS } from './read';

const SYNC_PAGE_SIZE = 200;

/** A cursor is `epoch.own.classId.shared`: how far the user's records and the class's were read. */
function readCursor(cursor: string, epoch: string, classId: string) {
  const [itsEpoch, own, itsClassId, shared] = cursor.split('.');
  if (itsEpoch !== epoch) return { own: 0, shared: 0 };
  return { own: Number(own) || 0, shared: (itsClassId === classId && Number(shared)) || 0 };
}

function changesAfter(db: Db, scope: SQL | undefined, seq: number) {
  const rows = db
    .select()
    .from(records)
    .where(and(scope, gt(records.seq, seq)))
    .orderBy(records.seq)
    .limit(SYNC_PAGE_SIZE)
    .all();
  return { rows, seq: rows.at(-1)?.seq ?? seq, more: rows.length === SYNC_PAGE_SIZE };
}

export function readSyncPage(context: Context, user: User, after = ''): SyncPage {
  const { db } = context;
  const epoch = currentEpoch(db);
  const classId = user.classId ?? '';
  const from = readCursor(after, epoch, classId);
  const own = changesAfter(db, eq(records.ownerId, user.id), from.own);
  const isShared = and(eq(records.classId, classId), inArray(records.kind, CLASS_KINDS));
  const shared = changesAfter(db, isShared, from.shared);

  const cursor = [epoch, own.seq, classId, shared.seq].join('.');
  const items = [...shared.rows, ...own.rows].map((row) => ({
    kind: row.kind,
    record: bodyAsSeenBy(row, user),
  }));
  const taughtClassIds =
    user.role === 'student' ? undefined : [...viewerOf(db, user).taughtClassIds];
  return {
    epoch,
    user,
    taughtClassIds,
    firstIds: firstsOf(context, user.id),
    restrictedVersion: restrictedVersion(context, user),
    items,
    cursor,
    next: own.more || shared.more ? cursor : null,
  };
}
