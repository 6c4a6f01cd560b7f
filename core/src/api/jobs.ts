import * as z from 'zod';

import { progressSchema } from '../progress';
import { declareRoutes, idParams } from './route';

/** Null before the call has arrived, and after it has been answered. */
const jobSchema = z.object({ progress: progressSchema.nullable() });

export const jobsApi = declareRoutes('imports', {
  progress: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'How far your import or preview has come, if it was called with ?job={id}',
    access: 'reviewer',
    params: idParams,
    answer: jobSchema,
  },
  cancel: {
    method: 'DELETE',
    path: '/jobs/:id',
    summary: 'Cancel that call. It answers 409 "cancelled", unless it had begun to save',
    access: 'reviewer',
    params: idParams,
    answer: jobSchema,
  },
});
