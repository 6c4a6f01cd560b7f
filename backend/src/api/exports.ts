import { Readable } from 'node:stream';

import { exportsApi } from '@field-guide/core/api/exports';
import { EXPORT_TYPES, exportFileName } from '@field-guide/core/schemas/exports';

import { zipSightings } from '../services/exports/archive';
import { exportSightings, isExportEmpty } from '../services/exports/sightings';
import { zipGuide } from '../services/imports/guide/exportGuide';
import type { Routes } from './serve';

export const exportRoutes: Routes = ({ serve }, context) => {
  serve(exportsApi.sightings, ({ query, reply }) => {
    reply.header('content-disposition', `attachment; filename="${exportFileName(query)}"`);
    const type = EXPORT_TYPES[query.format];
    if (query.format === 'dwca') return reply.type(type).send(zipSightings(context, query));
    return reply
      .type(`${type}; charset=utf-8`)
      .send(Readable.from(exportSightings(context, query), { objectMode: false }));
  });
  serve(exportsApi.check, async ({ query }) => ({ empty: await isExportEmpty(context, query) }));
  serve(
    exportsApi.guide,
    ({ query, reply }) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="guide.zip"')
        .send(zipGuide(context, query.sheets)),
    { compress: false },
  );
};
