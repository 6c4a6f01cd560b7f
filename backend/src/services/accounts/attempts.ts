import { Refusal } from '@field-guide/core';
import { and, count, eq, gt, lt } from 'drizzle-orm';

import type { Context } from '../../context';
import { attempts, signInCodes } from '../../models/accounts';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const CAPS = {
  codeSent: {
    max: 15,
    withinMs: HOUR_MS,
    message: 'Too many codes were sent to this address. Use the newest, or try again in an hour.',
  },
  wrongGuess: {
    max: 20,
    withinMs: DAY_MS,
    message: 'Too many wrong codes were tried for this address. Try again tomorrow.',
  },
};
type Kind = keyof typeof CAPS;

export function checkAttempts({ db, now }: Context, email: string, kind: Kind): void {
  const { max, withinMs, message } = CAPS[kind];
  const isRecent = gt(attempts.at, now().getTime() - withinMs);
  const { made } = db
    .select({ made: count() })
    .from(attempts)
    .where(and(eq(attempts.email, email), eq(attempts.kind, kind), isRecent))
    .get()!;
  if (made >= max) throw new Refusal(429, 'too_many_tries', message);
}

/** Call it outside the transaction that the refusal will roll back. */
export function countAttempt({ db, now }: Context, email: string, kind: Kind): void {
  db.insert(attempts).values({ email, kind, at: now().getTime() }).run();
}

/** An address that never finished signing in is not kept. */
export function forgetOldAttempts({ db, now }: Context): void {
  const dayAgo = now().getTime() - DAY_MS;
  db.delete(attempts).where(lt(attempts.at, dayAgo)).run();
  db.delete(signInCodes).where(lt(signInCodes.expiresAt, dayAgo)).run();
}
