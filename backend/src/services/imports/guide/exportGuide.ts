import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { basename, dirname, extname, join } from 'node:path';

import { CONTENT_KINDS, type ContentKind, type Geometry } from '@field-guide/core';
import type { SheetFormat } from '@field-guide/core/schemas/exports';
import { ZipFile } from 'yazl';

import type { Context } from '../../../context';
import { BYTE_ORDER_MARK, csvRows } from '../../exports/csv';
import { workbookOf, type NamedRows } from '../../exports/workbook';
import { mediaPath } from '../../media/files';
import { invalid } from '../../refusals';
import { allContent, findArea, findSpeciesFacts } from '../../sources/content';
import type { Entry } from './catalogue';
import { joinList } from './cells';
import { itemTexts } from './identificationCells';
import { SHEETS } from './layout';
import { occurrenceFiles } from './occurrenceFiles';
import { SHAPE_COLUMNS } from './rowValues';
import { shapeAsFeature } from './shapeCells';

type ExportedFile = { name: string } & ({ text: string | Buffer } | { path: string });

const slugOf = (name: unknown) =>
  String(name)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

/** An entry's cells by column, and the file that goes with it. */
function describe(context: Context, kind: ContentKind, entry: Entry) {
  const species = findSpeciesFacts(context.db, String(entry.speciesId));
  const area = findArea(context.db, String(entry.areaId));
  const owner = entry.commonName ?? entry.name ?? species?.commonName ?? area?.name;
  const stem = `${slugOf(owner)}-${entry.id.slice(0, 8)}`;
  const cells: Entry = { scientificName: species?.scientificName, area: area?.name, ...entry };

  let file: ExportedFile | undefined;
  const [shapeColumn = '', purpose] = SHAPE_COLUMNS[kind] ?? [];
  if (entry[shapeColumn]) {
    const labels = (entry.labels ?? []) as string[];
    const feature = shapeAsFeature({ geometry: entry[shapeColumn] as Geometry, labels });
    file = { name: `${purpose}s/${stem}.geojson`, text: JSON.stringify(feature) };
    cells[shapeColumn] = file.name;
  }
  if (typeof entry.url === 'string') {
    file = { name: `media/${stem}${extname(entry.url)}`, path: mediaPath(context, entry.url) };
    cells.file = file.name;
  }
  return { cells, file, order: `${slugOf(owner)} ${String(entry.position).padStart(4)}` };
}

function sheetFiles(sheets: NamedRows[], format: SheetFormat): ExportedFile[] {
  if (format === 'xlsx') return [{ name: 'guide.xlsx', text: workbookOf(sheets) }];
  return sheets.map(({ name, rows }) => ({
    name: `${name}.csv`,
    text: BYTE_ORDER_MARK + csvRows(rows),
  }));
}

function guideFiles(context: Context, format: SheetFormat): ExportedFile[] {
  const sheets = CONTENT_KINDS.map((kind) => {
    const columns = Object.keys(SHEETS[kind].columns);
    const described = allContent(context.db, kind)
      .map((entry) => describe(context, kind, entry))
      .sort((a, b) => a.order.localeCompare(b.order));
    const rows = described.map(({ cells }) =>
      columns.map((column) =>
        Array.isArray(cells[column]) ? joinList(itemTexts(column, cells[column])) : cells[column],
      ),
    );
    const files = described.flatMap(({ file }) => file ?? []);
    return { name: SHEETS[kind].names[0], rows: [columns, ...rows], files };
  });
  return [
    ...sheetFiles(sheets, format),
    ...sheets.flatMap(({ files }) => files),
    ...occurrenceFiles(context),
  ];
}

/** Writes the whole guide, drafts included, as a folder that can be imported. */
export async function exportGuide(context: Context, folder: string): Promise<number> {
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0) {
    throw invalid(`${basename(folder)} is not empty. Name a new or empty folder.`);
  }
  const files = guideFiles(context, 'csv');
  for (const file of files) {
    const target = join(folder, file.name);
    await mkdir(dirname(target), { recursive: true });
    await ('text' in file ? writeFile(target, file.text) : copyFile(file.path, target));
  }
  return files.length;
}

export function zipGuide(context: Context, format: SheetFormat): NodeJS.ReadableStream {
  const zip = new ZipFile();
  zip.on('error', (error) => zip.outputStream.emit('error', error));
  for (const file of guideFiles(context, format)) {
    if ('text' in file) zip.addBuffer(Buffer.from(file.text), file.name);
    else zip.addFile(file.path, file.name, { compress: false });
  }
  zip.end();
  return zip.outputStream;
}
