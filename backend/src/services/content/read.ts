import type {
  Area,
  ContentKind,
  ContentOf,
  Deletion,
  Page,
  Species,
  User,
} from '@field-guide/core';
import { and, eq, gt } from 'drizzle-orm';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { perDatabase, rowFinder } from '../../models/statements';
import { PAGE_SIZE, toPage } from '../paging';
import { idTaken } from '../refusals';
import { readState } from '../serverState';
import { guideFileRef, joinShape } from './shapes';

const SHAPE_BYTES_PER_PAGE = 4_000_000;

export type ContentRow = typeof content.$inferSelect;
/** A species without its range, which is slow to read. */
export type SpeciesFacts = Omit<Species, 'rangePolygon'>;

export const findContentRow = rowFinder(content, content.id);

export function isReadableBy(row: ContentRow | undefined, user: User): boolean {
  return row !== undefined && !row.deleted && (row.visible || user.role === 'reviewer');
}

const wholeRecord = <Kind extends ContentKind>(db: Db, row: ContentRow) =>
  joinShape(db, row.kind, row.id, row.body) as ContentOf<Kind>;

/** What is stored under an id: the record, its Deletion, or nothing. */
export function readContent<Kind extends ContentKind>(
  db: Db,
  kind: Kind,
  id: string,
): ContentOf<Kind> | Deletion | undefined {
  const row = findContentRow(db, id);
  if (!row) return undefined;
  if (row.kind !== kind) throw idTaken();
  return row.deleted ? (row.body as Deletion) : wholeRecord<Kind>(db, row);
}

const isLive = (kind: ContentKind) => and(eq(content.kind, kind), eq(content.deleted, false));

const liveRows = (db: Db, kind: ContentKind) =>
  db.select().from(content).where(isLive(kind)).orderBy(content.id).all();

/** Every live record of a kind, published or not. */
export function allContent<Kind extends ContentKind>(db: Db, kind: Kind): ContentOf<Kind>[] {
  return liveRows(db, kind).map((row) => wholeRecord<Kind>(db, row));
}

export function allSpeciesFacts(db: Db): SpeciesFacts[] {
  return liveRows(db, 'species').map((row) => row.body as SpeciesFacts);
}

/** Keeps something in memory until any process changes the stamp. */
function keptUntil<Kept>(key: 'speciesStamp' | 'areasStamp', read: (db: Db) => Kept) {
  const cacheOf = perDatabase((): { stamp?: string; kept?: Kept } => ({}));
  return (db: Db): Kept => {
    const cache = cacheOf(db);
    const stamp = readState(db, key);
    if (cache.stamp !== stamp) Object.assign(cache, { stamp, kept: read(db) });
    return cache.kept!;
  };
}

const knownSpecies = keptUntil('speciesStamp', () => new Map<string, SpeciesFacts>());

export function findSpeciesFacts(db: Db, id: string | null): SpeciesFacts | null {
  if (id === null) return null;
  const known = knownSpecies(db);
  const row = known.has(id) ? undefined : findContentRow(db, id);
  if (row?.kind === 'species' && !row.deleted) known.set(id, row.body as SpeciesFacts);
  return known.get(id) ?? null;
}

export function childrenOf(db: Db, parentId: string): ContentRow[] {
  return db.select().from(content).where(eq(content.parentId, parentId)).all();
}

/** Every sighting is tested against these. */
export const allAreas = keptUntil('areasStamp', (db): Area[] => allContent(db, 'areas'));

export function findArea(db: Db, id: string | null): Area | null {
  return (id && allAreas(db).find((area) => area.id === id)) || null;
}

export function listContent<Kind extends ContentKind>(
  db: Db,
  kind: Kind,
  user: User,
  after = '',
): Page<ContentOf<Kind>> {
  const mayRead = user.role === 'reviewer' ? undefined : eq(content.visible, true);
  const rows = db
    .select()
    .from(content)
    .where(and(isLive(kind), mayRead, gt(content.id, after)))
    .orderBy(content.id)
    .limit(PAGE_SIZE + 1)
    .all();
  let size = 0;
  for (let bytes = 0; size < PAGE_SIZE && rows[size] && bytes < SHAPE_BYTES_PER_PAGE; size++) {
    bytes += guideFileRef(db, rows[size]!.id, 'shape')?.bytes ?? 0;
  }
  const page = toPage(rows, (row) => row.id, size);
  return { ...page, items: page.items.map((row) => wholeRecord<Kind>(db, row)) };
}
