import { widenedFields, WITHDRAWABLE_FIELDS, type ContentKind } from '@field-guide/core';
import type { Undoable } from '@field-guide/core/imports';

import type { Db } from '../../../models/database';
import { isFieldWithdrawn, isKnownByContent, isWithdrawn } from '../../content/withdrawals';
import { findContentRow } from '../../sources/content';
import type { Entry, Values } from './catalogue';

interface RowToWrite {
  kind: ContentKind;
  sheetId: string | undefined;
  stored: Entry | undefined;
  fields: Values;
  fileHash: string | undefined;
}

function bringsBack(db: Db, { kind, sheetId, stored, fields, fileHash }: RowToWrite): boolean {
  if (!stored && sheetId && findContentRow(db, sheetId)?.deleted) return true;
  return (!stored || isKnownByContent(kind)) && isWithdrawn(db, kind, fields, fileHash);
}

/** What writing the row would undo. A sheet does not say how old it is, so any may be older. */
export function undoneBy(db: Db, row: RowToWrite): Undoable[] {
  const { stored, fields } = row;
  const widened = stored ? widenedFields(stored, fields) : [];
  if (bringsBack(db, row)) return ['removal', ...widened];
  if (!stored) return [];
  const restored = WITHDRAWABLE_FIELDS.filter(
    (field) => fields[field] && isFieldWithdrawn(db, stored.id, field),
  );
  const exposes = stored.sensitiveLocation && fields.sensitiveLocation === false;
  return exposes ? ['sensitiveLocation', ...restored] : [...widened, ...restored];
}
