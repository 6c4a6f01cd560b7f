import { sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { staleEntries } from '../../models/derived';
import { perDatabase } from '../../models/statements';

const markOne = perDatabase((db) =>
  db
    .insert(staleEntries)
    .values({ id: sql.placeholder('id') })
    .onConflictDoNothing()
    .prepare(),
);

/** Has these guide entries, with their grids and lists, made again before the guide is read. */
export function markStale(db: Db, ids: Iterable<string | null>): void {
  for (const id of ids) if (id) markOne(db).run({ id });
}
