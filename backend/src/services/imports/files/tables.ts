import Papa from 'papaparse';

import { keyOf } from '../../keyOf';
import { unreadable } from './refusals';
import { extensionOf } from './sourceFile';

const DELIMITERS = [',', '\t', ';', '|'];
const ROWS_ABOVE_HEADER = 30;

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

export { readWorkbook } from './workbook';
