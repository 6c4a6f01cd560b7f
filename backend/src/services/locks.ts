import Database from 'better-sqlite3';

// A lock is a transaction on an empty SQLite file. The system frees it however its process ends,
// and it needs no room on the disk.

/** A connection that is collected as garbage would give up its lock. */
const locks = new Set<Database.Database>();

const STATEMENTS = {
  alone: 'BEGIN EXCLUSIVE',
  shared: 'BEGIN; SELECT count(*) FROM sqlite_master',
};

/** Gives the function that frees the lock, or null if another holder is in the way. */
export function takeLock(file: string, how: keyof typeof STATEMENTS, waitMs: number) {
  const client = new Database(file, { timeout: waitMs });
  try {
    client.pragma('journal_mode = MEMORY');
    client.exec(STATEMENTS[how]);
  } catch (error) {
    client.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return null;
    throw error;
  }
  locks.add(client);
  return () => {
    locks.delete(client);
    client.close();
  };
}
