import { randomUUID } from 'node:crypto';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { inSlices } from '../derived/slices';
import { notFound } from '../refusals';
import { findContentRow, findSpeciesFacts, wholeContent } from '../sources/content';
import { currentEpoch, readList, writeList } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { saveContent } from './write';

/** Stored until it is done, so that the next start can finish it. */
interface Job {
  id: string;
  epoch: string;
  published: boolean;
  species: { id: string; editCount: number }[];
}

const jobsOf = (db: Db) => readList<Job>(db, 'publishing');

function setPublished(context: Context, id: string, published: boolean): boolean {
  const { db } = context;
  const facts = findSpeciesFacts(db, id);
  if (!facts || facts.published === published) return false;
  const species = wholeContent<'species'>(db, findContentRow(db, id)!);
  saveContent(context, 'species', { id, fields: { ...species, published } });
  return true;
}

async function run(context: Context, job: Job): Promise<number> {
  const { db } = context;
  const left = [...job.species];
  let changed = 0;
  await inSlices(context, () => {
    const next = left.shift();
    if (next && setPublished(context, next.id, job.published)) changed++;
    if (left.length > 0) return true;
    const others = jobsOf(db).filter(({ id }) => id !== job.id);
    writeList(db, 'publishing', others);
    return false;
  });
  return changed;
}

/** Refuses all of them or changes all of them. Tells how many species changed. */
export async function publishSpecies(context: Context, ids: string[], published: boolean) {
  const { db } = context;
  const job = transact(context, (): Job => {
    const species = [...new Set(ids)].map((id) => {
      const facts = findSpeciesFacts(db, id);
      if (!facts) throw notFound('One of those species');
      return { id, editCount: facts.edits.length };
    });
    const begun = { id: randomUUID(), epoch: currentEpoch(db), published, species };
    writeList(db, 'publishing', [...jobsOf(db), begun]);
    return begun;
  });
  return run(context, job);
}

/** A species that was saved since, or data that was restored since, is left as it is. */
export async function finishPublishing(context: Context): Promise<void> {
  const { db } = context;
  for (const job of jobsOf(db)) {
    const untouched = job.species.filter(
      ({ id, editCount }) => findSpeciesFacts(db, id)?.edits.length === editCount,
    );
    await run(context, { ...job, species: job.epoch === currentEpoch(db) ? untouched : [] });
  }
}
