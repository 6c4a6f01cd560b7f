import type { Page, Pupil, SchoolClass, User } from '@field-guide/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { memberships, users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { findClass } from '../derived/classes';
import { indexRecord } from '../derived/follow';
import { PAGE_SIZE, toPage } from '../paging';
import { forbidden, notFound } from '../refusals';
import { releaseCardHolders } from '../sources/cards';
import { findUser, requireUser, updateUser } from '../sources/people';
import { findRecordRow, storeRecord } from '../sources/records';
import { transact } from '../sources/transaction';
import { newJoinCode, viewerOf } from './classes';

export function taughtClass(db: Db, classId: string, teacher: User): SchoolClass {
  if (viewerOf(db, teacher).taughtClassIds.includes(classId)) {
    return findRecordRow(db, classId)!.body as SchoolClass;
  }
  const isOwn = teacher.classId === classId || findClass(db, classId)?.teacherId === teacher.id;
  throw isOwn ? forbidden("Only the class's teacher can do that.") : notFound('That class');
}

function leaveClass({ db, now }: Context, { id, classId }: User): void {
  if (!classId) return;
  db.update(memberships)
    .set({ leftAt: now().toISOString() })
    .where(and(eq(memberships.userId, id), eq(memberships.classId, classId)))
    .run();
  updateUser(db, id, { classId: null });
}

export function placeInClass(context: Context, userId: string, classId: string): User {
  return transact(context, () => {
    leaveClass(context, requireUser(context.db, userId));
    const user = updateUser(context.db, userId, { classId });
    context.db.insert(memberships).values({ userId, classId }).onConflictDoNothing().run();
    return user;
  });
}

export function listRoster(db: Db, classId: string, teacher: User, after = ''): Page<Pupil> {
  taughtClass(db, classId, teacher);
  const pupils = db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(and(eq(users.classId, classId), gt(users.id, after)))
    .orderBy(users.id)
    .limit(PAGE_SIZE + 1)
    .all();
  return toPage(pupils, (pupil) => pupil.id);
}

export function removePupil(context: Context, classId: string, teacher: User, userId: string) {
  transact(context, () => {
    taughtClass(context.db, classId, teacher);
    const pupil = findUser(context.db, userId);
    if (pupil?.classId !== classId) return;
    leaveClass(context, pupil);
    releaseCardHolders(context.db, eq(users.id, userId));
  });
}

/** It adds no edit, so a change that the teacher has waiting on another device still applies. */
export function renewJoinCode(context: Context, classId: string, teacher: User): SchoolClass {
  return transact(context, () => {
    const renewed = {
      ...taughtClass(context.db, classId, teacher),
      joinCode: newJoinCode(context.db),
      updatedAt: context.now().toISOString(),
    };
    indexRecord(context, storeRecord(context.db, 'classes', renewed));
    return renewed;
  });
}
