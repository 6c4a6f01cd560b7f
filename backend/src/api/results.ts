import { RESULT_FILES, resultsApi } from '@field-guide/core/api/results';

import { resultsCsv, resultsPage } from '../services/exports/results/files';
import { readResults } from '../services/exports/results/read';
import { readableClasses } from '../services/exports/results/scope';
import type { Routes } from './serve';

const WRITERS = { csv: resultsCsv, page: resultsPage };

export const resultRoutes: Routes = ({ serve }, context) => {
  serve(resultsApi.figures, ({ user, query }) => readResults(context, user, query));
  serve(resultsApi.classes, ({ user }) => ({ items: readableClasses(context.db, user) }));
  for (const format of ['csv', 'page'] as const) {
    const { name, type } = RESULT_FILES[format];
    serve(resultsApi[format], ({ user, query, reply }) => {
      const file = WRITERS[format](context, user, query);
      return reply
        .type(`${type}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(file);
    });
  }
};
