import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import {
  SKIP_REASONS,
  type OccurrenceImport,
  type OccurrenceReport,
} from '@field-guide/core/imports';
import type { OccurrenceChoices } from '@field-guide/core/occurrenceChoices';
import { createLocalLock } from '@field-guide/core/tasks';
import { desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../../../context';
import { occurrenceBlocks, occurrenceImports } from '../../../models/occurrences';
import { perDatabase } from '../../../models/statements';
import { beginSaving, reportProgress } from '../../../workers/job';
import { runTask } from '../../../workers/pool';
import { addressOf, withReadOnlyStore, type StoreAddress } from '../../../workers/store';
import { backUpBeforeImport } from '../../backup/beforeImport';
import {
  distinctRecords,
  gridCounter,
  saveGrids,
  type GridRow,
} from '../../derived/occurrenceGrids';
import { notFound } from '../../refusals';
import { allSpeciesFacts } from '../../sources/content';
import {
  blocksOf,
  isMarker,
  SHARDS,
  unpackRecords,
  type StoredRecord,
} from '../../sources/occurrences';
import { transact } from '../../sources/transaction';
import { diskFile, type DiskFile, type FileAddress } from '../files/sourceFile';
import type { Findings } from './findings';
import { holdsOccurrences, readOccurrences, type Reading } from './read';
import { ownSightingKeys, matchRepeats } from './repeats';

const lockOf = perDatabase(createLocalLock);

/** Grids are counted between other requests, so two imports must not count at once. */
export const oneAtATime = <Result>({ db }: Context, work: () => Promise<Result>) =>
  lockOf(db)('grids', work);

const insertBlock = perDatabase((db) => {
  const { placeholder } = sql;
  const place = { speciesId: placeholder('speciesId'), shard: placeholder('shard') };
  const values = { ...place, importId: placeholder('importId'), records: placeholder('records') };
  return db.insert(occurrenceBlocks).values(values).prepare();
});

const countOf = (records: StoredRecord[]) => records.filter((record) => !isMarker(record)).length;
const datedAmong = (records: StoredRecord[]) => countOf(records.filter(({ month }) => month));

export function readingOf({ db, settings }: Context, choices: OccurrenceChoices): Reading {
  return { species: allSpeciesFacts(db), serviceBox: settings.serviceBox, choices };
}

/** Joins the findings to what is stored, in memory, and tells how many of them are new. */
async function combine({ db, settings }: Context, findings: Findings, importId: string) {
  const blocks: (typeof occurrenceBlocks.$inferInsert)[] = [];
  const grids: GridRow[] = [];
  const species: OccurrenceReport['species'] = [];
  let repeats = 0;
  let own = 0;
  const months = { withoutMonth: 0, monthsFilled: 0 };
  const ownKeys = findings.mayHoldExports ? await ownSightingKeys(db) : new Set<number>();
  for (const found of findings.species) {
    const { id: speciesId, commonName } = found;
    const matched = await matchRepeats(db, found, ownKeys);
    own += matched.own;
    const counter = gridCounter(speciesId, settings.serviceBox);
    let count = 0;
    for (const [shard, records] of matched.blocks.entries()) {
      const stored = blocksOf(db, speciesId, shard).map(({ records }) => records);
      const all = distinctRecords([...stored, records]);
      const before = distinctRecords(stored);
      const fresh = all.slice(before.length);
      const added = countOf(fresh);
      months.withoutMonth += added - datedAmong(fresh);
      months.monthsFilled += datedAmong(all.slice(0, before.length)) - datedAmong(before);
      count += added;
      repeats += countOf([...unpackRecords(records)]) - added;
      counter.add(all);
      // Repeats are kept too, so that undoing the import that brought them first leaves them.
      if (records.length > 0) blocks.push({ importId, speciesId, shard, records });
      await letOthersRun();
    }
    grids.push(counter.row());
    if (count > 0) species.push({ id: speciesId, name: commonName, count });
  }
  return {
    blocks,
    grids,
    repeats,
    own,
    months,
    species: species.sort((a, b) => b.count - a.count),
  };
}

async function count(context: Context, file: DiskFile, id: string, choices: OccurrenceChoices) {
  const findings = await readOccurrences(file, readingOf(context, choices));
  const { blocks, grids, repeats, own, months, species } = await combine(context, findings, id);
  if (own > 0) findings.skipped.set('ownSighting', { count: own, firstRow: null });
  if (repeats > 0) findings.skipped.set('alreadyImported', { count: repeats, firstRow: null });

  const report: OccurrenceReport = {
    rows: findings.rows,
    withCoordinates: findings.withCoordinates,
    inServiceBox: findings.inServiceBox,
    used: species.reduce((sum, { count }) => sum + count, 0),
    ...months,
    skipped: SKIP_REASONS.flatMap((reason) => {
      const skip = findings.skipped.get(reason);
      return skip ? { reason, ...skip } : [];
    }),
    species,
    unknownNames: findings.unknownNames,
  };
  return { blocks, grids, report };
}

export function countInWorker(
  store: StoreAddress,
  { path, name }: FileAddress,
  id: string,
  choices: OccurrenceChoices,
) {
  reportProgress({ step: 'reading', done: 0, total: 0 });
  return withReadOnlyStore(store, async (context) =>
    count(context, await diskFile(path, name), id, choices),
  );
}

export async function holdsInWorker({ path, name }: FileAddress): Promise<boolean> {
  return holdsOccurrences(await diskFile(path, name));
}

export function importOccurrences(
  context: Context,
  file: FileAddress,
  choices: OccurrenceChoices = {},
  backUp = backUpBeforeImport,
): Promise<OccurrenceImport> {
  return oneAtATime(context, async () => {
    const id = randomUUID();
    const { blocks, grids, report } = await runTask(
      'countOccurrences',
      addressOf(context),
      { path: file.path, name: file.name },
      id,
      choices,
    );
    const summary = { id, fileName: file.name, importedAt: context.now().toISOString(), report };
    if (report.used + report.monthsFilled === 0) return { ...summary, id: null };

    await backUp(context);
    beginSaving();
    transact(context, () => {
      context.db.insert(occurrenceImports).values(summary).run();
      for (const block of blocks) insertBlock(context.db).run(block);
      saveGrids(context.db, grids);
    });
    return summary;
  });
}

export function listOccurrenceImports({ db }: Context): OccurrenceImport[] {
  return db.select().from(occurrenceImports).orderBy(desc(occurrenceImports.importedAt)).all();
}

export function undoOccurrenceImport(context: Context, id: string): Promise<void> {
  const { db, settings } = context;
  return oneAtATime(context, async () => {
    const isItsBlock = eq(occurrenceBlocks.importId, id);
    const touched = db
      .selectDistinct({ speciesId: occurrenceBlocks.speciesId })
      .from(occurrenceBlocks)
      .where(isItsBlock)
      .all();
    if (touched.length === 0) throw notFound('That import');

    const grids: GridRow[] = [];
    for (const { speciesId } of touched) {
      const counter = gridCounter(speciesId, settings.serviceBox);
      for (let shard = 0; shard < SHARDS; shard++) {
        const others = blocksOf(db, speciesId, shard).filter(({ importId }) => importId !== id);
        counter.add(distinctRecords(others.map(({ records }) => records)));
        await letOthersRun();
      }
      grids.push(counter.row());
    }
    transact(context, () => {
      db.delete(occurrenceBlocks).where(isItsBlock).run();
      db.delete(occurrenceImports).where(eq(occurrenceImports.id, id)).run();
      saveGrids(db, grids);
    });
  });
}
