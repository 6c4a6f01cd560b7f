import type { Reading } from './rowValues';
import { seasonsInCell } from './shapeCells';
import type { Sheet, SheetRow } from './sheets';

async function rowsFor(row: SheetRow, { folder }: Reading): Promise<SheetRow[]> {
  const { id, kind, geometry } = row.cells;
  if (id || kind || !geometry) return [row];
  const seasons = await seasonsInCell(geometry, folder);
  if (seasons.length === 0) return row.number === null ? [] : [row];
  return seasons.map((season) => ({ ...row, cells: { ...row.cells, kind: season } }));
}

/** A new row of `ranges` that gives no kind stands for each season that its file has codes for. */
export async function withSeasonRows(sheet: Sheet, reading: Reading): Promise<Sheet> {
  if (sheet.kind !== 'ranges') return sheet;
  const rows: SheetRow[] = [];
  for (const row of sheet.rows) {
    const place = { file: sheet.file, row: row.number, column: 'geometry' };
    rows.push(...((await reading.report.catching(place, () => rowsFor(row, reading))) ?? []));
  }
  return { ...sheet, rows };
}
