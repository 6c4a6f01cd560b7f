import { Refusal, type Point } from '@field-guide/core';
import { CHOOSABLE_COLUMNS, type OccurrencePreview } from '@field-guide/core/occurrenceChoices';

import { diskFile, type FileAddress } from '../files/sourceFile';
import { CHOSEN } from './columns';
import { RowSorter } from './findings';
import type { Layout } from './layout';
import { eachOccurrence, tablesToRead, type Reading } from './read';
import { withTables } from './tables';

const ROWS_PREVIEWED = 200;

/** Thrown to stop the reading. A refusal passes through the parsers unchanged. */
const ENOUGH = new Refusal(400, 'unreadable', 'The preview has enough rows.');

function choicesOf(header: string[], { columns, projection, zone, datum, west }: Layout) {
  const headings = CHOOSABLE_COLUMNS.map((column) => {
    const fallback = column === 'name' ? columns.commonName[0] : undefined;
    return [column, header[columns[CHOSEN[column]][0] ?? fallback ?? -1] ?? null] as const;
  });
  return { ...Object.fromEntries(headings), projection, zone, datum, west };
}

/** Reads the first rows as an import would, and keeps nothing. */
export async function previewOccurrences(
  { path, name }: FileAddress,
  reading: Reading,
): Promise<OccurrencePreview> {
  const file = await diskFile(path, name);
  return withTables(file, async (tables) => {
    const table = tablesToRead(file, tables, reading.choices)[0]!;
    const { header, layout } = table;
    const sorter = new RowSorter(reading.species, reading.serviceBox);
    const points: Point[] = [];
    let seen = 0;
    await eachOccurrence(file, table, (row, number) => {
      if (++seen > ROWS_PREVIEWED) throw ENOUGH;
      sorter.add(row, number);
      const point = row.point();
      if (typeof point !== 'string' && !layout.problem) points.push(point);
    }).catch((error: unknown) => {
      if (error !== ENOUGH) throw error;
    });

    const { rows, inServiceBox, skipped } = sorter.findings();
    const problem = layout.problem ?? sorter.problem();
    return {
      headings: [...new Set(header)].filter((heading) => heading.trim()),
      choices: choicesOf(header, layout),
      hasZones: layout.columns.zone.length > 0,
      problem: problem && `${file.name} ${problem}`,
      rows,
      named: rows - (skipped.get('unknownSpecies')?.count ?? 0),
      inServiceBox,
      points,
    };
  });
}
