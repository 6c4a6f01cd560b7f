import type { User } from '@field-guide/core';
import { eq } from 'drizzle-orm';

import { cards, memberships, users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { findCard, updateCard } from '../sources/cards';
import { findUser, updateUser } from '../sources/people';

/** With no address to sign in by again, a lost holder's work would be stranded on their tablet. */
function carryOver(db: Db, replaced: Db, holder: User): void {
  db.insert(users).values(holder).run();
  db.insert(cards).values(findCard(replaced, holder.id)!).run();
  const joined = replaced.select().from(memberships).where(eq(memberships.userId, holder.id)).all();
  for (const membership of joined) db.insert(memberships).values(membership).run();
}

/** Keeps each holder's newest card, and a permission only if both copies have it. */
export function reapplyToCards(db: Db, replaced: Db, sharedUntil: string): void {
  for (const card of replaced.select().from(cards).all()) {
    const later = findUser(replaced, card.userId)!;
    const backedUp = findUser(db, card.userId);
    if (backedUp) {
      updateCard(db, later.id, card);
      const nameAllowed = backedUp.nameAllowed && later.nameAllowed;
      updateUser(db, later.id, { cardCheck: later.cardCheck, nameAllowed });
    } else if (later.createdAt > sharedUntil) {
      carryOver(db, replaced, later);
    }
  }
}

/** For when nothing tells which cards were replaced, or permissions withdrawn, since the backup. */
export function endAllCards(db: Db): void {
  db.update(cards).set({ hash: null, hasSignedIn: true }).run();
  db.update(users).set({ cardCheck: null, nameAllowed: false }).run();
}
