import { CONTENT_KINDS, type ContentKind, type LayerKind } from '@field-guide/core';

import { unreadable } from '../files/refusals';
import { extensionOf, stemOf, type SourceFile } from '../files/sourceFile';
import { isShapeFile } from '../shapes/formats';
import type { NamedSpecies, SpeciesIndex } from '../speciesIndex';
import { faultOf, type Findings } from './findings';
import { isSheetFile, type GuideFolder } from './folder';
import { kindByColumns, kindNamed, readGrids, toSheet, type Grid, type Sheet } from './sheets';

const LAYER_WORDS: [LayerKind, RegExp][] = [
  ['water', /water|river|stream|creek|lake|pond|wetland/i],
  ['road', /road|highway|street|trail/i],
  ['place', /place|town|cit(y|ies)/i],
  ['boundary', /boundar|reservation|border/i],
];

/** A shape file with no sheet is the range of the species that it is named for, or a map layer. */
function sheetOfShape(file: SourceFile, species: SpeciesIndex<NamedSpecies>): Sheet {
  const sheet = (kind: ContentKind, cells: Record<string, string>): Sheet => ({
    file: file.name,
    kind,
    rows: [{ number: null, cells }],
    ignoredColumns: [],
    delimiter: ',',
    isUnicode: true,
  });
  const words = stemOf(file.name).replace(/[-_\s]+/g, ' ');
  const named = species.byAnyName(words.replace(/ range$/i, ''));
  if (named.length === 1) return sheet('species', { id: named[0]!.id, rangePolygon: file.name });
  const kind = LAYER_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
  if (!kind) {
    throw unreadable(
      'Name this file for a species in the guide, or for a map layer (rivers, lakes, roads, towns ' +
        'or boundary), or list it in a sheet.',
    );
  }
  const name = words.charAt(0).toUpperCase() + words.slice(1);
  return sheet('map-layers', { name, kind, geometry: file.name });
}

/** The folder's sheets, in the order in which they are applied. */
export async function gatherSheets(
  folder: GuideFolder,
  species: SpeciesIndex<NamedSpecies>,
  { faults, ignored }: Findings,
): Promise<Sheet[]> {
  const attempt = async (file: string, work: () => unknown) => {
    try {
      await work();
    } catch (error) {
      faults.push(faultOf(error, { file, row: null, column: null }));
    }
  };
  const isNote = ({ name }: SourceFile) =>
    folder.top.length > 1 && extensionOf(name) === 'txt' && !kindNamed(stemOf(name));
  const grids: Grid[] = [];
  for (const file of folder.top.filter((each) => isSheetFile(each.name) && !isNote(each))) {
    await attempt(file.name, async () => grids.push(...(await readGrids(file))));
  }

  // Beside properly named sheets, one with another name is likely an old copy or working notes.
  const kindByName = (grid: Grid) => grid.names.map(kindNamed).find(Boolean);
  const kindOf = grids.some(kindByName) ? kindByName : kindByColumns;
  const sheets: Sheet[] = [];
  for (const grid of grids) {
    const kind = kindOf(grid);
    if (kind) await attempt(grid.file, () => sheets.push(toSheet(grid, kind)));
    else ignored.push(grid.file);
  }

  if (sheets.length === 0 && faults.length === 0) {
    const isShape = ({ name }: SourceFile) => isShapeFile(name) || extensionOf(name) === 'zip';
    for (const file of folder.top.filter(isShape)) {
      await attempt(file.name, () => sheets.push(sheetOfShape(file, species)));
    }
  }
  if (sheets.length === 0 && faults.length === 0) {
    throw unreadable(
      'No guide sheet was found. The guide needs a sheet such as species.csv or media.csv, with ' +
        'a row of column names such as commonName and scientificName.',
    );
  }
  for (const { file, ignoredColumns } of sheets) {
    ignored.push(...ignoredColumns.map((column) => `${file}, column ${column}`));
  }
  return sheets.sort((a, b) => applyOrder(a.kind) - applyOrder(b.kind));
}

const applyOrder = (kind: ContentKind) => CONTENT_KINDS.indexOf(kind);
