import { placeNameClips, type MediaAsset } from '@field-guide/core';

import type { Context } from '../../context';
import { indexContent } from '../derived/follow';
import { clipsOfArea } from '../sources/content';
import { storeContent } from '../sources/storeContent';

/**
 * Stores the language that each of an area's clips has only by its position, so that it stays what
 * it is when a neighbour goes or arrives. Nothing changes in meaning, so it adds no edit.
 */
export function storeClipLanguages(context: Context, { areaId }: MediaAsset): void {
  if (!areaId) return;
  const stored = clipsOfArea(context.db, areaId);
  for (const clip of placeNameClips(stored)) {
    const before = stored.find(({ id }) => id === clip.id)!;
    if (before.language) continue;
    indexContent(context, storeContent(context.db, 'media-assets', clip), before);
  }
}
