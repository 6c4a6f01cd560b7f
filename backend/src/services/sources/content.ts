import {
  isSensitive,
  type Area,
  type ContentKind,
  type ContentOf,
  type Deletion,
  type Species,
} from '@field-guide/core';
import { and, eq, sql } from 'drizzle-orm';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { perDatabase, rowFinder } from '../../models/statements';
import { idTaken } from '../refusals';
import { readState } from './serverState';
import { joinShape } from './shapes';

export type ContentRow = typeof content.$inferSelect;
/** A species without its range, which is slow to read. */
export type SpeciesFacts = Omit<Species, 'rangePolygon'>;

export const findContentRow = rowFinder(content, content.id);

export const wholeContent = <Kind extends ContentKind>(db: Db, row: ContentRow) =>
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
  return row.deleted ? (row.body as Deletion) : wholeContent<Kind>(db, row);
}

export const isLiveContent = (kind: ContentKind) =>
  and(eq(content.kind, kind), eq(content.deleted, false));

const liveRows = (db: Db, kind: ContentKind) =>
  db.select().from(content).where(isLiveContent(kind)).orderBy(content.id).all();

/** Every live record of a kind, published or not. */
export function allContent<Kind extends ContentKind>(db: Db, kind: Kind): ContentOf<Kind>[] {
  return liveRows(db, kind).map((row) => wholeContent<Kind>(db, row));
}

export function allSpeciesFacts(db: Db): SpeciesFacts[] {
  return liveRows(db, 'species').map((row) => row.body as SpeciesFacts);
}

/** Keeps something in memory until any process changes the stamp. */
export function cachedUntil<Value>(key: 'speciesStamp' | 'areasStamp', read: (db: Db) => Value) {
  const cacheOf = perDatabase((): { stamp?: string; value?: Value } => ({}));
  return (db: Db): Value => {
    const cache = cacheOf(db);
    const stamp = readState(db, key);
    if (cache.stamp !== stamp) Object.assign(cache, { stamp, value: read(db) });
    return cache.value!;
  };
}

const knownSpecies = cachedUntil('speciesStamp', () => new Map<string, SpeciesFacts>());

export function findSpeciesFacts(db: Db, id: string | null): SpeciesFacts | null {
  if (id === null) return null;
  const known = knownSpecies(db);
  const row = known.has(id) ? undefined : findContentRow(db, id);
  if (row?.kind === 'species' && !row.deleted) known.set(id, row.body as SpeciesFacts);
  return known.get(id) ?? null;
}

const flagOf = (name: keyof Species) => sql`${content.body} ->> ${name}`.mapWith(Boolean);

/** The species that queries treat apart. SQLite picks out the flags, as whole bodies are slow. */
export const flaggedSpecies = cachedUntil('speciesStamp', (db) => {
  const all = db
    .select({
      id: content.id,
      published: flagOf('published'),
      sensitiveLocation: flagOf('sensitiveLocation'),
      alert: flagOf('alert'),
    })
    .from(content)
    .where(isLiveContent('species'))
    .all();
  return {
    sensitiveIds: all.filter(isSensitive).map(({ id }) => id),
    alertIds: all.filter(({ alert }) => alert).map(({ id }) => id),
  };
});

const isChild = eq(content.parentId, sql.placeholder('parentId'));
const children = perDatabase((db) => db.select().from(content).where(isChild).prepare());

export function childrenOf(db: Db, parentId: string): ContentRow[] {
  return children(db).all({ parentId });
}

const childIds = perDatabase((db) =>
  db.select({ id: content.id }).from(content).where(isChild).prepare(),
);

export const childIdsOf = (db: Db, parentId: string) =>
  childIds(db)
    .all({ parentId })
    .map(({ id }) => id);

/** Every sighting is tested against these. */
export const allAreas = cachedUntil('areasStamp', (db): Area[] => allContent(db, 'areas'));

export function findArea(db: Db, id: string | null): Area | null {
  return (id && allAreas(db).find((area) => area.id === id)) || null;
}

export function clipsOfArea(db: Db, areaId: string): ContentOf<'media-assets'>[] {
  return childrenOf(db, areaId)
    .filter(({ kind, deleted }) => kind === 'media-assets' && !deleted)
    .map(({ body }) => body as ContentOf<'media-assets'>);
}
