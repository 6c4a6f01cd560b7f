import {
  CELL_DEGREES,
  isDeletion,
  isSensitive,
  isSensitiveReport,
  toPublicSighting,
  type Byline,
  type PublicSightingSources,
  type Sighting,
} from '@field-guide/core';
import { withPermission } from '@field-guide/core/rules/cardHolders';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { sightings, type SightingRow } from '../../models/derived';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import { allAreas, findArea, findSpeciesFacts, type SpeciesFacts } from '../sources/content';
import { findUser } from '../sources/people';
import type { RecordRow } from '../sources/records';
import { markStale } from './stale';
import { addToCell, addToTotals } from './totals';

// Keeps the index of sightings in step with `records`, so that no request has to read them all.

const NO_BYLINE: Byline = { firstName: '', className: null };

export const findSightingRow = rowFinder(sightings, sightings.id);
const writeSightingRow = rowWriter(sightings, [sightings.id]);

const statements = perDatabase((db) => {
  const isIt = eq(sightings.id, sql.placeholder('id'));
  const set = (column: 'areaId' | 'placeWithheld') =>
    db
      .update(sightings)
      .set({ [column]: sql`${sql.placeholder(column)}` })
      .where(isIt)
      .prepare();
  return {
    setArea: set('areaId'),
    setPlaceWithheld: set('placeWithheld'),
    remove: db.delete(sightings).where(isIt).prepare(),
  };
});

type SightingFacts = PublicSightingSources['sighting'] &
  Pick<SightingRow, 'userId' | 'speciesId' | 'areaId'> & { byline?: Byline | null };

/** The public form of a sighting, by its species and area as they are now. */
export function publicFormOf({ db, settings }: Context, row: SightingFacts) {
  return toPublicSighting({
    sighting: row,
    species: findSpeciesFacts(db, row.speciesId),
    area: findArea(db, row.areaId),
    byline: row.byline ? withPermission(row.byline, findUser(db, row.userId)) : NO_BYLINE,
    settings,
  });
}

/** Its species is left out, since that is applied whenever rows and totals are read. */
function publicFactsOf(context: Context, row: SightingFacts) {
  const shown = publicFormOf(context, { ...row, speciesId: null, byline: null });
  return {
    pageDate: shown?.line?.date ?? null,
    month: shown ? Number(shown.date.split('-')[1]) : 0,
    placeWithheld: shown?.cell.size === CELL_DEGREES.sensitive,
  };
}

export function indexSighting(context: Context, { id, body, approval, arrival }: RecordRow): void {
  const { db } = context;
  addToTotals(db, findSightingRow(db, id), -1);
  if (isDeletion(body)) return void statements(db).remove.run({ id });

  const sighting = body as Sighting;
  const facts = {
    ...sighting,
    arrival,
    speciesGroup: findSpeciesFacts(db, sighting.speciesId)?.group ?? null,
    sensitiveItself: isSensitiveReport({ sighting, species: null }),
    byline: approval?.byline ?? null,
  };
  const row = { ...facts, ...publicFactsOf(context, facts) };
  writeSightingRow(db, row);
  addToTotals(db, row, 1);
}

/** Far cheaper than `indexSighting`, for when an area is redrawn around many. */
export function indexNewArea(context: Context, row: SightingRow, areaId: string | null): void {
  const { db } = context;
  const { placeWithheld } = publicFactsOf(context, { ...row, areaId });
  addToCell(db, row, -1);
  statements(db).setArea.run({ id: row.id, areaId });
  addToCell(db, { ...row, areaId, placeWithheld }, 1);
  if (placeWithheld === row.placeWithheld) return;
  statements(db).setPlaceWithheld.run({ id: row.id, placeWithheld: Number(placeWithheld) });
  markStale(db, [row.speciesId]);
}

export function followSpecies({ db }: Context, before: SpeciesFacts, after: SpeciesFacts): void {
  if (before.group !== after.group) {
    const isOfSpecies = eq(sightings.speciesId, after.id);
    db.update(sightings).set({ speciesGroup: after.group }).where(isOfSpecies).run();
  }
  if (isSensitive(before) === isSensitive(after)) return;
  markStale(
    db,
    allAreas(db).map(({ id }) => id),
  );
}
