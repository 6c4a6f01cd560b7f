import { isDeepStrictEqual } from 'node:util';

import { areaAt, boundsOf, boxesMeet, isSensitive, pointOf, type Area } from '@field-guide/core';
import { and, between, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';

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
const rowid = sql<number>`rowid`;

/** Reads in batches, which keeps memory flat and lets the caller write as it goes. */
function* sightingsWhere(db: Db, condition: SQL | undefined) {
  for (let after = 0; ;) {
    const batch = db
      .select({ rowid, row: sightings })
      .from(sightings)
      .where(and(condition, gt(rowid, after)))
      .orderBy(rowid)
      .limit(BATCH_SIZE)
      .all();
    yield* batch;
    if (batch.length < BATCH_SIZE) return;
    after = batch.at(-1)!.rowid;
  }
}

const setPageDate = perDatabase((db) =>
  db
    .update(sightings)
    .set({ pageDate: sql`${sql.placeholder('pageDate')}` })
    .where(eq(rowid, sql.placeholder('rowid')))
    .prepare(),
);

/** Neither a species nor a setting gives a sighting a public line, so those without are skipped. */
function refreshPageDates(
  context: Context,
  condition: SQL | undefined,
  speciesOf: (row: SightingRow) => SpeciesFacts | null,
): void {
  const { db } = context;
  for (const { rowid, row } of sightingsWhere(db, and(condition, isNotNull(sightings.pageDate)))) {
    const { pageDate } = speciesColumns(context, row, speciesOf(row));
    if (pageDate !== row.pageDate) setPageDate(db).run({ pageDate, rowid });
  }
}

export function followSpecies(context: Context, before: SpeciesFacts, after: SpeciesFacts): void {
  const { db } = context;
  const isOfSpecies = eq(sightings.speciesId, after.id);
  if (before.group !== after.group) {
    db.update(sightings).set({ speciesGroup: after.group }).where(isOfSpecies).run();
  }
  if (isSensitive(before) !== isSensitive(after)) {
    markKindsStale(db, ['areas']);
    refreshPageDates(context, isOfSpecies, () => after);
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
    for (const { row } of sightingsWhere(db, isNear)) {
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
    refreshPageDates(context, undefined, (row) => findSpeciesFacts(db, row.speciesId));
    writeState(db, 'publicSettings', present);
  });
}
