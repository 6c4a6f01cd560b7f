import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { media } from '../../models/media';
import { records } from '../../models/records';
import { perDatabase } from '../../models/statements';
import { classesOfTeacher } from '../derived/classes';
import { indexRecord } from '../derived/follow';
import { inSlices } from '../derived/slices';
import { dissolveClass } from '../school/classes';
import { departingIds } from '../sources/departing';
import {
  deletionOf,
  findRecordRow,
  forgetDeletionsOf,
  forgetRecord,
  storeDeletion,
} from '../sources/records';
import { writeList } from '../sources/serverState';

const ROWS_A_STEP = 20;

const statements = perDatabase((db) => {
  const ownerId = sql.placeholder('ownerId');
  const someFiles = db
    .select({ url: media.url })
    .from(media)
    .where(eq(media.ownerId, ownerId))
    .limit(ROWS_A_STEP);
  return {
    someRecords: db
      .select()
      .from(records)
      .where(and(eq(records.ownerId, ownerId), ne(records.kind, 'classes')))
      .limit(ROWS_A_STEP)
      .prepare(),
    releaseSomeFiles: db
      .update(media)
      .set({ ownerId: null, released: true })
      .where(inArray(media.url, someFiles))
      .prepare(),
  };
});

/** Ends a person's classes, and puts all else of theirs out of sight until it is erased. */
export function beginErasing(context: Context, ownerId: string): void {
  const { db } = context;
  for (const { id } of classesOfTeacher(db, ownerId)) {
    const row = findRecordRow(db, id)!;
    indexRecord(context, storeDeletion(db, row, deletionOf(row.body)));
    dissolveClass(context, id);
  }
  writeList(db, 'departing', [...departingIds(db), ownerId]);
}

/**
 * Tells whether there may be more. In the end nothing stays, but for a bare deletion of each class
 * that students still count with.
 */
export function eraseSome(context: Context): boolean {
  const { db } = context;
  const [ownerId, ...others] = departingIds(db);
  if (!ownerId) return false;
  const { someRecords, releaseSomeFiles } = statements(db);
  const rows = someRecords.all({ ownerId });
  for (const row of rows) indexRecord(context, forgetRecord(db, row));
  if (rows.length > 0) return true;
  if (releaseSomeFiles.run({ ownerId }).changes > 0) return true;
  forgetDeletionsOf(db, ownerId);
  writeList(db, 'departing', others);
  return others.length > 0;
}

export async function finishErasing(context: Context): Promise<void> {
  if (departingIds(context.db).length > 0) await inSlices(context, () => eraseSome(context));
}
