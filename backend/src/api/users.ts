import { peopleApi } from '@field-guide/core/api/people';
import { DONE } from '@field-guide/core/api/route';

import { confirmTeacher } from '../services/accounts/confirm';
import { revokeTokensOf } from '../services/accounts/tokens';
import { appointReviewer, changeRole, deleteUser, listUsers } from '../services/accounts/users';
import { handOverClass, listTaughtClasses } from '../services/school/handOver';
import { requireUser } from '../services/sources/people';
import type { Routes } from './serve';

export const userRoutes: Routes = ({ serve }, context) => {
  const { db } = context;
  serve(peopleApi.list, ({ query }) => listUsers(db, query));
  serve(peopleApi.appointReviewer, ({ body }) => appointReviewer(context, body.email));
  serve(peopleApi.changeRole, ({ params, body }) => changeRole(context, params.id, body.role));
  serve(peopleApi.classes, ({ params }) => listTaughtClasses(db, params.id));
  serve(peopleApi.handOverClass, ({ params, body }) => {
    handOverClass(context, params.id, body.email);
    return DONE;
  });
  serve(peopleApi.confirm, ({ params, body }) => confirmTeacher(db, params.id, body.confirmed));
  serve(peopleApi.signOut, ({ params }) => {
    revokeTokensOf(db, requireUser(db, params.id).id);
    return DONE;
  });
  serve(peopleApi.remove, async ({ params }) => {
    await deleteUser(context, params.id);
    return DONE;
  });
};
