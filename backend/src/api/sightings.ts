import { followUpsApi } from '@field-guide/core/api/followUps';
import { sightingsApi } from '@field-guide/core/api/sightings';

import { reviewSighting } from '../services/review/decide';
import { readFollowUp, saveFollowUp } from '../services/review/followUp';
import { listSightings } from '../services/review/list';
import { withStanding } from '../services/review/standing';
import type { Routes } from './serve';

export const sightingRoutes: Routes = ({ serve }, context) => {
  serve(sightingsApi.list, ({ user, query }) => {
    const page = listSightings(context.db, user, query);
    if (user.role !== 'reviewer') return page;
    return { ...page, items: page.items.map((item) => withStanding(context.db, item)) };
  });
  serve(followUpsApi.readFollowUp, ({ user, params }) => readFollowUp(context.db, params.id, user));
  serve(followUpsApi.saveFollowUp, ({ user, params, body }) =>
    saveFollowUp(context, params.id, user, body),
  );
  serve(sightingsApi.review, ({ user, params, body }) =>
    withStanding(context.db, reviewSighting(context, params.id, user, body)),
  );
};
