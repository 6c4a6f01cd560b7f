import { codeRequestSchema, pageOf, roleRequestSchema, userSchema } from '@field-guide/core';
import { text } from '@field-guide/core/schemas/fields';

import { revokeTokensOf } from '../services/accounts/tokens';
import {
  appointReviewer,
  changeRole,
  deleteUser,
  listUsers,
  requireUser,
} from '../services/accounts/users';
import { answers, DONE, doneSchema, idParams, pageQuery, type Routes } from './routing';

const tags = ['people'];

export const userRoutes: Routes = (app, context) => {
  const { db } = context;
  const response = answers(userSchema);
  const action = { tags, params: idParams, response: answers(doneSchema) };

  app.get(
    '/users',
    {
      schema: {
        tags,
        summary: 'List people, or search their names and addresses',
        querystring: pageQuery.extend({ q: text('The search', 254).optional() }),
        response: answers(pageOf(userSchema)),
      },
    },
    ({ query }) => listUsers(db, query),
  );

  app.post(
    '/users',
    { schema: { tags, summary: 'Appoint a reviewer', body: codeRequestSchema, response } },
    ({ body }) => appointReviewer(context, body.email),
  );

  app.patch(
    '/users/:id',
    {
      schema: {
        tags,
        summary: 'Change a role',
        params: idParams,
        body: roleRequestSchema,
        response,
      },
    },
    ({ params, body }) => changeRole(context, params.id, body.role),
  );

  app.post(
    '/users/:id/sign-out',
    { schema: { ...action, summary: 'Sign a person out everywhere' } },
    ({ params }) => {
      revokeTokensOf(db, requireUser(db, params.id).id);
      return DONE;
    },
  );

  app.delete(
    '/users/:id',
    { schema: { ...action, summary: 'Delete a person with their records and photos' } },
    ({ params }) => {
      deleteUser(context, params.id);
      return DONE;
    },
  );
};
