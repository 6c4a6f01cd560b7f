import { Refusal, type SignIn, type User } from '@field-guide/core';
import type { TabletSignIn } from '@field-guide/core/api/cards';

import type { Context } from '../../context';
import { records } from '../../models/records';
import { rowFinder } from '../../models/statements';
import { sha256 } from '../hash';
import { findCardByHash, updateCard } from '../sources/cards';
import { requireUser } from '../sources/people';
import { transact } from '../sources/transaction';
import { managedHolder } from './cards';
import { countTokensOf, issueToken } from './tokens';

const findAnyRecordOf = rowFinder(records, records.ownerId);

function signHolderIn(context: Context, userId: string): string {
  updateCard(context.db, userId, { hasSignedIn: true });
  return issueToken(context, userId);
}

export function signInByCard(context: Context, code: string): SignIn {
  const card = findCardByHash(context.db, sha256(code));
  if (!card) {
    const message = 'That card does not work. Check the code, or ask your teacher for a new card.';
    throw new Refusal(400, 'card_wrong', message);
  }
  const token = transact(context, () => signHolderIn(context, card.userId));
  return { token, user: requireUser(context.db, card.userId), role: 'student' };
}

export function signInTablet(context: Context, teacher: User, userIds: string[]) {
  const { db } = context;
  const signIn = (id: string): TabletSignIn => {
    const user = managedHolder(db, id, teacher);
    const needsCard = findAnyRecordOf(db, id) !== undefined || countTokensOf(db, id) > 0;
    return { token: signHolderIn(context, id), user, needsCard };
  };
  return transact(context, () => ({ items: [...new Set(userIds)].map(signIn) }));
}
