import {
  isRestricted,
  mayHave,
  type ContentKind,
  type ContentOf,
  type Page,
  type User,
} from '@field-guide/core';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { content } from '../../models/content';
import { guideEntries } from '../../models/derived';
import { isVisible, refreshGuide } from '../derived/guideEntries';
import { PAGE_SIZE, toPage } from '../paging';
import { notFound } from '../refusals';
import { findContentRow, isLiveContent, wholeContent, type ContentRow } from '../sources/content';
import { shapes } from '../sources/shapes';
import { waitsOutPause, isPausedFor, withoutMaps } from './paused';
import { readerOf } from './readers';

const SHAPE_BYTES_PER_PAGE = 4_000_000;

export function canReadContent(context: Context, id: string, user: User): boolean {
  const row = findContentRow(context.db, id);
  if (!row || row.deleted) return false;
  if (isPausedFor(context.db, user) && waitsOutPause(row.kind, row.body)) return false;
  if (user.role === 'reviewer') return true;
  if (isRestricted(row.body) && !mayHave(readerOf(context, user), row.body)) return false;
  return isVisible(context, id);
}

function withoutConsent<Item extends object>(item: Item, user: User): Item {
  return 'consent' in item && user.role !== 'reviewer' ? { ...item, consent: '' } : item;
}

export function showContent<Kind extends ContentKind>(
  context: Context,
  kind: Kind,
  id: string,
  user: User,
): ContentOf<Kind> {
  const row = findContentRow(context.db, id);
  if (row?.kind !== kind || !canReadContent(context, id, user)) {
    throw notFound('That part of the guide');
  }
  const whole = withoutConsent(wholeContent<Kind>(context.db, row), user);
  return isPausedFor(context.db, user) ? withoutMaps(whole) : whole;
}

export function listContent<Kind extends ContentKind>(
  context: Context,
  kind: Kind,
  user: User,
  after = '',
): Page<ContentOf<Kind>> {
  const { db } = context;
  refreshGuide(context);
  const mayRead = user.role === 'reviewer' ? undefined : eq(guideEntries.visible, true);
  const reader = readerOf(context, user);
  const rowsAfter = (id: string) =>
    db
      .select(getTableColumns(content))
      .from(content)
      .innerJoin(guideEntries, eq(guideEntries.id, content.id))
      .where(and(isLiveContent(kind), mayRead, gt(content.id, id)))
      .orderBy(content.id)
      .limit(PAGE_SIZE + 1)
      .all();
  // What is held back leaves no gap in a page, and is never its cursor.
  const rows: ContentRow[] = [];
  for (let from: string | undefined = after; from !== undefined && rows.length <= PAGE_SIZE;) {
    const batch = rowsAfter(from);
    rows.push(...batch.filter(({ body }) => user.role === 'reviewer' || mayHave(reader, body)));
    from = batch[PAGE_SIZE]?.id;
  }
  let size = 0;
  for (let bytes = 0; size < PAGE_SIZE && rows[size] && bytes < SHAPE_BYTES_PER_PAGE; size++) {
    bytes += shapes.refOf(db, rows[size]!.id)?.bytes ?? 0;
  }
  const page = toPage(rows, (row) => row.id, size);
  const items = page.items.map((row) => withoutConsent(wholeContent<Kind>(db, row), user));
  if (!isPausedFor(db, user)) return { ...page, items };
  return { ...page, items: items.filter((item) => !waitsOutPause(kind, item)).map(withoutMaps) };
}
