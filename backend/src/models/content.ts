import type { ContentKind } from '@field-guide/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What reviewers write, of every kind. */
export const content = sqliteTable(
  'content',
  {
    id: text().primaryKey(),
    kind: text().$type<ContentKind>().notNull(),
    /** The species or area that a media asset or a note belongs to. */
    parentId: text(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    /** The record or its Deletion, less any shape that `contentShapes` holds. */
    body: text({ mode: 'json' }).$type<object>().notNull(),
  },
  (table) => [
    index('content_by_kind').on(table.kind, table.id),
    index('content_by_parent').on(table.parentId),
  ],
);

export const jsonFileTable = (name: string) =>
  sqliteTable(name, {
    contentId: text().primaryKey(),
    sha256: text().notNull(),
    bytes: integer().notNull(),
    json: text().notNull(),
  });
export type JsonFileTable = ReturnType<typeof jsonFileTable>;

/** Species' ranges and layers' shapes, which are too large to read with their records. */
export const contentShapes = jsonFileTable('content_shapes');

/** What reviewers have taken out of the guide, so that an older sheet cannot put it back. */
export const withdrawals = sqliteTable('withdrawals', { key: text().primaryKey() });
