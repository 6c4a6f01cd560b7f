import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { CONTENT_KINDS, type ContentKind, type Geometry } from '@field-guide/core';
import Papa from 'papaparse';
import yazl from 'yazl';

import type { Context } from '../../../context';
import { allContent } from '../../content/read';
import { mediaPath } from '../../media/files';
import { invalid } from '../../refusals';
import { joinList, keepAsText } from './cells';
import { SHAPE_COLUMNS } from './entries';
import { SHEETS } from './layout';
import type { Fields } from './merge';
import { shapeAsFeature } from './shapeCells';

type ExportedFile = { name: string } & ({ text: string } | { path: string });

const BYTE_ORDER_MARK = '\uFEFF';
const SHAPE_FOLDERS = { range: 'ranges', area: 'areas', layer: 'layers' };

function cellOf(value: unknown): string {
  return keepAsText(Array.isArray(value) ? joinList(value) : String(value ?? ''));
}

function slugOf(words: string): string {
  const letters = words.normalize('NFKD').toLowerCase();
  return (letters.replace(/\p{M}/gu, '').match(/[a-z0-9]+/g) ?? ['unnamed']).join('-').slice(0, 80);
}

function filesOfGuide(context: Context): ExportedFile[] {
  const files = new Map<string, ExportedFile>();
  const add = (stem: string, extension: string, contents: { text: string } | { path: string }) => {
    let name = stem + extension;
    for (let copy = 2; files.has(name); copy++) name = `${stem}-${copy}${extension}`;
    files.set(name, { name, ...contents });
    return name;
  };
  const owners = new Map<unknown, Fields>();
  const titleOf = (record: Fields) => {
    const { commonName, name, title } = owners.get(record.speciesId ?? record.areaId) ?? record;
    return String(commonName ?? name ?? title);
  };

  function rowOf(kind: ContentKind, record: Fields): Fields {
    const slug = slugOf(titleOf(record));
    const row: Fields = {
      scientificName: owners.get(record.speciesId)?.scientificName,
      area: owners.get(record.areaId)?.name,
      ...record,
    };
    const [column = '', purpose] = SHAPE_COLUMNS[kind] ?? [];
    if (purpose && record[column]) {
      const shape = {
        geometry: record[column] as Geometry,
        labels: (record.labels ?? []) as string[],
      };
      const text = JSON.stringify(shapeAsFeature(shape));
      row[column] = add(`${SHAPE_FOLDERS[purpose]}/${slug}`, '.geojson', { text });
    }
    if (typeof record.url === 'string') {
      const path = mediaPath(context, record.url);
      row.file = add(`media/${slug}-${record.kind}`, extname(path), { path });
    }
    return row;
  }

  for (const kind of CONTENT_KINDS) {
    const records: Fields[] = allContent(context.db, kind);
    records.sort(
      (a, b) =>
        titleOf(a).localeCompare(titleOf(b)) || Number(a.position) - Number(b.position) || 0,
    );
    const columns = Object.keys(SHEETS[kind].columns);
    const rows = records.map((record) => rowOf(kind, record));
    const table = [columns, ...rows.map((row) => columns.map((column) => cellOf(row[column])))];
    add(SHEETS[kind].names[0], '.csv', { text: `${BYTE_ORDER_MARK}${Papa.unparse(table)}\r\n` });
    for (const record of records) owners.set(record.id, record);
  }
  return [...files.values()];
}

/** One transaction, so that the sheets agree with each other while another process writes. */
const snapshot = (context: Context) => context.db.$client.transaction(filesOfGuide)(context);

/** Writes the whole guide, drafts included, to a new or empty folder. Gives the number of files. */
export async function exportGuide(context: Context, directory: string): Promise<number> {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) {
    throw invalid(
      `${directory} is not empty. Export to a new folder, so that nothing is overwritten.`,
    );
  }
  const files = snapshot(context);
  for (const file of files) {
    const target = join(directory, file.name);
    await mkdir(dirname(target), { recursive: true });
    await ('path' in file ? copyFile(file.path, target) : writeFile(target, file.text));
  }
  return files.length;
}

export function zipGuide(context: Context): Readable {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error) => output.destroy(error));
  for (const file of snapshot(context)) {
    if ('path' in file) zip.addFile(file.path, file.name, { compress: false, mode: 0o100644 });
    else zip.addBuffer(Buffer.from(file.text), file.name);
  }
  zip.end();
  return output;
}
