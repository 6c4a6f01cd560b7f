import { classSchema, pageOf, pupilSchema } from '@field-guide/core';
import { id } from '@field-guide/core/schemas/fields';

import { listRoster, removePupil, renewJoinCode } from '../services/records/roster';
import { answers, DONE, doneSchema, idParams, pageQuery, type Routes } from './routing';

const tags = ['classes'];

export const classRoutes: Routes = (app, context) => {
  app.get(
    '/classes/:id/roster',
    {
      schema: {
        tags,
        summary: "List the class's students",
        params: idParams,
        querystring: pageQuery,
        response: answers(pageOf(pupilSchema)),
      },
    },
    ({ user, params, query }) => listRoster(context.db, params.id, user, query.after),
  );

  app.delete(
    '/classes/:id/roster/:userId',
    {
      schema: {
        tags,
        summary: 'Take a student out of the class',
        params: idParams.extend({ userId: id('The student') }),
        response: answers(doneSchema),
      },
    },
    ({ user, params }) => {
      removePupil(context.db, params.id, user, params.userId);
      return DONE;
    },
  );

  app.post(
    '/classes/:id/join-code',
    {
      schema: {
        tags,
        summary: 'Replace the join code',
        params: idParams,
        response: answers(classSchema),
      },
    },
    ({ user, params }) => renewJoinCode(context, params.id, user),
  );
};
