import type { Db } from './database';

/** The log keeps old pages, deleted text and all, until something happens to overwrite them. */
export function emptyWriteAheadLog({ $client: client }: Db): void {
  const patience = client.pragma('busy_timeout', { simple: true }) as number;
  // To wait for a backup that is reading would stop every request. The next call will do it.
  client.pragma('busy_timeout = 0');
  try {
    client.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    client.pragma(`busy_timeout = ${patience}`);
  }
}
