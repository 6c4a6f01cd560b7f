import { and, eq, inArray, sql } from 'drizzle-orm';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { perDatabase } from '../../models/statements';

const markOne = perDatabase((db) =>
  db
    .update(content)
    .set({ stale: true })
    .where(eq(content.id, sql.placeholder('id')))
    .prepare(),
);

/** Has these species' density grids, or these areas' lists, made again before the guide is read. */
export function markStale(db: Db, ids: Iterable<string>): void {
  for (const id of ids) markOne(db).run({ id });
}

export function markKindsStale(db: Db, kinds: ('species' | 'areas')[]): void {
  db.update(content)
    .set({ stale: true })
    .where(and(inArray(content.kind, kinds), eq(content.stale, false)))
    .run();
}
