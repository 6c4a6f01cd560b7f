import { randomInt } from 'node:crypto';

import { Refusal } from '@field-guide/core';
import { CODE_MINUTES, isLongCode, LONG_CODE_LENGTH } from '@field-guide/core/schemas/signInCodes';
import { ignore } from '@field-guide/core/tasks';
import { and, desc, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { signInCodes } from '../../models/accounts';
import { sha256 } from '../hash';
import { inFours, readableCode } from '../school/readableCode';
import { findUserByEmail } from '../sources/people';
import { transact } from '../sources/transaction';
import { checkAttempts, countAttempt } from './attempts';
import { LONG_CODE_HOURS } from './mail';

// A stranger can use up the limits on six-digit codes and on e-mails, but cannot touch a long code.
// Only e-mails whose long code still works are counted, so the owner can ask for one or has one.

const HOUR_MS = 3_600_000;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 15;

const hashOfCode = (email: string, code: string) => sha256(`${email}:${code}`);

/** Newest first. */
function sentWithin({ db, now }: Context, email: string, spanMs: number) {
  return db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.sentAt, now().getTime() - spanMs)))
    .orderBy(desc(signInCodes.id))
    .all();
}

export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const { db } = context;
  if (sentWithin(context, email, HOUR_MS).length >= CODES_PER_HOUR) {
    const message =
      'Many codes were sent to this address in the last hour. Type the long code from the newest e-mail.';
    throw new Refusal(429, 'too_many_tries', message);
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const longCode = readableCode(LONG_CODE_LENGTH);
  const hashes = { hash: hashOfCode(email, code), longHash: hashOfCode(email, longCode) };
  // Stored first, so that requests which arrive together are all counted.
  const { id } = db
    .insert(signInCodes)
    .values({ email, ...hashes, sentAt: context.now().getTime(), wrongTries: 0 })
    .returning()
    .get();
  try {
    await context.sendCode(email, code, inFours(longCode));
  } catch (error) {
    db.delete(signInCodes).where(eq(signInCodes.id, id)).run();
    throw error;
  }
}

/** Neither the wait nor a failure reaches the caller, who would learn that the address is known. */
export function sendCodeIfKnown(context: Context, email: string): void {
  if (findUserByEmail(context.db, email)) sendSignInCode(context, email).catch(ignore);
}

function checkLongCode(context: Context, email: string, code: string): void {
  const hash = hashOfCode(email, code);
  const live = sentWithin(context, email, LONG_CODE_HOURS * HOUR_MS);
  if (live.some(({ longHash }) => longHash === hash)) return;
  const message = 'That long code is not right, or no longer works. Check the newest e-mail.';
  throw new Refusal(400, 'code_wrong', message);
}

/** Only the newest counts, so that asking for more codes does not make a guess more likely. */
function checkShortCode(context: Context, email: string, code: string): void {
  checkAttempts(context, email, 'wrongGuess');
  const [newest] = sentWithin(context, email, CODE_MINUTES * 60_000);
  if (!newest || newest.wrongTries >= TRIES_PER_CODE) {
    const message = 'That code no longer works. Ask for a new one, or type the long code.';
    throw new Refusal(400, 'code_expired', message);
  }
  if (newest.hash === hashOfCode(email, code)) return;
  transact(context, () => {
    const wrongTries = newest.wrongTries + 1;
    context.db.update(signInCodes).set({ wrongTries }).where(eq(signInCodes.id, newest.id)).run();
    countAttempt(context, email, 'wrongGuess');
  });
  const message = 'That code is not right. Check the newest e-mail, or type its long code.';
  throw new Refusal(400, 'code_wrong', message);
}

export function checkCode(context: Context, email: string, code: string): void {
  if (isLongCode(code)) checkLongCode(context, email, code);
  else checkShortCode(context, email, code);
}

export function forgetCodes({ db }: Context, email: string): void {
  db.delete(signInCodes).where(eq(signInCodes.email, email)).run();
}
