import { and, inArray, not, sql, type SQL } from 'drizzle-orm';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { sightings } from '../../models/derived';
import { perDatabase } from '../../models/statements';
import { isLiveContent } from '../sources/content';
import { isFromConfirmedClass } from './standing';

const alertSpecies = perDatabase((db) =>
  db
    .select({ id: content.id })
    .from(content)
    .where(and(isLiveContent('species'), sql`${content.body} ->> 'alert'`))
    .prepare(),
);

/** Conditions on `sightings` that part them by urgency. Null if no species is an alert. */
export function alertConditions(db: Db) {
  const ids = alertSpecies(db)
    .all()
    .map(({ id }) => id);
  if (ids.length === 0) return null;
  const isAlert = inArray(sightings.speciesId, ids);
  const isConfirmed = sql`coalesce(${isFromConfirmedClass}, false)`;
  return {
    confirmed: and(isAlert, isConfirmed)!,
    unconfirmed: and(isAlert, not(isConfirmed))!,
    noAlert: not(inArray(sql`coalesce(${sightings.speciesId}, '')`, ids)),
  };
}

/** The parts of a reviewer's queue, in order. Anyone can start a class, so its alerts are second. */
export function queueTiers(db: Db): (SQL | undefined)[] {
  const conditions = alertConditions(db);
  if (!conditions) return [sql`false`, sql`false`, undefined];
  return [conditions.confirmed, conditions.unconfirmed, conditions.noAlert];
}
