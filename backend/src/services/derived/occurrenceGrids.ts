import {
  CELL_DEGREES,
  densityCell,
  type Cell,
  type Box,
  type DensityGrid,
} from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { occurrenceGrids } from '../../models/derived';
import { occurrenceBlocks } from '../../models/occurrences';
import { rowFinder, rowWriter } from '../../models/statements';
import {
  blocksOf,
  isTooVague,
  SHARDS,
  unpackRecords,
  type StoredRecord,
} from '../sources/occurrences';
import { markStale } from './stale';

export type GridRow = typeof occurrenceGrids.$inferSelect;

const findGrid = rowFinder(occurrenceGrids, occurrenceGrids.speciesId);
const writeGrid = rowWriter(occurrenceGrids, [occurrenceGrids.speciesId]);

/**
 * The records of several imports, each counted once. Rows with no id of their own may repeat
 * within a table, so such a record counts as often as the table that has most of it.
 */
export function distinctRecords(blocks: Buffer[]): StoredRecord[] {
  const counted = new Map<number, number>();
  const distinct: StoredRecord[] = [];
  for (const block of blocks) {
    const inBlock = new Map<number, number>();
    for (const record of unpackRecords(block)) {
      const nth = record.key < 0 ? (inBlock.get(record.key) ?? 0) + 1 : 1;
      inBlock.set(record.key, nth);
      if (nth <= (counted.get(record.key) ?? 0)) continue;
      counted.set(record.key, nth);
      distinct.push(record);
    }
  }
  return distinct;
}

const inFineCells = (degrees: number) => Math.round(degrees / CELL_DEGREES.fine);

/** A number, since a text key for each of a million records takes 100 MB to collect. */
const keyOf = ({ west, south, size }: Cell) =>
  (inFineCells(west) * 10_000 + inFineCells(south)) * 100 + inFineCells(size);

/** Counts a species' records into cells, a shard at a time. */
export function gridCounter(speciesId: string, serviceBox: Box) {
  const grids = [false, true].map((sensitive) => ({
    sensitive,
    cells: new Map<number, DensityGrid['cells'][number]>(),
  }));
  return {
    add(records: StoredRecord[]) {
      for (const { sensitive, cells } of grids) {
        for (const { point, uncertaintyM } of records) {
          const cell = densityCell(point, sensitive, serviceBox);
          if (isTooVague(uncertaintyM, cell)) continue;
          const key = keyOf(cell);
          const known = cells.get(key);
          if (known) known[3]++;
          else cells.set(key, [cell.west, cell.south, cell.size, 1]);
        }
      }
    },
    row(): GridRow {
      const [ordinary = [], sensitive = []] = grids.map(({ cells }) => [...cells.values()]);
      return { speciesId, ordinary, sensitive };
    },
  };
}

export function saveGrids(db: Db, grids: GridRow[]): void {
  for (const grid of grids) {
    if (grid.ordinary.length + grid.sensitive.length > 0) writeGrid(db, grid);
    else db.delete(occurrenceGrids).where(eq(occurrenceGrids.speciesId, grid.speciesId)).run();
  }
  markStale(
    db,
    grids.map(({ speciesId }) => speciesId),
  );
}

export function rebuildOccurrenceGrids({ db, settings }: Context): void {
  const imported = db
    .selectDistinct({ speciesId: occurrenceBlocks.speciesId })
    .from(occurrenceBlocks)
    .all();
  for (const { speciesId } of imported) {
    const counter = gridCounter(speciesId, settings.serviceBox);
    for (let shard = 0; shard < SHARDS; shard++) {
      counter.add(distinctRecords(blocksOf(db, speciesId, shard).map(({ records }) => records)));
    }
    saveGrids(db, [counter.row()]);
  }
}

/** A species' imported records as density cells. */
export function importedCells(db: Db, speciesId: string, sensitive: boolean) {
  return findGrid(db, speciesId)?.[sensitive ? 'sensitive' : 'ordinary'] ?? [];
}
