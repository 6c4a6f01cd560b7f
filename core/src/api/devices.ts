import * as z from 'zod';

import { deletionSchema, syncPageSchema, type SyncItem } from '../schemas/envelopes';
import { guideUpdateSchema } from '../schemas/guide';
import { RECORD_KINDS, RECORDS } from '../schemas/records';
import { declareRoutes, idParams, pageQuery } from './route';

const syncItemSchema: z.ZodType<SyncItem> = z.union(
  RECORD_KINDS.map((kind) =>
    z.object({ kind: z.literal(kind), record: z.union([deletionSchema, RECORDS[kind].record]) }),
  ),
);

export const devicesApi = declareRoutes('devices', {
  sync: {
    method: 'GET',
    path: '/sync',
    summary: 'Your changed records and deletions',
    access: 'signedIn',
    query: pageQuery,
    answer: syncPageSchema.extend({ items: z.array(syncItemSchema) }),
  },
  guide: {
    method: 'GET',
    path: '/guide',
    summary: "What brings a device's copy of the guide up to date",
    access: 'signedIn',
    query: pageQuery.extend({
      drafts: z.stringbool('drafts must be true or false.').optional(),
      restricted: z
        .stringbool('restricted must be true or false.')
        .optional()
        .describe('Instead, the name recordings and notes that you may have and others may not'),
    }),
    answer: guideUpdateSchema,
    mayBeUnchanged: true,
  },
  guideFile: {
    method: 'GET',
    path: '/guide/files/:id/:name',
    summary: 'A range, a density grid or a map layer, by the URL that the guide gives',
    access: 'signedIn',
    params: idParams.extend({ name: z.string() }),
    answer: 'bytes',
  },
});
