import { isImageKind, type ContentKind, type MediaAsset, type User } from '@field-guide/core';

import type { Db } from '../../models/database';
import { isGuidePaused } from '../sources/serverState';

// What waits for a reviewer after a restore that could not know what had been withdrawn.

export const isPausedFor = (db: Db, user: User) => user.role !== 'reviewer' && isGuidePaused(db);

export function waitsOutPause(kind: ContentKind, body: object): boolean {
  if (kind === 'media-assets') return !isImageKind((body as MediaAsset).kind);
  return kind === 'cultural-notes' || kind === 'map-layers' || kind === 'ranges';
}

const NO_MAPS = {
  rangePolygon: null,
  rangeFile: null,
  densityFile: null,
  densityCount: 0,
  speciesSeen: [],
};

/** A species or an area, stored or as a device gets it, less all that says where animals are. */
export function withoutMaps<Body extends object>(body: Body): Body {
  const blanks = Object.entries(NO_MAPS).filter(([field]) => field in body);
  return { ...body, ...Object.fromEntries(blanks) };
}
