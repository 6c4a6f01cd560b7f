import { sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { sightings, usage } from '../../models/derived';
import { findUsage } from '../derived/usage';

/** For a query of `sightings`. */
export const isFromConfirmedClass = sql`(select confirmed from ${usage} where ${usage.userId} = ${sightings.userId})`;

/** Marks a sighting whose author is an unconfirmed teacher, or a student of one. */
export function withStanding<Item extends { userId: string }>(db: Db, sighting: Item) {
  return { ...sighting, unconfirmed: !findUsage(db, sighting.userId)?.confirmed };
}
