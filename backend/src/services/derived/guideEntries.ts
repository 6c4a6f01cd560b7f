import { placeNameClips, type Area, type MediaAsset } from '@field-guide/core';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { densityFiles, guideEntries, staleEntries } from '../../models/derived';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import { findMedia } from '../media/uses';
import {
  clipsOfArea,
  findContentRow,
  type ContentRow,
  type SpeciesFacts,
} from '../sources/content';
import { jsonFilesIn } from '../sources/jsonFiles';
import { nextSeq } from '../sources/serverState';
import { shapes } from '../sources/shapes';
import { transact } from '../sources/transaction';
import { densityOf, speciesSeenIn } from './publicCounts';

export const densities = jsonFilesIn(densityFiles);

const findEntry = rowFinder(guideEntries, guideEntries.id);
const writeEntry = rowWriter(guideEntries, [guideEntries.id]);
const staleIds = perDatabase((db) => db.select().from(staleEntries).prepare());

/** A device cannot tell it from the clip's position, as it may not have the area's other clips. */
function languageOf(db: Db, { id, areaId, language }: MediaAsset) {
  if (language || !areaId) return language;
  return placeNameClips(clipsOfArea(db, areaId)).find((clip) => clip.id === id)?.language ?? null;
}

/** What a device gets besides, or in place of, the stored fields. */
function derivedFields(context: Context, { id, kind, body }: ContentRow): object {
  const { db } = context;
  switch (kind) {
    case 'species': {
      const grid = densityOf(context, body as SpeciesFacts);
      densities.write(db, id, grid);
      return {
        rangeFile: shapes.refOf(db, id),
        densityFile: densities.refOf(db, id),
        densityCount: grid?.cells.reduce((sum, [, , , count]) => sum + count, 0) ?? 0,
      };
    }
    case 'areas':
      return { speciesSeen: speciesSeenIn(db, body as Area) };
    case 'media-assets': {
      const { url, sha256, bytes, thumbnail, playable } = findMedia(db, (body as MediaAsset).url)!;
      const file = playable ?? { url, sha256, bytes };
      return {
        url: undefined,
        consent: undefined,
        file,
        thumbnail,
        language: languageOf(db, body as MediaAsset),
      };
    }
    case 'map-layers':
    case 'ranges':
      return { shapeFile: shapes.refOf(db, id) };
    case 'cultural-notes':
    case 'activities':
      return {};
  }
}

/** Whether it, or what it belongs to, is published. An audience may narrow that. */
function isPublished(db: Db, { deleted, parentId, body }: ContentRow): boolean {
  if (deleted) return false;
  if (parentId) return isPublished(db, findContentRow(db, parentId)!);
  return !('published' in body) || body.published === true;
}

const NO_BOOKKEEPING = { edits: undefined, createdAt: undefined, updatedAt: undefined };

function refreshEntry(context: Context, row: ContentRow): void {
  const { db } = context;
  const { id, kind } = row;
  const visible = isPublished(db, row);
  if (row.deleted) densities.write(db, id, null);
  const json = row.deleted
    ? null
    : JSON.stringify({ ...row.body, ...NO_BOOKKEEPING, ...derivedFields(context, row) });
  const before = findEntry(db, id);
  // Work on a draft is no news to devices.
  const isNews = visible !== (before?.visible ?? false) || (visible && json !== before?.json);
  writeEntry(db, { id, kind, visible, json, seq: isNews ? nextSeq(db) : (before?.seq ?? 0) });
}

/** Brings the guide's entries and density grids up to date. Every read of them starts here. */
export function refreshGuide(context: Context): void {
  const { db } = context;
  if (!staleIds(db).get()) return;
  transact(context, () => {
    for (const { id } of staleIds(db).all()) {
      const row = findContentRow(db, id);
      if (row) refreshEntry(context, row);
    }
    db.delete(staleEntries).run();
  });
}

export function isVisible(context: Context, id: string): boolean {
  refreshGuide(context);
  return findEntry(context.db, id)?.visible ?? false;
}
