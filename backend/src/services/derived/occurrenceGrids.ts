import { densityCell, type Box, type DensityCell } from '@field-guide/core';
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
import { CellCounter } from './cellCounter';
import { markStale } from './stale';

export type GridRow = typeof occurrenceGrids.$inferSelect;

const NO_CELLS = '[]';

const findGrid = rowFinder(occurrenceGrids, occurrenceGrids.speciesId);
const writeGrid = rowWriter(occurrenceGrids, [occurrenceGrids.speciesId]);

/**
 * The records of several imports, each once, in the order that they came. Rows with no id of their
 * own may repeat within a table, so such a record counts as often as the table that has most of
 * it. A repeat fills in a date that was unknown.
 */
export function distinctRecords(blocks: Buffer[]): StoredRecord[] {
  const byKey = new Map<number, StoredRecord[]>();
  const distinct: StoredRecord[] = [];
  for (const block of blocks) {
    const inBlock = new Map<number, number>();
    for (const record of unpackRecords(block)) {
      const place = record.key < 0 ? (inBlock.get(record.key) ?? 0) : 0;
      inBlock.set(record.key, place + 1);
      const namesakes = byKey.get(record.key);
      const known = namesakes?.[place];
      if (known) {
        fillInDate(known, record);
        continue;
      }
      if (namesakes) namesakes.push(record);
      else byKey.set(record.key, [record]);
      distinct.push(record);
    }
  }
  return distinct;
}

function fillInDate(known: StoredRecord, repeat: StoredRecord): void {
  known.month ??= repeat.month;
  known.year ??= repeat.year;
}

/** Counts a species' records into cells, a shard at a time. */
export function gridCounter(speciesId: string, serviceBox: Box) {
  const grids = [false, true].map((sensitive) => ({ sensitive, counter: new CellCounter() }));
  return {
    add(records: StoredRecord[]) {
      for (const { sensitive, counter } of grids) {
        for (const { point, uncertaintyM, month } of records) {
          const cell = densityCell(point, sensitive, serviceBox);
          if (!isTooVague(uncertaintyM, cell)) counter.add(cell, 1, month);
        }
      }
    },
    row(): GridRow {
      const [ordinary, sensitive] = grids.map(({ counter }) => JSON.stringify(counter.cells()));
      return { speciesId, ordinary: ordinary!, sensitive: sensitive! };
    },
  };
}

export function saveGrids(db: Db, grids: GridRow[]): void {
  for (const grid of grids) {
    if (grid.ordinary !== NO_CELLS || grid.sensitive !== NO_CELLS) writeGrid(db, grid);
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
  const cells = findGrid(db, speciesId)?.[sensitive ? 'sensitive' : 'ordinary'] ?? NO_CELLS;
  return JSON.parse(cells) as DensityCell[];
}
