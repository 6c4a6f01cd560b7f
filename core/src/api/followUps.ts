import * as z from 'zod';

import { LIMITS } from '../limits';
import { flag, text, wholeNumber } from '../schemas/fields';
import { declareRoutes, idParams } from './route';

/** What staff did about a report. It is no part of the sighting, and only reviewers ever get it. */
export const followUpSchema = z.object({
  note: text('The staff note', LIMITS.noteLength),
  followedUp: flag('Followed up'),
  /** Counts the saves. A save gives the one that it began from, so that none is overwritten unseen. */
  revision: wholeNumber('revision', 0, 1_000_000),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const followUpsApi = declareRoutes('sightings', {
  readFollowUp: {
    method: 'GET',
    path: '/sightings/:id/follow-up',
    summary: "A sighting's staff note, and whether it was followed up",
    access: 'reviewer',
    params: idParams,
    answer: followUpSchema,
  },
  saveFollowUp: {
    method: 'PUT',
    path: '/sightings/:id/follow-up',
    summary: 'Replace the staff note and the mark',
    access: 'reviewer',
    params: idParams,
    body: followUpSchema,
    answer: followUpSchema,
    conflict: followUpSchema,
  },
});
