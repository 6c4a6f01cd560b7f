import { randomUUID } from 'node:crypto';

import { utils, write, type WorkBook } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';

import { expectOk, type Client } from '../harness';

type Files = Record<string, string | Uint8Array>;

export const zipOf = (files: Files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );

/** Sends files as the app does, and gives the path under which the server holds them. */
export async function sendFiles(reviewer: Client, files: Files): Promise<string> {
  const path = `/imports/uploads/${randomUUID()}`;
  for (const [name, content] of Object.entries(files))
    expectOk(await reviewer.upload(content as Uint8Array, name, path));
  return path;
}

/** A workbook of these tabs. `edit` may add what plain rows cannot hold. */
export function workbookOfTabs(tabs: Record<string, unknown[][]>, edit?: (book: WorkBook) => void) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(tabs))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  edit?.(book);
  return write(book, { type: 'buffer', bookType: 'xlsx' }) as Buffer;
}

export const workbookOf = (rows: string[][]) => workbookOfTabs({ Sheet1: rows });

/** A .shp file of one polygon with one clockwise ring. */
export function shapefileOf(ring: number[][]): Buffer {
  const record = Buffer.alloc(8 + 48 + ring.length * 16);
  record.writeInt32BE(1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(5, 8);
  record.writeInt32LE(1, 44);
  record.writeInt32LE(ring.length, 48);
  ring.flat().forEach((value, index) => record.writeDoubleLE(value, 56 + index * 8));
  const header = Buffer.alloc(100);
  header.writeInt32BE(9994, 0);
  header.writeInt32BE((100 + record.length) / 2, 24);
  header.writeInt32LE(1000, 28);
  header.writeInt32LE(5, 32);
  return Buffer.concat([header, record]);
}
