import { finestCellOf, isPublic, monthOfDate, pointOf } from '@field-guide/core';
import { sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { pageMonths, pageTotals, sightingCells, type SightingRow } from '../../models/derived';
import { perDatabase } from '../../models/statements';
import { markStale } from './stale';

// Running totals of the approved sightings. A total that falls to nothing stays, as 0.

const statements = perDatabase((db) => {
  const { placeholder } = sql;
  const speciesId = placeholder('speciesId');
  const cell = {
    areaId: placeholder('areaId'),
    west: placeholder('west'),
    south: placeholder('south'),
    month: placeholder('month'),
    placeWithheld: placeholder('placeWithheld'),
  };
  const cells = sightingCells;
  return {
    cell: db
      .insert(cells)
      .values({ speciesId, ...cell, sightings: placeholder('sign') })
      .onConflictDoUpdate({
        target: [
          cells.speciesId,
          cells.areaId,
          cells.west,
          cells.south,
          cells.month,
          cells.placeWithheld,
        ],
        set: { sightings: sql`sightings + excluded.sightings` },
      })
      .prepare(),
    pageMonth: db
      .insert(pageMonths)
      .values({ month: placeholder('month'), speciesId, lines: placeholder('sign') })
      .onConflictDoUpdate({
        target: [pageMonths.month, pageMonths.speciesId],
        set: { lines: sql`lines + excluded.lines` },
      })
      .prepare(),
    page: db
      .insert(pageTotals)
      .values({ speciesId, lines: placeholder('sign'), animals: placeholder('animals') })
      .onConflictDoUpdate({
        target: pageTotals.speciesId,
        set: { lines: sql`lines + excluded.lines`, animals: sql`animals + excluded.animals` },
      })
      .prepare(),
  };
});

export function addToCell(db: Db, row: SightingRow, sign: 1 | -1): void {
  const { speciesId, areaId, month, placeWithheld } = row;
  const point = pointOf(row);
  if (!speciesId || !point || !isPublic(row)) return;
  const cell = finestCellOf(point);
  statements(db).cell.run({ speciesId, areaId: areaId ?? '', ...cell, month, placeWithheld, sign });
  markStale(db, [areaId]);
}

export function addToTotals(db: Db, row: SightingRow | undefined, sign: 1 | -1): void {
  if (!row || !isPublic(row)) return;
  const { speciesId, pageDate, count } = row;
  if (pageDate) {
    const line = { speciesId: speciesId ?? '', sign };
    statements(db).page.run({ ...line, animals: sign * count });
    statements(db).pageMonth.run({ ...line, month: monthOfDate(pageDate) });
  }
  addToCell(db, row, sign);
  markStale(db, [speciesId]);
}
