import { randomUUID } from 'node:crypto';

import {
  contentAfterSave,
  isDeletion,
  requireDeletable,
  shouldApply,
  type Area,
  type ContentKind,
  type ContentOf,
  type ContentWrite,
  type Deletion,
  type MediaAsset,
} from '@field-guide/core';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { indexContent } from '../derived/follow';
import { idTaken } from '../refusals';
import { childrenOf, findContentRow, readContent } from '../sources/content';
import { deletionOf, findRecordRow } from '../sources/records';
import { storeContent, storeContentDeletion } from '../sources/storeContent';
import { transact } from '../sources/transaction';
import { contentContextOf } from './contentContext';
import { placeSightings } from './placeSightings';
import { storeClipLanguages } from './storeClipLanguages';
import { noteWithdrawals } from './withdrawals';

interface Write<Kind extends ContentKind> extends Omit<ContentWrite<Kind>, 'edits'> {
  /** Left out, the write builds on whatever is stored, as an import does. */
  edits?: string[];
}

const oneMoreEdit = (stored?: { edits: string[] }) => [...(stored?.edits ?? []), randomUUID()];

function readForWriting<Kind extends ContentKind>(db: Db, kind: Kind, id: string) {
  if (findRecordRow(db, id)) throw idTaken();
  return readContent(db, kind, id);
}

function erase(context: Context, kind: ContentKind, deletion: Deletion): void {
  for (const child of childrenOf(context.db, deletion.id)) {
    erase(context, child.kind, deletionOf(child.body as ContentOf<ContentKind>));
  }
  const stored = findContentRow(context.db, deletion.id);
  if (stored) noteWithdrawals(context.db, kind, { ...stored.body });
  indexContent(context, storeContentDeletion(context.db, kind, deletion));
}

/** Creates or replaces guide content. `fields` has been through its kind's schema. */
export function saveContent<Kind extends ContentKind>(
  context: Context,
  kind: Kind,
  write: Write<Kind>,
): ContentOf<Kind> {
  const { db } = context;
  return transact(context, () => {
    const found = readForWriting(db, kind, write.id);
    const edits = write.edits ?? oneMoreEdit(found);
    const applies = shouldApply('put', edits, found);
    const stored = found as ContentOf<Kind> | undefined;
    if (!applies) return stored!;

    const record = contentAfterSave(kind, { ...write, edits }, stored, contentContextOf(context));
    if ('language' in record && record.language) storeClipLanguages(context, record as MediaAsset);
    noteWithdrawals(db, kind, stored, record);
    indexContent(context, storeContent(db, kind, record), stored);
    if (kind === 'areas') placeSightings(context, stored as Area | undefined, record as Area);
    return record;
  });
}

/** Deletes guide content, with the media and notes that belong to it. */
export function deleteContent<Kind extends ContentKind>(
  context: Context,
  kind: Kind,
  id: string,
  sentEdits?: string[],
): ContentOf<Kind> | Deletion {
  const { db } = context;
  return transact(context, () => {
    const stored = readForWriting(db, kind, id);
    const edits = sentEdits ?? oneMoreEdit(stored);
    if (!shouldApply('delete', edits, stored)) return stored!;

    requireDeletable(kind, id, contentContextOf(context));
    if (kind === 'media-assets' && stored && !isDeletion(stored)) {
      storeClipLanguages(context, stored as MediaAsset);
    }
    const deletion: Deletion = { id, edits, deleted: true };
    erase(context, kind, deletion);
    if (kind === 'areas' && stored && !isDeletion(stored)) {
      placeSightings(context, stored as Area, undefined);
    }
    return deletion;
  });
}
