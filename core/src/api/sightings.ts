import { pageOf } from '../schemas/envelopes';
import {
  sightingWithBylineSchema,
  reviewRequestSchema,
  sightingFiltersSchema,
} from '../schemas/review';
import { declareRoutes, idParams, pageQuery } from './route';

export const sightingsApi = declareRoutes('sightings', {
  list: {
    method: 'GET',
    path: '/sightings',
    summary:
      "List those that you may read: submitted ones as they arrived (a reviewer's alerts first), others newest first",
    access: 'signedIn',
    query: sightingFiltersSchema.extend(pageQuery.shape),
    answer: pageOf(sightingWithBylineSchema),
  },
  review: {
    method: 'POST',
    path: '/sightings/:id/review',
    summary: 'Approve, reject, take down, correct or reopen',
    access: 'reviewer',
    params: idParams,
    body: reviewRequestSchema,
    answer: sightingWithBylineSchema,
    conflict: sightingWithBylineSchema,
  },
});
