import * as z from 'zod';

import { CLIMATE_LEVELS, GROUPS } from '../vocabulary';
import { calendarDate, choice, id } from './fields';

export const resultFiltersSchema = z
  .object({
    speciesId: id('The species').optional(),
    group: choice('The group', GROUPS).optional(),
    areaId: id('The area').optional(),
    classId: id('The class').optional(),
    from: calendarDate('The first date').optional(),
    to: calendarDate('The last date').optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, 'The first date is after the last date.');
export type ResultFilters = z.infer<typeof resultFiltersSchema>;

/** Reports in each month, from January. */
const months = z.array(z.number());
const share = z.object({ sensitive: z.number(), rated: z.number(), percent: z.number() });

export const resultsSchema = z.object({
  reports: z.number(),
  /** Named animals. Unknown is not one. */
  speciesFound: z.number(),
  trips: z.number(),
  /** Reports of these classes that wait for review, whatever the other filters. */
  waiting: z.number(),
  map: z.object({
    squares: z.array(
      z.object({ west: z.number(), south: z.number(), size: z.number(), reports: z.number() }),
    ),
    /** West, south, east and north. */
    fit: z.array(z.number()),
  }),
  species: z.array(
    z.object({
      key: z.string(),
      /** Null for Unknown. */
      name: z.string().nullable(),
      /** Null for an animal that is not in the guide. */
      climate: z.enum(CLIMATE_LEVELS).nullable(),
      reports: z.number(),
      months,
    }),
  ),
  years: z.array(
    z.object({
      year: z.number(),
      reports: z.number(),
      speciesFound: z.number(),
      trips: z.number(),
      months,
      share: share.nullable(),
    }),
  ),
  climate: z.object({
    share: share.nullable(),
    levels: z.array(
      z.object({ level: z.enum(CLIMATE_LEVELS), species: z.number(), reports: z.number() }),
    ),
    unratedReports: z.number(),
  }),
  water: z.array(
    z.object({
      /** Null for all other places together. */
      area: z.string().nullable(),
      readings: z.number(),
      lowestC: z.number(),
      meanC: z.number(),
      highestC: z.number(),
    }),
  ),
  latestTrips: z.array(
    z.object({
      date: z.string(),
      className: z.string(),
      area: z.string().nullable(),
      reports: z.number(),
      sheets: z.number(),
      tallies: z.array(z.object({ name: z.string(), total: z.number(), highest: z.number() })),
    }),
  ),
});
export type Results = z.infer<typeof resultsSchema>;
