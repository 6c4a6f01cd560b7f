import type { GuidePlan } from '@field-guide/core/imports';

import type { Context } from '../../../context';
import { reportProgress } from '../../../workers/job';
import { withCopyOfGuide, type StoreAddress } from '../../../workers/store';
import { sha256 } from '../../hash';
import { Catalogue } from './catalogue';
import type { GuideFolder } from './folder';
import { faultsOf, makeWrites } from './makeWrites';
import { readOccurrenceFiles } from './occurrenceFiles';
import { readFolder, unusedFiles } from './readFolder';
import { Report } from './report';
import { withGuideSource, type GuideSource } from './source';
import { topUp } from './starter/topUp';
import { WriteList, type ImportOptions } from './writes';

// The worker's half of an import. It is kept apart so that the command need not load the readers.

async function prepare(context: Context, folder: GuideFolder, options: ImportOptions) {
  const report = new Report();
  const catalogue = new Catalogue(context.db);
  const editsAsRead = catalogue.editCounts();
  const reading = { context, folder, catalogue, report };
  const list = new WriteList(reading, options);
  const sheets = await readFolder(reading);
  await list.addSheets(options.isStarter ? await topUp(sheets, reading) : sheets);
  const carried = await readOccurrenceFiles(reading);
  const { writes, undoings, unchanged } = list;
  makeWrites(context, writes, report, false);

  const changes = writes.map(({ change }) => change);
  const occurrences = carried.map((each) => ({ name: each.fileName, records: each.report.used }));
  const plan: GuidePlan = {
    changes,
    undoings,
    unchanged,
    ...faultsOf(report),
    ignored: report.ignored,
    unused: options.isStarter ? [] : unusedFiles(reading),
    absentFiles: report.absentFiles,
    occurrences,
    alreadyImported: false,
    fingerprint: sha256(
      JSON.stringify([changes, occurrences, writes.map(({ id }) => editsAsRead.get(id))]),
    ),
  };
  return { writes, carried, plan, editsAsRead };
}

export function prepareInWorker(store: StoreAddress, source: GuideSource, options: ImportOptions) {
  reportProgress({ step: 'reading', done: 0, total: 0 });
  return withCopyOfGuide(store, (copy) =>
    withGuideSource(source, (folder) => prepare(copy, folder, options)),
  );
}

export async function planInWorker(
  store: StoreAddress,
  source: GuideSource,
  options: ImportOptions,
) {
  return (await prepareInWorker(store, source, options)).plan;
}
