import { randomInt } from 'node:crypto';

import { Refusal, type Role, type SignIn, type User, type VerifyRequest } from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { signInCodes } from '../../models/accounts';
import { rowFinder, rowWriter } from '../../models/statements';
import { findClassByCode } from '../derived/classes';
import { sha256 } from '../hash';
import { forbidden } from '../refusals';
import { placeInClass } from '../school/roster';
import { findUserByEmail, updateUser } from '../sources/people';
import { readState, writeState } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { checkAttempts, countAttempt } from './attempts';
import { CODE_MINUTES } from './mail';
import { issueToken, newSecret } from './tokens';
import { changeRole, createUser, hasReviewer } from './users';

const TRIES_PER_CODE = 5;

const findCode = rowFinder(signInCodes, signInCodes.email);
const writeCode = rowWriter(signInCodes, [signInCodes.email]);
const hashOfCode = (email: string, code: string) => sha256(`${email}:${code}`);

/** The path of the one-time link that makes the first reviewer, or null once there is one. */
export function createInvitePath({ db }: Context): string | null {
  if (hasReviewer(db)) return null;
  const invite = newSecret();
  writeState(db, 'inviteHash', sha256(invite));
  return `/app/sign-in?invite=${invite}`;
}

export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  transact(context, () => {
    checkAttempts(context, email, 'wrongGuess');
    checkAttempts(context, email, 'codeSent');
    countAttempt(context, email, 'codeSent');
    const expiresAt = context.now().getTime() + CODE_MINUTES * 60_000;
    writeCode(context.db, { email, hash: hashOfCode(email, code), expiresAt, wrongTries: 0 });
  });
  await context.sendCode(email, code);
}

function checkCode(context: Context, email: string, code: string): void {
  checkAttempts(context, email, 'wrongGuess');
  const issued = findCode(context.db, email);
  if (
    !issued ||
    issued.expiresAt <= context.now().getTime() ||
    issued.wrongTries >= TRIES_PER_CODE
  ) {
    throw new Refusal(400, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  if (issued.hash === hashOfCode(email, code)) return;
  transact(context, () => {
    writeCode(context.db, { ...issued, wrongTries: issued.wrongTries + 1 });
    countAttempt(context, email, 'wrongGuess');
  });
  throw new Refusal(400, 'code_wrong', 'That code is not right. Check the newest e-mail.');
}

function classIdOfCode(context: Context, email: string, joinCode: string): string {
  checkAttempts(context, email, 'wrongGuess');
  const found = findClassByCode(context.db, joinCode);
  if (found) return found.id;
  countAttempt(context, email, 'wrongGuess');
  throw new Refusal(404, 'class_not_found', 'Class not found');
}

function roleFor({ db }: Context, known: User | undefined, request: VerifyRequest): Role {
  if (request.invite && known?.role !== 'reviewer') {
    if (sha256(request.invite) === readState(db, 'inviteHash')) return 'reviewer';
    const message = 'This link no longer works. Use the newest one, or ask a reviewer to add you.';
    throw new Refusal(403, 'invite_expired', message);
  }
  if (known) return known.role;
  if (request.role === 'reviewer') {
    const message = 'This address is not a reviewer yet. Ask a reviewer to add you.';
    throw new Refusal(403, 'not_appointed', message);
  }
  return request.role;
}

/** Only a sign-in that succeeds uses up the code. */
export function verifySignIn(context: Context, request: VerifyRequest): SignIn {
  const { db } = context;
  const { email, joinCode, displayName } = request;
  checkCode(context, email, request.code);
  const known = findUserByEmail(db, email);
  const role = roleFor(context, known, request);
  if (role === 'student' && !known && !joinCode) {
    throw new Refusal(400, 'join_code_needed', 'Type the class code that your teacher gave you.');
  }
  const classId = role === 'student' && joinCode ? classIdOfCode(context, email, joinCode) : null;

  return transact(context, () => {
    db.delete(signInCodes).where(eq(signInCodes.email, email)).run();
    let user = known ?? createUser(context, { email, role });
    if (role === 'reviewer') user = changeRole(context, user.id, role);
    if (displayName && !user.displayName) user = updateUser(db, user.id, { displayName });
    if (classId) user = placeInClass(context, user.id, classId);
    return { token: issueToken(context, user.id), user, role };
  });
}

export function joinClass(context: Context, user: User, joinCode: string): User {
  if (user.role !== 'student') throw forbidden('Only a student can join a class.');
  return placeInClass(context, user.id, classIdOfCode(context, user.email, joinCode));
}
