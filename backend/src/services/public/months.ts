import { monthOfDate } from '@field-guide/core';
import type { Feed } from '@field-guide/core/api/studentPage';
import { and, desc, gt, gte, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { pageMonths } from '../../models/derived';
import { isAmong } from '../../models/statements';

const MONTHS_SHOWN = 12;

function monthsEndingWith(newest: string): string[] {
  return Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const date = new Date(`${newest}-01`);
    date.setUTCMonth(date.getUTCMonth() + index + 1 - MONTHS_SHOWN);
    return monthOfDate(date.toISOString());
  });
}

/** Sums of the page's own lines of these species ('' for none), so they tell nothing more. */
export function summaryByMonth(db: Db, speciesIds: string[]): Feed['months'] {
  const hasLines = gt(pageMonths.lines, 0);
  const newest = db
    .select({ month: pageMonths.month })
    .from(pageMonths)
    .where(hasLines)
    .orderBy(desc(pageMonths.month))
    .limit(1)
    .get();
  if (!newest) return [];

  const months = monthsEndingWith(newest.month);
  const isOfSpecies = isAmong(sql`+${pageMonths.speciesId}`, speciesIds);
  const totals = db
    .select({
      month: pageMonths.month,
      sightings: sql<number>`sum(${pageMonths.lines})`,
      species: sql<number>`count(nullif(${pageMonths.speciesId}, ''))`,
    })
    .from(pageMonths)
    .where(and(hasLines, gte(pageMonths.month, months[0]!), isOfSpecies))
    .groupBy(pageMonths.month)
    .all();
  const summary = months.map(
    (month) => totals.find((total) => total.month === month) ?? { month, sightings: 0, species: 0 },
  );
  const first = summary.findIndex(({ sightings }) => sightings > 0);
  return first === -1 ? [] : summary.slice(first);
}
