import { attachmentsOf, type MediaAsset } from '@field-guide/core';

import type { Context } from '../../context';
import { setMediaUses } from '../media/uses';
import { childIdsOf, type ContentRow, type SpeciesFacts } from '../sources/content';
import type { RecordRow } from '../sources/records';
import { indexClass } from './classes';
import { indexResult } from './results';
import { followSpecies, indexSighting } from './sightings';
import { markStale } from './stale';

// Whoever writes a source calls one of these in the same transaction.

export function indexRecord(context: Context, row: RecordRow): void {
  setMediaUses(context.db, row.id, attachmentsOf(row.body));
  if (row.kind === 'sightings') {
    indexSighting(context, row);
    indexResult(context, row);
  }
  if (row.kind === 'classes') indexClass(context.db, row);
}

/** `before` is the body that the row replaced, if it replaced one. */
export function indexContent(context: Context, row: ContentRow, before?: object): void {
  const { db } = context;
  const { url, areaId } = row.body as Partial<MediaAsset>;
  setMediaUses(db, row.id, url ? [url] : []);
  markStale(db, [row.id, ...childIdsOf(db, row.id)]);
  // A clip's language may follow from its neighbours' positions.
  const areaIds = [areaId, (before as Partial<MediaAsset> | undefined)?.areaId];
  for (const id of areaIds) if (id) markStale(db, childIdsOf(db, id));
  if (row.kind === 'species' && before && !row.deleted) {
    followSpecies(context, before as SpeciesFacts, row.body as SpeciesFacts);
  }
}
