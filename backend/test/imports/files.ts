import { randomUUID } from 'node:crypto';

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

export function workbookOf(rows: string[][]) {
  const cells = (row: string[], at: number) =>
    row
      .map(
        (text, column) =>
          `<c r="${'ABCDEFGH'[column]}${at + 1}" t="inlineStr"><is><t>${text}</t></is></c>`,
      )
      .join('');
  const schema = 'http://schemas.openxmlformats.org';
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns="${schema}/spreadsheetml/2006/main" xmlns:r="${schema}/officeDocument/2006/relationships"><sheets><sheet name="Sheet1" sheetId="1" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${schema}/package/2006/relationships"><Relationship Id="a" Type="${schema}/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${schema}/spreadsheetml/2006/main"><sheetData>${rows.map((row, at) => `<row r="${at + 1}">${cells(row, at)}</row>`).join('')}</sheetData></worksheet>`,
  });
}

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
