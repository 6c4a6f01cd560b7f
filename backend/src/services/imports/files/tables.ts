import { IMPORT_LIMITS } from '@field-guide/core/imports';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import { keyOf } from '../../keyOf';
import { parseAs, unreadable } from './refusals';
import { extensionOf, readWhole, type SourceFile } from './sourceFile';
import { unifyLineEnds } from './text';
import { withZip } from './zip';

const DELIMITERS = [',', '\t', ';', '|'];
const ROWS_ABOVE_HEADER = 30;
/** A workbook's XML is many times the size of its cells. */
const WORKBOOK_XML_BYTES = 5 * IMPORT_LIMITS.sheetBytes;

export const isWorkbook = (name: string) => extensionOf(name) === 'xlsx';
export const isTextTable = (name: string) =>
  ['csv', 'tsv', 'txt', 'tab'].includes(extensionOf(name));

export function refuseOtherSpreadsheets(name: string): void {
  if (['xls', 'ods', 'numbers'].includes(extensionOf(name))) {
    throw unreadable(`${name} is in a format that cannot be read. Save it as .xlsx or CSV UTF-8.`);
  }
}

/** The header is the early row that names the most known columns, so titles may sit above it. */
export function findHeader(rows: string[][], isColumn: (key: string) => boolean) {
  let best = { index: 0, known: 0 };
  rows.slice(0, ROWS_ABOVE_HEADER).forEach((row, index) => {
    const known = new Set(row.map(keyOf).filter(isColumn)).size;
    if (known > best.known) best = { index, known };
  });
  return best;
}

/** The delimiter that gives the best header. Counting delimiters is misled by titles and prose. */
export function findLayout(text: string, isColumn: (key: string) => boolean) {
  const layouts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_ABOVE_HEADER });
    const { index, known } = findHeader(data, isColumn);
    return { delimiter, index, known, header: data[index] ?? [] };
  });
  return layouts.reduce((best, layout) => (layout.known > best.known ? layout : best));
}

export function brokenQuotes(name: string, row: number) {
  return unreadable(`${name}, row ${row}: a quotation mark is opened and not properly closed.`);
}

function cellText(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : unifyLineEnds(String(cell ?? ''));
}

export async function readWorkbook(file: SourceFile): Promise<{ tab: string; rows: string[][] }[]> {
  const bytes = await readWhole(file, IMPORT_LIMITS.sheetBytes);
  // Listing the zip refuses a workbook that would unpack past the limit.
  await withZip(file, WORKBOOK_XML_BYTES, async () => undefined);
  const sheets = await parseAs(file.name, 'an Excel workbook', () => readXlsxFile(bytes));
  return sheets.map(({ sheet, data }) => ({
    tab: sheet,
    rows: data.map((row) => row.map(cellText)),
  }));
}
