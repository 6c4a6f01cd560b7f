import * as z from 'zod';

import { flag, id } from '../schemas/fields';
import { declareRoutes } from './route';

export const publishingApi = declareRoutes('species', {
  publishSpecies: {
    method: 'POST',
    path: '/species/publish',
    summary: 'Publish or unpublish many at once',
    access: 'reviewer',
    body: z.object({
      ids: z.array(id('Each species'), 'ids must be a list.'),
      published: flag('published'),
    }),
    answer: z.object({ changed: z.number() }),
    slow: true,
  },
});
