import type { AnyRecord, Byline, Deletion, RecordKind } from '@field-guide/core';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What is fixed when a reviewer approves a sighting, and is not part of the author's record. */
export interface Approval {
  byline: Byline;
}

/** What students and teachers write, of every kind. */
export const records = sqliteTable(
  'records',
  {
    id: text().primaryKey(),
    kind: text().$type<RecordKind>().notNull(),
    ownerId: text().notNull(),
    /** The class that it was made in; for a class, its own id. */
    classId: text(),
    /** Rises with every change on the server, so that a sync can start where the last one ended. */
    seq: integer().notNull(),
    /** Its `seq` when it first came as more than a draft. No date that an author types moves it. */
    arrival: integer().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    body: text({ mode: 'json' }).$type<AnyRecord | Deletion>().notNull(),
    approval: text({ mode: 'json' }).$type<Approval | null>(),
  },
  (table) => [
    index('records_by_owner').on(table.ownerId, table.seq),
    index('records_by_class').on(table.classId, table.kind, table.seq),
  ],
);
