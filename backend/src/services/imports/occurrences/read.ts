import { Refusal, type Box } from '@field-guide/core';
import { UNCLEAR_TABLE, type OccurrenceChoices } from '@field-guide/core/occurrenceChoices';

import type { SpeciesFacts } from '../../sources/content';
import { parseAs, unreadable } from '../files/refusals';
import type { SourceFile } from '../files/sourceFile';
import { isGuideHeader } from '../guide/isGuideHeader';
import { RowSorter, type Findings } from './findings';
import { layoutOf, type Layout } from './layout';
import { OccurrenceRow } from './rows';
import { columnsLackedBy, withTables, type Table } from './tables';

export interface Reading {
  species: SpeciesFacts[];
  serviceBox: Box;
  choices: OccurrenceChoices;
}

type LaidOut = Table & { layout: Layout };

const unclear = (file: SourceFile, problem: string) =>
  new Refusal(400, UNCLEAR_TABLE, `${file.name} ${problem}`);

/** The tables that hold occurrences or, if none seems to, the one with most headings. */
export function tablesToRead(file: SourceFile, tables: Table[], choices: OccurrenceChoices) {
  const all = tables.map((table) => ({ ...table, layout: layoutOf(table.header, choices) }));
  const usable = all.filter(({ header }) => columnsLackedBy(header, choices).length === 0);
  const [widest] = all.toSorted((a, b) => b.header.length - a.header.length);
  if (!widest?.header.length) throw unreadable(`${file.name} holds no table.`);
  return usable.length > 0 ? usable : [widest];
}

export function eachOccurrence(
  file: SourceFile,
  { header, layout, eachRow }: LaidOut,
  visit: (row: OccurrenceRow, number: number) => void,
): Promise<void> {
  const isData = (cells: string[]) =>
    cells.some((cell) => cell.trim()) && cells.some((cell, at) => cell !== header[at]);
  return parseAs(file.name, 'a table', () =>
    eachRow((cells, number) => {
      if (isData(cells)) visit(new OccurrenceRow(cells, layout), number);
    }),
  );
}

export function readOccurrences(file: SourceFile, reading: Reading): Promise<Findings> {
  return withTables(file, async (tables) => {
    const sorter = new RowSorter(reading.species, reading.serviceBox);
    for (const table of tablesToRead(file, tables, reading.choices)) {
      if (table.layout.problem) throw unclear(file, table.layout.problem);
      await eachOccurrence(file, table, (row, number) => sorter.add(row, number));
    }
    const problem = sorter.problem();
    if (problem) throw unclear(file, problem);
    return sorter.findings();
  });
}

/** Whether the file holds a table with names, latitudes and longitudes. */
export function holdsOccurrences(file: SourceFile): Promise<boolean> {
  return withTables(file, async (tables) =>
    tables.some(({ header }) => columnsLackedBy(header).length === 0 && !isGuideHeader(header)),
  );
}
