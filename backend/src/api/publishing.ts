import { flag, id } from '@field-guide/core/schemas/fields';
import * as z from 'zod';

import { publishSpecies } from '../services/content/publish';
import { answers, type Routes } from './routing';

export const publishingRoutes: Routes = (app, context) => {
  app.post(
    '/species/publish',
    {
      schema: {
        tags: ['species'],
        summary: 'Publish or unpublish many at once',
        body: z.object({
          ids: z.array(id('Each species'), 'ids must be a list.'),
          published: flag('published'),
        }),
        response: answers(z.object({ changed: z.number() })),
      },
    },
    ({ body }) => ({ changed: publishSpecies(context, body.ids, body.published) }),
  );
};
