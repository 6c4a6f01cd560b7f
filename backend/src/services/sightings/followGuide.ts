import { isDeepStrictEqual } from 'node:util';

import { areaAt, boundsOf, boxesMeet, isSensitive, pointOf, type Area } from '@field-guide/core';
import { and, between, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { sightings, type SightingRow } from '../../models/sightings';
import { perDatabase } from '../../models/statements';
import { allAreas, findSpeciesFacts, type SpeciesFacts } from '../content/read';
import { markKindsStale } from '../guide/stale';
import { storeArea } from '../records/store';
import { readState, writeState } from '../serverState';
import { transact } from '../transaction';
import { speciesColumns } from './indexing';

const BATCH_SIZE = 2000;

/** Reads in batches, which keeps memory flat and lets the caller write as it goes. */
function* sightingsWhere(db: Db, condition: SQL | undefined): Generator<SightingRow> {
  const rowid = sql<number>`rowid`;
  for (let after = 0; ;) {
    const batch = db
      .select({ rowid, row: sightings })
      .from(sightings)
      .where(and(condition, gt(rowid, after)))
      .orderBy(rowid)
      .limit(BATCH_SIZE)
      .all();
    for (const { row } of batch) yield row;
    if (batch.length < BATCH_SIZE) return;
    after = batch.at(-1)!.rowid;
  }
}

const updateSpeciesColumns = perDatabase((db) =>
  db
    .update(sightings)
    .set({
      speciesGroup: sql`${sql.placeholder('speciesGroup')}`,
      pageDate: sql`${sql.placeholder('pageDate')}`,
    })
    .where(eq(sightings.id, sql.placeholder('id')))
    .prepare(),
);

function refreshRow(context: Context, row: SightingRow, species: SpeciesFacts | null): void {
  const columns = speciesColumns(context, row, species);
  if (columns.pageDate === row.pageDate && columns.speciesGroup === row.speciesGroup) return;
  updateSpeciesColumns(context.db).run({ ...columns, id: row.id });
}

export function followSpecies(context: Context, before: SpeciesFacts, after: SpeciesFacts): void {
  if (isSensitive(before) === isSensitive(after) && before.group === after.group) return;
  markKindsStale(context.db, ['areas']);
  for (const row of sightingsWhere(context.db, eq(sightings.speciesId, after.id))) {
    refreshRow(context, row, after);
  }
}

/** All that decides which sightings lie in an area. */
const extentOf = (area: Area | undefined) =>
  area?.published ? { polygon: area.polygon, acres: area.acres } : null;

/** Moves sightings into and out of an area that was drawn, redrawn, published or withdrawn. */
export function followArea(context: Context, before: Area | undefined, after: Area | undefined) {
  const { db } = context;
  const extents = [extentOf(before), extentOf(after)];
  if (isDeepStrictEqual(extents[0], extents[1])) return;
  for (const extent of extents) {
    if (!extent) continue;
    const box = boundsOf(extent.polygon);
    const areas = allAreas(db).filter(({ polygon }) => boxesMeet(box, boundsOf(polygon)));
    const [west, south, east, north] = box;
    const isNear = and(between(sightings.lng, west, east), between(sightings.lat, south, north));
    for (const row of sightingsWhere(db, isNear)) {
      const areaId = areaAt(areas, pointOf(row))?.id ?? null;
      if (areaId !== row.areaId) storeArea(db, row, areaId);
    }
  }
}

/** Grids depend on the service box and public dates on the time zone, and either may be changed. */
export function followSettings(context: Context): void {
  const { db, settings } = context;
  const present = JSON.stringify([settings.serviceBox, settings.timeZone]);
  if (readState(db, 'publicSettings') === present) return;
  transact(context, () => {
    markKindsStale(db, ['species']);
    for (const row of sightingsWhere(db, undefined)) {
      if (row.pageDate) refreshRow(context, row, findSpeciesFacts(db, row.speciesId));
    }
    writeState(db, 'publicSettings', present);
  });
}
