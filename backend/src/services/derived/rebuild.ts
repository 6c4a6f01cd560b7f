import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { DERIVED_TABLES, guideEntries } from '../../models/derived';
import { records } from '../../models/records';
import { rowsWhere } from '../../models/statements';
import { readState, writeState } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { indexContent, indexRecord } from './follow';
import { refreshGuide } from './guideEntries';
import { rebuildOccurrenceGrids } from './occurrenceGrids';
import { refreshResultMonths } from './resultMonths';
import { rebuildUsage } from './usage';

const settingsStamp = ({ settings }: Context) =>
  JSON.stringify([settings.serviceBox, settings.timeZone]);

/**
 * Guide entries stay, since they remember what devices have been told. Where one is missing,
 * devices may hold the content, so it is announced again, as present or as removed.
 */
function restoreMissingEntries(db: Db): void {
  db.run(sql`
    insert or ignore into ${guideEntries} (id, kind, visible, seq)
    select id, kind, true, 0 from ${content}`);
}

function rebuild(context: Context): void {
  const { db } = context;
  for (const table of DERIVED_TABLES) if (table !== guideEntries) db.delete(table).run();
  restoreMissingEntries(db);
  for (const row of rowsWhere(db, records, eq(records.deleted, false))) indexRecord(context, row);
  for (const row of rowsWhere(db, content)) indexContent(context, row);
  rebuildOccurrenceGrids(context);
  rebuildUsage(db);
  refreshResultMonths(db);
  refreshGuide(context);
  writeState(db, 'publicSettings', settingsStamp(context));
}

/** Works out all that is derived from the sources again. */
export function rebuildDerived(context: Context): void {
  // Under a savepoint SQLite's journal grows with each row, and every later write walks all of it.
  if (context.db.$client.inTransaction) rebuild(context);
  else transact(context, () => rebuild(context));
}

/** Grids depend on the service box and public dates on the time zone, and either may be changed. */
export function followSettings(context: Context): void {
  if (readState(context.db, 'publicSettings') !== settingsStamp(context)) rebuildDerived(context);
}
