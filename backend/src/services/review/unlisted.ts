import { isSameName, ownNamesOf, Refusal, type Sighting } from '@field-guide/core';
import { count, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { sightings } from '../../models/derived';
import { indexRecord } from '../derived/follow';
import { inSlices } from '../derived/slices';
import { notFound } from '../refusals';
import { allSpeciesFacts, findSpeciesFacts } from '../sources/content';
import { presentSpeciesId } from '../sources/merges';
import { findRecordRow, storeRecord } from '../sources/records';
import { readList, writeList } from '../sources/serverState';
import { transact } from '../sources/transaction';

export function listUnlisted(db: Db) {
  return db
    .select({ name: sql<string>`${sightings.taxonName}`, sightings: count() })
    .from(sightings)
    .where(isNotNull(sightings.taxonName))
    .groupBy(sightings.taxonName)
    .orderBy(desc(count()), sightings.taxonName)
    .all();
}

/** An earlier spelling stands, so that one animal does not become two. */
const spellingOf = (db: Db, typed: string) =>
  listUnlisted(db).find(({ name }) => isSameName(name, typed))?.name;

/** The name to store for an animal that a reviewer says is not in the guide. */
export function unlistedNameOf(db: Db, typed: string): string {
  const earlier = spellingOf(db, typed);
  if (earlier) return earlier;
  const listed = allSpeciesFacts(db).find((species) =>
    ownNamesOf(species).some((name) => isSameName(name, typed)),
  );
  if (!listed) return typed;
  const message = `${listed.commonName} is in the guide. Choose it as the species instead.`;
  throw new Refusal(400, 'species_listed', message);
}

/** Stored until it is done, so that the next start can finish it. */
interface Adoption {
  taxonName: string;
  speciesId: string;
}

const adoptionsOf = (db: Db) => readList<Adoption>(db, 'adopting');

const adoptionsBesides = (db: Db, { taxonName }: Adoption) =>
  adoptionsOf(db).filter((other) => other.taxonName !== taxonName);

function moveOne(context: Context, adoption: Adoption): boolean {
  const { db } = context;
  const species = findSpeciesFacts(db, presentSpeciesId(db, adoption.speciesId));
  const next = db
    .select({ id: sightings.id })
    .from(sightings)
    .where(eq(sightings.taxonName, adoption.taxonName))
    .get();
  if (!species || !next) return false;
  const { body, approval } = findRecordRow(db, next.id)!;
  const moved = { ...(body as Sighting), speciesId: species.id, taxonName: null };
  indexRecord(context, storeRecord(db, 'sightings', moved, approval));
  return true;
}

async function run(context: Context, adoption: Adoption): Promise<number> {
  let moved = 0;
  await inSlices(context, () => {
    const hasMoved = moveOne(context, adoption);
    if (hasMoved) moved++;
    else writeList(context.db, 'adopting', adoptionsBesides(context.db, adoption));
    return hasMoved;
  });
  return moved;
}

/** Gives an unlisted animal's sightings to a species, and tells how many there were. */
export function adoptUnlisted(context: Context, speciesId: string, typed: string) {
  const { db } = context;
  const adoption = transact(context, () => {
    if (!findSpeciesFacts(db, presentSpeciesId(db, speciesId))) throw notFound('That species');
    const begun = { taxonName: spellingOf(db, typed) ?? typed, speciesId };
    writeList(db, 'adopting', [...adoptionsBesides(db, begun), begun]);
    return begun;
  });
  return run(context, adoption);
}

export async function finishAdopting(context: Context): Promise<void> {
  for (const adoption of adoptionsOf(context.db)) await run(context, adoption);
}
