import type { Page, Pupil, SchoolClass, User } from '@field-guide/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { PAGE_SIZE, toPage } from '../paging';
import { forbidden } from '../refusals';
import { transact } from '../transaction';
import { newJoinCode, viewerOf } from './classes';
import { readRecord } from './read';
import { storeRecord } from './store';

function taughtClass(db: Db, classId: string, teacher: User): SchoolClass {
  const schoolClass = readRecord(db, 'classes', classId, teacher);
  if (!viewerOf(db, teacher).teaches(classId))
    throw forbidden("Only the class's teacher can do that.");
  return schoolClass;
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

export function removePupil(db: Db, classId: string, teacher: User, userId: string): void {
  taughtClass(db, classId, teacher);
  db.update(users)
    .set({ classId: null })
    .where(and(eq(users.id, userId), eq(users.classId, classId)))
    .run();
}

/** It adds no edit, so a change that the teacher has waiting on another device still applies. */
export function renewJoinCode(context: Context, classId: string, teacher: User): SchoolClass {
  return transact(context, () => {
    const renewed = {
      ...taughtClass(context.db, classId, teacher),
      joinCode: newJoinCode(context.db),
      updatedAt: context.now().toISOString(),
    };
    storeRecord(context, 'classes', renewed);
    return renewed;
  });
}
