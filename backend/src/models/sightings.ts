import type { Byline, Group, SightingState } from '@field-guide/core';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The live sightings in `records`, by what they are filtered, sorted and published by. */
export const sightings = sqliteTable(
  'sightings',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    classId: text(),
    speciesId: text(),
    speciesGroup: text().$type<Group>(),
    areaId: text(),
    state: text().$type<SightingState>().notNull(),
    observedAt: text().notNull(),
    count: integer().notNull(),
    lat: real(),
    lng: real(),
    publicConsent: integer({ mode: 'boolean' }).notNull(),
    withdrawnAt: text(),
    /** Stored at approval. */
    byline: text({ mode: 'json' }).$type<Byline | null>(),
    /** The date on its public line (a month for a sensitive species), or null if it has none. */
    pageDate: text(),
  },
  (table) => {
    const inOrder = [table.state, table.observedAt, table.id] as const;
    const onPage = sql`page_date is not null`;
    return [
      index('sightings_by_state').on(...inOrder),
      index('sightings_by_user').on(table.userId, ...inOrder),
      index('sightings_by_class').on(table.classId, ...inOrder),
      index('sightings_by_species').on(table.speciesId, ...inOrder),
      index('sightings_by_group').on(table.speciesGroup, ...inOrder),
      index('sightings_by_area').on(table.areaId, ...inOrder),
      index('sightings_on_page').on(table.pageDate, table.id).where(onPage),
      index('sightings_on_page_by_group')
        .on(table.speciesGroup, table.pageDate, table.id)
        .where(onPage),
    ];
  },
);
export type SightingRow = typeof sightings.$inferSelect;

/**
 * Running counts of a species' approved sightings, by finest cell and area ('' for none). They are
 * private: the guide makes its grids and area lists from them by the public rules.
 */
export const sightingTallies = sqliteTable(
  'sighting_tallies',
  {
    speciesId: text().notNull(),
    areaId: text().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    sightings: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.speciesId, table.areaId, table.west, table.south] }),
    index('sighting_tallies_by_area').on(table.areaId, table.speciesId),
  ],
);

/** Running totals of the student page, by species ('' for Unknown). */
export const pageTotals = sqliteTable('page_totals', {
  speciesId: text().primaryKey(),
  lines: integer().notNull(),
  animals: integer().notNull(),
});
