import type { CellAddress, CellObject, Range, WorkSheet } from '@e965/xlsx';
import { IMPORT_LIMITS } from '@field-guide/core/imports';

import { parseAs, unreadable } from './refusals';
import { readWhole, type SourceFile } from './sourceFile';
import { unifyLineEnds } from './text';
import { withZip } from './zip';

/** A workbook's XML is many times the size of its cells. */
const WORKBOOK_XML_BYTES = 5 * IMPORT_LIMITS.sheetBytes;
const MOST_CELLS = 10_000_000;
/** As many as a spreadsheet shows. Past them is the noise of binary fractions. */
const DIGITS = 15;

/** Why a cell's text is not what its author typed. */
export type Doubt = 'date' | 'uncalculated' | 'mergedAcross';

export interface Tab {
  tab: string;
  /** Each at its own index, with holes for the empty ones. Empty columns are left out. */
  rows: string[][];
  /** Indexed as `rows` is. */
  doubts: (Doubt | undefined)[][];
}

const isUncalculated = ({ f, t }: CellObject) => f !== undefined && t === 'z';

function textOf(cell: CellObject): string {
  const { t: type, v: value, w: shown } = cell;
  if (isUncalculated(cell)) return `=${cell.f}`;
  if (type === 'e') return shown ?? '#VALUE!';
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if (typeof value !== 'number') return unifyLineEnds(String(value ?? ''));
  return shown?.endsWith('%') ? shown : String(Number(value.toPrecision(DIGITS)));
}

type DecodeAddress = (address: string) => CellAddress;

function filledCells(sheet: WorkSheet, decodeAddress: DecodeAddress) {
  return Object.keys(sheet)
    .filter((address) => !address.startsWith('!'))
    .map((address) => {
      const cell = sheet[address] as CellObject;
      return { ...decodeAddress(address), cell, text: textOf(cell) };
    })
    .filter(({ text }) => text !== '');
}

function addDoubt({ doubts }: Tab, row: number, column: number, doubt: Doubt | undefined): void {
  if (doubt) (doubts[row] ??= [])[column] = doubt;
}

/** A merged cell holds for each of its rows. Which of its columns is meant, nothing says. */
function spreadMerge(tab: Tab, { s: first, e: last }: Range, columns: number[]): void {
  const column = columns.indexOf(first.c);
  const text = tab.rows[first.r]?.[column];
  if (!text) return;
  const doubt = tab.doubts[first.r]?.[column];
  tab.rows.slice(first.r, last.r + 1).forEach((cells, offset) => {
    cells[column] = text;
    addDoubt(tab, first.r + offset, column, doubt);
    for (let next = column + 1; (columns[next] ?? Infinity) <= last.c; next++) {
      addDoubt(tab, first.r + offset, next, 'mergedAcross');
    }
  });
}

/** Costs what the filled cells do, however far apart they lie. */
function readTab(name: string, sheet: WorkSheet, decodeAddress: DecodeAddress): Tab {
  const cells = filledCells(sheet, decodeAddress);
  const columns = [...new Set(cells.map(({ c }) => c))].sort((a, b) => a - b);
  if (columns.length * new Set(cells.map(({ r }) => r)).size > MOST_CELLS) {
    throw unreadable(`The tab ${name} has more than ${MOST_CELLS} cells.`);
  }
  const placeOf = new Map(columns.map((column, place) => [column, place]));
  const tab: Tab = { tab: name, rows: [], doubts: [] };
  for (const { r: row, c, cell, text } of cells) {
    const column = placeOf.get(c)!;
    (tab.rows[row] ??= columns.map(() => ''))[column] = text;
    if (cell.t === 'd') addDoubt(tab, row, column, 'date');
    if (isUncalculated(cell)) addDoubt(tab, row, column, 'uncalculated');
  }
  for (const merge of sheet['!merges'] ?? []) spreadMerge(tab, merge, columns);
  return tab;
}

/** The tabs that the workbook shows. Each hidden one is only named, to `onHidden`. */
export async function readWorkbook(
  file: SourceFile,
  onHidden?: (tab: string) => void,
): Promise<Tab[]> {
  const bytes = await readWhole(file, IMPORT_LIMITS.sheetBytes);
  // Listing the zip refuses a workbook that would unpack past the limit.
  await withZip(file, WORKBOOK_XML_BYTES, async () => undefined);
  const { read, utils } = await import('@e965/xlsx');
  const book = await parseAs(file.name, 'an Excel workbook', () =>
    read(bytes, { cellDates: true, cellHTML: false, sheetStubs: true }),
  );
  return book.SheetNames.flatMap((name, index) => {
    if (book.Workbook?.Sheets?.[index]?.Hidden) {
      onHidden?.(name);
      return [];
    }
    const sheet = book.Sheets[name];
    if (!sheet) throw unreadable(`${file.name} is damaged: its tab ${name} cannot be read.`);
    return readTab(name, sheet, utils.decode_cell);
  });
}
