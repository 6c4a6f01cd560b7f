import type { Group } from '@field-guide/core';
import { blob, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The approved sightings, as Results counts them. Derived. */
export const resultReports = sqliteTable(
  'result_reports',
  {
    id: text().primaryKey(),
    speciesId: text(),
    taxonName: text(),
    speciesGroup: text().$type<Group>(),
    classId: text(),
    areaId: text(),
    /** `YYYY-MM` and `YYYY-MM-DD`, in the server's time zone. */
    month: text().notNull(),
    day: text().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    sensitiveItself: integer({ mode: 'boolean' }).notNull(),
    waterTempC: real(),
  },
  (table) => [
    index('results_by_month').on(table.month),
    index('results_by_class').on(table.classId, table.day),
  ],
);

export interface MonthLists {
  taxa: { speciesId: string | null; taxonName: string | null; group: Group | null }[];
  classIds: (string | null)[];
  areaIds: (string | null)[];
}

/** Each month of `resultReports`, packed. A change empties its month until it is next read. */
export const resultMonths = sqliteTable('result_months', {
  month: text().primaryKey(),
  lists: text({ mode: 'json' }).$type<MonthLists>(),
  numbers: blob({ mode: 'buffer' }),
});
