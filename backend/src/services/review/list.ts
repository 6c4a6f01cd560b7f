import {
  readableScopes,
  SIGHTING_STATES,
  type SightingWithByline,
  type Page,
  type Scope,
  type Sighting,
  type SightingFilters,
  type User,
} from '@field-guide/core';

import type { Db } from '../../models/database';
import { toPage } from '../paging';
import { viewerOf } from '../school/classes';
import { flaggedSpecies } from '../sources/content';
import { findRecordRow } from '../sources/records';
import { queueTiers } from './alerts';
import { withByline } from './decide';
import { exceptSpecies, narrowed, nextKeys, type Paging, type Part, type Run } from './runs';
import { isFromConfirmedClass } from './standing';

const SIGHTINGS_PER_PAGE = 50;

function runsOf(scope: Scope, wanted: Run): Run[] {
  const run = { ...wanted, userId: scope.ownerId };
  if (!scope.classIds) return [run];
  return scope.classIds
    .filter((classId) => classId === (wanted.classId ?? classId))
    .map((classId) => ({ ...run, classId }));
}

/** A report is sensitive in itself, or by its species. */
function partsOfSection(db: Db, sensitive: SightingFilters['sensitive']): Part[] {
  if (!sensitive) return [{}];
  const { sensitiveIds } = flaggedSpecies(db);
  return sensitive === 'true'
    ? [{ sensitiveItself: true }, { speciesIds: sensitiveIds }]
    : [{ sensitiveItself: false, ...exceptSpecies(sensitiveIds) }];
}

function readableRuns(db: Db, user: User, filters: SightingFilters): Run[] {
  const { classId, speciesId, areaId, group, classes } = filters;
  const wanted = {
    classId,
    speciesIds: speciesId ? [speciesId] : undefined,
    areaId,
    group,
    condition: classes === 'confirmed' ? isFromConfirmedClass : undefined,
  };
  const viewer = viewerOf(db, user);
  const parts = partsOfSection(db, filters.sensitive);
  return (filters.state ? [filters.state] : SIGHTING_STATES).flatMap((state) =>
    readableScopes('sightings', viewer, state)
      .flatMap((scope) => runsOf(scope, { ...wanted, state }))
      .flatMap((run) => parts.map((part) => narrowed(run, part))),
  );
}

/** In a reviewer's queue, each key begins with the digit of its tier. */
function nextQueueKeys(db: Db, runs: Run[], paging: Paging): string[] {
  const reached = Number(paging.after?.[0] ?? 0);
  const keys: string[] = [];
  for (const [digit, tier] of queueTiers(db).entries()) {
    if (digit < reached || keys.length >= paging.limit) continue;
    const after = digit === reached ? paging.after?.slice(1) : undefined;
    const inTier = runs.map((run) => narrowed(run, tier));
    keys.push(...nextKeys(db, inTier, { ...paging, after }).map((key) => `${digit}${key}`));
  }
  return keys;
}

export function listSightings(
  db: Db,
  user: User,
  { after, ...filters }: SightingFilters & { after?: string },
): Page<SightingWithByline> {
  const oldestFirst = filters.state === 'submitted';
  const isQueue = oldestFirst && user.role === 'reviewer';
  const paging = { oldestFirst, after, limit: SIGHTINGS_PER_PAGE + 1 };
  const runs = readableRuns(db, user, filters);
  const keys = (isQueue ? nextQueueKeys : nextKeys)(db, runs, paging).sort();
  const page = toPage(oldestFirst ? keys : keys.reverse(), (key) => key, SIGHTINGS_PER_PAGE);
  const read = (key: string) => findRecordRow(db, key.split('_')[1]!)!.body as Sighting;
  return { ...page, items: page.items.map((key) => withByline(db, read(key))) };
}
