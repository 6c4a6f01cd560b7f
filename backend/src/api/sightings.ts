import { sightingsApi } from '@field-guide/core/api/sightings';

import { reviewSighting } from '../services/review/decide';
import { listSightings } from '../services/review/list';
import type { Routes } from './serve';

export const sightingRoutes: Routes = ({ serve }, context) => {
  serve(sightingsApi.list, ({ user, query }) => listSightings(context.db, user, query));
  serve(sightingsApi.review, ({ user, params, body }) =>
    reviewSighting(context, params.id, user, body),
  );
};
