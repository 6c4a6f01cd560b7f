import { Refusal } from '@field-guide/core';
import { IMPORT_LIMITS, type GuidePlan } from '@field-guide/core/imports';

import type { Context } from '../../../context';
import { allSpeciesFacts } from '../../content/read';
import { SpeciesIndex } from '../speciesIndex';
import { runEntries } from './apply';
import { readEntries, type Entry } from './entries';
import type { Findings } from './findings';
import type { GuideFolder } from './folder';
import { gatherSheets } from './gather';
import type { Sheet } from './sheets';

export interface ImportOptions {
  publish?: boolean;
  /** Refuses the import unless it is still the plan that had this fingerprint. */
  fingerprint?: string;
  /** Leaves some rows out. */
  select?: (sheets: Sheet[]) => Sheet[];
}

async function read(context: Context, folder: GuideFolder, select?: ImportOptions['select']) {
  const findings: Findings = { faults: [], ignored: [] };
  const species = new SpeciesIndex(allSpeciesFacts(context.db));
  const sheets = await gatherSheets(folder, species, findings);
  // Without one of the sheets, the rows of the others would give faults that are not theirs.
  const readable = findings.faults.length > 0 ? [] : sheets;
  return { findings, entries: await readEntries(context, folder, select?.(readable) ?? readable) };
}

function planOf(
  context: Context,
  { findings, entries }: { findings: Findings; entries: Entry[] },
  options = { commit: false, publish: false },
): GuidePlan {
  const run = runEntries(context, entries, options);
  const faults = [...findings.faults, ...run.faults];
  return {
    ...run,
    faults: faults.slice(0, IMPORT_LIMITS.listed),
    faultCount: faults.length,
    ignored: findings.ignored.slice(0, IMPORT_LIMITS.listed),
  };
}

export async function planGuide(context: Context, folder: GuideFolder): Promise<GuidePlan> {
  return planOf(context, await read(context, folder));
}

/** Applies all of the folder or, if it has any fault, none of it. */
export async function importGuide(
  context: Context,
  folder: GuideFolder,
  { publish = false, fingerprint, select }: ImportOptions = {},
): Promise<GuidePlan> {
  const contents = await read(context, folder, select);
  const plan = planOf(context, contents);
  if (plan.faultCount > 0) return plan;
  if (fingerprint !== undefined && fingerprint !== plan.fingerprint) {
    const message = 'The guide has changed since these files were checked. Check them again.';
    throw new Refusal(409, 'conflict', message);
  }
  //BACKUP
  return planOf(context, contents, { commit: true, publish });
}
