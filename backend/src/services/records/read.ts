import {
  canRead,
  classAsSeenBy,
  isDeletion,
  type AnyRecord,
  type Page,
  type RecordKind,
  type RecordOf,
  type SchoolClass,
  type User,
} from '@field-guide/core';
import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { PAGE_SIZE, toPage } from '../paging';
import { notFound } from '../refusals';
import { taughtClassIds, viewerOf } from './classes';
import { findRecordRow, type RecordRow } from './store';

/** The kinds that a class's students receive from its teacher. */
export const CLASS_KINDS: RecordKind[] = ['classes', 'trips'];

export function bodyAsSeenBy({ kind, body }: RecordRow, user: User): RecordRow['body'] {
  return kind === 'classes' && !isDeletion(body) ? classAsSeenBy(body as SchoolClass, user) : body;
}

export function readRecord<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  id: string,
  user: User,
): RecordOf<Kind> {
  const row = findRecordRow(db, id);
  if (row?.kind !== kind || isDeletion(row.body) || !canRead(kind, row.body, viewerOf(db, user))) {
    throw notFound(kind === 'classes' ? 'That class' : 'That record');
  }
  return bodyAsSeenBy(row, user) as RecordOf<Kind>;
}

/** The classes whose records of this kind the user may be able to read. */
function classesInView(db: Db, kind: RecordKind, user: User): string[] {
  if (CLASS_KINDS.includes(kind)) return user.classId ? [user.classId] : [];
  return taughtClassIds(db, user);
}

export function listRecords(
  db: Db,
  kind: RecordKind,
  user: User,
  { after = '', classId, tripDate }: { after?: string; classId?: string; tripDate?: string },
): Page<AnyRecord> {
  const isOfKind = eq(records.kind, kind);
  const rows = db
    .select()
    .from(records)
    .where(
      and(
        or(
          and(eq(records.ownerId, user.id), isOfKind),
          and(inArray(records.classId, classesInView(db, kind, user)), isOfKind),
        ),
        eq(records.deleted, false),
        classId ? eq(records.classId, classId) : undefined,
        tripDate ? sql`${records.body} ->> 'tripDate' = ${tripDate}` : undefined,
        // The + keeps SQLite from walking everyone's records in the order of their ids.
        gt(sql`+${records.id}`, after),
      ),
    )
    .orderBy(sql`+${records.id}`)
    .limit(PAGE_SIZE + 1)
    .all();
  const viewer = viewerOf(db, user);
  const page = toPage(rows, (row) => row.id);
  const bodies = page.items.map((row) => bodyAsSeenBy(row, user) as AnyRecord);
  return { ...page, items: bodies.filter((record) => canRead(kind, record, viewer)) };
}
