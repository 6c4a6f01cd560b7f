import * as z from 'zod';

import { LIMITS } from '../limits';
import { GROUPS, SIGHTING_STATES } from '../vocabulary';
import { choice, flag, id, requiredText, text } from './fields';
import { sightingSchema } from './records';

/** Who a public line names. It is stored at approval, so a later rename does not change it. */
export const bylineSchema = z.object({
  firstName: z.string(),
  className: z.string().nullable(),
  /** No guardian has allowed the first name in public. */
  nameWithheld: z.boolean().optional(),
});
export type Byline = z.infer<typeof bylineSchema>;

export const rejectReasonSchema = text('The reason', LIMITS.reasonLength)
  .trim()
  .min(LIMITS.reasonMin, `Give a reason of at least ${LIMITS.reasonMin} characters.`);

export const taxonNameSchema = requiredText("The animal's name", LIMITS.nameLength);
export const reviewNoteSchema = text('The note', LIMITS.reasonLength).trim();

/** `POST /sightings/{id}/review` */
export const reviewRequestSchema = z.object({
  decision: choice('Decision', ['approve', 'reject', 'withdraw', 'correct', 'reopen']),
  /** The newest edit of the version that the reviewer saw. A decided sighting needs none. */
  lastEdit: id('lastEdit').optional(),
  reason: text('The reason', LIMITS.reasonLength).optional(),
  speciesId: id('The species').nullable().optional(),
  /** In place of `speciesId`, for an animal that is not in the guide. Null clears it. */
  taxonName: taxonNameSchema.nullable().optional(),
  /** With `approve` or `correct`: a note to the author. */
  note: reviewNoteSchema.optional(),
  /** With `approve` or `correct`: keeps its line off the student page. */
  offPage: flag('offPage').optional(),
  /** The `updatedAt` that the reviewer saw, so that another reviewer's change is not missed. */
  updatedAt: text('updatedAt', 40).optional(),
  /** The byline that the reviewer saw; approval is refused if it has changed since. */
  byline: bylineSchema.optional(),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

/** The filters of `GET /sightings`. Submitted ones come as they arrived, all others newest first. */
export const sightingFiltersSchema = z.object({
  state: choice('State', SIGHTING_STATES).optional(),
  group: choice('Group', GROUPS).optional(),
  speciesId: id('The species').optional(),
  areaId: id('The area').optional(),
  classId: id('The class').optional(),
  /** Sets aside the sightings of unconfirmed teachers and their students. */
  classes: choice('classes', ['confirmed']).optional(),
  sensitive: choice('sensitive', ['true', 'false']).optional(),
});
export type SightingFilters = z.infer<typeof sightingFiltersSchema>;

/** An item of `GET /sightings`. */
export const sightingWithBylineSchema = sightingSchema.extend({
  byline: bylineSchema,
  /** For reviewers: its author is an unconfirmed teacher, or a student of one. */
  unconfirmed: z.boolean().optional(),
  /** For reviewers, once it has a follow-up. */
  followedUp: z.boolean().optional(),
  /** Whether it is reviewed among the sensitive reports. */
  sensitive: z.boolean().default(false),
});
export type SightingWithByline = z.infer<typeof sightingWithBylineSchema>;
