import { isDeepStrictEqual } from 'node:util';

import type { AnyRecord, Deletion, Sighting } from '@field-guide/core';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import type { Db } from '../../models/database';
import { records } from '../../models/records';
import { rowsWhere } from '../../models/statements';
import { indexRecord } from '../derived/follow';
import { dissolveClass } from '../school/classes';
import { findContentRow, findSpeciesFacts } from '../sources/content';
import { findUser } from '../sources/people';
import { findRecordRow, storeDeletion, storeRecord, type RecordRow } from '../sources/records';

function deleteAgain(context: Context, row: RecordRow | undefined, later: RecordRow): boolean {
  if (row?.deleted || findContentRow(context.db, later.id)) return false;
  // Also what the backup never had, or a device that missed the deletion would send it back.
  indexRecord(context, storeDeletion(context.db, later, later.body as Deletion));
  if (row?.kind === 'classes') dissolveClass(context, row.id);
  return row !== undefined;
}

/** An approval gives way to any later decision, and a take-down holds even if it came with one. */
function decideAgain(context: Context, row: RecordRow, later: RecordRow): boolean {
  const { db } = context;
  const backedUp = row.body as Sighting;
  const decided = { ...(later.body as Sighting), areaId: backedUp.areaId };
  const wasApproved = backedUp.state === 'approved';
  if (decided.updatedAt < backedUp.updatedAt || !(wasApproved || decided.withdrawnAt)) return false;
  if (isDeepStrictEqual([backedUp, row.approval], [decided, later.approval])) return false;

  const hasSpecies = !decided.speciesId || findSpeciesFacts(db, decided.speciesId) !== null;
  if (hasSpecies && isDeepStrictEqual(decided.edits, backedUp.edits)) {
    indexRecord(context, storeRecord(db, 'sightings', decided, later.approval));
    return true;
  }
  // The later version names a species or photos that the backup may lack.
  if (!wasApproved) return false;
  const queued: Sighting = { ...backedUp, state: 'submitted', reviewedBy: null, withdrawnAt: null };
  indexRecord(context, storeRecord(db, 'sightings', queued));
  return true;
}

/** A class that was handed on must not be deleted with its former teacher. */
function handOverAgain(context: Context, replaced: Db, later: RecordRow): boolean {
  const { db } = context;
  const owner = findUser(replaced, later.ownerId);
  if (owner) db.insert(users).values(owner).onConflictDoNothing().run();
  if (!findUser(db, later.ownerId)) return false;
  indexRecord(context, storeRecord(db, later.kind, later.body as AnyRecord));
  return true;
}

function reapply(context: Context, replaced: Db, later: RecordRow): boolean {
  const row = findRecordRow(context.db, later.id);
  if (later.deleted) return deleteAgain(context, row, later);
  if (!row || row.deleted) return false;
  if (row.kind === 'sightings') return decideAgain(context, row, later);
  return row.ownerId !== later.ownerId && handOverAgain(context, replaced, later);
}

/** Deletes, takes down, reopens and corrects again. Gives how many records that changed. */
export function reapplyToRecords(context: Context, replaced: Db): number {
  let changed = 0;
  for (const later of rowsWhere(replaced, records)) {
    if (reapply(context, replaced, later)) changed++;
  }
  return changed;
}
