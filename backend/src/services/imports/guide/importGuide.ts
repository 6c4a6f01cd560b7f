import { Refusal } from '@field-guide/core';
import { hasWork, type GuidePlan } from '@field-guide/core/imports';
import { createLocalLock } from '@field-guide/core/tasks';

import type { Context } from '../../../context';
import { STARTER_DIR } from '../../../installation';
import { perDatabase } from '../../../models/statements';
import { beginSaving, reportProgress } from '../../../workers/job';
import { runTask } from '../../../workers/pool';
import { addressOf, withCopyOfGuide, type StoreAddress } from '../../../workers/store';
import { backUpAutomatically } from '../../backup/automatic';
import { saveContent } from '../../content/write';
import { sha256 } from '../../hash';
import { registerMedia } from '../../media/uploads';
import { findContentRow } from '../../sources/content';
import { transact } from '../../sources/transaction';
import { Catalogue } from './catalogue';
import type { GuideFolder } from './folder';
import { readOccurrenceFiles, storeOccurrences } from './occurrenceFiles';
import { readFolder, unusedFiles } from './readFolder';
import { Report } from './report';
import { withGuideSource, type GuideSource } from './source';
import { topUp } from './starter/topUp';
import { WriteList, type ImportOptions, type Write } from './writes';

const ROLL_BACK = Symbol('roll back');

const guideChanged = () =>
  new Refusal(409, 'plan_changed', 'The guide changed meanwhile. Start the import again.');

/** Makes every write, so that the guide's own rules judge them, and keeps all or none. */
function write(context: Context, writes: Write[], report: Report, keep: boolean): void {
  try {
    transact(context, () => {
      for (const [done, { id, fields, media, place, change }] of writes.entries()) {
        reportProgress({ step: keep ? 'saving' : 'checking', done, total: writes.length });
        try {
          if (media) registerMedia(context, media);
          saveContent(context, change.kind, { id, fields });
        } catch (error) {
          const followsOtherFault =
            report.faults.length > 0 && /_missing$/.test((error as Refusal).code);
          if (!followsOtherFault) report.note(place, error);
        }
      }
      if (!keep || report.faults.length > 0) throw ROLL_BACK;
    });
  } catch (error) {
    if (error !== ROLL_BACK) throw error;
  }
}

const faultsOf = (report: Report) => ({
  faults: report.listedFaults(),
  faultCount: report.faults.length,
});

async function prepare(context: Context, folder: GuideFolder, options: ApplyOptions) {
  const report = new Report();
  const catalogue = new Catalogue(context.db);
  const editsAsRead = catalogue.editCounts();
  const reading = { context, folder, catalogue, report };
  const list = new WriteList(reading, options);
  const sheets = await readFolder(reading);
  await list.addSheets(options.isStarter ? await topUp(sheets, reading) : sheets);
  const carried = await readOccurrenceFiles(reading);
  const { writes, undoings, unchanged } = list;
  write(context, writes, report, false);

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

export function prepareInWorker(store: StoreAddress, source: GuideSource, options: ApplyOptions) {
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

/** What importing would change. Nothing is saved. */
export function planGuide(context: Context, source: GuideSource, options: ImportOptions) {
  return runTask('planGuide', addressOf(context), source, options);
}

/** Reading the files takes a while, and a reviewer's save in that time must not be undone. */
function isStale({ db }: Context, writes: Write[], editsAsRead: Map<string, number>): boolean {
  return writes.some(({ id }) => {
    const stored = findContentRow(db, id)?.body as { edits: string[] } | undefined;
    return stored?.edits.length !== editsAsRead.get(id);
  });
}

interface ApplyOptions extends ImportOptions {
  /** Of the plan that was shown. Any other plan is refused. */
  fingerprint?: string;
  onPlanned?: (plan: GuidePlan) => void;
}

async function apply(
  context: Context,
  source: GuideSource,
  { onPlanned, ...options }: ApplyOptions,
): Promise<GuidePlan> {
  const { writes, carried, plan, editsAsRead } = await runTask(
    'prepareGuide',
    addressOf(context),
    source,
    options,
  );
  if (options.fingerprint && options.fingerprint !== plan.fingerprint) {
    if (plan.faultCount > 0 || hasWork(plan)) throw guideChanged();
    return { ...plan, alreadyImported: true };
  }
  onPlanned?.(plan);
  if (plan.faultCount > 0 || !hasWork(plan)) return plan;

  await backUpAutomatically(context.db.$client, context.settings.dataDir, 'import');
  beginSaving();
  if (isStale(context, writes, editsAsRead)) throw guideChanged();
  const report = new Report();
  write(context, writes, report, true);
  if (report.faults.length > 0) return { ...plan, ...faultsOf(report) };
  for (const each of carried) await storeOccurrences(context, each);
  return plan;
}

const lockOf = perDatabase(createLocalLock);

/** Imports all of it or, if there is any fault, none of it. A repeat waits for the first try. */
export function importGuide(context: Context, source: GuideSource, options: ApplyOptions) {
  return lockOf(context.db)('import', () => apply(context, source, options));
}

export function planStarter(context: Context): Promise<GuidePlan> {
  return planGuide(context, { path: STARTER_DIR }, { publish: false, isStarter: true });
}

export function loadStarter(context: Context, publish: boolean, fingerprint?: string) {
  return importGuide(context, { path: STARTER_DIR }, { publish, fingerprint, isStarter: true });
}
