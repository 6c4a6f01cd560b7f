import { Refusal, type SchoolClass, type Trip } from '@field-guide/core';
import type { TaughtClass } from '@field-guide/core/schemas/taughtClasses';
import { and, count, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { classesOfTeacher, findClass } from '../derived/classes';
import { indexRecord } from '../derived/follow';
import { notFound } from '../refusals';
import { findUserByEmail } from '../sources/people';
import { findRecordRow, storeRecord } from '../sources/records';
import { transact } from '../sources/transaction';

function tripsOf(db: Db, classId: string): Trip[] {
  const isItsTrip = and(eq(records.classId, classId), eq(records.kind, 'trips'));
  const rows = db.select().from(records).where(isItsTrip).all();
  return rows.filter(({ deleted }) => !deleted).map(({ body }) => body as Trip);
}

export const countStudents = (db: Db, classId: string) =>
  db.select({ students: count() }).from(users).where(eq(users.classId, classId)).get()!.students;

/** What depends on a teacher's account. */
export function listTaughtClasses(db: Db, teacherId: string): { items: TaughtClass[] } {
  const items = classesOfTeacher(db, teacherId).map(({ id, name }) => ({
    id,
    name,
    students: countStudents(db, id),
    trips: tripsOf(db, id).length,
  }));
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)) };
}

/** The class keeps its join code, its students and its trips. */
export function handOverClass(context: Context, classId: string, email: string): void {
  const { db } = context;
  transact(context, () => {
    if (!findClass(db, classId)) throw notFound('That class');
    const teacher = findUserByEmail(db, email);
    if (teacher?.role !== 'teacher') {
      const message = 'No teacher has that address. They must sign in as a teacher first.';
      throw new Refusal(400, 'not_a_teacher', message);
    }
    const schoolClass = findRecordRow(db, classId)!.body as SchoolClass;
    const updatedAt = context.now().toISOString();
    const handed = { ...schoolClass, teacherId: teacher.id, updatedAt };
    indexRecord(context, storeRecord(db, 'classes', handed));
    for (const trip of tripsOf(db, classId)) {
      indexRecord(context, storeRecord(db, 'trips', { ...trip, userId: teacher.id, updatedAt }));
    }
  });
}
