import { getTableName } from 'drizzle-orm';
import { expect } from 'vitest';

import type { Context } from '../src/context';
import { DERIVED_TABLES } from '../src/models/derived';
import { refreshGuide } from '../src/services/derived/guideEntries';
import { rebuildDerived } from '../src/services/derived/rebuild';

const isEmptyTotal = (row: any) => row.sightings === 0 || row.lines === 0 || row.records === 0;

function derivedRows(context: Context) {
  refreshGuide(context);
  const rowsOf = (name: string) =>
    context.db.$client
      .prepare(`select * from ${name}`)
      .all()
      .filter((row) => !isEmptyTotal(row))
      .map((row) => JSON.stringify(row))
      .sort();
  return Object.fromEntries(DERIVED_TABLES.map(getTableName).map((name) => [name, rowsOf(name)]));
}

/** Holds that what was kept up step by step is what the sources give. */
export function expectRebuildToChangeNothing(context: Context): void {
  const before = derivedRows(context);
  rebuildDerived(context);
  expect(derivedRows(context), 'derived data had drifted from its sources').toEqual(before);
}
