import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { cards, users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { rowFinder } from '../../models/statements';

export const findCard = rowFinder(cards, cards.userId);
export const findCardByHash = rowFinder(cards, cards.hash);

export function updateCard(db: Db, userId: string, changes: Partial<typeof cards.$inferSelect>) {
  db.update(cards).set(changes).where(eq(cards.userId, userId)).run();
}

/**
 * For students who are leaving a class. A card holder who never signed in has nothing to keep, and
 * is deleted. The others lose the guardian's permission, as no teacher is left to take it back.
 */
export function releaseCardHolders(db: Db, leaving: SQL): void {
  const unused = db.select({ id: cards.userId }).from(cards).where(eq(cards.hasSignedIn, false));
  db.delete(users)
    .where(and(leaving, inArray(users.id, unused)))
    .run();
  db.update(users).set({ nameAllowed: false }).where(leaving).run();
}
