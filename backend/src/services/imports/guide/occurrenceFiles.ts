import { setImmediate as letOthersRun } from 'node:timers/promises';

import { IMPORT_LIMITS, occurrenceReportSchema } from '@field-guide/core/imports';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import type { Context } from '../../../context';
import { occurrenceBlocks, occurrenceImports } from '../../../models/occurrences';
import { distinctRecords, gridCounter, saveGrids } from '../../derived/occurrenceGrids';
import { findSpeciesFacts } from '../../sources/content';
import { blocksOf, isWholeBlock, RECORD_BYTES, SHARDS } from '../../sources/occurrences';
import { transact } from '../../sources/transaction';
import { parseAs } from '../files/refusals';
import { extensionOf, readWhole } from '../files/sourceFile';
import { oneAtATime } from '../occurrences/store';
import type { Reading } from './rowValues';

const EXTENSION = 'occurrences';

const blockSchema = z.object({
  speciesId: z.string(),
  shard: z.int().min(0).lt(SHARDS),
  records: z.string().refine((packed) => isWholeBlock(Buffer.from(packed, 'base64'))),
});
const fileSchema = z.object({
  id: z.guid(),
  fileName: z.string(),
  importedAt: z.iso.datetime(),
  report: occurrenceReportSchema,
  recordBytes: z.literal(RECORD_BYTES),
  blocks: z.array(blockSchema).min(1),
});
export type CarriedImport = z.infer<typeof fileSchema>;

export const isOccurrenceFile = (name: string) => extensionOf(name) === EXTENSION;

const isStored = ({ db }: Context, id: string) =>
  db.select().from(occurrenceImports).where(eq(occurrenceImports.id, id)).get() !== undefined;

/** A file for each imported table, with its records as they are stored. */
export function occurrenceFiles({ db }: Context): { name: string; text: string }[] {
  const imports = db.select().from(occurrenceImports).all();
  return imports.flatMap((summary) => {
    const blocks = db
      .select()
      .from(occurrenceBlocks)
      .where(eq(occurrenceBlocks.importId, summary.id))
      .all()
      .filter(({ speciesId }) => findSpeciesFacts(db, speciesId))
      .map(({ speciesId, shard, records }) => ({
        speciesId,
        shard,
        records: records.toString('base64'),
      }));
    const name = `records/${summary.id}.${EXTENSION}`;
    const text = JSON.stringify({ ...summary, recordBytes: RECORD_BYTES, blocks });
    return blocks.length > 0 ? [{ name, text }] : [];
  });
}

/** The exported imports in the folder that this server lacks, under its own species' ids. */
export async function readOccurrenceFiles({ context, folder, catalogue, report }: Reading) {
  const carried = new Map<string, CarriedImport>();
  const localId = (id: string) => catalogue.withId('species', id)?.id;
  for (const name of folder.names.filter(isOccurrenceFile)) {
    await report.catching({ file: name }, async () => {
      const bytes = await readWhole(await folder.find(name), IMPORT_LIMITS.recordsBytes);
      const read = await parseAs(name, 'exported occurrence records', () =>
        fileSchema.parse(JSON.parse(bytes.toString())),
      );
      if (isStored(context, read.id)) return;
      const blocks = read.blocks.flatMap((block) => {
        const speciesId = localId(block.speciesId);
        return speciesId ? [{ ...block, speciesId }] : [];
      });
      if (blocks.length > 0) carried.set(read.id, { ...read, blocks });
      else report.unused.set(name, 'noSpecies');
    });
  }
  return [...carried.values()];
}

export function storeOccurrences(context: Context, carried: CarriedImport) {
  const { id, fileName, importedAt, report, blocks: packed } = carried;
  const summary = { id, fileName, importedAt, report };
  const blocks = packed.map((block) => ({
    ...block,
    records: Buffer.from(block.records, 'base64'),
  }));
  const { db, settings } = context;
  return oneAtATime(context, async () => {
    if (isStored(context, summary.id)) return;
    const grids: Parameters<typeof saveGrids>[1] = [];
    for (const speciesId of new Set(blocks.map((block) => block.speciesId))) {
      const own = blocks.filter((block) => block.speciesId === speciesId);
      const counter = gridCounter(speciesId, settings.serviceBox);
      for (let shard = 0; shard < SHARDS; shard++) {
        const added = own.filter((block) => block.shard === shard);
        const all = [...blocksOf(db, speciesId, shard), ...added];
        counter.add(distinctRecords(all.map(({ records }) => records)));
        await letOthersRun();
      }
      grids.push(counter.row());
    }
    transact(context, () => {
      db.insert(occurrenceImports).values(summary).run();
      for (const block of blocks) {
        db.insert(occurrenceBlocks)
          .values({ ...block, importId: summary.id })
          .run();
      }
      saveGrids(db, grids);
    });
  });
}
