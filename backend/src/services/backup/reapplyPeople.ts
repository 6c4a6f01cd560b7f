import type { Role } from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { changeRole, createUser, deleteUserInOneGo, hasReviewer } from '../accounts/users';
import { findUser, findUserByEmail, updateUser } from '../sources/people';

const RANK: Record<Role, number> = { student: 0, teacher: 1, reviewer: 2 };

/** Deletes and demotes again. Gives how many people that changed. */
export function reapplyToPeople(context: Context, replaced: Db, sharedUntil: string): number {
  const { db } = context;
  let changed = 0;
  for (const user of db.select().from(users).all()) {
    const later = findUser(replaced, user.id);
    if (!later && user.createdAt <= sharedUntil) {
      // The backup's last reviewer may go too, as their successors are appointed below.
      updateUser(db, user.id, { role: 'student' });
      deleteUserInOneGo(context, user.id);
      changed++;
    } else if (later && RANK[later.role] < RANK[user.role]) {
      updateUser(db, user.id, { role: later.role, confirmed: later.confirmed });
      changed++;
    } else if (later && user.confirmed && !later.confirmed) {
      updateUser(db, user.id, { confirmed: false });
      changed++;
    }
  }
  if (!hasReviewer(db)) {
    const successors = replaced.select().from(users).where(eq(users.role, 'reviewer')).all();
    for (const successor of successors) {
      const email = successor.email!;
      const { id } = findUserByEmail(db, email) ?? createUser(context, { ...successor, email });
      changeRole(context, id, 'reviewer');
    }
  }
  return changed;
}
