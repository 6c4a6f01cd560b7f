import * as z from 'zod';

import { exportRequestSchema, sheetFormatSchema } from '../schemas/exports';
import { declareRoutes } from './route';

export const exportsApi = declareRoutes('exports', {
  sightings: {
    method: 'GET',
    path: '/exports/sightings',
    summary: 'Approved sightings, as Darwin Core CSV, GeoJSON or a Darwin Core Archive',
    access: 'reviewer',
    query: exportRequestSchema,
    answer: 'bytes',
    slow: true,
  },
  check: {
    method: 'GET',
    path: '/exports/sightings/check',
    summary: 'Whether that export would hold no sighting',
    access: 'reviewer',
    query: exportRequestSchema,
    answer: z.object({ empty: z.boolean() }),
    slow: true,
  },
  guide: {
    method: 'GET',
    path: '/exports/guide',
    summary: 'The guide folder, as a zip, with its sheets as CSV files or one workbook',
    access: 'reviewer',
    query: z.object({ sheets: sheetFormatSchema.default('csv') }),
    answer: 'bytes',
    slow: true,
  },
});
