import { isBlank, WITHDRAWABLE_FIELDS, type ContentKind } from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { withdrawals } from '../../models/content';
import { rowFinder } from '../../models/statements';
import { sha256 } from '../hash';
import { findMedia } from '../media/uses';
import { speciesMergedInto } from '../sources/merges';
import { identityOf } from './identity';

type Fields = Record<string, unknown>;

const findWithdrawal = rowFinder(withdrawals, withdrawals.key);

const fieldKey = (id: unknown, field: string) => `${id} ${field}`;

const emptiedKey = (id: unknown, field: string) => `${id} emptied ${field}`;

/** A hash, so that no withdrawn text stays. */
const identityKey = (kind: ContentKind, fields: Fields, fileHash?: string) =>
  sha256(identityOf(kind, fields, fileHash));

/** Replacing a recording, a picture or a note's words withdraws the old one. Renaming does not. */
export const isKnownByContent = (kind: ContentKind) =>
  kind === 'media-assets' || kind === 'cultural-notes';

/** `after` is undefined for a deletion. Call it while the file that `before` names is still stored. */
export function noteWithdrawals(db: Db, kind: ContentKind, before?: Fields, after?: Fields): void {
  const add = (key: string) => db.insert(withdrawals).values({ key }).onConflictDoNothing().run();
  const forget = (key: string) =>
    findWithdrawal(db, key) && db.delete(withdrawals).where(eq(withdrawals.key, key)).run();
  const fileHashOf = ({ url }: Fields) => (url ? findMedia(db, String(url))?.sha256 : undefined);
  const keyOfStored = (fields: Fields) => identityKey(kind, fields, fileHashOf(fields));

  if (before && (!after || isKnownByContent(kind))) add(keyOfStored(before));
  if (before && !after && kind === 'species') {
    // It may have been renamed since the sheet that lists it.
    for (const scientificName of (before.aliases ?? []) as string[])
      add(identityKey(kind, { scientificName }));
  }
  if (!after) return;
  for (const [field, value] of Object.entries(before ?? {})) {
    if (!isBlank(value) && isBlank(after[field])) add(emptiedKey(after.id, field));
  }
  forget(keyOfStored(after));
  for (const field of WITHDRAWABLE_FIELDS) {
    if (before?.[field] && !after[field]) add(fieldKey(after.id, field));
    if (before && !before[field] && after[field]) forget(fieldKey(after.id, field));
  }
}

export function isFieldWithdrawn(db: Db, id: string, field: string): boolean {
  return findWithdrawal(db, fieldKey(id, field)) !== undefined;
}

/** Whether the field was ever cleared. A reviewer's sheet may fill it again, but the starter not. */
export function wasEmptied(db: Db, id: string, field: string): boolean {
  return isFieldWithdrawn(db, id, field) || findWithdrawal(db, emptiedKey(id, field)) !== undefined;
}

export function isWithdrawn(db: Db, kind: ContentKind, fields: Fields, fileHash?: string): boolean {
  const formerIds = speciesMergedInto(db, fields.speciesId).map(({ id }) => id);
  return [fields.speciesId, ...formerIds].some((speciesId) =>
    findWithdrawal(db, identityKey(kind, { ...fields, speciesId }, fileHash)),
  );
}
