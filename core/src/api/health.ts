import * as z from 'zod';

import { healthSchema } from '../schemas/envelopes';
import { declareRoutes } from './route';

export const healthApi = declareRoutes('server', {
  check: {
    method: 'GET',
    path: '/health',
    summary: 'Check the server: 507 once its disk is too full for uploads',
    access: 'anyone',
    query: z.object({ disk: z.literal('ignore', 'disk can only be "ignore".').optional() }),
    answer: healthSchema,
  },
});
