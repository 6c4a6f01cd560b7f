import { posix } from 'node:path';
import { Readable } from 'node:stream';

import { IMPORT_LIMITS } from '@field-guide/core/imports';
import type { OccurrenceChoices } from '@field-guide/core/occurrenceChoices';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { metered } from '../../../workers/job';
import { keyOf } from '../../keyOf';
import { parseAs, tooLarge, unreadable } from '../files/refusals';
import { readHead, readWhole, type SourceFile } from '../files/sourceFile';
import {
  brokenQuotes,
  findHeader,
  findLayout,
  isTextTable,
  isWorkbook,
  readWorkbook,
  refuseOtherSpreadsheets,
} from '../files/tables';
import { decodeText, encodingOf, unifyLineEnds } from '../files/text';
import { parseXml } from '../files/xml';
import { isZip, withZip } from '../files/zip';
import { findOccurrenceHeader, isOccurrenceColumn, locateColumns, missingColumns } from './columns';

type Visit = (cells: string[], row: number) => void;

export interface Table {
  header: string[];
  /** Calls `visit` with each row under the header, holding only a few in memory. */
  eachRow: (visit: Visit) => Promise<void>;
}

interface Dialect {
  delimiter: string;
  quoted: boolean;
  rowsAboveData: number;
}

/** A row this long has swallowed the ones after it. */
const LONGEST_ROW = 2_000_000;

async function* textOf(file: SourceFile): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encodingOf(await readHead(file)));
  let carriageReturn = '';
  for await (const bytes of metered('reading', file.bytes)(await file.open())) {
    const text: string = carriageReturn + decoder.write(bytes);
    carriageReturn = text.endsWith('\r') ? '\r' : '';
    yield unifyLineEnds(carriageReturn ? text.slice(0, -1) : text);
  }
}

function streamRows(file: SourceFile, dialect: Dialect, visit: Visit): Promise<void> {
  const text = Readable.from(textOf(file), { highWaterMark: 1 });
  let row = 0;
  let sinceLastRow = 0;
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: dialect.delimiter,
      newline: '\n',
      fastMode: dialect.quoted ? undefined : true,
      chunk: ({ data, errors }) => {
        const broken = errors.find((error) => (error.row ?? 0) < data.length);
        if (broken) throw brokenQuotes(file.name, row + (broken.row ?? 0) + 1);
        if (data.length > 0) sinceLastRow = 0;
        if (sinceLastRow > LONGEST_ROW) throw brokenQuotes(file.name, row + 1);
        for (const cells of data) if (++row > dialect.rowsAboveData) visit(cells, row);
      },
      complete: () => resolve(),
      error: reject,
    });
    text.on('data', (piece: string) => (sinceLastRow += piece.length));
  }).finally(() => text.destroy());
}

async function textTable(file: SourceFile): Promise<Table> {
  const head = decodeText(await readHead(file));
  const { delimiter, index, header } = findOccurrenceHeader((isColumn) =>
    findLayout(head, isColumn),
  );
  // GBIF and eBird never quote, so a quotation mark in their text is just a character.
  const isUnquoted =
    delimiter === '\t' &&
    header.some((heading) => ['gbifid', 'globaluniqueidentifier'].includes(keyOf(heading)));
  const dialect = { delimiter, quoted: !isUnquoted, rowsAboveData: index + 1 };
  return { header, eachRow: (visit) => streamRows(file, dialect, visit) };
}

async function workbookTables(file: SourceFile): Promise<Table[]> {
  return (await readWorkbook(file)).map(({ rows }) => {
    const { index } = findOccurrenceHeader((isColumn) => {
      const found = findHeader(rows, isColumn);
      return { ...found, header: rows[found.index] ?? [] };
    });
    return {
      header: rows[index] ?? [],
      eachRow: async (visit) =>
        rows.slice(index + 1).forEach((cells, offset) => visit(cells, index + offset + 2)),
    };
  });
}

/** A Darwin Core archive describes its table in meta.xml, and the table may have no header. */
async function archiveTable(meta: SourceFile, files: SourceFile[]): Promise<Table> {
  const text = decodeText(await readWhole(meta, IMPORT_LIMITS.sheetBytes));
  const archive = await parseAs(meta.name, 'XML', () => parseXml(text));
  const table = ['core', 'extension']
    .flatMap((tag) => [...archive.getElementsByTagName(tag)])
    .find((element) => element.getAttribute('rowType')?.endsWith('/Occurrence'));
  const location = table?.getElementsByTagName('location')[0]?.textContent?.trim() ?? '';
  const file = files.find(({ name }) => name === posix.join(posix.dirname(meta.name), location));
  if (!table || !file) throw unreadable('This Darwin Core archive has no occurrence table.');

  const fields = [...table.getElementsByTagName('field')].map((field) => ({
    term: posix.basename(field.getAttribute('term') ?? ''),
    index: Number(field.getAttribute('index') ?? -1),
    fallback: field.getAttribute('default') ?? '',
  }));
  const read = fields.filter(({ term }) => isOccurrenceColumn(keyOf(term)));
  const dialect = {
    delimiter: (table.getAttribute('fieldsTerminatedBy') ?? ',').replace('\\t', '\t'),
    quoted: table.getAttribute('fieldsEnclosedBy') !== '',
    rowsAboveData: Number(table.getAttribute('ignoreHeaderLines') ?? 0),
  };
  return {
    header: read.map(({ term }) => term),
    eachRow: (visit) =>
      streamRows(file, dialect, (cells, row) => {
        const values = () => read.map(({ index, fallback }) => cells[index] || fallback);
        if (cells.length > 1) visit(values(), row);
      }),
  };
}

async function zippedTables(files: SourceFile[]): Promise<Table[]> {
  const meta = files.find(({ name }) => posix.basename(name) === 'meta.xml');
  if (meta) return [await archiveTable(meta, files)];
  const tables: Table[] = [];
  for (const file of files) {
    if (isTextTable(file.name)) tables.push(await textTable(file));
    if (isWorkbook(file.name)) tables.push(...(await workbookTables(file)));
  }
  return tables;
}

/** Lends every table in the file to `use`, whether or not it holds occurrences. */
export async function withTables<Result>(
  file: SourceFile,
  use: (tables: Table[]) => Promise<Result>,
): Promise<Result> {
  const limit = IMPORT_LIMITS.occurrenceBytes;
  if (file.bytes > limit) throw tooLarge(file.name, limit);
  refuseOtherSpreadsheets(file.name);
  if (isWorkbook(file.name)) return use(await workbookTables(file));
  if (await isZip(file)) return withZip(file, limit, async (all) => use(await zippedTables(all)));
  return use([await textTable(file)]);
}

export const columnsLackedBy = (header: string[], choices?: OccurrenceChoices) =>
  missingColumns(locateColumns(header, choices));
