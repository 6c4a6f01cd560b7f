import { CELL_DEGREES, cellAt, METRES_PER_DEGREE, type Cell, type Point } from '@field-guide/core';
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { occurrenceBlocks } from '../../models/occurrences';
import { perDatabase } from '../../models/statements';

export const SHARDS = 32;

/** Each part is null where the table does not say it plainly. January is 1. */
export interface RecordDate {
  year: number | null;
  month: number | null;
}

/** All that is kept of a record: no name, day, or place finer than the finest cell. */
export interface StoredRecord extends RecordDate {
  key: number;
  /** The centre of its finest cell. Every coarser cell is made of whole fine ones. */
  point: Point;
  uncertaintyM: number;
}

// A record is a float64 key, an int16 column and row, a float32 uncertainty, a uint16 year and a
// uint8 month, little-endian. An unknown year or month is 0.
export const RECORD_BYTES = 19;
const { fine } = CELL_DEGREES;

export function isWholeBlock(block: Buffer): boolean {
  if (block.length % RECORD_BYTES !== 0) return false;
  for (const { month } of unpackRecords(block)) if (month && month > 12) return false;
  return true;
}

export const shardOf = (key: number) => Math.abs(key) % SHARDS;

/** One shard of a species' records, packed as they arrive so that a million stay small. */
export class BlockBuilder {
  private bytes = Buffer.alloc(RECORD_BYTES);
  size = 0;

  add({ key, point, uncertaintyM, year, month }: StoredRecord): void {
    const offset = this.size++ * RECORD_BYTES;
    if (offset === this.bytes.length) this.bytes = Buffer.concat([this.bytes], offset * 2);
    const { west, south } = cellAt(point, fine);
    this.bytes.writeDoubleLE(key, offset);
    this.bytes.writeInt16LE(Math.round(west / fine), offset + 8);
    this.bytes.writeInt16LE(Math.round(south / fine), offset + 10);
    this.bytes.writeFloatLE(uncertaintyM, offset + 12);
    this.bytes.writeUInt16LE(year ?? 0, offset + 16);
    this.bytes.writeUInt8(month ?? 0, offset + 18);
  }

  block = () => this.bytes.subarray(0, this.size * RECORD_BYTES);
}

export function* unpackRecords(block: Buffer): Generator<StoredRecord> {
  for (let offset = 0; offset < block.length; offset += RECORD_BYTES) {
    const lng = (block.readInt16LE(offset + 8) + 0.5) * fine;
    const lat = (block.readInt16LE(offset + 10) + 0.5) * fine;
    yield {
      key: block.readDoubleLE(offset),
      point: { lat, lng },
      uncertaintyM: block.readFloatLE(offset + 12),
      year: block.readUInt16LE(offset + 16) || null,
      month: block.readUInt8(offset + 18) || null,
    };
  }
}

/** Holds a key's place, so that a record which comes under it is a repeat. It is on no map. */
export function markerOf(key: number): StoredRecord {
  return { key, point: { lat: 0, lng: 0 }, uncertaintyM: Infinity, year: null, month: null };
}

export const isMarker = ({ uncertaintyM }: StoredRecord) => uncertaintyM === Infinity;

/** A point that may be more than a cell away says nothing about that cell. */
export function isTooVague(uncertaintyM: number, cell: Cell): boolean {
  return uncertaintyM > cell.size * METRES_PER_DEGREE;
}

const blocksInShard = perDatabase((db) =>
  db
    .select()
    .from(occurrenceBlocks)
    .where(
      and(
        eq(occurrenceBlocks.speciesId, sql.placeholder('speciesId')),
        eq(occurrenceBlocks.shard, sql.placeholder('shard')),
      ),
    )
    .orderBy(occurrenceBlocks.id)
    .prepare(),
);

/** One block for each import that has records in this shard. */
export const blocksOf = (db: Db, speciesId: string, shard: number) =>
  blocksInShard(db).all({ speciesId, shard });
