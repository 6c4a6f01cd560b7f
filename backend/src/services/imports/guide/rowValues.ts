import { LIMITS, type ContentKind } from '@field-guide/core';
import type { ShapePurpose } from '@field-guide/core/imports';

import type { Context } from '../../../context';
import { prepareMedia, type PreparedMedia } from '../../media/uploads';
import { readWhole } from '../files/sourceFile';
import type { Catalogue, Values } from './catalogue';
import { refuseDamagedCell } from './damage';
import type { GuideFolder } from './folder';
import { SHEETS } from './layout';
import type { Report } from './report';
import { readShapeCell } from './shapeCells';
import type { Sheet, SheetRow } from './sheets';

export interface Reading {
  context: Context;
  folder: GuideFolder;
  catalogue: Catalogue;
  report: Report;
}

export interface RowValues {
  /** A column that the sheet lacks is absent; a blank cell is undefined, which clears the field. */
  values: Values;
  media?: PreparedMedia;
  /** Their faults are reported, and their fields are absent. */
  faultyColumns: string[];
}

export const SHAPE_COLUMNS: Partial<Record<ContentKind, [column: string, ShapePurpose]>> = {
  species: ['rangePolygon', 'range'],
  areas: ['polygon', 'area'],
  'map-layers': ['geometry', 'layer'],
  ranges: ['geometry', 'rangePart'],
};

/** Leaving one of these blank must not expose a nest, unpublish a species or reorder photos. */
const KEPT_WHEN_BLANK = ['published', 'sensitiveLocation', 'unchecked', 'position'];

function plainValue(sheet: Sheet, column: string, cell: string): unknown {
  return cell === '' ? undefined : SHEETS[sheet.kind].columns[column]!(cell, sheet);
}

function ownerOf({ cells }: SheetRow, catalogue: Catalogue): Values {
  const { scientificName = '', area = '' } = cells;
  // The name wins, as whoever moves a row to another species changes that and not the id.
  const byId = catalogue.withId('species', cells.speciesId);
  if (byId && (!scientificName || catalogue.isCalled('species', byId, scientificName))) {
    return { speciesId: byId.id };
  }
  const areaById = catalogue.withId('areas', cells.areaId);
  if (areaById && (!area || catalogue.isCalled('areas', areaById, area)))
    return { areaId: areaById.id };
  if (area) return { areaId: catalogue.areaNamed(area).id };
  return { speciesId: catalogue.speciesNamed(scientificName).id };
}

/** A row's cells as fields, with its files read. */
export async function readRow(
  { context, folder, catalogue, report }: Reading,
  sheet: Sheet,
  row: SheetRow,
): Promise<RowValues> {
  const { cells } = row;
  const result: RowValues = { values: {}, faultyColumns: [] };
  const steps: Record<string, () => Promise<Values> | Values> = {};

  for (const [column, cell] of Object.entries(cells)) {
    if (!SHEETS[sheet.kind].columns[column] || (!cell && KEPT_WHEN_BLANK.includes(column)))
      continue;
    steps[column] = () => ({ [column]: plainValue(sheet, column, cell) });
  }
  const [shapeColumn = '', purpose] = SHAPE_COLUMNS[sheet.kind] ?? [];
  if (purpose && shapeColumn in cells) {
    steps[shapeColumn] = async () => {
      const cell = cells[shapeColumn];
      const { serviceBox } = context.settings;
      const kind = result.values.kind ?? catalogue.withId(sheet.kind, cells.id)?.kind;
      const shape = cell ? await readShapeCell(cell, purpose, folder, serviceBox, kind) : undefined;
      if (shape?.unread && !report.ignored.includes(shape.unread))
        report.ignored.push(shape.unread);
      return { [shapeColumn]: shape?.geometry, labels: shape?.labels };
    };
  }
  const isAttached = 'speciesId' in SHEETS[sheet.kind].columns;
  const namesOwner = cells.scientificName || cells.area || cells.speciesId || cells.areaId;
  if (isAttached && (namesOwner || !cells.id)) {
    steps[cells.area ? 'area' : 'scientificName'] = () => ({
      speciesId: null,
      areaId: null,
      ...ownerOf(row, catalogue),
    });
  }
  if (cells.file) {
    steps.file = async () => {
      const bytes = await readWhole(await folder.find(cells.file!), LIMITS.uploadBytes);
      result.media = await prepareMedia(context, bytes, { ownerId: null, forGuide: true });
      return { url: result.media.url };
    };
  }

  for (const [column, step] of Object.entries(steps)) {
    const place = { file: sheet.file, row: row.number, column };
    const values = await report.catching(place, async () => {
      refuseDamagedCell(sheet, row, column);
      return step();
    });
    if (values) Object.assign(result.values, values);
    else result.faultyColumns.push(column);
  }
  return result;
}
