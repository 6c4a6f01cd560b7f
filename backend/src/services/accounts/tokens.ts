import { randomBytes } from 'node:crypto';

import type { User } from '@field-guide/core';
import { count, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { signInCodes, tokens } from '../../models/accounts';
import type { Db } from '../../models/database';
import { rowFinder } from '../../models/statements';
import { sha256 } from '../hash';
import { findUser } from '../sources/people';

const DAY_MS = 86_400_000;
const IDLE_DAYS = 365;

const findToken = rowFinder(tokens, tokens.hash);

export const newSecret = () => randomBytes(32).toString('base64url');

export function issueToken({ db, now }: Context, userId: string): string {
  const token = newSecret();
  db.insert(tokens)
    .values({ hash: sha256(token), userId, lastUsedAt: now().getTime() })
    .run();
  return token;
}

/** A token lasts until it has gone unused for a year. */
export function userOfToken({ db, now }: Context, token: string): User | undefined {
  const found = findToken(db, sha256(token));
  const lastUsedAt = now().getTime();
  if (!found || lastUsedAt - found.lastUsedAt > IDLE_DAYS * DAY_MS) return undefined;
  if (lastUsedAt - found.lastUsedAt > DAY_MS) {
    db.update(tokens).set({ lastUsedAt }).where(eq(tokens.hash, found.hash)).run();
  }
  return findUser(db, found.userId);
}

export function revokeToken(db: Db, token: string): void {
  db.delete(tokens)
    .where(eq(tokens.hash, sha256(token)))
    .run();
}

export function countTokensOf(db: Db, userId: string): number {
  return db.select({ made: count() }).from(tokens).where(eq(tokens.userId, userId)).get()!.made;
}

export function revokeTokensOf(db: Db, userId: string): void {
  db.delete(tokens).where(eq(tokens.userId, userId)).run();
}

/** A restore brings back tokens that were revoked, and codes that were used, since the backup. */
export function revokeAllTokens(db: Db): void {
  db.delete(tokens).run();
  db.delete(signInCodes).run();
}
