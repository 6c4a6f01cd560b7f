import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Db } from '../../../models/database';
import { sightings } from '../../../models/derived';
import { occurrenceIdOf } from '../../exports/occurrences';
import { blocksOf, markerOf, shardOf, SHARDS, unpackRecords } from '../../sources/occurrences';
import { emptyShards, type SpeciesFindings } from './findings';
import { digest } from './identity';

const AT_A_TIME = 10_000;

/** The keys that this server's own sightings have in an export, today's or the first release's. */
export async function ownSightingKeys(db: Db): Promise<Set<number>> {
  const keys = new Set<number>();
  for (const { id } of db.select({ id: sightings.id }).from(sightings).all()) {
    keys.add(digest(occurrenceIdOf(id))).add(digest(`urn:uuid:${id}`));
    if (keys.size % AT_A_TIME === 0) await letOthersRun();
  }
  return keys;
}

async function eachPair(pairs: number[], visit: (key: number, other: number) => void) {
  for (let at = 0; at < pairs.length; at += 2) {
    visit(pairs[at]!, pairs[at + 1]!);
    if (at % AT_A_TIME === 0) await letOthersRun();
  }
}

/** For each record that is stored under another of its keys, that key. */
async function storedAliases(db: Db, { id, formerKeys, copyKeys }: SpeciesFindings) {
  const stored = new Set<number>();
  for (let shard = 0; shard < SHARDS; shard++) {
    for (const { records } of blocksOf(db, id, shard)) {
      for (const { key } of unpackRecords(records)) stored.add(key);
    }
    await letOthersRun();
  }
  const aliases = new Map<number, number>();
  for (const pairs of [formerKeys, copyKeys]) {
    await eachPair(pairs, (key, other) => {
      if (!stored.has(key) && stored.has(other)) aliases.set(key, other);
    });
  }
  return aliases;
}

/**
 * A species' blocks as they are to be stored. Our own sightings are left out, a record that is
 * already stored under another key takes that key, and a shared checklist leaves a marker under
 * each of its other keys, so that its copies are known whenever they come.
 */
export async function matchRepeats(db: Db, found: SpeciesFindings, ownKeys: Set<number>) {
  const blocks = found.blocks.map(({ buffer, byteOffset, length }) =>
    Buffer.from(buffer, byteOffset, length),
  );
  const hasOtherKeys = found.formerKeys.length + found.copyKeys.length > 0;
  if (!hasOtherKeys && ownKeys.size === 0) return { blocks, own: 0 };

  const aliases = hasOtherKeys ? await storedAliases(db, found) : new Map<number, number>();
  const shards = emptyShards();
  let own = 0;
  for (const block of blocks) {
    for (const record of unpackRecords(block)) {
      const key = aliases.get(record.key) ?? record.key;
      if (ownKeys.has(key)) own++;
      else shards[shardOf(key)]!.add({ ...record, key });
    }
    await letOthersRun();
  }
  // Markers come last, since the first record under a key is the one that counts.
  await eachPair(found.copyKeys, (key, copyKey) => {
    shards[shardOf(copyKey)]!.add(markerOf(copyKey));
    if (aliases.has(key)) shards[shardOf(key)]!.add(markerOf(key));
  });
  return { blocks: shards.map((builder) => builder.block()), own };
}
