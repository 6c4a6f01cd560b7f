import { and, count, eq, gte, inArray, lte, sql } from 'drizzle-orm';

import type { Db } from '../../../models/database';
import { sightings } from '../../../models/derived';
import { resultReports as reports } from '../../../models/results';
import type { Scope } from './scope';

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
