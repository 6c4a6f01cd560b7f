import type { Deletion } from '@field-guide/core';
import { and, eq } from 'drizzle-orm';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { cachedUntil } from './content';
import { readList } from './serverState';

export interface Merge {
  id: string;
  mergedInto: string;
}

/** What is stored under a merged species' id, for good. */
export type MergedSpecies = Deletion & Merge & { commonName: string; scientificName: string };

export const isMerged = (body: object): body is MergedSpecies => 'mergedInto' in body;

export const finishedMerges = cachedUntil('speciesStamp', (db): MergedSpecies[] =>
  db
    .select({ body: content.body })
    .from(content)
    .where(and(eq(content.kind, 'species'), eq(content.deleted, true)))
    .all()
    .map(({ body }) => body)
    .filter(isMerged),
);

export const unfinishedMerges = (db: Db) => readList<Merge>(db, 'merging');

/** The species that this id stands for now, through any number of merges. */
export function presentSpeciesId(db: Db, speciesId: string): string {
  const merge = [...finishedMerges(db), ...unfinishedMerges(db)].find(({ id }) => id === speciesId);
  return merge ? presentSpeciesId(db, merge.mergedInto) : speciesId;
}

export const speciesMergedInto = (db: Db, speciesId: unknown) =>
  finishedMerges(db).filter(({ id }) => presentSpeciesId(db, id) === speciesId);
