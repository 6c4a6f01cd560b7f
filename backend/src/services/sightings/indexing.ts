import {
  CELL_DEGREES,
  cellAt,
  pointOf,
  toPublicSighting,
  type Byline,
  type Sighting,
} from '@field-guide/core';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { pageTotals, sightings, sightingTallies, type SightingRow } from '../../models/sightings';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import { findSpeciesFacts, type SpeciesFacts } from '../content/read';
import { markStale } from '../guide/stale';

// Keeps `sightings` and the running totals in step with `records`, so that no request has to read
// every sighting.

export const NO_BYLINE: Byline = { firstName: '', className: null };

export const findSightingRow = rowFinder(sightings, sightings.id);
const writeSightingRow = rowWriter(sightings, [sightings.id]);

const statements = perDatabase((db) => {
  const { placeholder } = sql;
  const speciesId = placeholder('speciesId');
  const cell = {
    areaId: placeholder('areaId'),
    west: placeholder('west'),
    south: placeholder('south'),
  };
  const tallies = sightingTallies;
  return {
    addToTally: db
      .insert(tallies)
      .values({ speciesId, ...cell, sightings: placeholder('sign') })
      .onConflictDoUpdate({
        target: [tallies.speciesId, tallies.areaId, tallies.west, tallies.south],
        set: { sightings: sql`sightings + excluded.sightings` },
      })
      .prepare(),
    addToPage: db
      .insert(pageTotals)
      .values({ speciesId, lines: placeholder('sign'), animals: placeholder('animals') })
      .onConflictDoUpdate({
        target: pageTotals.speciesId,
        set: { lines: sql`lines + excluded.lines`, animals: sql`animals + excluded.animals` },
      })
      .prepare(),
    setArea: db
      .update(sightings)
      .set({ areaId: sql`${cell.areaId}` })
      .where(eq(sightings.id, placeholder('id')))
      .prepare(),
    remove: db
      .delete(sightings)
      .where(eq(sightings.id, placeholder('id')))
      .prepare(),
  };
});

/** A species' grid does not depend on areas, so it is still good after a change of `areaOnly`. */
function addToTotals(
  db: Db,
  row: SightingRow | undefined,
  sign: 1 | -1,
  { areaOnly = false } = {},
): void {
  const point = row && pointOf(row);
  if (!point || row.state !== 'approved' || row.withdrawnAt) return;
  const { addToPage, addToTally } = statements(db);
  const speciesId = row.speciesId ?? '';
  const areaId = row.areaId ?? '';
  if (row.pageDate) addToPage.run({ speciesId, sign, animals: sign * row.count });
  if (!speciesId) return;
  addToTally.run({ speciesId, areaId, ...cellAt(point, CELL_DEGREES.fine), sign });
  markStale(db, areaOnly ? [areaId] : [speciesId, areaId]);
}

/** The columns of a sighting that follow its species. */
export function speciesColumns(
  { settings }: Context,
  sighting: Omit<SightingRow, 'speciesGroup' | 'byline' | 'pageDate'>,
  species: SpeciesFacts | null,
): Pick<SightingRow, 'speciesGroup' | 'pageDate'> {
  const shown = toPublicSighting({ sighting, species, area: null, byline: NO_BYLINE, settings });
  return { speciesGroup: species?.group ?? null, pageDate: shown?.line?.date ?? null };
}

export function indexSighting(context: Context, sighting: Sighting, byline?: Byline): void {
  const { db } = context;
  const before = findSightingRow(db, sighting.id);
  const row = {
    ...sighting,
    ...speciesColumns(context, sighting, findSpeciesFacts(db, sighting.speciesId)),
    byline: byline ?? before?.byline ?? null,
  };
  addToTotals(db, before, -1);
  writeSightingRow(db, row);
  addToTotals(db, row, 1);
}

export function indexArea(db: Db, row: SightingRow, areaId: string | null): void {
  addToTotals(db, row, -1, { areaOnly: true });
  statements(db).setArea.run({ id: row.id, areaId });
  addToTotals(db, { ...row, areaId }, 1, { areaOnly: true });
}

export function unindexSighting({ db }: Context, id: string): void {
  addToTotals(db, findSightingRow(db, id), -1);
  statements(db).remove.run({ id });
}
