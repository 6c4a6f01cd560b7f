import { isDeepStrictEqual } from 'node:util';

import {
  isRestricted,
  Refusal,
  takesAudience,
  widenedFields,
  WITHDRAWABLE_FIELDS,
  type ContentKind,
  type ContentOf,
} from '@field-guide/core';

import type { Context } from '../../context';
import { content, withdrawals } from '../../models/content';
import type { Db } from '../../models/database';
import { rowsWhere } from '../../models/statements';
import { beginMerge } from '../content/mergeSpecies';
import { deleteContent, saveContent } from '../content/write';
import {
  findContentRow,
  findSpeciesFacts,
  wholeContent,
  type ContentRow,
} from '../sources/content';
import { finishedMerges, isMerged, presentSpeciesId } from '../sources/merges';

type Fields = Record<string, unknown>;

/** The later values that take something back: a blanked name, a note's new words, a protection. */
function withdrawnIn(kind: ContentKind, backedUp: Fields, later: Fields): Fields {
  const changes: Fields = {};
  for (const field of WITHDRAWABLE_FIELDS) {
    if (backedUp[field] && field in later && !later[field]) changes[field] = later[field];
  }
  if (!backedUp.sensitiveLocation && later.sensitiveLocation) changes.sensitiveLocation = true;
  for (const field of widenedFields(later, backedUp)) changes[field] = later[field];
  if (kind === 'cultural-notes' && backedUp.body !== later.body) {
    Object.assign(changes, { body: later.body, approvedBy: later.approvedBy });
  }
  // A narrower shape may have taken back where a species can be found.
  if (kind === 'ranges' && !isDeepStrictEqual(backedUp.geometry, later.geometry)) {
    const { kind: rangeKind, label, geometry, credit } = later;
    Object.assign(changes, { kind: rangeKind, label, geometry, credit });
  }
  return changes;
}

function protect(context: Context, row: ContentRow, later: Fields): boolean {
  const backedUp = wholeContent(context.db, row);
  const changes = withdrawnIn(row.kind, backedUp, later);
  if (Object.keys(changes).length === 0) return false;
  const fields = { ...backedUp, ...changes } as ContentOf<ContentKind>;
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

function reapply(context: Context, replaced: Db, row: ContentRow, later: ContentRow): boolean {
  if (later.deleted) return deleteAgain(context, row);
  const savedAt = ({ body }: ContentRow) => (body as ContentOf<ContentKind>).updatedAt;
  // The replaced data may itself have come from an older backup.
  if (savedAt(later) < savedAt(row)) return false;
  // Its file was replaced by one that the backup does not have.
  if ((row.body as Fields).url !== (later.body as Fields).url) return deleteAgain(context, row);
  // It has become a name since, and the backup's kind cannot be held back.
  if (isRestricted(later.body) && !takesAudience(row.kind, row.body)) {
    return deleteAgain(context, row);
  }
  return protect(context, row, wholeContent(replaced, later));
}

/** The next start does the moving. What cannot be merged as the backup has it is unpublished. */
function mergeAgain(context: Context, replaced: Db): number {
  const { db } = context;
  const undone = finishedMerges(replaced).filter(
    ({ id }) => findSpeciesFacts(db, id) && presentSpeciesId(db, id) === id,
  );
  for (const { id } of undone) {
    try {
      beginMerge(context, id, presentSpeciesId(db, presentSpeciesId(replaced, id)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      protect(context, findContentRow(db, id)!, { published: false });
    }
  }
  return undone.length;
}

/** Deletes, unpublishes, protects and merges again. Gives how many parts of the guide that changed. */
export function reapplyToContent(context: Context, replaced: Db): number {
  let changed = 0;
  for (const later of rowsWhere(replaced, content)) {
    const row = findContentRow(context.db, later.id);
    if (!row || row.deleted || isMerged(later.body)) continue;
    if (reapply(context, replaced, row, later)) changed++;
  }
  // So that an old sheet cannot bring back what was both added and withdrawn since the backup.
  for (const withdrawal of rowsWhere(replaced, withdrawals)) {
    context.db.insert(withdrawals).values(withdrawal).onConflictDoNothing().run();
  }
  return changed + mergeAgain(context, replaced);
}
