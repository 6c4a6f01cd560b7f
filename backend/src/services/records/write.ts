import {
  isDeletion,
  recordAfterSave,
  shouldApply,
  withPresentSpecies,
  type Deletion,
  type RecordFields,
  type RecordKind,
  type RecordOf,
  type User,
  type WriteContext,
} from '@field-guide/core';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { indexRecord } from '../derived/follow';
import { forbidden, idTaken } from '../refusals';
import { dissolveClass, newJoinCode, viewerOf } from '../school/classes';
import { allAreas, findContentRow, findSpeciesFacts } from '../sources/content';
import { presentSpeciesId } from '../sources/merges';
import { leftClassAfter } from '../sources/people';
import { findRecordRow, storeDeletion, storeRecord, type RecordRow } from '../sources/records';
import { transact } from '../sources/transaction';
import { presentLineToAgree } from './agreement';
import { checkAttachments } from './attachments';
import { lackOfRoom, withinQuota } from './quotas';
import { absorbTwins } from './twins';

function writeContextOf(context: Context, author: User): WriteContext {
  const { db } = context;
  const { taughtClassIds } = viewerOf(db, author);
  const teaches = (classId: string) => taughtClassIds.includes(classId);
  return {
    author,
    now: context.now(),
    serviceBox: context.settings.serviceBox,
    areas: () => allAreas(db),
    hasSpecies: (speciesId) => findSpeciesFacts(db, speciesId) !== null,
    belongedTo: (classId, time) =>
      author.classId === classId ||
      teaches(classId) ||
      leftClassAfter(db, author.id, classId, time),
    teaches,
    newJoinCode: () => newJoinCode(db),
    lineToAgree: (sighting) => presentLineToAgree(db, author, sighting),
  };
}

function findOwnRow(db: Db, kind: RecordKind, id: string, author: User) {
  const row = findRecordRow(db, id);
  if (row && !row.deleted && row.ownerId !== author.id) {
    throw forbidden('Only the person who made this can change it.');
  }
  if (row ? row.kind !== kind : findContentRow(db, id)) throw idTaken();
  return row;
}

/** Creates or replaces one of the author's records. `fields` has been through its kind's schema. */
export function saveRecord<Kind extends RecordKind>(
  context: Context,
  kind: Kind,
  author: User,
  write: { id: string; edits: string[]; fields: RecordFields<Kind> },
): RecordOf<Kind> {
  return transact(context, () => {
    const found = findOwnRow(context.db, kind, write.id, author)?.body;
    const applies = shouldApply('put', write.edits, found);
    const stored = found as RecordOf<Kind> | undefined;
    if (!applies) return stored!;

    const fields = withPresentSpecies(write.fields, (id) => presentSpeciesId(context.db, id));
    const sent = recordAfterSave(
      kind,
      { ...write, fields },
      stored,
      writeContextOf(context, author),
    );
    checkAttachments(context.db, sent, author);
    const row = withinQuota(context.db, author.id, () =>
      storeRecord(context.db, kind, absorbTwins(context, kind, sent)),
    );
    indexRecord(context, row);
    return row.body as RecordOf<Kind>;
  });
}

function erase(
  context: Context,
  row: Pick<RecordRow, 'kind' | 'ownerId' | 'classId'>,
  deletion: Deletion,
): void {
  indexRecord(context, storeDeletion(context.db, row, deletion));
  if (row.kind === 'classes') dissolveClass(context, deletion.id);
}

export function deleteRecord<Kind extends RecordKind>(
  context: Context,
  kind: Kind,
  author: User,
  { id, edits }: { id: string; edits: string[] },
): RecordOf<Kind> | Deletion {
  return transact(context, () => {
    const row = findOwnRow(context.db, kind, id, author);
    const deletion: Deletion = { id, edits, deleted: true };
    if (row && isDeletion(row.body) && row.ownerId !== author.id) return deletion;
    if (!shouldApply('delete', edits, row?.body)) return row!.body as RecordOf<Kind> | Deletion;
    if (!row) {
      const unseen = { kind, ownerId: author.id, classId: null };
      withinQuota(context.db, author.id, () => erase(context, unseen, deletion));
      return deletion;
    }
    // Deleting is how room is made, so it always works, but then cannot lengthen the list at will.
    if (lackOfRoom(context.db, author.id)) deletion.edits = [...row.body.edits, edits.at(-1)!];
    erase(context, row, deletion);
    return deletion;
  });
}
