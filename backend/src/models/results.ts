import type { Group } from '@field-guide/core';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The approved sightings, as Results counts them. Derived. Each of the first three indexes is in
 * the order of one total and holds every filter, so a total is one pass with no sort or look-up.
 */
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
    sensitive: integer({ mode: 'boolean' }).notNull(),
    waterTempC: real(),
  },
  (table) => {
    const { speciesId, areaId } = table;
    const filters = [table.day, table.speciesGroup, table.classId] as const;
    return [
      index('results_by_taxon').on(speciesId, table.taxonName, table.month, ...filters, areaId),
      index('results_by_square').on(
        table.west,
        table.south,
        table.sensitive,
        ...filters,
        areaId,
        speciesId,
      ),
      index('results_by_water')
        .on(areaId, table.waterTempC, ...filters, speciesId)
        .where(sql`water_temp_c is not null`),
      index('results_by_class').on(table.classId, table.day),
    ];
  },
);
