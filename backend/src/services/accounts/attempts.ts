import { Refusal } from '@field-guide/core';
import { and, count, eq, gt, lt } from 'drizzle-orm';

import type { Context } from '../../context';
import { attempts, signInCodes } from '../../models/accounts';

const DAY_MS = 86_400_000;

/** How many of each an address is allowed in a day. */
const CAPS = {
  wrongGuess: {
    max: 20,
    message:
      'Too many wrong codes were tried for this address. Type the long code from the e-mail instead.',
  },
  // Counted only once the address is proven, so nobody else can use these up.
  wrongClassCode: {
    max: 50,
    message:
      'Too many wrong class codes were tried. Ask your teacher for the code, and try again tomorrow.',
  },
};
type Kind = keyof typeof CAPS;

export function checkAttempts({ db, now }: Context, email: string, kind: Kind): void {
  const { max, message } = CAPS[kind];
  const isRecent = gt(attempts.at, now().getTime() - DAY_MS);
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
  db.delete(signInCodes).where(lt(signInCodes.sentAt, dayAgo)).run();
}
