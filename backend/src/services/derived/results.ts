import {
  finestCellOf,
  isDeletion,
  isPublic,
  localDate,
  monthOfDate,
  pointOf,
  type Sighting,
} from '@field-guide/core';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { sightings } from '../../models/derived';
import { resultReports } from '../../models/results';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import type { RecordRow } from '../sources/records';
import { followResultReports } from './resultMonths';

const findIndexed = rowFinder(sightings, sightings.id);
const writeReport = rowWriter(resultReports, [resultReports.id]);

const statements = perDatabase((db) => ({
  remove: db
    .delete(resultReports)
    .where(eq(resultReports.id, sql.placeholder('id')))
    .prepare(),
}));

/** Call it after `indexSighting`. */
export function indexResult({ db, settings }: Context, { id, body }: RecordRow): void {
  const sighting = body as Sighting;
  const point = !isDeletion(body) && isPublic(sighting) && pointOf(sighting);
  if (!point) return void statements(db).remove.run({ id });

  const { speciesId, speciesGroup, classId, areaId, sensitiveItself } = findIndexed(db, id)!;
  const day = localDate(sighting.observedAt, settings.timeZone);
  writeReport(db, {
    id,
    speciesId,
    taxonName: speciesId ? null : (sighting.taxonName ?? null),
    speciesGroup: speciesGroup ?? sighting.group ?? null,
    classId,
    areaId,
    month: monthOfDate(day),
    day,
    ...finestCellOf(point),
    sensitiveItself,
    waterTempC: sighting.waterTempC ?? null,
  });
}

/** Areas and species change sightings' rows without their records, and this follows each writer. */
export function followIndexedSightings(db: Db): void {
  db.$client.exec(`
    create temp trigger sighting_moved after update of area_id, species_group on sightings
    when (old.area_id, old.species_group) is not (new.area_id, new.species_group)
    begin
      update result_reports
      set area_id = new.area_id, species_group = coalesce(new.species_group, species_group)
      where id = new.id;
    end`);
  followResultReports(db);
}
