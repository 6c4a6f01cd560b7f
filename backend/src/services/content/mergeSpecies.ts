import {
  distinctLookAlikes,
  findLookAlike,
  mergedSpecies,
  stricterProtection,
  type Species,
} from '@field-guide/core';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { inSlices } from '../derived/slices';
import { notFound } from '../refusals';
import {
  allSpeciesFacts,
  findContentRow,
  findSpeciesFacts,
  wholeContent,
} from '../sources/content';
import { presentSpeciesId, unfinishedMerges } from '../sources/merges';
import { writeList } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { mergeSteps } from './mergeSteps';
import { isFieldWithdrawn } from './withdrawals';
import { saveContent } from './write';

function wholeSpecies(db: Db, id: string): Species {
  if (!findSpeciesFacts(db, id)) throw notFound('That species');
  return wholeContent<'species'>(db, findContentRow(db, id)!);
}

function changeSpecies(context: Context, id: string, changes: Partial<Species>): void {
  saveContent(context, 'species', { id, fields: { ...wholeSpecies(context.db, id), ...changes } });
}

function redirectLookAlikes(context: Context, gone: Species, survivor: Species): void {
  const all = allSpeciesFacts(context.db);
  const namesGone = ({ name, notInGuide }: Species['lookAlikes'][number]) =>
    !notInGuide && findLookAlike(all, name)?.id === gone.id;
  for (const { id, lookAlikes } of all) {
    if (id === survivor.id || !lookAlikes.some(namesGone)) continue;
    const renamed = lookAlikes.map((each) =>
      namesGone(each) ? { ...each, name: survivor.scientificName } : each,
    );
    changeSpecies(context, id, { lookAlikes: distinctLookAlikes(renamed, []) });
  }
}

/**
 * All that can be refused, in one transaction. Both species have the stricter protection from here
 * on, and the one that goes stays until nothing names it, so no moment of the merge shows more.
 */
export function beginMerge(context: Context, id: string, mergedInto: string): void {
  const { db } = context;
  transact(context, () => {
    const [gone, survivor] = [wholeSpecies(db, id), wholeSpecies(db, mergedInto)];
    const fields = mergedSpecies(survivor, gone, (field) =>
      isFieldWithdrawn(db, survivor.id, field),
    );
    redirectLookAlikes(context, gone, survivor);
    saveContent(context, 'species', { id: survivor.id, fields });
    changeSpecies(context, gone.id, stricterProtection(survivor, gone));
    writeList(db, 'merging', [...unfinishedMerges(db), { id, mergedInto }]);
  });
}

export async function finishMerging(context: Context): Promise<void> {
  for (const merge of unfinishedMerges(context.db)) {
    const steps = mergeSteps(context, merge.id);
    await inSlices(context, () => !steps.next().done);
  }
}

/** Asking again changes nothing. No other merge or import of records may run meanwhile. */
export async function mergeSpecies(context: Context, id: string, intoId: string) {
  const { db } = context;
  await finishMerging(context);
  const survivorId = presentSpeciesId(db, intoId);
  const isDone = id !== survivorId && presentSpeciesId(db, id) === survivorId;
  if (!isDone) beginMerge(context, id, survivorId);
  await finishMerging(context);
  return wholeSpecies(db, survivorId);
}
