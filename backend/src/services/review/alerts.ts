import { not, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { flaggedSpecies } from '../sources/content';
import { exceptSpecies, type Part } from './runs';
import { isFromConfirmedClass } from './standing';

const isConfirmed = sql`coalesce(${isFromConfirmedClass}, false)`;

/** Conditions on `sightings`. Anyone can start a class, so an unconfirmed one's alerts are second. */
export const STANDINGS = { confirmed: isConfirmed, unconfirmed: not(isConfirmed) };

/** The parts of a reviewer's queue, in order. */
export function queueTiers(db: Db): Part[] {
  const { alertIds } = flaggedSpecies(db);
  return [
    { speciesIds: alertIds, condition: STANDINGS.confirmed },
    { speciesIds: alertIds, condition: STANDINGS.unconfirmed },
    exceptSpecies(alertIds),
  ];
}
