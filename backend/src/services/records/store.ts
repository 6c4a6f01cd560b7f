import { randomUUID } from 'node:crypto';

import {
  isDeletion,
  ownerOf,
  photosOf,
  type AnyRecord,
  type Byline,
  type Deletion,
  type RecordKind,
  type SchoolClass,
  type Sighting,
} from '@field-guide/core';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { classes, records } from '../../models/records';
import type { SightingRow } from '../../models/sightings';
import { rowFinder, rowWriter } from '../../models/statements';
import { setMediaUses } from '../media/uses';
import { nextSeq } from '../serverState';
import { indexArea, indexSighting, unindexSighting } from '../sightings/indexing';

// The only code that writes `records`. It checks nothing, and runs inside a transaction.

export type RecordRow = typeof records.$inferSelect;

export const findRecordRow = rowFinder(records, records.id);
const writeRecord = rowWriter(records, [records.id]);
const writeClass = rowWriter(classes, [classes.id]);

function classIdOf(kind: RecordKind, record: AnyRecord): string | null {
  if (kind === 'classes') return record.id;
  return 'classId' in record ? record.classId : null;
}

/** `byline` is given when a sighting is approved. */
export function storeRecord(
  context: Context,
  kind: RecordKind,
  record: AnyRecord,
  byline?: Byline,
): void {
  const { db } = context;
  const { id } = record;
  const ownerId = ownerOf(record);
  const classId = classIdOf(kind, record);
  writeRecord(db, { id, kind, ownerId, classId, seq: nextSeq(db), deleted: false, body: record });
  setMediaUses(db, id, photosOf(record));
  if (kind === 'sightings') indexSighting(context, record as Sighting, byline);
  if (kind === 'classes') {
    const { name, joinCode } = record as SchoolClass;
    writeClass(db, { id, teacherId: ownerId, name, joinCode: joinCode! });
  }
}

/** Moves a sighting to another area, or out of all, and changes nothing else. */
export function storeArea(db: Db, sighting: SightingRow, areaId: string | null): void {
  const row = findRecordRow(db, sighting.id)!;
  writeRecord(db, { ...row, seq: nextSeq(db), body: { ...(row.body as Sighting), areaId } });
  indexArea(db, sighting, areaId);
}

/** Its students keep their accounts and their records, and can join another class. */
function dissolveClass(context: Context, classId: string): void {
  const { db } = context;
  db.delete(classes).where(eq(classes.id, classId)).run();
  db.update(users).set({ classId: null }).where(eq(users.classId, classId)).run();
  const isItsTrip = and(eq(records.classId, classId), eq(records.kind, 'trips'));
  for (const trip of db.select().from(records).where(isItsTrip).all()) eraseRecord(context, trip);
}

export function storeDeletion(
  context: Context,
  { kind, ownerId, classId }: Pick<RecordRow, 'kind' | 'ownerId' | 'classId'>,
  body: Deletion,
): void {
  const { db } = context;
  const { id } = body;
  writeRecord(db, { id, kind, ownerId, classId, seq: nextSeq(db), deleted: true, body });
  setMediaUses(db, id, []);
  if (kind === 'sightings') unindexSighting(context, id);
  if (kind === 'classes') dissolveClass(context, id);
}

/** Deletes a record that goes along with something else. */
export function eraseRecord(context: Context, row: RecordRow): void {
  if (isDeletion(row.body)) return;
  const edits = [...row.body.edits, randomUUID()];
  storeDeletion(context, row, { id: row.id, edits, deleted: true });
}
