import { notInArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Db } from '../../models/database';
import { readList } from './serverState';

// A deleted person's records take a while to erase. Whatever shows records leaves theirs out.

export const departingIds = (db: Db) => readList(db, 'departing');

export const isDeparting = (db: Db, userId: string) => departingIds(db).includes(userId);

/** A condition on a column of owners. It is absent, and so free, while nobody is being erased. */
export function isStaying(db: Db, owner: SQLiteColumn) {
  const ids = departingIds(db);
  return ids.length > 0 ? notInArray(sql`+${owner}`, ids) : undefined;
}
