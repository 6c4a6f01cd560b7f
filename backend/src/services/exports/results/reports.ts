import type { SquareCount, TaxonMonth, WaterReadings } from '@field-guide/core/results/counts';
import { and, count, eq, gte, inArray, lte, sql } from 'drizzle-orm';

import type { Db } from '../../../models/database';
import { sightings } from '../../../models/derived';
import { resultReports as reports } from '../../../models/results';
import type { Scope } from './scope';

/** Up to here, looking up and sorting some classes' reports is faster than a pass over all. */
const FEW_REPORTS = 10_000;

function matching({ speciesId, group, areaId, classIds, from, to }: Scope) {
  const conditions = and(
    speciesId ? eq(reports.speciesId, speciesId) : undefined,
    group ? eq(reports.speciesGroup, group) : undefined,
    areaId ? eq(reports.areaId, areaId) : undefined,
    from ? gte(reports.day, from) : undefined,
    to ? lte(reports.day, to) : undefined,
    classIds && inArray(reports.classId, classIds),
  );
  return conditions ?? sql`true`;
}

function areFew(db: Db, { classIds }: Scope): boolean {
  if (!classIds?.length) return false;
  const beyond = db.all(
    sql`select 1 from ${reports} where ${matching({ classIds })} limit 1 offset ${FEW_REPORTS}`,
  );
  return beyond.length === 0;
}

export function countReports(db: Db, scope: Scope) {
  const few = areFew(db, scope);
  const through = (index: string) => sql`
    from ${reports} indexed by ${sql.identifier(few ? 'results_by_class' : index)}
    where ${matching(scope)}`;

  const taxonMonths = db.all<TaxonMonth>(sql`
    select species_id as speciesId, taxon_name as taxonName, month, count(*) as reports
    ${through('results_by_taxon')} group by species_id, taxon_name, month`);
  const squares = db.all<SquareCount>(sql`
    select west, south, sensitive, count(*) as reports
    ${through('results_by_square')} group by west, south, sensitive`);
  const water = db.all<WaterReadings>(sql`
    select area_id as areaId, count(*) as readings, sum(water_temp_c) as sumC,
      min(water_temp_c) as lowestC, max(water_temp_c) as highestC
    ${through('results_by_water')} and water_temp_c is not null group by area_id`);
  return { taxonMonths, squares, water };
}

export function countReportsOn(db: Db, scope: Scope, classId: string, day: string): number {
  const thatDay = { ...scope, classIds: [classId], from: day, to: day };
  return db.get<{ reports: number }>(sql`
    select count(*) as reports from ${reports} indexed by results_by_class
    where ${matching(thatDay)}`).reports;
}

export function countWaiting(db: Db, { classIds }: Scope): number {
  const isWaiting = and(
    eq(sightings.state, 'submitted'),
    classIds && inArray(sightings.classId, classIds),
  );
  return db.select({ waiting: count() }).from(sightings).where(isWaiting).get()!.waiting;
}
