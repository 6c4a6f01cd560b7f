import { and, eq, getTableColumns, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

/** Makes something once for each database. Preparing a query costs far more than running it. */
export function perDatabase<Made>(make: (db: Db) => Made): (db: Db) => Made {
  const made = new WeakMap<Db, Made>();
  return (db) => {
    if (!made.has(db)) made.set(db, make(db));
    return made.get(db)!;
  };
}

/** A prepared look-up of one row by a unique column. */
export function rowFinder<Table extends SQLiteTable>(table: Table, key: SQLiteColumn) {
  const statement = perDatabase((db) =>
    db
      .select()
      .from(table)
      .where(eq(key, sql.placeholder('value')))
      .prepare(),
  );
  return (db: Db, value: string) =>
    statement(db).get({ value }) as Table['$inferSelect'] | undefined;
}

/** A prepared insert of a whole row, which replaces the row that has the same key. */
export function rowWriter<Table extends SQLiteTable>(table: Table, key: SQLiteColumn[]) {
  const statement = perDatabase((db) => {
    const values: Record<string, unknown> = {};
    const set: Record<string, SQL> = {};
    for (const [name, column] of Object.entries(getTableColumns(table))) {
      values[name] = sql.placeholder(name);
      const stored = name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
      if (!key.includes(column)) set[name] = sql`excluded.${sql.identifier(stored)}`;
    }
    return db
      .insert(table)
      .values(values as SQLiteInsertValue<Table>)
      .onConflictDoUpdate({ target: key, set: set as object })
      .prepare();
  });
  return (db: Db, row: Table['$inferSelect']) => void statement(db).run(row);
}

/** Like `inArray`, but never null, and as quick to prepare for hundreds of values as for one. */
export const isAmong = (column: SQLWrapper, values: string[]) =>
  sql`(${column} is not null and ${column} in (select value from json_each(${JSON.stringify(values)})))`;

const BATCH_SIZE = 2000;

/** Reads in batches, which keeps memory flat and lets the caller write as it goes. */
export function* rowsWhere<Table extends SQLiteTable>(db: Db, table: Table, condition?: SQL) {
  const rowid = sql<number>`rowid`;
  for (let after = 0; ;) {
    const batch = db
      .select({ rowid, row: table as SQLiteTable })
      .from(table as SQLiteTable)
      .where(and(condition, gt(rowid, after)))
      .orderBy(rowid)
      .limit(BATCH_SIZE)
      .all();
    for (const { row } of batch) yield row as Table['$inferSelect'];
    if (batch.length < BATCH_SIZE) return;
    after = batch.at(-1)!.rowid;
  }
}
