import type { Area, MediaAsset } from '@field-guide/core';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { content, guideEntries } from '../../models/content';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';
import { findContentRow, type ContentRow, type SpeciesFacts } from '../content/read';
import { guideFileRef, writeGuideFile } from '../content/shapes';
import { findMedia } from '../media/uses';
import { nextSeq } from '../serverState';
import { transact } from '../transaction';
import { densityOf, speciesSeenIn } from './publicTallies';

const findEntry = rowFinder(guideEntries, guideEntries.id);
const writeEntry = rowWriter(guideEntries, [guideEntries.id]);

const statements = perDatabase((db) => ({
  stale: db
    .select({ id: content.id })
    .from(content)
    .where(sql`${content.stale} = 1`)
    .prepare(),
  markFresh: db
    .update(content)
    .set({ stale: false })
    .where(eq(content.id, sql.placeholder('id')))
    .prepare(),
}));

/** What a device gets besides, or in place of, the stored fields. */
function derivedFields(context: Context, { id, kind, body }: ContentRow): object {
  const { db } = context;
  switch (kind) {
    case 'species':
      writeGuideFile(db, id, 'density', densityOf(context, body as SpeciesFacts));
      return {
        rangeFile: guideFileRef(db, id, 'shape'),
        densityFile: guideFileRef(db, id, 'density'),
      };
    case 'areas':
      return { speciesSeen: speciesSeenIn(context, body as Area) };
    case 'media-assets': {
      const { url, sha256, bytes, thumbnail } = findMedia(db, (body as MediaAsset).url)!;
      return { url: undefined, file: { url, sha256, bytes }, thumbnail };
    }
    case 'map-layers':
      return { shapeFile: guideFileRef(db, id, 'shape') };
    case 'cultural-notes':
    case 'activities':
      return {};
  }
}

const NO_BOOKKEEPING = { edits: undefined, createdAt: undefined, updatedAt: undefined };

function refreshEntry(context: Context, row: ContentRow): void {
  const { db } = context;
  const { id, kind, visible } = row;
  const json = row.deleted
    ? null
    : JSON.stringify({ ...row.body, ...NO_BOOKKEEPING, ...derivedFields(context, row) });
  const before = findEntry(db, id);
  // Work on a draft is no news to devices.
  const isNews = visible !== (before?.visible ?? false) || (visible && json !== before?.json);
  writeEntry(db, { id, kind, visible, json, seq: isNews ? nextSeq(db) : (before?.seq ?? 0) });
  statements(db).markFresh.run({ id });
}

/** Brings the guide's entries and density grids up to date. Every read of them starts here. */
export function refreshGuide(context: Context): void {
  const { db } = context;
  const { stale } = statements(db);
  if (!stale.get()) return;
  transact(context, () => {
    for (const { id } of stale.all()) refreshEntry(context, findContentRow(db, id)!);
  });
}
