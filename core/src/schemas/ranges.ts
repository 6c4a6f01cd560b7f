import * as z from 'zod';

import { LIMITS } from '../limits';
import { choice, editsSchema, id, optionalText, storedFields } from './fields';
import { linesOrPolygonsSchema } from './geometry';

export const SEASON_KINDS = ['yearRound', 'summer', 'winter', 'migration'] as const;
export const RANGE_KINDS = [...SEASON_KINDS, 'local', 'future'] as const;
export type SeasonKind = (typeof SEASON_KINDS)[number];
export type RangeKind = (typeof RANGE_KINDS)[number];

/** A part of where a species lives. Its `rangePolygon` stays the overall range. */
export const rangeFields = z.object({
  speciesId: id('The species'),
  kind: choice('Kind', RANGE_KINDS),
  /** Such as "2080, high warming". */
  label: optionalText('Label', LIMITS.nameLength),
  /** Polygons. A local or future range may be lines. */
  geometry: linesOrPolygonsSchema("The range's shape", LIMITS.rangeVertices),
  credit: optionalText('Source', LIMITS.shortTextLength),
});
export const rangeSchema = rangeFields.extend({ ...storedFields, edits: editsSchema });
export type SpeciesRange = z.infer<typeof rangeSchema>;
