import {
  readableScopes,
  SIGHTING_STATES,
  type SightingWithByline,
  type Page,
  type Scope,
  type Sighting,
  type SightingFilters,
  type SightingState,
  type User,
} from '@field-guide/core';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { sightings } from '../../models/derived';
import { toPage } from '../paging';
import { viewerOf } from '../school/classes';
import { isStaying } from '../sources/departing';
import { findRecordRow } from '../sources/records';
import { queueTiers } from './alerts';
import { withByline } from './decide';
import { isFromConfirmedClass } from './standing';

const SIGHTINGS_PER_PAGE = 50;

/** From the one that narrows the most to the one that narrows the least. */
const COLUMNS = {
  userId: sightings.userId,
  classId: sightings.classId,
  speciesId: sightings.speciesId,
  areaId: sightings.areaId,
  group: sightings.speciesGroup,
};

/** A run of sightings that one index holds in order, so a page of it costs the same at any size. */
type Run = SightingFilters & { state: SightingState; userId?: string; tier?: SQL };

function runsOf(scope: Scope, wanted: Run): Run[] {
  const run = { ...wanted, userId: scope.ownerId };
  if (!scope.classIds) return [run];
  return scope.classIds
    .filter((classId) => classId === (wanted.classId ?? classId))
    .map((classId) => ({ ...run, classId }));
}

/** The queue's index holds each of its two sections in order, and not the whole. */
function bySection(run: Run): Run[] {
  if (run.state !== 'submitted' || run.sensitive) return [run];
  return (['false', 'true'] as const).map((sensitive) => ({ ...run, sensitive }));
}

const ARRIVAL_DIGITS = 16;

/** The keys (`arrival_id` in the queue, otherwise `observedAt_id`) of a run's next sightings, which sort as they do. */
function nextKeys(db: Db, run: Run, oldestFirst: boolean, after: string | undefined): string[] {
  const matches = Object.entries(COLUMNS)
    .map(([name, column]) => ({ column, value: run[name as keyof typeof COLUMNS] }))
    .filter(({ value }) => value !== undefined)
    // A leading + keeps SQLite from choosing a later column's index.
    .map(({ column, value }, rank) => eq(rank === 0 ? sql`${column}` : sql`+${column}`, value));
  if (run.sensitive) {
    const column =
      matches.length === 0 ? sql`${sightings.sensitive}` : sql`+${sightings.sensitive}`;
    matches.push(eq(column, Number(run.sensitive === 'true')));
  }
  if (run.classes === 'confirmed') matches.push(isFromConfirmedClass);
  if (run.tier) matches.push(run.tier);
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
    .where(and(eq(sightings.state, run.state), isStaying(db, sightings.userId), ...matches))
    .orderBy(order(rank), order(sightings.id))
    .limit(SIGHTINGS_PER_PAGE + 1)
    .all()
    .map((row) => `${String(row.rank).padStart(ARRIVAL_DIGITS, '0')}_${row.id}`);
}

/** The same for a reviewer's queue, where each key begins with the digit of its tier. */
function nextQueueKeys(db: Db, run: Run, after: string | undefined): string[] {
  const reached = after ? Number(after[0]) : 0;
  return queueTiers(db).flatMap((tier, digit) => {
    if (digit < reached) return [];
    const keys = nextKeys(
      db,
      { ...run, tier },
      true,
      digit === reached ? after?.slice(1) : undefined,
    );
    return keys.map((key) => `${digit}${key}`);
  });
}

export function listSightings(
  db: Db,
  user: User,
  { after, ...filters }: SightingFilters & { after?: string },
): Page<SightingWithByline> {
  const oldestFirst = filters.state === 'submitted';
  const isQueue = oldestFirst && user.role === 'reviewer';
  const viewer = viewerOf(db, user);
  const found = (filters.state ? [filters.state] : SIGHTING_STATES).flatMap((state) =>
    readableScopes('sightings', viewer, state)
      .flatMap((scope) => runsOf(scope, { ...filters, state }))
      .flatMap(bySection)
      .flatMap((run) =>
        isQueue ? nextQueueKeys(db, run, after) : nextKeys(db, run, oldestFirst, after),
      ),
  );
  const keys = [...new Set(found)].sort();
  const page = toPage(oldestFirst ? keys : keys.reverse(), (key) => key, SIGHTINGS_PER_PAGE);
  const read = (key: string) => findRecordRow(db, key.split('_')[1]!)!.body as Sighting;
  return { ...page, items: page.items.map((key) => withByline(db, read(key))) };
}
