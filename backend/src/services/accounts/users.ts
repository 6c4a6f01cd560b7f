import { randomUUID } from 'node:crypto';

import { Refusal, type Page, type Role, type User } from '@field-guide/core';
import { isCardHolder } from '@field-guide/core/rules/cardHolders';
import { and, eq, gt, ne, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { perDatabase } from '../../models/statements';
import { PAGE_SIZE, toPage } from '../paging';
import { findUserByEmail, requireUser, updateUser } from '../sources/people';
import { writeState } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { forgetCodes } from './codes';
import { beginErasing, eraseSome, finishErasing } from './erase';

export function createUser(
  { db, now }: Context,
  { email, role, displayName = '' }: { email: string; role: Role; displayName?: string },
): User {
  const user = { id: randomUUID(), email, displayName, role, createdAt: now().toISOString() };
  return db.insert(users).values(user).returning().get();
}

export function hasReviewer(db: Db, besidesId = ''): boolean {
  const isReviewer = and(eq(users.role, 'reviewer'), ne(users.id, besidesId));
  return db.select().from(users).where(isReviewer).get() !== undefined;
}

function keepLastReviewer(db: Db, user: User): void {
  if (user.role === 'reviewer' && !hasReviewer(db, user.id)) {
    throw new Refusal(
      409,
      'last_reviewer',
      'This is the only reviewer. Appoint another one first.',
    );
  }
}

export function changeRole(context: Context, id: string, role: Role): User {
  const { db } = context;
  return transact(context, () => {
    const user = requireUser(db, id);
    if (isCardHolder(user) && role !== 'student') {
      throw new Refusal(
        409,
        'card_holder',
        'Someone who signs in with a card can only be a student.',
      );
    }
    if (role === 'reviewer') writeState(db, 'inviteHash', '');
    else keepLastReviewer(db, user);
    return updateUser(db, id, { role, classId: role === 'student' ? user.classId : null });
  });
}

/** `email` has been through `emailSchema`. The person need not have signed in yet. */
export function appointReviewer(context: Context, email: string): User {
  return transact(context, () => {
    const user =
      findUserByEmail(context.db, email) ?? createUser(context, { email, role: 'reviewer' });
    if (user.role === 'student') {
      const message = `${email} is a student. To make them a reviewer, change their role under People.`;
      throw new Refusal(409, 'is_student', message);
    }
    return changeRole(context, user.id, 'reviewer');
  });
}

function closeAccount(context: Context, id: string): void {
  const { db } = context;
  transact(context, () => {
    const user = requireUser(db, id);
    keepLastReviewer(db, user);
    beginErasing(context, id);
    if (user.email) forgetCodes(context, user.email);
    db.delete(users).where(eq(users.id, id)).run();
  });
}

/** Their records and photos go too. What they added to the guide stays. */
export async function deleteUser(context: Context, id: string): Promise<void> {
  closeAccount(context, id);
  await finishErasing(context);
}

/** The same within the caller's transaction, for when no request is waiting. */
export function deleteUserInOneGo(context: Context, id: string): void {
  closeAccount(context, id);
  while (eraseSome(context)) continue;
}

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** SQLite's own `lower` knows only A to Z. */
const defineFold = perDatabase((db) => db.$client.function('fold', { deterministic: true }, fold));

/** By address, and then the card holders by name. */
const sortKey = sql<string>`coalesce(${users.email}, '~' || ${users.displayName} || ${users.id})`;

export function listUsers(
  db: Db,
  { q = '', email, after = '' }: { q?: string; email?: string; after?: string },
): Page<User> {
  defineFold(db);
  const hasAddress = email ? eq(users.email, email) : undefined;
  const matches = [users.email, users.displayName].map(
    (column) => sql`instr(fold(coalesce(${column}, '')), ${fold(q.trim())})`,
  );
  // The cursor is an id, which keeps addresses out of URLs and so out of a proxy's log.
  const last = db.select({ sortKey }).from(users).where(eq(users.id, after)).get();
  const rows = db
    .select()
    .from(users)
    .where(and(or(...matches), hasAddress, gt(sortKey, last?.sortKey ?? '')))
    .orderBy(sortKey)
    .limit(PAGE_SIZE + 1)
    .all()
    .map((user) => ({ ...user, cardCheck: null }));
  return toPage(rows, (user) => user.id);
}
