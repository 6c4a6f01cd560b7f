import { cardsApi } from '@field-guide/core/api/cards';
import { DONE } from '@field-guide/core/api/route';

import { addStudents, allowName, listCardHolders, replaceCards } from '../services/accounts/cards';
import { signInTablet } from '../services/accounts/cardSignIn';
import type { Routes } from './serve';

export const cardRoutes: Routes = ({ serve }, context) => {
  const { db } = context;
  serve(cardsApi.addStudents, ({ user, params, body }) =>
    addStudents(context, params.id, user, body),
  );
  serve(cardsApi.holders, ({ user, params }) => listCardHolders(db, params.id, user));
  serve(cardsApi.replace, ({ user, body }) => replaceCards(context, user, body.userIds));
  serve(cardsApi.allowName, ({ user, params, body }) => {
    allowName(db, params.id, user, body.nameAllowed);
    return DONE;
  });
  serve(cardsApi.signInTablet, ({ user, body }) => signInTablet(context, user, body.userIds));
};
