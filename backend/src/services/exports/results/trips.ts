import { localDate, type SpeciesCount } from '@field-guide/core';
import type { TripDay } from '@field-guide/core/results/counts';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../../context';
import type { Db } from '../../../models/database';
import { classes } from '../../../models/derived';
import { records } from '../../../models/records';
import { findSpeciesFacts } from '../../sources/content';
import { isStaying } from '../../sources/departing';
import { countReportsOn } from './reports';
import type { Scope } from './scope';

const TRIPS_LISTED = 20;

type Outing = Pick<TripDay, 'date' | 'className' | 'areaId'> & { classId: string };

/** Anyone can sign up as a teacher, so the department counts only classes that it knows of. */
const IS_KNOWN = sql`(
  (select confirmed from usage where user_id = classes.teacher_id)
  or exists (select 1 from result_reports where class_id = classes.id))`;

/** A class's trips on one day share their tally sheets, so they count as one. */
function findOutings({ db, settings, now }: Context, scope: Scope): Outing[] {
  const { classIds, areaId, from, to } = scope;
  const conditions = and(
    classIds ? inArray(classes.id, classIds) : IS_KNOWN,
    sql`date <= ${localDate(now(), settings.timeZone)}`,
    from ? sql`date >= ${from}` : undefined,
    to ? sql`date <= ${to}` : undefined,
    areaId ? sql`body ->> 'areaId' = ${areaId}` : undefined,
  );
  return db.all<Outing>(sql`
    select classes.id as classId, classes.name as className, body ->> 'date' as date,
      iif(count(distinct body ->> 'areaId') = 1, max(body ->> 'areaId'), null) as areaId
    from classes cross join records
    where records.class_id = classes.id and kind = 'trips' and not deleted and ${conditions}
    group by classes.id, date order by date desc, className`);
}

function sheetsOf(db: Db, classId: string, dates: string[]): SpeciesCount[] {
  const isWanted = and(
    eq(records.classId, classId),
    eq(records.kind, 'counts'),
    inArray(sql`body ->> 'tripDate'`, dates),
    isStaying(db, records.ownerId),
  );
  const rows = db.select({ body: records.body }).from(records).where(isWanted).all();
  return rows.map(({ body }) => body as SpeciesCount).filter(({ setAside }) => !setAside);
}

function narrowed(db: Db, { tallies }: SpeciesCount, { speciesId, group }: Scope) {
  const matches = ([id]: [string, number]) =>
    (!speciesId || id === speciesId) && (!group || findSpeciesFacts(db, id)?.group === group);
  return { tallies: Object.fromEntries(Object.entries(tallies).filter(matches)) };
}

/** A species or group narrows what a trip found, but not the trips: finding none counts too. */
export function countTrips(context: Context, scope: Scope) {
  const { db } = context;
  const outings = findOutings(context, scope);
  const latest = outings.slice(0, TRIPS_LISTED);
  const dates = latest.map(({ date }) => date);
  const classIds = new Set(latest.map(({ classId }) => classId));
  const sheets = [...classIds].flatMap((classId) => sheetsOf(db, classId, dates));

  const latestTrips = latest.map(({ classId, ...outing }) => ({
    ...outing,
    reports: countReportsOn(db, scope, classId, outing.date),
    sheets: sheets
      .filter((sheet) => sheet.classId === classId && sheet.tripDate === outing.date)
      .filter(({ areaId }) => !scope.areaId || !areaId || areaId === scope.areaId)
      .map((sheet) => narrowed(db, sheet, scope)),
  }));
  return { tripDates: outings.map(({ date }) => date), latestTrips };
}
