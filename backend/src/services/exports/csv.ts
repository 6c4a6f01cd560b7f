import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as Windows-1252. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would take for a formula, or for a date (a grade band such as 3-5). */
const NOT_TEXT = /^'*(?:[=+\-@\t\r]|\d\d?[-/]\d\d?$)/;

const keepAsText = (cell: string) => (NOT_TEXT.test(cell) ? `'${cell}` : cell);

export function restoreText(cell: string): string {
  return cell.startsWith("'") && NOT_TEXT.test(cell) ? cell.slice(1) : cell;
}

/** Lines of CSV in which text stays text when a spreadsheet opens them. */
export function csvRows(rows: unknown[][]): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? keepAsText(cell) : cell)),
  );
  return `${Papa.unparse(cells)}\r\n`;
}
