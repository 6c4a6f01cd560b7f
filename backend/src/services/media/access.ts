import { canRead, isDeletion, type User } from '@field-guide/core';

import type { Db } from '../../models/database';
import { findContentRow, isReadableBy } from '../content/read';
import { viewerOf } from '../records/classes';
import { findRecordRow } from '../records/store';
import { findMedia, usersOf } from './uses';

/** A file is open to whoever uploaded it, and to whoever may read something that names it. */
export function canReadMedia(db: Db, url: string, user: User): boolean {
  if (findMedia(db, url)?.ownerId === user.id) return true;
  return usersOf(db, url).some((id) => {
    const record = findRecordRow(db, id);
    if (!record) return isReadableBy(findContentRow(db, id), user);
    return !isDeletion(record.body) && canRead(record.kind, record.body, viewerOf(db, user));
  });
}
