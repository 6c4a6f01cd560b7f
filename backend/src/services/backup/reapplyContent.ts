import { Refusal, type ContentKind, type ContentOf, type Species } from '@field-guide/core';

import type { Context } from '../../context';
import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { rowsWhere } from '../../models/statements';
import { deleteContent, saveContent } from '../content/write';
import { findContentRow, wholeContent, type ContentRow } from '../sources/content';

type Protection = Partial<Pick<Species, 'published' | 'sensitiveLocation'>>;

function protect(context: Context, row: ContentRow, later: Protection): boolean {
  const backedUp: Protection = row.body;
  const changes: Protection = {};
  if (backedUp.published && later.published === false) changes.published = false;
  if (!backedUp.sensitiveLocation && later.sensitiveLocation) changes.sensitiveLocation = true;
  if (Object.keys(changes).length === 0) return false;
  const fields = { ...wholeContent(context.db, row), ...changes } as ContentOf<ContentKind>;
  saveContent(context, row.kind, { id: row.id, fields });
  return true;
}

function deleteAgain(context: Context, row: ContentRow): boolean {
  try {
    deleteContent(context, row.kind, row.id);
    return true;
  } catch (error) {
    // A record in the backup may still name it, and then it can only be unpublished.
    if (!(error instanceof Refusal && 'published' in row.body)) throw error;
    return protect(context, row, { published: false });
  }
}

/** Deletes, unpublishes and protects again. Gives how many parts of the guide that changed. */
export function reapplyToContent(context: Context, replaced: Db): number {
  let changed = 0;
  for (const later of rowsWhere(replaced, content)) {
    const row = findContentRow(context.db, later.id);
    if (!row || row.deleted) continue;
    if (later.deleted ? deleteAgain(context, row) : protect(context, row, later.body)) changed++;
  }
  return changed;
}
