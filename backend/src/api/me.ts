import { joinRequestSchema, profileSchema, userSchema } from '@field-guide/core';

import { joinClass } from '../services/accounts/signIn';
import { revokeToken } from '../services/accounts/tokens';
import { deleteUser, updateUser } from '../services/accounts/users';
import { answers, DONE, doneSchema, tokenOf, type Routes } from './routing';

const tags = ['account'];

export const accountRoutes: Routes = (app, context) => {
  const response = answers(userSchema);

  app.get('/me', { schema: { tags, summary: 'Who is signed in', response } }, ({ user }) => user);

  app.patch(
    '/me',
    { schema: { tags, summary: 'Change your first name', body: profileSchema, response } },
    ({ user, body }) => updateUser(context.db, user.id, body),
  );

  app.post(
    '/me/class',
    { schema: { tags, summary: 'Join a class', body: joinRequestSchema, response } },
    ({ user, body }) => joinClass(context, user, body.joinCode),
  );

  app.delete(
    '/me',
    {
      schema: {
        tags,
        summary: 'Delete your account, records and photos',
        response: answers(doneSchema),
      },
    },
    ({ user }) => {
      deleteUser(context, user.id);
      return DONE;
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { tags, summary: 'Revoke this token', response: answers(doneSchema) } },
    (request) => {
      revokeToken(context.db, tokenOf(request));
      return DONE;
    },
  );
};
