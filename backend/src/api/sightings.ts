import { sightingsApi } from '@field-guide/core/api/sightings';

import { listSightings } from '../services/sightings/list';
import { reviewSighting } from '../services/sightings/review';
import type { Routes } from './serve';

export const sightingRoutes: Routes = ({ serve }, context) => {
  serve(sightingsApi.list, ({ user, query }) => listSightings(context.db, user, query));
  serve(sightingsApi.review, ({ user, params, body }) =>
    reviewSighting(context, params.id, user, body),
  );
};
