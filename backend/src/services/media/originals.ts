import { basename } from 'node:path';

import { originalUrlOf, type User } from '@field-guide/core';

import type { Db } from '../../models/database';
import { mediaUrlOf } from './files';
import { findMedia } from './uses';

/**
 * Only reviewers get a recording's original, whose tags may say who made it and where. One that has
 * no playable copy stands in for it.
 */
export function nameToSend(db: Db, name: string, user: User): string {
  const playable = findMedia(db, mediaUrlOf(name))?.playable;
  if (!playable) return originalUrlOf(name);
  return user.role === 'reviewer' ? name : basename(playable.url);
}
