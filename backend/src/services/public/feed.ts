import { GROUPS, type Group, type PublicLine } from '@field-guide/core';
import { FEED_CURSOR, type Feed } from '@field-guide/core/api/studentPage';
import { and, desc, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { pageTotals, sightings, type SightingRow } from '../../models/derived';
import { publicFormOf } from '../derived/sightings';
import { isLiveContent } from '../sources/content';
import { isStaying } from '../sources/departing';
import { isStudentPagePaused } from '../sources/serverState';
import { summaryByMonth } from './months';
import { publicPictureOf, type Picture } from './pictures';

const LINES_A_PAGE = 50;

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

/** Newest first. A sensitive line has only a month, so it sorts apart from its trip's lines. */
function readLines(context: Context, group: Group | undefined, after: string) {
  const [, date, passed = '0'] = FEED_CURSOR.exec(after) ?? [];
  const rows = context.db
    .select()
    .from(sightings)
    .where(
      and(
        isNotNull(sightings.pageDate),
        isStaying(context.db, sightings.userId),
        group && eq(sightings.speciesGroup, group),
        date ? lte(sightings.pageDate, date) : undefined,
      ),
    )
    .orderBy(desc(sightings.pageDate), desc(sightings.id))
    .limit(LINES_A_PAGE + 1)
    .offset(Number(passed))
    .all();

  const shown = rows.slice(0, LINES_A_PAGE);
  const nextDate = rows[LINES_A_PAGE]?.pageDate;
  const earlier = nextDate === date ? Number(passed) : 0;
  const ofNextDate = shown.filter(({ pageDate }) => pageDate === nextDate).length;
  return {
    items: picturedLines(context, shown),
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
