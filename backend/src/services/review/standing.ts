import { sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { sightings, usage } from '../../models/derived';
import { findUsage } from '../derived/usage';
import { findFollowUp } from '../sources/followUps';

/** For a query of `sightings`. */
export const isFromConfirmedClass = sql`(select confirmed from ${usage} where ${usage.userId} = ${sightings.userId})`;

/** Adds what only reviewers are told: whether its class is unconfirmed, and if it was followed up. */
export function withStanding<Item extends { id: string; userId: string }>(db: Db, sighting: Item) {
  return {
    ...sighting,
    unconfirmed: !findUsage(db, sighting.userId)?.confirmed,
    followedUp: findFollowUp(db, sighting.id)?.followedUp,
  };
}
