import type { FileRef } from '@field-guide/core';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A stored photo or recording. The last part of a URL is the file's name in the media folder. */
export const media = sqliteTable(
  'media',
  {
    url: text().primaryKey(),
    /** Null for the guide's files that no present user uploaded. */
    ownerId: text(),
    sha256: text().notNull(),
    bytes: integer().notNull(),
    /** Null for an image. */
    durationSec: real(),
    thumbnail: text({ mode: 'json' }).$type<FileRef | null>(),
    /**
     * What devices get of a recording. Null for an earlier release's, until it is converted. A
     * report's sound has no original, and is its own playable copy.
     */
    playable: text({ mode: 'json' }).$type<FileRef | null>(),
    uploadedAt: integer().notNull(),
    /** Something stopped naming it, so it goes unless something else does. */
    released: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('media_by_owner').on(table.ownerId),
    index('media_recordings')
      .on(table.sha256)
      .where(sql`duration_sec IS NOT NULL`),
    index('media_released')
      .on(table.url)
      .where(sql`released = 1`),
  ],
);
