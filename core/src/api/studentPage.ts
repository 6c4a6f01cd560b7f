import * as z from 'zod';

import type { PublicLine } from '../rules/publicSighting';
import { pageOf } from '../schemas/envelopes';
import { choice, flag } from '../schemas/fields';
import { GROUPS } from '../vocabulary';
import { declareRoutes } from './route';

/** A date or month, and how many of its lines to pass over. It holds no id. */
export const FEED_CURSOR = /^(\d{4}-\d\d(?:-\d\d)?)\.(\d{1,7})$/;

const feedQuery = z.object({
  group: choice('group', GROUPS).optional(),
  after: z
    .string()
    .regex(FEED_CURSOR, 'after must come from an earlier page.')
    .or(z.literal(''))
    .optional(),
});

const publicLineSchema = z.object({
  species: z.string(),
  group: z.enum(GROUPS).nullable(),
  count: z.number(),
  date: z.string(),
  place: z.string().nullable(),
  firstName: z.string().nullable(),
  className: z.string().nullable(),
}) satisfies z.ZodType<PublicLine>;

const feedSchema = pageOf(publicLineSchema).extend({
  totals: z.object({ sightings: z.number(), animals: z.number(), species: z.number() }),
  sightingsByGroup: z.record(z.enum(GROUPS), z.number()),
  /** Up to twelve, oldest first, ending with the newest line's. */
  months: z.array(z.object({ month: z.string(), sightings: z.number(), species: z.number() })),
  paused: z.boolean(),
});
export type Feed = z.infer<typeof feedSchema>;

const pauseSchema = z.object({ paused: flag('paused') });

export const studentPageApi = declareRoutes('student page', {
  page: {
    method: 'GET',
    path: '/students',
    summary: 'The public page',
    access: 'anyone',
    query: feedQuery,
    answer: 'bytes',
  },
  feed: {
    method: 'GET',
    path: '/students.json',
    summary: "The public page's lines and totals",
    access: 'anyone',
    query: feedQuery,
    answer: feedSchema,
  },
  picture: {
    method: 'GET',
    path: '/students/pictures/:name',
    summary: "The thumbnail of a published species' first picture",
    access: 'anyone',
    params: z.object({ name: z.string() }),
    answer: 'bytes',
  },
  readPause: {
    method: 'GET',
    path: '/student-page',
    summary: 'Whether the page is paused after a restore, and notes, recordings and maps with it',
    access: 'reviewer',
    answer: pauseSchema.extend({ guidePaused: z.boolean().default(false) }),
  },
  setPause: {
    method: 'PUT',
    path: '/student-page',
    summary: 'Pause or reopen the page',
    access: 'reviewer',
    body: pauseSchema,
    answer: pauseSchema,
  },
});
