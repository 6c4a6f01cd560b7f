import type { ContentKind } from '@field-guide/core';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What reviewers write, of every kind. */
export const content = sqliteTable(
  'content',
  {
    id: text().primaryKey(),
    kind: text().$type<ContentKind>().notNull(),
    /** The species or area that a media asset or a note belongs to. */
    parentId: text(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    /** Whether everyone may read it: it, or what it belongs to, is published. */
    visible: integer({ mode: 'boolean' }).notNull(),
    /** Its guide entry has to be worked out again. */
    stale: integer({ mode: 'boolean' }).notNull(),
    /** The record or its Deletion, less any shape that `guideFiles` holds. */
    body: text({ mode: 'json' }).$type<object>().notNull(),
  },
  (table) => [
    index('content_by_kind').on(table.kind, table.id),
    index('content_by_parent').on(table.parentId),
    index('content_stale')
      .on(table.id)
      .where(sql`stale = 1`),
  ],
);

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

/** The large JSON files of the guide: ranges, layers' shapes and density grids. */
export const guideFiles = sqliteTable(
  'guide_files',
  {
    contentId: text().notNull(),
    part: text().$type<'shape' | 'density'>().notNull(),
    sha256: text().notNull(),
    bytes: integer().notNull(),
    json: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.contentId, table.part] })],
);
