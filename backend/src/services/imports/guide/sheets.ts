import { CONTENT_KINDS, type ContentKind } from '@field-guide/core';
import { IMPORT_LIMITS } from '@field-guide/core/imports';
import Papa from 'papaparse';

import { restoreText } from '../../exports/csv';
import { keyOf } from '../../keyOf';
import { unreadable } from '../files/refusals';
import { readWhole, stemOf, type SourceFile } from '../files/sourceFile';
import {
  brokenQuotes,
  findHeader,
  findLayout,
  isWorkbook,
  refuseOtherSpreadsheets,
} from '../files/tables';
import { decodeText, showsUnicode } from '../files/text';
import { readWorkbook, type Doubt, type Tab } from '../files/workbook';
import { SHEETS } from './layout';

export interface SheetRow {
  /** Null for a row that stands for a whole file. */
  number: number | null;
  /** By column name. A column that the sheet lacks is absent. */
  cells: Record<string, string>;
  doubts?: Record<string, Doubt | undefined>;
  overflows?: boolean;
}

export interface Sheet {
  file: string;
  kind: ContentKind;
  rows: SheetRow[];
  ignoredColumns: string[];
  delimiter: string;
  /** False when saving it may have replaced letters with question marks. */
  isUnicode: boolean;
}

/** A table before it is known which sheet of the guide it is. */
export interface Grid extends Pick<Sheet, 'file' | 'delimiter' | 'isUnicode'> {
  names: string[];
  rows: string[][];
  doubts?: Tab['doubts'];
}

const COLUMN_OF_KEY = Object.fromEntries(
  CONTENT_KINDS.map((kind) => {
    const { columns, headings } = SHEETS[kind];
    const pairs = [
      ...Object.entries(headings),
      ...Object.keys(columns).map((name) => [name, name]),
    ];
    return [kind, new Map(pairs.map(([heading, column]) => [keyOf(heading!), column!]))];
  }),
) as Record<ContentKind, Map<string, string>>;

const isAnyColumn = (key: string) => CONTENT_KINDS.some((kind) => COLUMN_OF_KEY[kind].has(key));

export function kindNamed(name: string): ContentKind | undefined {
  return CONTENT_KINDS.find((kind) => SHEETS[kind].names.map(keyOf).includes(keyOf(name)));
}

/** The sheet whose columns the table has most of. Between equals, the species sheet. */
export function kindByColumns({ rows }: Grid): ContentKind | undefined {
  const scores = CONTENT_KINDS.map((kind) => ({
    kind,
    known: findHeader(rows, (key) => COLUMN_OF_KEY[kind].has(key)).known,
  }));
  const best = scores.reduce((leader, score) => (score.known > leader.known ? score : leader));
  return best.known >= 2 ? best.kind : undefined;
}

export async function readGrids(
  file: SourceFile,
  onHidden?: (tab: string) => void,
): Promise<Grid[]> {
  refuseOtherSpreadsheets(file.name);
  const stem = stemOf(file.name);
  if (isWorkbook(file.name)) {
    const tabs = (await readWorkbook(file, onHidden)).filter(({ rows }) => rows.length > 0);
    const hasNamedTab = tabs.some(({ tab }) => kindNamed(tab));
    return tabs.map(({ tab, rows, doubts }, index) => ({
      file: tabs.length > 1 ? `${file.name} (${tab})` : file.name,
      names: index === 0 && !hasNamedTab ? [tab, stem] : [tab],
      rows,
      doubts,
      delimiter: ',',
      isUnicode: true,
    }));
  }
  const bytes = await readWhole(file, IMPORT_LIMITS.sheetBytes);
  const text = decodeText(bytes);
  const { delimiter, known } = findLayout(text, isAnyColumn);
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0] && known > 0) throw brokenQuotes(file.name, (errors[0].row ?? 0) + 1);
  const isUnicode = showsUnicode(bytes);
  return [{ file: file.name, names: [stem], rows, delimiter, isUnicode }];
}

/** Where each column is. Its own name wins over another heading for it. */
function locate(header: string[], kind: ContentKind, file: string): Map<string, number> {
  const keys = header.map(keyOf);
  const located = new Map<string, number>();
  keys.forEach((key, index) => {
    const column = COLUMN_OF_KEY[kind].get(key);
    if (!column) return;
    if (keys.indexOf(key) < index) throw unreadable(`${file} has two ${column} columns.`);
    if (!located.has(column) || key === keyOf(column)) located.set(column, index);
  });
  return located;
}

export function toSheet(
  { rows, doubts, names: _names, ...source }: Grid,
  kind: ContentKind,
): Sheet {
  const { index, known } = findHeader(rows, (key) => COLUMN_OF_KEY[kind].has(key));
  if (known === 0) {
    const example = Object.keys(SHEETS[kind].columns).slice(0, 3).join(', ');
    throw unreadable(`${source.file} has no row of column names, such as ${example}.`);
  }
  const header = rows[index]!;
  const located = [...locate(header, kind, source.file)];
  const isFilled = (cell: string) => cell.trim() !== '';
  const data = rows
    .flatMap((cells, at) => (at > index ? [{ cells, number: at + 1 }] : []))
    .filter(({ cells }) => cells.some(isFilled) && String(cells) !== String(header));
  if (data.length > IMPORT_LIMITS.sheetRows) {
    throw unreadable(`${source.file} has more than ${IMPORT_LIMITS.sheetRows} rows.`);
  }
  const ignoredColumns = header.flatMap((heading, at) => {
    if (located.some(([, place]) => place === at)) return [];
    if (isFilled(heading)) return heading;
    const first = data.find(({ cells }) => isFilled(cells[at] ?? ''));
    return first ? `a column with no heading, from row ${first.number}` : [];
  });
  const isRead = ({ cells }: (typeof data)[number]) =>
    cells.length > header.length || located.some(([, at]) => isFilled(cells[at] ?? ''));
  return {
    ...source,
    kind,
    ignoredColumns,
    rows: data.filter(isRead).map(({ cells, number }) => ({
      number,
      doubts: Object.fromEntries(
        located.map(([column, at]) => [column, doubts?.[number - 1]?.[at]]),
      ),
      overflows: cells.slice(header.length).some(isFilled),
      cells: Object.fromEntries(
        located.map(([column, at]) => [
          column,
          restoreText((cells[at] ?? '').replaceAll('\0', '').trim()),
        ]),
      ),
    })),
  };
}
