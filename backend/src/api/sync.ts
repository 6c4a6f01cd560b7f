import { syncPageSchema } from '@field-guide/core';

import { readSyncPage } from '../services/records/sync';
import { answers, pageQuery, type Routes } from './routing';

export const syncRoutes: Routes = (app, context) => {
  app.get(
    '/sync',
    {
      schema: {
        tags: ['devices'],
        summary: 'Your changed records and deletions',
        querystring: pageQuery,
        response: answers(syncPageSchema),
      },
    },
    ({ user, query }) => readSyncPage(context.db, user, query.after),
  );
};
