import type { LayerKind } from '@field-guide/core';

import { unreadable } from '../files/refusals';
import { extensionOf, isShapeFile, stemOf, type SourceFile } from '../files/sourceFile';
import { readLayers } from '../shapes/layers';
import type { NamedSpecies, SpeciesIndex } from '../speciesIndex';
import { isSheetFile } from './folder';
import type { Report } from './report';
import { kindByColumns, kindNamed, readGrids, toSheet, type Sheet } from './sheets';

const LAYER_WORDS: [LayerKind, RegExp][] = [
  ['road', /road|highway|trail/i],
  ['water', /lake|river|stream|creek|water|pond|wetland/i],
  ['boundary', /reservation|boundar/i],
];

/** A shape file on its own is the range and seasons of the species it is named for, or a layer. */
async function sheetsOfShape(
  file: SourceFile,
  species: SpeciesIndex<NamedSpecies>,
): Promise<Sheet[]> {
  const name = stemOf(file.name);
  const source = { file: file.name, ignoredColumns: [], delimiter: ',', isUnicode: true };
  const [named] = species.byAnyName(name);
  if (named) {
    const cells = { id: named.id, rangePolygon: file.name };
    const seasons = { speciesId: named.id, geometry: file.name };
    return [
      { ...source, kind: 'species', rows: [{ number: null, cells }] },
      { ...source, kind: 'ranges', rows: [{ number: null, cells: seasons }] },
    ];
  }
  const isPlaces = (await readLayers(file, 'layer')).every(({ form }) => form === 'points');
  const kind = isPlaces ? 'place' : LAYER_WORDS.find(([, words]) => words.test(name))?.[0];
  if (!kind) {
    throw unreadable(
      'It is not clear what this shape is. Name the file after its species, or list it in ' +
        'species.csv, areas.csv or map-layers.csv.',
    );
  }
  const cells = { name, kind, geometry: file.name };
  return [{ ...source, kind: 'map-layers', rows: [{ number: null, cells }] }];
}

/** The guide's sheets among the files. One with a name of its own is known by its columns. */
export async function findSheets(
  files: SourceFile[],
  species: SpeciesIndex<NamedSpecies>,
  report: Report,
): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  const tables = files.filter(({ name }) => isSheetFile(name));
  for (const file of tables) {
    await report.catching({ file: file.name }, async () => {
      const listHidden = (tab: string) =>
        report.ignored.push(`${file.name} (${tab}): a hidden tab`);
      for (const grid of await readGrids(file, listHidden)) {
        const kind = grid.names.map(kindNamed).find(Boolean) ?? kindByColumns(grid);
        if (kind) sheets.push(toSheet(grid, kind));
        else report.ignored.push(grid.file);
      }
    });
  }
  if (sheets.length > 0) return sheets;

  for (const file of files.filter(({ name }) => isShapeFile(name) || extensionOf(name) === 'zip')) {
    await report.catching({ file: file.name }, async () => {
      sheets.push(...(await sheetsOfShape(file, species)));
    });
  }
  return sheets;
}
