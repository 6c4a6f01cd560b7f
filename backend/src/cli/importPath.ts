import { stat } from 'node:fs/promises';

import {
  placeOfFault,
  type GuidePlan,
  type OccurrenceReport,
  type SkipReason,
  type Undoable,
} from '@field-guide/core/imports';

import type { Context } from '../context';
import type { BackUp } from '../services/backup/beforeImport';
import {
  addressOfFile,
  diskFile,
  extensionOf,
  isShapeFile,
} from '../services/imports/files/sourceFile';
import { importGuide, planGuide } from '../services/imports/guide/importGuide';
import type { GuideSource } from '../services/imports/guide/source';
import type { ImportOptions } from '../services/imports/guide/writes';
import { SetupError } from '../settings';
import { choicesAmong } from './occurrenceOptions';
import { printChanges } from './printPlan';
import { runTask } from '../workers/pool';
import { showOnOneLine, withProgress } from './progress';

const SKIPS: Record<SkipReason, string> = {
  unknownSpecies: 'species not in the guide',
  absent: 'looked for and not found',
  fossil: 'fossils',
  captive: 'captive or escaped animals',
  unconfirmed: 'refused by eBird, or casual on iNaturalist',
  noCoordinates: 'no coordinates',
  badCoordinates: 'coordinates that cannot be read',
  noMinus: 'longitudes that lack their minus sign (add --west)',
  badUncertainty: 'an uncertainty that cannot be read',
  ownSighting: "this guide's own sightings",
  tooVague: 'location too vague for the map',
  alreadyImported: 'already counted',
};

const UNDOINGS: Record<Undoable, string> = {
  removal: 'bring back what was deleted or replaced',
  sensitiveLocation: 'make its places public',
  audience: 'open it to a wider audience',
  months: 'show it in more months',
  published: 'publish what was unpublished',
  nameSalish: 'bring back a removed Salish name',
  nameKootenai: 'bring back a removed Kootenai name',
  translation: 'bring back a removed translation',
  rangePolygon: 'bring back a removed range',
};

function printReport(report: OccurrenceReport): void {
  const { rows, withCoordinates, inServiceBox, used, withoutMonth, monthsFilled } = report;
  console.log(
    `${rows} rows, ${withCoordinates} with coordinates, ${inServiceBox} in the service box.`,
  );
  console.log(`Used ${used}.`);
  for (const { name, count } of report.species) console.log(`  ${name}: ${count}`);
  if (withoutMonth > 0) console.log(`Used with no clear month: ${withoutMonth}.`);
  if (monthsFilled > 0) console.log(`Earlier records that gained a month: ${monthsFilled}.`);
  for (const { reason, count } of report.skipped)
    console.log(`Skipped ${count}: ${SKIPS[reason]}.`);
  for (const { name, count } of report.unknownNames)
    console.log(`Not in the guide: ${name} (${count})`);
}

function printPlan(plan: GuidePlan): void {
  const { undoings, ignored, faultCount } = plan;
  showOnOneLine('');
  for (const name of ignored) console.log(`Not read: ${name}`);
  if (faultCount > 0) return;
  for (const { row, name, undoes } of undoings.filter(({ allowed }) => !allowed)) {
    const what = undoes.map((each) => UNDOINGS[each]).join(' and ');
    console.log(`Not done: ${name}: this row would ${what}. To allow it, add --allow "${row}"`);
  }
  printChanges(plan);
}

export interface CommandOptions extends ImportOptions {
  /** Shows the plan and saves nothing. */
  plan?: boolean;
}

async function importFolder(
  context: Context,
  source: GuideSource,
  { plan: isTrial, ...options }: CommandOptions,
  backUp?: BackUp,
) {
  const plan = await withProgress(() =>
    isTrial
      ? planGuide(context, source, options)
      : importGuide(context, source, { ...options, onPlanned: printPlan, isCommand: true, backUp }),
  );
  if (isTrial) printPlan(plan);
  for (const fault of plan.faults) console.error(`${placeOfFault(fault)}: ${fault.message}`);
  if (plan.faultCount > 0)
    throw new SetupError(`Nothing was imported. Problems: ${plan.faultCount}.`);
  if (isTrial) return console.log('Nothing was saved. To import this, leave out --plan.');
  const added = plan.changes.filter(({ action }) => action === 'add').length;
  console.log(
    `Added ${added}, changed ${plan.changes.length - added}, left ${plan.unchanged} as they were.`,
  );
}

/** Imports a guide folder, any one part of it, or a table of occurrences. */
export async function importPath(
  context: Context,
  path: string,
  options: CommandOptions,
  backUp?: BackUp,
): Promise<void> {
  const found = await stat(path).catch(() => null);
  if (!found) throw new SetupError(`There is no file or folder at ${path}.`);
  const file = found.isFile() ? await diskFile(path) : null;

  const choices = choicesAmong(options);
  const isChosen = Object.keys(choices).length > 0;

  if (
    file &&
    !isShapeFile(file.name) &&
    (isChosen || (await withProgress(() => runTask('holdsOccurrences', addressOfFile(file)))))
  ) {
    if (options.plan)
      throw new SetupError('--plan is for guide files. This is an occurrence table.');
    const { importOccurrences } = await import('../services/imports/occurrences/store');
    printReport(
      (await withProgress(() => importOccurrences(context, file, choices, backUp))).report,
    );
  } else if (file && extensionOf(file.name) === 'zip') {
    await importFolder(context, { files: [addressOfFile(file)] }, options, backUp);
  } else {
    await importFolder(context, { path }, options, backUp);
  }
}
