import type {
  AgreedLine,
  Byline,
  ContentKind,
  Found,
  Group,
  SightingState,
} from '@field-guide/core';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { jsonFileTable } from './content';
import { media } from './media';
import { resultReports } from './results';

// Only `services/derived` writes these, and it can rebuild them all from the other tables.

/**
 * The live sightings in `records`, by what they are filtered, sorted and published by. Whether a
 * species is sensitive is applied as they are read, so that changing it rewrites none of them.
 */
export const sightings = sqliteTable(
  'sightings',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    classId: text(),
    speciesId: text(),
    taxonName: text(),
    speciesGroup: text().$type<Group>(),
    areaId: text(),
    state: text().$type<SightingState>().notNull(),
    observedAt: text().notNull(),
    arrival: integer().notNull(),
    count: integer().notNull(),
    lat: real(),
    lng: real(),
    evidence: text({ mode: 'json' }).$type<Found['evidence']>().notNull().default([]),
    keyAnswers: text({ mode: 'json' }).$type<Found['keyAnswers']>().notNull().default([]),
    publicConsent: integer({ mode: 'boolean' }).notNull(),
    agreedLine: text({ mode: 'json' }).$type<AgreedLine | null>(),
    withdrawnAt: text(),
    offPage: integer({ mode: 'boolean' }).notNull().default(false),
    /** Whether it would be reviewed as sensitive even if its species were ordinary. */
    sensitiveItself: integer({ mode: 'boolean' }).notNull().default(false),
    byline: text({ mode: 'json' }).$type<Byline | null>(),
    /** The day or month on its public line if its species were ordinary. Null if it has none. */
    pageDate: text(),
    /** In the server's time zone, from 1. It is 0 until the sighting is public. */
    month: integer().notNull().default(0),
    /** Whether its place would be withheld even if its species were ordinary. */
    placeWithheld: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => {
    const inOrder = [table.state, table.observedAt, table.id] as const;
    const isWaiting = sql`state = 'submitted'`;
    const onPage = sql`page_date is not null`;
    return [
      index('sightings_by_state').on(...inOrder),
      index('sightings_by_arrival')
        .on(table.sensitiveItself, table.arrival, table.id)
        .where(isWaiting),
      index('sightings_waiting_by_species')
        .on(table.speciesId, table.arrival, table.id, table.sensitiveItself)
        .where(isWaiting),
      index('sightings_by_user').on(table.userId, ...inOrder),
      index('sightings_by_class').on(table.classId, ...inOrder),
      index('sightings_by_species').on(table.speciesId, ...inOrder),
      index('sightings_unlisted')
        .on(table.taxonName)
        .where(sql`taxon_name is not null`),
      index('sightings_by_group').on(table.speciesGroup, ...inOrder),
      index('sightings_by_area').on(table.areaId, ...inOrder),
      index('sightings_by_sensitivity').on(table.sensitiveItself, ...inOrder),
      index('sightings_on_page').on(table.pageDate, table.id, table.speciesId).where(onPage),
      index('sightings_on_page_by_group')
        .on(table.speciesGroup, table.pageDate, table.id, table.speciesId)
        .where(onPage),
    ];
  },
);
export type SightingRow = typeof sightings.$inferSelect;

/**
 * Running counts of a species' approved sightings, by finest cell, month and area ('' for none).
 * They are private: the guide makes its grids and area lists from them by the public rules.
 */
export const sightingCells = sqliteTable(
  'sighting_cells',
  {
    speciesId: text().notNull(),
    areaId: text().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    month: integer().notNull(),
    placeWithheld: integer({ mode: 'boolean' }).notNull(),
    sightings: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [
        table.speciesId,
        table.areaId,
        table.west,
        table.south,
        table.month,
        table.placeWithheld,
      ],
    }),
    index('sighting_cells_by_area').on(table.areaId, table.speciesId),
  ],
);

/** Running totals of the student page, by species ('' for Unknown). */
export const pageTotals = sqliteTable('page_totals', {
  speciesId: text().primaryKey(),
  lines: integer().notNull(),
  animals: integer().notNull(),
});

/** The student page's lines, by month (`YYYY-MM`) and species ('' for none). */
export const pageMonths = sqliteTable(
  'page_months',
  {
    month: text().notNull(),
    speciesId: text().notNull(),
    lines: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.month, table.speciesId] })],
);

/** The live classes in `records`, by what they are looked up by. */
export const classes = sqliteTable(
  'classes',
  {
    id: text().primaryKey(),
    teacherId: text().notNull(),
    name: text().notNull(),
    joinCode: text().notNull().unique(),
  },
  (table) => [index('classes_by_teacher').on(table.teacherId)],
);

/** Which record or media asset names which file. */
export const mediaUses = sqliteTable(
  'media_uses',
  {
    url: text()
      .notNull()
      .references(() => media.url),
    usedBy: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.url, table.usedBy] }),
    index('media_uses_by_user').on(table.usedBy),
  ],
);

/** A species' records counted both ways, since it can become sensitive at any time. Private. */
export const occurrenceGrids = sqliteTable('occurrence_grids', {
  speciesId: text('species_id').primaryKey(),
  // Cells as JSON, kept as text: as objects, a large import's take many times the memory.
  ordinary: text('ordinary').notNull(),
  sensitive: text('sensitive').notNull(),
});

/** Content as a device holds it. */
export const guideEntries = sqliteTable(
  'guide_entries',
  {
    id: text().primaryKey(),
    kind: text().$type<ContentKind>().notNull(),
    visible: integer({ mode: 'boolean' }).notNull(),
    /** When what everyone sees of it last changed; 0 if they never saw it. */
    seq: integer().notNull(),
    /** Null once deleted. */
    json: text(),
  },
  (table) => [index('guide_entries_by_change').on(table.seq)],
);

/** The guide entries that have to be worked out again before the guide is read. */
export const staleEntries = sqliteTable('stale_entries', { id: text().primaryKey() });

/** Each species' public density grid. */
export const densityFiles = jsonFileTable('density_files');

const amounts = () => ({
  bytes: integer().notNull(),
  records: integer().notNull(),
  classes: integer().notNull(),
});

/** What each person stores, and the teacher whose quota it counts against. */
export const usage = sqliteTable(
  'usage',
  {
    userId: text().primaryKey(),
    teacherId: text().notNull(),
    confirmed: integer({ mode: 'boolean' }).notNull(),
    ...amounts(),
  },
  (table) => [index('usage_by_teacher').on(table.teacherId)],
);

/** Running totals of `usage`, by unconfirmed teacher ('' for all of them). */
export const usageTotals = sqliteTable('usage_totals', {
  teacherId: text().primaryKey(),
  ...amounts(),
});

export const DERIVED_TABLES = [
  usage,
  usageTotals,
  sightings,
  sightingCells,
  pageTotals,
  resultReports,
  pageMonths,
  classes,
  mediaUses,
  occurrenceGrids,
  guideEntries,
  staleEntries,
  densityFiles,
];
