import {
  canRead,
  classAsSeenBy,
  isDeletion,
  readableScopes,
  type AnyRecord,
  type Page,
  type RecordKind,
  type RecordOf,
  type SchoolClass,
  type Scope,
  type User,
} from '@field-guide/core';
import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { PAGE_SIZE, toPage } from '../paging';
import { notFound } from '../refusals';
import { viewerOf } from '../school/classes';
import { isDeparting, isStaying } from '../sources/departing';
import { findRecordRow, type RecordRow } from '../sources/records';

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
  if (
    row?.kind !== kind ||
    isDeletion(row.body) ||
    isDeparting(db, row.ownerId) ||
    !canRead(kind, row.body, viewerOf(db, user))
  ) {
    throw notFound(kind === 'classes' ? 'That class' : 'That record');
  }
  return bodyAsSeenBy(row, user) as RecordOf<Kind>;
}

export function listRecords(
  db: Db,
  kind: RecordKind,
  user: User,
  { after = '', classId, tripDate }: { after?: string; classId?: string; tripDate?: string },
): Page<AnyRecord> {
  const viewer = viewerOf(db, user);
  const isInScope = (scope: Scope) =>
    and(
      eq(records.kind, kind),
      scope.ownerId === undefined ? undefined : eq(records.ownerId, scope.ownerId),
      scope.classIds && inArray(records.classId, scope.classIds),
    );
  const rows = db
    .select()
    .from(records)
    .where(
      and(
        or(...readableScopes(kind, viewer).map(isInScope)),
        eq(records.deleted, false),
        isStaying(db, records.ownerId),
        classId ? eq(records.classId, classId) : undefined,
        tripDate ? sql`${records.body} ->> 'tripDate' = ${tripDate}` : undefined,
        // The + keeps SQLite from walking everyone's records in the order of their ids.
        gt(sql`+${records.id}`, after),
      ),
    )
    .orderBy(sql`+${records.id}`)
    .limit(PAGE_SIZE + 1)
    .all();
  const page = toPage(rows, (row) => row.id);
  const bodies = page.items.map((row) => bodyAsSeenBy(row, user) as AnyRecord);
  return { ...page, items: bodies.filter((record) => canRead(kind, record, viewer)) };
}
