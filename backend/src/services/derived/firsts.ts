import { instantOfWallClock, wallClock } from '@field-guide/core';
import { and, eq, gte, isNotNull, isNull, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { sightings } from '../../models/derived';
import { perDatabase } from '../../models/statements';
import { isGuidePaused } from '../sources/serverState';
import { publicFormOf } from './sightings';

const statements = perDatabase((db) => {
  const countsThisYear = and(
    eq(sightings.state, 'approved'),
    isNull(sightings.withdrawnAt),
    gte(sightings.observedAt, sql.placeholder('newYear')),
  );
  return {
    // Without the +, SQLite may walk everyone's sightings by these columns' indexes.
    own: db
      .select()
      .from(sightings)
      .where(
        and(
          eq(sightings.userId, sql.placeholder('userId')),
          countsThisYear,
          sql`+${sightings.sensitiveItself} = 0`,
          isNotNull(sql`+${sightings.speciesId}`),
          isNotNull(sql`+${sightings.areaId}`),
        ),
      )
      .prepare(),
    earlier: db
      .select({ id: sightings.id })
      .from(sightings)
      .where(
        and(
          eq(sightings.speciesId, sql.placeholder('speciesId')),
          countsThisYear,
          lt(sightings.observedAt, sql.placeholder('observedAt')),
          sql`+${sightings.areaId} = ${sql.placeholder('areaId')}`,
        ),
      )
      .limit(1)
      .prepare(),
  };
});

/**
 * The ids of a person's sightings that are their species' first at their area this year. It is
 * never stored, as anyone's review can change it. A sighting whose place is withheld is never a
 * first, but an earlier one still makes a later claim untrue.
 */
export function firstsOf(context: Context, userId: string): string[] {
  const { db, settings } = context;
  if (isGuidePaused(db)) return [];
  const year = wallClock(context.now(), settings.timeZone).year();
  const newYear = instantOfWallClock(`${year}-01-01`, settings.timeZone);
  const { own, earlier } = statements(db);
  return own
    .all({ userId, newYear })
    .filter((row) => !earlier.get({ ...row, newYear }) && publicFormOf(context, row)?.areaId)
    .map(({ id }) => id);
}
