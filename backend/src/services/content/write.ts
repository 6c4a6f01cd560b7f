import { randomUUID } from 'node:crypto';

import {
  isDeletion,
  Refusal,
  shouldApply,
  type Area,
  type ContentKind,
  type ContentOf,
  type Deletion,
  type MediaAsset,
} from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { sightings } from '../../models/sightings';
import { rowWriter } from '../../models/statements';
import { setMediaUses } from '../media/uses';
import { findRecordRow } from '../records/store';
import { idTaken } from '../refusals';
import { writeState } from '../serverState';
import { followArea, followSpecies } from '../sightings/followGuide';
import { transact } from '../transaction';
import {
  childrenOf,
  findContentRow,
  readContent,
  type ContentRow,
  type SpeciesFacts,
} from './read';
import { settleContent, type ContentWrite } from './rules';
import { splitShape, writeGuideFile } from './shapes';

const writeRow = rowWriter(content, [content.id]);

const oneMoreEdit = (stored?: { edits: string[] }) => [...(stored?.edits ?? []), randomUUID()];

function readForWriting<Kind extends ContentKind>(db: Db, kind: Kind, id: string) {
  if (findRecordRow(db, id)) throw idTaken();
  return readContent(db, kind, id);
}

function replaceRow(db: Db, row: ContentRow): void {
  writeRow(db, row);
  if (row.kind === 'species') writeState(db, 'speciesStamp', randomUUID());
  if (row.kind === 'areas') writeState(db, 'areasStamp', randomUUID());
}

function store(db: Db, kind: ContentKind, record: ContentOf<ContentKind>): void {
  const { id } = record;
  const { speciesId, areaId, url } = record as Partial<MediaAsset>;
  const parentId = speciesId ?? areaId ?? null;
  const isPublished = !('published' in record) || record.published;
  const visible = parentId ? findContentRow(db, parentId)!.visible : isPublished;
  const { body, shape } = splitShape(kind, record);
  replaceRow(db, { id, kind, parentId, deleted: false, visible, stale: true, body });
  writeGuideFile(db, id, 'shape', shape);
  setMediaUses(db, id, url ? [url] : []);
  if ('published' in record) {
    db.update(content).set({ visible, stale: true }).where(eq(content.parentId, id)).run();
  }
}

function erase(db: Db, kind: ContentKind, body: Deletion): void {
  const { id } = body;
  for (const child of childrenOf(db, id)) {
    const edits = oneMoreEdit(child.body as { edits: string[] });
    erase(db, child.kind, { id: child.id, edits, deleted: true });
  }
  replaceRow(db, { id, kind, parentId: null, deleted: true, visible: false, stale: true, body });
  writeGuideFile(db, id, 'shape', null);
  writeGuideFile(db, id, 'density', null);
  setMediaUses(db, id, []);
}

/** Creates or replaces guide content. `fields` has been through its kind's schema. */
export function saveContent<Kind extends ContentKind>(
  context: Context,
  kind: Kind,
  write: ContentWrite<Kind>,
): ContentOf<Kind> {
  const { db } = context;
  return transact(context, () => {
    const found = readForWriting(db, kind, write.id);
    const edits = write.edits ?? oneMoreEdit(found);
    const applies = shouldApply('put', edits, found);
    const stored = found as ContentOf<Kind> | undefined;
    if (!applies) return stored!;

    const updatedAt = context.now().toISOString();
    const bookkeeping = {
      id: write.id,
      edits,
      createdAt: stored?.createdAt ?? updatedAt,
      updatedAt,
    };
    const record = { ...settleContent(db, kind, write), ...bookkeeping } as ContentOf<Kind>;
    store(db, kind, record);
    if (kind === 'areas') followArea(context, stored as Area | undefined, record as Area);
    if (kind === 'species' && stored) {
      followSpecies(context, stored as SpeciesFacts, record as SpeciesFacts);
    }
    return record;
  });
}

/** Deletes guide content, with the media and notes that belong to it. */
export function deleteContent<Kind extends ContentKind>(
  context: Context,
  kind: Kind,
  id: string,
  sentEdits?: string[],
): ContentOf<Kind> | Deletion {
  const { db } = context;
  return transact(context, () => {
    const stored = readForWriting(db, kind, id);
    const edits = sentEdits ?? oneMoreEdit(stored);
    if (!shouldApply('delete', edits, stored)) return stored!;

    if (
      kind === 'species' &&
      db.select().from(sightings).where(eq(sightings.speciesId, id)).get()
    ) {
      const message = 'This species has sightings, so it cannot be deleted. Unpublish it instead.';
      throw new Refusal(409, 'species_in_use', message);
    }
    const deletion: Deletion = { id, edits, deleted: true };
    erase(db, kind, deletion);
    if (kind === 'areas' && stored && !isDeletion(stored)) {
      followArea(context, stored as Area, undefined);
    }
    return deletion;
  });
}
