import type Database from 'better-sqlite3';

/**
 * Brings a database from the schema before it to its own, inside a transaction. It uses plain SQL
 * and no model or service, since those describe the newest schema. Derived tables may be left
 * empty: they are rebuilt after the last step.
 */
export type Step = (client: Database.Database) => void;

export type Body = Record<string, unknown>;

const BATCH_SIZE = 2000;

/**
 * Rewrites each live body of a kind; `rewrite` gives the same object back to leave one alone.
 * Devices get the changed records at their next sync.
 */
export function rewriteBodies(
  client: Database.Database,
  table: 'content' | 'records',
  kind: string,
  rewrite: (body: Body) => Body,
): void {
  const read = client.prepare<[string, number], { rowid: number; body: string }>(
    `select rowid, body from ${table} where +kind = ? and not deleted and rowid > ?
     order by rowid limit ${BATCH_SIZE}`,
  );
  const write = client.prepare(`update ${table} set body = ? where rowid = ?`);
  const nextSeq = client.prepare(`update meta set value = value + 1 where key = 'seq'`);
  const markChanged = client.prepare(
    `update records set seq = (select value from meta where key = 'seq') where rowid = ?`,
  );

  for (let rows = read.all(kind, 0); rows.length > 0; rows = read.all(kind, rows.at(-1)!.rowid)) {
    for (const { rowid, body } of rows) {
      const before = JSON.parse(body) as Body;
      const after = rewrite(before);
      if (after === before) continue;
      write.run(JSON.stringify(after), rowid);
      if (table === 'content') continue;
      nextSeq.run();
      markChanged.run(rowid);
    }
  }
}
