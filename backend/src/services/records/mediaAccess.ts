import { canRead, isDeletion, type User } from '@field-guide/core';

import type { Context } from '../../context';
import { canReadContent } from '../content/read';
import { findMedia, usersOf } from '../media/uses';
import { viewerOf } from '../school/classes';
import { isDeparting } from '../sources/departing';
import { findRecordRow } from '../sources/records';

/** A file is open to whoever uploaded it, and to whoever may read something that names it. */
export function canReadMedia(context: Context, url: string, user: User): boolean {
  const { db } = context;
  if (findMedia(db, url)?.ownerId === user.id) return true;
  return usersOf(db, url).some((id) => {
    const record = findRecordRow(db, id);
    if (!record) return canReadContent(context, id, user);
    if (isDeparting(db, record.ownerId)) return false;
    return !isDeletion(record.body) && canRead(record.kind, record.body, viewerOf(db, user));
  });
}
