import { accountApi } from '@field-guide/core/api/account';
import { DONE } from '@field-guide/core/api/route';

import { joinClass } from '../services/accounts/signIn';
import { revokeToken } from '../services/accounts/tokens';
import { deleteUser } from '../services/accounts/users';
import { listTaughtClasses } from '../services/school/handOver';
import { updateUser } from '../services/sources/people';
import { tokenOf } from './routing';
import type { Routes } from './serve';

export const accountRoutes: Routes = ({ serve }, context) => {
  serve(accountApi.read, ({ user }) => user);
  serve(accountApi.rename, ({ user, body }) => updateUser(context.db, user.id, body));
  serve(accountApi.joinClass, ({ user, body }) => joinClass(context, user, body.joinCode));
  serve(accountApi.classes, ({ user }) => listTaughtClasses(context.db, user.id));
  serve(accountApi.remove, async ({ user }) => {
    await deleteUser(context, user.id);
    return DONE;
  });
  serve(accountApi.signOut, ({ request }) => {
    revokeToken(context.db, tokenOf(request));
    return DONE;
  });
};
