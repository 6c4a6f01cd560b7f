import { randomUUID } from 'node:crypto';

import {
  classIdOf,
  ownerOf,
  type AnyRecord,
  type Deletion,
  type RecordKind,
} from '@field-guide/core';
import { and, eq, notInArray, sql } from 'drizzle-orm';

import { memberships } from '../../models/accounts';
import type { Db } from '../../models/database';
import { records, type Approval } from '../../models/records';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import { forgetFollowUp } from './followUps';
import { nextSeq } from './serverState';

// The only code that writes `records`. It checks nothing, and runs inside a transaction. Each write
// gives the row, for `indexRecord`.

export type RecordRow = typeof records.$inferSelect;

export const findRecordRow = rowFinder(records, records.id);
const writeRecordRow = rowWriter(records, [records.id]);

const earlierArrival = perDatabase((db) =>
  db
    .select({ arrival: records.arrival })
    .from(records)
    .where(and(eq(records.id, sql.placeholder('id')), sql`body ->> 'state' is not 'draft'`))
    .prepare(),
);

function write(db: Db, changed: Omit<RecordRow, 'seq' | 'arrival'>): RecordRow {
  const seq = nextSeq(db);
  const arrival = earlierArrival(db).get({ id: changed.id })?.arrival ?? seq;
  const row = { ...changed, seq, arrival };
  writeRecordRow(db, row);
  return row;
}

export function storeRecord(
  db: Db,
  kind: RecordKind,
  body: AnyRecord,
  approval: Approval | null = null,
): RecordRow {
  const [ownerId, classId] = [ownerOf(body), classIdOf(kind, body)];
  return write(db, { id: body.id, kind, ownerId, classId, deleted: false, body, approval });
}

export function storeDeletion(
  db: Db,
  { kind, ownerId, classId }: Pick<RecordRow, 'kind' | 'ownerId' | 'classId'>,
  body: Deletion,
): RecordRow {
  forgetFollowUp(db, body.id);
  return write(db, { id: body.id, kind, ownerId, classId, deleted: true, body, approval: null });
}

const removeRow = perDatabase((db) =>
  db
    .delete(records)
    .where(eq(records.id, sql.placeholder('id')))
    .prepare(),
);

/** For an account that is going. It stores no deletion, though it gives one. */
export function forgetRecord(db: Db, row: RecordRow): RecordRow {
  removeRow(db).run({ id: row.id });
  return { ...row, deleted: true, body: deletionOf(row.body), approval: null };
}

/** For an account that is going. A class that had students keeps its row, with one edit. */
export function forgetDeletionsOf(db: Db, ownerId: string): void {
  const isTheirs = and(eq(records.ownerId, ownerId), eq(records.deleted, true));
  const joined = db.select({ id: memberships.classId }).from(memberships);
  db.delete(records)
    .where(and(isTheirs, notInArray(records.id, joined)))
    .run();
  const body = sql`json_set(body, '$.edits', json_array(body ->> '$.edits[#-1]'))`;
  db.update(records).set({ body }).where(isTheirs).run();
}

/** What stands for something that is deleted along with something else. */
export function deletionOf({ id, edits }: { id: string; edits: string[] }): Deletion {
  return { id, edits: [...edits, randomUUID()], deleted: true };
}
