import type { OccurrenceReport } from '@field-guide/core/imports';
import { blob, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each imported table that added records. */
export const occurrenceImports = sqliteTable('occurrence_imports', {
  id: text('id').primaryKey(),
  fileName: text('file_name').notNull(),
  importedAt: text('imported_at').notNull(),
  report: text('report', { mode: 'json' }).$type<OccurrenceReport>().notNull(),
});

/**
 * Imported records, packed many to a row. The same record always falls in the same shard, so
 * repeats can be found one small shard at a time.
 */
export const occurrenceBlocks = sqliteTable(
  'occurrence_blocks',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    importId: text('import_id').notNull(),
    speciesId: text('species_id').notNull(),
    shard: integer('shard').notNull(),
    records: blob('records', { mode: 'buffer' }).notNull(),
  },
  (table) => [
    index('occurrence_blocks_shard').on(table.speciesId, table.shard),
    index('occurrence_blocks_import').on(table.importId),
  ],
);
