import { isDeepStrictEqual } from 'node:util';

import { areaAt, boundsOf, boxesMeet, pointOf, type Area, type Sighting } from '@field-guide/core';
import { and, between } from 'drizzle-orm';

import type { Context } from '../../context';
import { sightings } from '../../models/derived';
import { rowsWhere } from '../../models/statements';
import { indexRecord } from '../derived/follow';
import { indexNewArea } from '../derived/sightings';
import { allAreas } from '../sources/content';
import { findRecordRow, storeRecord } from '../sources/records';

/** All that decides which sightings lie in an area. */
const extentOf = (area: Area | undefined) =>
  area?.published ? { polygon: area.polygon, acres: area.acres } : null;

/** Moves sightings into and out of an area that was drawn, redrawn, published or withdrawn. */
export function placeSightings(
  context: Context,
  before: Area | undefined,
  after: Area | undefined,
) {
  const { db } = context;
  const extents = [extentOf(before), extentOf(after)];
  if (isDeepStrictEqual(extents[0], extents[1])) return;
  for (const extent of extents) {
    if (!extent) continue;
    const box = boundsOf(extent.polygon);
    const areas = allAreas(db).filter(({ polygon }) => boxesMeet(box, boundsOf(polygon)));
    const [west, south, east, north] = box;
    const isNear = and(between(sightings.lng, west, east), between(sightings.lat, south, north));
    for (const row of rowsWhere(db, sightings, isNear)) {
      const areaId = areaAt(areas, pointOf(row))?.id ?? null;
      if (areaId === row.areaId) continue;
      const { body, approval } = findRecordRow(db, row.id)!;
      const moved = storeRecord(db, 'sightings', { ...(body as Sighting), areaId }, approval);
      // Each write gives a draft a new arrival too.
      if (row.state === 'draft') indexRecord(context, moved);
      else indexNewArea(context, row, areaId);
    }
  }
}
