import { Refusal } from '@field-guide/core';
import { hasWork, type GuidePlan } from '@field-guide/core/imports';
import { createLocalLock } from '@field-guide/core/tasks';

import type { Context } from '../../../context';
import { STARTER_DIR } from '../../../installation';
import { perDatabase } from '../../../models/statements';
import { beginSaving } from '../../../workers/job';
import { runTask } from '../../../workers/pool';
import { addressOf } from '../../../workers/store';
import { backUpBeforeImport, type BackUp } from '../../backup/beforeImport';
import { inSlices } from '../../derived/slices';
import { findContentRow } from '../../sources/content';
import { faultsOf, makeWrites } from './makeWrites';
import { Report } from './report';
import type { GuideSource } from './source';
import type { ImportOptions, Write } from './writes';

/** Whoever reads the guide next can make this many entries, and hardly wait. */
const FEW_WRITES = 20;

const guideChanged = () =>
  new Refusal(409, 'plan_changed', 'The guide changed meanwhile. Start the import again.');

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
  /** A command puts nothing off: if it were killed, a running server would not finish the work. */
  isCommand?: boolean;
  backUp?: BackUp;
}

async function apply(
  context: Context,
  source: GuideSource,
  { onPlanned, isCommand, backUp = backUpBeforeImport, ...options }: ApplyOptions,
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

  await backUp(context);
  const report = new Report();
  const saveAll = () => {
    beginSaving();
    if (isStale(context, writes, editsAsRead)) throw guideChanged();
    makeWrites(context, writes, report, true);
    return false;
  };
  // The writes are one step. Only the guide's entries for devices are then made in slices.
  if (isCommand || writes.length <= FEW_WRITES) saveAll();
  else await inSlices(context, saveAll);
  if (report.faults.length > 0) return { ...plan, ...faultsOf(report) };
  for (const each of carried) {
    const { storeOccurrences } = await import('./occurrenceFiles');
    await storeOccurrences(context, each);
  }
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
