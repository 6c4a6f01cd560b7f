import { GROUPS, monthOfDate, type Group, type PublicLine } from '@field-guide/core';
import { FEED_CURSOR, type Feed } from '@field-guide/core/api/studentPage';
import { and, between, desc, eq, gt, isNotNull, lt, lte, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { pageTotals, sightings, type SightingRow } from '../../models/derived';
import { isAmong } from '../../models/statements';
import { findSightingRow, publicFormOf } from '../derived/sightings';
import { flaggedSpecies, isLiveContent } from '../sources/content';
import { isStaying } from '../sources/departing';
import { isStudentPagePaused } from '../sources/serverState';
import { summaryByMonth } from './months';
import { publicPictureOf, type Picture } from './pictures';

const LINES_A_PAGE = 50;
const END_OF_TIME = '9999-12';

export type PicturedLine = PublicLine & { picture: Picture | null };
export type PicturedFeed = Omit<Feed, 'items'> & { items: PicturedLine[] };

function picturedLines(context: Context, rows: SightingRow[]): PicturedLine[] {
  const speciesIds = [...new Set(rows.map(({ speciesId }) => speciesId))];
  const pictures = new Map(speciesIds.map((id) => [id, publicPictureOf(context.db, id)]));
  return rows.flatMap((row) => {
    const line = publicFormOf(context, row)?.line;
    return line ? { ...line, picture: pictures.get(row.speciesId) ?? null } : [];
  });
}

/** The month in which a full page is reached, counting only those before `month`. Else ''. */
function monthThatFillsPage(db: Db, isListed: SQL | undefined, month: string): string {
  const line = db
    .select({ date: sightings.pageDate })
    .from(sightings)
    .where(and(isListed, lt(sightings.pageDate, month)))
    .orderBy(desc(sightings.pageDate))
    .limit(1)
    .offset(LINES_A_PAGE)
    .get();
  return monthOfDate(line?.date ?? '');
}

/**
 * Newest first. A sensitive line has only a month, so it sorts apart from its trip's lines. No index
 * holds that order, but a line never leaves its month, so only the page's months are sorted.
 */
function readPlaces(db: Db, group: Group | undefined, until: string, passed: number) {
  const { id, pageDate, speciesId } = sightings;
  const isSensitive = isAmong(speciesId, flaggedSpecies(db).sensitiveIds);
  const date = sql<string>`iif(${isSensitive}, substr(${pageDate}, 1, ${'YYYY-MM'.length}), ${pageDate})`;
  const isListed = and(
    isNotNull(pageDate),
    isStaying(db, sightings.userId),
    group && eq(sightings.speciesGroup, group),
  );
  const lastMonth = monthOfDate(until);
  const firstMonth = monthThatFillsPage(db, isListed, lastMonth);
  return db
    .select({ id, date })
    .from(sightings)
    .where(and(isListed, between(pageDate, firstMonth, `${lastMonth}-31`), lte(date, until)))
    .orderBy(desc(date), desc(id))
    .limit(LINES_A_PAGE + 1)
    .offset(passed)
    .all();
}

function readLines(context: Context, group: Group | undefined, after: string) {
  const [, date = END_OF_TIME, passed = '0'] = FEED_CURSOR.exec(after) ?? [];
  const places = readPlaces(context.db, group, date, Number(passed));

  const shown = places.slice(0, LINES_A_PAGE);
  const nextDate = places[LINES_A_PAGE]?.date;
  const earlier = nextDate === date ? Number(passed) : 0;
  const ofNextDate = shown.filter((place) => place.date === nextDate).length;
  const rows = shown.map(({ id }) => findSightingRow(context.db, id)!);
  return {
    items: picturedLines(context, rows),
    next: nextDate ? `${nextDate}.${earlier + ofNextDate}` : null,
  };
}

/** In one query, as any save of a species empties the cache of them all. */
function totalsBySpecies(db: Db) {
  return db
    .select({
      speciesId: pageTotals.speciesId,
      lines: pageTotals.lines,
      animals: pageTotals.animals,
      speciesGroup: sql<Group | null>`${content.body} ->> 'group'`,
    })
    .from(pageTotals)
    .leftJoin(content, and(eq(content.id, pageTotals.speciesId), isLiveContent('species')))
    .where(gt(pageTotals.lines, 0))
    .all();
}

export function readFeed(
  context: Context,
  { group, after = '' }: { group?: Group; after?: string },
): PicturedFeed {
  const { db } = context;
  const totals = { sightings: 0, animals: 0, species: 0 };
  const sightingsByGroup = Object.fromEntries(
    GROUPS.map((each) => [each, 0]),
  ) as Feed['sightingsByGroup'];
  if (isStudentPagePaused(db))
    return { items: [], next: null, totals, sightingsByGroup, months: [], paused: true };

  const speciesIds: string[] = [];
  for (const { speciesId, speciesGroup, lines, animals } of totalsBySpecies(db)) {
    if (speciesGroup) sightingsByGroup[speciesGroup] += lines;
    if (group && speciesGroup !== group) continue;
    totals.sightings += lines;
    totals.animals += animals;
    if (speciesGroup) totals.species++;
    speciesIds.push(speciesId);
  }
  const months = summaryByMonth(db, speciesIds);
  return { ...readLines(context, group, after), totals, sightingsByGroup, months, paused: false };
}
