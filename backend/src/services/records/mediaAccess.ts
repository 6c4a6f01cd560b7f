import { canRead, isDeletion, type User } from '@field-guide/core';

import type { Context } from '../../context';
import { canReadContent } from '../content/read';
import { findMedia, usersOf } from '../media/uses';
import { viewerOf } from '../school/classes';
import { isDeparting } from '../sources/departing';
import { findRecordRow } from '../sources/records';

/**
 * A file is open to whoever may read something that names it. It is open to its uploader too until
 * it enters the guide, as they may not stay a reviewer.
 */
export function canReadMedia(context: Context, url: string, user: User): boolean {
  const { db } = context;
  const ids = usersOf(db, url);
  const isOwn = findMedia(db, url)?.ownerId === user.id;
  if (isOwn && ids.every((id) => findRecordRow(db, id))) return true;
  return ids.some((id) => {
    const record = findRecordRow(db, id);
    if (!record) return canReadContent(context, id, user);
    if (isDeparting(db, record.ownerId)) return false;
    return !isDeletion(record.body) && canRead(record.kind, record.body, viewerOf(db, user));
  });
}
