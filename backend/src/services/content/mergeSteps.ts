import { randomUUID } from 'node:crypto';

import { withPresentSpecies, type AnyRecord, type MediaAsset } from '@field-guide/core';
import { and, eq, gt, like, lte, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { occurrenceBlocks } from '../../models/occurrences';
import { records } from '../../models/records';
import { indexContent, indexRecord } from '../derived/follow';
import { distinctRecords, gridCounter, saveGrids } from '../derived/occurrenceGrids';
import { childrenOf, findSpeciesFacts, wholeContent, type ContentRow } from '../sources/content';
import { presentSpeciesId, unfinishedMerges, type MergedSpecies } from '../sources/merges';
import { blocksOf, SHARDS } from '../sources/occurrences';
import { deletionOf, findRecordRow, storeRecord } from '../sources/records';
import { writeList } from '../sources/serverState';
import { storeContent, storeContentDeletion } from '../sources/storeContent';

// Each `yield` is a point at which the data is whole, and other requests may be served.

const ROWS_A_LOOK = 1000;

/** No index knows tallies or journal links. Whatever is saved meanwhile already names the kept one. */
function* moveRecords(context: Context, goneId: string) {
  const { db } = context;
  const rowid = sql<number>`rowid`;
  const [{ last } = { last: 0 }] = db
    .select({ last: max(rowid) })
    .from(records)
    .all();
  for (let after = 0; after < Number(last); after += ROWS_A_LOOK) {
    const isInStretch = and(gt(rowid, after), lte(rowid, after + ROWS_A_LOOK));
    const naming = db
      .select({ id: records.id })
      .from(records)
      .where(and(isInStretch, like(records.body, `%${goneId}%`)))
      .all();
    for (const { id } of naming) {
      const row = findRecordRow(db, id);
      if (!row || row.deleted) continue;
      const moved = withPresentSpecies(row.body as AnyRecord, (each) => presentSpeciesId(db, each));
      indexRecord(context, storeRecord(db, row.kind, moved, row.approval));
      yield;
    }
    yield;
  }
}

function* countTogether({ db, settings }: Context, goneId: string, survivorId: string) {
  const counter = gridCounter(survivorId, settings.serviceBox);
  for (let shard = 0; shard < SHARDS; shard++) {
    const blocks = [...blocksOf(db, survivorId, shard), ...blocksOf(db, goneId, shard)];
    blocks.sort((a, b) => a.id - b.id);
    counter.add(distinctRecords(blocks.map((block) => block.records)));
    yield;
  }
  return counter.row();
}

const LAST_POSITION = 9999;

/** The kept species' own pictures stay first. */
function moveChild(
  context: Context,
  row: ContentRow,
  survivorId: string,
  firstPosition: number,
): void {
  const child = wholeContent(context.db, row);
  const moved = {
    ...child,
    ...('position' in child && {
      position: Math.min(firstPosition + child.position, LAST_POSITION),
    }),
    speciesId: survivorId,
    edits: [...child.edits, randomUUID()],
    updatedAt: context.now().toISOString(),
  };
  indexContent(context, storeContent(context.db, row.kind, moved));
}

function* moveChildren(context: Context, goneId: string, survivorId: string) {
  const { db } = context;
  const positions = childrenOf(db, survivorId).map(
    ({ body }) => (body as MediaAsset).position ?? -1,
  );
  const firstPosition = Math.max(-1, ...positions) + 1;
  for (let [child] = childrenOf(db, goneId); child; [child] = childrenOf(db, goneId)) {
    moveChild(context, child, survivorId, firstPosition);
    yield;
  }
}

/** Moves all that names a species to the one that it is merged into. It can start over at any point. */
export function* mergeSteps(context: Context, goneId: string) {
  const { db, settings } = context;
  const survivorId = presentSpeciesId(db, goneId);
  yield* moveRecords(context, goneId);
  const grid = yield* countTogether(context, goneId, survivorId);
  yield* moveChildren(context, goneId, survivorId);

  db.update(occurrenceBlocks)
    .set({ speciesId: survivorId })
    .where(eq(occurrenceBlocks.speciesId, goneId))
    .run();
  saveGrids(db, [grid, gridCounter(goneId, settings.serviceBox).row()]);
  const gone = findSpeciesFacts(db, goneId)!;
  const { commonName, scientificName } = gone;
  const merged: MergedSpecies = {
    ...deletionOf(gone),
    mergedInto: survivorId,
    commonName,
    scientificName,
  };
  indexContent(context, storeContentDeletion(db, 'species', merged));
  const others = unfinishedMerges(db).filter(({ id }) => id !== goneId);
  writeList(db, 'merging', others);
}
