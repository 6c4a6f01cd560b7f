import * as z from 'zod';

import { resultFiltersSchema, resultsSchema } from '../schemas/results';
import { declareRoutes } from './route';

const filtered = { method: 'GET', access: 'signedIn', query: resultFiltersSchema } as const;

export const resultsApi = declareRoutes('results', {
  figures: {
    ...filtered,
    path: '/results',
    summary: "Totals of approved sightings: all for a reviewer, and a teacher's own classes",
    answer: resultsSchema,
  },
  csv: { ...filtered, path: '/results/csv', summary: 'Those totals as CSV', answer: 'bytes' },
  page: {
    ...filtered,
    path: '/results/page',
    summary: 'Those totals as one printable page',
    answer: 'bytes',
  },
  classes: {
    method: 'GET',
    path: '/results/classes',
    summary: 'The classes that the totals can be narrowed to',
    access: 'signedIn',
    answer: z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) }),
  },
});

export const RESULT_FILES = {
  csv: { name: 'results.csv', type: 'text/csv' },
  page: { name: 'results.html', type: 'text/html' },
} as const;
