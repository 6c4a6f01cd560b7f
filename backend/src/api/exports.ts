import { Readable } from 'node:stream';

import {
  EXPORT_TYPES,
  exportFileName,
  exportRequestSchema,
} from '@field-guide/core/schemas/exports';

import { exportSightings } from '../services/exports/sightings';
import type { Routes } from './routing';

export const exportRoutes: Routes = (app, context) => {
  app.get(
    '/exports/sightings',
    {
      schema: {
        tags: ['exports'],
        summary: 'Approved sightings, as Darwin Core CSV or GeoJSON',
        querystring: exportRequestSchema,
      },
    },
    ({ query }, reply) =>
      reply
        .type(`${EXPORT_TYPES[query.format]}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="${exportFileName(query)}"`)
        .send(Readable.from(exportSightings(context, query), { objectMode: false })),
  );
};
