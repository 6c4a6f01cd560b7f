import { randomInt } from 'node:crypto';

import { LIMITS, type User, type Viewer } from '@field-guide/core';
import { and, eq, sql } from 'drizzle-orm';

import { memberships } from '../../models/accounts';
import type { Db } from '../../models/database';
import { classes } from '../../models/records';
import { perDatabase, rowFinder } from '../../models/statements';

/** No vowels, so that no code spells a word, and nothing that is misread from a whiteboard. */
const JOIN_CODE_CHARACTERS = 'BCDFGHJKMNPQRTVWXZ34679';

export const findClass = rowFinder(classes, classes.id);
export const findClassByCode = rowFinder(classes, classes.joinCode);

export function newJoinCode(db: Db): string {
  const pick = () => JOIN_CODE_CHARACTERS[randomInt(JOIN_CODE_CHARACTERS.length)];
  const code = Array.from({ length: LIMITS.joinCodeLength }, pick).join('');
  return findClassByCode(db, code) ? newJoinCode(db) : code;
}

/** A teacher whose role is changed to student no longer sees their old classes' work. */
export function taughtClassIds(db: Db, user: User): string[] {
  if (user.role === 'student') return [];
  const taught = db.select().from(classes).where(eq(classes.teacherId, user.id)).all();
  return taught.map(({ id }) => id);
}

export function viewerOf(db: Db, user: User): Viewer {
  const teaches = (classId: string) =>
    user.role !== 'student' && findClass(db, classId)?.teacherId === user.id;
  return { user, teaches };
}

const membership = perDatabase((db) =>
  db
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.classId, sql.placeholder('classId')),
      ),
    )
    .prepare(),
);

export function wasEverIn(db: Db, userId: string, classId: string): boolean {
  return membership(db).get({ userId, classId }) !== undefined;
}
