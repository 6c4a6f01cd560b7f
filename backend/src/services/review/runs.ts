import type { Group, SightingState } from '@field-guide/core';
import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Db } from '../../models/database';
import { sightings } from '../../models/derived';
import { isAmong } from '../../models/statements';
import { isStaying } from '../sources/departing';

/** Some of the sightings. An index can lead with anything here but the condition. */
export interface Part {
  userId?: string;
  classId?: string;
  speciesIds?: string[];
  areaId?: string;
  group?: Group;
  sensitiveItself?: boolean;
  condition?: SQL;
}

/** Sightings that one index holds in order, so a page of them costs the same at any size. */
export type Run = Part & { state: SightingState };

export interface Paging {
  /** By arrival, oldest first. Otherwise by the time observed, newest first. */
  oldestFirst: boolean;
  after: string | undefined;
  limit: number;
}

const ARRIVAL_DIGITS = 16;

/** From the one that narrows the most to the one that narrows the least. */
const COLUMNS = {
  userId: sightings.userId,
  classId: sightings.classId,
  speciesIds: sightings.speciesId,
  areaId: sightings.areaId,
  group: sightings.speciesGroup,
  sensitiveItself: sightings.sensitiveItself,
};

/** A leading + keeps SQLite from choosing the column's index. */
const unindexed = (column: SQLiteColumn) => sql`+${column}`;

export const exceptSpecies = (ids: string[]): Part => ({
  condition: not(isAmong(unindexed(sightings.speciesId), ids)),
});

export function narrowed(run: Run, part: Part): Run {
  const inBoth = run.speciesIds?.filter((id) => part.speciesIds?.includes(id) ?? true);
  const speciesIds = inBoth ?? part.speciesIds;
  return { ...run, ...part, speciesIds, condition: and(run.condition, part.condition) };
}

/** The queue's index holds in order those that are sensitive themselves, and the rest apart. */
function withAnIndex(run: Run): Run[] {
  const needsSplit =
    run.state === 'submitted' && !run.speciesIds && run.sensitiveItself === undefined;
  return needsSplit ? [false, true].map((sensitiveItself) => ({ ...run, sensitiveItself })) : [run];
}

function matchesOf(run: Run): SQL[] {
  return Object.entries(COLUMNS)
    .map(([name, column]) => ({ column, value: run[name as keyof typeof COLUMNS] }))
    .filter(({ value }) => value !== undefined)
    .map(({ column, value }, rank) => {
      const left = rank === 0 ? sql`${column}` : unindexed(column);
      if (Array.isArray(value)) return isAmong(left, value);
      return eq(left, typeof value === 'boolean' ? Number(value) : value);
    });
}

function readKeys(db: Db, run: Run, { oldestFirst, after, limit }: Paging): string[] {
  const matches = [eq(sightings.state, run.state), ...matchesOf(run), run.condition];
  // An author chooses the time of a sighting, so it gives no place in the queue.
  const rank = oldestFirst ? sightings.arrival : sightings.observedAt;
  if (after) {
    const [last, id = ''] = after.split('_');
    const beyond = sql.raw(oldestFirst ? '>' : '<');
    matches.push(sql`(${rank}, ${sightings.id}) ${beyond} (${last}, ${id})`);
  }
  const order = oldestFirst ? asc : desc;
  return db
    .select({ rank, id: sightings.id })
    .from(sightings)
    .where(and(...matches, isStaying(db, sightings.userId)))
    .orderBy(order(rank), order(sightings.id))
    .limit(limit)
    .all()
    .map((row) => `${String(row.rank).padStart(ARRIVAL_DIGITS, '0')}_${row.id}`);
}

/** The keys (`arrival_id` or `observedAt_id`) of each run's next sightings. They sort as these do. */
export function nextKeys(db: Db, runs: Run[], paging: Paging): string[] {
  const keys = runs
    .filter(({ speciesIds }) => speciesIds?.length !== 0)
    .flatMap(withAnIndex)
    .flatMap((run) => readKeys(db, run, paging));
  return [...new Set(keys)];
}
