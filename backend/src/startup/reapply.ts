import { existsSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { Context } from '../context';
import { openDatabase, type Db } from '../models/database';
import { occurrenceImports } from '../models/occurrences';
import { sharedUntil } from '../services/backup/lineage';
import { endAllCards, reapplyToCards } from '../services/backup/reapplyCards';
import { reapplyToContent } from '../services/backup/reapplyContent';
import { reapplyToPeople } from '../services/backup/reapplyPeople';
import { reapplyToRecords } from '../services/backup/reapplyRecords';
import { listOccurrenceImports, undoOccurrenceImport } from '../services/imports/occurrences/store';
import { fillInDefaults } from '../services/sources/defaults';
import {
  holdForReviewer,
  isGuidePaused,
  isStudentPagePaused,
  setStudentPagePaused,
} from '../services/sources/serverState';
import { transact } from '../services/sources/transaction';

/** Opens a copy, since it may need migrating. Null if it is missing, damaged or too new. */
async function openReplaced(database: string, copy: string): Promise<Db | null> {
  if (!existsSync(database)) return null;
  let client: Database.Database | undefined;
  try {
    client = new Database(database, { readonly: true });
    if (client.pragma('quick_check', { simple: true }) !== 'ok') return null;
    await client.backup(copy);
    const db = await openDatabase(copy);
    fillInDefaults(db);
    return db;
  } catch (error) {
    // No room for the copy is no reason to bring back what was withdrawn.
    if ((error as { code?: string }).code === 'SQLITE_FULL') throw error;
    return null;
  } finally {
    client?.close();
  }
}

async function undoImportsAgain(restored: Context, replaced: Db, until: string): Promise<number> {
  const imports = replaced.select({ id: occurrenceImports.id }).from(occurrenceImports).all();
  const undone = listOccurrenceImports(restored).filter(
    ({ id, importedAt }) => importedAt <= until && !imports.some((each) => each.id === id),
  );
  for (const { id } of undone) await undoOccurrenceImport(restored, id!);
  return undone.length;
}

/**
 * Takes from the restored data all that the data in `database` had withdrawn, and gives the count.
 * Where that may not be all that was withdrawn since `madeAt`, a reviewer has to look first.
 */
export async function reapplyWithdrawals(restored: Context, database: string, madeAt: string) {
  const replaced = await openReplaced(database, join(restored.settings.dataDir, 'replaced.sqlite'));
  try {
    const until = replaced && sharedUntil(restored.db, replaced, madeAt);
    if (!replaced || until !== madeAt || isGuidePaused(replaced)) holdForReviewer(restored.db);
    else setStudentPagePaused(restored.db, isStudentPagePaused(replaced));
    if (!replaced || until !== madeAt) endAllCards(restored.db);
    if (!replaced) return 0;

    const changed = transact(restored, () => {
      if (until) reapplyToCards(restored.db, replaced, until);
      const records = reapplyToRecords(restored, replaced);
      const people = until ? reapplyToPeople(restored, replaced, until) : 0;
      return records + people + reapplyToContent(restored, replaced);
    });
    return changed + (until ? await undoImportsAgain(restored, replaced, until) : 0);
  } finally {
    replaced?.$client.close();
  }
}
