import { randomUUID } from 'node:crypto';

import {
  classIdOf,
  ownerOf,
  type AnyRecord,
  type Deletion,
  type RecordKind,
} from '@field-guide/core';

import type { Db } from '../../models/database';
import { records, type Approval } from '../../models/records';
import { rowFinder, rowWriter } from '../../models/statements';
import { nextSeq } from './serverState';

// The only code that writes `records`. It checks nothing, and runs inside a transaction. Each write
// gives the row, for `indexRecord`.

export type RecordRow = typeof records.$inferSelect;

export const findRecordRow = rowFinder(records, records.id);
const writeRecordRow = rowWriter(records, [records.id]);

function write(db: Db, changed: Omit<RecordRow, 'seq'>): RecordRow {
  const row = { ...changed, seq: nextSeq(db) };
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
  return write(db, { id: body.id, kind, ownerId, classId, deleted: true, body, approval: null });
}

/** What stands for something that is deleted along with something else. */
export function deletionOf({ id, edits }: { id: string; edits: string[] }): Deletion {
  return { id, edits: [...edits, randomUUID()], deleted: true };
}
