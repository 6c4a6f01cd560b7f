import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mediaAssetFields, speciesFields, type ContentKind } from '@field-guide/core';
import Papa from 'papaparse';

import { SHEETS } from '../src/services/imports/guide/layout';
import type { Sheet } from '../src/services/imports/guide/sheets';

const STARTER = path.join(import.meta.dirname, '../../starter');

function rowsOf(file: string, kind: ContentKind) {
  const text = readFileSync(path.join(STARTER, file), 'utf8');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  const valueOf = (column: string, cell: string) =>
    SHEETS[kind].columns[column]?.(cell, { kind, delimiter: ',' } as Sheet) ?? cell;
  return data.map((row) => {
    const filled = Object.entries(row).filter(([, cell]) => cell !== '');
    return Object.fromEntries(filled.map(([column, cell]) => [column, valueOf(column, cell)]));
  });
}

/** The starter's species and pictures without their files. A species' id is its scientific name. */
export function readStarterSheets() {
  const speciesRow = speciesFields.omit({ rangePolygon: true });
  const mediaRow = mediaAssetFields.omit({ url: true });
  return {
    species: rowsOf('species.csv', 'species').map((row) => ({
      ...speciesRow.parse(row),
      id: String(row.scientificName),
    })),
    media: rowsOf('media.csv', 'media-assets').map((row) => ({
      ...mediaRow.parse(row),
      speciesId: String(row.scientificName),
    })),
  };
}
