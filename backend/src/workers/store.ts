import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { Context } from '../context';
import { DATABASE_FILE } from '../installation';
import { openDatabase, withDrizzle, type Db } from '../models/database';

/** All that a worker needs to find the server's data. */
export type StoreAddress = Pick<Context, 'settings' | 'mediaDir' | 'demo'> & { time: Date };

/** Large, and never asked by the guide's rules. */
const LEFT_OUT_OF_COPY = [
  ...['records', 'sightings', 'sighting_cells', 'page_totals', 'usage', 'usage_totals'],
  ...['tokens', 'sign_in_codes', 'attempts', 'guide_entries', 'page_months'],
  ...['result_reports', 'result_months'],
];

export function addressOf({ settings, mediaDir, demo, now }: Context): StoreAddress {
  return { settings, mediaDir, demo, time: now() };
}

const databaseFileOf = ({ settings }: StoreAddress) => join(settings.dataDir, DATABASE_FILE);

async function lend<Result>(
  { time, ...address }: StoreAddress,
  db: Db,
  use: (context: Context) => Promise<Result>,
): Promise<Result> {
  const close = () => void db.$client.close();
  const sendCode = () => Promise.reject(new Error('A worker sends no mail.'));
  try {
    return await use({ ...address, db, now: () => time, sendCode, print: console.log, close });
  } finally {
    close();
  }
}

export function withReadOnlyStore<Result>(
  address: StoreAddress,
  use: (context: Context) => Promise<Result>,
): Promise<Result> {
  return lend(address, withDrizzle(new Database(databaseFileOf(address), { readonly: true })), use);
}

/** A copy in memory, where trial writes hold no lock that the server would wait for. */
export async function withCopyOfGuide<Result>(
  address: StoreAddress,
  use: (context: Context) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(':memory:');
  const client = db.$client;
  client.pragma('foreign_keys = OFF');
  client.prepare('ATTACH ? AS stored').run(databaseFileOf(address));
  const listTables = `SELECT name FROM main.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`;
  const tables = client.prepare(listTables).pluck().all() as string[];
  client.transaction(() => {
    for (const table of tables.filter((name) => !LEFT_OUT_OF_COPY.includes(name))) {
      client.exec(`INSERT OR REPLACE INTO main."${table}" SELECT * FROM stored."${table}"`);
    }
  })();
  client.exec('DETACH stored');
  // Never committed, since a commit would remove the real files that the copy no longer names.
  client.exec('BEGIN');
  return lend(address, db, use);
}
