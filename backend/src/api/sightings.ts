import {
  creditedSightingSchema,
  pageOf,
  reviewRequestSchema,
  sightingFiltersSchema,
} from '@field-guide/core';

import { listSightings } from '../services/sightings/list';
import { reviewSighting } from '../services/sightings/review';
import { answers, idParams, pageQuery, reviewersOnly, type Routes } from './routing';

const tags = ['sightings'];

export const sightingRoutes: Routes = (app, context) => {
  app.get(
    '/sightings',
    {
      schema: {
        tags,
        summary: 'List those that you may read: submitted ones oldest first, others newest first',
        querystring: sightingFiltersSchema.extend(pageQuery.shape),
        response: answers(pageOf(creditedSightingSchema)),
      },
    },
    ({ user, query }) => listSightings(context.db, user, query),
  );

  app.post(
    '/sightings/:id/review',
    {
      onRequest: reviewersOnly,
      schema: {
        tags,
        summary: 'Approve, reject or take down',
        params: idParams,
        body: reviewRequestSchema,
        response: answers(creditedSightingSchema),
      },
    },
    ({ user, params, body }) => reviewSighting(context, params.id, user, body),
  );
};
