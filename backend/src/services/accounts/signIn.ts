import { Refusal, type Role, type SignIn, type User, type VerifyRequest } from '@field-guide/core';

import type { Context } from '../../context';
import { classesOfTeacher, findClassByCode } from '../derived/classes';
import { sha256 } from '../hash';
import { forbidden } from '../refusals';
import { placeInClass } from '../school/roster';
import { findUserByEmail, updateUser } from '../sources/people';
import { readState, writeState } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { checkAttempts, countAttempt } from './attempts';
import { checkCode, forgetCodes } from './codes';
import { issueToken, newSecret } from './tokens';
import { changeRole, createUser, hasReviewer } from './users';

/** The path of the one-time link that makes the first reviewer, or null once there is one. */
export function createInvitePath({ db }: Context): string | null {
  if (hasReviewer(db)) return null;
  const invite = newSecret();
  writeState(db, 'inviteHash', sha256(invite));
  return `/app/sign-in?invite=${invite}`;
}

export const isInviteOpen = ({ db }: Context, invite: string) =>
  sha256(invite) === readState(db, 'inviteHash');

function classIdOfCode(context: Context, email: string, joinCode: string): string {
  checkAttempts(context, email, 'wrongClassCode');
  const found = findClassByCode(context.db, joinCode);
  if (found) return found.id;
  countAttempt(context, email, 'wrongClassCode');
  throw new Refusal(404, 'class_not_found', 'Class not found');
}

/** A child who once chose Teacher gets back with a class code, unless a class depends on them. */
function becomesStudent({ db }: Context, known: User, { role, joinCode }: VerifyRequest): boolean {
  if (known.role !== 'teacher' || role !== 'student' || !joinCode) return false;
  return classesOfTeacher(db, known.id).length === 0;
}

function roleFor(context: Context, known: User | undefined, request: VerifyRequest): Role {
  if (request.invite && known?.role !== 'reviewer') {
    if (isInviteOpen(context, request.invite)) return 'reviewer';
    const message = 'This link no longer works. Use the newest one, or ask a reviewer to add you.';
    throw new Refusal(403, 'invite_expired', message);
  }
  if (known) return becomesStudent(context, known, request) ? 'student' : known.role;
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
    forgetCodes(context, email);
    let user = known ?? createUser(context, { email, role });
    if (role === 'reviewer' || role !== user.role) user = changeRole(context, user.id, role);
    if (displayName && !user.displayName) user = updateUser(db, user.id, { displayName });
    if (classId) user = placeInClass(context, user.id, classId);
    return { token: issueToken(context, user.id), user, role };
  });
}

export function joinClass(context: Context, user: User, joinCode: string): User {
  if (user.role !== 'student') throw forbidden('Only a student can join a class.');
  const classId = classIdOfCode(context, user.email ?? user.id, joinCode);
  return placeInClass(context, user.id, classId);
}
