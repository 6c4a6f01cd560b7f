import { holderNameSchema } from '@field-guide/core/api/cards';
import Papa from 'papaparse';

const HEADING = /^(students?|(student[ _]?)?((first|given)[ _-]?)?names?):?$/i;

function cellsOf(line: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter: '\t' });
  const cells = errors.length > 0 ? [line] : data.flat();
  return cells.map((cell) => cell.replace(/\s+/g, ' ').trim()).filter(Boolean);
}

/** Reads one name to a line, as typed or as a spreadsheet copies a column. */
export function readPastedNames(pasted: string) {
  const rows = pasted
    .split(/\r\n?|\n/)
    .map((line, index) => ({ line: index + 1, text: cellsOf(line.trim()).join(' ') }))
    .filter(({ text }) => text !== '');
  if (rows[0] && HEADING.test(rows[0].text)) rows.shift();
  return {
    names: rows.map(({ text }) => text),
    badLines: rows.filter(({ text }) => !holderNameSchema.safeParse(text).success),
  };
}
