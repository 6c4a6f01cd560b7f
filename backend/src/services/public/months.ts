import type { Feed } from '@field-guide/core/api/studentPage';
import { desc, gt, gte, and } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { pageMonths } from '../../models/derived';

const MONTHS_SHOWN = 12;

function monthsEndingWith(newest: string): string[] {
  return Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const date = new Date(`${newest}-01`);
    date.setUTCMonth(date.getUTCMonth() + index + 1 - MONTHS_SHOWN);
    return date.toISOString().slice(0, 'YYYY-MM'.length);
  });
}

/**
 * Sums of the page's own lines, so they tell nothing that it does not. `isSpecies` has each id that
 * is counted, and says whether it names a species.
 */
export function summaryByMonth(db: Db, isSpecies: Map<string, boolean>): Feed['months'] {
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
  const summary = months.map((month) => ({ month, sightings: 0, species: 0 }));
  const rows = db
    .select()
    .from(pageMonths)
    .where(and(hasLines, gte(pageMonths.month, months[0]!)))
    .all();
  for (const { month, speciesId, lines } of rows) {
    const total = summary[months.indexOf(month)];
    if (!total || !isSpecies.has(speciesId)) continue;
    total.sightings += lines;
    if (isSpecies.get(speciesId)) total.species++;
  }
  const first = summary.findIndex(({ sightings }) => sightings > 0);
  return first === -1 ? [] : summary.slice(first);
}
