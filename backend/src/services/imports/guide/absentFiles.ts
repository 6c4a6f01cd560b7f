import { Refusal } from '@field-guide/core';

import { SHEETS } from './layout';
import type { Reading } from './rowValues';
import type { Sheet, SheetRow } from './sheets';

/** An export names each file after the start of its row's id. */
const isExportedFor = (id: string, cell: string) =>
  /^[\w/-]+\/[\w.-]+$/.test(cell) && cell.includes(`-${id.slice(0, 8)}`);

/**
 * The row without the cells that name its own exported files, where those did not come with it.
 * They say nothing new, so an exported sheet can be imported alone.
 */
export async function withoutAbsentFiles(
  { folder, catalogue, report }: Reading,
  { kind }: Sheet,
  row: SheetRow,
): Promise<SheetRow> {
  const { id } = row.cells;
  const canDoWithout = kind === 'species' || catalogue.withId(kind, id);
  if (!id || !canDoWithout) return row;
  const cells = { ...row.cells };
  for (const [column, cell] of Object.entries(row.cells)) {
    if (SHEETS[kind].columns[column] || !isExportedFor(id, cell)) continue;
    try {
      await folder.find(cell);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      delete cells[column];
      report.absentFiles++;
    }
  }
  return { ...row, cells };
}
