import { randomUUID } from 'node:crypto';

import { LIMITS, Refusal, type User } from '@field-guide/core';
import type { Card, CardHolder, NewStudents } from '@field-guide/core/api/cards';
import { isCardHolder } from '@field-guide/core/rules/cardHolders';
import { CARD_CODE_LENGTH, cardCheckInput, cardCheckOf } from '@field-guide/core/schemas/cards';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { cards, memberships, users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { sha256 } from '../hash';
import { lackOfRoom } from '../records/quotas';
import { invalid, notFound } from '../refusals';
import { countStudents } from '../school/handOver';
import { inFours, readableCode } from '../school/readableCode';
import { taughtClass } from '../school/roster';
import { updateCard } from '../sources/cards';
import { findUser, updateUser } from '../sources/people';
import { transact } from '../sources/transaction';
import { countTokensOf, revokeTokensOf } from './tokens';

/** A card holder is their teacher's to manage, and a reviewer's while they are in no class. */
export function managedHolder(db: Db, userId: string, manager: User): User {
  const holder = findUser(db, userId);
  if (holder?.classId) taughtClass(db, holder.classId, manager);
  else if (!holder || manager.role !== 'reviewer') throw notFound('That student');
  if (!isCardHolder(holder))
    throw invalid(`${holder.displayName} signs in by e-mail, not by card.`);
  return holder;
}

function issueCard(db: Db, userId: string): Card {
  const code = readableCode(CARD_CODE_LENGTH);
  updateCard(db, userId, { hash: sha256(code) });
  revokeTokensOf(db, userId);
  const cardCheck = cardCheckOf(sha256(cardCheckInput(userId, code)));
  return { user: updateUser(db, userId, { cardCheck }), cardCode: inFours(code) };
}

function createHolder(context: Context, classId: string, displayName: string, request: string) {
  const { db, now } = context;
  const id = randomUUID();
  const createdAt = now().toISOString();
  db.insert(users).values({ id, displayName, role: 'student', classId, createdAt }).run();
  db.insert(memberships).values({ userId: id, classId }).run();
  db.insert(cards).values({ userId: id, request, hasSignedIn: false }).run();
  return id;
}

function checkRoom(db: Db, classId: string, teacher: User): void {
  if (countStudents(db, classId) >= LIMITS.studentsPerClass) {
    const message = `A class can have ${LIMITS.studentsPerClass} students. Nobody was added.`;
    throw new Refusal(409, 'class_full', message);
  }
  if (lackOfRoom(db, teacher.id)) {
    const message = 'There is no room for more students yet. Ask a reviewer to confirm you.';
    throw new Refusal(507, 'quota', message);
  }
}

const holdersOf = (db: Db) =>
  db.select({ user: users, card: cards }).from(users).innerJoin(cards, eq(cards.userId, users.id));

/** The codes of a lost reply are stored nowhere, so a repeat gives the same students new ones. */
export function addStudents(context: Context, classId: string, teacher: User, body: NewStudents) {
  const { db } = context;
  const request = body.requestId ?? sha256(JSON.stringify(body.names));
  return transact(context, () => {
    taughtClass(db, classId, teacher);
    const earlier = holdersOf(db)
      .where(and(eq(users.classId, classId), eq(cards.request, request)))
      .all()
      .filter(({ card }) => !card.hasSignedIn);

    const items = body.names.map((name) => {
      const index = earlier.findIndex(({ user }) => user.displayName === name);
      if (index >= 0) return issueCard(db, earlier.splice(index, 1)[0]!.user.id);
      checkRoom(db, classId, teacher);
      return issueCard(db, createHolder(context, classId, name, request));
    });
    return { items };
  });
}

export function listCardHolders(db: Db, classId: string, teacher: User): { items: CardHolder[] } {
  taughtClass(db, classId, teacher);
  const items = holdersOf(db)
    .where(eq(users.classId, classId))
    .all()
    .map(({ user, card }) => ({
      ...user,
      cardWorks: card.hash !== null,
      hasSignedIn: card.hasSignedIn,
      devices: countTokensOf(db, user.id),
    }));
  return { items: items.sort((a, b) => a.displayName.localeCompare(b.displayName)) };
}

export function replaceCards(context: Context, manager: User, userIds: string[]) {
  const { db } = context;
  return transact(context, () => ({
    items: [...new Set(userIds)].map((id) => issueCard(db, managedHolder(db, id, manager).id)),
  }));
}

export function allowName(db: Db, userId: string, manager: User, nameAllowed: boolean): void {
  updateUser(db, managedHolder(db, userId, manager).id, { nameAllowed });
}
