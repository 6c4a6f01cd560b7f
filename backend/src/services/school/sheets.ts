import { isDeletion, type SpeciesCount, type User } from '@field-guide/core';
import { and, count, desc, eq, gt, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { indexRecord } from '../derived/follow';
import { PAGE_SIZE, toPage } from '../paging';
import { notFound } from '../refusals';
import { isStaying } from '../sources/departing';
import { findRecordRow, storeRecord } from '../sources/records';
import { transact } from '../sources/transaction';
import { taughtClass } from './roster';

const date = sql<string>`${records.body} ->> 'tripDate'`;

const isSheetOf = (classId: string) =>
  and(eq(records.classId, classId), eq(records.kind, 'counts'), eq(records.deleted, false));

export function listCountDays(db: Db, classId: string, teacher: User, after?: string) {
  taughtClass(db, classId, teacher);
  const days = db
    .select({ date, sheets: count() })
    .from(records)
    .where(
      and(isSheetOf(classId), isStaying(db, records.ownerId), after ? lt(date, after) : undefined),
    )
    .groupBy(date)
    .orderBy(desc(date))
    .limit(PAGE_SIZE + 1)
    .all();
  return toPage(days, (day) => day.date);
}

export function listSheets(
  db: Db,
  classId: string,
  teacher: User,
  { tripDate, after = '' }: { tripDate: string; after?: string },
) {
  taughtClass(db, classId, teacher);
  // The + keeps SQLite from walking everyone's records in the order of their ids.
  const id = sql`+${records.id}`;
  const sheets = db
    .select({ body: records.body, author: users })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(and(isSheetOf(classId), eq(date, tripDate), gt(id, after)))
    .orderBy(id)
    .limit(PAGE_SIZE + 1)
    .all()
    .map(({ body, author }) => ({ ...(body as SpeciesCount), author }));
  return toPage(sheets, (sheet) => sheet.id);
}

/** It adds no edit, so a tally that the student has waiting still applies. */
export function setSheetAside(context: Context, id: string, teacher: User, setAside: boolean) {
  const { db } = context;
  transact(context, () => {
    const row = findRecordRow(db, id);
    if (row?.kind !== 'counts' || isDeletion(row.body) || !row.classId) {
      throw notFound('That tally sheet');
    }
    taughtClass(db, row.classId, teacher);
    const updatedAt = context.now().toISOString();
    const sheet = { ...(row.body as SpeciesCount), setAside, updatedAt };
    indexRecord(context, storeRecord(db, 'counts', sheet));
  });
}
