import { RESULT_FILES, resultsApi } from '@field-guide/core/api/results';

import { resultsCsv, resultsPage } from '../services/exports/results/files';
import { readResults } from '../services/exports/results/read';
import { readableClasses } from '../services/exports/results/scope';
import type { Routes } from './serve';

const WRITERS = {
  csv: { write: resultsCsv, sentAs: 'text/csv; charset=utf-8' },
  // The app takes any HTML answer for a Wi-Fi sign-in page.
  page: { write: resultsPage, sentAs: 'application/octet-stream' },
};

export const resultRoutes: Routes = ({ serve }, context) => {
  serve(resultsApi.figures, ({ user, query }) => readResults(context, user, query));
  serve(resultsApi.classes, ({ user }) => ({ items: readableClasses(context.db, user) }));
  for (const format of ['csv', 'page'] as const) {
    const { name } = RESULT_FILES[format];
    const { write, sentAs } = WRITERS[format];
    serve(resultsApi[format], ({ user, query, reply }) => {
      const file = Buffer.from(write(context, user, query));
      return reply
        .type(sentAs)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(file);
    });
  }
};
