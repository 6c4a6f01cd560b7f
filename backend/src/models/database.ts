import { existsSync } from 'node:fs';

import Database from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { SetupError } from '../settings';
import { STEPS } from './migrations';

/** The number of steps that this release has. A database keeps its own in `user_version`. */
export const SCHEMA_VERSION = STEPS.length;

export const withDrizzle = (client: Database.Database) => drizzle({ client, casing: 'snake_case' });
export type Db = ReturnType<typeof withDrizzle>;

/** Called with an older release's database, before anything in it is changed. */
export type BeforeMigration = (client: Database.Database, version: number) => Promise<void> | void;

const versionOf = (client: Database.Database) =>
  client.pragma('user_version', { simple: true }) as number;

/** Reads the file without changing it, and refuses one that this release cannot open. */
export function checkSchemaVersion(file: string): number {
  let client: Database.Database | undefined;
  let version: number;
  try {
    client = new Database(file, { readonly: true });
    version = versionOf(client);
  } catch (error) {
    throw new SetupError(`${file} cannot be opened: ${(error as Error).message}.`);
  } finally {
    client?.close();
  }
  if (version > SCHEMA_VERSION) {
    throw new SetupError(
      `This data is from a newer release (schema ${version}; this one reads up to ${SCHEMA_VERSION}). Upgrade field-guide to open it.`,
    );
  }
  return version;
}

function migrate(client: Database.Database): void {
  const applyAll = client.transaction(() => {
    // Read under the lock, as another command may be starting on the same folder.
    for (const step of STEPS.slice(versionOf(client))) step(client);
    client.pragma(`user_version = ${SCHEMA_VERSION}`);
  });
  applyAll.immediate();
}

export async function openDatabase(file: string, beforeMigration?: BeforeMigration): Promise<Db> {
  const version = existsSync(file) ? checkSchemaVersion(file) : 0;
  const client = new Database(file);
  client.pragma('journal_mode = WAL');
  client.pragma('synchronous = FULL');
  // What a user deletes is overwritten, not left in the file's free pages.
  client.pragma('secure_delete = ON');
  // Each write of a shared commit has a savepoint, whose journal would otherwise be a file.
  client.pragma('temp_store = MEMORY');
  if (version < SCHEMA_VERSION) {
    if (version > 0) await beforeMigration?.(client, version);
    // A migration that rebuilds a table must not set off its cascades.
    client.pragma('foreign_keys = OFF');
    migrate(client);
  }
  client.pragma('foreign_keys = ON');
  return withDrizzle(client);
}
