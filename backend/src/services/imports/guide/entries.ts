import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { LIMITS, type ContentKind } from '@field-guide/core';
import type { Fault, ShapePurpose } from '@field-guide/core/imports';
import pLimit from 'p-limit';

import type { Context } from '../../../context';
import { perDatabase } from '../../../models/statements';
import { sha256 } from '../../hash';
import { mediaPath } from '../../media/files';
import { prepareMedia, type PreparedMedia } from '../../media/uploads';
import { readWhole } from '../files/sourceFile';
import { CellFault, faultOf } from './findings';
import type { GuideFolder } from './folder';
import { SHEETS } from './layout';
import { readShapeCell } from './shapeCells';
import type { Sheet, SheetRow } from './sheets';

/** A row with its cells read and its files loaded. It has not yet been held against the guide. */
export interface Entry {
  kind: ContentKind;
  file: string;
  row: number | null;
  cells: Record<string, string>;
  /** By field. A blank cell gives undefined. */
  values: Record<string, unknown>;
  media?: PreparedMedia;
  faults: Fault[];
}

export const SHAPE_COLUMNS: Partial<Record<ContentKind, [column: string, ShapePurpose]>> = {
  species: ['rangePolygon', 'range'],
  areas: ['polygon', 'area'],
  'map-layers': ['geometry', 'layer'],
};

const NATIVE_TEXT_COLUMNS = ['nameSalish', 'nameKootenai'];

/** By the hash of the source, so that applying a plan does not convert every picture again. */
const converted = perDatabase(() => new Map<string, PreparedMedia>());

async function loadMedia(context: Context, folder: GuideFolder, reference: string) {
  const bytes = await readWhole(await folder.find(reference), LIMITS.uploadBytes);
  const key = sha256(bytes);
  const known = converted(context.db).get(key);
  if (known && existsSync(mediaPath(context, known.url))) return known;
  const prepared = await prepareMedia(context, bytes, { ownerId: null, forGuide: true });
  converted(context.db).set(key, prepared);
  return prepared;
}

function checkText(sheet: Sheet, { cells, overflows }: SheetRow): void {
  if (overflows) {
    const advice = `Put quotation marks around any text that holds "${sheet.delimiter}".`;
    throw new CellFault(null, `This row has more cells than there are columns. ${advice}`);
  }
  const garbled =
    Object.keys(cells).find((column) => cells[column]!.includes('\uFFFD')) ??
    NATIVE_TEXT_COLUMNS.find((column) => !sheet.isUnicode && cells[column]?.includes('?'));
  if (garbled) {
    throw new CellFault(garbled, 'Letters were lost in saving. Save as CSV UTF-8 or as .xlsx.');
  }
}

async function readEntry(context: Context, folder: GuideFolder, sheet: Sheet, row: SheetRow) {
  const { kind, file } = sheet;
  const { cells } = row;
  const entry: Entry = { kind, file, row: row.number, cells, values: {}, faults: [] };
  const attempt = async (column: string | null, work: () => unknown) => {
    try {
      await work();
    } catch (error) {
      entry.faults.push(
        faultOf(error, { file, row: row.number, column: row.number ? column : null }),
      );
    }
  };
  await attempt(null, () => checkText(sheet, row));
  if (entry.faults.length > 0) return entry;

  for (const [column, cell] of Object.entries(cells)) {
    const read = SHEETS[kind].columns[column];
    if (read) entry.values[column] = cell === '' ? undefined : read(cell, sheet);
  }
  const [column = '', purpose] = SHAPE_COLUMNS[kind] ?? [];
  if (purpose && column in cells) {
    await attempt(column, async () => {
      const shape = cells[column] ? await readShapeCell(cells[column], purpose, folder) : null;
      entry.values[column] = shape?.geometry;
      if (purpose === 'layer') entry.values.labels = shape?.labels;
    });
  }
  if (cells.file) {
    await attempt(
      'file',
      async () => (entry.media = await loadMedia(context, folder, cells.file!)),
    );
  }
  return entry;
}

/** Does all the slow work of an import, so that applying it can be one short transaction. */
export function readEntries(context: Context, folder: GuideFolder, sheets: Sheet[]) {
  // Pictures are converted on Node's four worker threads; one stays free for serving files.
  const limit = pLimit(Math.min(3, availableParallelism()));
  return Promise.all(
    sheets.flatMap((sheet) =>
      sheet.rows.map((row) => limit(() => readEntry(context, folder, sheet, row))),
    ),
  );
}
