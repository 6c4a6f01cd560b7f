import type { User } from '@field-guide/core';
import { and, eq, sql } from 'drizzle-orm';

import { memberships, users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { perDatabase, rowFinder } from '../../models/statements';
import { notFound } from '../refusals';

export const findUser = rowFinder(users, users.id);
export const findUserByEmail = rowFinder(users, users.email);

export function requireUser(db: Db, id: string): User {
  const user = findUser(db, id);
  if (!user) throw notFound('That person');
  return user;
}

export function updateUser(db: Db, id: string, changes: Partial<User>): User {
  requireUser(db, id);
  return db.update(users).set(changes).where(eq(users.id, id)).returning().get();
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

/** For a class that the student is no longer in: whether they still were at that time. */
export function leftClassAfter(db: Db, userId: string, classId: string, time: string): boolean {
  const leftAt = membership(db).get({ userId, classId })?.leftAt;
  return Boolean(leftAt) && Date.parse(time) < Date.parse(leftAt!);
}
