import { LIMITS, type User, type Viewer } from '@field-guide/core';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { classesOfTeacher, findClassByCode } from '../derived/classes';
import { indexRecord } from '../derived/follow';
import { releaseCardHolders } from '../sources/cards';
import { deletionOf, storeDeletion } from '../sources/records';
import { readableCode } from './readableCode';

export function newJoinCode(db: Db): string {
  const code = readableCode(LIMITS.joinCodeLength);
  return findClassByCode(db, code) ? newJoinCode(db) : code;
}

/** A teacher whose role is changed to student no longer sees their old classes' work. */
export function viewerOf(db: Db, user: User): Viewer {
  const taught = user.role === 'student' ? [] : classesOfTeacher(db, user.id);
  return { user, taughtClassIds: taught.map(({ id }) => id) };
}

/** Follows a class's deletion. Its students keep their records, and can join another class. */
export function dissolveClass(context: Context, classId: string): void {
  const { db } = context;
  releaseCardHolders(db, eq(users.classId, classId));
  db.update(users).set({ classId: null }).where(eq(users.classId, classId)).run();
  const isItsTrip = and(eq(records.classId, classId), eq(records.kind, 'trips'));
  for (const trip of db.select().from(records).where(isItsTrip).all()) {
    if (!trip.deleted) indexRecord(context, storeDeletion(db, trip, deletionOf(trip.body)));
  }
}
