import { localDate, spellDate, type User } from '@field-guide/core';
import type { ResultFilters } from '@field-guide/core/schemas/results';

import type { Context } from '../../../context';
import { allContent, findSpeciesFacts } from '../../sources/content';
import { BYTE_ORDER_MARK, csvRows } from '../csv';
import { drawPage } from './page';
import { readableAreas, readResults } from './read';
import { readableClasses } from './scope';
import { NOT_A_CENSUS, tablesOf } from './tables';

/** Says which reports a file holds, since it is read away from the filters. */
function captionOf({ db, settings, now }: Context, user: User, filters: ResultFilters): string {
  const { speciesId, group, areaId, classId, from, to } = filters;
  const classes = readableClasses(db, user).filter(({ id }) => !classId || id === classId);
  const area = readableAreas(db, user).find(({ id }) => id === areaId);
  const isEveryone = user.role === 'reviewer' && !classId;
  const parts = [
    isEveryone ? 'All classes' : classes.map(({ name }) => name).join(', '),
    speciesId && (findSpeciesFacts(db, speciesId)?.commonName ?? 'One species'),
    group && `Group: ${group}`,
    areaId && (area?.name ?? 'One area'),
    from && `From ${spellDate(from)}`,
    to && `To ${spellDate(to)}`,
    `Made on ${spellDate(localDate(now(), settings.timeZone))}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function resultsCsv(context: Context, user: User, filters: ResultFilters): string {
  const tables = Object.values(tablesOf(readResults(context, user, filters)));
  const rows = [
    ['Results', captionOf(context, user, filters)],
    [NOT_A_CENSUS],
    ...tables.flatMap(({ title, columns, rows }) => [[], [title], columns, ...rows]),
  ];
  return BYTE_ORDER_MARK + csvRows(rows);
}

export function resultsPage(context: Context, user: User, filters: ResultFilters): string {
  const { db } = context;
  return drawPage(readResults(context, user, filters), captionOf(context, user, filters), {
    areas: readableAreas(db, user),
    layers: allContent(db, 'map-layers'),
  });
}
